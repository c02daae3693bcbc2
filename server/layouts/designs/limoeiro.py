"""Lemon boughs over the stripes of an awning."""

from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve, list_spiral_points
from layouts.artwork.flowers import draw_blossom
from layouts.artwork.foliage import OVATE, draw_branches, draw_leaf_fan, draw_leaves, draw_sprig
from layouts.artwork.layers import add_landscape_layer, add_opposite_layers, create_footer, create_ruled_divider
from layouts.artwork.ornaments import TEARDROP, draw_dots
from layouts.artwork.svg import Drawing, create_artwork, draw_line, draw_path, draw_rectangle, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes

LEMON_YELLOW = "#f9d630"
LEMON = "M0 0C2-8 10-10 14-16 30-40 72-38 88-12 91-8 100-6 100 0S91 8 88 12C72 38 30 40 14 16 10 10 2 8 0 0Z"


def draw_lemon(drawing: Drawing) -> str:
    color, random = mix_colors(LEMON_YELLOW, drawing.palette.highlight, 0.2), drawing.random
    stops = [
        (0, shade_color(color, 0.35), 1),
        (0.55, color, 1),
        (1, shade_color(mix_colors(color, drawing.palette.highlight, 0.6), 1.4), 1),
    ]
    pores = [
        complex(50 + point.real * 1.25, 8 + point.imag * 0.8) + random.uniform(-2, 2)
        for point in list_spiral_points(46, 26)
    ]
    return drawing.define_shape(
        draw_path(LEMON, drawing.define_gradient("radialGradient", stops, cx=0.42, cy=0.3, r=0.75)),
        draw_dots(pores, shade_color(color, 2), 1.4, 0.35),
        draw_line("M28-18Q44-28 62-23", WHITE, 3, 0.5),
    )


def draw_bough(drawing: Drawing) -> Iterator[str]:
    """Draw a bough that wraps the top left corner of a card at the origin."""
    leaves = draw_leaves(drawing, OVATE)
    lemon = draw_lemon(drawing)
    bud = move_shape(draw_path(TEARDROP, "#fffaf0", drawing.palette.foliage_light, 5), scale=0.09, aspect=1.3)
    yield draw_branches(
        drawing, leaves, 42, "-30,-30 60,-30 150,-24", "-24,-30 -18,40 -20,112", "-10,-10 30,-46 76,-66", spacing=0.34
    )
    yield draw_sprig(drawing, Curve("60,-20 104,-4 142,6"), bud, 16, count=4)
    yield draw_leaf_fan(drawing, leaves, 0, (-160, -110, 170, 50), 42)
    for point, angle, scale in (
        (44 - 34j, 56, 0.58),
        (-22 + 22j, 78, 0.52),
        (-14 - 28j, 62, 0.7),
        (106 - 44j, 70, 0.42),
    ):
        yield move_shape(lemon, point, angle, scale, aspect=-1)
    yield drawing.scatter_shape(draw_blossom(drawing, "#f7f1e2"), "30,-26,15 -24,14,13 94,-30,12 -16,88,11 -12,-36,10")


def draw_stripes(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield draw_rectangle(11, -1, 17, 42, mix_colors(palette.background, palette.primary, 0.42))
    yield draw_line("M7-1V41M32-1V41", palette.primary, 0.8, 0.6)


def draw_emblem(drawing: Drawing) -> str:
    leaves = draw_leaves(drawing, OVATE)
    return drawing.mirror_shape(move_shape(leaves[0], 10, -16, 0.25), move_shape(leaves[3], 10, 22, 0.2)) + move_shape(
        draw_lemon(drawing), -14 + 5j, -20, 0.3
    )


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield drawing.mirror_shape(
        draw_branches(drawing, draw_leaves(drawing, OVATE), 36, "0,-6 64,-2 124,-12"),
        move_shape(draw_lemon(drawing), 44 - 10j, 60, 0.44),
    )
    yield move_shape(draw_lemon(drawing), -4 - 20j, 82, 0.62)
    yield drawing.scatter_shape(draw_blossom(drawing, "#f7f1e2"), "-28,-12,13 26,-16,11 96,-6,10 -98,-8,10")


BOUGH = create_artwork(280, 270, lambda drawing: [move_shape("".join(draw_bough(drawing)), 80 + 110j)])

DESIGN = Design(
    id="limoeiro",
    name="Limoeiro",
    styles=("botanical", "tropical"),
    composition="card",
    intro="envelope",
    typography=Typography(display="cormorant-italic", accent="pinyon", body="lora"),
    palettes=select_palettes("cobalt jade honey rose lagoon clay charcoal midnight"),
    layers=(
        Layer(create_artwork(39, 40, draw_stripes), repeat="both"),
        *add_opposite_layers(
            *add_landscape_layer(Layer(BOUGH, "top-left", "panel", dx=-80, dy=-110, is_in_front=True), 1.2)
        ),
    ),
    panel_fill="surface",
    borders=(Border(0, 2, "heading"), Border(6, 0.7, "heading")),
    divider=create_ruled_divider(draw_emblem, 42),
    footer=create_footer(draw_footer),
)
