import threading
import time
from contextlib import suppress

from urllib3.exceptions import HTTPError
from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

from dev.stack.client import HttpClient
from dev.stack.processes import LOOPBACK_ADDRESS

RECONNECT_DELAY_SECONDS = 0.5


class LiveClient(threading.Thread):
    """Reconnects like the app, and records when the app would refetch: on connecting, and on each event."""

    def __init__(self, client: HttpClient, port: int | None) -> None:
        super().__init__(daemon=True)
        self.client = client
        self.url = f"ws://{LOOPBACK_ADDRESS}:{port}/ws/live"
        self.connection_count = 0
        self.last_refetch_at = 0.0

    def run(self) -> None:
        while True:
            with suppress(HTTPError, OSError, RuntimeError, WebSocketException):
                self.receive_events()
            time.sleep(RECONNECT_DELAY_SECONDS)

    def receive_events(self) -> None:
        token = self.client.call_api("POST", "/live-token")["token"]
        with connect(f"{self.url}?token={token}", proxy=None) as socket:
            self.connection_count += 1
            self.last_refetch_at = time.monotonic()
            for _ in socket:
                self.last_refetch_at = time.monotonic()
