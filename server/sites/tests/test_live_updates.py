import pytest
from asgiref.sync import sync_to_async
from channels.layers import channel_layers
from channels.testing import WebsocketCommunicator

from config.asgi import application
from core.tests.clients import create_user_client
from sites.tests.factories import SiteFactory, get_owner

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
async def close_channel_layer():
    yield
    await channel_layers["default"].flush()


@pytest.fixture
def other_client():
    return create_user_client(get_owner(SiteFactory()))


async def connect_socket(client):
    response = await sync_to_async(client.post)("/api/live-token")
    socket = WebsocketCommunicator(application, f"/ws/live?token={response.json()['token']}")
    await socket.connect(timeout=5)
    return socket


async def test_an_owner_is_told_which_topic_changed(site, owner_client):
    socket = await connect_socket(owner_client)

    await sync_to_async(owner_client.patch)(f"/api/sites/{site.id}", {"city": "Olinda"})

    assert await socket.receive_json_from(timeout=5) == {"topic": "site"}
    await socket.disconnect()


async def test_another_couple_is_told_nothing(site, owner_client, other_client):
    socket = await connect_socket(other_client)

    await sync_to_async(owner_client.patch)(f"/api/sites/{site.id}", {"city": "Olinda"})

    assert await socket.receive_nothing(timeout=0.3)
    await socket.disconnect()


async def test_a_forged_token_is_refused():
    is_connected, _ = await WebsocketCommunicator(application, "/ws/live?token=forged").connect()

    assert not is_connected
