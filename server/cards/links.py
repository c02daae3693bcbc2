"""Origin-relative paths of the rendered cards. Whoever holds a path can open it, so that e-mails can show it."""

from django.core.signing import BadSignature, Signer

from core.hashing import hash_values
from guests.models import Guest
from layouts.assets import get_asset_version
from layouts.definitions import Layout
from sites.models import Site
from sites.selectors import get_effective_layout

SIGNING_SALT = "card-images"


def get_card_path(site: Site, kind: str, extension: str = "jpg") -> str:
    """`kind` is a CardKind, and `extension` is "jpg" or "pdf"."""
    return f"/card-images/sites/{sign_value(str(site.id))}/{kind}.{extension}?v={get_card_version(site)}"


def get_personal_card_path(guest: Guest, extension: str = "jpg") -> str:
    """The invitation with the guest's name, code and QR."""
    version = get_card_version(guest.site, guest.name, guest.seats)
    return f"/card-images/guests/{guest.link_token}/invitation.{extension}?v={version}"


def get_link_preview_path(site: Site) -> str:
    """A JPEG of 1200 x 630 pixels, for og:image."""
    return f"/card-images/sites/{sign_value(str(site.id))}/link-preview.jpg?v={get_card_version(site)}"


def get_sample_card_path(site: Site, layout: Layout, kind: str) -> str:
    """A small image of the card in a layout that the couple may not have unlocked."""
    token = sign_value(str(site.id), f"{SIGNING_SALT}-{layout.id}")
    return f"/card-images/samples/{token}/{layout.id}/{kind}.jpg?v={get_card_version(site)}"


def get_card_version(site: Site, *values: object) -> str:
    return hash_values(get_asset_version(), site.content_version, get_effective_layout(site).id, *values)[:10]


def sign_value(value: str, salt: str = SIGNING_SALT) -> str:
    return Signer(salt=salt, sep=".").sign(value)


def read_site_id(token: str, sample_layout_id: str | None = None) -> str | None:
    salt = f"{SIGNING_SALT}-{sample_layout_id}" if sample_layout_id else SIGNING_SALT
    try:
        return Signer(salt=salt, sep=".").unsign(token)
    except BadSignature:
        return None
