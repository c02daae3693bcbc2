from django.db import models

from core.models import BaseModel
from guests.models import Guest
from notifications.models import OutboxEmail
from sites.models import Site

MAX_NOTE_LENGTH = 500


class MessageKind(models.TextChoices):
    SAVE_THE_DATE = "save_the_date"
    INVITATION = "invitation"
    REMINDER = "reminder"


# The Guest field that holds the time of the last message of each kind.
SENT_AT_FIELDS: dict[str, str] = {
    MessageKind.SAVE_THE_DATE: "save_the_date_sent_at",
    MessageKind.INVITATION: "invited_at",
    MessageKind.REMINDER: "reminded_at",
}


class Channel(models.TextChoices):
    EMAIL = "email"
    WHATSAPP = "whatsapp"


class DeliveryStatus(models.TextChoices):
    """A queued delivery waits for the daily limit. A sending delivery is being rendered or is in the outbox."""

    QUEUED = "queued"
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"
    SKIPPED = "skipped"


class SkipReason(models.TextChoices):
    NO_EMAIL = "no_email"
    UNSUBSCRIBED = "unsubscribed"
    ALREADY_ANSWERED = "already_answered"
    ALREADY_QUEUED = "already_queued"
    GUEST_DELETED = "guest_deleted"
    RSVP_CLOSED = "rsvp_closed"


class Mailing(BaseModel):
    """One request to e-mail a set of guests."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="mailings")
    kind = models.CharField(max_length=20, choices=MessageKind)
    note = models.TextField(blank=True)
    reply_to = models.EmailField()


class Delivery(BaseModel):
    """One message to one guest. It outlives its guest, so that it still counts towards the daily limit."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="deliveries")
    guest = models.ForeignKey(Guest, null=True, on_delete=models.SET_NULL, related_name="deliveries")
    mailing = models.ForeignKey(Mailing, null=True, on_delete=models.CASCADE, related_name="deliveries")
    kind = models.CharField(max_length=20, choices=MessageKind)
    channel = models.CharField(max_length=10, choices=Channel)
    status = models.CharField(max_length=10, choices=DeliveryStatus)
    skip_reason = models.CharField(max_length=20, choices=SkipReason, null=True)  # noqa: DJ001
    outbox_email = models.OneToOneField(OutboxEmail, null=True, on_delete=models.SET_NULL, related_name="+")
    sent_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["status"], condition=models.Q(status__in=["queued", "sending"]), name="delivery_unfinished"
            )
        ]
