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
