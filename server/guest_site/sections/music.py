from typing import Any

from rest_framework import serializers

from guest_site.sections.section import Section
from music.selectors import list_tracks
from sites.models import Site


class PublicTrackSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    artist = serializers.CharField()
    stream_url = serializers.CharField()
    audio_url = serializers.CharField(allow_null=True, help_text="Null for a streaming page, which opens outside.")


class MusicSectionSerializer(serializers.Serializer):
    items = PublicTrackSerializer(many=True)
    autoplay = serializers.BooleanField()


def get_music_content(site: Site) -> dict[str, Any] | None:
    items = list(list_tracks(site=site))
    return {"items": items, "autoplay": site.music_autoplay} if items else None


MUSIC_SECTION = Section(
    "music",
    get_music_content,
    MusicSectionSerializer,
    stylesheets=("guest_site/music.css",),
    scripts=("guest_site/music.js",),
    is_floating=True,
)
