"""What e-mail and WhatsApp messages have in common."""

from collections.abc import Sequence

from django.db.models import OuterRef, Subquery

from core.errors import ConflictError
from guests.models import Guest
from invitations.models import SENT_AT_FIELDS, Delivery, DeliveryStatus
from sites.models import Site, SiteStatus
from sites.selectors import is_rsvp_open


def require_sendable(site: Site) -> None:
    if site.status != SiteStatus.PUBLISHED:
        raise ConflictError("site_not_published", f"Site {site.id} is a draft, so its personal links are not served.")
    if not is_rsvp_open(site):
        raise ConflictError("sending_closed", f"RSVP closed on {site.wedding_date} in {site.time_zone}.")


def refresh_sent_times(deliveries: Sequence[Delivery]) -> None:
    """Set the SENT_AT_FIELDS of the guests of `deliveries` from their last message that did not fail."""
    for kind in {delivery.kind for delivery in deliveries}:
        sent_deliveries = Delivery.objects.filter(
            guest=OuterRef("id"), kind=kind, status__in=[DeliveryStatus.SENDING, DeliveryStatus.SENT]
        )
        last_sent_at = Subquery(sent_deliveries.order_by("-sent_at").values("sent_at")[:1])
        guest_ids = [delivery.guest_id for delivery in deliveries if delivery.guest_id and delivery.kind == kind]
        Guest.objects.filter(id__in=guest_ids).update(**{SENT_AT_FIELDS[kind]: last_sent_at})
