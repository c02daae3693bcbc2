"""Large type, and one stem drawn in ink over two soft shapes."""

from collections.abc import Iterator

from layouts.artwork.curves import Curve, build_blob
from layouts.artwork.foliage import draw_branch
from layouts.artwork.layers import add_landscape_layer, create_divider, create_footer
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, draw_path, move_shape
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_ink_branch(drawing: Drawing, points: str, size: float) -> str:
    color = drawing.palette.heading
    leaf = draw_path("M0 0C22-26 64-24 100-4 70 22 26 22 0 0", drawing.palette.surface, color, 90 / size)
    leaf += draw_line("M0 0Q44-6 80-4", color, 70 / size)
    curve = Curve(points)
    return draw_branch(
        drawing, curve, [drawing.define_shape(leaf)], size, spacing=0.52, spread=40, stem=color, start=0.22
    )


def draw_corner(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield move_shape(draw_path(build_blob(drawing.random, 92, 0.12, 6), palette.secondary, opacity=0.6), 196 + 24j)
    yield draw_circle(112 + 66j, 30, palette.primary, 0.45)
    yield draw_ink_branch(drawing, "236,6 160,40 76,48", 38) + draw_ink_branch(drawing, "236,30 206,80 200,132", 30)


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield draw_circle(0, 34, drawing.palette.secondary, 0.6)
    yield draw_ink_branch(drawing, "-70,22 -10,8 50,-14", 28)


def draw_stems(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield draw_path("M70 420V190a110 110 0 0 1 220 0V420Z", palette.secondary, opacity=0.6)
    yield draw_circle(250 + 92j, 50, palette.primary, 0.45)
    yield draw_line("M58 420V190a122 122 0 0 1 122-122", palette.line, 0.8)
    yield draw_ink_branch(drawing, "186,424 176,260 150,96", 56)
    yield draw_ink_branch(drawing, "186,424 214,310 262,216", 42) + draw_ink_branch(
        drawing, "184,424 140,342 76,294", 38
    )


CORNER = create_artwork(230, 170, draw_corner)

DESIGN = Design(
    id="essencial",
    name="Essencial",
    styles=("modern",),
    composition="editorial",
    intro="handwriting",
    typography=Typography(display="bodoni", accent="playfair-italic", body="jost", uses_ampersand=True),
    palettes=select_palettes("sand porcelain blush sage sky terracotta mauve onyx"),
    layers=(
        Layer(CORNER, "top-right", only="portrait"),
        *add_landscape_layer(Layer(create_artwork(320, 420, draw_stems), "bottom-right", scale=0.32), 3.3),
    ),
    divider=create_divider(lambda drawing: [draw_ink_branch(drawing, "-50,2 -6,1 36,-1", 16)]),
    footer=create_footer(draw_footer),
    button_shape="square",
    premium=False,
)
