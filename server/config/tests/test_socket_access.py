"""Connects to the WebSocket as every kind of caller, and checks whose events each one receives."""

import pytest
from asgiref.sync import sync_to_async
from channels.layers import channel_layers
from channels.testing import WebsocketCommunicator

from accounts.tests.factories import UserFactory
from config.asgi import application
from core.tests.clients import create_user_client
from notifications.live_updates import STAFF_GROUP, Topic, get_site_group, get_user_group, send_event
from sites.models import Site
from sites.tests.factories import SiteFactory, add_co_owner, get_owner

pytestmark = pytest.mark.django_db(transaction=True)

USER_FACTORIES = {
    "owner": get_owner,
    "co_owner": add_co_owner,
    "other_couple": lambda site: get_owner(SiteFactory()),
    "staff_without_grant": lambda site: UserFactory(staff=True),
    "staff_with_grant": lambda site: UserFactory(staff=True),
}


@pytest.fixture(autouse=True)
async def close_channel_layer():
    yield
    await channel_layers["default"].flush()


@sync_to_async
def request_live_token(caller, site):
    Site.objects.filter(id=site.id).update(assist_granted=caller == "staff_with_grant")
    return create_user_client(USER_FACTORIES[caller](site)).post("/api/live-token").json()["token"]


async def connect_socket(caller, site):
    socket = WebsocketCommunicator(application, f"/ws/live?token={await request_live_token(caller, site)}")
    await socket.connect(timeout=5)
    return socket


async def test_an_anonymous_caller_is_refused():
    is_connected, _ = await WebsocketCommunicator(application, "/ws/live").connect()

    assert not is_connected


@pytest.mark.parametrize(
    ("caller", "expected_topics"),
    [
        ("owner", {Topic.GUESTS, Topic.TICKETS}),
        ("co_owner", {Topic.GUESTS}),
        ("other_couple", set()),
        ("staff_without_grant", {Topic.ASSISTANCE}),
        ("staff_with_grant", {Topic.ASSISTANCE}),
    ],
)
async def test_a_caller_receives_only_the_events_of_their_groups(site, owner, caller, expected_topics):
    socket = await connect_socket(caller, site)

    await send_event(get_site_group(site.id), Topic.GUESTS)
    await send_event(get_user_group(owner.id), Topic.TICKETS)
    await send_event(STAFF_GROUP, Topic.ASSISTANCE)

    assert {(await socket.receive_json_from(timeout=5))["topic"] for _ in expected_topics} == expected_topics
    assert await socket.receive_nothing(timeout=0.3)
    await socket.disconnect()


async def test_a_revoked_co_owners_socket_is_closed(site, owner_client):
    socket = await connect_socket("co_owner", site)

    await sync_to_async(owner_client.delete)(f"/api/sites/{site.id}/co-owner")

    assert await socket.receive_json_from(timeout=5) == {"topic": "account"}
    assert (await socket.receive_output(timeout=5))["type"] == "websocket.close"
    await socket.disconnect()
