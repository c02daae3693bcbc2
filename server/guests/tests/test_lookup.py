from functools import partial

import pytest

from core.tests.clients import ApiClient
from core.tests.concurrency import run_concurrently
from guests.services.lookup import CODE_FAILURE_LIMIT
from guests.tests.factories import GuestFactory
from sites.tests.factories import SiteFactory


def look_up(**fields):
    return ApiClient().post("/api/guest/lookup", fields)


@pytest.mark.parametrize(
    ("stored_name", "typed_name"),
    [
        ("Davi Luís Rocha", "davi rocha"),
        ("Davi Rocha", "Davi Luís Rocha"),
        ("Ximena Núñez Peña", "XIMENA NUNEZ"),
        ("Maria da Conceição", "maria conceicao"),
        ("Dias, Bia", "Bia Dias"),
        ("Ana e Bruno Souza", "Bruno Souza"),
        ("Tia Marta Siqueira", "Marta Siqueira"),
        ("Ana-Clara D’Ávila", "ana clara d'avila"),
        ("Vovó", "vovo"),
    ],
)
def test_a_name_is_found_in_its_usual_forms(site, stored_name, typed_name):
    GuestFactory(site=site, name=stored_name)

    assert look_up(slug=site.slug, name=typed_name).json()["name"] == stored_name


@pytest.mark.parametrize(
    ("typed_name", "expected_code"),
    [
        ("Davi", "name_incomplete"),
        ("Davi de", "name_incomplete"),
        ("%", "name_incomplete"),
        ("Davi Roc", "guest_not_found"),
        ("Davi Pedro Rocha", "guest_not_found"),
        ("Luís Rocha", "guest_not_found"),
    ],
)
def test_a_partial_or_different_name_finds_nobody(site, typed_name, expected_code):
    GuestFactory(site=site, name="Davi Luís Rocha")

    assert look_up(slug=site.slug, name=typed_name).json()["code"] == expected_code


def test_a_companions_name_finds_the_invitation(site):
    GuestFactory(site=site, name="Família Teles", seats=2, seat_names=["Rui Teles", "Bia Teles"])

    assert look_up(slug=site.slug, name="bia teles").json()["name"] == "Família Teles"


def test_namesakes_are_asked_for_their_code(site):
    GuestFactory.create_batch(2, site=site, name="Rita Prado")

    assert look_up(slug=site.slug, name="Rita Prado").json()["code"] == "namesakes"


def test_the_second_of_two_namesakes_answers_with_a_code(site, anonymous_client):
    first_guest, second_guest = GuestFactory.create_batch(2, site=site, name="Rita Prado")
    token = look_up(invite_code=second_guest.invite_code).json()["token"]

    anonymous_client.post("/api/guest/rsvp", {"slug": site.slug, "token": token, "seat_answers": [{"attending": True}]})

    assert dict(site.guests.values_list("id", "rsvp")) == {first_guest.id: "pending", second_guest.id: "yes"}


def test_a_code_is_read_without_regard_to_case_or_similar_characters(site):
    GuestFactory(site=site, invite_code="A011CD")

    assert look_up(invite_code="aOl-icd").json()["slug"] == site.slug


def test_a_result_holds_no_private_field(site):
    GuestFactory(site=site, name="Davi Rocha", email="davi@example.com")

    result = look_up(slug=site.slug, name="Davi Rocha").json()

    assert result.keys() == {"slug", "name", "seats", "is_rsvp_open", "token"}


def test_a_guest_of_a_draft_is_not_found(db):
    guest = GuestFactory(site=SiteFactory())

    assert look_up(invite_code=guest.invite_code).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_simultaneous_failures_stop_at_the_limit(time_machine):
    time_machine.move_to("2031-01-01T12:01Z")
    for _ in range(CODE_FAILURE_LIMIT.max_count - 2):
        look_up(invite_code="ZZZZZZ")

    responses = run_concurrently(*[partial(look_up, invite_code="ZZZZZZ")] * 5)

    assert sorted(response.status_code for response in responses) == [404, 404, 429, 429, 429]


def test_past_the_limit_a_right_code_is_refused_too(site, time_machine):
    time_machine.move_to("2031-01-01T12:01Z")
    guest = GuestFactory(site=site)
    for _ in range(CODE_FAILURE_LIMIT.max_count):
        look_up(invite_code="ZZZZZZ")

    assert look_up(invite_code=guest.invite_code).json()["code"] == "too_many_lookups"


def test_successful_look_ups_from_one_address_are_not_throttled(site):
    guest = GuestFactory(site=site)

    responses = [look_up(invite_code=guest.invite_code) for _ in range(CODE_FAILURE_LIMIT.max_count + 5)]

    assert {response.status_code for response in responses} == {200}
