from django.db import models

from accounts.models import User
from core.models import BaseModel
from sites.models import Site


class AccountType(models.TextChoices):
    CHECKING = "checking"
    SAVINGS = "savings"


class BankDetails(BaseModel):
    """Numbers are stored without separators."""

    country_code = models.CharField(max_length=2)
    holder = models.CharField(max_length=120)
    tax_id = models.CharField(max_length=30)
    bank = models.CharField(max_length=80)
    branch = models.CharField(max_length=10, blank=True)
    account = models.CharField(max_length=40)
    account_type = models.CharField(max_length=10, choices=AccountType, default=AccountType.CHECKING)

    class Meta:
        abstract = True


class BankAccount(BankDetails):
    site = models.OneToOneField(Site, on_delete=models.CASCADE, related_name="bank_account")
    hold_until = models.DateTimeField(help_text="Payouts are refused until then.")


class PayoutStatus(models.TextChoices):
    REQUESTED = "requested"
    SENT = "sent"
    FAILED = "failed"


class PayoutFailureReason(models.TextChoices):
    ACCOUNT_INVALID = "account_invalid"
    HOLDER_MISMATCH = "holder_mismatch"
    OTHER = "other"


class Payout(BankDetails):
    """It copies the bank details at the request, and names its site by id alone, so it outlives both."""

    site_id = models.UUIDField(db_index=True)
    couple_names = models.CharField(max_length=123)
    amount_cents = models.PositiveBigIntegerField()
    currency_code = models.CharField(max_length=3)
    status = models.CharField(max_length=10, choices=PayoutStatus, default=PayoutStatus.REQUESTED)
    failure_reason = models.CharField(max_length=20, choices=PayoutFailureReason, blank=True)
    requested_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    finished_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.CheckConstraint(condition=models.Q(amount_cents__gt=0), name="payout_amount_is_positive")]
