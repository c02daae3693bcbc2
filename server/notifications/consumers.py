import asyncio
from contextlib import suppress
from typing import Any

from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.core.signing import BadSignature
from django.http import QueryDict
from redis.exceptions import RedisError

from notifications.live_updates import Topic, read_live_token
from notifications.redis_monitor import get_outage_task

TRY_AGAIN_LATER_CLOSE_CODE = 1013


class LiveUpdateConsumer(AsyncJsonWebsocketConsumer):
    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        """Close the socket when Redis fails. The app then reconnects, and refetches whatever it missed."""
        outage_task = get_outage_task()
        socket_task = asyncio.create_task(super().__call__(scope, receive, send))
        try:
            await asyncio.wait([outage_task, socket_task], return_when=asyncio.FIRST_COMPLETED)
            if socket_task.done():
                with suppress(RedisError):
                    return socket_task.result()
            await send({"type": "websocket.close", "code": TRY_AGAIN_LATER_CLOSE_CODE})
        finally:
            socket_task.cancel()

    async def connect(self) -> None:
        token = QueryDict(self.scope["query_string"]).get("token", "")
        try:
            # Channels removes the connection from `self.groups` when it closes.
            self.groups = read_live_token(token)
        except BadSignature:
            await self.close()
            return
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.accept()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any) -> None:
        """Ignore client frames: the channel is one-way."""

    async def send_change(self, event: dict[str, str]) -> None:
        # A change to the account can change its groups, so the client has to reconnect with a new token.
        await self.send_json({"topic": event["topic"]}, close=event["topic"] == Topic.ACCOUNT)
