from collections.abc import Mapping

from django.db import transaction

from core.errors import ConflictError, NotFoundError
from core.models import update_instance
from notifications.live_updates import STAFF_GROUP, Topic, broadcast_change
from payments.gateways.base import GatewayEvent, GatewayStatus
from payments.gateways.registry import load_gateways
from payments.models import GiftPayment, PaymentStatus, Receipt, ReceiptOutcome
from payments.services.locking import lock_payment
from payments.services.receipts import mark_receipt_returned, receive_payment, receive_unknown_payment
from payments.services.refunds import complete_refund, request_refund


def handle_callback(*, payment_method: str, body: bytes, headers: Mapping[str, str]) -> None:
    gateway = load_gateways().get(payment_method)
    if gateway is None:
        raise NotFoundError("not_found", f"payment_method {payment_method!r} has no gateway.")
    if event := gateway.read_callback(body=body, headers=headers):
        apply_gateway_event(payment_method=payment_method, event=event)


def apply_gateway_event(*, payment_method: str, event: GatewayEvent) -> None:
    """Apply a verified event. Repeating it changes nothing."""
    payment = GiftPayment.objects.filter(payment_method=payment_method, reference=event.reference.upper()).first()
    match event.status:
        case GatewayStatus.PAID if payment:
            receive_payment(
                payment=payment,
                transaction_id=event.transaction_id,
                amount_cents=event.amount_cents,
                currency_code=event.currency_code,
            )
        case GatewayStatus.PAID:
            receive_unknown_payment(
                payment_method=payment_method,
                reference=event.reference,
                transaction_id=event.transaction_id,
                amount_cents=event.amount_cents,
                currency_code=event.currency_code,
            )
        case GatewayStatus.FAILED if payment:
            require_same_amount(event, payment)
            fail_payment(payment)
        case GatewayStatus.REFUNDED:
            record_gateway_refund(payment_method, event)


@transaction.atomic
def fail_payment(payment: GiftPayment) -> None:
    lock_payment(payment)
    if payment.status == PaymentStatus.CREATED:
        update_instance(payment, {"status": PaymentStatus.FAILED})
        broadcast_change(STAFF_GROUP, Topic.FINANCE)


@transaction.atomic
def record_gateway_refund(payment_method: str, event: GatewayEvent) -> None:
    """The gateway sent the money back by itself, as in a chargeback."""
    receipt = Receipt.objects.filter(payment_method=payment_method, transaction_id=event.transaction_id).first()
    if receipt is None:
        raise ConflictError("transaction_unknown", "transaction_id has no `paid` event yet; deliver this one again.")
    require_same_amount(event, receipt)
    if receipt.payment and receipt.outcome == ReceiptOutcome.CREDITED:
        complete_refund(refund=request_refund(payment=receipt.payment, actor=None), actor=None)
    else:
        mark_receipt_returned(receipt=receipt, actor=None)


def require_same_amount(event: GatewayEvent, record: GiftPayment | Receipt) -> None:
    if (event.amount_cents, event.currency_code) != (record.amount_cents, record.currency_code):
        raise ConflictError(
            "amount_mismatch",
            f"The event has {event.amount_cents} {event.currency_code}, "
            f"but the payment has {record.amount_cents} {record.currency_code}.",
        )
