from rest_framework import serializers

from core.serializers import ModelOutputSerializer
from core.spreadsheets import CONTENT_TYPES
from payments.models import GiftPayment, PaymentMethod, RefundStatus


class FeeRateSerializer(serializers.Serializer):
    payment_method = serializers.ChoiceField(PaymentMethod.choices)
    fee_rate_basis_points = serializers.IntegerField()


class ReceivedGiftSerializer(ModelOutputSerializer):
    """It omits giver_email, which the giver typed for a receipt only."""

    gift_item_id = serializers.UUIDField(allow_null=True)
    net_cents = serializers.IntegerField()
    paid_at = serializers.DateTimeField()
    refund_status = serializers.ChoiceField(RefundStatus.choices, allow_null=True)

    class Meta:
        model = GiftPayment
        fields = [
            "id",
            "reference",
            "status",
            "refund_status",
            "paid_at",
            "gift_item_id",
            "gift_title",
            "shares_bought",
            "amount_cents",
            "fee_cents",
            "fee_rate_basis_points",
            "net_cents",
            "currency_code",
            "payment_method",
            "giver_name",
            "note",
            "is_thanked",
        ]


class ThankedMarkSerializer(serializers.Serializer):
    is_thanked = serializers.BooleanField()


class GiftExportSerializer(serializers.Serializer):
    file_format = serializers.ChoiceField(list(CONTENT_TYPES), default="xlsx")
