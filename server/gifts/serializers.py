from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from catalog.pictures import get_picture
from catalog.serializers import PictureSerializer
from core.serializers import ModelOutputSerializer
from gifts.models import GiftItem


class PublicGiftItemSerializer(ModelOutputSerializer):
    """What guests may see. Clients draw `picture` when the item has no photo."""

    picture = serializers.SerializerMethodField()

    class Meta:
        model = GiftItem
        fields = ["id", "title", "category", "picture", "unit_price_cents", "shares", "shares_taken"]

    @extend_schema_field(PictureSerializer)
    def get_picture(self, item: GiftItem) -> dict[str, Any]:
        return vars(get_picture(item.picture_id, item.category))
