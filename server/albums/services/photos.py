from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from PIL import Image

from accounts.models import User
from albums.editing import NEUTRAL_EDIT, PhotoEdit, apply_edit
from albums.models import Album, Photo
from albums.selectors import count_photos
from core.bulk_deletes import delete_rows
from core.errors import ConflictError, NotFoundError
from core.models import update_instance
from core.ordering import get_next_order, reorder_rows
from notifications.live_updates import Topic
from sites.services.editing import edit_site
from uploads.models import MediaKind
from uploads.selectors import get_site_media
from uploads.services.deletion import release_media
from uploads.services.storing import store_image

MAX_PHOTO_COUNT = 2000


def add_photo(*, album: Album, actor: User, media_id: UUID, fields: dict[str, Any]) -> Photo:
    """Append an uploaded image to `album`. Adding the same `media_id` again returns the first photo."""
    site = album.site
    with edit_site(site=site, actor=actor, topic=Topic.ALBUMS, action="photo_added", subject=album.title):
        reload_row(album)
        image = get_site_media(site=site, media_id=media_id, kind=MediaKind.IMAGE)
        if existing_photo := Photo.objects.filter(original=image).first():
            return existing_photo
        if count_photos(site=site) >= MAX_PHOTO_COUNT:
            raise ConflictError("photo_limit_reached", f"A site holds at most {MAX_PHOTO_COUNT} photos.")
        return album.photos.create(original=image, image=image, order=get_next_order(album.photos.all()), **fields)


def update_photo(*, photo: Photo, actor: User, changes: dict[str, Any]) -> Photo:
    album = photo.album
    with edit_site(site=album.site, actor=actor, topic=Topic.ALBUMS, action="photo_updated", subject=album.title):
        reload_row(photo)
        update_instance(photo, changes)
    return photo


def edit_photo(*, photo: Photo, actor: User, edit: PhotoEdit) -> Photo:
    """Show the result of `edit`, which always starts from the original. NEUTRAL_EDIT restores the original."""
    album = photo.album
    changes: dict[str, Any] = {"image": photo.original, "edit": None}
    if edit != NEUTRAL_EDIT:
        with photo.original.file.open() as original_file:
            edited_image = apply_edit(Image.open(original_file), edit)
        changes = {"image": store_image(site=album.site, image=edited_image), "edit": edit}

    with edit_site(site=album.site, actor=actor, topic=Topic.ALBUMS, action="photo_edited", subject=album.title):
        reload_row(photo)
        previous_image_id = photo.image_id
        update_instance(photo, changes)
        release_media(media_ids=[previous_image_id])
    return photo


def delete_photos(*, album: Album, actor: User, ids: list[UUID]) -> None:
    """Ids that are not in `album` are ignored, so that a retry succeeds."""
    with edit_site(site=album.site, actor=actor, topic=Topic.ALBUMS, action="photos_deleted", subject=album.title):
        remove_photos(album.photos.filter(id__in=ids))


def reorder_photos(*, album: Album, actor: User, ids: list[UUID]) -> None:
    with edit_site(site=album.site, actor=actor, topic=Topic.ALBUMS, action="photos_reordered", subject=album.title):
        reorder_rows(album.photos.all(), ids)


def remove_photos(photos: QuerySet[Photo]) -> None:
    """Delete `photos` and the files that only they use. Call it with their site locked."""
    media_ids = {media_id for pair in photos.values_list("original_id", "image_id") for media_id in pair}
    if not media_ids:
        return
    Album.objects.filter(cover_photo__in=photos).update(cover_photo=None)
    delete_rows(photos)
    release_media(media_ids=media_ids)


def reload_row(row: Album | Photo) -> None:
    """Another request may have changed or deleted `row` before this one got the site's lock."""
    try:
        row.refresh_from_db()
    except row.DoesNotExist as error:
        raise NotFoundError("not_found", f"{row} was deleted.") from error
