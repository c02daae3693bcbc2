"""An engraved crest with laurels, a crown and scrolled corners."""

from collections.abc import Iterator

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import Curve, parse_points
from layouts.artwork.foliage import LeafShape, draw_branch, draw_leaves
from layouts.artwork.layers import (
    add_landscape_layer,
    add_opposite_layers,
    create_corner_layers,
    create_divider,
    create_footer,
)
from layouts.artwork.ornaments import DIAMOND, OGEE_PETAL, TEARDROP, draw_dots, draw_scroll
from layouts.artwork.svg import (
    Drawing,
    create_artwork,
    draw_circle,
    draw_line,
    draw_path,
    draw_stroke,
    move_shape,
    transpose_shape,
)
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_laurel(drawing: Drawing, curve: Curve, size: float) -> str:
    color = drawing.palette.line
    leaves = draw_leaves(drawing, LeafShape(17), shade_color(color, 1.4), shade_color(color, 0.8))
    return draw_branch(drawing, curve, leaves, size, spacing=0.25, spread=32, stem=color, start=0.06)


def draw_flourish(drawing: Drawing) -> str:
    """Draw scrolls that run 80 units along the x axis from the origin."""
    color = drawing.palette.line
    scroll, leaf = drawing.define_shape(draw_scroll(color, 6)), draw_path(TEARDROP, color)
    return (
        move_shape(scroll, 0, 8, 0.36)
        + move_shape(scroll, 24 + 4j, -6, 0.3, aspect=-0.8)
        + draw_stroke(Curve("30,3 54,-3 80,0"), color, (0.3, 1.4, 1.8, 1, 0.2))
        + "".join(move_shape(leaf, 52 - 2j, angle, scale, aspect=0.7) for angle, scale in ((-70, 0.11), (-35, 0.15)))
        + draw_circle(84, 1.6, color)
    )


def draw_crown(drawing: Drawing) -> str:
    color = drawing.palette.line
    return (
        draw_path("M-17 0-23-19Q-14-8-11-22-5-10 0-27 5-10 11-22 14-8 23-19L17 0Q0-4-17 0Z", color)
        + draw_line("M-17 4Q0 0 17 4", color, 2)
        + draw_dots(parse_points("-24,-22 -11.5,-25.5 0,-31 11.5,-25.5 24,-22"), color, 4)
        + draw_dots([-9 - 6j, -7j, 9 - 6j], drawing.palette.background, 2.4)
    )


def draw_crest(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    shield = (
        "M0-76C14-62 40-62 54-68Q56-54 70-50C62-20 74 10 62 40 52 64 18 68 0"
        " 86-18 68-52 64-62 40-74 10-62-20-70-50Q-56-54-54-68C-40-62-14-62 0-76Z"
    )
    yield drawing.mirror_shape(draw_laurel(drawing, Curve("-16,110 44,86 86,40 96,-14 84,-58"), 29))
    yield draw_path(shield, palette.surface, palette.line, 2)
    yield move_shape(draw_line(shield, palette.line, 0.7), scale=0.93)
    yield drawing.mirror_shape(move_shape(draw_flourish(drawing), 20 - 76j, -2, 0.6))
    yield move_shape(draw_crown(drawing), -86j, scale=0.92)


def draw_corner(drawing: Drawing) -> Iterator[str]:
    color = drawing.palette.line
    half = move_shape(draw_flourish(drawing), 18 + 14j, aspect=-1)
    yield half + transpose_shape(half)
    yield "".join(
        move_shape(draw_path(OGEE_PETAL, color), 17 + 17j, angle, scale, aspect=0.7)
        for angle, scale in ((45, 0.26), (225, 0.15))
    )


def draw_rule(drawing: Drawing) -> Iterator[str]:
    yield draw_line("M-1 2H21", drawing.palette.line, 2.4) + draw_line("M-1 6.5H21", drawing.palette.line, 0.7)


def draw_side_rule(drawing: Drawing) -> Iterator[str]:
    yield transpose_shape("".join(draw_rule(drawing)))


def draw_divider(drawing: Drawing) -> Iterator[str]:
    yield drawing.mirror_shape(move_shape(draw_flourish(drawing), 8, scale=0.76))
    yield move_shape(draw_path(DIAMOND, drawing.palette.line), scale=0.45)


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield drawing.mirror_shape(draw_laurel(drawing, Curve("-12,34 50,22 104,-12"), 26))
    yield draw_crown(drawing)


DESIGN = Design(
    id="brasao",
    name="Brasão",
    styles=("classic",),
    composition="monogram",
    intro="envelope",
    typography=Typography(
        display="cormorant", accent="cormorant-italic", body="lora", is_uppercase=True, letter_spacing=0.08
    ),
    palettes=select_palettes("champagne porcelain jade marsala cobalt midnight emerald onyx"),
    layers=(
        *add_landscape_layer(Layer(create_artwork(260, 250, draw_crest, is_centered=True), target="panel"), 1.34),
        *add_opposite_layers(
            Layer(create_artwork(20, 8, draw_rule), "top", repeat="x", dy=5),
            Layer(create_artwork(8, 20, draw_side_rule), "left", repeat="y", dx=5),
        ),
        *create_corner_layers(Layer(create_artwork(110, 110, draw_corner), "top-left", dx=15, dy=15, scale=0.86)),
    ),
    divider=create_divider(draw_divider),
    footer=create_footer(draw_footer),
    button_shape="square",
)
