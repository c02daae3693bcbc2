"""After any sequence of operations, the ledger agrees with the payments, payouts and refunds."""

from contextlib import suppress

import pytest
from django.db import transaction
from hypothesis import given, settings
from hypothesis import strategies as st

from accounts.tests.factories import UserFactory
from core.errors import ConflictError
from gifts.tests.factories import GiftItemFactory
from payments.gateways.base import GatewayEvent, GatewayStatus
from payments.models import GiftPayment, Receipt, Refund
from payments.selectors import LedgerTotals, get_ledger_totals
from payments.services.callbacks import apply_gateway_event
from payments.services.checkout import create_payment
from payments.services.receipts import confirm_transfer
from payments.services.refunds import complete_refund, request_refund
from payouts.models import Payout
from payouts.services.payouts import mark_payout_failed, mark_payout_sent, request_payout
from payouts.tests.factories import BankAccountFactory
from sites.tests.factories import SiteFactory, get_owner

PAYMENT_COUNT = 3
OPERATIONS = [
    *["pay", "request_payout", "request_refund"] * 2,
    *["fail", "pay_again", "underpay", "charge_back", "confirm", "complete_refund", "send_payout", "fail_payout"],
]


class Scenario:
    def __init__(self, unit_price_cents):
        self.site = SiteFactory(published=True)
        self.owner, self.staff = get_owner(self.site), UserFactory(finance=True)
        self.item = GiftItemFactory(site=self.site, unit_price_cents=unit_price_cents, shares=4)
        BankAccountFactory(site=self.site)
        self.payments = [self.start_payment(index) for index in range(PAYMENT_COUNT)]

    def start_payment(self, index):
        return create_payment(
            site=self.site,
            client_address="127.0.0.1",
            gift_item_id=self.item.id,
            shares_bought=index + 1,
            giver_name="Davi",
            payment_method="bank_transfer" if index % 2 else "card",
        )

    def report_event(self, payment, status, transaction_name="first", missing_cents=0):
        transaction_id = f"{payment.reference}-{transaction_name}"
        event = GatewayEvent(status, payment.reference, transaction_id, payment.amount_cents - missing_cents, "BRL")
        apply_gateway_event(payment_method=payment.payment_method, event=event)

    def run_operation(self, operation, index):
        payment = self.payments[index]
        refund = Refund.objects.filter(payment=payment).first()
        payouts = list(Payout.objects.order_by("created_at"))
        match operation:
            case "pay":
                self.report_event(payment, GatewayStatus.PAID)
            case "pay_again":
                self.report_event(payment, GatewayStatus.PAID, "second")
            case "underpay":
                self.report_event(payment, GatewayStatus.PAID, "short", missing_cents=1)
            case "fail":
                self.report_event(payment, GatewayStatus.FAILED)
            case "charge_back":
                self.report_event(payment, GatewayStatus.REFUNDED)
            case "confirm":
                confirm_transfer(payment=payment, actor=self.staff, amount_cents=payment.amount_cents)
            case "request_refund":
                request_refund(payment=payment, actor=self.owner)
            case "complete_refund" if refund:
                complete_refund(refund=refund, actor=self.staff)
            case "request_payout":
                request_payout(site=self.site, actor=self.owner)
            case "send_payout" if payouts:
                mark_payout_sent(payout=payouts[index % len(payouts)], actor=self.staff)
            case "fail_payout" if payouts:
                mark_payout_failed(payout=payouts[index % len(payouts)], actor=self.staff, failure_reason="other")


def calculate_expected_totals():
    """Derive the totals from every table but the ledger."""
    gross = sum(receipt.amount_cents for receipt in Receipt.objects.filter(outcome="credited"))
    fees = sum(payment.fee_cents for payment in GiftPayment.objects.filter(status="paid", refund=None))
    payouts = sum(payout.amount_cents for payout in Payout.objects.exclude(status="failed"))
    refunds = sum(refund.payment.amount_cents for refund in Refund.objects.all())
    return LedgerTotals(gross, fees, payouts, refunds, balance_cents=gross - fees - payouts - refunds)


@pytest.mark.django_db
@settings(max_examples=30)
@given(
    unit_price_cents=st.integers(500, 10**9),
    steps=st.lists(st.tuples(st.sampled_from(OPERATIONS), st.integers(0, PAYMENT_COUNT - 1)), min_size=10, max_size=25),
)
def test_gross_equals_fees_plus_payouts_plus_refunds_plus_balance(unit_price_cents, steps):
    with transaction.atomic():
        scenario = Scenario(unit_price_cents)

        for operation, index in steps:
            with suppress(ConflictError):
                scenario.run_operation(operation, index)

        assert get_ledger_totals(site_id=scenario.site.id) == calculate_expected_totals()
        transaction.set_rollback(True)
