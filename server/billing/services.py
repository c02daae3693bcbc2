from datetime import datetime, timedelta
from uuid import uuid4

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from billing.models import OPERATOR_GRANT_PRODUCT_ID, PREMIUM_PRODUCT_ID, Entitlement
from billing.receipts import get_receipt_validator
from core.errors import ConflictError, InvalidInputError
from core.models import update_instance
from notifications.live_updates import Topic
from sites.models import Site
from sites.services.editing import lock_site, publish_content_change


def record_purchase(*, site: Site, buyer: User, product_id: str, store_tx_id: str) -> Entitlement:
    """Credit a store transaction. A repeated or restored one returns its entitlement and changes nothing."""
    receipt = get_receipt_validator().validate_receipt(product_id=product_id, store_tx_id=store_tx_id)
    if receipt is None or receipt.product_id != PREMIUM_PRODUCT_ID:
        raise InvalidInputError("receipt_invalid", f"The store has no {PREMIUM_PRODUCT_ID} purchase for store_tx_id.")

    with transaction.atomic():
        lock_site(site)
        entitlement, _ = Entitlement.objects.get_or_create(
            store_tx_id=receipt.store_tx_id,
            defaults={"site": site, "user": buyer, "product": receipt.product_id, "expires_at": receipt.expires_at},
        )
        if entitlement.site_id != site.id:
            raise ConflictError("purchase_already_used", "store_tx_id already unlocked another site.")
        extend_premium(site, entitlement.expires_at)
    return entitlement


@transaction.atomic
def grant_premium(*, site: Site, duration: timedelta) -> Entitlement:
    """Add `duration` to the premium that `site` has left."""
    lock_site(site)
    now = timezone.now()
    expires_at = max(site.premium_until or now, now) + duration
    extend_premium(site, expires_at)
    return Entitlement.objects.create(
        site=site, product=OPERATOR_GRANT_PRODUCT_ID, store_tx_id=f"grant-{uuid4()}", expires_at=expires_at
    )


def extend_premium(site: Site, expires_at: datetime) -> None:
    if site.premium_until is None or site.premium_until < expires_at:
        update_instance(site, {"premium_until": expires_at})
        publish_content_change(site_id=site.id, topic=Topic.SITE)
