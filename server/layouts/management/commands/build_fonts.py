from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from fontTools import subset
from fontTools.ttLib import TTFont

from layouts.typefaces import (
    CONNECTOR_UNICODE_RANGE,
    FONT_DIRECTORY,
    LINE_BOX_HEIGHT,
    TYPEFACES,
    WEB_UNICODE_RANGE,
    Typeface,
)

PACKAGE_DIRECTORY = FONT_DIRECTORY / "node_modules" / "@expo-google-fonts"
# Latin Extended-A, and the nasal vowels of Guaraní.
FULL_UNICODE_RANGE = f"{WEB_UNICODE_RANGE},U+100-17F,U+2BC,U+303,U+1EBC-1EBD,U+1EF8-1EF9"
FAMILY_NAME_IDS = (1, 3, 4, 6)
STYLE_NAME_ID = 2
LEGAL_NAME_IDS = (0, 13, 14)
REGULAR_STYLE_BIT = 1 << 6


class Command(BaseCommand):
    help = "Write the subset fonts and their licences. Run `npm ci` in layouts/fonts first."

    def handle(self, *args: Any, **options: Any) -> None:
        if not PACKAGE_DIRECTORY.is_dir():
            raise CommandError(f"{PACKAGE_DIRECTORY} is missing. Run `npm ci` in {FONT_DIRECTORY}.")
        (FONT_DIRECTORY / "licenses").mkdir(exist_ok=True)
        for typeface in TYPEFACES.values():
            write_subset(typeface, FULL_UNICODE_RANGE, "ttf")
            write_subset(typeface, WEB_UNICODE_RANGE, "woff2")
            write_subset(typeface, CONNECTOR_UNICODE_RANGE, "connector.woff2")
            license_text = (PACKAGE_DIRECTORY / typeface.package / "LICENSE_FONT").read_bytes()
            (FONT_DIRECTORY / "licenses" / f"{typeface.package}.txt").write_bytes(license_text)


def get_source_path(typeface: Typeface) -> Path:
    return next((PACKAGE_DIRECTORY / typeface.package / typeface.source_name).glob("*.ttf"))


def write_subset(typeface: Typeface, unicode_range: str, extension: str) -> None:
    font = TTFont(get_source_path(typeface), recalcTimestamp=False)
    center_capitals(font)
    options = subset.Options(
        hinting=False, layout_features=["kern", "liga", "calt", "ccmp", "mark", "lnum"], name_IDs=LEGAL_NAME_IDS
    )
    options.drop_tables += ["STAT"]
    subsetter = subset.Subsetter(options)
    subsetter.populate(unicodes=subset.parse_unicodes(unicode_range))
    subsetter.subset(font)
    rename_font(font, typeface.family)
    font.flavor = "woff2" if extension.endswith("woff2") else None
    font.save(typeface.get_path(extension))


def rename_font(font: TTFont, family: str) -> None:
    """Make the font the regular style of its own family, so that every renderer selects it by name alone."""
    for name_id in FAMILY_NAME_IDS:
        font["name"].setName(family, name_id, 3, 1, 0x409)
    font["name"].setName("Regular", STYLE_NAME_ID, 3, 1, 0x409)
    font["OS/2"].usWeightClass = 400
    font["OS/2"].fsSelection = REGULAR_STYLE_BIT
    font["head"].macStyle = 0
    font["post"].italicAngle = 0


def center_capitals(font: TTFont) -> None:
    """Give every font the same line box, centred on its capitals, so that all renderers agree on the baseline."""
    cap_height = font["glyf"][font.getBestCmap()[ord("H")]].yMax
    line_height = round(LINE_BOX_HEIGHT * font["head"].unitsPerEm)
    ascent = (line_height + cap_height) // 2
    descent = line_height - ascent
    header, metrics = font["hhea"], font["OS/2"]
    header.ascent = metrics.sTypoAscender = metrics.usWinAscent = ascent
    header.descent = metrics.sTypoDescender = -descent
    metrics.usWinDescent = descent
    header.lineGap = metrics.sTypoLineGap = 0
