"""Moves e-mail deliveries from `queued` to `sending` as the daily limit allows, then into the outbox."""

from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import OuterRef, Subquery
from django.urls import reverse
from django.utils import timezone

from core.task_queue import enqueue_after_commit
from guests.models import Guest, Rsvp
from guests.selectors import get_personal_url
from invitations.messages import Recipient, build_content, build_email
from invitations.models import Delivery, DeliveryStatus, MessageKind, SkipReason
from invitations.selectors import FINISHED_EMAIL_STATUSES, IS_UNRENDERED, count_remaining_emails
from invitations.services.sending import refresh_sent_times
from notifications.live_updates import Topic
from notifications.models import OutboxEmail
from notifications.services import queue_emails
from sites.models import Site, SiteStatus
from sites.selectors import is_rsvp_open
from sites.services.editing import lock_site, notify_owners


class GuestRow(Protocol):
    @property
    def rsvp(self) -> str: ...
    @property
    def email(self) -> str: ...
    @property
    def is_unsubscribed(self) -> bool: ...


def find_skip_reason(guest: GuestRow, kind: str) -> SkipReason | None:
    if kind == MessageKind.REMINDER and guest.rsvp != Rsvp.PENDING:
        return SkipReason.ALREADY_ANSWERED
    if not guest.email:
        return SkipReason.NO_EMAIL
    return SkipReason.UNSUBSCRIBED if guest.is_unsubscribed else None


def release_deliveries(site: Site) -> bool:
    """Mark what today's limit allows as sending, and return whether there was any. Call it with the site locked."""
    queued_deliveries = site.deliveries.filter(status=DeliveryStatus.QUEUED).only("site", "guest", "kind")
    deliveries = list(queued_deliveries.order_by("created_at")[: count_remaining_emails(site=site)])
    if not deliveries:
        return False
    released_deliveries = Delivery.objects.filter(id__in=[delivery.id for delivery in deliveries])
    released_deliveries.update(status=DeliveryStatus.SENDING, sent_at=timezone.now())
    refresh_sent_times(deliveries)
    enqueue_after_commit("invitations.tasks.render_site_emails", str(site.id))
    return True


def release_queued_deliveries() -> None:
    site_ids = Delivery.objects.filter(status=DeliveryStatus.QUEUED).values("site_id")
    for site in Site.objects.filter(id__in=site_ids, status=SiteStatus.PUBLISHED, purge_at=None):
        with transaction.atomic():
            lock_site(site)
            if release_deliveries(site):
                notify_owners(site_id=site.id, topic=Topic.GUESTS)


@transaction.atomic
def render_emails(*, site_id: UUID) -> None:
    """Put the site's released deliveries in the outbox.

    A message is rendered only now, so one that was queued overnight has the current details and skips a guest who
    has since answered, unsubscribed or been deleted.
    """
    site = Site.objects.select_for_update(no_key=True).filter(id=site_id).first()
    if site is None:
        return
    deliveries = list(site.deliveries.filter(IS_UNRENDERED).select_related("guest").order_by("created_at"))
    mailings = site.mailings.in_bulk({delivery.mailing_id for delivery in deliveries})
    contents = {kind: build_content(site, kind) for kind in {delivery.kind for delivery in deliveries}}
    site_skip_reason = None if is_rsvp_open(site) else SkipReason.RSVP_CLOSED
    emails: list[OutboxEmail] = []
    for delivery in deliveries:
        guest = delivery.guest
        guest_skip_reason = find_skip_reason(guest, delivery.kind) if guest else SkipReason.GUEST_DELETED
        skip_reason = guest_skip_reason or site_skip_reason
        if skip_reason or guest is None:
            delivery.status, delivery.skip_reason, delivery.sent_at = DeliveryStatus.SKIPPED, skip_reason, None
            continue
        guest.site = site
        mailing = mailings[delivery.mailing_id]
        recipient = build_recipient(guest, delivery)
        email = build_email(contents[delivery.kind], recipient, note=mailing.note, reply_to=mailing.reply_to)
        delivery.outbox_email_id = email.id
        emails.append(email)

    if emails:
        queue_emails(emails=emails)
    # An upsert writes all rows in one plain statement; bulk_update would build a CASE for each field.
    changed_fields = ["status", "skip_reason", "sent_at", "outbox_email"]
    Delivery.objects.bulk_create(deliveries, update_conflicts=True, unique_fields=["id"], update_fields=changed_fields)
    if skipped_deliveries := [delivery for delivery in deliveries if delivery.skip_reason]:
        refresh_sent_times(skipped_deliveries)
        notify_owners(site_id=site.id, topic=Topic.GUESTS)


def render_pending_emails() -> None:
    for site_id in Delivery.objects.filter(IS_UNRENDERED).values_list("site_id", flat=True).distinct():
        render_emails(site_id=site_id)


def build_recipient(guest: Guest, delivery: Delivery) -> Recipient:
    return Recipient(
        email=guest.email,
        name=guest.name,
        seats=guest.seats,
        invite_code=guest.invite_code,
        personal_url=get_personal_url(guest),
        unsubscribe_url=settings.PUBLIC_URL + reverse("unsubscribe", args=[delivery.id]),
    )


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
