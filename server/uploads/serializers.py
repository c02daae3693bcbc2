from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import ModelOutputSerializer
from uploads.models import MediaFile
from uploads.selectors import list_renditions


class UploadInputSerializer(serializers.Serializer):
    file = serializers.FileField(allow_empty_file=True, help_text="An image or audio file of at most 20 MB.")
    upload_id = serializers.CharField(max_length=64, required=False, help_text="A repeated value adds no file.")
    site_id = serializers.UUIDField(required=False, help_text="Defaults to the caller's own site.")


class RenditionSerializer(serializers.Serializer):
    width = serializers.IntegerField()
    url = serializers.CharField()


class ImageSerializer(ModelOutputSerializer):
    url = serializers.CharField(read_only=True)
    renditions = serializers.SerializerMethodField()

    class Meta:
        model = MediaFile
        fields = ["id", "url", "width", "height", "placeholder", "renditions"]

    @extend_schema_field(RenditionSerializer(many=True))
    def get_renditions(self, image: MediaFile) -> list[dict[str, Any]]:
        return list_renditions(image.url, image.width, image.has_renditions)


class ImageRowSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    url = serializers.CharField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    placeholder = serializers.CharField()
    renditions = serializers.SerializerMethodField()

    @extend_schema_field(RenditionSerializer(many=True))
    def get_renditions(self, row: dict[str, Any]) -> list[dict[str, Any]]:
        return list_renditions(row["url"], row["width"], row["has_renditions"])


class UploadedMediaSerializer(ImageSerializer):
    """An image has empty audio fields, and an audio file has empty image fields."""

    url = serializers.SerializerMethodField()  # type: ignore[assignment]

    class Meta:
        model = MediaFile
        fields = [*ImageSerializer.Meta.fields, "kind", "title", "artist", "duration_seconds"]

    def get_url(self, media: MediaFile) -> str:
        return str(self.context["request"].build_absolute_uri(media.url))
