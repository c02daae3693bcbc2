"""Records money that arrives. Each arrival becomes one Receipt, which is credited or queued for return."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from audit.services import record_staff_action
from core.models import update_instance
from notifications.live_updates import STAFF_GROUP, Topic, broadcast_change
from payments.models import GiftPayment, LedgerEntryKind, PaymentStatus, Receipt, ReceiptOutcome
from payments.services.ledger import append_ledger_entries, update_item_totals
from payments.services.locking import lock_payment
from payments.services.notices import format_staff_money, open_purged_site_ticket, open_return_ticket, send_gift_notices
from sites.models import Site

# AuditEntry.site_id is required, and a receipt with an unknown reference has no site.
NO_SITE_ID = UUID(int=0)


@transaction.atomic
def receive_payment(*, payment: GiftPayment, transaction_id: str, amount_cents: int, currency_code: str) -> Receipt:
    """Record the gateway's transaction `transaction_id`, once however often it is reported."""
    site = lock_payment(payment)
    if receipt := Receipt.objects.filter(payment_method=payment.payment_method, transaction_id=transaction_id).first():
        return receipt

    same_amount_receipts = payment.receipts.filter(amount_cents=amount_cents, currency_code=currency_code)
    if confirmed_by_staff := same_amount_receipts.filter(transaction_id="").first():
        update_instance(confirmed_by_staff, {"transaction_id": transaction_id})
        return confirmed_by_staff
    return create_receipt(site, payment, transaction_id, amount_cents, currency_code)


@transaction.atomic
def confirm_transfer(*, payment: GiftPayment, actor: User, amount_cents: int) -> Receipt:
    """Record a transfer that staff read on the bank statement, unless a receipt of that amount exists."""
    site = lock_payment(payment)
    if receipt := payment.receipts.filter(amount_cents=amount_cents, currency_code=payment.currency_code).first():
        return receipt
    record_staff_action(site_id=payment.site_id, actor=actor, action="transfer_confirmed", subject=payment.reference)
    return create_receipt(site, payment, "", amount_cents, payment.currency_code)


@transaction.atomic
def receive_unknown_payment(
    *, payment_method: str, reference: str, transaction_id: str, amount_cents: int, currency_code: str
) -> Receipt:
    receipt, is_new = Receipt.objects.get_or_create(
        payment_method=payment_method,
        transaction_id=transaction_id,
        defaults={
            "reference": reference,
            "amount_cents": amount_cents,
            "currency_code": currency_code,
            "outcome": ReceiptOutcome.UNKNOWN_REFERENCE,
        },
    )
    if is_new:
        queue_return(None, receipt)
    return receipt


@transaction.atomic
def mark_receipt_returned(*, receipt: Receipt, actor: User | None) -> Receipt:
    """`actor` is None when the gateway reports the return."""
    receipt.refresh_from_db(from_queryset=Receipt.objects.select_for_update(no_key=True))
    if receipt.returned_at is None:
        update_instance(receipt, {"returned_at": timezone.now()})
        if actor:
            site_id = receipt.payment.site_id if receipt.payment else NO_SITE_ID
            record_staff_action(site_id=site_id, actor=actor, action="receipt_returned", subject=receipt.reference)
        broadcast_change(STAFF_GROUP, Topic.FINANCE)
    return receipt


def create_receipt(
    site: Site | None, payment: GiftPayment, transaction_id: str, amount_cents: int, currency_code: str
) -> Receipt:
    receipt = payment.receipts.create(
        payment_method=payment.payment_method,
        reference=payment.reference,
        transaction_id=transaction_id,
        amount_cents=amount_cents,
        currency_code=currency_code,
        outcome=decide_outcome(payment, amount_cents, currency_code),
    )
    if receipt.outcome == ReceiptOutcome.CREDITED:
        credit_payment(site, payment)
    else:
        queue_return(site, receipt)
    return receipt


def decide_outcome(payment: GiftPayment, amount_cents: int, currency_code: str) -> ReceiptOutcome:
    if payment.status == PaymentStatus.FAILED:
        return ReceiptOutcome.PAYMENT_FAILED
    if payment.status != PaymentStatus.CREATED:
        return ReceiptOutcome.ALREADY_PAID
    if (amount_cents, currency_code) != (payment.amount_cents, payment.currency_code):
        return ReceiptOutcome.AMOUNT_MISMATCH
    return ReceiptOutcome.CREDITED


def credit_payment(site: Site | None, payment: GiftPayment) -> None:
    update_instance(payment, {"status": PaymentStatus.PAID, "paid_at": timezone.now()})
    append_ledger_entries(
        site_id=payment.site_id,
        source_id=payment.id,
        currency_code=payment.currency_code,
        amounts_cents={LedgerEntryKind.GIFT: payment.amount_cents, LedgerEntryKind.FEE: -payment.fee_cents},
    )
    update_item_totals(payment)
    if site:
        send_gift_notices(site, payment)
    else:
        amount = format_staff_money(payment.net_cents, payment.currency_code)
        open_purged_site_ticket(site_id=payment.site_id, couple_names=payment.couple_names, amount=amount)


def queue_return(site: Site | None, receipt: Receipt) -> None:
    open_return_ticket(site, receipt)
    broadcast_change(STAFF_GROUP, Topic.FINANCE)
