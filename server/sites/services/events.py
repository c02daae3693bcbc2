from typing import Any

from accounts.models import User
from core.errors import ConflictError, InvalidInputError
from core.models import update_instance
from notifications.live_updates import Topic
from sites.models import Event, Site, SiteStatus
from sites.services.editing import edit_site

MAX_EVENT_COUNT = 10


def create_event(*, site: Site, actor: User, fields: dict[str, Any]) -> Event:
    require_valid_pin(fields)
    with edit_site(site=site, actor=actor, topic=Topic.EVENTS, action="event_created", subject=fields["name"]):
        if site.events.count() >= MAX_EVENT_COUNT:
            raise ConflictError("event_limit_reached", f"A site holds at most {MAX_EVENT_COUNT} events.")
        return site.events.create(**fields)


def update_event(*, event: Event, actor: User, changes: dict[str, Any]) -> Event:
    require_valid_pin(changes)
    with edit_site(site=event.site, actor=actor, topic=Topic.EVENTS, action="event_updated", subject=event.name):
        update_instance(event, changes)
    return event


def delete_event(*, event: Event, actor: User) -> None:
    site = event.site
    with edit_site(site=site, actor=actor, topic=Topic.EVENTS, action="event_deleted", subject=event.name):
        event.delete()
        if site.status == SiteStatus.PUBLISHED and not site.events.exists():
            raise ConflictError("last_event", "A published site needs at least one event.")


def require_valid_pin(fields: dict[str, Any]) -> None:
    lat, lng = fields.get("lat"), fields.get("lng")
    is_incomplete = ("lat" in fields) != ("lng" in fields) or (lat is None) != (lng is None)
    if is_incomplete or (lat, lng) == (0, 0):
        raise InvalidInputError(
            "pin_invalid", f"lat={lat} and lng={lng} must come together, and not as 0,0.", field="lat"
        )
