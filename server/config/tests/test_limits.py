"""Input just past each limit of docs/limits.md is refused. `npm run limits` measures the time and memory it takes."""

import pytest

from accounts.services.email_codes import CODES_PER_ADDRESS
from accounts.services.sign_in import CODES_PER_CLIENT, WRONG_PASSWORDS_PER_ADDRESS, WRONG_PASSWORDS_PER_CLIENT
from co_owners.services import INVITATIONS_PER_SITE
from config.tests.api_schema import UPLOAD_ROUTES, get_input_schema
from config.tests.route_access import ALLOWED_CALLERS
from config.tests.sample_requests import build_sample_request
from core.rate_limits import build_counter
from domains.services import CHECKS_PER_SITE
from gifts.models import GiftItem
from gifts.services import MAX_ITEM_COUNT
from gifts.tests.factories import GiftItemFactory
from guestbook.models import Message
from guestbook.services import MAX_MESSAGE_COUNT, MESSAGES_PER_AUTHOR, MESSAGES_PER_CLIENT
from guests.services.lookup import NAME_FAILURE_LIMIT, SITE_CODE_FAILURE_LIMIT
from invitations.services.mailings import MAILING_LIMIT, TEST_EMAIL_LIMIT
from payments.services.checkout import CHECKOUTS_PER_ADDRESS
from privacy.services.exports import EXPORTS_PER_USER
from sites.services.events import MAX_EVENT_COUNT
from sites.tests.factories import EventFactory, get_owner
from support.services import TICKET_MESSAGES_PER_USER, TICKETS_PER_USER
from uploads.services.storing import UPLOAD_RATE_LIMIT

CLIENT_ADDRESS = "127.0.0.1"
# The route, its limit, and the subject whose uses are counted.
RATE_LIMITED_ROUTES = [
    ("POST /auth/code/request", CODES_PER_ADDRESS, lambda site: "leo@example.com"),
    ("POST /auth/code/request", CODES_PER_CLIENT, lambda site: CLIENT_ADDRESS),
    ("POST /auth/password", WRONG_PASSWORDS_PER_ADDRESS, lambda site: "leo@example.com"),
    ("POST /auth/password", WRONG_PASSWORDS_PER_CLIENT, lambda site: CLIENT_ADDRESS),
    ("POST /guest/lookup", NAME_FAILURE_LIMIT, lambda site: CLIENT_ADDRESS),
    ("POST /guest/rsvp", SITE_CODE_FAILURE_LIMIT, lambda site: CLIENT_ADDRESS),
    ("POST /guest/messages", MESSAGES_PER_AUTHOR, lambda site: (site.id, CLIENT_ADDRESS, "ana lima")),
    ("POST /guest/messages", MESSAGES_PER_CLIENT, lambda site: (site.id, CLIENT_ADDRESS)),
    ("POST /guest/payments", CHECKOUTS_PER_ADDRESS, lambda site: CLIENT_ADDRESS),
    ("POST /me/data-export", EXPORTS_PER_USER, lambda site: get_owner(site).id),
    ("POST /media", UPLOAD_RATE_LIMIT, lambda site: site.id),
    ("POST /sites/{site_id}/co-owner-invitation", INVITATIONS_PER_SITE, lambda site: site.id),
    ("POST /sites/{site_id}/domain/check", CHECKS_PER_SITE, lambda site: site.id),
    ("POST /sites/{site_id}/mailings", MAILING_LIMIT, lambda site: site.id),
    ("POST /sites/{site_id}/mailings/test", TEST_EMAIL_LIMIT, lambda site: site.id),
    ("POST /tickets", TICKETS_PER_USER, lambda site: get_owner(site).id),
    ("POST /tickets", TICKET_MESSAGES_PER_USER, lambda site: get_owner(site).id),
]
WRITE_ROUTES = [
    route
    for route in ALLOWED_CALLERS.keys() - UPLOAD_ROUTES
    if not route.startswith("GET") and get_input_schema(route)["properties"]
]


def build_excessive_fields(route):
    """Map each bounded field to a value just past its bound, and to the expected error code."""
    fields = {}
    for name, schema in get_input_schema(route)["properties"].items():
        if "maxLength" in schema:
            fields[name] = ("1" * (schema["maxLength"] + 1), "max_length")
        elif "maxItems" in schema:
            fields[name] = ([""] * (schema["maxItems"] + 1), "max_length")
        elif "maximum" in schema:
            fields[name] = (schema["maximum"] + 1, "max_value")
    return fields


@pytest.mark.parametrize("route", sorted(filter(build_excessive_fields, WRITE_ROUTES)))
def test_a_field_past_its_documented_bound_is_refused(route, site):
    fields = build_excessive_fields(route)

    response = build_sample_request(route, site).send({name: value for name, (value, _) in fields.items()})

    errors = {(name, error["code"]) for name, errors in response.json()["field_errors"].items() for error in errors}
    assert errors >= {(name, code) for name, (_, code) in fields.items()}


@pytest.mark.parametrize(("route", "rate_limit", "get_subject"), RATE_LIMITED_ROUTES)
def test_a_request_past_its_rate_limit_is_told_when_to_retry(route, rate_limit, get_subject, site, time_machine):
    time_machine.move_to(site.created_at, tick=False)
    counter = build_counter(rate_limit, get_subject(site))
    counter.count = rate_limit.max_count
    counter.save()

    response = build_sample_request(route, site).send({})

    assert (response.status_code, response.json()["code"]) == (429, rate_limit.error_code)
    assert 0 < int(response["Retry-After"]) <= rate_limit.window.total_seconds()


def test_a_site_with_the_most_events_refuses_another(site):
    EventFactory.create_batch(MAX_EVENT_COUNT - site.events.count(), site=site)

    response = build_sample_request("POST /sites/{site_id}/events", site).send({})

    assert response.json()["code"] == "event_limit_reached"


def test_a_site_with_the_most_gift_items_refuses_another(site):
    GiftItem.objects.bulk_create(GiftItemFactory.build_batch(MAX_ITEM_COUNT, site=site))

    response = build_sample_request("POST /sites/{site_id}/gift-items", site).send({})

    assert response.json()["code"] == "gift_item_limit_reached"


def test_a_site_with_the_most_messages_refuses_another(site):
    Message.objects.bulk_create(Message(site=site, author="Davi", body="Oi") for _ in range(MAX_MESSAGE_COUNT))

    response = build_sample_request("POST /guest/messages", site).send({})

    assert response.json()["code"] == "message_limit_reached"
