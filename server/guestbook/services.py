from datetime import timedelta
from uuid import UUID

from django.db import transaction

from accounts.models import User
from core.errors import ConflictError, InvalidInputError
from core.models import update_instance
from core.rate_limits import RateLimit, consume_rate_limit
from core.text import fold_text
from guestbook.links import strip_links
from guestbook.models import Message
from notifications.live_updates import Topic
from sites.models import Site
from sites.services.editing import edit_site, lock_site, notify_owners

MAX_MESSAGE_COUNT = 5000
MESSAGES_PER_AUTHOR = RateLimit("messages_per_author", 5, timedelta(minutes=10), "too_many_messages")
# All guests at a venue share one IP address.
MESSAGES_PER_CLIENT = RateLimit("messages_per_client", 400, timedelta(hours=1), "too_many_messages")


@transaction.atomic
def leave_message(*, site: Site, author: str, body: str, client_address: str) -> Message:
    """Store a message for approval. The same text sent twice, as by a reloaded form, is stored once."""
    author, body = require_text(author, "author"), require_text(body, "body")
    lock_site(site)
    if duplicate := site.messages.filter(author=author, body=body).first():
        return duplicate

    consume_rate_limit(MESSAGES_PER_AUTHOR, (site.id, client_address, fold_text(author)))
    consume_rate_limit(MESSAGES_PER_CLIENT, (site.id, client_address))
    if site.messages.count() >= MAX_MESSAGE_COUNT:
        raise ConflictError("message_limit_reached", f"A site holds at most {MAX_MESSAGE_COUNT} messages.")
    notify_owners(site_id=site.id, topic=Topic.MESSAGES)
    return site.messages.create(author=author, body=body)


def require_text(text: str, field: str) -> str:
    if stripped_text := strip_links(text):
        return stripped_text
    raise InvalidInputError("only_links", f"{field} is empty once its links are removed.", field=field)


def set_message_approval(*, message: Message, actor: User, approved: bool) -> Message:
    with edit_site(site=message.site, actor=actor, topic=Topic.MESSAGES, action="message_updated"):
        update_instance(message, {"approved": approved, "is_read": True})
    return message


def delete_message(*, message: Message, actor: User) -> None:
    with edit_site(site=message.site, actor=actor, topic=Topic.MESSAGES, action="message_deleted"):
        message.delete()


def mark_messages_read(*, site: Site, ids: list[UUID]) -> None:
    if site.messages.filter(id__in=ids, is_read=False).update(is_read=True):
        notify_owners(site_id=site.id, topic=Topic.MESSAGES)
