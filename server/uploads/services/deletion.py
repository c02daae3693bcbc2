from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from core.task_queue import enqueue_after_commit
from sites.models import Site
from sites.services.editing import lock_site
from uploads.models import MediaFile, PendingFileDeletion
from uploads.selectors import list_unreferenced_media

# The time that a client has between uploading a file and attaching it to a photo, a track or a cover.
ATTACHMENT_GRACE_PERIOD = timedelta(days=1)


@transaction.atomic
def delete_media(*, media_files: QuerySet[MediaFile]) -> None:
    """Delete the rows now, and their files and renditions after the commit."""
    rows = list(media_files)
    if not rows:
        return
    file_names = [name for media in rows for name in (str(media.file.name), *media.get_rendition_names().values())]
    PendingFileDeletion.objects.bulk_create(PendingFileDeletion(file_name=name) for name in file_names if name)
    MediaFile.objects.filter(id__in=[media.id for media in rows]).delete()
    enqueue_after_commit("uploads.tasks.delete_files")


def release_media(*, media_ids: Iterable[UUID | None]) -> None:
    """Delete those of `media_ids` that nothing refers to any longer. Call it with their site locked."""
    delete_media(media_files=list_unreferenced_media().filter(id__in=list(filter(None, media_ids))))


def delete_abandoned_media() -> None:
    abandoned_media = list_unreferenced_media().filter(created_at__lt=timezone.now() - ATTACHMENT_GRACE_PERIOD)
    for site in Site.objects.filter(id__in=abandoned_media.values("site_id")):
        with transaction.atomic():
            lock_site(site)
            delete_media(media_files=abandoned_media.filter(site=site))


def delete_pending_files() -> None:
    for pending_deletion in PendingFileDeletion.objects.all():
        default_storage.delete(pending_deletion.file_name)
        pending_deletion.delete()
