from django.db import models

from core.models import BaseModel
from sites.models import Site


class TipPage(BaseModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="tip_pages")
    title = models.CharField(max_length=80)
    body_html = models.TextField(help_text="Sanitized on write.")
    order = models.PositiveIntegerField()

    class Meta:
        ordering = ["order"]
