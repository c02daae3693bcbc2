"""Rasterizes layouts with resvg."""

from io import BytesIO

import resvg_py
from PIL import Image

from layouts.content import HeroContent
from layouts.definitions import Layout
from layouts.geometry import get_canvas_units, get_orientation
from layouts.scene import build_scene
from layouts.svg import draw_scene, wrap_svg
from layouts.typefaces import list_layout_typefaces


def render_hero_image(
    layout: Layout, content: HeroContent, size: tuple[int, int], cover_jpeg: bytes | None = None
) -> Image.Image:
    orientation = get_orientation(*size)
    canvas_size = get_canvas_units(orientation, *size)
    nodes = build_scene(layout, orientation, content, has_cover=cover_jpeg is not None)
    svg = wrap_svg(*canvas_size, draw_scene(layout, nodes, canvas_size, cover_jpeg))
    return rasterize_svg(svg, size, layout).convert("RGB")


def rasterize_svg(svg: str, size: tuple[int, int], layout: Layout) -> Image.Image:
    font_files = [str(typeface.get_path("ttf")) for typeface in list_layout_typefaces(layout).values()]
    png = resvg_py.svg_to_bytes(svg, width=size[0], height=size[1], skip_system_fonts=True, font_files=font_files)
    # resvg keeps the document's aspect ratio, which rounding can leave a pixel short of `size`.
    return Image.open(BytesIO(png)).resize(size)


def encode_image(image: Image.Image, image_format: str, **options: object) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()
