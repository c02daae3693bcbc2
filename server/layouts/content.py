import re
import unicodedata
from dataclasses import dataclass

from core.translations import translate

UNPRINTABLE_CATEGORIES = {"Cc", "Cs", "Cn"}
# A name that starts with the vowel /i/, such as Inés or Hilda. In Hierónides and Iago, "i" starts a diphthong.
INITIAL_I_PATTERN = re.compile(r"h?(í|i(?![aeoáéó]))", re.IGNORECASE)


@dataclass(frozen=True)
class HeroContent:
    """The text of a hero or a card. An empty part takes no space. `caption_scale` enlarges all but the names."""

    partner_a: str
    partner_b: str
    locale: str
    eyebrow: str = ""
    message: str = ""
    details: tuple[str, ...] = ()
    action_label: str = ""
    caption_scale: float = 1


def clean_text(text: str) -> str:
    """Compose accents, and replace line breaks and the characters that XML forbids with single spaces."""
    composed = unicodedata.normalize("NFC", text)
    characters = (" " if unicodedata.category(item) in UNPRINTABLE_CATEGORIES else item for item in composed)
    return " ".join("".join(characters).split())


def get_connector(locale: str, second_name: str) -> str:
    """Return the word between two names. Spanish replaces "y" with "e" before the vowel /i/."""
    if locale == "es" and INITIAL_I_PATTERN.match(clean_text(second_name)):
        return "e"
    return translate(locale, "hero.connector")


def join_names(locale: str, first_name: str, second_name: str) -> str:
    return f"{first_name} {get_connector(locale, second_name)} {second_name}"


def get_sample_content(locale: str) -> HeroContent:
    """The invented couple of thumbnails and contact sheets."""
    return HeroContent(
        partner_a=translate(locale, "hero.sample.partner_a"),
        partner_b=translate(locale, "hero.sample.partner_b"),
        locale=locale,
        eyebrow=translate(locale, "hero.eyebrow"),
        details=(translate(locale, "hero.sample.date"), translate(locale, "hero.sample.city")),
    )
