from django.db import models

from accounts.models import User
from core.models import BaseModel


class AuditEntry(BaseModel):
    """One action by a staff member. It names its site by id alone, so it outlives the site."""

    site_id = models.UUIDField(db_index=True)
    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="audit_entries")
    action = models.CharField(max_length=60)
    subject = models.TextField(blank=True, help_text="What the action applied to, such as an event's name.")
