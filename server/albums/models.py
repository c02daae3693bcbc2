from django.db import models

from core.models import BaseModel
from sites.models import Site
from uploads.models import MediaFile

MAX_TITLE_LENGTH = 80
# Instagram's own limit, so that an imported caption arrives whole.
MAX_CAPTION_LENGTH = 2200


class AlbumStyle(models.TextChoices):
    GRID = "grid"
    MOSAIC = "mosaic"
    STORY = "story"


class PhotoSource(models.TextChoices):
    UPLOAD = "upload"
    INSTAGRAM = "instagram"


class Album(BaseModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="albums")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    style = models.CharField(max_length=10, choices=AlbumStyle, default=AlbumStyle.MOSAIC)
    cover_photo = models.ForeignKey("Photo", null=True, on_delete=models.SET_NULL, related_name="+")
    is_default = models.BooleanField(default=False)
    order = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["order", "created_at"]
        constraints = [
            models.UniqueConstraint(fields=["site"], condition=models.Q(is_default=True), name="album_default_unique")
        ]


class Photo(BaseModel):
    album = models.ForeignKey(Album, on_delete=models.CASCADE, related_name="photos")
    original = models.OneToOneField(MediaFile, on_delete=models.CASCADE, related_name="+")
    image = models.ForeignKey(
        MediaFile, on_delete=models.CASCADE, related_name="+", help_text="`original`, or the result of `edit`."
    )
    edit = models.JSONField(null=True, help_text="The rotation, crop and filter that turn `original` into `image`.")
    caption = models.CharField(max_length=MAX_CAPTION_LENGTH, blank=True)
    source = models.CharField(max_length=10, choices=PhotoSource, default=PhotoSource.UPLOAD)
    order = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["order"]
        indexes = [models.Index(fields=["album", "order"], name="photo_album_order")]
