from datetime import datetime

import pytest
import time_machine


def get_status(client, brasilia_time):
    with time_machine.travel(datetime.fromisoformat(f"{brasilia_time}-03:00"), tick=False):
        return client.get("/api/support/status").json()


@pytest.mark.parametrize("brasilia_time", ["2027-01-11T08:00", "2027-01-15T22:59:59", "2027-01-16T14:59:59"])
def test_support_is_open_within_its_hours(anonymous_client, brasilia_time):
    status = get_status(anonymous_client, brasilia_time)

    assert (status["is_open"], status["opens_at"]) == (True, None)


@pytest.mark.parametrize(
    ("brasilia_time", "expected_opening"),
    [
        pytest.param("2027-01-10T10:00", "2027-01-11T11:00:00Z", id="sunday"),
        pytest.param("2027-01-11T07:59:59", "2027-01-11T11:00:00Z", id="monday before 8:00"),
        pytest.param("2027-01-11T23:00", "2027-01-12T11:00:00Z", id="monday at 23:00"),
        pytest.param("2027-01-15T23:00", "2027-01-16T12:00:00Z", id="friday at 23:00"),
        pytest.param("2027-01-16T15:00", "2027-01-18T11:00:00Z", id="saturday at 15:00"),
    ],
)
def test_closed_support_says_when_it_opens(anonymous_client, brasilia_time, expected_opening):
    status = get_status(anonymous_client, brasilia_time)

    assert (status["is_open"], status["opens_at"]) == (False, expected_opening)


def test_only_configured_contacts_are_listed(anonymous_client, settings):
    settings.SUPPORT_PHONE = settings.SUPPORT_EMAIL = settings.SUPPORT_INSTAGRAM_URL = ""
    settings.SUPPORT_WHATSAPP = "+55 11 95550-0100"

    contacts = anonymous_client.get("/api/support/status").json()["contacts"]

    assert contacts == [{"kind": "whatsapp", "label": "+55 11 95550-0100", "url": "https://wa.me/5511955500100"}]
