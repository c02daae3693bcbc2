from datetime import UTC, date, datetime, timedelta
from functools import partial

import pytest
import time_machine

from accounts.tests.factories import UserFactory
from audit.models import AuditEntry
from core.tests.clients import ApiClient
from core.tests.concurrency import run_concurrently
from guests.codes import issue_rsvp_token
from guests.services.rsvp import record_rsvp
from guests.tests.factories import GuestFactory

YES, NO = {"attending": True}, {"attending": False}


@pytest.fixture
def guest(site):
    return GuestFactory(site=site, seats=3, invite_code="AB12CD")


def post_rsvp(client, guest, seat_answers, **fields):
    credential = {} if "token" in fields else {"invite_code": guest.invite_code}
    body = {"slug": guest.site.slug, "seat_answers": seat_answers, **credential, **fields}
    return client.post("/api/guest/rsvp", body)


def get_guest(owner_client, guest):
    return owner_client.get(f"/api/sites/{guest.site_id}/guests/{guest.id}").json()


def get_answer(owner_client, guest):
    fields = get_guest(owner_client, guest)
    return fields["rsvp"], fields["seats_confirmed"], fields["rsvp_source"]


def test_yes_for_two_of_three_seats_has_the_source_site(guest, anonymous_client, owner_client):
    post_rsvp(anonymous_client, guest, [YES, YES, NO])

    assert get_answer(owner_client, guest) == ("yes", 2, "site")


def test_an_omitted_seat_is_not_attending(guest, anonymous_client):
    assert post_rsvp(anonymous_client, guest, [YES, YES]).json()["seats_confirmed"] == 2


def test_the_app_marks_its_answers(guest, anonymous_client, owner_client):
    post_rsvp(anonymous_client, guest, [NO, NO, NO], source="app")

    assert get_answer(owner_client, guest) == ("no", 0, "app")


def test_a_guest_cannot_claim_the_source_phone(guest, anonymous_client):
    assert post_rsvp(anonymous_client, guest, [YES], source="phone").status_code == 400


def test_more_answers_than_seats_are_refused(guest, anonymous_client):
    assert post_rsvp(anonymous_client, guest, [YES] * 4).json()["code"] == "too_many_seats"


def test_a_code_of_another_site_is_not_found(guest, anonymous_client):
    response = post_rsvp(anonymous_client, guest, [YES], invite_code=GuestFactory().invite_code)

    assert response.json()["code"] == "guest_not_found"


def test_a_later_answer_overwrites_and_both_stay_in_the_history(guest, anonymous_client, owner_client):
    answers_path = f"/api/sites/{guest.site_id}/guests/{guest.id}/answers"

    post_rsvp(anonymous_client, guest, [YES, YES, NO])
    owner_client.post(answers_path, {"seat_answers": [NO, NO, NO]})

    history = [(record["rsvp"], record["source"]) for record in owner_client.get(answers_path).json()["results"]]
    assert get_answer(owner_client, guest) == ("no", 0, "phone")
    assert history == [("no", "phone"), ("yes", "site")]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_retries_add_one_history_record(guest):
    responses = run_concurrently(*[partial(post_rsvp, ApiClient(), guest, [YES]) for _ in range(4)])

    assert [response.status_code for response in responses] == [200] * 4
    assert guest.rsvp_records.count() == 1


def test_each_companion_keeps_a_dietary_note(guest, anonymous_client, owner_client):
    answers = [{**YES, "dietary": "Vegana"}, {**YES, "name": "Rui", "dietary": "Sem glúten"}, NO]

    post_rsvp(anonymous_client, guest, answers)

    assert get_guest(owner_client, guest)["seat_answers"] == [
        {"name": "", "attending": True, "dietary": "Vegana"},
        {"name": "Rui", "attending": True, "dietary": "Sem glúten"},
        {"name": "", "attending": False, "dietary": ""},
    ]


def test_a_form_that_hid_a_companions_note_does_not_erase_it(guest, anonymous_client, owner_client):
    post_rsvp(anonymous_client, guest, [YES, {**YES, "dietary": "Sem glúten"}])

    post_rsvp(anonymous_client, guest, [YES, {**YES, "dietary": ""}, YES], token=issue_rsvp_token(guest.id))

    assert get_guest(owner_client, guest)["dietary"] == "Sem glúten"


def test_a_personal_link_can_clear_a_note(guest, anonymous_client, owner_client):
    post_rsvp(anonymous_client, guest, [{**YES, "dietary": "Vegana"}])

    post_rsvp(anonymous_client, guest, [{**YES, "dietary": ""}], token=guest.link_token)

    assert get_guest(owner_client, guest)["dietary"] == ""


def test_an_rsvp_token_expires_after_an_hour(guest, anonymous_client):
    token = issue_rsvp_token(guest.id)

    with time_machine.travel(timedelta(minutes=61)):
        response = post_rsvp(anonymous_client, guest, [YES], token=token)

    assert response.json()["code"] == "rsvp_token_expired"


def test_a_link_sent_in_march_works_in_may(anonymous_client):
    with time_machine.travel(datetime(2031, 3, 1, tzinfo=UTC)):
        guest = GuestFactory(site__wedding_date=date(2031, 9, 20))

    with time_machine.travel(datetime(2031, 5, 30, tzinfo=UTC)):
        response = post_rsvp(anonymous_client, guest, [YES], token=guest.link_token)

    assert response.json()["rsvp"] == "yes"


@pytest.mark.parametrize(
    ("local_time", "expected_status"),
    [("2031-09-19T22:30-03:00", 200), ("2031-09-19T23:59:59-03:00", 200), ("2031-09-20T00:00-03:00", 409)],
)
def test_rsvp_closes_at_midnight_in_the_sites_time_zone(anonymous_client, local_time, expected_status):
    guest = GuestFactory(site__wedding_date=date(2031, 9, 20))

    with time_machine.travel(datetime.fromisoformat(local_time).astimezone(UTC)):
        response = post_rsvp(anonymous_client, guest, [YES])

    assert response.status_code == expected_status


def test_staff_record_an_answer_after_the_cutoff_with_an_audit_entry(db):
    guest = GuestFactory(site__wedding_date=date(2020, 1, 1))

    record_rsvp(guest=guest, seat_answers=[NO], actor=UserFactory(role="staff"))

    guest.refresh_from_db()
    assert (guest.rsvp, guest.rsvp_source) == ("no", "phone")
    assert AuditEntry.objects.get(site_id=guest.site_id).action == "rsvp_recorded"


def test_an_rsvp_takes_one_read_and_one_write(guest, anonymous_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        post_rsvp(anonymous_client, guest, [YES], token=guest.link_token)


def test_a_personal_link_shows_the_current_answer(guest, anonymous_client):
    post_rsvp(anonymous_client, guest, [{**YES, "dietary": "Vegana"}])

    invitation = anonymous_client.get(f"/api/guest/invitations/{guest.link_token}").json()

    assert (invitation["name"], invitation["seat_answers"][0]["dietary"]) == ("Conceição Araújo", "Vegana")


def test_an_rsvp_token_does_not_open_the_personal_invitation(guest, anonymous_client):
    assert anonymous_client.get(f"/api/guest/invitations/{issue_rsvp_token(guest.id)}").status_code == 404
