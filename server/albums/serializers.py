from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from albums.editing import FILTER_MATRICES
from albums.models import MAX_CAPTION_LENGTH, MAX_TITLE_LENGTH, AlbumStyle, PhotoSource
from albums.services.photos import MAX_PHOTO_COUNT
from core.serializers import BoundedListField, SingleLineField, UtcDateTimeField, get_shared_serializer
from sites.serializers import validate_finite
from uploads.serializers import ImageRowSerializer, ImageSerializer

MIN_CROP_FRACTION = 0.01
CROP_TOLERANCE = 0.001


class AlbumInputSerializer(serializers.Serializer):
    title = SingleLineField(max_length=MAX_TITLE_LENGTH)
    style = serializers.ChoiceField(AlbumStyle.choices, required=False)  # type: ignore[assignment]


class AlbumChangeSerializer(AlbumInputSerializer):
    cover_photo_id = serializers.UUIDField(allow_null=True, help_text="With null, the first photo is the cover.")


class PublicAlbumSerializer(serializers.Serializer):
    """Serializes an AlbumSummary."""

    id = serializers.UUIDField(source="album.id")
    title = serializers.CharField(source="album.title")
    style = serializers.ChoiceField(AlbumStyle.choices, source="album.style")  # type: ignore[assignment]
    photo_count = serializers.IntegerField()
    cover = ImageSerializer(source="cover.image", allow_null=True)


class AlbumSerializer(PublicAlbumSerializer):
    site_id = serializers.UUIDField(source="album.site_id")
    is_default = serializers.BooleanField(source="album.is_default")
    cover_photo_id = serializers.UUIDField(source="cover.id", allow_null=True)


class CaptionSerializer(serializers.Serializer):
    caption = serializers.CharField(max_length=MAX_CAPTION_LENGTH, allow_blank=True, required=False)


class PhotoInputSerializer(CaptionSerializer):
    media_id = serializers.UUIDField()
    source = serializers.ChoiceField(PhotoSource.choices, required=False)  # type: ignore[assignment]


class PhotoSelectionSerializer(serializers.Serializer):
    ids = BoundedListField(child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT)


class CropSerializer(serializers.Serializer):
    """Fractions of the rotated image."""

    x = serializers.FloatField(min_value=0, max_value=1, validators=[validate_finite])
    y = serializers.FloatField(min_value=0, max_value=1, validators=[validate_finite])
    width = serializers.FloatField(min_value=MIN_CROP_FRACTION, max_value=1, validators=[validate_finite])
    height = serializers.FloatField(min_value=MIN_CROP_FRACTION, max_value=1, validators=[validate_finite])

    def validate(self, crop: dict[str, float]) -> dict[str, float]:
        if max(crop["x"] + crop["width"], crop["y"] + crop["height"]) > 1 + CROP_TOLERANCE:
            raise serializers.ValidationError("x + width and y + height must be at most 1.")
        return crop


class PhotoEditSerializer(serializers.Serializer):
    rotation = serializers.ChoiceField([0, 90, 180, 270], help_text="Degrees clockwise, applied before the crop.")
    crop = CropSerializer()
    filter_id = serializers.ChoiceField(list(FILTER_MATRICES))


class FilterChoiceSerializer(serializers.Serializer):
    filter_id = serializers.ChoiceField(list(FILTER_MATRICES))


class FilterPreviewSerializer(FilterChoiceSerializer):
    data_uri = serializers.CharField()


class PublicPhotoSerializer(ImageRowSerializer):
    caption = serializers.CharField()


class PhotoSerializer(PublicPhotoSerializer):
    album_id = serializers.UUIDField()
    source = serializers.ChoiceField(PhotoSource.choices)  # type: ignore[assignment]
    created_at = UtcDateTimeField()
    edit = PhotoEditSerializer(allow_null=True)
    original = serializers.SerializerMethodField(help_text="Null unless the photo is edited.")

    @extend_schema_field(ImageSerializer(allow_null=True))
    def get_original(self, row: dict[str, Any]) -> dict[str, Any] | None:
        original = row["original_image"]
        return get_shared_serializer(ImageRowSerializer).to_representation(original) if original else None
