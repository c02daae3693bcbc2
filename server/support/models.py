from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import User
from core.models import BaseModel
from sites.models import Site


class TicketChannel(models.TextChoices):
    CHAT = "chat"
    PHONE = "phone"
    EMAIL = "email"
    WHATSAPP = "whatsapp"
    SOCIAL = "social"


class TicketStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class Sender(models.TextChoices):
    COUPLE = "couple"
    STAFF = "staff"
    SYSTEM = "system"


class Ticket(BaseModel):
    """A conversation with support. Only its `requester` and staff can read it; without a requester it is internal."""

    site = models.ForeignKey(Site, null=True, on_delete=models.SET_NULL, related_name="tickets")
    requester = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="tickets")
    assignee = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="assigned_tickets")
    opened_by = models.CharField(max_length=10, choices=Sender)
    channel = models.CharField(max_length=10, choices=TicketChannel, default=TicketChannel.CHAT)
    status = models.CharField(max_length=10, choices=TicketStatus, default=TicketStatus.OPEN)
    subject = models.TextField()
    contact = models.CharField(max_length=120, blank=True, help_text="Who got in touch through another channel.")
    is_unread_by_requester = models.BooleanField(default=False)
    is_unread_by_staff = models.BooleanField(default=False)
    last_message_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["status", "last_message_at"], name="ticket_queue")]


class TicketMessage(BaseModel):
    ticket = models.ForeignKey(Ticket, on_delete=models.CASCADE, related_name="messages")
    sender = models.CharField(max_length=10, choices=Sender)
    author = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    body = models.TextField()

    class Meta:
        ordering = ["created_at"]


class SetupSection(models.TextChoices):
    LAYOUT = "layout"
    STORY = "story"
    EVENTS = "events"
    TIPS = "tips"
    GIFTS = "gifts"
    ALBUM = "album"
    MUSIC = "music"


class SetupJobStatus(models.TextChoices):
    REQUESTED = "requested"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    REVOKED = "revoked"


class SetupJob(BaseModel):
    """A request for assisted setup. `Site.assist_granted` is true exactly while a job has not ended."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="setup_jobs")
    brief = models.TextField()
    sections = ArrayField(models.CharField(max_length=10, choices=SetupSection), default=list)
    status = models.CharField(max_length=12, choices=SetupJobStatus, default=SetupJobStatus.REQUESTED)
    assignee = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="setup_jobs")
    started_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["site"], condition=models.Q(ended_at__isnull=True), name="site_has_one_active_setup_job"
            )
        ]
