from typing import Any

from rest_framework import serializers

from core.serializers import ModelOutputSerializer, SingleLineField
from payouts import bank_formats
from payouts.models import AccountType, BankAccount, Payout, PayoutFailureReason, PayoutStatus
from payouts.selectors import PayoutBlocker
from sites.countries import COUNTRIES, Country

PAYOUT_FIELDS = ["id", "amount_cents", "currency_code", "status", "failure_reason", "created_at", "finished_at"]


class MaskedNumberField(serializers.CharField):
    def to_representation(self, value: str) -> str:
        return bank_formats.mask_number(value)


class BankDetailsSerializer(serializers.Serializer):
    """Validates in the formats of the `country_code` in its context."""

    holder = SingleLineField(max_length=120)
    tax_id = serializers.CharField(max_length=30)
    bank = SingleLineField(max_length=80)
    branch = serializers.CharField(max_length=10, default="", allow_blank=True, help_text="Required in Brazil.")
    account = serializers.CharField(max_length=40)
    account_type = serializers.ChoiceField(AccountType.choices, default=AccountType.CHECKING)

    @property
    def country(self) -> Country:
        return COUNTRIES[self.context["country_code"]]

    def validate_tax_id(self, tax_id: str) -> str:
        number = bank_formats.normalize_number(tax_id)
        if not bank_formats.TAX_ID_VALIDATORS[self.country.tax_id_format](number):
            raise serializers.ValidationError(f"tax_id is not a valid {self.country.tax_id_format}.", "tax_id_invalid")
        return number

    def validate_branch(self, branch: str) -> str:
        if self.country.bank_account_format != "branch_account":
            return ""
        if not bank_formats.is_valid_branch(branch):
            raise serializers.ValidationError("branch must have 1 to 4 digits.", "branch_invalid")
        return branch.zfill(4)

    def validate_account(self, account: str) -> str:
        account_format = self.country.bank_account_format
        number = bank_formats.normalize_number(account)
        if not bank_formats.ACCOUNT_VALIDATORS[account_format](number):
            raise serializers.ValidationError(f"account is not a valid {account_format}.", "account_invalid")
        return number


class BankAccountInputSerializer(BankDetailsSerializer):
    code = serializers.CharField(min_length=6, max_length=6)


def validate_bank_input(serializer_class: type[BankDetailsSerializer], data: Any, country_code: str) -> dict[str, Any]:
    serializer = serializer_class(data=data, context={"country_code": country_code})
    serializer.is_valid(raise_exception=True)
    return {**serializer.validated_data, "country_code": country_code}


class BankAccountSerializer(ModelOutputSerializer):
    tax_id = MaskedNumberField()
    branch = MaskedNumberField()
    account = MaskedNumberField()

    class Meta:
        model = BankAccount
        fields = ["holder", "tax_id", "bank", "branch", "account", "account_type", "hold_until"]


class BalanceSerializer(serializers.Serializer):
    """The app caches it, so it holds no bank details."""

    balance_cents = serializers.IntegerField(source="totals.balance_cents")
    gross_cents = serializers.IntegerField(source="totals.gross_cents")
    fee_cents = serializers.IntegerField(source="totals.fee_cents")
    payout_cents = serializers.IntegerField(source="totals.payout_cents")
    refund_cents = serializers.IntegerField(source="totals.refund_cents")
    gift_total_cents = serializers.IntegerField()
    min_payout_cents = serializers.IntegerField()
    currency_code = serializers.CharField()
    has_bank_account = serializers.BooleanField()
    hold_until = serializers.DateTimeField(allow_null=True)
    payout_blocker = serializers.ChoiceField([blocker.value for blocker in PayoutBlocker], allow_null=True)


class PayoutSerializer(ModelOutputSerializer):
    """The app caches it, so it holds no bank details."""

    failure_reason = serializers.ChoiceField(PayoutFailureReason.choices, allow_blank=True)

    class Meta:
        model = Payout
        fields = PAYOUT_FIELDS


class FinancePayoutSerializer(PayoutSerializer):
    """The one response with unmasked bank details: finance staff need them to make the transfer."""

    balance_cents = serializers.IntegerField(help_text="The site's balance after this payout; negative after a refund.")

    class Meta:
        model = Payout
        fields = [
            *PAYOUT_FIELDS,
            "couple_names",
            "balance_cents",
            "country_code",
            "holder",
            "tax_id",
            "bank",
            "branch",
            "account",
            "account_type",
        ]


class PayoutFilterSerializer(serializers.Serializer):
    status = serializers.ChoiceField([PayoutStatus.REQUESTED, PayoutStatus.SENT], default=PayoutStatus.REQUESTED)


class PayoutFailureSerializer(serializers.Serializer):
    failure_reason = serializers.ChoiceField(PayoutFailureReason.choices, default=PayoutFailureReason.OTHER)


class FinanceCountsSerializer(serializers.Serializer):
    transfer_count = serializers.IntegerField()
    payout_count = serializers.IntegerField()
    refund_count = serializers.IntegerField(help_text="Pending refunds, plus receipts to return.")
