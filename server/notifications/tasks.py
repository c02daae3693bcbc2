from celery import shared_task

from notifications.services import deliver_due_emails


@shared_task
def deliver_emails() -> None:
    deliver_due_emails()
