"""Each test has its own Redis server, which it kills or suspends."""

import asyncio
import signal

import pytest
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from config.asgi import application
from dev.stack.dependencies import build_redis
from notifications.live_updates import STAFF_GROUP, Topic, issue_live_token, send_event

pytestmark = pytest.mark.django_db(transaction=True)
TIMEOUT_SECONDS = 10


@pytest.fixture
async def redis_server(settings, tmp_path):
    server = build_redis(tmp_path)
    server.start()
    server.wait_until_listening()
    settings.REDIS_URL = f"redis://127.0.0.1:{server.port}"
    settings.CHANNEL_LAYERS = {
        "default": {**settings.CHANNEL_LAYERS["default"], "CONFIG": {"hosts": [settings.REDIS_URL]}}
    }
    yield server
    await get_channel_layer().flush()
    server.popen.kill()
    server.popen.wait()


def build_socket():
    return WebsocketCommunicator(application, f"/ws/live?token={issue_live_token([STAFF_GROUP])}")


async def connect_socket():
    socket = build_socket()
    assert (await socket.connect(TIMEOUT_SECONDS))[0]
    return socket


@pytest.mark.parametrize("signal_number", [signal.SIGKILL, signal.SIGSTOP], ids=["killed", "suspended"])
async def test_an_outage_closes_the_socket_so_that_the_app_refetches(redis_server, signal_number):
    socket = await connect_socket()

    redis_server.send_signal(signal_number)

    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 1013}
    await socket.disconnect()


async def test_a_socket_is_refused_during_an_outage(redis_server):
    redis_server.kill()

    is_connected, _ = await build_socket().connect(TIMEOUT_SECONDS)

    assert not is_connected


async def test_a_socket_that_reconnects_after_a_restart_receives_events(redis_server):
    first_socket = await connect_socket()
    await send_event(STAFF_GROUP, Topic.TICKETS)
    await first_socket.receive_json_from(TIMEOUT_SECONDS)
    redis_server.kill()
    redis_server.start()
    redis_server.wait_until_listening()
    await first_socket.receive_output(TIMEOUT_SECONDS)
    await first_socket.disconnect()

    second_socket = await connect_socket()
    await asyncio.sleep(0.1)
    await send_event(STAFF_GROUP, Topic.FINANCE)

    assert await second_socket.receive_json_from(TIMEOUT_SECONDS) == {"topic": "finance"}
    await second_socket.disconnect()
