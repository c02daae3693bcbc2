from django.db import models

from core.models import BaseModel
from sites.models import Site


class MediaKind(models.TextChoices):
    IMAGE = "image"
    AUDIO = "audio"


class MediaFile(BaseModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="media_files")
    kind = models.CharField(max_length=10, choices=MediaKind)
    file = models.FileField(max_length=200)
    width = models.PositiveIntegerField(default=0)
    height = models.PositiveIntegerField(default=0)
