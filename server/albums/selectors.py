from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from django.db.models import Case, Count, OuterRef, QuerySet, Subquery, When
from django.db.models.functions import Coalesce, JSONObject
from PIL import Image

from albums.editing import apply_filter
from albums.models import Album, Photo
from sites.models import Site
from uploads.images import encode_data_uri
from uploads.selectors import build_image_columns


@dataclass(frozen=True)
class AlbumSummary:
    album: Album
    photo_count: int
    cover: Photo | None


@dataclass(frozen=True)
class FilterPreview:
    filter_id: str
    data_uri: str


def count_photos(*, site: Site) -> int:
    return list_site_photos(site=site).count()


def list_site_photos(*, site: Site) -> QuerySet[Photo]:
    return Photo.objects.filter(album__site=site)


def list_public_photo_rows(*, album: Album) -> QuerySet[Photo, Any]:
    """Rows, because building a Photo and a MediaFile for each takes most of the time of a long list."""
    return album.photos.values("id", "caption", **build_image_columns("image"))


def list_photo_rows(*, album: Album) -> QuerySet[Photo, Any]:
    """The public columns and the couple's own. `original_image` is null unless the photo is edited."""
    original_image = JSONObject(id="original_id", **build_image_columns("original"))
    return album.photos.values(
        "id",
        "caption",
        "album_id",
        "source",
        "created_at",
        "edit",
        **build_image_columns("image"),
        original_image=Case(When(edit__isnull=False, then=original_image)),
    )


def get_photo_row(*, photo: Photo) -> dict[str, Any]:
    return dict(list_photo_rows(album=photo.album).get(id=photo.id))


def summarize_albums(*, albums: QuerySet[Album]) -> list[AlbumSummary]:
    """Add each album's photo count and cover, in two queries. Without a chosen cover, the first photo serves."""
    first_photo_id = Subquery(Photo.objects.filter(album=OuterRef("pk")).values("id")[:1])
    rows = list(
        albums.annotate(photo_count=Count("photos"), cover_id=Coalesce("cover_photo_id", first_photo_id)).order_by(
            "order", "created_at"
        )
    )
    covers_by_id = Photo.objects.select_related("image").in_bulk([row.cover_id for row in rows if row.cover_id])
    return [AlbumSummary(row, row.photo_count, covers_by_id.get(row.cover_id)) for row in rows]


def summarize_album(*, album: Album) -> AlbumSummary:
    return summarize_albums(albums=Album.objects.filter(id=album.id))[0]


def render_filter_previews(*, photo: Photo, filter_ids: Iterable[str], max_edge: int) -> list[FilterPreview]:
    """Apply each filter to a small copy of the original, with the code that saves an edit."""
    with photo.original.file.open() as original_file:
        image = Image.open(original_file)
        image.thumbnail((max_edge, max_edge), reducing_gap=1)
        return [
            FilterPreview(filter_id, encode_data_uri(apply_filter(image, filter_id), quality=80))
            for filter_id in filter_ids
        ]
