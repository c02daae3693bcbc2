"""A satin bow on a scalloped card, over gingham."""

from collections.abc import Iterator
from functools import partial

from layouts.artwork.colors import shade_color
from layouts.artwork.layers import create_footer, create_ruled_divider
from layouts.artwork.svg import Drawing, create_artwork, draw_line, draw_path, draw_rectangle, flip_shape, move_shape
from layouts.definitions import Border, Design, Layer, Orientation, Typography
from layouts.palettes import select_palettes


def draw_bow(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    color = palette.primary
    satin = drawing.define_linear_fill(
        shade_color(color, 1.5), shade_color(color, 0.55), color, shade_color(color, 0.75)
    )
    loop = draw_path("M2-4C20-30 62-52 80-40 94-30 90 6 74 14 56 22 22 12 2 4Z", satin)
    inside = draw_path("M6 1C30-10 66-14 80-2 80 6 76 13 70 15 52 19 24 11 6 1Z", shade_color(color, 1.8))
    creases = draw_line("M8-5Q26-20 46-26M10-2Q30-12 52-15", shade_color(color, 1.6), 0.9, 0.6)
    tail = (
        draw_path("M2 2C24 20 44 32 76 30 92 29 104 24 116 26L108 42C72 56 24 44-3 8Z", satin)
        + draw_path("M116 26C132 30 136 44 132 60L122 54C122 46 118 40 108 42Z", shade_color(color, 1.6))
        + draw_path("M122 54C120 74 132 88 152 94L146 82 160 76C144 74 132 70 133 52Z", satin)
    )
    half = drawing.define_shape(tail, loop, inside, creases)
    yield move_shape(half, angle=2) + move_shape(flip_shape(half), angle=3, scale=0.96)
    yield draw_path("M-8-10Q0-13 9-9 12 0 8 10 0 13-9 9-12 0-8-10Z", satin, shade_color(color, 1.5), 0.7)


def draw_gingham(drawing: Drawing) -> Iterator[str]:
    color = drawing.palette.primary
    yield draw_rectangle(7, -1, 14, 30, color, 0.2) + draw_rectangle(-1, 7, 30, 14, color, 0.2)


def draw_scalloped_card(drawing: Drawing, width: int, height: int) -> Iterator[str]:
    palette = drawing.palette
    across, down = width // 24, height // 24
    sides = (("24 0", across), ("0 24", down), ("-24 0", across), ("0-24", down))
    outline = f"M{-across * 12} {-down * 12}" + "".join(f"a13 13 0 0 1 {step}" * count for step, count in sides) + "Z"
    yield draw_path(outline, palette.surface, palette.primary, 2)


def create_card_layer(width: int, height: int, orientation: Orientation) -> Layer:
    artwork = create_artwork(
        width + 24, height + 24, partial(draw_scalloped_card, width=width, height=height), is_centered=True
    )
    return Layer(artwork, target="panel", only=orientation)


BOW = create_artwork(330, 200, draw_bow, is_centered=True)

DESIGN = Design(
    id="laco",
    name="Laço",
    styles=("classic", "modern"),
    composition="card",
    intro="envelope",
    typography=Typography(display="playfair-italic", accent="pinyon", body="lora"),
    palettes=select_palettes("blush sky sage ruby lavender champagne porcelain peach"),
    layers=(
        Layer(create_artwork(28, 28, draw_gingham), repeat="both"),
        create_card_layer(312, 480, "portrait"),
        create_card_layer(648, 408, "landscape"),
        Layer(BOW, "top", "panel", "center", dy=-20, scale=0.92, is_in_front=True),
    ),
    borders=(Border(6, 0.7, "primary"),),
    divider=create_ruled_divider(lambda drawing: move_shape("".join(draw_bow(drawing)), -5j, scale=0.19), 40),
    footer=create_footer(lambda drawing: [move_shape("".join(draw_bow(drawing)), -16j, scale=0.7)]),
)
