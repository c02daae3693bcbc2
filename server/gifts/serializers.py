from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from catalog.categories import Category
from catalog.pictures import get_picture
from catalog.serializers import PictureSerializer
from core.serializers import ModelOutputSerializer, SingleLineField
from gifts.models import MAX_SHARE_COUNT, MAX_TITLE_LENGTH, MAX_UNIT_PRICE_CENTS, GiftItem
from uploads.serializers import ImageSerializer


class GiftItemInputSerializer(serializers.Serializer):
    title = SingleLineField(max_length=MAX_TITLE_LENGTH)
    unit_price_cents = serializers.IntegerField(min_value=1, max_value=MAX_UNIT_PRICE_CENTS)
    shares = serializers.IntegerField(min_value=1, max_value=MAX_SHARE_COUNT, required=False)
    catalog_id = serializers.CharField(
        max_length=120, allow_null=True, required=False, help_text="Gives a new item its default category and picture."
    )
    category = serializers.ChoiceField(Category.values, required=False)
    picture_id = serializers.CharField(max_length=80, allow_blank=True, required=False)
    photo_id = serializers.UUIDField(allow_null=True, required=False, help_text="The id that POST /media returned.")
    archived = serializers.BooleanField(required=False)


class StarterListChoiceSerializer(serializers.Serializer):
    starter_list_id = serializers.CharField(max_length=40)


class PublicGiftItemSerializer(ModelOutputSerializer):
    """What guests may see. Clients draw `picture` when `photo` is null."""

    photo = ImageSerializer(read_only=True, allow_null=True)
    picture = serializers.SerializerMethodField()

    class Meta:
        model = GiftItem
        fields = ["id", "title", "category", "photo", "picture", "unit_price_cents", "shares", "shares_taken"]

    @extend_schema_field(PictureSerializer)
    def get_picture(self, item: GiftItem) -> dict[str, Any]:
        return vars(get_picture(item.picture_id, item.category))


class GiftItemSerializer(PublicGiftItemSerializer):
    site_id = serializers.UUIDField(read_only=True)
    catalog_id = serializers.SerializerMethodField()
    photo_url = serializers.CharField(source="photo.url", read_only=True, allow_null=True)
    received_cents = serializers.IntegerField(read_only=True, allow_null=True, help_text="Gross. Null for staff.")

    class Meta:
        model = GiftItem
        fields = [
            *PublicGiftItemSerializer.Meta.fields, "site_id", "catalog_id", "photo_url", "received_cents", "archived",
        ]  # fmt: skip

    def get_catalog_id(self, item: GiftItem) -> str | None:
        return item.catalog_id or None


class AssistedGiftItemSerializer(GiftItemSerializer):
    """The assisted-setup grant does not cover money."""

    received_cents = serializers.SerializerMethodField()  # type: ignore[assignment]

    def get_received_cents(self, item: GiftItem) -> None:
        return None
