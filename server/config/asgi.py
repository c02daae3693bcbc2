"""Entry point for WebSockets. HTTP goes through config.wsgi, which costs less CPU a request."""

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.urls import path

from notifications.consumers import LiveUpdateConsumer

django.setup()

websocket_router = URLRouter([path("ws/live", LiveUpdateConsumer.as_asgi())])  # type: ignore[list-item, arg-type]
application = ProtocolTypeRouter({"websocket": websocket_router})
