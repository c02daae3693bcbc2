from uuid import UUID

from celery import shared_task

from invitations.services import email_queue


@shared_task
def render_site_emails(site_id: str) -> None:
    email_queue.render_emails(site_id=UUID(site_id))


@shared_task
def advance_deliveries() -> None:
    email_queue.record_delivery_results()
    email_queue.release_queued_deliveries()
    email_queue.render_pending_emails()
