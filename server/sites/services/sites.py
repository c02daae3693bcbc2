from datetime import date
from typing import Any
from zoneinfo import ZoneInfo

from django.db import transaction

from accounts.models import Role, User
from core.errors import ConflictError, ForbiddenError, InvalidInputError
from core.models import update_instance
from layouts.registry import LAYOUTS
from notifications.live_updates import Topic, broadcast_change, get_user_group
from sites.countries import COUNTRIES
from sites.models import Site, SiteOwner, SiteStatus, SlugClaim
from sites.selectors import get_local_date, is_layout_unlocked, list_publish_blockers
from sites.services.editing import edit_site, notify_owners
from sites.signals import currency_changed
from sites.slugs import find_slug_format_error


@transaction.atomic
def create_site(*, owner: User, fields: dict[str, Any]) -> Site:
    if owner.role != Role.COUPLE:
        raise ForbiddenError("permission_denied", "A staff account cannot own a site.")
    if owner.purge_at:
        raise ConflictError("deletion_pending", f"User {owner.id} is scheduled for deletion.")
    site = Site(**{**get_country_defaults(fields["country_code"]), **fields})
    require_upcoming_date(site.wedding_date, site.time_zone)
    claim_slug(site, site.slug)
    site.save()

    _, is_first_site = SiteOwner.objects.get_or_create(user=owner, defaults={"site": site, "is_primary": True})
    if not is_first_site:
        raise ConflictError("site_already_owned", f"User {owner.id} already owns a site.")
    broadcast_change(get_user_group(owner.id), Topic.ACCOUNT)
    return site


def update_site(*, site: Site, actor: User, changes: dict[str, Any]) -> Site:
    with edit_site(site=site, actor=actor, topic=Topic.SITE, action="site_updated"):
        changes = {name: value for name, value in changes.items() if value != getattr(site, name)}
        if "wedding_date" in changes:
            require_upcoming_date(changes["wedding_date"], changes.get("time_zone", site.time_zone))
        if changes.keys() & {"country_code", "currency_code"} and site.is_currency_locked:
            raise ConflictError("currency_locked", "The country and currency are fixed since the first payment.")
        if "slug" in changes:
            claim_slug(site, changes["slug"])
            site.slug_claims.filter(slug=site.slug, was_published=False).delete()
        if "time_zone" in changes:
            move_events_to_time_zone(site, changes["time_zone"])
        previous_currency_code = site.currency_code
        update_instance(site, changes)
        if site.currency_code != previous_currency_code:
            currency_changed.send(sender=Site, site=site, previous_currency_code=previous_currency_code)
    return site


def choose_layout(*, site: Site, actor: User, layout_id: str) -> Site:
    if layout_id not in LAYOUTS:
        raise InvalidInputError("layout_unknown", "layout_id matches no layout.", field="layout_id")
    with edit_site(site=site, actor=actor, topic=Topic.SITE, action="layout_chosen", subject=layout_id):
        if not is_layout_unlocked(site, layout_id):
            raise ConflictError("premium_required", f"Layout {layout_id} needs premium.", field="layout_id")
        update_instance(site, {"layout_id": layout_id})
    return site


def publish_site(*, site: Site, actor: User) -> Site:
    with edit_site(site=site, actor=actor, topic=Topic.SITE, action="site_published"):
        if blockers := list_publish_blockers(site):
            raise ConflictError(blockers[0], f"The site cannot be published: {', '.join(blockers)}.")
        site.slug_claims.filter(slug=site.slug).update(was_published=True)
        update_instance(site, {"status": SiteStatus.PUBLISHED})
    return site


def unpublish_site(*, site: Site, actor: User) -> Site:
    with edit_site(site=site, actor=actor, topic=Topic.SITE, action="site_unpublished"):
        update_instance(site, {"status": SiteStatus.DRAFT})
    return site


def get_country_defaults(country_code: str) -> dict[str, str]:
    country = COUNTRIES[country_code]
    return {"currency_code": country.currency_code, "time_zone": country.time_zones[0], "locale": country.locale}


def require_upcoming_date(wedding_date: date, time_zone: str) -> None:
    today = get_local_date(time_zone)
    if wedding_date < today:
        raise InvalidInputError("date_in_past", f"wedding_date {wedding_date} is before {today}.", field="wedding_date")


def claim_slug(site: Site, slug: str) -> None:
    """Reserve `slug` for `site`. The claim's primary key decides a race."""
    if error_code := find_slug_format_error(slug):
        raise InvalidInputError(error_code, f"slug {slug!r} is malformed or reserved.", field="slug")
    was_published = site.status == SiteStatus.PUBLISHED
    claim, _ = SlugClaim.objects.get_or_create(slug=slug, defaults={"site_id": site.id, "was_published": was_published})
    if claim.site_id != site.id:
        raise ConflictError("slug_taken", f"slug {slug!r} belongs to another site.", field="slug")


def move_events_to_time_zone(site: Site, time_zone: str) -> None:
    """Keep each event's wall-clock time: a 17:00 ceremony stays at 17:00 when the couple corrects the zone."""
    events = list(site.events.all())
    for event in events:
        event.starts_at = event.starts_at.astimezone(ZoneInfo(site.time_zone)).replace(tzinfo=ZoneInfo(time_zone))
    site.events.bulk_update(events, ["starts_at"])
    notify_owners(site_id=site.id, topic=Topic.EVENTS)
