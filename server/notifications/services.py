"""The mail outbox. A message is stored with the transaction that causes it and delivered afterwards."""

import logging
import smtplib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from core.models import update_instance
from core.task_queue import enqueue_after_commit
from notifications.models import EmailPriority, EmailStatus, OutboxEmail

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=10)
DELIVERY_TIMEOUT = timedelta(days=3)


@dataclass(frozen=True)
class Notice:
    """The content of a short e-mail in Convidalia's own design. Every value is plain text."""

    subject: str
    paragraphs: Sequence[str]
    highlight: str = ""
    button_label: str = ""
    button_url: str = ""
    footnote: str = ""


def queue_notice(
    *,
    recipient: str,
    locale: str,
    notice: Notice,
    priority: EmailPriority = EmailPriority.NOTICE,
    expires_at: datetime | None = None,
) -> None:
    text_parts = [*notice.paragraphs, notice.highlight, notice.button_url, notice.footnote, "Convidalia"]
    email = OutboxEmail(
        recipient=recipient,
        subject=notice.subject,
        text_body="\n\n".join(filter(None, text_parts)),
        html_body=render_to_string("notifications/notice.html", {"notice": notice, "locale": locale}),
        priority=priority,
        expires_at=expires_at,
    )
    queue_emails(emails=[email])


def queue_emails(*, emails: Sequence[OutboxEmail]) -> None:
    OutboxEmail.objects.bulk_create(emails, batch_size=200)
    enqueue_after_commit("notifications.tasks.deliver_emails")


def deliver_due_emails() -> None:
    """Deliver until none is due. The query runs again for each message, so a sign-in code preempts bulk mail."""
    while deliver_next_email():
        pass


@transaction.atomic
def deliver_next_email() -> bool:
    now = timezone.now()
    email = (
        OutboxEmail.objects.select_for_update(skip_locked=True, no_key=True)
        .filter(status=EmailStatus.PENDING, send_after__lte=now)
        .order_by("priority", "send_after")
        .first()
    )
    if email is None:
        return False

    if email.expires_at and email.expires_at <= now:
        finish_delivery(email, EmailStatus.FAILED)
        return True
    try:
        build_message(email).send()
    except (OSError, ValueError) as error:
        logger.warning("Delivery of OutboxEmail %s raised %s.", email.id, type(error).__name__)
        if is_permanent_failure(error):
            finish_delivery(email, EmailStatus.FAILED)
        else:
            schedule_retry(email)
    else:
        finish_delivery(email, EmailStatus.SENT)
    return True


def build_message(email: OutboxEmail) -> EmailMultiAlternatives:
    # A stable Message-ID lets mail clients drop the copy that a crash between sending and committing causes.
    headers = {"Message-ID": f"<{email.id}@{settings.PUBLIC_HOSTNAME}>", **email.headers}
    subject = " ".join(email.subject.split())
    message = EmailMultiAlternatives(subject, email.text_body, to=[email.recipient], headers=headers)
    message.attach_alternative(email.html_body, "text/html")
    return message


def is_permanent_failure(error: Exception) -> bool:
    """A malformed address, or a 5xx reply to this message. A connection or login error can be repaired."""
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(reply_code >= 500 for reply_code, _ in error.recipients.values())
    if isinstance(error, smtplib.SMTPDataError):
        return error.smtp_code >= 500
    return isinstance(error, ValueError)


def schedule_retry(email: OutboxEmail) -> None:
    now = timezone.now()
    retry_delay = min(FIRST_RETRY_DELAY * 2 ** min(email.attempt_count, 10), MAX_RETRY_DELAY)
    changes = {
        "attempt_count": email.attempt_count + 1,
        "send_after": now + retry_delay,
        "expires_at": email.expires_at or now + DELIVERY_TIMEOUT,
    }
    update_instance(email, changes)


def finish_delivery(email: OutboxEmail, status: EmailStatus) -> None:
    erased_content = {"subject": "", "text_body": "", "html_body": "", "headers": {}}
    update_instance(email, {"status": status, "finished_at": timezone.now(), **erased_content})
