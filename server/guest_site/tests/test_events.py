from datetime import UTC, datetime

import pytest
from icalendar import Calendar

from guest_site.map_tiles import build_tile_grid
from guest_site.tests.helpers import open_page
from sites.tests.factories import EventFactory

TILE_PATH = "/tiles/{z}/{x}/{y}.png"


def read_calendar_events(response):
    return Calendar.from_ical(response.content).walk("VEVENT")


def test_an_event_shows_in_the_time_zone_of_the_site(browser, site):
    assert ">17:00<" in open_page(browser, site).text


def test_the_date_of_a_late_event_is_the_local_date(anonymous_client, site):
    site.events.update(starts_at=datetime(2040, 6, 10, 1, tzinfo=UTC))

    event = anonymous_client.get(f"/api/guest/sites/{site.slug}").json()["sections"]["events"]["items"][0]

    assert (event["date_text"], event["time_text"]) == ("Sábado, 9 de junho de 2040", "22:00")


def test_the_calendar_file_keeps_the_local_time_and_defines_its_zone(browser, site):
    text = open_page(browser, site, "/events.ics").text

    assert f"DTSTART;TZID=America/Recife:{site.wedding_date:%Y%m%d}T170000" in text
    assert "TZOFFSETTO:-0300" in text


def test_the_calendar_file_of_one_event_holds_only_that_event(browser, site):
    party = EventFactory(site=site, name="Festa")

    events = read_calendar_events(open_page(browser, site, f"/events/{party.id}.ics"))

    assert [event["summary"] for event in events] == ["Festa · Ana e Leo"]


def test_the_event_of_another_site_has_no_calendar_file_here(browser, site):
    assert open_page(browser, site, f"/events/{EventFactory().id}.ics").status_code == 404


def test_calendar_syntax_in_a_venue_stays_text(browser, site):
    site.events.update(venue="Casa; A\nEND:VEVENT", address="Rua B, 1")

    events = read_calendar_events(open_page(browser, site, "/events.ics"))

    assert [event["location"] for event in events] == ["Casa; A\nEND:VEVENT, Rua B, 1"]


@pytest.mark.parametrize(
    ("pin", "expected"),
    [({"lat": -8.04, "lng": -34.9}, "destination=-8.04%2C-34.9"), ({}, "destination=Capela+dos+Manguinhos%2C+Av.")],
)
def test_directions_lead_to_the_pin_or_else_to_the_address(browser, site, pin, expected):
    site.events.update(name="Cerimônia", **pin)

    assert expected in open_page(browser, site).text


def test_there_is_no_map_without_tiles(browser, site):
    site.events.update(lat=-8.04, lng=-34.9)

    assert 'class="map"' not in open_page(browser, site).text


def test_the_map_uses_the_tiles_of_the_operator(browser, site, settings):
    settings.MAP_TILE_PATH = TILE_PATH
    site.events.update(lat=-8.04, lng=-34.9)

    assert 'src="/tiles/16/26414/34236.png"' in open_page(browser, site).text


def test_the_pin_at_the_origin_is_at_the_corner_of_the_four_central_tiles():
    grid = build_tile_grid(0, 0, "{x}/{y}")

    assert grid.rows == [["32767/32767", "32768/32767"], ["32767/32768", "32768/32768"]]
    assert (grid.pin_x, grid.pin_y) == (256, 256)
