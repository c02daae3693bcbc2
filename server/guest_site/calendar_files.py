from collections.abc import Sequence
from datetime import date, datetime, timedelta
from functools import lru_cache
from typing import Any
from zoneinfo import ZoneInfo

from django.utils import timezone
from icalendar import Calendar, Event, Timezone

from guest_site.selectors import PublicDocument

# Events have no end time, and calendars draw an entry without one as a line.
EVENT_DURATION = timedelta(hours=2)
TIME_ZONE_MARGIN = timedelta(days=2)


def build_calendar_file(document: PublicDocument, events: Sequence[dict[str, Any]]) -> bytes:
    """Return `events`, items of the document's events section, as iCalendar with times in the site's time zone."""
    calendar = Calendar(prodid="-//Convidalia//Wedding//EN", version="2.0")
    for event in events:
        calendar.add_component(build_calendar_event(document, event))

    start_dates = [datetime.fromisoformat(event["starts_at"]).date() for event in events]
    calendar.subcomponents.insert(0, get_time_zone_component(document["time_zone"], min(start_dates), max(start_dates)))
    return bytes(calendar.to_ical())


@lru_cache(maxsize=256)
def get_time_zone_component(time_zone: str, first_date: date, last_date: date) -> Timezone:
    """icalendar finds the zone's transitions by search, which takes most of the time of a request."""
    return Timezone.from_tzid(
        time_zone, first_date=first_date - TIME_ZONE_MARGIN, last_date=last_date + TIME_ZONE_MARGIN
    )


def build_calendar_event(document: PublicDocument, event: dict[str, Any]) -> Event:
    starts_at = datetime.fromisoformat(event["starts_at"]).astimezone(ZoneInfo(document["time_zone"]))
    entry = Event()
    entry.add("uid", event["id"])
    entry.add("dtstamp", timezone.now())
    entry.add("dtstart", starts_at)
    entry.add("dtend", starts_at + EVENT_DURATION)
    entry.add("summary", f"{event['name']} · {document['couple_names']}")
    entry.add("location", f"{event['venue']}, {event['address']}")
    entry.add("url", document["url"])
    if event["lat"] is not None:
        entry.add("geo", (event["lat"], event["lng"]))
    return entry
