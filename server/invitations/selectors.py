from datetime import datetime, time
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


def count_remaining_emails(*, site: Site) -> int:
    """What the site may still send today, in its time zone. Mail that an outage held back counts when it leaves."""
    day_start = datetime.combine(get_local_date(site.time_zone), time(), ZoneInfo(site.time_zone))
    is_counted = (
        Q(sent_at__gte=day_start)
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
    current_status = Case(
        When(outbox_email__status__in=FINISHED_EMAIL_STATUSES, then=F("outbox_email__status")), default=F("status")
    )
    return site.deliveries.annotate(current_status=current_status)


def list_unsent_deliveries(*, site: Site, mailing: Mailing) -> QuerySet[Delivery]:
    unsent_statuses = [DeliveryStatus.SKIPPED, DeliveryStatus.FAILED]
    deliveries = list_deliveries(site=site).filter(Q(current_status__in=unsent_statuses), mailing=mailing)
    named_deliveries = deliveries.exclude(guest=None).select_related("guest")
    return named_deliveries.order_by(Collate("guest__name", f"{site.locale}-x-icu"))


def count_deliveries(*, site: Site, mailing: Mailing) -> dict[str, int]:
    counts = {status: Count("id", filter=Q(current_status=status)) for status in DeliveryStatus.values}
    return list_deliveries(site=site).filter(mailing=mailing).aggregate(**counts)
