from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import EmailAddressField, ModelOutputSerializer, SingleLineField
from gifts.models import MAX_SHARE_COUNT
from payments.links import get_pay_path
from payments.models import CheckoutState, GiftPayment, PaymentMethod
from payments.selectors import get_transfer_instructions, has_checkout_page
from sites.models import Site

MAX_GIVER_NAME_LENGTH = 80
MAX_NOTE_LENGTH = 500


class CheckoutSerializer(serializers.Serializer):
    gift_item_id = serializers.UUIDField()
    shares_bought = serializers.IntegerField(min_value=1, max_value=MAX_SHARE_COUNT)
    giver_name = SingleLineField(max_length=MAX_GIVER_NAME_LENGTH)
    payment_method = serializers.ChoiceField(PaymentMethod.choices)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, required=False, allow_blank=True)
    giver_email = EmailAddressField(required=False, allow_blank=True)
    expected_unit_price_cents = serializers.IntegerField(
        required=False, help_text="The price that the giver saw. Another current price answers 409 price_changed."
    )


class PaymentInputSerializer(CheckoutSerializer):
    slug = serializers.CharField(max_length=40)


class PaymentTokenSerializer(serializers.Serializer):
    token = serializers.CharField(max_length=64, default="", allow_blank=True)


class TransferInstructionsSerializer(serializers.Serializer):
    holder = serializers.CharField()
    tax_id = serializers.CharField()
    bank = serializers.CharField()
    account = serializers.CharField()
    pix_code = serializers.CharField()


class GiverPaymentSerializer(ModelOutputSerializer):
    """A payment as the holder of its token sees it."""

    gift_item_id = serializers.UUIDField(allow_null=True)
    checkout_state = serializers.ChoiceField(CheckoutState.choices)
    payment_url = serializers.SerializerMethodField(
        help_text="The page on which to pay; null when it takes no attempt."
    )
    has_checkout_page = serializers.SerializerMethodField()
    transfer_instructions = serializers.SerializerMethodField()

    class Meta:
        model = GiftPayment
        fields = [
            "id",
            "token",
            "reference",
            "status",
            "checkout_state",
            "expires_at",
            "paid_at",
            "gift_item_id",
            "gift_title",
            "unit_price_cents",
            "shares_bought",
            "amount_cents",
            "fee_cents",
            "currency_code",
            "payment_method",
            "giver_name",
            "giver_email",
            "note",
            "payment_url",
            "has_checkout_page",
            "transfer_instructions",
        ]

    def get_payment_url(self, payment: GiftPayment) -> str | None:
        slug = Site.objects.filter(id=payment.site_id).values_list("slug", flat=True).first()
        if slug is None or not payment.is_payable:
            return None
        return str(self.context["request"].build_absolute_uri(f"/s/{slug}{get_pay_path(payment)}"))

    def get_has_checkout_page(self, payment: GiftPayment) -> bool:
        return has_checkout_page(payment)

    @extend_schema_field(TransferInstructionsSerializer(allow_null=True))
    def get_transfer_instructions(self, payment: GiftPayment) -> dict[str, Any] | None:
        instructions = get_transfer_instructions(payment)
        return vars(instructions) if instructions else None
