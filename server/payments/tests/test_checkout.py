from datetime import timedelta

import pytest
from django.utils import timezone

from core.models import update_instance
from gifts.tests.factories import GiftItemFactory
from payments.models import GiftPayment
from payments.tasks import expire_payments
from payments.tests.helpers import give_gift, post_checkout, reload_row, start_payment
from sites.tests.factories import SiteFactory


def poll_payment(client, payment):
    return client.get(f"/api/payments/{payment.id}", {"token": payment.token}).json()


def test_the_server_computes_the_amount(item):
    response = post_checkout(item, shares_bought=3, amount_cents=1)

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["amount_cents"]) == ("created", 15000)


def test_an_abandoned_checkout_takes_no_share(item):
    start_payment(item, shares_bought=10)

    assert reload_row(item).shares_taken == 0


def test_an_unpaid_checkout_blocks_no_other_guest(item):
    start_payment(item, shares_bought=10)

    assert post_checkout(item, shares_bought=10).status_code == 201


def test_a_guest_cannot_buy_more_shares_than_are_left(item):
    give_gift(item, shares_bought=8)

    assert post_checkout(item, shares_bought=3).json()["code"] == "not_enough_shares"


def test_a_fully_taken_item_is_given(item):
    give_gift(item, shares_bought=10)

    assert post_checkout(item).json()["code"] == "gift_given"


@pytest.mark.parametrize(
    "fields", [{"shares_bought": 0}, {"giver_name": " "}, {"giver_email": "x"}, {"note": "a" * 501}]
)
def test_an_invalid_field_is_named(item, fields):
    assert post_checkout(item, **fields).json()["field_errors"].keys() == fields.keys()


def test_a_changed_price_is_refused(item):
    assert post_checkout(item, expected_unit_price_cents=4000).json()["code"] == "price_changed"


def test_an_archived_item_cannot_be_bought(item):
    update_instance(item, {"archived": True})

    assert post_checkout(item).json()["code"] == "gift_not_found"


def test_an_item_of_another_site_cannot_be_bought(item):
    assert post_checkout(item, slug=SiteFactory(published=True).slug).json()["code"] == "gift_not_found"


def test_a_draft_takes_no_payment(db):
    assert post_checkout(GiftItemFactory()).json()["code"] == "site_not_found"


def test_a_pending_deletion_closes_checkout(item, site):
    update_instance(site, {"purge_at": timezone.now() + timedelta(days=30)})

    assert post_checkout(item).json()["code"] == "checkout_closed"


def test_a_retried_request_makes_one_payment(item):
    responses = [post_checkout(item, headers={"Idempotency-Key": "attempt-1"}) for _ in range(2)]

    assert {response.json()["id"] for response in responses} == {str(GiftPayment.objects.get().id)}


def test_the_first_payment_locks_the_currency(item, site, owner_client):
    start_payment(item)

    assert owner_client.patch(f"/api/sites/{site.id}", {"currency_code": "USD"}).json()["code"] == "currency_locked"


def test_a_payment_keeps_its_title_and_price_when_the_item_changes(item, anonymous_client):
    payment = start_payment(item)

    update_instance(item, {"title": "Outro nome", "unit_price_cents": 1})

    polled = poll_payment(anonymous_client, payment)
    assert (polled["gift_title"], polled["unit_price_cents"]) == ("Noites em Noronha", 5000)


@pytest.mark.parametrize("query", [{}, {"token": "0" * 32}])
def test_polling_needs_the_token(item, anonymous_client, query):
    assert anonymous_client.get(f"/api/payments/{start_payment(item).id}", query).status_code == 404


def test_after_30_minutes_a_payment_is_expired_but_stays_created(item, anonymous_client, time_machine):
    payment = start_payment(item, payment_method="bank_transfer")

    time_machine.move_to(payment.created_at + timedelta(minutes=30))

    polled = poll_payment(anonymous_client, payment)
    assert (polled["status"], polled["checkout_state"]) == ("created", "expired")


def test_an_expired_payment_offers_no_way_to_pay(item, anonymous_client):
    payment = start_payment(item, payment_method="bank_transfer")

    update_instance(payment, {"expires_at": timezone.now()})

    polled = poll_payment(anonymous_client, payment)
    assert (polled["payment_url"], polled["transfer_instructions"]) == (None, None)


def test_the_sweep_marks_only_overdue_payments(item, time_machine):
    overdue_payment = start_payment(item)
    time_machine.move_to(timezone.now() + timedelta(minutes=31))
    start_payment(item)

    expire_payments()

    assert list(GiftPayment.objects.filter(is_marked_expired=True)) == [overdue_payment]
