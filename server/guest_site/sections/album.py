from typing import Any

from rest_framework import serializers

from albums.models import AlbumStyle
from albums.selectors import list_public_photo_rows, summarize_albums
from albums.serializers import PublicAlbumSerializer, PublicPhotoSerializer
from guest_site.sections.section import Section
from sites.models import Site

PREVIEW_PHOTO_COUNTS = {AlbumStyle.GRID: 12, AlbumStyle.MOSAIC: 9, AlbumStyle.STORY: 3}


class AlbumSectionSerializer(serializers.Serializer):
    albums = PublicAlbumSerializer(many=True, help_text="The albums that hold photos.")
    photos = PublicPhotoSerializer(many=True, help_text="The first photos of the first album.")


def get_album_content(site: Site) -> dict[str, Any] | None:
    summaries = [summary for summary in summarize_albums(albums=site.albums.all()) if summary.photo_count]
    if not summaries:
        return None
    first_album = summaries[0].album
    photo_count = PREVIEW_PHOTO_COUNTS[AlbumStyle(first_album.style)]
    return {"albums": summaries, "photos": list_public_photo_rows(album=first_album)[:photo_count]}


ALBUM_SECTION = Section(
    "album",
    get_album_content,
    AlbumSectionSerializer,
    stylesheets=("guest_site/album.css", "guest_site/viewer.css"),
    scripts=("guest_site/viewer.js",),
)
