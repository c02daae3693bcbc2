"""What the first screen says before, on and after the wedding day."""

from core.formatting import format_long_date, get_regional_locale
from core.translations import translate
from layouts.content import HeroContent
from sites.models import Site
from sites.selectors import get_local_date

# The text key of the eyebrow and of the button, by the section to which the button leads.
HERO_TEXT_KEYS = {
    "rsvp": ("hero.eyebrow", "hero.action"),
    "events": ("site.weddingDay.title", "site.weddingDay.action"),
    None: ("site.thankYou.eyebrow", None),
}


def get_hero_target(site: Site) -> str | None:
    today = get_local_date(site.time_zone)
    if today < site.wedding_date:
        return "rsvp"
    return "events" if today == site.wedding_date else None


def build_hero_content(site: Site) -> HeroContent:
    eyebrow_key, action_key = HERO_TEXT_KEYS[get_hero_target(site)]
    date_text = format_long_date(site.wedding_date, get_regional_locale(site.locale, site.country_code))
    return HeroContent(
        partner_a=site.partner_a,
        partner_b=site.partner_b,
        locale=site.locale,
        eyebrow=translate(site.locale, eyebrow_key),
        details=(date_text, site.city),
        action_label=translate(site.locale, action_key) if action_key else "",
    )
