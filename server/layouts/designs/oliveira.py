"""Olive branches in two corners of a fine double frame."""

from collections.abc import Iterator, Sequence

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import Curve, create_bent_curve
from layouts.artwork.foliage import LeafShape, draw_berry, draw_branch, draw_leaves
from layouts.artwork.layers import add_landscape_layer, add_opposite_layers, create_divider, create_footer
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes

OLIVE_LEAF = LeafShape(13, skew=1, sharpness=0.9, bend=7)
RIPE_OLIVE_COLOR = "#3d2f4a"


def draw_olives(drawing: Drawing, curve: Curve, positions: Sequence[float], size: float) -> str:
    """Hang an olive from each of `positions`, on alternate sides. Every third one is still green."""
    palette = drawing.palette
    ripe = draw_berry(drawing, mix_colors(RIPE_OLIVE_COLOR, palette.tertiary, 0.22))
    green = draw_berry(drawing, mix_colors(palette.foliage, palette.highlight, 0.42))
    parts = []
    for index, position in enumerate(positions):
        side = -1 if index % 2 else 1
        stalk = create_bent_curve(
            curve.get_point(position), size * 2.1, curve.get_angle(position) + side * 55, side * 30
        )
        parts.append(draw_line(stalk.data, palette.foliage, size / 8))
        parts.append(
            move_shape(green if index % 3 == 2 else ripe, stalk.get_point(1), stalk.get_angle(1), size, aspect=0.72)
        )
    return "".join(parts)


def draw_olive_branch(drawing: Drawing, points: str, size: float, olive_positions: Sequence[float] = ()) -> str:
    palette, curve = drawing.palette, Curve(points)
    leaves = draw_leaves(drawing, OLIVE_LEAF, mix_colors(palette.foliage, "#55622f", 0.45), palette.foliage_light)
    bark = shade_color(mix_colors(palette.foliage, palette.line, 0.45), 1.5)
    branch = draw_branch(drawing, curve, leaves, size, spacing=0.27, spread=36, stem=bark, opacity=None)
    return branch + draw_olives(drawing, curve, olive_positions, size * 0.16)


def draw_distant_branches(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    leaves = draw_leaves(
        drawing, OLIVE_LEAF, palette.foliage_light, mix_colors(palette.foliage_light, palette.line, 0.6)
    )
    for points in ("40,-14 130,6 205,8 268,30", "-6,6 56,52 112,74 156,78", "-12,60 14,130 12,190 18,232"):
        yield draw_branch(
            drawing, Curve(points), leaves, 46, spacing=0.3, spread=36, stem=palette.foliage_light, opacity=0.42
        )
    random = drawing.random
    for point in (196 + 78j, 222 + 66j, 208 + 92j, 252 + 62j, 66 + 176j, 56 + 204j, 74 + 196j, 126 + 106j):
        yield draw_circle(point, random.uniform(0.8, 1.8), palette.line)


def draw_upper_branch(drawing: Drawing) -> Iterator[str]:
    yield draw_olive_branch(drawing, "-14,8 60,34 140,40 212,26", 52, (0.42, 0.5, 0.74, 0.8))


def draw_lower_branches(drawing: Drawing) -> Iterator[str]:
    yield draw_olive_branch(drawing, "-10,14 22,70 34,126 28,176", 48, (0.5, 0.62))
    yield draw_olive_branch(drawing, "-12,26 36,60 74,92", 44, (0.55,))


def draw_divider(drawing: Drawing) -> Iterator[str]:
    rule = draw_line("M66 0H96", drawing.palette.line, 0.9)
    yield drawing.mirror_shape(draw_olive_branch(drawing, "7,2 26,1 46,-1", 19), rule)
    yield draw_circle(1j, 2, drawing.palette.line)


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield drawing.mirror_shape(draw_olive_branch(drawing, "-16,34 40,18 92,8 132,-12", 40, (0.4, 0.55, 0.72)))


CORNER_ARTWORKS = [
    create_artwork(320, 280, draw_distant_branches, seed=3),
    create_artwork(140, 230, draw_lower_branches, seed=5),
    create_artwork(270, 100, draw_upper_branch, seed=8),
]
CORNER_LAYERS = [
    layer
    for artwork in CORNER_ARTWORKS
    for layer in add_landscape_layer(Layer(artwork, "top-left", is_in_front=True), 1.4)
]

DESIGN = Design(
    id="oliveira",
    name="Oliveira",
    styles=("botanical", "classic"),
    composition="frame",
    intro="branches",
    typography=Typography(display="cormorant", accent="pinyon"),
    palettes=select_palettes("sage champagne terracotta sky marsala lavender emerald midnight"),
    layers=add_opposite_layers(*CORNER_LAYERS),
    divider=create_divider(draw_divider),
    footer=create_footer(draw_footer),
    borders=(Border(), Border(inset=5, width=0.5)),
    premium=False,
)
