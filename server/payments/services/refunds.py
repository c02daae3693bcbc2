from django.db import transaction
from django.utils import timezone

from accounts.models import User
from audit.services import record_staff_action
from core.errors import ConflictError
from core.models import update_instance
from notifications.live_updates import STAFF_GROUP, Topic, broadcast_change
from payments.models import GiftPayment, LedgerEntryKind, PaymentStatus, Refund, RefundStatus
from payments.services.ledger import append_ledger_entries, update_item_totals
from payments.services.locking import lock_payment
from payments.services.notices import send_refund_completed_notices, send_refund_requested_notices
from sites.services.editing import notify_owners


@transaction.atomic
def request_refund(*, payment: GiftPayment, actor: User | None) -> Refund:
    """Take the gift out of the balance at once, and reverse its fee. `actor` is None for a gateway's own refund."""
    site = lock_payment(payment)
    if payment.paid_at is None:
        raise ConflictError("payment_not_paid", f"Payment {payment.id} has status {payment.status}.")
    refund, is_new = Refund.objects.get_or_create(payment=payment, defaults={"requested_by": actor})
    if not is_new:
        return refund

    append_ledger_entries(
        site_id=payment.site_id,
        source_id=payment.id,
        currency_code=payment.currency_code,
        amounts_cents={LedgerEntryKind.REFUND: -payment.amount_cents, LedgerEntryKind.FEE_REVERSAL: payment.fee_cents},
    )
    if site and actor:
        send_refund_requested_notices(site, payment)
    return refund


@transaction.atomic
def complete_refund(*, refund: Refund, actor: User | None) -> Refund:
    """Record that the giver has the money back, which frees the shares."""
    payment = refund.payment
    site = lock_payment(payment)
    if payment.status == PaymentStatus.REFUNDED:
        refund.refresh_from_db()
        return refund

    update_instance(refund, {"status": RefundStatus.COMPLETED, "completed_at": timezone.now()})
    update_instance(payment, {"status": PaymentStatus.REFUNDED})
    update_item_totals(payment)
    if actor:
        record_staff_action(site_id=payment.site_id, actor=actor, action="refund_completed", subject=payment.reference)
    if site:
        send_refund_completed_notices(site, payment)
    notify_owners(site_id=payment.site_id, topic=Topic.PAYOUTS)
    broadcast_change(STAFF_GROUP, Topic.FINANCE)
    return refund
