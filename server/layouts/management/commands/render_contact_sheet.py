from argparse import ArgumentParser
from dataclasses import replace
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from PIL import Image, ImageDraw, ImageFont, ImageOps

from core.translations import translate
from layouts.content import HeroContent, get_sample_content
from layouts.definitions import Design, Layout
from layouts.raster import encode_image, rasterize_svg, render_hero_image
from layouts.registry import DESIGNS
from layouts.svg import draw_artwork
from layouts.typefaces import TYPEFACES

LOCALE = "pt-BR"
GAP = 16
LABEL_HEIGHT = 30
SHEET_COLOR = "#e8e3d8"
PHONE_SIZE = (390, 700)
LONG_NAMES = ("Maria da Conceição Albuquerque", "José Antônio Gonçalves Muñoz")

LabeledImage = tuple[str, Image.Image]


class Command(BaseCommand):
    help = "Render designs side by side, each as a phone hero in its first palette."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("design_ids", nargs="*", help="By default, every design.")
        parser.add_argument("--output", type=Path, required=True)
        parser.add_argument("--width", type=int, default=2050, help="The sheet's width in pixels.")
        parser.add_argument("--scale", type=float, default=1, help="A factor that resizes the finished sheet.")
        parser.add_argument("--cover", type=Path, help="A photo for the compositions that have one.")
        mode = parser.add_mutually_exclusive_group()
        mode.add_argument("--palettes", action="store_true", help="Render every palette.")
        mode.add_argument("--formats", action="store_true", help="Add the card, desktop, banner and ornaments.")

    def handle(self, *args: Any, **options: Any) -> None:
        if unknown_ids := set(options["design_ids"]) - DESIGNS.keys():
            raise CommandError(f"Unknown design ids: {', '.join(sorted(unknown_ids))}.")
        cover = encode_image(Image.open(options["cover"]).convert("RGB"), "JPEG") if options["cover"] else None
        render = render_formats if options["formats"] else render_palettes if options["palettes"] else render_phone
        designs = [DESIGNS[design_id] for design_id in options["design_ids"] or DESIGNS]
        images = [image for design in designs for image in render(design, cover)]
        sheet = ImageOps.scale(compose_sheet(images, options["width"]), options["scale"], Image.Resampling.LANCZOS)
        sheet.save(options["output"])


def get_hero_content() -> HeroContent:
    return replace(get_sample_content(LOCALE), action_label=translate(LOCALE, "hero.action"))


def render_phone(design: Design, cover: bytes | None) -> list[LabeledImage]:
    return [(design.name, render_hero_image(Layout(design, design.palettes[0]), get_hero_content(), PHONE_SIZE, cover))]


def render_palettes(design: Design, cover: bytes | None) -> list[LabeledImage]:
    layouts = [Layout(design, palette) for palette in design.palettes]
    return [(layout.id, render_hero_image(layout, get_hero_content(), (238, 400), cover)) for layout in layouts]


def render_formats(design: Design, cover: bytes | None) -> list[LabeledImage]:
    layout = Layout(design, design.palettes[0])
    card_content = replace(get_sample_content(LOCALE), partner_a=LONG_NAMES[0], partner_b=LONG_NAMES[1])
    return [
        (design.name, render_hero_image(layout, get_hero_content(), (300, 560), cover)),
        ("card", render_hero_image(layout, card_content, (400, 560), cover)),
        ("desktop", render_hero_image(layout, get_hero_content(), (900, 560), cover)),
        ("banner and ornaments", render_ornaments(layout, cover)),
    ]


def render_ornaments(layout: Layout, cover: bytes | None) -> Image.Image:
    image = Image.new("RGB", (370, 560), layout.palette.background)
    banner_content = replace(get_sample_content(LOCALE), eyebrow="", details=("251 dias",), caption_scale=2.2)
    image.paste(render_hero_image(layout, banner_content, (370, 190), cover))
    for artwork, bottom in [(layout.design.divider, 300), (layout.design.footer, 560)]:
        size = (round(artwork.width), round(artwork.height))
        ornament = rasterize_svg(draw_artwork(artwork, layout.palette), size, layout).convert("RGBA")
        image.paste(ornament, ((image.width - ornament.width) // 2, bottom - ornament.height), ornament)
    return image


def compose_sheet(images: list[LabeledImage], max_width: int) -> Image.Image:
    positions: list[tuple[int, int]] = []
    x = y = GAP
    width = height = 0
    for _, image in images:
        if x + image.width + GAP > max_width:
            x, y = GAP, height
        positions.append((x, y))
        x += image.width + GAP
        width, height = max(width, x), max(height, y + image.height + LABEL_HEIGHT + GAP)

    sheet = Image.new("RGB", (width, height), SHEET_COLOR)
    font = ImageFont.truetype(TYPEFACES["jakarta-bold"].get_path("ttf"), 16)
    for (label, image), (x, y) in zip(images, positions, strict=True):
        sheet.paste(image, (x, y))
        ImageDraw.Draw(sheet).text((x, y + image.height + 4), label, fill="#141b2d", font=font)
    return sheet
