from celery import shared_task

from invitations.services.mailings import record_delivery_results, release_queued_deliveries


@shared_task
def advance_deliveries() -> None:
    record_delivery_results()
    release_queued_deliveries()
