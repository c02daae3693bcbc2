from urllib.parse import urlsplit

from django.db import models

from core.models import BaseModel
from sites.models import Site
from uploads.models import MediaFile

AUDIO_EXTENSIONS = (".mp3", ".m4a", ".aac", ".wav", ".flac", ".ogg")


class Track(BaseModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="tracks")
    title = models.CharField(max_length=120)
    artist = models.CharField(max_length=120, blank=True)
    media = models.ForeignKey(MediaFile, null=True, on_delete=models.CASCADE, related_name="+")
    stream_url = models.URLField(max_length=500, blank=True)
    order = models.PositiveIntegerField()

    class Meta:
        ordering = ["order"]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(media__isnull=True) ^ models.Q(stream_url=""), name="track_has_exactly_one_source"
            )
        ]

    @property
    def audio_url(self) -> str | None:
        """What a player can play: the uploaded file or a direct audio link. A streaming page opens outside."""
        if self.media:
            return self.media.url
        return self.stream_url if urlsplit(self.stream_url).path.lower().endswith(AUDIO_EXTENSIONS) else None
