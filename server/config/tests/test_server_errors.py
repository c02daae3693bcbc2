import logging

import pytest
from django.db import IntegrityError, connection, transaction

from core.logs import RedactingFormatter
from guests.models import Guest
from guests.tests.factories import GuestFactory

pytestmark = pytest.mark.urls("config.urls")


def fail_query(*arguments):
    raise RuntimeError("internal detail")


@pytest.fixture
def guest(db):
    return GuestFactory()


@pytest.fixture
def read_log(caplog):
    return lambda: "\n".join(RedactingFormatter().format(record) for record in caplog.records)


def send_failing_request(client, path):
    client.raise_request_exception = False
    with connection.execute_wrapper(fail_query):
        return client.get(path)


def test_an_unexpected_api_error_has_the_common_shape(owner_client):
    response = send_failing_request(owner_client, "/api/me")

    assert (response.status_code, response.json()) == (
        500,
        {"code": "server_error", "detail": "The server failed to handle the request.", "field_errors": {}},
    )


def test_an_unexpected_error_on_a_guest_page_shows_a_page(browser, site):
    response = send_failing_request(browser, f"/s/{site.slug}")

    assert (response.status_code, response["Content-Type"]) == (500, "text/html; charset=utf-8")


def test_the_log_of_a_failed_request_omits_the_token_in_its_path(browser, guest, read_log):
    send_failing_request(browser, f"/s/{guest.site.slug}/i/{guest.link_token}")

    assert f"Internal Server Error: /s/{guest.site.slug}/i/[redacted]\n" in read_log()
    assert guest.link_token not in read_log()


def test_the_log_omits_a_query_string(read_log):
    logging.getLogger("gunicorn.error").error("Error handling request GET %s", "/api/payments?token=abc")

    assert read_log() == "Error handling request GET /api/payments[redacted]"


def test_the_log_names_a_violated_constraint_but_not_the_row(guest, read_log):
    with pytest.raises(IntegrityError) as raised, transaction.atomic():
        Guest.objects.update(seats=0, name="Ana\nLima")

    logging.getLogger("celery").error("Task raised %r", raised.value, exc_info=raised.value)

    assert "guest_seats_range" in read_log()
    assert guest.invite_code not in read_log()
