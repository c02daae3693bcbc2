from django.db import models

from core.models import BaseModel
from sites.models import Site

MAX_HEADLINE_LENGTH = 40
MAX_MESSAGE_LENGTH = 160


class CardKind(models.TextChoices):
    SAVE_THE_DATE = "save_the_date"
    INVITATION = "invitation"


class CardWording(BaseModel):
    """The couple's own text. A null field takes the default of the site's locale, and an empty one is left out."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="card_wordings")
    kind = models.CharField(max_length=20, choices=CardKind)
    headline = models.CharField(max_length=MAX_HEADLINE_LENGTH, null=True)  # noqa: DJ001
    message = models.CharField(max_length=MAX_MESSAGE_LENGTH, null=True)  # noqa: DJ001

    class Meta:
        constraints = [models.UniqueConstraint(fields=["site", "kind"], name="card_wording_unique")]
