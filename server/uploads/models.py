from django.conf import settings
from django.db import models

from core.models import BaseModel
from sites.models import Site

RENDITION_WIDTHS = (320, 640, 1080, 1920)


def get_rendition_paths(image_path: str, image_width: int) -> dict[int, str]:
    """Map each rendition's width, in ascending order, to its path beside `image_path`. Images are never enlarged."""
    stem = image_path.rpartition(".")[0]
    widths = [min(width, image_width) for width in RENDITION_WIDTHS]
    return {width: f"{stem}-{width}.webp" for width in widths}


class MediaKind(models.TextChoices):
    IMAGE = "image"
    AUDIO = "audio"


class MediaFile(BaseModel):
    """A stored image or audio file. Its content never changes, so its URLs can be cached indefinitely."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="media_files")
    kind = models.CharField(max_length=10, choices=MediaKind)
    file = models.FileField(max_length=200)
    size_bytes = models.PositiveIntegerField(default=0)
    upload_id = models.CharField(max_length=64, blank=True, help_text="Chosen by the client, to make retries safe.")

    width = models.PositiveIntegerField(default=0)
    height = models.PositiveIntegerField(default=0)
    placeholder = models.TextField(blank=True, help_text="A data URI of a tiny copy of the image.")
    has_renditions = models.BooleanField(default=False)

    title = models.CharField(max_length=120, blank=True)
    artist = models.CharField(max_length=120, blank=True)
    duration_seconds = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["site", "upload_id"], condition=~models.Q(upload_id=""), name="media_upload_id_unique"
            )
        ]
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=models.Q(kind="image", has_renditions=False),
                name="media_awaiting_renditions",
            )
        ]

    @property
    def url(self) -> str:
        """Origin-relative with every storage backend, so that a guest page makes no third-party request."""
        return f"{settings.MEDIA_URL}{self.file.name}"


class PendingFileDeletion(BaseModel):
    """Files that no row refers to any longer. This row outlives a crash, so their deletion is retried."""

    file_names = models.JSONField(default=list)
