from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import Role, User
from core.errors import NotFoundError
from core.formatting import format_money, get_regional_locale
from layouts.registry import DEFAULT_LAYOUT_ID, LAYOUTS, Layout
from sites.countries import CURRENCY_EXPONENTS
from sites.models import DomainStatus, Site, SiteStatus, SlugClaim
from sites.slugs import find_slug_format_error

DOMAIN_VERIFICATION_TIMEOUT = timedelta(hours=72)


def list_owned_sites(*, user: User) -> QuerySet[Site]:
    return Site.objects.filter(owners__user=user)


def list_editable_sites(*, user: User) -> QuerySet[Site]:
    """The sites whose content `user` may edit: their own or, for staff, those that grant assisted setup."""
    return Site.objects.filter(assist_granted=True) if user.role == Role.STAFF else list_owned_sites(user=user)


def list_owners(*, site: Site) -> QuerySet[User]:
    return User.objects.filter(ownership__site=site).order_by("-ownership__is_primary")


def get_published_site(*, slug: str) -> Site:
    """Return the published site that has, or once had, `slug`."""
    try:
        return Site.objects.get(slug_claims__slug=slug, status=SiteStatus.PUBLISHED)
    except Site.DoesNotExist as error:
        raise NotFoundError("site_not_found", "slug matches no published site.", field="slug") from error


def find_slug_error(*, slug: str, site_id: UUID | None = None) -> str | None:
    """Return the error code that keeps the site `site_id`, or a new site, from using `slug`."""
    if format_error := find_slug_format_error(slug):
        return format_error
    claim = SlugClaim.objects.filter(slug=slug).first()
    is_available = claim is None or (site_id is not None and claim.site_id == site_id)
    return None if is_available else "slug_taken"


def get_local_date(time_zone: str) -> date:
    return timezone.localdate(timezone=ZoneInfo(time_zone))


def is_rsvp_open(site: Site) -> bool:
    return get_local_date(site.time_zone) < site.wedding_date


def get_domain_status(site: Site) -> str:
    """A pending domain has failed after DOMAIN_VERIFICATION_TIMEOUT, whether or not the sweep has recorded that."""
    requested_at = site.domain_requested_at
    is_overdue = requested_at is not None and timezone.now() - requested_at >= DOMAIN_VERIFICATION_TIMEOUT
    return DomainStatus.FAILED if site.domain_status == DomainStatus.PENDING and is_overdue else site.domain_status


def has_premium(site: Site) -> bool:
    return site.premium_until is not None and site.premium_until >= timezone.now()


def is_layout_unlocked(site: Site, layout_id: str) -> bool:
    return not LAYOUTS[layout_id].premium or has_premium(site)


def get_effective_layout(site: Site) -> Layout:
    """The couple's choice, or the free default while their premium has lapsed."""
    return LAYOUTS[site.layout_id if is_layout_unlocked(site, site.layout_id) else DEFAULT_LAYOUT_ID]


def list_publish_blockers(site: Site) -> list[str]:
    blockers = []
    if not site.events.exists():
        blockers.append("event_required")
    if not is_layout_unlocked(site, site.layout_id):
        blockers.append("premium_required")
    return blockers


def format_site_money(site: Site, amount_cents: int, locale: str | None = None) -> str:
    regional_locale = get_regional_locale(locale or site.locale, site.country_code)
    return format_money(amount_cents, site.currency_code, CURRENCY_EXPONENTS[site.currency_code], regional_locale)
