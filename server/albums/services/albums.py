from typing import Any
from uuid import UUID

from accounts.models import User
from albums.models import Album
from albums.services.photos import remove_photos
from core.errors import ConflictError, InvalidInputError
from core.models import update_instance
from core.ordering import get_next_order, reorder_rows
from core.translations import translate
from notifications.live_updates import Topic
from sites.models import Site
from sites.services.editing import edit_site

MAX_ALBUM_COUNT = 30


def ensure_default_album(*, site: Site) -> Album:
    """Create the default album on first use, since the sites app knows nothing of albums."""
    title = translate(site.locale, "albums.default_title")
    album, _ = site.albums.get_or_create(is_default=True, defaults={"title": title})
    return album


def create_album(*, site: Site, actor: User, fields: dict[str, Any]) -> Album:
    with edit_site(site=site, actor=actor, topic=Topic.ALBUMS, action="album_created", subject=fields["title"]):
        ensure_default_album(site=site)
        if site.albums.count() >= MAX_ALBUM_COUNT:
            raise ConflictError("album_limit_reached", f"A site holds at most {MAX_ALBUM_COUNT} albums.")
        return site.albums.create(order=get_next_order(site.albums.all()), **fields)


def update_album(*, album: Album, actor: User, changes: dict[str, Any]) -> Album:
    with edit_site(site=album.site, actor=actor, topic=Topic.ALBUMS, action="album_updated", subject=album.title):
        cover_photo_id = changes.get("cover_photo_id")
        if cover_photo_id and not album.photos.filter(id=cover_photo_id).exists():
            raise InvalidInputError(
                "photo_not_found", "cover_photo_id matches no photo of the album.", field="cover_photo_id"
            )
        update_instance(album, changes)
    return album


def delete_album(*, album: Album, actor: User) -> None:
    if album.is_default:
        raise ConflictError("default_album", "The default album cannot be deleted.")
    with edit_site(site=album.site, actor=actor, topic=Topic.ALBUMS, action="album_deleted", subject=album.title):
        remove_photos(album.photos.all())
        album.delete()


def reorder_albums(*, site: Site, actor: User, ids: list[UUID]) -> None:
    with edit_site(site=site, actor=actor, topic=Topic.ALBUMS, action="albums_reordered"):
        reorder_rows(site.albums.all(), ids)
