from typing import Any

from rest_framework import serializers

from gifts.models import GiftItem
from gifts.selectors import list_public_gift_items
from gifts.serializers import PublicGiftItemSerializer
from guest_site.sections.section import Section
from payments.models import PaymentMethod
from payments.selectors import is_checkout_open, list_payment_methods
from sites.models import Site
from sites.selectors import format_site_money


class GiftOfferSerializer(PublicGiftItemSerializer):
    price_text = serializers.SerializerMethodField()
    available_share_count = serializers.SerializerMethodField()

    class Meta(PublicGiftItemSerializer.Meta):
        fields = [*PublicGiftItemSerializer.Meta.fields, "price_text", "available_share_count"]

    def get_price_text(self, item: GiftItem) -> str:
        return format_site_money(item.site, item.unit_price_cents)

    def get_available_share_count(self, item: GiftItem) -> int:
        return item.shares - item.shares_taken


class GiftsSectionSerializer(serializers.Serializer):
    items = GiftOfferSerializer(many=True, help_text="In the couple's order, with the given ones last.")
    is_checkout_open = serializers.BooleanField()
    payment_methods = serializers.ListField(child=serializers.ChoiceField(PaymentMethod.choices))
    has_pix = serializers.BooleanField(help_text="Whether bank_transfer is paid by Pix.")


def get_gifts_content(site: Site) -> dict[str, Any] | None:
    items = sorted(list_public_gift_items(site=site), key=lambda item: item.shares_taken == item.shares)
    if not items:
        return None
    return {
        "items": items,
        "is_checkout_open": is_checkout_open(site),
        "payment_methods": list_payment_methods(site=site),
        "has_pix": site.currency_code == "BRL",
    }


GIFTS_SECTION = Section("gifts", get_gifts_content, GiftsSectionSerializer, stylesheets=("guest_site/gifts.css",))
