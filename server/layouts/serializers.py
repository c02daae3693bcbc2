"""The JSON form of `layouts.presentation`, `layouts.nodes` and the list of designs."""

import dataclasses
from typing import Any, get_args

from rest_framework import serializers

from core.models import Locale
from layouts.definitions import ColorFamily, DesignStyle, IntroId, PageColors
from layouts.nodes import NodeKind, NodeRole, TextAlignment


class RoundedField(serializers.FloatField):
    def to_representation(self, value: float) -> Any:
        return round(value, 3)


class LengthSerializer(serializers.Serializer):
    fraction = RoundedField()
    units = RoundedField()


class BoxSerializer(serializers.Serializer):
    x = LengthSerializer()
    y = LengthSerializer()
    width = LengthSerializer()
    height = LengthSerializer()
    top_radius = RoundedField()
    bottom_radius = RoundedField()
    rotation = RoundedField()


class KeyframeSerializer(serializers.Serializer):
    offset = RoundedField()
    opacity = RoundedField()
    x = RoundedField()
    y = RoundedField()
    scale_x = RoundedField()
    scale_y = RoundedField()
    rotation = RoundedField()
    reveal = RoundedField(allow_null=True)


class AnimationSerializer(serializers.Serializer):
    delay = serializers.IntegerField()
    duration = serializers.IntegerField()
    keyframes = KeyframeSerializer(many=True)
    origin = serializers.ListField(child=RoundedField())
    is_linear = serializers.BooleanField()


class SceneTextSerializer(serializers.Serializer):
    value = serializers.CharField()
    typeface_id = serializers.CharField()
    size = RoundedField()
    color = serializers.CharField()
    letter_spacing = RoundedField()
    alignment = serializers.ChoiceField(get_args(TextAlignment))


class SceneNodeSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(get_args(NodeKind))
    role = serializers.ChoiceField(get_args(NodeRole))
    box = BoxSerializer()
    artwork_name = serializers.CharField(allow_null=True)
    is_cropped = serializers.BooleanField()
    tile_size = serializers.ListField(child=RoundedField(), allow_null=True)
    flip_x = serializers.BooleanField()
    flip_y = serializers.BooleanField()
    fill = serializers.CharField(allow_null=True)
    stroke = serializers.CharField(allow_null=True)
    stroke_width = RoundedField()
    text = SceneTextSerializer(allow_null=True)
    animation = AnimationSerializer(allow_null=True)


class SceneSerializer(serializers.Serializer):
    min_width = serializers.IntegerField()
    min_height = serializers.IntegerField()
    intro_duration = serializers.IntegerField()
    nodes = SceneNodeSerializer(many=True)
    artwork_urls = serializers.DictField(child=serializers.CharField())


class ThemeColorsSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        return {field.name: serializers.CharField() for field in dataclasses.fields(PageColors)}


class LayoutThemeSerializer(serializers.Serializer):
    colors = ThemeColorsSerializer()
    is_dark = serializers.BooleanField()
    is_heading_uppercase = serializers.BooleanField()
    heading_spacing = serializers.FloatField(help_text="In em.")
    heading_scale = serializers.FloatField()
    button_radius = serializers.IntegerField()
    card_radius = serializers.IntegerField()


class FontFileSerializer(serializers.Serializer):
    id = serializers.CharField()
    family = serializers.CharField()
    url = serializers.CharField()


class LayoutFontsSerializer(serializers.Serializer):
    display = FontFileSerializer()
    accent = FontFileSerializer()
    body = FontFileSerializer()
    bold = FontFileSerializer()


class OrnamentSerializer(serializers.Serializer):
    url = serializers.CharField()
    width = serializers.FloatField()
    height = serializers.FloatField()
    is_repeated = serializers.BooleanField()


class PresentationSerializer(serializers.Serializer):
    layout_id = serializers.CharField()
    shows_cover = serializers.BooleanField(help_text="Whether the scene has a slot for the cover photo.")
    theme = LayoutThemeSerializer()
    fonts = LayoutFontsSerializer()
    divider = OrnamentSerializer()
    footer = OrnamentSerializer()
    scene = SceneSerializer()


class LocaleQuerySerializer(serializers.Serializer):
    locale = serializers.ChoiceField(Locale.choices, default=Locale.PORTUGUESE)


class LayoutSerializer(serializers.Serializer):
    id = serializers.CharField()
    design_id = serializers.CharField()
    name = serializers.CharField()
    premium = serializers.BooleanField()
    intro_animation = serializers.ChoiceField(get_args(IntroId))
    palette = serializers.DictField(child=serializers.CharField(), help_text="Colours by role.")
    thumbnail_url = serializers.CharField()


class DesignLayoutSerializer(serializers.Serializer):
    id = serializers.CharField()
    palette_name = serializers.CharField()
    color_family = serializers.ChoiceField(get_args(ColorFamily))
    background = serializers.CharField()
    swatch = serializers.CharField()
    thumbnail_url = serializers.CharField()


class DesignSerializer(serializers.Serializer):
    id = serializers.CharField()
    name = serializers.CharField()
    premium = serializers.BooleanField()
    styles = serializers.ListField(child=serializers.ChoiceField(get_args(DesignStyle)))
    intro_animation = serializers.ChoiceField(get_args(IntroId))
    shows_cover = serializers.BooleanField()
    layouts = DesignLayoutSerializer(many=True)
