from datetime import timedelta
from typing import Any

from django.db import transaction

from accounts.models import User
from core.models import update_instance
from core.rate_limits import RateLimit, consume_rate_limit
from core.translations import translate
from notifications.live_updates import STAFF_GROUP, Topic, broadcast_change, get_user_group
from notifications.services import Notice, queue_notice
from sites.models import Site
from sites.selectors import list_owned_sites
from support.models import Sender, Ticket, TicketChannel, TicketStatus

TICKETS_PER_USER = RateLimit("tickets_per_user", 20, timedelta(days=1))
TICKET_MESSAGES_PER_USER = RateLimit("ticket_messages_per_user", 120, timedelta(hours=1))


@transaction.atomic
def open_ticket(*, requester: User, subject: str, body: str) -> Ticket:
    consume_rate_limit(TICKETS_PER_USER, requester.id)
    site = list_owned_sites(user=requester).first()
    ticket = Ticket.objects.create(site=site, requester=requester, opened_by=Sender.COUPLE, subject=subject)
    add_requester_message(ticket=ticket, body=body)
    return ticket


@transaction.atomic
def open_staff_ticket(*, site: Site | None, subject: str, body: str) -> Ticket:
    """Ask staff to handle something that the server cannot, such as returning money. The couple does not see it."""
    ticket = Ticket.objects.create(site=site, opened_by=Sender.SYSTEM, subject=subject, is_unread_by_staff=True)
    ticket.messages.create(sender=Sender.SYSTEM, body=body)
    broadcast_ticket_change(ticket)
    return ticket


@transaction.atomic
def log_contact(
    *, actor: User, site: Site | None, channel: TicketChannel, contact: str, subject: str, body: str
) -> Ticket:
    """Record a contact from another channel. It stays internal, since the caller may be a guest."""
    ticket = Ticket.objects.create(
        site=site, assignee=actor, opened_by=Sender.STAFF, channel=channel, contact=contact, subject=subject
    )
    ticket.messages.create(sender=Sender.STAFF, author=actor, body=body)
    broadcast_ticket_change(ticket)
    return ticket


@transaction.atomic
def add_requester_message(*, ticket: Ticket, body: str) -> None:
    """A message from the requester puts the ticket back in the queue, even when it was closed."""
    consume_rate_limit(TICKET_MESSAGES_PER_USER, ticket.requester_id)
    message = ticket.messages.create(sender=Sender.COUPLE, author=ticket.requester, body=body)
    changes = {"status": TicketStatus.OPEN, "is_unread_by_staff": True, "last_message_at": message.created_at}
    update_ticket(ticket=ticket, changes=changes)


@transaction.atomic
def add_staff_message(*, ticket: Ticket, actor: User, body: str) -> None:
    """Reply to the requester. On an internal ticket the message is a note, which leaves the status as it is."""
    ticket.refresh_from_db(from_queryset=Ticket.objects.select_for_update(no_key=True))
    message = ticket.messages.create(sender=Sender.STAFF, author=actor, body=body)
    changes = {"assignee": ticket.assignee or actor, "is_unread_by_staff": False, "last_message_at": message.created_at}
    if ticket.requester:
        # One e-mail covers a run of replies, until the requester reads them.
        if not ticket.is_unread_by_requester:
            queue_reply_notice(ticket.requester, ticket.subject, body)
        changes |= {"status": TicketStatus.ANSWERED, "is_unread_by_requester": True}
    update_ticket(ticket=ticket, changes=changes)


def update_ticket(*, ticket: Ticket, changes: dict[str, Any]) -> None:
    update_instance(ticket, changes)
    broadcast_ticket_change(ticket)


def queue_reply_notice(requester: User, subject: str, body: str) -> None:
    notice = Notice(
        subject=translate(requester.locale, "ticket_reply.subject", subject=subject),
        paragraphs=[translate(requester.locale, "ticket_reply.introduction"), *filter(None, body.splitlines())],
        footnote=translate(requester.locale, "ticket_reply.footnote"),
    )
    queue_notice(recipient=requester.email, locale=requester.locale, notice=notice)


def broadcast_ticket_change(ticket: Ticket) -> None:
    broadcast_change(STAFF_GROUP, Topic.TICKETS)
    if ticket.requester_id:
        broadcast_change(get_user_group(ticket.requester_id), Topic.TICKETS)
