from rest_framework import serializers

from content.models import TipPage
from content.rich_text import MAX_HTML_LENGTH
from core.serializers import ModelOutputSerializer, SingleLineField
from uploads.serializers import ImageSerializer


class StorySerializer(serializers.Serializer):
    story_html = serializers.CharField(max_length=MAX_HTML_LENGTH, allow_blank=True)


class CoverInputSerializer(serializers.Serializer):
    media_id = serializers.UUIDField(allow_null=True)


class CoverSerializer(serializers.Serializer):
    cover_photo = ImageSerializer(allow_null=True)


class TipInputSerializer(serializers.Serializer):
    title = SingleLineField(max_length=80)
    body_html = serializers.CharField(max_length=MAX_HTML_LENGTH)


class TipSerializer(ModelOutputSerializer):
    class Meta:
        model = TipPage
        fields = ["id", "title", "body_html", "order"]
