"""Draws the footer of an invitation, which has the QR code."""

import segno
from PIL import Image

from cards.selectors import ReplyStrip
from layouts.content import clean_text
from layouts.definitions import Layout
from layouts.name_fitting import SIZE_STEP, wrap_text
from layouts.nodes import Text
from layouts.raster import rasterize_svg
from layouts.svg import draw_text, wrap_svg
from layouts.typefaces import TYPEFACES, measure_text

WIDTH = 500
HEIGHT = 104
MARGIN = 30
QR_SIZE = 84
TEXT_WIDTH = WIDTH - 2 * MARGIN - QR_SIZE - 16
TITLE_SIZE = 25
TITLE_HEIGHT = 34


def render_reply_strip(layout: Layout, strip: ReplyStrip, pixel_width: int) -> Image.Image:
    palette, body = layout.palette, layout.design.typography.body
    elements = [
        f'<rect width="{WIDTH}" height="{HEIGHT}" fill="{palette.surface}"/>',
        f'<rect width="{WIDTH}" height="1" fill="{palette.line}"/>',
        draw_title(layout, clean_text(strip.title)),
        draw_qr_code(strip.url),
    ]
    for line, typeface_id, center_y in zip(strip.lines, (body, f"{body}-bold"), (62, 80), strict=True):
        size = min(12, TEXT_WIDTH / measure_text(line, typeface_id))
        elements.append(draw_text(Text(line, typeface_id, size, palette.text, alignment="left"), MARGIN, center_y))
    size_in_pixels = (pixel_width, round(pixel_width * HEIGHT / WIDTH))
    return rasterize_svg(wrap_svg(WIDTH, HEIGHT, "".join(elements)), size_in_pixels, layout)


def draw_title(layout: Layout, title: str) -> str:
    typeface = TYPEFACES[layout.design.typography.display]
    size = TITLE_SIZE * typeface.size_factor
    while len(lines := wrap_text(title, typeface.id, TEXT_WIDTH / size)) * size > TITLE_HEIGHT:
        size *= SIZE_STEP
    first_y = 32 - (len(lines) - 1) * size / 2
    return "".join(
        draw_text(
            Text(line, typeface.id, size, layout.palette.heading, alignment="left"), MARGIN, first_y + index * size
        )
        for index, line in enumerate(lines)
    )


def draw_qr_code(url: str) -> str:
    """The code is black on white in every palette, because some scanners cannot read an inverted one."""
    source = segno.make_qr(url, error="m").svg_data_uri(border=3, light="#fff", omitsize=True)
    x, y = WIDTH - MARGIN - QR_SIZE, (HEIGHT - QR_SIZE) / 2
    return f'<image href="{source}" x="{x}" y="{y}" width="{QR_SIZE}" height="{QR_SIZE}"/>'
