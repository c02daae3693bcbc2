from celery import shared_task

from domains.services import check_pending_domains


@shared_task
def check_domains() -> None:
    check_pending_domains()
