import json
from io import BytesIO
from typing import Any

import resvg_py
from django.conf import settings
from django.core.management.base import BaseCommand
from PIL import Image

from catalog.selectors import list_picture_ids

ICON_SET_PATH = settings.BASE_DIR.parent / "node_modules/@iconify-json/fluent-emoji/icons.json"
OUTPUT_DIRECTORY = settings.BASE_DIR / "catalog/static/catalog/pictures"
PICTURE_SIZE = 224


class Command(BaseCommand):
    help = "Rasterize the Fluent Emoji that the catalogue names, and delete the pictures that it no longer names."

    def handle(self, *args: Any, **options: Any) -> None:
        icon_set = json.loads(ICON_SET_PATH.read_bytes())
        for picture_path in OUTPUT_DIRECTORY.glob("*.webp"):
            picture_path.unlink()
        for picture_id in list_picture_ids():
            svg = (
                f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {icon_set["width"]} {icon_set["height"]}">'
                f"{icon_set['icons'][picture_id]['body']}</svg>"
            )
            png = resvg_py.svg_to_bytes(svg_string=svg, width=PICTURE_SIZE, height=PICTURE_SIZE, skip_system_fonts=True)
            Image.open(BytesIO(png)).save(OUTPUT_DIRECTORY / f"{picture_id}.webp", quality=80, alpha_quality=80)
