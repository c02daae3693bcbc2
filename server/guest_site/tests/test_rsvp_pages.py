import re
from datetime import time, timedelta

import pytest
import time_machine
from django.utils import timezone

from guest_site.tests.helpers import open_page, submit_form, travel_to
from guests.codes import issue_rsvp_token
from guests.services.lookup import SITE_CODE_FAILURE_LIMIT
from guests.tests.factories import GuestFactory

CLOSED = "Confirmações encerradas"
TWO_OF_THREE = {"attending-0": "yes", "attending-1": "yes", "attending-2": "no"}


@pytest.fixture
def guest(site):
    return GuestFactory(site=site, name="Davi Luís Rocha", seats=3, invite_code="AB12CD")


def submit_answer(browser, guest, data, token=None):
    response = submit_form(browser, guest.site, f"/rsvp/{token or guest.link_token}", data)
    guest.refresh_from_db()
    return response


@pytest.mark.parametrize("data", [{"name": "davi rocha"}, {"invite_code": "abl2 cd"}])
def test_a_lookup_leads_to_the_form_of_the_invitation(browser, site, guest, data):
    redirect = submit_form(browser, site, "/rsvp", data)

    assert "Olá, Davi Luís Rocha!" in open_page(browser, site, redirect.url).text


def test_an_unknown_name_stays_in_the_field_beside_its_error(browser, site, guest):
    response = submit_form(browser, site, "/rsvp", {"name": "Maria Souza"})

    assert "Não encontramos esse nome" in response.text
    assert 'value="Maria Souza"' in response.text


def test_namesakes_are_asked_for_their_code(browser, site, guest):
    GuestFactory(site=site, name=guest.name)

    response = submit_form(browser, site, "/rsvp", {"name": guest.name})

    assert "mais de um convite" in response.text
    assert '<details class="disclosure" open>' in response.text


def test_the_code_of_another_wedding_is_not_found(browser, site):
    response = submit_form(browser, site, "/rsvp", {"invite_code": GuestFactory().invite_code})

    assert "Não encontramos esse código" in response.text


@time_machine.travel(timezone.now(), tick=False)
def test_too_many_wrong_codes_pause_the_lookup(browser, site, guest):
    for _ in range(SITE_CODE_FAILURE_LIMIT.max_count):
        submit_form(browser, site, "/rsvp", {"invite_code": "ZZZZZZ"})

    response = submit_form(browser, site, "/rsvp", {"invite_code": guest.invite_code})

    assert response.status_code == 429
    assert "muitas tentativas" in response.text


@pytest.mark.parametrize("data", [{}, {"name": "a\x00b"}, {"name": "x" * 500}, {"invite_code": ""}])
def test_a_malformed_lookup_shows_the_form_again(browser, site, data):
    response = submit_form(browser, site, "/rsvp", data)

    assert response.status_code == 400
    assert "Não encontramos" in response.text


def test_an_answer_records_the_seats_and_the_source_site(browser, guest):
    submit_answer(browser, guest, TWO_OF_THREE)

    assert (guest.rsvp, guest.seats_confirmed, guest.rsvp_source) == ("yes", 2, "site")


def test_an_answer_records_the_name_and_dietary_note_of_a_companion(browser, guest):
    submit_answer(browser, guest, {**TWO_OF_THREE, "name-1": "Bia", "dietary-1": "Sem glúten"})

    assert guest.seat_answers[1] == {"name": "Bia", "attending": True, "dietary": "Sem glúten"}


def test_the_confirmation_offers_the_calendar_file(browser, site, guest):
    confirmation = open_page(browser, site, submit_answer(browser, guest, TWO_OF_THREE).url)

    assert "2 lugares estão confirmados" in confirmation.text
    assert 'href="/events.ics"' in confirmation.text


@pytest.mark.parametrize(("value", "expected"), [("yes", ("yes", 3)), ("no", ("no", 0))])
def test_one_button_answers_for_everyone(browser, guest, value, expected):
    submit_answer(browser, guest, {"everyone": value})

    assert (guest.rsvp, guest.seats_confirmed) == expected


def test_an_unanswered_seat_is_refused_and_the_typed_text_is_kept(browser, guest):
    response = submit_answer(browser, guest, {"attending-0": "yes", "dietary-0": "Vegano"})

    assert guest.rsvp == "pending"
    assert "Marque se esta pessoa vai" in response.text
    assert 'value="Vegano"' in response.text


