from django.db import models

from core.models import BaseModel
from sites.models import Site

MAX_AUTHOR_LENGTH = 80
MAX_BODY_LENGTH = 1000


class Message(BaseModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="messages")
    author = models.CharField(max_length=MAX_AUTHOR_LENGTH)
    body = models.CharField(max_length=MAX_BODY_LENGTH)
    approved = models.BooleanField(default=False)
    is_read = models.BooleanField(default=False)

    class Meta:
        ordering = ["-created_at"]
