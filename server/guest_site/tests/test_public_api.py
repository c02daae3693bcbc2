from django.db import connection
from django.test.utils import CaptureQueriesContext

from content.models import TipPage
from guests.tests.factories import GuestFactory
from sites.models import DomainStatus, Site
from sites.tests.factories import EventFactory, SiteFactory


def test_the_document_needs_no_account(anonymous_client, site):
    document = anonymous_client.get(f"/api/guest/sites/{site.slug}").json()

    assert (document["partner_a"], document["days_until_wedding"]) == ("Ana", 200)


def test_an_empty_section_is_null(anonymous_client, site):
    assert anonymous_client.get(f"/api/guest/sites/{site.slug}").json()["sections"]["story"] is None


def test_the_document_names_no_guest_and_no_owner(anonymous_client, site, owner):
    guest = GuestFactory(site=site)

    text = anonymous_client.get(f"/api/guest/sites/{site.slug}").text

    assert guest.name not in text
    assert owner.email not in text


def test_an_active_custom_domain_identifies_the_site(anonymous_client, site):
    Site.objects.update(custom_domain="anaeleo.example", domain_status=DomainStatus.ACTIVE)

    assert anonymous_client.get("/api/guest/sites/anaeleo.example").json()["slug"] == site.slug


def test_a_draft_is_reported_as_not_published(anonymous_client):
    assert anonymous_client.get(f"/api/guest/sites/{SiteFactory().slug}").json()["code"] == "site_not_published"


def test_an_unknown_slug_is_reported_as_not_found(anonymous_client):
    assert anonymous_client.get("/api/guest/sites/nobody").json()["code"] == "site_not_found"


def test_the_host_of_the_subdomain_identifies_the_site(anonymous_client, site):
    assert anonymous_client.get(f"/api/guest/sites/{site.slug}.localhost").json()["slug"] == site.slug


def test_the_query_count_does_not_grow_with_events_and_tips(anonymous_client, django_assert_num_queries):
    small_site, large_site = SiteFactory.create_batch(2, published=True)
    EventFactory.create_batch(9, site=large_site)
    TipPage.objects.bulk_create(TipPage(site=large_site, title="Dica", order=index) for index in range(30))
    with CaptureQueriesContext(connection) as small_site_queries:
        anonymous_client.get(f"/api/guest/sites/{small_site.slug}")

    with django_assert_num_queries(len(small_site_queries)):
        anonymous_client.get(f"/api/guest/sites/{large_site.slug}")
