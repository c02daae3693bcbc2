from celery import shared_task

from accounts.services.email_codes import delete_stale_email_codes
from accounts.services.sessions import delete_expired_sessions


@shared_task
def delete_expired_credentials() -> None:
    delete_stale_email_codes()
    delete_expired_sessions()
