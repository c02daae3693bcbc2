from datetime import datetime, time
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import Case, Count, F, Q, QuerySet, When
from django.db.models.functions import Collate

from guests.models import Guest, Rsvp
from guests.selectors import list_guests
from invitations.models import SENT_AT_FIELDS, Channel, Delivery, DeliveryStatus, Mailing, MessageKind
from notifications.models import EmailStatus
from sites.models import Site
from sites.selectors import get_local_date

DAILY_EMAIL_LIMIT = 500
FINISHED_EMAIL_STATUSES = [EmailStatus.SENT, EmailStatus.FAILED]
IS_UNRENDERED = Q(status=DeliveryStatus.SENDING, outbox_email=None)
CURRENT_STATUS = Case(
    When(outbox_email__status__in=FINISHED_EMAIL_STATUSES, then=F("outbox_email__status")), default=F("status")
)


def count_remaining_emails(*, site: Site) -> int:
    """The e-mails left for today, in the site's time zone. Mail delayed by an outage counts on its delivery day."""
    day_start = datetime.combine(get_local_date(site.time_zone), time(), ZoneInfo(site.time_zone))
    is_counted = (
        Q(sent_at__gte=day_start)
        | IS_UNRENDERED
        | Q(outbox_email__status=EmailStatus.PENDING)
        | Q(outbox_email__finished_at__gte=day_start)
    )
    return max(DAILY_EMAIL_LIMIT - site.deliveries.filter(is_counted, channel=Channel.EMAIL).count(), 0)


def list_default_recipients(*, site: Site, kind: str) -> QuerySet[Guest]:
    """The guests who have neither answered nor had this kind of message. Only invited guests get a reminder."""
    guests = list_guests(site=site).filter(rsvp=Rsvp.PENDING, **{SENT_AT_FIELDS[kind]: None})
    return guests.exclude(invited_at=None) if kind == MessageKind.REMINDER else guests


def list_deliveries(*, site: Site) -> QuerySet[Delivery]:
    """Deliveries with `current_status`, which follows the outbox without waiting for the sweep."""
    return site.deliveries.annotate(current_status=CURRENT_STATUS)


def list_unsent_deliveries(*, site: Site, mailing: Mailing) -> QuerySet[Delivery, Any]:
    unsent_statuses = [DeliveryStatus.SKIPPED, DeliveryStatus.FAILED]
    deliveries = mailing.deliveries.annotate(current_status=CURRENT_STATUS).filter(current_status__in=unsent_statuses)
    ordered_deliveries = deliveries.exclude(guest=None).order_by(Collate("guest__name", f"{site.locale}-x-icu"))
    return ordered_deliveries.values_list("current_status", "skip_reason", "guest_id", "guest__name", named=True)


def count_deliveries(*, site: Site, mailing: Mailing) -> dict[str, int]:
    counts = {status: Count("id", filter=Q(current_status=status)) for status in DeliveryStatus.values}
    return list_deliveries(site=site).filter(mailing=mailing).aggregate(**counts)
