"""Serves on one port what production splits between gunicorn, the ASGI server and the reverse proxy."""

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter
from django.contrib.staticfiles.handlers import StaticFilesHandler

from config.asgi import websocket_router
from config.wsgi import application as http_application

application = ProtocolTypeRouter(
    {
        "http": WSGIMiddleware(StaticFilesHandler(http_application), workers=6),  # type: ignore[arg-type]
        "websocket": websocket_router,
    }
)
