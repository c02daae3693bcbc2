from datetime import timedelta
from uuid import UUID

from django.db import transaction

from accounts.models import User
from core.bulk_inserts import copy_rows
from core.errors import ConflictError
from core.rate_limits import RateLimit, consume_rate_limit
from guests.selectors import list_guests
from invitations.messages import Recipient, build_content, build_email
from invitations.models import Channel, Delivery, DeliveryStatus, Mailing, SkipReason
from invitations.selectors import list_default_recipients
from invitations.services.email_queue import find_skip_reason, release_deliveries
from invitations.services.sending import require_sendable
from notifications.live_updates import Topic
from notifications.services import queue_emails
from sites.links import get_site_url
from sites.models import Site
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
    guests = recipients.values_list("id", "rsvp", "email", "is_unsubscribed", named=True)
    if not guests:
        raise ConflictError("no_recipients", f"No guest is due a message of kind {kind}.")

    mailing = Mailing.objects.create(site=site, kind=kind, note=note, reply_to=actor.email)
    queued_deliveries = site.deliveries.filter(kind=kind, status=DeliveryStatus.QUEUED)
    queued_guest_ids = set(queued_deliveries.values_list("guest_id", flat=True))
    common_fields = {"site_id": site.id, "mailing_id": mailing.id, "kind": kind, "channel": Channel.EMAIL}
    deliveries = []
    for guest in guests:
        skip_reason = SkipReason.ALREADY_QUEUED if guest.id in queued_guest_ids else find_skip_reason(guest, kind)
        status = DeliveryStatus.SKIPPED if skip_reason else DeliveryStatus.QUEUED
        deliveries.append({"guest_id": guest.id, "status": status, "skip_reason": skip_reason, **common_fields})
    copy_rows(Delivery, deliveries)
    release_deliveries(site)
    notify_owners(site_id=site.id, topic=Topic.GUESTS)
    return mailing


def send_test_email(*, site: Site, actor: User, kind: str, note: str = "") -> None:
    """Send the message to `actor`, with the site's address instead of a personal link."""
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
