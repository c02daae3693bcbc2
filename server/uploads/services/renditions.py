from datetime import timedelta
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from core.models import update_instance
from core.task_queue import enqueue_after_commit
from notifications.live_updates import Topic
from sites.services.editing import publish_content_change
from uploads.images import encode_renditions
from uploads.models import MediaFile, MediaKind, get_rendition_paths

RENDITION_TIMEOUT = timedelta(minutes=2)
SWEEP_BATCH_SIZE = 500


def create_renditions(*, media_id: UUID) -> None:
    """Write the sized copies of an image once. The row's lock excludes a second worker and a deletion."""
    with transaction.atomic():
        pending_images = MediaFile.objects.filter(id=media_id, kind=MediaKind.IMAGE, has_renditions=False)
        image = pending_images.select_for_update(skip_locked=True, no_key=True).first()
        if image is None:
            return
        names_by_width = get_rendition_paths(str(image.file.name), image.width)
        with image.file.open() as source:
            contents_by_width = encode_renditions(source, list(names_by_width))
        for width, file_name in names_by_width.items():
            default_storage.save(file_name, ContentFile(contents_by_width[width]))
        update_instance(image, {"has_renditions": True})
    # After the commit, because the site's lock must never be requested while a media row's lock is held.
    publish_content_change(site_id=image.site_id, topic=Topic.ALBUMS)


def enqueue_overdue_renditions() -> None:
    overdue_images = MediaFile.objects.filter(
        kind=MediaKind.IMAGE, has_renditions=False, created_at__lt=timezone.now() - RENDITION_TIMEOUT
    )
    for media_id in overdue_images.order_by("-created_at").values_list("id", flat=True)[:SWEEP_BATCH_SIZE]:
        enqueue_after_commit("uploads.tasks.create_image_renditions", str(media_id))
