from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from core.bulk_deletes import delete_rows
from core.task_queue import enqueue_after_commit
from sites.models import Site
from sites.services.editing import lock_site
from uploads.models import MediaFile, MediaKind, PendingFileDeletion, get_rendition_paths
from uploads.selectors import list_unreferenced_media

# The time that a client has between uploading a file and attaching it to a photo, a track or a cover.
ATTACHMENT_GRACE_PERIOD = timedelta(days=1)


@transaction.atomic
def delete_media(*, media_files: QuerySet[MediaFile]) -> None:
    """Delete the rows now, with whatever refers to them, and their files and renditions after the commit."""
    queue_file_deletion(file_names=list_file_names(media_files))
    media_files.delete()


@transaction.atomic
def release_media(*, media_ids: Iterable[UUID | None]) -> None:
    """Delete those of `media_ids` that nothing refers to any longer. Call it with their site locked."""
    if known_ids := list(filter(None, media_ids)):
        unreferenced_media = list_unreferenced_media().filter(id__in=known_ids)
        queue_file_deletion(file_names=list_file_names(unreferenced_media))
        delete_rows(unreferenced_media)


def list_file_names(media_files: QuerySet[MediaFile]) -> list[str]:
    file_names = []
    for file_name, kind, width in media_files.values_list("file", "kind", "width"):
        rendition_names = get_rendition_paths(file_name, width).values() if kind == MediaKind.IMAGE else []
        file_names += [file_name, *rendition_names]
    return file_names


def queue_file_deletion(*, file_names: list[str]) -> None:
    """Delete `file_names` from storage after the commit."""
    if file_names:
        PendingFileDeletion.objects.create(file_names=file_names)
        enqueue_after_commit("uploads.tasks.delete_files")


def delete_abandoned_media() -> None:
    abandoned_media = list_unreferenced_media().filter(created_at__lt=timezone.now() - ATTACHMENT_GRACE_PERIOD)
    for site in Site.objects.filter(id__in=abandoned_media.values("site_id")):
        with transaction.atomic():
            lock_site(site)
            delete_media(media_files=abandoned_media.filter(site=site))


def delete_pending_files() -> None:
    for pending_deletion in PendingFileDeletion.objects.all():
        for file_name in pending_deletion.file_names:
            default_storage.delete(file_name)
        pending_deletion.delete()
