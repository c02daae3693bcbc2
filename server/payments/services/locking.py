from uuid import UUID

from payments.models import GiftPayment
from sites.models import Site


def lock_site_by_id(site_id: UUID) -> Site | None:
    """Take the lock that serializes all of a site's money. Returns None once the site is purged."""
    return Site.objects.select_for_update(no_key=True).filter(id=site_id).first()


def lock_payment(payment: GiftPayment) -> Site | None:
    """Lock the site, then lock and reload `payment`. The site's lock also covers its gift items."""
    site = lock_site_by_id(payment.site_id)
    payment.refresh_from_db(from_queryset=GiftPayment.objects.select_for_update(no_key=True))
    return site
