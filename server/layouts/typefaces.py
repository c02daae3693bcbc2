"""The fonts that designs choose from. `manage.py build_fonts` writes their files from fonts/package.json."""

import unicodedata
import zlib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from fontTools.ttLib import TTFont

from layouts.definitions import Layout

FONT_DIRECTORY = Path(__file__).parent / "fonts"
# The web files hold this range. A browser loads the TTF only for a character outside it.
WEB_UNICODE_RANGE = "U+20-7E,U+A0-FF,U+2013-2014,U+2018-201D,U+2022,U+2026,U+20AC"
# The words between two names in every locale: "&", "e" and "y".
CONNECTOR_UNICODE_RANGE = "U+26,U+65,U+79"
FONT_CONTENT_TYPES = {"ttf": "font/ttf", "woff2": "font/woff2", "connector.woff2": "font/woff2"}
FALLBACK_ADVANCE = 0.6
LINE_BOX_HEIGHT = 1.6


@dataclass(frozen=True)
class Typeface:
    """`size_factor` evens out the apparent size of fonts with small or large letters."""

    id: str
    package: str
    source_name: str
    size_factor: float = 1
    is_script: bool = False

    @property
    def family(self) -> str:
        """The Open Font License reserves some names for unmodified files, so a subset has a name of its own."""
        return f"Layout{zlib.crc32(self.id.encode()):08X}"

    def get_path(self, extension: str) -> Path:
        return FONT_DIRECTORY / f"{self.id}.{extension}"


TYPEFACES = {
    typeface.id: typeface
    for typeface in [
        # Serif
        Typeface("cormorant", "cormorant-garamond", "500Medium", 1.05),
        Typeface("cormorant-italic", "cormorant-garamond", "500Medium_Italic", 1.1),
        Typeface("playfair", "playfair-display", "400Regular", 0.9),
        Typeface("playfair-italic", "playfair-display", "400Regular_Italic", 0.92),
        Typeface("fraunces", "fraunces", "600SemiBold", 0.88),
        Typeface("bodoni", "bodoni-moda", "400Regular", 0.88),
        Typeface("dm-serif", "dm-serif-display", "400Regular", 0.92),
        Typeface("young-serif", "young-serif", "400Regular", 0.85),
        Typeface("yeseva", "yeseva-one", "400Regular", 0.88),
        Typeface("cinzel", "cinzel", "400Regular", 0.8),
        Typeface("marcellus", "marcellus", "400Regular", 0.92),
        Typeface("gilda", "gilda-display", "400Regular", 0.92),
        # Sans serif
        Typeface("italiana", "italiana", "400Regular", 0.95),
        Typeface("josefin", "josefin-sans", "300Light", 0.88),
        Typeface("limelight", "limelight", "400Regular", 0.8),
        Typeface("londrina", "londrina-solid", "400Regular", 1),
        # Script
        Typeface("pinyon", "pinyon-script", "400Regular", 1.1, is_script=True),
        Typeface("great-vibes", "great-vibes", "400Regular", 1.1, is_script=True),
        Typeface("allura", "allura", "400Regular", 1.2, is_script=True),
        Typeface("parisienne", "parisienne", "400Regular", 1.05, is_script=True),
        Typeface("sacramento", "sacramento", "400Regular", 1.2, is_script=True),
        # Body text, each with a bold weight
        Typeface("jakarta", "plus-jakarta-sans", "400Regular", 0.85),
        Typeface("jakarta-bold", "plus-jakarta-sans", "600SemiBold", 0.85),
        Typeface("lora", "lora", "400Regular", 0.9),
        Typeface("lora-bold", "lora", "600SemiBold", 0.9),
        Typeface("jost", "jost", "400Regular", 0.9),
        Typeface("jost-bold", "jost", "500Medium", 0.9),
    ]
}


@cache
def load_advances(typeface_id: str) -> dict[str, float]:
    """Return the advance of each character, in em."""
    with TTFont(TYPEFACES[typeface_id].get_path("ttf"), lazy=True) as font:
        units_per_em, metrics = font["head"].unitsPerEm, font["hmtx"]
        return {chr(code): metrics[glyph][0] / units_per_em for code, glyph in font.getBestCmap().items()}


def measure_text(text: str, typeface_id: str, letter_spacing: float = 0) -> float:
    """Return the width of `text` in em, without kerning."""
    advances = load_advances(typeface_id)
    characters = unicodedata.normalize("NFC", text)
    return sum(advances.get(character, FALLBACK_ADVANCE) + letter_spacing for character in characters)


def list_layout_typefaces(layout: Layout) -> dict[str, Typeface]:
    """Return the typefaces of `layout` by their role."""
    typography = layout.design.typography
    return {
        "display": TYPEFACES[typography.display],
        "accent": TYPEFACES[typography.accent],
        "body": TYPEFACES[typography.body],
        "bold": TYPEFACES[f"{typography.body}-bold"],
    }
