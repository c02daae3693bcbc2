"""E-mails wait as queued deliveries, and enter the outbox under the site's lock as the daily limit allows."""

from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import OuterRef, Subquery
from django.urls import reverse
from django.utils import timezone

from accounts.models import User
from core.bulk_inserts import copy_instances
from core.errors import ConflictError
from core.rate_limits import RateLimit, consume_rate_limit
from guests.models import Guest, Rsvp
from guests.selectors import get_personal_url, list_guests
from invitations.messages import Recipient, build_content, build_email
from invitations.models import Channel, Delivery, DeliveryStatus, Mailing, MessageKind, SkipReason
from invitations.selectors import FINISHED_EMAIL_STATUSES, count_remaining_emails, list_default_recipients
from invitations.services.sending import refresh_sent_times, require_sendable
from notifications.live_updates import Topic
from notifications.models import OutboxEmail
from notifications.services import queue_emails
from sites.links import get_site_url
from sites.models import Site, SiteStatus
from sites.selectors import is_rsvp_open
from sites.services.editing import lock_site, notify_owners

MAILING_LIMIT = RateLimit("mailings", 200, timedelta(days=1))
TEST_EMAIL_LIMIT = RateLimit("test_emails", 10, timedelta(hours=1))


@transaction.atomic
def create_mailing(
    *, site: Site, actor: User, kind: str, note: str = "", guest_ids: list[UUID] | None = None
) -> Mailing:
    """E-mail the guests of `guest_ids`, or by default those who have not had this kind of message."""
    lock_site(site)
    require_sendable(site)
    consume_rate_limit(MAILING_LIMIT, site.id)
    if guest_ids is None:
        recipients = list_default_recipients(site=site, kind=kind)
    else:
        recipients = list_guests(site=site).filter(id__in=guest_ids)
    guests = list(recipients.only("site", "rsvp", "email", "is_unsubscribed"))
    if not guests:
        raise ConflictError("no_recipients", f"No guest is due a message of kind {kind}.")

    mailing = Mailing.objects.create(site=site, kind=kind, note=note, reply_to=actor.email)
    waiting_deliveries = site.deliveries.filter(kind=kind, status=DeliveryStatus.QUEUED)
    waiting_guest_ids = set(waiting_deliveries.values_list("guest_id", flat=True))
    deliveries = []
    for guest in guests:
        skip_reason = (
            SkipReason.ALREADY_QUEUED if guest.id in waiting_guest_ids else find_skip_reason(site, guest, kind)
        )
        status = DeliveryStatus.SKIPPED if skip_reason else DeliveryStatus.QUEUED
        fields = {"kind": kind, "channel": Channel.EMAIL, "status": status, "skip_reason": skip_reason}
        deliveries.append(Delivery(site=site, guest=guest, mailing=mailing, **fields))
    copy_instances(Delivery, deliveries)
    release_deliveries(site)
    notify_owners(site_id=site.id, topic=Topic.GUESTS)
    return mailing


def find_skip_reason(site: Site, guest: Guest | None, kind: str) -> SkipReason | None:
    if guest is None:
        return SkipReason.GUEST_DELETED
    if kind == MessageKind.REMINDER and guest.rsvp != Rsvp.PENDING:
        return SkipReason.ALREADY_ANSWERED
    if not guest.email:
        return SkipReason.NO_EMAIL
    if guest.is_unsubscribed:
        return SkipReason.UNSUBSCRIBED
    return None if is_rsvp_open(site) else SkipReason.RSVP_CLOSED


def release_deliveries(site: Site) -> bool:
    """Move what today's limit allows into the outbox, and return whether any moved. Call it with the site locked.

    A message is written only now, so one that waited overnight has the current details and skips a guest who has
    since answered, unsubscribed or been deleted.
    """
    queued_deliveries = site.deliveries.filter(status=DeliveryStatus.QUEUED).select_related("guest")
    deliveries = list(queued_deliveries.order_by("created_at")[: count_remaining_emails(site=site)])
    mailings = site.mailings.in_bulk({delivery.mailing_id for delivery in deliveries})
    contents = {kind: build_content(site, kind) for kind in {delivery.kind for delivery in deliveries}}
    emails: list[OutboxEmail] = []
    for delivery in deliveries:
        delivery.skip_reason = find_skip_reason(site, delivery.guest, delivery.kind)
        if delivery.skip_reason or delivery.guest is None:
            delivery.status = DeliveryStatus.SKIPPED
            continue
        delivery.guest.site = site
        mailing = mailings[delivery.mailing_id]
        recipient = build_recipient(delivery.guest, delivery)
        email = build_email(contents[delivery.kind], recipient, note=mailing.note, reply_to=mailing.reply_to)
        delivery.status, delivery.sent_at, delivery.outbox_email_id = DeliveryStatus.SENDING, timezone.now(), email.id
        emails.append(email)

    if emails:
        queue_emails(emails=emails)
    # An upsert writes all rows in one plain statement; bulk_update would build a CASE for each field.
    changed_fields = ["status", "skip_reason", "sent_at", "outbox_email"]
    Delivery.objects.bulk_create(deliveries, update_conflicts=True, unique_fields=["id"], update_fields=changed_fields)
    refresh_sent_times(deliveries)
    return bool(deliveries)


def build_recipient(guest: Guest, delivery: Delivery) -> Recipient:
    return Recipient(
        email=guest.email,
        name=guest.name,
        seats=guest.seats,
        invite_code=guest.invite_code,
        personal_url=get_personal_url(guest),
        unsubscribe_url=settings.PUBLIC_URL + reverse("unsubscribe", args=[delivery.id]),
    )


def release_queued_deliveries() -> None:
    site_ids = Delivery.objects.filter(status=DeliveryStatus.QUEUED).values("site_id")
    for site in Site.objects.filter(id__in=site_ids, status=SiteStatus.PUBLISHED, purge_at=None):
        with transaction.atomic():
            lock_site(site)
            if release_deliveries(site):
                notify_owners(site_id=site.id, topic=Topic.GUESTS)


@transaction.atomic
def record_delivery_results() -> None:
    """Copy the outbox's results. After a failure, the guest counts as not yet sent."""
    finished_deliveries = list(
        Delivery.objects.filter(status=DeliveryStatus.SENDING, outbox_email__status__in=FINISHED_EMAIL_STATUSES)
    )
    email_status = OutboxEmail.objects.filter(id=OuterRef("outbox_email_id")).values("status")
    Delivery.objects.filter(id__in=[delivery.id for delivery in finished_deliveries]).update(
        status=Subquery(email_status)
    )
    refresh_sent_times(finished_deliveries)
    for site_id in {delivery.site_id for delivery in finished_deliveries}:
        notify_owners(site_id=site_id, topic=Topic.GUESTS)


def send_test_email(*, site: Site, actor: User, kind: str, note: str = "") -> None:
    """Send the message to `actor`, with the site's address in place of a personal link."""
    consume_rate_limit(TEST_EMAIL_LIMIT, site.id)
    recipient = Recipient(
        email=actor.email,
        name=actor.name or site.partner_a,
        seats=2,
        invite_code="",
        personal_url=get_site_url(site),
        unsubscribe_url="",
    )
    queue_emails(emails=[build_email(build_content(site, kind), recipient, note=note, reply_to=actor.email)])
