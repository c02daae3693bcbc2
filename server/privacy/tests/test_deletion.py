from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import UserFactory
from core.tests.clients import create_user_client
from payments.selectors import is_checkout_open
from privacy.tests.helpers import run_sweeps
from sites.models import Site
from sites.tests.factories import add_co_owner


@pytest.fixture
def co_owner(site):
    return add_co_owner(site)


@pytest.fixture
def co_owner_client(co_owner):
    return create_user_client(co_owner)


def test_a_request_closes_checkout_at_once(site, owner_client):
    assert is_checkout_open(site)

    owner_client.put("/api/me/deletion")

    assert not is_checkout_open(Site.objects.get())


def test_a_repeated_request_keeps_the_first_date(owner_client):
    first_date = owner_client.put("/api/me/deletion").json()["purge_at"]

    assert owner_client.put("/api/me/deletion").json()["purge_at"] == first_date


def test_nothing_is_purged_before_thirty_days(site, owner_client):
    owner_client.put("/api/me/deletion")

    run_sweeps(after=timedelta(days=29, hours=23))

    assert Site.objects.filter(id=site.id).exists()


def test_cancelling_keeps_the_account_and_reopens_checkout(owner_client):
    owner_client.put("/api/me/deletion")
    owner_client.delete("/api/me/deletion")

    run_sweeps()

    assert is_checkout_open(Site.objects.get())


def test_cancelling_is_refused_after_thirty_days(owner, owner_client):
    owner_client.put("/api/me/deletion")

    with time_machine.travel(timezone.now() + timedelta(days=30)):
        assert create_user_client(owner).delete("/api/me/deletion").json()["code"] == "grace_period_ended"


def test_both_owners_are_told(owner, co_owner, owner_client, smtp_server):
    owner_client.put("/api/me/deletion")

    assert {email["To"] for email in smtp_server.messages} == {owner.email, co_owner.email}


def test_without_a_takeover_the_site_goes_and_the_co_owners_account_stays(co_owner, owner_client):
    owner_client.put("/api/me/deletion")

    run_sweeps()

    assert (Site.objects.count(), list(User.objects.all())) == (0, [co_owner])


def test_a_takeover_keeps_the_site_and_purges_only_the_former_owner(site, co_owner, owner_client, co_owner_client):
    owner_client.put("/api/me/deletion")
    co_owner_client.post(f"/api/sites/{site.id}/takeover")

    run_sweeps()

    kept_site = co_owner_client.get(f"/api/sites/{site.id}").json()
    assert (kept_site["owner_ids"], kept_site["purge_at"]) == ([str(co_owner.id)], None)


def test_a_takeover_needs_a_pending_deletion(site, co_owner_client):
    assert co_owner_client.post(f"/api/sites/{site.id}/takeover").json()["code"] == "takeover_unavailable"


def test_a_co_owner_who_is_also_leaving_cannot_take_over(site, owner_client, co_owner_client):
    owner_client.put("/api/me/deletion")
    co_owner_client.put("/api/me/deletion")

    assert co_owner_client.post(f"/api/sites/{site.id}/takeover").json()["code"] == "deletion_pending"


def test_a_co_owners_deletion_leaves_the_site_alone(owner, co_owner_client):
    co_owner_client.put("/api/me/deletion")

    run_sweeps()

    assert (Site.objects.get().purge_at, list(User.objects.all())) == (None, [owner])


def test_an_account_pending_deletion_cannot_create_a_site(db):
    client = create_user_client(UserFactory())
    client.put("/api/me/deletion")
    fields = {"partner_a": "Ana", "partner_b": "Leo", "wedding_date": "2090-01-01", "city": "Recife"}

    response = client.post("/api/sites", {**fields, "slug": "ana-e-leo", "country_code": "BR"})

    assert response.json()["code"] == "deletion_pending"
