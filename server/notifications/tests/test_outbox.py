from datetime import timedelta

import pytest
from django.utils import timezone

from notifications.models import EmailPriority, OutboxEmail
from notifications.services import Notice, deliver_due_emails, queue_notice
from notifications.tests.smtp_server import get_html_body

pytestmark = pytest.mark.django_db


def queue_email(recipient="ana@example.com", subject="Olá", paragraph="Texto", **options):
    queue_notice(recipient=recipient, locale="pt-BR", notice=Notice(subject, [paragraph]), **options)


def test_mail_queued_during_an_smtp_outage_goes_out_later(smtp_server, time_machine):
    smtp_server.stop()
    queue_email()
    deliver_due_emails()

    smtp_server.start()
    time_machine.move_to(timezone.now() + timedelta(minutes=1))
    deliver_due_emails()

    assert [message["To"] for message in smtp_server.messages] == ["ana@example.com"]


def test_a_code_is_delivered_before_bulk_mail(smtp_server):
    queue_email("guest@example.com", priority=EmailPriority.BULK)
    queue_email("ana@example.com", priority=EmailPriority.CODE)

    deliver_due_emails()

    assert [message["To"] for message in smtp_server.messages] == ["ana@example.com", "guest@example.com"]


def test_a_refused_recipient_fails_alone(smtp_server):
    smtp_server.refused_recipients.add("gone@example.com")
    queue_email("gone@example.com")
    queue_email("ana@example.com")

    deliver_due_emails()

    statuses = dict(OutboxEmail.objects.values_list("recipient", "status"))
    assert statuses == {"gone@example.com": "failed", "ana@example.com": "sent"}


def test_a_line_break_in_the_subject_adds_no_header(smtp_server):
    queue_email(subject="Ana\r\nBcc: other@example.com")

    deliver_due_emails()

    assert smtp_server.messages[0]["Subject"] == "Ana Bcc: other@example.com"


def test_markup_in_a_notice_stays_text(smtp_server):
    queue_email(paragraph="<b>Ana</b>")

    deliver_due_emails()

    assert "&lt;b&gt;Ana&lt;/b&gt;" in get_html_body(smtp_server.messages[0])
