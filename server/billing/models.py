from django.db import models

from accounts.models import User
from core.models import BaseModel
from sites.models import Site

PREMIUM_PRODUCT_ID = "premium_12_months"
OPERATOR_GRANT_PRODUCT_ID = "operator_grant"


class Entitlement(BaseModel):
    """A validated purchase or an operator's grant. It stays with the site when its buyer leaves."""

    site = models.ForeignKey(Site, on_delete=models.CASCADE, related_name="entitlements")
    user = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="entitlements")
    product = models.CharField(max_length=100)
    store_tx_id = models.CharField(max_length=255, unique=True)
    expires_at = models.DateTimeField()
