from dataclasses import replace
from pathlib import Path
from typing import Any

import resvg_py
from django.conf import settings
from django.core.management.base import BaseCommand

from core.models import Locale
from layouts.content import HeroContent, get_sample_content
from layouts.geometry import get_canvas_units
from layouts.raster import rasterize_svg, render_hero_image
from layouts.registry import DEFAULT_LAYOUT_ID, LAYOUTS
from layouts.scene import build_scene
from layouts.svg import draw_scene, wrap_svg

OUTPUT_DIRECTORY = Path(settings.BASE_DIR).parent / "apps/mobile/assets"
NAVY, GOLD, IVORY = "#141B2D", "#D7A35D", "#FCFAF6"
WELCOME_CARD_SIZE = (630, 1120)
BANNER_SIZE = (1120, 630)
WELCOME_CARDS = [("azulejo", "Marina", "Tomás"), ("trancoso", "Luiza", "Caio"), ("oliveira", "Ana", "Leonardo")]

# An envelope sealed with a heart, centered on the origin.
MARK = f"""
<rect x="-300" y="-205" width="600" height="410" rx="44" fill="{IVORY}"/>
<path d="M-284 188L-70 -6M284 188L70 -6" stroke="#E3D7C0" stroke-width="12" stroke-linecap="round"/>
<path d="M-286 -184L0 52L286 -184" fill="{IVORY}" stroke="{GOLD}" stroke-width="16" stroke-linecap="round"/>
<circle cy="44" r="104" fill="{GOLD}"/>
<circle cy="44" r="84" fill="none" stroke="{NAVY}" stroke-width="4" opacity=".3"/>
<path d="M0 96C-78 46 -50 -18 0 18C50 -18 78 46 0 96Z" fill="{NAVY}"/>
"""


def write_icon(file_name: str, background: str, mark_scale: float) -> None:
    mark = f'<g transform="translate(512 512) scale({mark_scale})">{MARK}</g>'
    svg = f'<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">{background}{mark}</svg>'
    (OUTPUT_DIRECTORY / file_name).write_bytes(resvg_py.svg_to_bytes(svg_string=svg))


def write_welcome_cards(locale: str) -> None:
    for number, (design_id, partner_a, partner_b) in enumerate(WELCOME_CARDS, start=1):
        layout = next(layout for layout in LAYOUTS.values() if layout.design.id == design_id)
        content = replace(get_sample_content(locale), partner_a=partner_a, partner_b=partner_b)
        image = render_hero_image(layout, content, WELCOME_CARD_SIZE)
        image.save(OUTPUT_DIRECTORY / f"welcome/{locale}-{number}.webp", quality=78)


def write_default_layout() -> None:
    """Draw the default layout without text. The app writes the couple's names over it."""
    layout = LAYOUTS[DEFAULT_LAYOUT_ID]
    scene = build_scene(layout, "landscape", HeroContent("", "", Locale.PORTUGUESE), has_cover=False)
    nodes = [node for node in scene if node.kind != "text"]
    canvas_size = get_canvas_units("landscape", *BANNER_SIZE)
    image = rasterize_svg(wrap_svg(*canvas_size, draw_scene(layout, nodes, canvas_size, None)), BANNER_SIZE, layout)
    image.save(OUTPUT_DIRECTORY / "default-layout.webp", quality=78)


class Command(BaseCommand):
    help = "Draw the phone app's icon, splash image, Welcome cards and default layout into apps/mobile/assets."

    def handle(self, *args: Any, **options: Any) -> None:
        write_icon("icon.png", f'<rect width="1024" height="1024" fill="{NAVY}"/>', 1.15)
        write_icon("adaptive-icon.png", "", 0.8)
        write_icon("splash.png", f'<circle cx="512" cy="512" r="512" fill="{NAVY}"/>', 1)
        write_default_layout()
        for locale in Locale.values:
            write_welcome_cards(locale)
