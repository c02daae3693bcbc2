"""300 guests on a venue's Wi-Fi share one IP address, as all requests of the test client do."""

from collections import Counter

import pytest

from gifts.tests.factories import GiftItemFactory
from guest_site.tests.helpers import submit_form
from guests.models import Guest
from guests.tests.factories import GuestFactory

GUEST_COUNT = 300


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    """All requests fall into one window of each rate limit."""
    time_machine.move_to("2031-01-01T12:01Z", tick=False)


@pytest.fixture
def guests(site):
    return Guest.objects.bulk_create(
        GuestFactory.build(site=site, name=f"Rita{index} Prado") for index in range(GUEST_COUNT)
    )


def test_each_guest_mistypes_a_name_once_and_then_answers(browser, site, guests):
    for guest in guests:
        submit_form(browser, site, "/rsvp", {"name": guest.name.replace("Prado", "Pardo")})
        form_path = submit_form(browser, site, "/rsvp", {"name": guest.name})["Location"]
        submit_form(browser, site, form_path, {"attending-0": "yes"})

    assert site.guests.filter(rsvp="yes").count() == GUEST_COUNT


def test_each_guest_mistypes_a_code_once_and_then_answers(anonymous_client, site, guests):
    for guest in guests:
        for invite_code in (guest.invite_code[:-1], guest.invite_code):
            body = {"slug": site.slug, "invite_code": invite_code, "seat_answers": [{"attending": True}]}
            anonymous_client.post("/api/guest/rsvp", body)

    assert site.guests.filter(rsvp="yes").count() == GUEST_COUNT


def test_each_guest_checks_out(browser, site):
    path = f"/gifts/{GiftItemFactory(site=site).id}"
    fields = {"shares_bought": 1, "giver_name": "Rita Prado", "payment_method": "card"}

    status_codes = Counter(submit_form(browser, site, path, fields).status_code for _ in range(GUEST_COUNT))

    assert status_codes == {303: GUEST_COUNT}


def test_each_guest_leaves_a_message(browser, site, guests):
    for guest in guests:
        submit_form(browser, site, "/messages", {"author": guest.name, "body": "Felicidades!"})

    assert site.messages.count() == GUEST_COUNT
