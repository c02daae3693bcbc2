from typing import Any

from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.core.signing import BadSignature
from django.http import QueryDict

from notifications.live_updates import Topic, read_live_token


class LiveUpdateConsumer(AsyncJsonWebsocketConsumer):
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
