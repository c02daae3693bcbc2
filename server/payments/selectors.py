from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db.models import Q, QuerySet, Sum
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from core.errors import NotFoundError
from payments.gateways.base import TransferInstructions
from payments.gateways.registry import load_gateways
from payments.models import (
    GiftPayment,
    LedgerEntry,
    LedgerEntryKind,
    PaymentMethod,
    PaymentStatus,
    Receipt,
    ReceiptOutcome,
    Refund,
    RefundStatus,
)
from sites.models import Site

TRANSFER_QUEUE_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class LedgerTotals:
    """gross_cents = fee_cents + payout_cents + refund_cents + balance_cents. Reversals are already subtracted."""

    gross_cents: int
    fee_cents: int
    payout_cents: int
    refund_cents: int
    balance_cents: int


def get_ledger_totals(*, site_id: UUID) -> LedgerTotals:
    rows = LedgerEntry.objects.filter(site_id=site_id).values_list("kind").annotate(Sum("amount_cents"))
    totals: dict[str, int] = {**dict.fromkeys(LedgerEntryKind, 0), **dict(rows)}
    return LedgerTotals(
        gross_cents=totals[LedgerEntryKind.GIFT],
        fee_cents=-(totals[LedgerEntryKind.FEE] + totals[LedgerEntryKind.FEE_REVERSAL]),
        payout_cents=-(totals[LedgerEntryKind.PAYOUT] + totals[LedgerEntryKind.PAYOUT_REVERSAL]),
        refund_cents=-totals[LedgerEntryKind.REFUND],
        balance_cents=sum(totals.values()),
    )


def get_gift_total_cents(*, site: Site) -> int:
    """The sum of the paid gifts, before fees."""
    paid_gifts = GiftPayment.objects.filter(site_id=site.id, status=PaymentStatus.PAID)
    return int(paid_gifts.aggregate(total=Sum("amount_cents", default=0))["total"])


def list_payment_methods(*, site: Site) -> list[str]:
    return [
        payment_method
        for payment_method, gateway in load_gateways().items()
        if gateway.supports_currency(country_code=site.country_code, currency_code=site.currency_code)
    ]


def is_checkout_open(site: Site) -> bool:
    return site.purge_at is None and bool(list_payment_methods(site=site))


def get_giver_payment(*, payment_id: UUID, token: str) -> GiftPayment:
    payment = GiftPayment.objects.filter(id=payment_id).first()
    if payment is None or not constant_time_compare(payment.token, token):
        raise NotFoundError("payment_not_found", "No payment has this id and token.")
    return payment


def get_transfer_instructions(payment: GiftPayment) -> TransferInstructions | None:
    gateway = load_gateways().get(payment.payment_method)
    return gateway.get_transfer_instructions(payment=payment) if gateway and payment.is_payable else None


def has_checkout_page(payment: GiftPayment) -> bool:
    gateway = load_gateways().get(payment.payment_method)
    return gateway is not None and gateway.has_checkout_page and payment.is_payable


def list_received_gifts(*, site: Site) -> QuerySet[GiftPayment]:
    received_gifts = GiftPayment.objects.filter(site_id=site.id, paid_at__isnull=False)
    return received_gifts.select_related("refund").order_by("-paid_at", "id")


def list_unconfirmed_transfers(*, search: str = "") -> QuerySet[GiftPayment]:
    """The recent ones, expired or not; a search by reference or giver finds transfers of any age and status."""
    transfers = GiftPayment.objects.filter(payment_method=PaymentMethod.BANK_TRANSFER).order_by("-expires_at", "id")
    if search:
        is_match = Q(reference__icontains=search.replace(" ", "")) | Q(giver_name__icontains=search)
        return transfers.filter(is_match)
    return transfers.filter(status=PaymentStatus.CREATED, expires_at__gte=timezone.now() - TRANSFER_QUEUE_PERIOD)


def list_pending_refunds() -> QuerySet[Refund]:
    return Refund.objects.filter(status=RefundStatus.PENDING).select_related("payment").order_by("created_at")


def list_uncredited_receipts() -> QuerySet[Receipt]:
    return Receipt.objects.exclude(outcome=ReceiptOutcome.CREDITED).select_related("payment").order_by("created_at")


def list_receipts_to_return() -> QuerySet[Receipt]:
    return list_uncredited_receipts().filter(returned_at__isnull=True)
