from rest_framework import serializers

from catalog.categories import Category
from catalog.definitions import VariantKind
from core.models import Locale
from sites.countries import CURRENCY_EXPONENTS


class LocalizationQuerySerializer(serializers.Serializer):
    locale = serializers.ChoiceField(Locale.values, default=Locale.PORTUGUESE.value)
    currency_code = serializers.ChoiceField(list(CURRENCY_EXPONENTS), default="BRL")


class CatalogQuerySerializer(LocalizationQuerySerializer):
    search = serializers.CharField(max_length=120, allow_blank=True, required=False)
    category = serializers.ChoiceField(Category.values, required=False)
    min_price_cents = serializers.IntegerField(min_value=0, required=False)
    max_price_cents = serializers.IntegerField(min_value=0, required=False)


class PictureQuerySerializer(serializers.Serializer):
    category = serializers.ChoiceField(Category.values, default=Category.OTHER.value)


class PictureSerializer(serializers.Serializer):
    id = serializers.CharField()
    url = serializers.CharField(help_text="A square image with a transparent background.")
    tint = serializers.CharField(help_text="The background colour, as #RRGGBB.")


class CatalogChoiceSerializer(serializers.Serializer):
    id = serializers.CharField()
    title = serializers.CharField()
    variant_ids = serializers.ListField(child=serializers.CharField())
    price_cents = serializers.IntegerField(help_text="unit_price_cents times shares.")
    unit_price_cents = serializers.IntegerField()
    shares = serializers.IntegerField()


class CatalogItemSerializer(CatalogChoiceSerializer):
    idea_id = serializers.CharField(source="idea.id")
    category = serializers.ChoiceField(Category.values, source="idea.category")
    currency_code = serializers.CharField()
    picture = PictureSerializer()


class CatalogIdeaSerializer(serializers.Serializer):
    id = serializers.CharField(source="match.idea.id")
    title = serializers.CharField()
    item_count = serializers.IntegerField(help_text="The number of the idea's items that match the query.")
    cheapest_item = CatalogItemSerializer()


class VariantSerializer(serializers.Serializer):
    id = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]


class VariantGroupSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(VariantKind.values)
    variants = VariantSerializer(many=True)


class CatalogIdeaDetailSerializer(serializers.Serializer):
    id = serializers.CharField()
    title = serializers.CharField()
    category = serializers.ChoiceField(Category.values)
    picture = PictureSerializer()
    variant_groups = VariantGroupSerializer(many=True)
    items = CatalogChoiceSerializer(many=True, help_text="Cheapest first. variant_ids follows variant_groups.")


class CatalogCategorySerializer(serializers.Serializer):
    id = serializers.ChoiceField(Category.values)
    name = serializers.CharField()
    picture = PictureSerializer()


class StarterListSerializer(serializers.Serializer):
    id = serializers.CharField()
    name = serializers.CharField()
    picture = PictureSerializer()
    item_count = serializers.IntegerField()


class CatalogSerializer(serializers.Serializer):
    idea_count = serializers.IntegerField()
    item_count = serializers.IntegerField()
    price_steps_cents = serializers.ListField(child=serializers.IntegerField())
    categories = CatalogCategorySerializer(many=True)
    starter_lists = StarterListSerializer(many=True)
