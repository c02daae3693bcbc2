import factory

from gifts.models import GiftItem
from sites.tests.factories import SiteFactory


class GiftItemFactory(factory.django.DjangoModelFactory):
    site = factory.SubFactory(SiteFactory)
    title = "Noites em Noronha"
    category = "honeymoon"
    unit_price_cents = 5000
    shares = 10
    order = factory.Sequence(int)

    class Meta:
        model = GiftItem
