from dataclasses import dataclass

from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from albums.models import Album, Photo
from sites.models import Site


@dataclass(frozen=True)
class AlbumSummary:
    album: Album
    photo_count: int
    cover: Photo | None


def count_photos(*, site: Site) -> int:
    return list_site_photos(site=site).count()


def list_site_photos(*, site: Site) -> QuerySet[Photo]:
    return Photo.objects.filter(album__site=site)


def list_photos(*, album: Album) -> QuerySet[Photo]:
    return album.photos.select_related("image", "original")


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
