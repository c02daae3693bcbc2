"""The text of the hero before, on and after the wedding day."""

from dataclasses import replace

from cards.selectors import get_hero_content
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
    return replace(
        get_hero_content(site),
        eyebrow=translate(site.locale, eyebrow_key),
        action_label=translate(site.locale, action_key) if action_key else "",
    )
