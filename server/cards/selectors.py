"""The text of each card."""

from dataclasses import dataclass, replace
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

from cards.models import CardKind
from core.formatting import format_local_time, format_long_date, get_regional_locale
from core.translations import translate
from guests.models import Guest
from guests.selectors import get_personal_url
from layouts.content import HeroContent
from sites.links import get_site_url
from sites.models import Site


@dataclass(frozen=True)
class Wording:
    headline: str
    message: str


@dataclass(frozen=True)
class ReplyStrip:
    """The footer of an invitation: the RSVP instructions, beside a QR code of `url`."""

    title: str
    lines: tuple[str, ...]
    url: str


def get_default_wording(site: Site, kind: str) -> Wording:
    return Wording(translate(site.locale, f"cards.{kind}.headline"), translate(site.locale, f"cards.{kind}.message"))


def get_wording(site: Site, kind: str) -> Wording:
    stored = site.card_wordings.filter(kind=kind).values("headline", "message").first()
    overrides = {name: text for name, text in (stored or {}).items() if isinstance(text, str)}
    return replace(get_default_wording(site, kind), **overrides)


def get_hero_content(site: Site) -> HeroContent:
    wedding_date = format_long_date(site.wedding_date, get_regional_locale(site.locale, site.country_code))
    eyebrow = translate(site.locale, "hero.eyebrow")
    return HeroContent(site.partner_a, site.partner_b, site.locale, eyebrow, details=(wedding_date, site.city))


def get_card_content(site: Site, kind: str) -> HeroContent:
    wording = get_wording(site, kind)
    content = replace(get_hero_content(site), eyebrow=wording.headline, message=wording.message, caption_scale=1.05)
    return replace(content, details=list_invitation_details(site)) if kind == CardKind.INVITATION else content


def list_invitation_details(site: Site) -> tuple[str, ...]:
    """Add the time and venue of the wedding day's first event, if there is one."""
    wedding_date, city = get_hero_content(site).details
    time_zone = ZoneInfo(site.time_zone)
    events = [event for event in site.events.all() if event.starts_at.astimezone(time_zone).date() == site.wedding_date]
    if not events:
        return wedding_date, city
    time = format_local_time(events[0].starts_at, site.time_zone, get_regional_locale(site.locale, site.country_code))
    return f"{wedding_date} · {time}", events[0].venue, city


def get_reply_strip(site: Site, guest: Guest | None) -> ReplyStrip:
    site_url = get_site_url(site)
    host = urlsplit(site_url).netloc
    if guest is None:
        title, hint = (translate(site.locale, f"cards.reply.{name}") for name in ("title", "hint"))
        return ReplyStrip(title, (hint, host), site_url)
    code_line = translate(site.locale, "cards.reply.code", count=guest.seats, code=guest.invite_code)
    address_line = translate(site.locale, "cards.reply.address", host=host)
    return ReplyStrip(guest.name, (code_line, address_line), get_personal_url(guest))
