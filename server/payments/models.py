"""The accounting records. They name their site by id alone, so they outlive it."""

import secrets

from django.db import models
from django.db.models import F, Q
from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.models import User
from core.models import BaseModel
from gifts.models import GiftItem

# Givers type the reference into a bank's app, so the alphabet omits characters that look alike.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"


def generate_reference() -> str:
    return get_random_string(12, REFERENCE_ALPHABET)


def generate_token() -> str:
    return secrets.token_hex(16)


class PaymentMethod(models.TextChoices):
    BANK_TRANSFER = "bank_transfer"
    CARD = "card"


class PaymentStatus(models.TextChoices):
    CREATED = "created"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"


class CheckoutState(models.TextChoices):
    """What the giver is shown: the status, with `created` split by the deadline."""

    WAITING = "waiting"
    EXPIRED = "expired"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"


class GiftPayment(BaseModel):
    site_id = models.UUIDField()
    couple_names = models.CharField(max_length=123)
    country_code = models.CharField(max_length=2)
    currency_code = models.CharField(max_length=3)

    gift_item = models.ForeignKey(GiftItem, null=True, on_delete=models.SET_NULL, related_name="payments")
    gift_title = models.TextField()
    unit_price_cents = models.PositiveBigIntegerField()
    shares_bought = models.PositiveSmallIntegerField()
    amount_cents = models.PositiveBigIntegerField()
    payment_method = models.CharField(max_length=20, choices=PaymentMethod)
    fee_rate_basis_points = models.PositiveSmallIntegerField()
    fee_cents = models.PositiveBigIntegerField()

    giver_name = models.CharField(max_length=80)
    giver_email = models.EmailField(blank=True)
    note = models.TextField(blank=True)
    is_thanked = models.BooleanField(default=False)

    reference = models.CharField(max_length=25, unique=True, default=generate_reference, help_text="Also the Pix txid.")
    token = models.CharField(max_length=32, default=generate_token, help_text="Lets the giver read this payment.")
    status = models.CharField(max_length=10, choices=PaymentStatus, default=PaymentStatus.CREATED)
    expires_at = models.DateTimeField()
    is_marked_expired = models.BooleanField(default=False)
    paid_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["site_id", "status"], name="payment_site_status"),
            models.Index(fields=["expires_at"], condition=Q(status="created"), name="payment_unpaid"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(amount_cents__gt=0, amount_cents=F("unit_price_cents") * F("shares_bought")),
                name="payment_amount_is_price_times_shares",
            ),
            models.CheckConstraint(condition=Q(fee_cents__lte=F("amount_cents")), name="payment_fee_within_amount"),
            models.CheckConstraint(
                condition=Q(status__in=["paid", "refunded"], paid_at__isnull=False)
                | Q(status__in=["created", "failed"], paid_at__isnull=True),
                name="payment_paid_at_matches_status",
            ),
        ]

    @property
    def net_cents(self) -> int:
        return self.amount_cents - self.fee_cents

    @property
    def refund_status(self) -> str | None:
        return self.refund.status if hasattr(self, "refund") else None

    @property
    def is_expired(self) -> bool:
        return self.status == PaymentStatus.CREATED and (self.is_marked_expired or self.expires_at <= timezone.now())

    @property
    def is_payable(self) -> bool:
        return self.checkout_state == CheckoutState.WAITING

    @property
    def checkout_state(self) -> CheckoutState:
        if self.status != PaymentStatus.CREATED:
            return CheckoutState(self.status)
        return CheckoutState.EXPIRED if self.is_expired else CheckoutState.WAITING


class ReceiptOutcome(models.TextChoices):
    CREDITED = "credited"
    AMOUNT_MISMATCH = "amount_mismatch"
    PAYMENT_FAILED = "payment_failed"
    ALREADY_PAID = "already_paid"
    UNKNOWN_REFERENCE = "unknown_reference"


class Receipt(BaseModel):
    """Money that reached the operator. Unless it is credited to a couple, staff return it to the payer."""

    payment = models.ForeignKey(GiftPayment, null=True, on_delete=models.PROTECT, related_name="receipts")
    payment_method = models.CharField(max_length=20, choices=PaymentMethod)
    reference = models.CharField(max_length=140, blank=True, help_text="As the gateway reported it.")
    transaction_id = models.CharField(max_length=140, blank=True, help_text="Blank when staff confirmed the transfer.")
    amount_cents = models.PositiveBigIntegerField()
    currency_code = models.CharField(max_length=3)
    outcome = models.CharField(max_length=20, choices=ReceiptOutcome)
    returned_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["payment_method", "transaction_id"],
                condition=~Q(transaction_id=""),
                name="receipt_transaction_counts_once",
            ),
            models.UniqueConstraint(fields=["payment"], condition=Q(outcome="credited"), name="payment_credited_once"),
        ]


class RefundStatus(models.TextChoices):
    PENDING = "pending"
    COMPLETED = "completed"


class Refund(BaseModel):
    payment = models.OneToOneField(GiftPayment, on_delete=models.PROTECT, related_name="refund")
    requested_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    status = models.CharField(max_length=10, choices=RefundStatus, default=RefundStatus.PENDING)
    completed_at = models.DateTimeField(null=True)


class LedgerEntryKind(models.TextChoices):
    GIFT = "gift"
    FEE = "fee"
    REFUND = "refund"
    FEE_REVERSAL = "fee_reversal"
    PAYOUT = "payout"
    PAYOUT_REVERSAL = "payout_reversal"


CREDIT_KINDS = [LedgerEntryKind.GIFT, LedgerEntryKind.FEE_REVERSAL, LedgerEntryKind.PAYOUT_REVERSAL]


class LedgerEntry(BaseModel):
    """A site's balance is the sum of its entries. A database trigger refuses every update and delete."""

    site_id = models.UUIDField(db_index=True)
    kind = models.CharField(max_length=20, choices=LedgerEntryKind)
    source_id = models.UUIDField(help_text="The payment or payout that caused this entry.")
    amount_cents = models.BigIntegerField(help_text="Positive for a credit, negative for a debit.")
    currency_code = models.CharField(max_length=3)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["source_id", "kind"], name="ledger_entry_counts_once"),
            models.CheckConstraint(
                condition=Q(kind__in=CREDIT_KINDS, amount_cents__gte=0)
                | (~Q(kind__in=CREDIT_KINDS) & Q(amount_cents__lte=0)),
                name="ledger_entry_sign_matches_kind",
            ),
        ]
