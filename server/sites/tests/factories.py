from datetime import UTC, datetime, timedelta

import factory

from accounts.tests.factories import UserFactory
from sites.models import Event, Site, SiteOwner, SiteStatus, SlugClaim
from sites.selectors import get_local_date, list_owners


class SiteFactory(factory.django.DjangoModelFactory):
    partner_a = "Ana"
    partner_b = "Leo"
    wedding_date = factory.LazyAttribute(lambda site: get_local_date(site.time_zone) + timedelta(days=200))
    city = "Recife"
    slug = factory.Sequence(lambda index: f"casal-{index}")
    country_code = "BR"
    currency_code = "BRL"
    time_zone = "America/Recife"
    locale = "pt-BR"

    class Meta:
        model = Site
        skip_postgeneration_save = True

    class Params:
        published = factory.Trait(status=SiteStatus.PUBLISHED)

    @factory.post_generation
    def owner(self, create, extracted, **kwargs):
        is_published = self.status == SiteStatus.PUBLISHED
        SiteOwner.objects.create(site=self, user=extracted or UserFactory(**kwargs), is_primary=True)
        SlugClaim.objects.create(site=self, slug=self.slug, was_published=is_published)
        if is_published:
            EventFactory(site=self)


class EventFactory(factory.django.DjangoModelFactory):
    site = factory.SubFactory(SiteFactory)
    name = "Cerimônia"
    starts_at = factory.LazyAttribute(lambda event: datetime(*event.site.wedding_date.timetuple()[:3], 20, tzinfo=UTC))
    venue = "Capela dos Manguinhos"
    address = "Av. Rui Barbosa, 409, Recife"

    class Meta:
        model = Event


def get_owner(site):
    return list_owners(site=site).first()


def add_co_owner(site):
    return SiteOwner.objects.create(site=site, user=UserFactory(name="Leo Lima"), is_primary=False).user
