from django.forms import model_to_dict

from guests.models import Guest
from guests.selectors import get_guest_by_token
from guests.tests.factories import GuestFactory


def test_the_compiled_query_loads_the_same_values_as_a_queryset(site):
    expected = Guest.objects.get(id=GuestFactory(site=site, seats=2).id)

    guest = get_guest_by_token(token=expected.link_token)

    assert model_to_dict(guest) == model_to_dict(expected)
    assert model_to_dict(guest.site) == model_to_dict(expected.site)
