from django.db import models
from django.utils import timezone

from core.models import BaseModel


class EmailPriority(models.IntegerChoices):
    """Lower values are delivered first."""

    CODE = 0
    NOTICE = 1
    BULK = 2


class EmailStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class OutboxEmail(BaseModel):
    """One message to one recipient. Its content is erased once it is sent or has failed."""

    recipient = models.EmailField(db_index=True)
    subject = models.TextField()
    text_body = models.TextField()
    html_body = models.TextField()
    headers = models.JSONField(default=dict)
    priority = models.PositiveSmallIntegerField(choices=EmailPriority, default=EmailPriority.NOTICE)
    status = models.CharField(max_length=10, choices=EmailStatus, default=EmailStatus.PENDING)
    send_after = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(null=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    finished_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["priority", "send_after"], condition=models.Q(status="pending"), name="outbox_pending")
        ]
