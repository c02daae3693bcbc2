from django.core.validators import URLValidator
from rest_framework import serializers

from core.serializers import ModelOutputSerializer, SingleLineField
from music.models import Track


class TrackDetailsSerializer(serializers.Serializer):
    title = SingleLineField(max_length=120)
    artist = SingleLineField(max_length=120, allow_blank=True, required=False)
    stream_url = serializers.CharField(
        max_length=500, allow_blank=True, required=False, validators=[URLValidator(["https"], code="link_invalid")]
    )


class TrackInputSerializer(TrackDetailsSerializer):
    media_id = serializers.UUIDField(required=False)


class TrackSerializer(ModelOutputSerializer):
    file_url = serializers.CharField(source="media.url", allow_null=True, read_only=True)
    audio_url = serializers.CharField(allow_null=True, read_only=True, help_text="Null for a streaming page.")

    class Meta:
        model = Track
        fields = ["id", "title", "artist", "file_url", "stream_url", "audio_url", "order"]


class AutoplaySerializer(serializers.Serializer):
    music_autoplay = serializers.BooleanField()
