from rest_framework import serializers

from core.serializers import ModelOutputSerializer
from payments.gateways.signed_json import MAX_AMOUNT_CENTS
from payments.models import CheckoutState, GiftPayment, Receipt, Refund


class TransferSearchSerializer(serializers.Serializer):
    search = serializers.CharField(max_length=80, default="", allow_blank=True)


class TransferConfirmationSerializer(serializers.Serializer):
    amount_cents = serializers.IntegerField(
        min_value=1, max_value=MAX_AMOUNT_CENTS, help_text="The amount on the bank statement."
    )


class FinancePaymentSerializer(ModelOutputSerializer):
    """It omits the note, which is private to the couple."""

    checkout_state = serializers.ChoiceField(CheckoutState.choices)

    class Meta:
        model = GiftPayment
        fields = [
            "id",
            "reference",
            "status",
            "checkout_state",
            "created_at",
            "paid_at",
            "couple_names",
            "country_code",
            "gift_title",
            "amount_cents",
            "currency_code",
            "payment_method",
            "giver_name",
            "giver_email",
        ]


class RefundSerializer(ModelOutputSerializer):
    payment = FinancePaymentSerializer()

    class Meta:
        model = Refund
        fields = ["id", "status", "created_at", "completed_at", "payment"]


class PaymentReceiptSerializer(ModelOutputSerializer):
    payment = FinancePaymentSerializer(allow_null=True)

    class Meta:
        model = Receipt
        fields = [
            "id",
            "outcome",
            "created_at",
            "returned_at",
            "payment_method",
            "reference",
            "transaction_id",
            "amount_cents",
            "currency_code",
            "payment",
        ]
