from datetime import timedelta

from django.utils import timezone

from notifications.models import EmailPriority, OutboxEmail

# Shorter than the grace period of a deletion, so no purged site leaves the address of a giver or an invitee behind.
NOTICE_RETENTION = timedelta(days=7)


def delete_finished_notices() -> None:
    """Bulk mail stays, since it records each invitation's delivery. It is deleted with its site."""
    finished_emails = OutboxEmail.objects.filter(finished_at__lt=timezone.now() - NOTICE_RETENTION)
    finished_emails.exclude(priority=EmailPriority.BULK).delete()
