"""A painted crest with roses and a ribbon, on a trellis inside a beaded border."""

from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve, parse_points
from layouts.artwork.flowers import draw_blossom, draw_bud, draw_peony, draw_rose
from layouts.artwork.foliage import OVATE, LeafShape, draw_branch, draw_branches, draw_leaf_fan, draw_leaves, draw_sprig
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
    draw_rectangle,
    draw_stroke,
    move_shape,
    transpose_shape,
)
from layouts.colors import mix_colors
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


def draw_posy(drawing: Drawing) -> str:
    """Draw roses about the origin, 120 units across."""
    palette = drawing.palette
    ivory = mix_colors(palette.secondary, WHITE, 0.55)
    return drawing.mirror_shape(
        draw_leaf_fan(drawing, draw_leaves(drawing, OVATE), 34, (-40, 10, 60), 28),
        drawing.scatter_shape(draw_peony(drawing, ivory), "32,-6,19"),
        drawing.scatter_shape(draw_blossom(drawing, ivory), "54,-20,8 22,16,7"),
    ) + drawing.scatter_shape(draw_rose(drawing, palette.secondary), "0,0,25")


def draw_ribbon(drawing: Drawing) -> str:
    """Draw two tails that wave outwards from the origin."""
    color = drawing.palette.button
    satin = drawing.define_linear_fill(color, shade_color(color, 0.6), color)
    return drawing.mirror_shape(
        draw_path("M74 4C88 0 98 2 102 10L92 18C90 12 84 12 76 15Z", shade_color(color, 1.4)),
        draw_path("M102 10C106 20 116 20 130 12L124 22 134 27C114 34 96 32 92 18Z", satin),
        draw_path("M0 0C30 14 54 12 74 4L76 15C54 25 26 24 0 10Z", satin),
    )


def draw_crest(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    shield = (
        "M0-76C14-62 40-62 54-68Q56-54 70-50C62-20 74 10 62 40 52 64 18 68 0"
        " 86-18 68-52 64-62 40-74 10-62-20-70-50Q-56-54-54-68C-40-62-14-62 0-76Z"
    )
    foil = drawing.define_linear_fill(shade_color(palette.line, 1.5), shade_color(palette.line, 0.6), palette.line)
    bud = move_shape(draw_bud(drawing, palette.secondary), scale=0.13)
    yield move_shape(draw_ribbon(drawing), 88j)
    yield drawing.mirror_shape(
        draw_laurel(drawing, Curve("20,92 86,62 116,6 112,-52"), 24),
        draw_sprig(drawing, Curve("60,60 108,48 130,22"), bud, 15, count=3),
        draw_branches(drawing, draw_leaves(drawing, OVATE), 26, "10,90 64,64 88,6 84,-66", spacing=0.3),
    )
    yield draw_path(shield, palette.surface, foil, 5)
    yield move_shape(draw_line(shield, palette.line, 0.7), scale=0.91)
    yield drawing.mirror_shape(
        move_shape(draw_flourish(drawing), 20 - 78j, -6, 0.7),
        drawing.scatter_shape(draw_peony(drawing, mix_colors(palette.secondary, WHITE, 0.55)), "86,16,14"),
        drawing.scatter_shape(draw_rose(drawing, palette.secondary), "80,-48,12 76,40,12"),
    )
    yield move_shape(draw_posy(drawing), 80j)
    yield move_shape(draw_crown(drawing), -86j, scale=1.05)


def draw_trellis(drawing: Drawing) -> Iterator[str]:
    """The pattern lies under the text, so it barely differs from the background."""
    color = mix_colors(drawing.palette.background, drawing.palette.line, 0.16)
    rosette = drawing.repeat_radially(move_shape(draw_path(OGEE_PETAL, color), 2, scale=0.1), 4)
    yield drawing.mirror_shape(draw_line("M0-36C0-20 24-18 24 0S0 20 0 36", color, 1.2))
    yield rosette + drawing.mirror_shape(drawing.repeat_linearly(rosette, 2, 72j, 24 - 36j))


def draw_corner(drawing: Drawing) -> Iterator[str]:
    color = drawing.palette.line
    half = move_shape(draw_flourish(drawing), 18 + 14j, aspect=-1)
    yield half + transpose_shape(half)
    yield "".join(
        move_shape(draw_path(OGEE_PETAL, color), 17 + 17j, angle, scale, aspect=0.7)
        for angle, scale in ((45, 0.26), (225, 0.15))
    )


def draw_rule(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield draw_rectangle(-1, 0, 22, 14, palette.button)
    yield draw_dots([5 + 7j, 15 + 7j], palette.on_button, 2.2, 0.7)
    yield draw_line("M-1 15H21", palette.line, 2)


def draw_side_rule(drawing: Drawing) -> Iterator[str]:
    yield transpose_shape("".join(draw_rule(drawing)))


def draw_divider(drawing: Drawing) -> Iterator[str]:
    yield drawing.mirror_shape(move_shape(draw_flourish(drawing), 8, scale=0.76))
    yield move_shape(draw_path(DIAMOND, drawing.palette.line), scale=0.45)


def draw_corner_block(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield draw_rectangle(0, 0, 22, 22, palette.line) + draw_rectangle(0, 0, 20, 20, palette.button)
    yield move_shape(draw_path(DIAMOND, palette.on_button, opacity=0.8), 10 + 10j, scale=0.5)
    yield move_shape("".join(draw_corner(drawing)), 14 + 14j, scale=0.86)


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield move_shape(draw_ribbon(drawing), 14j)
    yield drawing.mirror_shape(draw_laurel(drawing, Curve("20,6 80,0 134,-24"), 24))
    yield draw_posy(drawing)


DESIGN = Design(
    id="brasao",
    name="Brasão",
    styles=("classic",),
    composition="monogram",
    intro="envelope",
    typography=Typography(
        display="cormorant", accent="cormorant-italic", body="lora", is_uppercase=True, letter_spacing=0.08
    ),
    palettes=select_palettes("marsala champagne porcelain jade cobalt midnight emerald onyx"),
    layers=(
        Layer(create_artwork(48, 72, draw_trellis, is_centered=True), repeat="both"),
        *add_landscape_layer(Layer(create_artwork(290, 270, draw_crest, is_centered=True), target="panel"), 1.22),
        *add_opposite_layers(
            Layer(create_artwork(20, 18, draw_rule), "top", repeat="x"),
            Layer(create_artwork(18, 20, draw_side_rule), "left", repeat="y"),
        ),
        *create_corner_layers(Layer(create_artwork(110, 110, draw_corner_block), "top-left")),
    ),
    divider=create_divider(draw_divider),
    footer=create_footer(draw_footer),
    button_shape="square",
)
