from django.db import models

from accounts.models import User
from core.models import BaseModel, Locale
from layouts.registry import DEFAULT_LAYOUT_ID
from sites.slugs import SLUG_PATTERN


class SiteStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"


class DomainStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    ACTIVE = "active"
    FAILED = "failed"


class Site(BaseModel):
    partner_a = models.CharField(max_length=60)
    partner_b = models.CharField(max_length=60)
    wedding_date = models.DateField()
    city = models.CharField(max_length=80)
    slug = models.CharField(max_length=40, unique=True)
    status = models.CharField(max_length=10, choices=SiteStatus, default=SiteStatus.DRAFT)

    country_code = models.CharField(max_length=2)
    currency_code = models.CharField(max_length=3)
    is_currency_locked = models.BooleanField(default=False, help_text="Set by the first payment.")
    time_zone = models.CharField(max_length=64)
    locale = models.CharField(max_length=5, choices=Locale)

    layout_id = models.CharField(max_length=60, default=DEFAULT_LAYOUT_ID)
    premium_until = models.DateTimeField(null=True)
    story_html = models.TextField(blank=True)
    cover_photo = models.ForeignKey("uploads.MediaFile", null=True, on_delete=models.SET_NULL, related_name="+")
    music_autoplay = models.BooleanField(default=False)
    assist_granted = models.BooleanField(default=False)

    custom_domain = models.CharField(max_length=253, blank=True)
    domain_status = models.CharField(max_length=10, choices=DomainStatus, default=DomainStatus.NONE)
    domain_token = models.CharField(max_length=64, blank=True)
    domain_requested_at = models.DateTimeField(null=True)

    purge_at = models.DateTimeField(null=True, help_text="Set while a deletion is pending; checkout is then closed.")
    content_version = models.PositiveBigIntegerField(default=0, help_text="Rises with each change that guests can see.")

    class Meta:
        constraints = [
            models.CheckConstraint(condition=models.Q(slug__regex=SLUG_PATTERN), name="site_slug_format"),
            models.UniqueConstraint(
                fields=["custom_domain"], condition=models.Q(domain_status="active"), name="site_active_domain_unique"
            ),
        ]

    @property
    def couple_names(self) -> str:
        return f"{self.partner_a} & {self.partner_b}"


class SiteOwner(BaseModel):
    """A user owns one site at most, and a site has a primary owner and at most one co-owner."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="owners")
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="ownership")
    is_primary = models.BooleanField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["site", "is_primary"], name="site_has_two_owners_at_most")]


class SlugClaim(models.Model):
    """A site's current or former slug. Once published it is printed on invitations, so it is never released."""

    slug = models.CharField(primary_key=True, max_length=40)
    site = models.ForeignKey(Site, null=True, on_delete=models.SET_NULL, related_name="slug_claims")
    was_published = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.slug


class Event(BaseModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="events")
    name = models.CharField(max_length=80)
    starts_at = models.DateTimeField()
    venue = models.CharField(max_length=120)
    address = models.CharField(max_length=240)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)

    class Meta:
        ordering = ["starts_at", "created_at"]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(lat__isnull=True, lng__isnull=True)
                | (models.Q(lat__isnull=False, lng__isnull=False) & ~models.Q(lat=0, lng=0)),
                name="event_pin_is_complete_or_absent",
            )
        ]
