"""The few columns that decide whether a cached guest page is current."""

from dataclasses import dataclass
from datetime import date, datetime
from functools import cache
from typing import Literal
from uuid import UUID

from django.utils import timezone

from core.compiled_queries import CompiledQuery, compile_query
from sites.models import DomainStatus, Site, SiteStatus
from sites.selectors import get_local_date

LookupField = Literal["slug", "slug_claims__slug", "custom_domain"]
STATE_COLUMNS = ("id", "slug", "status", "content_version", "domain_status", "purge_at", "premium_until", "time_zone")


@dataclass(frozen=True)
class SiteState:
    """The cache key of a site's pages. It changes with each edit, a lapse of premium and the site's local date."""

    site_id: UUID
    slug: str
    is_published: bool
    content_version: int
    has_active_domain: bool
    purge_at: datetime | None
    active_premium_until: datetime | None
    local_date: date


def find_state_by_slug(slug: str) -> SiteState | None:
    """Find the site that has, or once had, `slug`. The common case needs no join."""
    return query_site_state("slug", slug) or query_site_state("slug_claims__slug", slug)


def find_state_by_domain(domain: str) -> SiteState | None:
    return query_site_state("custom_domain", domain)


def query_site_state(lookup_field: LookupField, value: str) -> SiteState | None:
    row = compile_state_query(lookup_field).fetch_row(value)
    if row is None:
        return None

    site_id, slug, status, content_version, domain_status, purge_at, premium_until, time_zone = row
    return SiteState(
        site_id=site_id,
        slug=slug,
        is_published=status == SiteStatus.PUBLISHED,
        content_version=content_version,
        has_active_domain=domain_status == DomainStatus.ACTIVE,
        purge_at=purge_at,
        active_premium_until=premium_until if premium_until and premium_until >= timezone.now() else None,
        local_date=get_local_date(time_zone),
    )


@cache
def compile_state_query(lookup_field: LookupField) -> CompiledQuery:
    sites = Site.objects.filter(**{lookup_field: "placeholder"})
    if lookup_field == "custom_domain":
        sites = sites.filter(domain_status=DomainStatus.ACTIVE)
    return compile_query(sites.values_list(*STATE_COLUMNS))
