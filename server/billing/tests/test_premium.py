from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.core.management import CommandError, call_command

from billing.models import PREMIUM_PRODUCT_ID, Entitlement
from core.tests.clients import create_user_client
from layouts.registry import DEFAULT_LAYOUT_ID, LAYOUTS
from sites.tests.factories import SiteFactory, get_owner

PURCHASED_AT = datetime(2030, 1, 1, tzinfo=UTC)
EXPIRES_AT = PURCHASED_AT + timedelta(days=365)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(PURCHASED_AT, tick=False) as traveller:
        yield traveller


@pytest.fixture
def premium_layout_id():
    return next(layout.id for layout in LAYOUTS.values() if layout.premium)


def submit_purchase(site, **fields):
    body = {"product_id": PREMIUM_PRODUCT_ID, "store_tx_id": "sandbox-1", **fields}
    return create_user_client(get_owner(site)).post(f"/api/sites/{site.id}/purchases", body)


def choose_layout(site, layout_id):
    return create_user_client(get_owner(site)).put(f"/api/sites/{site.id}/layout", {"layout_id": layout_id})


def get_site_body(site):
    return create_user_client(get_owner(site)).get(f"/api/sites/{site.id}").json()


def get_premium_until(site):
    site.refresh_from_db()
    return site.premium_until


def test_purchase_writes_the_entitlement_and_premium_until(site, owner):
    submit_purchase(site)

    assert list(Entitlement.objects.values_list("user_id", "store_tx_id", "expires_at")) == [
        (owner.id, "sandbox-1", EXPIRES_AT)
    ]
    assert get_premium_until(site) == EXPIRES_AT


def test_expiry_sent_by_the_client_is_ignored(site):
    submit_purchase(site, expires_at="2099-01-01T00:00:00Z")

    assert get_premium_until(site) == EXPIRES_AT


@pytest.mark.parametrize("fields", [{"store_tx_id": "unknown"}, {"product_id": "other_product"}])
def test_invalid_receipt_unlocks_nothing(site, fields):
    assert submit_purchase(site, **fields).json()["code"] == "receipt_invalid"
    assert get_premium_until(site) is None


def test_restored_transaction_counts_once(site, clock):
    submit_purchase(site)
    clock.shift(timedelta(days=100))

    assert submit_purchase(site).status_code == 200
    assert (Entitlement.objects.count(), get_premium_until(site)) == (1, EXPIRES_AT)


def test_transaction_cannot_unlock_a_second_site(site):
    submit_purchase(site)
    other_site = SiteFactory()

    assert submit_purchase(other_site).json()["code"] == "purchase_already_used"
    assert get_premium_until(other_site) is None


def test_purchase_is_deferred_without_a_store(site, settings):
    settings.RECEIPT_VALIDATOR = "billing.receipts.NoStoreValidator"

    response = submit_purchase(site)

    assert (response.status_code, response.json()["code"]) == (409, "billing_unavailable")


def test_premium_layout_is_refused_before_a_purchase(site, premium_layout_id):
    assert choose_layout(site, premium_layout_id).json()["code"] == "premium_required"


def test_lapse_falls_back_to_the_default_layout(site, clock, premium_layout_id):
    submit_purchase(site)
    choose_layout(site, premium_layout_id)
    clock.move_to(EXPIRES_AT + timedelta(seconds=1))

    body = get_site_body(site)

    assert (body["layout_id"], body["effective_layout_id"]) == (premium_layout_id, DEFAULT_LAYOUT_ID)


def test_the_site_stays_online_after_a_lapse(site, browser, clock, premium_layout_id):
    submit_purchase(site)
    choose_layout(site, premium_layout_id)

    clock.move_to(EXPIRES_AT + timedelta(seconds=1))

    assert browser.get(f"/s/{site.slug}", follow=True).status_code == 200


def test_renewal_restores_the_chosen_layout(site, clock, premium_layout_id):
    submit_purchase(site)
    choose_layout(site, premium_layout_id)
    clock.move_to(EXPIRES_AT + timedelta(days=1))

    submit_purchase(site, store_tx_id="sandbox-2")

    assert get_site_body(site)["effective_layout_id"] == premium_layout_id


def test_purchase_never_shortens_premium(site):
    call_command("grant_premium", site.slug, days=1000)

    submit_purchase(site)

    assert get_premium_until(site) == PURCHASED_AT + timedelta(days=1000)


def test_grant_adds_to_the_remaining_premium(site):
    submit_purchase(site)

    call_command("grant_premium", site.slug, days=30)

    assert get_premium_until(site) == EXPIRES_AT + timedelta(days=30)


def test_grant_names_an_unknown_slug(db):
    with pytest.raises(CommandError, match="'nobody'"):
        call_command("grant_premium", "nobody")
