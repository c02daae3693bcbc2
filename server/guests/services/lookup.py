"""Identifies a guest without an account. Call these outside a transaction: a rollback would undo the failure count."""

from datetime import timedelta

from core.rate_limits import RateLimit, limit_failed_reads, limit_failures
from guests.models import Guest
from guests.selectors import get_guest_by_code, get_guest_by_name
from sites.models import Site

# Only failures count, and 300 guests on a venue's address can each make one.
NAME_FAILURE_LIMIT = RateLimit("guest_name_lookup", 400, timedelta(minutes=15), "too_many_lookups")
SITE_CODE_FAILURE_LIMIT = RateLimit("guest_site_code_lookup", 400, timedelta(minutes=15), "too_many_lookups")
# A guess without a slug can match a guest of any site, so it is far more likely to succeed.
CODE_FAILURE_LIMIT = RateLimit("guest_code_lookup", 30, timedelta(minutes=15), "too_many_lookups")


def look_up_guest_by_code(*, invite_code: str, slug: str | None, client_address: str) -> Guest:
    with limit_failed_reads(SITE_CODE_FAILURE_LIMIT if slug else CODE_FAILURE_LIMIT, client_address):
        return get_guest_by_code(invite_code=invite_code, slug=slug)


def look_up_guest_by_name(*, site: Site, name: str, client_address: str) -> Guest:
    with limit_failures(NAME_FAILURE_LIMIT, client_address):
        return get_guest_by_name(site=site, name=name)