def test_a_personal_link_shows_the_saved_notes(browser, site, guest):
    submit_answer(browser, guest, {**TWO_OF_THREE, "dietary-0": "Vegano"})

    assert 'value="Vegano"' in open_page(browser, site, f"/rsvp/{guest.link_token}").text


def test_a_lookup_does_not_show_the_saved_notes(browser, site, guest):
    submit_answer(browser, guest, {**TWO_OF_THREE, "dietary-0": "Vegano"})

    page = open_page(browser, site, f"/rsvp/{issue_rsvp_token(guest.id)}")

    assert "Vegano" not in page.text
    assert guest.link_token not in page.text


def test_an_expired_lookup_returns_to_the_search(browser, guest):
    token = issue_rsvp_token(guest.id)

    with time_machine.travel(timezone.now() + timedelta(hours=2)):
        response = submit_answer(browser, guest, TWO_OF_THREE, token)

    assert "Busque seu convite de novo" in response.text


def submit_expired_form(browser, guest, data):
    with time_machine.travel(timezone.now() - timedelta(hours=2)):
        expired_token = issue_rsvp_token(guest.id)
    return submit_answer(browser, guest, data, expired_token)


def get_hidden_fields(response):
    return dict(re.findall(r'<input type="hidden" name="(.+?)" value="(.*?)">', response.text))


@pytest.mark.parametrize("credential", [{"name": "davi rocha"}, {"invite_code": "AB12CD"}])
def test_a_new_lookup_restores_the_answers_of_an_expired_form(browser, site, guest, credential):
    lookup_page = submit_expired_form(browser, guest, {**TWO_OF_THREE, "dietary-1": "Vegano"})

    form_page = submit_form(browser, site, "/rsvp", {**get_hidden_fields(lookup_page), **credential})

    assert 'value="Vegano" id="field-dietary-1"' in form_page.text
    assert re.findall(r'value="(yes|no)" required checked', form_page.text) == ["yes", "yes", "no"]


def test_a_failed_lookup_keeps_the_answers_of_an_expired_form(browser, site, guest):
    answers = {**TWO_OF_THREE, "dietary-1": "Vegano"}
    lookup_page = submit_expired_form(browser, guest, answers)

    response = submit_form(browser, site, "/rsvp", {**get_hidden_fields(lookup_page), "name": "Maria Souza"})

    assert get_hidden_fields(response) == answers


def test_an_answer_late_on_the_last_day_is_accepted(browser, site, guest):
    with travel_to(site, -1, time(23, 59)):
        submit_answer(browser, guest, TWO_OF_THREE)

    assert guest.rsvp == "yes"


def test_an_answer_on_the_wedding_day_is_refused(browser, site, guest):
    with travel_to(site, 0, time.min):
        response = submit_answer(browser, guest, TWO_OF_THREE)

    assert (response.status_code, guest.rsvp) == (409, "pending")
    assert CLOSED in response.text


def test_a_personal_link_greets_the_guest_by_name(browser, site, guest):
    page = open_page(browser, site, f"/i/{guest.link_token}")

    assert "Olá, Davi Luís Rocha!" in page.text
    assert "Guardamos 3 lugares" in page.text


def test_a_personal_link_shows_the_current_answer(browser, site, guest):
    open_page(browser, site, f"/i/{guest.link_token}")
    submit_answer(browser, guest, TWO_OF_THREE)

    assert "2 lugares estão confirmados" in open_page(browser, site, f"/i/{guest.link_token}").text


def test_a_personal_link_of_another_wedding_is_not_found(browser, site):
    assert open_page(browser, site, f"/i/{GuestFactory().link_token}").status_code == 404


def test_a_truncated_personal_link_offers_the_search(browser, site, guest):
    assert "Este link não abre nenhum convite" in open_page(browser, site, f"/i/{guest.link_token[:20]}").text


def test_the_support_phone_is_offered_when_configured(browser, site, settings):
    settings.SUPPORT_PHONE = "+55 81 4000-1234"

    assert 'href="tel:+55814000-1234"' in open_page(browser, site).text


def test_forms_under_the_path_address_stay_under_it(browser, site, guest):
    redirect = browser.post(f"/s/{site.slug}/rsvp", {"name": guest.name})

    assert redirect.url.startswith(f"/s/{site.slug}/rsvp/")
