from uuid import UUID

from celery import shared_task

from uploads.services.deletion import delete_abandoned_media, delete_pending_files
from uploads.services.renditions import create_renditions, enqueue_overdue_renditions


@shared_task
def create_image_renditions(media_id: str) -> None:
    create_renditions(media_id=UUID(media_id))


@shared_task
def sweep_renditions() -> None:
    enqueue_overdue_renditions()


@shared_task
def delete_files() -> None:
    delete_pending_files()


@shared_task
def sweep_abandoned_media() -> None:
    delete_abandoned_media()
