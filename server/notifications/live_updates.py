"""Tells connected apps that a topic changed. An event carries no data: the app refetches."""

import asyncio
import logging
import threading
from enum import StrEnum
from functools import cache, partial
from uuid import UUID

from channels.layers import get_channel_layer
from django.core import signing
from django.db import transaction
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

STAFF_GROUP = "staff"
TOKEN_SALT = "live-updates"
TOKEN_LIFETIME_SECONDS = 60
# Equal events within this interval are sent once, so that a burst of RSVPs causes few refetches.
MERGE_INTERVAL_SECONDS = 0.25


class Topic(StrEnum):
    """The first element of the app's query keys."""

    ACCOUNT = "account"
    SITE = "site"
    EVENTS = "events"
    TIPS = "tips"
    GUESTS = "guests"
    GIFTS = "gifts"
    PAYOUTS = "payouts"
    ALBUMS = "albums"
    MUSIC = "music"
    MESSAGES = "messages"
    TICKETS = "tickets"
    ASSISTANCE = "assistance"
    FINANCE = "finance"


pending_events: set[tuple[str, Topic]] = set()


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_site_group(site_id: UUID) -> str:
    return f"site.{site_id}"


def issue_live_token(groups: list[str]) -> str:
    return signing.dumps(groups, salt=TOKEN_SALT)


def read_live_token(token: str) -> list[str]:
    """Return the groups of `token`. Raises BadSignature when it is forged or expired."""
    return list(signing.loads(token, salt=TOKEN_SALT, max_age=TOKEN_LIFETIME_SECONDS))


def broadcast_change(group: str, topic: Topic) -> None:
    """Send the event after commit, without making the request wait for Redis."""
    transaction.on_commit(partial(submit_event, group, topic))


def submit_event(group: str, topic: Topic) -> None:
    if (group, topic) not in pending_events:
        pending_events.add((group, topic))
        asyncio.run_coroutine_threadsafe(send_pending_event(group, topic), get_sender_loop())


async def send_pending_event(group: str, topic: Topic) -> None:
    """The event stops being pending before it is sent, so every change is followed by an event."""
    await asyncio.sleep(MERGE_INTERVAL_SECONDS)
    pending_events.discard((group, topic))
    await send_event(group, topic)


@cache
def get_sender_loop() -> asyncio.AbstractEventLoop:
    """One long-lived loop a process keeps its Redis connection; async_to_sync would reconnect for each event."""
    loop = asyncio.new_event_loop()
    threading.Thread(target=loop.run_forever, name="live-updates", daemon=True).start()
    return loop


async def send_event(group: str, topic: Topic) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        await channel_layer.group_send(group, {"type": "send_change", "topic": topic.value})
    except (RedisError, OSError):
        logger.warning("Redis is unavailable; the live update for topic %s was dropped.", topic)
