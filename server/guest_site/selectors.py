from collections.abc import Mapping
from datetime import datetime, time
from functools import cache, lru_cache
from typing import Any
from zoneinfo import ZoneInfo

from django.conf import settings

from cards.links import get_link_preview_path
from core.compiled_queries import CompiledQuery, compile_query
from guest_site.hero import build_hero_content, get_hero_target
from guest_site.sections.events import format_weekday_date
from guest_site.sections.registry import SECTIONS
from guest_site.serializers import PublicSiteSerializer
from guest_site.site_state import SiteState
from guests.models import Guest
from layouts.content import join_names
from layouts.presentation import build_presentation
from sites.links import get_site_url
from sites.models import Site
from sites.selectors import get_effective_layout, get_local_date

CACHED_SITE_COUNT = 128
INVITATION_COLUMNS = ("site_id", "name", "seats", "rsvp", "seats_confirmed")

PublicDocument = dict[str, Any]


@lru_cache(maxsize=CACHED_SITE_COUNT)
def get_public_document(state: SiteState) -> PublicDocument:
    """Return what the web pages and the app show. Requests share the result, so callers must not mutate it."""
    site = Site.objects.select_related("cover_photo").get(id=state.site_id)
    content = {
        "slug": site.slug,
        "url": get_site_url(site),
        "partner_a": site.partner_a,
        "partner_b": site.partner_b,
        "couple_names": join_names(site.locale, site.partner_a, site.partner_b),
        "wedding_date": site.wedding_date,
        "wedding_date_text": format_weekday_date(site, site.wedding_date),
        "days_until_wedding": (site.wedding_date - get_local_date(site.time_zone)).days,
        "countdown_ends_at": get_countdown_end(site),
        "city": site.city,
        "locale": site.locale,
        "time_zone": site.time_zone,
        "country_code": site.country_code,
        "currency_code": site.currency_code,
        "support_phone": settings.SUPPORT_PHONE,
        "cover_photo": site.cover_photo,
        "presentation": build_presentation(
            get_effective_layout(site), build_hero_content(site), has_cover=site.cover_photo is not None
        ),
        "hero_target": get_hero_target(site),
        "link_preview_url": get_link_preview_path(site),
        "sections": {section.name: section.get_content(site) for section in SECTIONS},
    }
    # `.data` would keep a reference to the serializer in the cache.
    return PublicSiteSerializer().to_representation(content)


def get_countdown_end(site: Site) -> datetime:
    """Return the start of the first event on the wedding day, or that day's local midnight if it has none."""
    day_start = datetime.combine(site.wedding_date, time.min, ZoneInfo(site.time_zone))
    day_end = datetime.combine(site.wedding_date, time.max, ZoneInfo(site.time_zone))
    first_event = site.events.filter(starts_at__range=(day_start, day_end)).first()
    return first_event.starts_at if first_event else day_start


def find_invitation(state: SiteState, link_token: str) -> Mapping[str, Any] | None:
    row = compile_invitation_query().fetch_row(link_token)
    invitation = dict(zip(INVITATION_COLUMNS, row, strict=True)) if row else None
    return invitation if invitation and invitation["site_id"] == state.site_id else None


@cache
def compile_invitation_query() -> CompiledQuery:
    return compile_query(Guest.objects.filter(link_token="placeholder").values_list(*INVITATION_COLUMNS))
