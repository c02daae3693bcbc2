from functools import partial

import pytest

from accounts.tests.factories import UserFactory
from audit.models import AuditEntry
from core.tests.clients import create_user_client
from core.tests.concurrency import run_concurrently
from sites.models import Site
from sites.tests.factories import EventFactory

FIELDS = {"name": "Festa", "starts_at": "2027-09-18T20:00:00Z", "venue": "Casa Rosada", "address": "Rua da Aurora, 12"}


def create_event(client, site, headers=None, **fields):
    return client.post(f"/api/sites/{site.id}/events", {**FIELDS, **fields}, headers=headers)


def test_a_start_without_an_offset_is_in_the_sites_time_zone(site, owner_client):
    response = create_event(owner_client, site, starts_at="2027-09-18T17:00:00")

    assert response.json()["starts_at"] == "2027-09-18T20:00:00Z"


@pytest.mark.parametrize("pin", [{"lat": 0, "lng": 0}, {"lat": -8.05}, {"lat": -8.05, "lng": None}])
def test_a_zero_or_incomplete_pin_is_refused(site, owner_client, pin):
    assert create_event(owner_client, site, **pin).json()["code"] == "pin_invalid"


@pytest.mark.django_db(transaction=True)
def test_the_limit_of_ten_events_holds_under_concurrent_requests(site, owner):
    EventFactory.create_batch(8, site=site)

    run_concurrently(*[partial(create_event, create_user_client(owner), site) for _ in range(4)])

    assert site.events.count() == 10


def test_a_published_site_keeps_its_last_event(site, owner_client):
    response = owner_client.delete(f"/api/sites/{site.id}/events/{site.events.get().id}")

    assert (response.json()["code"], site.events.count()) == ("last_event", 1)


def test_an_event_of_another_site_is_not_found(site, owner_client):
    assert owner_client.delete(f"/api/sites/{site.id}/events/{EventFactory().id}").status_code == 404


def test_staff_cannot_edit_without_the_grant(site):
    assert create_event(create_user_client(UserFactory(staff=True)), site).status_code == 404


def test_a_staff_edit_under_the_grant_is_logged(site):
    Site.objects.update(assist_granted=True)
    specialist = UserFactory(staff=True)

    create_event(create_user_client(specialist), site)

    assert AuditEntry.objects.values_list("actor", "action", "subject").get() == (
        specialist.id,
        "event_created",
        "Festa",
    )


@pytest.mark.django_db(transaction=True)
def test_simultaneous_requests_with_one_idempotency_key_create_one_event(site, owner):
    headers = {"Idempotency-Key": "form-1"}

    responses = run_concurrently(*[partial(create_event, create_user_client(owner), site, headers) for _ in range(4)])

    assert {response.json()["id"] for response in responses} == {str(site.events.get(name="Festa").id)}


def test_an_idempotency_key_is_refused_with_another_body(site, owner_client):
    headers = {"Idempotency-Key": "form-1"}
    create_event(owner_client, site, headers)

    assert create_event(owner_client, site, headers, name="Brunch").json()["code"] == "idempotency_key_reused"
