from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import User
from core.models import BaseModel
from sites.models import Site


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
