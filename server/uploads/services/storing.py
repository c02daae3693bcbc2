from datetime import timedelta
from typing import Any
from uuid import uuid4

from django.conf import settings
from django.core.files.base import ContentFile, File
from django.core.files.storage import default_storage
from django.db import transaction
from PIL import Image

from core.errors import ConflictError, PayloadTooLargeError, UnsupportedMediaError
from core.rate_limits import RateLimit, consume_rate_limit
from core.task_queue import enqueue_after_commit
from sites.models import Site
from sites.services.editing import lock_site
from uploads.audio import read_audio
from uploads.images import decode_image, encode_image, open_image
from uploads.models import MediaFile, MediaKind
from uploads.selectors import get_used_storage_bytes

MAX_FILE_BYTES = 20 * 1024 * 1024
UPLOAD_RATE_LIMIT = RateLimit("media-upload", max_count=3000, window=timedelta(hours=1))


def store_upload(*, site: Site, file: File, upload_id: str = "") -> MediaFile:
    """Store an image or audio file, whose type comes from its content. A repeated `upload_id` stores nothing new."""
    require_allowed_size(file.size)
    if earlier_upload := find_upload(site, upload_id):
        return earlier_upload
    consume_rate_limit(UPLOAD_RATE_LIMIT, site.id)

    if image := open_image(file):
        return store_image(site=site, image=decode_image(image), upload_id=upload_id)
    file.seek(0)
    if audio := read_audio(file.read()):
        fields = {"title": audio.title, "artist": audio.artist, "duration_seconds": audio.duration_seconds}
        return save_media(site, audio.content, audio.extension, upload_id, {"kind": MediaKind.AUDIO, **fields})
    raise UnsupportedMediaError(
        "file_type_unsupported",
        "file is not a JPEG, PNG, HEIC, WebP, AVIF or GIF image, nor MP3, M4A, FLAC or WAV audio.",
        field="file",
    )


def store_image(*, site: Site, image: Image.Image, upload_id: str = "") -> MediaFile:
    """Store decoded RGB or RGBA pixels, and queue their renditions."""
    encoded = encode_image(image)
    fields = {"width": encoded.width, "height": encoded.height, "placeholder": encoded.placeholder}
    media = save_media(site, encoded.content, encoded.extension, upload_id, {"kind": MediaKind.IMAGE, **fields})
    enqueue_after_commit("uploads.tasks.create_image_renditions", str(media.id))
    return media


def require_allowed_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise PayloadTooLargeError("file_too_large", f"file exceeds {MAX_FILE_BYTES} bytes.", field="file")


def find_upload(site: Site, upload_id: str) -> MediaFile | None:
    return site.media_files.filter(upload_id=upload_id).first() if upload_id else None


def save_media(site: Site, content: bytes, extension: str, upload_id: str, fields: dict[str, Any]) -> MediaFile:
    """Write the file before taking the site's lock, so that slow storage blocks no other request."""
    media_id = uuid4()
    file_name = default_storage.save(f"{site.id}/{media_id.hex}.{extension}", ContentFile(content))
    new_media = MediaFile(
        id=media_id, site=site, file=file_name, size_bytes=len(content), upload_id=upload_id, **fields
    )
    stored_media = None
    try:
        stored_media = insert_media(new_media)
        return stored_media
    finally:
        if stored_media is not new_media:
            default_storage.delete(file_name)


@transaction.atomic
def insert_media(media: MediaFile) -> MediaFile:
    lock_site(media.site)
    if concurrent_upload := find_upload(media.site, media.upload_id):
        return concurrent_upload
    if get_used_storage_bytes(site=media.site) + media.size_bytes > settings.MEDIA_QUOTA_BYTES:
        raise ConflictError("storage_full", f"A site stores at most {settings.MEDIA_QUOTA_BYTES} bytes of media.")
    media.save(force_insert=True)
    return media
