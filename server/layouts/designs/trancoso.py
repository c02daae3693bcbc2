"""Palms, monsteras and hibiscus of the coast of Bahia."""

from collections.abc import Iterator

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import Curve
from layouts.artwork.foliage import LINEAR, draw_frond, draw_leaves
from layouts.artwork.layers import add_landscape_layer, add_opposite_layers, create_divider
from layouts.artwork.svg import Drawing, create_artwork, draw_line, move_shape
from layouts.artwork.tropical import draw_banana_leaf, draw_hibiscus, draw_monstera
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_palm(drawing: Drawing, points: str, color: str, size: float, count: int = 20) -> str:
    curve = Curve(points)
    leaves = draw_leaves(drawing, LINEAR, shade_color(color, 1.15), shade_color(color, 0.85))
    return draw_frond(drawing, curve, leaves, size, count) + draw_line(curve.data, shade_color(color, 0.75), size / 60)


def draw_large_corner(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    distant = mix_colors(palette.foliage, palette.background, 0.45)
    yield draw_palm(drawing, "-20,60 8,160 6,270", distant, 58)
    yield draw_palm(drawing, "60,-30 170,24 270,34", distant, 66)
    yield move_shape(draw_banana_leaf(drawing, palette.foliage), 50 - 22j, 30, 1.9)
    yield move_shape(draw_banana_leaf(drawing, palette.foliage), -14 + 30j, 76, 1.7, aspect=-1)
    yield draw_palm(drawing, "-10,0 80,50 142,104", palette.highlight, 56)
    yield move_shape(
        draw_monstera(drawing, mix_colors(palette.foliage, palette.foliage_light, 0.75)), -6 + 14j, 56, 1.22
    )
    yield drawing.scatter_shape(draw_hibiscus(drawing, palette.primary), "84,26,34")


def draw_small_corner(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield draw_palm(drawing, "230,30 206,110 212,190", palette.foliage, 50)
    yield move_shape(draw_monstera(drawing, palette.foliage), 150 - 30j, 116, 1.1)
    yield draw_palm(drawing, "236,-10 170,36 128,92", palette.foliage_light, 56)


def draw_divider(drawing: Drawing) -> Iterator[str]:
    yield drawing.mirror_shape(draw_palm(drawing, "8,2 42,-1 78,2", drawing.palette.foliage_light, 14, 13))
    yield drawing.scatter_shape(draw_hibiscus(drawing, drawing.palette.primary), "0,0,13")


def draw_footer(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    half = drawing.mirror_shape(
        draw_palm(drawing, "10,10 80,-26 160,-24", palette.foliage, 44),
        move_shape(draw_banana_leaf(drawing, palette.foliage), 10j, -52, 1.25),
        draw_palm(drawing, "0,10 52,-42 104,-62", palette.highlight, 36),
    )
    yield move_shape(half + move_shape(draw_monstera(drawing, palette.foliage_light), 6j, -90, 1.05), 195 + 120j)
    yield drawing.scatter_shape(draw_hibiscus(drawing, palette.primary), "152,104,22 236,108,18")


DESIGN = Design(
    id="trancoso",
    name="Trancoso",
    styles=("tropical", "botanical"),
    composition="frame",
    intro="branches",
    typography=Typography(display="marcellus", accent="pinyon"),
    palettes=select_palettes("emerald petrol onyx midnight coral lagoon fuchsia sand"),
    layers=add_opposite_layers(
        *add_landscape_layer(Layer(create_artwork(220, 230, draw_small_corner), "top-right"), 1.45),
        *add_landscape_layer(Layer(create_artwork(320, 320, draw_large_corner), "top-left"), 1.35),
    ),
    divider=create_divider(draw_divider),
    footer=create_artwork(390, 120, draw_footer),
)
