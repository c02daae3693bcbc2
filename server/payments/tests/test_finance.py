from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from audit.models import AuditEntry
from core.models import update_instance
from payments.models import Receipt
from payments.tests.helpers import give_gift, post_refund, reload_row, send_callback, start_payment
from payouts.selectors import get_balance_cents


@pytest.fixture
def transfer(item):
    return start_payment(item, payment_method="bank_transfer")


def confirm_transfer(client, payment, amount_cents=5000):
    return client.post(f"/api/finance/transfers/{payment.id}/confirm", {"amount_cents": amount_cents})


def list_references(client, route, **query):
    return [row["reference"] for row in client.get(f"/api/finance/{route}", query).json()["results"]]


@pytest.mark.parametrize("route", ["counts", "transfers", "payouts", "refunds", "receipts"])
def test_the_queues_need_the_finance_permission(staff_client, route):
    assert staff_client.get(f"/api/finance/{route}").status_code == 403


@pytest.mark.parametrize(
    "route",
    ["transfers/{}/confirm", "refunds/{}/complete", "receipts/{}/return", "payouts/{}/sent", "payouts/{}/failed"],
)
def test_the_actions_need_the_finance_permission(staff_client, route):
    assert staff_client.post(f"/api/finance/{route.format(uuid4())}").status_code == 403


def test_the_queue_holds_only_unpaid_transfers(item, transfer, finance_client):
    start_payment(item, payment_method="card")
    give_gift(item, payment_method="bank_transfer")

    assert list_references(finance_client, "transfers") == [transfer.reference]


def test_a_transfer_leaves_the_queue_after_7_days(transfer, finance_client):
    update_instance(transfer, {"expires_at": timezone.now() - timedelta(days=8)})

    assert list_references(finance_client, "transfers") == []


def test_a_search_finds_a_transfer_that_has_left_the_queue(transfer, finance_client):
    update_instance(transfer, {"expires_at": timezone.now() - timedelta(days=8)})

    assert list_references(finance_client, "transfers", search=transfer.reference.lower()) == [transfer.reference]


def test_confirming_twice_credits_and_logs_once(transfer, site, finance_client):
    confirm_transfer(finance_client, transfer)
    confirm_transfer(finance_client, transfer)

    assert get_balance_cents(site=site) == 4900
    assert AuditEntry.objects.get().action == "transfer_confirmed"


def test_a_callback_after_the_confirmation_describes_the_same_money(transfer, finance_client):
    confirm_transfer(finance_client, transfer)

    send_callback(transfer, transaction_id="E123")

    assert list(Receipt.objects.values_list("outcome", "transaction_id")) == [("credited", "E123")]


def test_confirming_another_amount_queues_it_for_return(transfer, finance_client):
    confirm_transfer(finance_client, transfer, amount_cents=4000)

    assert reload_row(transfer).status == "created"
    assert list_references(finance_client, "receipts") == [transfer.reference]


def test_staff_cannot_confirm_a_card_payment(item, finance_client):
    assert confirm_transfer(finance_client, start_payment(item, payment_method="card")).status_code == 404


def test_a_returned_receipt_leaves_the_queue(transfer, finance_client):
    send_callback(transfer, reference="")

    finance_client.post(f"/api/finance/receipts/{Receipt.objects.get().id}/return")

    assert list_references(finance_client, "receipts") == []


def test_returning_a_receipt_is_logged(transfer, finance_client):
    send_callback(transfer, reference="")

    finance_client.post(f"/api/finance/receipts/{Receipt.objects.get().id}/return")

    assert AuditEntry.objects.get().action == "receipt_returned"


def test_a_credited_receipt_cannot_be_returned(transfer, finance_client):
    send_callback(transfer)

    assert finance_client.post(f"/api/finance/receipts/{Receipt.objects.get().id}/return").status_code == 404


def test_the_counts_cover_each_queue(item, transfer, owner_client, finance_client):
    post_refund(owner_client, give_gift(item))
    send_callback(transfer, amount_cents=1)

    counts = finance_client.get("/api/finance/counts").json()

    assert counts == {"transfer_count": 1, "payout_count": 0, "refund_count": 2}
