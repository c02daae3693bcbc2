from guests.tests.factories import GuestFactory
from sites.models import DomainStatus, Site
from sites.tests.factories import SiteFactory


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
