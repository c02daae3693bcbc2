"""A wreath of silver dollar eucalyptus on gold hoops."""

from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve, create_arc, create_bent_curve
from layouts.artwork.flowers import draw_anemone, draw_rose
from layouts.artwork.foliage import LANCEOLATE, ORBICULAR, draw_berry, draw_branch, draw_leaves, draw_sprig
from layouts.artwork.layers import add_landscape_layer, create_divider, create_footer
from layouts.artwork.svg import Drawing, create_artwork, draw_ring, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_greenery(drawing: Drawing, *curves: Curve, size: float = 27) -> Iterator[str]:
    palette, random = drawing.palette, drawing.random
    tinted = mix_colors(palette.foliage_light, palette.primary, 0.15)
    round_leaves = draw_leaves(drawing, ORBICULAR, mix_colors(palette.foliage, palette.foliage_light, 0.3), tinted)
    narrow_leaves = draw_leaves(drawing, LANCEOLATE)
    berry = move_shape(draw_berry(drawing, palette.line), scale=size / 12)
    for curve in curves:
        count = round(curve.length / size)
        for index in range(count):
            position = 0.85 * index / count
            side = -random.uniform(0.6, 1.1)
            shoot = create_bent_curve(
                curve.get_point(position),
                size * random.uniform(1.4, 1.9),
                curve.get_angle(position) + side * 40,
                -side * 26,
            )
            if index % 2:
                yield draw_sprig(drawing, shoot, berry, size * 0.45, count=6, stem=palette.line)
            else:
                yield draw_branch(drawing, shoot, narrow_leaves, size * 0.9, spacing=0.32, spread=32, opacity=0.6)
        yield draw_branch(drawing, curve, round_leaves, size, spacing=0.4, spread=58, start=0.02)


def draw_wreath(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield draw_ring(-2 + 1j, 138, palette.line, 1.2) + draw_ring(3 - 2j, 141, palette.line, 0.6)
    yield from draw_greenery(drawing, *(create_arc(157, start, start + 92) for start in (5, 100, 185, 275)))
    white = mix_colors(palette.secondary, WHITE, 0.35)
    yield drawing.scatter_shape(
        draw_anemone(drawing, white, shade_color(palette.foliage, 2)), "-104,120,27 120,-106,22"
    )
    yield drawing.scatter_shape(draw_rose(drawing, palette.secondary), "-66,144,19 -134,90,15 92,-130,15")


def draw_corner(drawing: Drawing) -> Iterator[str]:
    yield move_shape(
        "".join(draw_greenery(drawing, Curve("-10,10 50,14 112,34"), Curve("0,-10 14,36 16,84"), size=30)), opacity=0.4
    )


def draw_divider(drawing: Drawing) -> Iterator[str]:
    yield drawing.mirror_shape(
        draw_branch(drawing, Curve("2,0 40,1 76,-1"), draw_leaves(drawing, ORBICULAR), 13, spacing=0.6, spread=58)
    )


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield drawing.mirror_shape(*draw_greenery(drawing, Curve("0,12 70,14 140,-6"), size=25))
    yield drawing.scatter_shape(
        draw_anemone(drawing, drawing.palette.secondary, shade_color(drawing.palette.foliage, 2)), "0,10,28"
    )


CORNER = create_artwork(170, 140, draw_corner)

DESIGN = Design(
    id="eucalipto",
    name="Eucalipto",
    styles=("botanical",),
    composition="wreath",
    intro="branches",
    typography=Typography(display="allura", accent="cormorant-italic", body="jost", uses_ampersand=True),
    palettes=select_palettes("sage mist sky blush champagne mauve terracotta emerald"),
    layers=(
        Layer(CORNER, "top-right", flip_x=True),
        Layer(CORNER, "bottom-left", flip_y=True, scale=0.55, only="portrait"),
        Layer(CORNER, "bottom-right", flip_x=True, flip_y=True, scale=1.5, only="landscape"),
        *add_landscape_layer(
            Layer(create_artwork(430, 430, draw_wreath, is_centered=True), target="panel", scale=0.98), 1.28
        ),
    ),
    divider=create_divider(draw_divider),
    footer=create_footer(draw_footer),
)
