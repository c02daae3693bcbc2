from functools import partial

import pytest

from accounts.tests.factories import UserFactory
from core.tests.clients import create_user_client
from core.tests.concurrency import run_concurrently
from gifts.tests.factories import GiftItemFactory
from notifications.models import OutboxEmail
from payments.models import Receipt
from payments.tests.helpers import give_gift, post_refund, reload_row, send_callback, start_payment
from payouts.selectors import get_balance_cents

pytestmark = pytest.mark.django_db(transaction=True)


def test_two_guests_who_pay_for_the_last_share_are_both_credited(site):
    item = GiftItemFactory(site=site, unit_price_cents=5000, shares=1)
    payments = [start_payment(item), start_payment(item)]

    run_concurrently(*(partial(send_callback, payment) for payment in payments))

    item.refresh_from_db()
    assert (item.shares_taken, item.received_cents, get_balance_cents(site=site)) == (1, 10000, 9630)


def test_the_same_callback_20_times_counts_once(item, site):
    payment = start_payment(item)

    responses = run_concurrently(*[partial(send_callback, payment)] * 20)

    assert {response.status_code for response in responses} == {204}
    assert (reload_row(item).shares_taken, get_balance_cents(site=site), OutboxEmail.objects.count()) == (1, 4815, 1)


def test_paid_and_failed_at_once_lose_no_money(item, site):
    payment = start_payment(item)

    run_concurrently(partial(send_callback, payment, "paid"), partial(send_callback, payment, "failed"))

    result = (reload_row(payment).status, Receipt.objects.get().outcome, get_balance_cents(site=site))
    assert result in [("paid", "credited", 4815), ("failed", "payment_failed", 0)]


def test_staff_and_the_callback_at_once_record_one_receipt(item, site):
    payment = start_payment(item, payment_method="bank_transfer")
    client = create_user_client(UserFactory(finance=True))
    confirm = partial(client.post, f"/api/finance/transfers/{payment.id}/confirm", {"amount_cents": 5000})

    run_concurrently(confirm, partial(send_callback, payment))

    assert (Receipt.objects.count(), get_balance_cents(site=site)) == (1, 4900)


def test_two_refund_requests_at_once_debit_once(item, site, owner):
    payment = give_gift(item)

    responses = run_concurrently(*(partial(post_refund, create_user_client(owner), payment) for _ in range(2)))

    assert ([response.status_code for response in responses], get_balance_cents(site=site)) == ([200, 200], 0)
