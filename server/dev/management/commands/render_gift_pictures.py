import json
from io import BytesIO
from typing import Any

import resvg_py
from django.conf import settings
from django.core.management.base import BaseCommand
from PIL import Image

from catalog.selectors import list_picture_ids

ICON_SET_PATH = settings.BASE_DIR.parent / "node_modules/@iconify-json/fluent-emoji/icons.json"
DRAWING_DIRECTORY = settings.BASE_DIR / "dev/gift_pictures"
OUTPUT_DIRECTORY = settings.BASE_DIR / "catalog/static/catalog/pictures"
PICTURE_SIZE = 224
# Gives each flat shape of a drawing the inner shadow and highlight of a Fluent Emoji.
SHADING_MARKUP = """
<style>svg > * { filter: url(#shading) }</style>
<filter id="shading" filterUnits="userSpaceOnUse" x="0" y="0" width="32" height="32" color-interpolation-filters="sRGB">
  <feGaussianBlur in="SourceAlpha" stdDeviation="0.6" result="blur"/>
  <feOffset in="blur" dx="0.6" dy="-0.6" result="raised"/>
  <feFlood flood-color="#3B1F5E" flood-opacity="0.28"/>
  <feComposite in2="raised" operator="out"/>
  <feComposite in2="SourceGraphic" operator="atop" result="shadowed"/>
  <feOffset in="blur" dx="-0.5" dy="0.5" result="lowered"/>
  <feFlood flood-color="#FFFFFF" flood-opacity="0.3"/>
  <feComposite in2="lowered" operator="out"/>
  <feComposite in2="shadowed" operator="atop"/>
</filter>
"""


class Command(BaseCommand):
    help = "Rasterize the pictures that the catalogue names."

    def handle(self, *args: Any, **options: Any) -> None:
        icon_set = json.loads(ICON_SET_PATH.read_bytes())
        for picture_id in list_picture_ids():
            svg = build_svg(picture_id, icon_set)
            png = resvg_py.svg_to_bytes(svg_string=svg, width=PICTURE_SIZE, height=PICTURE_SIZE, skip_system_fonts=True)
            Image.open(BytesIO(png)).save(OUTPUT_DIRECTORY / f"{picture_id}.webp", quality=80, alpha_quality=80)


def build_svg(picture_id: str, icon_set: dict[str, Any]) -> str:
    """Return the project's drawing `picture_id` or, without one, the Fluent Emoji of that name."""
    drawing_path = DRAWING_DIRECTORY / f"{picture_id}.svg"
    if drawing_path.exists():
        return drawing_path.read_text().replace("</svg>", f"{SHADING_MARKUP}</svg>")
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {icon_set["width"]} {icon_set["height"]}">'
        f"{icon_set['icons'][picture_id]['body']}</svg>"
    )
