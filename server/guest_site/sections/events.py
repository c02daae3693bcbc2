from datetime import date
from typing import Any
from urllib.parse import urlencode
from zoneinfo import ZoneInfo

from babel.dates import format_date
from django.utils.text import capfirst
from rest_framework import serializers

from core.formatting import format_local_time, get_regional_locale
from guest_site.sections.section import Section
from sites.models import Event, Site


class PublicEventSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    starts_at = serializers.DateTimeField()
    date_text = serializers.CharField(help_text="In the site's time zone and locale.")
    time_text = serializers.CharField(help_text="In the site's time zone and locale.")
    venue = serializers.CharField()
    address = serializers.CharField()
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    google_maps_url = serializers.URLField()
    waze_url = serializers.URLField()


class EventsSectionSerializer(serializers.Serializer):
    items = PublicEventSerializer(many=True)


def get_events_content(site: Site) -> dict[str, Any] | None:
    items = [describe_event(site, event) for event in site.events.all()]
    return {"items": items} if items else None


def describe_event(site: Site, event: Event) -> dict[str, Any]:
    locale = get_regional_locale(site.locale, site.country_code)
    has_pin = event.lat is not None
    destination = f"{event.lat},{event.lng}" if has_pin else f"{event.venue}, {event.address}"
    return {
        "id": event.id,
        "name": event.name,
        "starts_at": event.starts_at,
        "date_text": format_weekday_date(site, event.starts_at.astimezone(ZoneInfo(site.time_zone)).date()),
        "time_text": format_local_time(event.starts_at, site.time_zone, locale),
        "venue": event.venue,
        "address": event.address,
        "lat": event.lat,
        "lng": event.lng,
        "google_maps_url": f"https://www.google.com/maps/dir/?{urlencode({'api': 1, 'destination': destination})}",
        "waze_url": f"https://waze.com/ul?{urlencode({'ll' if has_pin else 'q': destination, 'navigate': 'yes'})}",
    }


def format_weekday_date(site: Site, value: date) -> str:
    return str(capfirst(format_date(value, "full", locale=get_regional_locale(site.locale, site.country_code))))


EVENTS_SECTION = Section("events", get_events_content, EventsSectionSerializer)
