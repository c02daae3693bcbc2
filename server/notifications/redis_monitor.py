"""Detects a loss of Redis. The channel layer would resubscribe silently, and the events in between would be lost."""

import asyncio
import logging
from functools import cache

from channels.layers import get_channel_layer
from django.conf import settings
from redis.asyncio import Redis
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

# Nothing writes this key: a blocking read of it fails as soon as the connection does.
MONITOR_KEY = "live-updates-monitor"
BLOCK_SECONDS = 1
SOCKET_TIMEOUT_SECONDS = 3


@cache
def get_outage_task() -> asyncio.Task[None]:
    """Return the task, shared by the process's sockets, that completes at the next outage."""
    return asyncio.create_task(wait_for_outage())


async def wait_for_outage() -> None:
    try:
        async with Redis.from_url(settings.REDIS_URL, socket_timeout=SOCKET_TIMEOUT_SECONDS) as client:
            while True:
                await client.blpop([MONITOR_KEY], timeout=BLOCK_SECONDS)
    except RedisError:
        logger.warning("Redis is unavailable; every WebSocket is being closed.")
        # Unsubscribing one socket at a time would fail without Redis, and leave stale subscriptions.
        await get_channel_layer().flush()  # type: ignore[union-attr]
    finally:
        get_outage_task.cache_clear()
