"""A custom domain is proved by DNS alone. The server never connects to it."""

import secrets
from contextlib import suppress
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.db import IntegrityError, transaction
from django.utils import timezone

from core.errors import ConflictError, InvalidInputError
from core.models import update_instance
from core.rate_limits import RateLimit, consume_rate_limit
from domains.resolver import create_resolver
from domains.selectors import list_missing_record_types
from notifications.live_updates import Topic
from sites.models import DomainStatus, Site
from sites.selectors import get_domain_status
from sites.services.editing import lock_site, publish_content_change

CHECKS_PER_SITE = RateLimit("domain_checks_per_site", 30, timedelta(hours=1))


@transaction.atomic
def request_domain(*, site: Site, domain: str) -> Site:
    """Start a claim, or restart its 72 hours. A restart keeps the token, since the couple may have published it."""
    if f".{domain}".endswith(f".{settings.PUBLIC_HOSTNAME}"):
        raise InvalidInputError("domain_invalid", f"domain {domain!r} belongs to the service.", field="domain")
    lock_site(site)
    is_same_claim = domain == site.custom_domain
    if is_same_claim and site.domain_status == DomainStatus.ACTIVE:
        return site
    token = site.domain_token if is_same_claim else f"convidalia-{secrets.token_hex(16)}"
    save_domain(
        site, DomainStatus.PENDING, custom_domain=domain, domain_token=token, domain_requested_at=timezone.now()
    )
    return site


@transaction.atomic
def remove_domain(*, site: Site) -> None:
    lock_site(site)
    save_domain(site, DomainStatus.NONE, custom_domain="", domain_token="", domain_requested_at=None)


def check_domain_now(*, site: Site) -> list[str]:
    if get_domain_status(site) != DomainStatus.PENDING:
        raise ConflictError("domain_not_pending", f"Site {site.id} has no pending domain.")
    consume_rate_limit(CHECKS_PER_SITE, site.id)
    return verify_domain(site)


def check_pending_domains() -> None:
    for site in Site.objects.filter(domain_status=DomainStatus.PENDING):
        if get_domain_status(site) == DomainStatus.FAILED:
            record_failure(site)
        else:
            with suppress(ConflictError):
                verify_domain(site)


def verify_domain(site: Site) -> list[str]:
    """Activate the domain if its DNS records exist, and return the types of those that are missing."""
    checked_token = site.domain_token
    # The queries run before the lock is taken, because they can take seconds.
    if missing_record_types := list_missing_record_types(site, create_resolver()):
        return missing_record_types
    try:
        with transaction.atomic():
            lock_site(site)
            if site.domain_token == checked_token:
                save_domain(site, DomainStatus.ACTIVE)
    except IntegrityError as error:
        raise ConflictError("domain_taken", f"Another site has {site.custom_domain!r} active.") from error
    return []


@transaction.atomic
def record_failure(site: Site) -> None:
    lock_site(site)
    if get_domain_status(site) == DomainStatus.FAILED:
        save_domain(site, DomainStatus.FAILED)


def save_domain(site: Site, status: DomainStatus, **changes: Any) -> None:
    update_instance(site, {"domain_status": status, **changes})
    publish_content_change(site_id=site.id, topic=Topic.SITE)
