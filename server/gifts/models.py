from django.db import models

from catalog.categories import Category
from core.models import BaseModel
from sites.models import Site
from uploads.models import MediaFile

MAX_SHARE_COUNT = 100
MAX_TITLE_LENGTH = 120
# With MAX_SHARE_COUNT shares, a total stays below 2**53, which JavaScript holds exactly.
MAX_UNIT_PRICE_CENTS = 10**11


class GiftItem(BaseModel):
    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="gift_items")
    catalog_id = models.CharField(max_length=120, blank=True)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    category = models.CharField(max_length=20, choices=Category, default=Category.OTHER)
    photo = models.ForeignKey(MediaFile, null=True, on_delete=models.SET_NULL, related_name="+")
    picture_id = models.CharField(max_length=80, blank=True, help_text="Empty for the category's default picture.")
    unit_price_cents = models.PositiveBigIntegerField()
    shares = models.PositiveSmallIntegerField(default=1)
    shares_taken = models.PositiveSmallIntegerField(default=0, help_text="Maintained by the payments app.")
    received_cents = models.PositiveBigIntegerField(default=0, help_text="Gross. Maintained by the payments app.")
    archived = models.BooleanField(default=False)
    order = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["order", "created_at"]
        constraints = [
            models.CheckConstraint(condition=models.Q(unit_price_cents__gt=0), name="gift_item_price_is_positive"),
            models.CheckConstraint(
                condition=models.Q(shares__range=(1, MAX_SHARE_COUNT)), name="gift_item_shares_in_range"
            ),
            models.CheckConstraint(
                condition=models.Q(shares_taken__lte=models.F("shares")), name="gift_item_shares_cover_taken"
            ),
        ]
