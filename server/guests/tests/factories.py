import factory

from guests.codes import generate_invite_code
from guests.models import Guest
from guests.seats import build_guest_search_text, build_seats
from sites.tests.factories import SiteFactory


class GuestFactory(factory.django.DjangoModelFactory):
    site = factory.SubFactory(SiteFactory, published=True)
    name = "Conceição Araújo"
    seats = 1
    invite_code = factory.LazyFunction(generate_invite_code)
    seat_answers = factory.LazyAttribute(lambda guest: build_seats(guest.seats, guest.seat_names))
    search_text = factory.LazyAttribute(lambda guest: build_guest_search_text(guest.name, guest.seat_answers))

    class Meta:
        model = Guest

    class Params:
        seat_names = ()
