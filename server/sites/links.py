"""The public addresses of a site."""

from datetime import timedelta
from urllib.parse import urlsplit

from django.conf import settings
from django.core.signing import BadSignature, TimestampSigner

from sites.models import DomainStatus, Site

PREVIEW_SALT = "site-preview"
PREVIEW_LIFETIME = timedelta(days=7)


def get_subdomain_url(site: Site) -> str:
    public_url = urlsplit(settings.PUBLIC_URL)
    return f"{public_url.scheme}://{site.slug}.{public_url.netloc}"


def get_site_url(site: Site) -> str:
    """The address to share: the custom domain while it is active, otherwise the subdomain."""
    return f"https://{site.custom_domain}" if site.domain_status == DomainStatus.ACTIVE else get_subdomain_url(site)


def get_preview_path(site: Site) -> str:
    """A path on the API's origin that shows the site even as a draft."""
    return f"/s/{site.slug}?preview={TimestampSigner(salt=PREVIEW_SALT).sign(str(site.id))}"


def is_preview_token_valid(site: Site, token: str) -> bool:
    try:
        return TimestampSigner(salt=PREVIEW_SALT).unsign(token, max_age=PREVIEW_LIFETIME) == str(site.id)
    except BadSignature:
        return False
