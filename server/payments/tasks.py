from celery import shared_task

from payments.services.checkout import mark_expired_payments


@shared_task
def expire_payments() -> None:
    mark_expired_payments()
