from functools import partial

import pytest

from accounts.tests.factories import UserFactory
from core.tests.clients import create_user_client
from core.tests.concurrency import run_concurrently
from sites.models import Site
from sites.tests.factories import EventFactory, SiteFactory, get_owner

FIELDS = {
    "partner_a": "Ana",
    "partner_b": "Leo",
    "wedding_date": "2090-09-18",
    "city": "Recife",
    "slug": "ana-e-leo",
    "country_code": "BR",
}

pytestmark = pytest.mark.django_db


def create_site(client=None, **fields):
    return (client or create_user_client(UserFactory())).post("/api/sites", {**FIELDS, **fields})


def test_a_new_site_is_a_draft_at_its_subdomain():
    site = create_site().json()

    assert (site["status"], site["url"]) == ("draft", "http://ana-e-leo.localhost:8000")


def test_omitted_fields_default_from_the_country():
    site = create_site(country_code="CL").json()

    assert (site["currency_code"], site["time_zone"], site["locale"]) == ("CLP", "America/Santiago", "es")


@pytest.mark.parametrize("slug", ["-ana", "ana-", "Ana", "ana leo", "joão", "xn--ana", "www", "ab", "a" * 41])
def test_a_malformed_or_reserved_slug_is_refused(slug):
    response = create_site(slug=slug)

    assert (response.status_code, list(response.json()["field_errors"])) == (400, ["slug"])


@pytest.mark.django_db(transaction=True)
def test_one_of_several_simultaneous_claims_gets_the_slug():
    clients = [create_user_client(UserFactory()) for _ in range(4)]

    responses = run_concurrently(*[partial(create_site, client) for client in clients])

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_a_user_owns_one_site_at_most(owner_client):
    assert create_site(owner_client).json()["code"] == "site_already_owned"
    assert Site.objects.count() == 1


def test_today_is_judged_in_the_sites_time_zone(time_machine):
    time_machine.move_to("2027-03-02T01:30:00Z")

    assert create_site(wedding_date="2027-02-28").json()["code"] == "date_in_past"
    assert create_site(wedding_date="2027-03-01").status_code == 201


def test_details_stay_editable_after_the_wedding(site, owner_client):
    Site.objects.update(wedding_date="2020-05-02")

    response = owner_client.patch(f"/api/sites/{site.id}", {"wedding_date": "2020-05-02", "city": "Olinda"})

    assert response.json()["city"] == "Olinda"


def test_a_published_slug_is_never_given_to_another_site(site, owner_client):
    owner_client.patch(f"/api/sites/{site.id}", {"slug": "novo-nome"})

    assert create_site(slug=site.slug).json()["code"] == "slug_taken"


def test_a_slug_that_was_never_published_is_released_by_a_rename():
    draft = SiteFactory()

    create_user_client(get_owner(draft)).patch(f"/api/sites/{draft.id}", {"slug": "novo-nome"})

    assert create_site(slug=draft.slug).status_code == 201


def test_the_slug_check_tells_other_users_that_a_slug_is_taken(site):
    response = create_user_client(UserFactory()).get("/api/sites/slug-available", {"slug": site.slug})

    assert response.json() == {"available": False, "reason": "slug_taken"}


def test_the_slug_check_offers_an_owner_their_own_slug(site, owner_client):
    assert owner_client.get("/api/sites/slug-available", {"slug": site.slug}).json()["available"] is True


def test_publishing_needs_an_event():
    draft = SiteFactory()

    response = create_user_client(get_owner(draft)).post(f"/api/sites/{draft.id}/publish")

    assert response.json()["code"] == "event_required"


def test_a_draft_with_an_event_is_published():
    draft = EventFactory().site

    response = create_user_client(get_owner(draft)).post(f"/api/sites/{draft.id}/publish")

    assert response.json()["status"] == "published"


def test_the_currency_is_fixed_after_the_first_payment(site, owner_client):
    Site.objects.update(is_currency_locked=True)

    assert owner_client.patch(f"/api/sites/{site.id}", {"currency_code": "MXN"}).json()["code"] == "currency_locked"


def test_a_new_time_zone_keeps_the_local_time_of_events(site, owner_client):
    owner_client.patch(f"/api/sites/{site.id}", {"time_zone": "America/Manaus"})

    assert site.events.get().starts_at.hour == 21


def test_another_couples_site_is_not_found(site):
    assert create_user_client(UserFactory()).get(f"/api/sites/{site.id}").status_code == 404
