"""The painted rim of a Talavera plate from Puebla."""

from collections.abc import Iterator

from layouts.artwork.foliage import draw_flat_leaf
from layouts.artwork.layers import add_landscape_layer, add_opposite_layers, create_footer, create_ruled_divider
from layouts.artwork.ornaments import TEARDROP, build_scallops, draw_dots, draw_dotted_ring
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_path, draw_rectangle, draw_ring, move_shape
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_flower(drawing: Drawing, color: str) -> str:
    """Draw a flower of radius 17 about the origin."""
    palette = drawing.palette
    petal = draw_path(TEARDROP, color, palette.primary, 6) + move_shape(
        draw_path(TEARDROP, palette.surface), 30, scale=0.42, aspect=0.6
    )
    return (
        drawing.repeat_radially(move_shape(petal, scale=0.17, aspect=1.25), 8)
        + draw_circle(0, 4.6, palette.primary)
        + draw_circle(0, 2.4, palette.highlight)
    )


def draw_plume(drawing: Drawing) -> str:
    """Draw a fan of brush strokes that points up from the origin."""
    palette = drawing.palette
    strokes = (
        (-90, 0.29, palette.primary),
        (-62, 0.24, palette.secondary),
        (-34, 0.19, palette.primary),
        (-6, 0.14, palette.foliage),
    )
    return drawing.mirror_shape(
        *(move_shape(draw_path(TEARDROP, color), 0, angle, scale, aspect=0.8) for angle, scale, color in strokes)
    ) + draw_circle(0, 3.4, palette.highlight)


def draw_plate(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield draw_path(build_scallops(60, 182), palette.primary)
    yield draw_dotted_ring(60, 185, palette.surface, 3.6)
    yield draw_circle(0, 179, palette.highlight)
    yield draw_circle(0, 176, palette.surface)
    yield drawing.repeat_radially(move_shape(draw_plume(drawing), -144j), 10, 18)
    for color, start_angle in ((palette.highlight, 0), (palette.tertiary, 36)):
        yield drawing.repeat_radially(move_shape(draw_flower(drawing, color), -157j, scale=0.98), 5, start_angle)
    sprig = draw_dots([-171j, -3 - 166j, 3 - 166j], palette.primary, 3.2) + move_shape(
        draw_flat_leaf(palette.foliage), -140j, -90, 0.2
    )
    yield drawing.repeat_radially(sprig, 20, 9)
    yield draw_ring(0, 138, palette.primary, 3)
    yield draw_dotted_ring(90, 132.5, palette.secondary, 3)


def draw_border(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield draw_rectangle(-1, 0, 54, 8, palette.primary)
    yield drawing.repeat_linearly(draw_circle(0, 6.5, palette.primary) + draw_circle(0, 2, palette.surface), 5, 13, 8j)
    yield move_shape(draw_plume(drawing), 26 + 19j, 180, 0.62)
    yield draw_dots([20j, 52 + 20j], palette.tertiary, 5)


def draw_emblem(drawing: Drawing) -> str:
    return drawing.mirror_shape(move_shape(draw_plume(drawing), 17, 90, 0.7)) + move_shape(
        draw_flower(drawing, drawing.palette.highlight), scale=0.8
    )


def draw_footer(drawing: Drawing) -> Iterator[str]:
    plate = drawing.define_shape(
        *draw_plate(drawing),
        move_shape(drawing.repeat_radially(move_shape(draw_plume(drawing), -22j), 6), scale=2.3),
        move_shape(draw_flower(drawing, drawing.palette.highlight), scale=2.6),
    )
    yield drawing.mirror_shape(move_shape(plate, 104 + 8j, scale=0.21))
    yield move_shape(plate, scale=0.3)


DESIGN = Design(
    id="talavera",
    name="Talavera",
    styles=("regional",),
    composition="wreath",
    intro="bloom",
    typography=Typography(display="yeseva", accent="great-vibes"),
    palettes=select_palettes("cobalt clay jade teal earth ruby plum caribbean"),
    layers=(
        *add_landscape_layer(Layer(create_artwork(390, 390, draw_plate, is_centered=True), target="panel"), 1.22),
        *add_opposite_layers(Layer(create_artwork(52, 38, draw_border), "top", repeat="x", scale=0.8)),
    ),
    divider=create_ruled_divider(draw_emblem, 44),
    footer=create_footer(draw_footer),
    button_shape="rounded",
)
