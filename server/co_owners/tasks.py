from celery import shared_task

from co_owners import services


@shared_task
def delete_expired_invitations() -> None:
    services.delete_expired_invitations()
