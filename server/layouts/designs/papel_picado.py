"""Strings of cut-paper flags over a bed of marigolds."""

from collections.abc import Iterator

from layouts.artwork.colors import BLACK, shade_color
from layouts.artwork.curves import Curve
from layouts.artwork.flowers import draw_blossom, draw_dahlia, draw_marigold
from layouts.artwork.foliage import LANCEOLATE, OVATE, draw_branches, draw_leaf_fan, draw_leaves
from layouts.artwork.layers import create_divider
from layouts.artwork.ornaments import DIAMOND, DOVE, HEART, OGEE_PETAL, TEARDROP
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, draw_path, move_shape
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes

FLAG = "M-36 0H36V54" + "a4.5 5 0 0 1-9 0" * 8 + "Z"


def draw_cut_motifs(drawing: Drawing) -> list[str]:
    """Return the holes at the centre of the three kinds of flag: a flower, two doves and a heart."""
    drop, petal, heart = (draw_path(data, BLACK) for data in (TEARDROP, OGEE_PETAL, HEART))
    sprig = "".join(move_shape(petal, 18, angle, 0.1) for angle in (-50, 0, 50))
    flower = drawing.repeat_radially(move_shape(drop, 3.5, scale=0.12), 10, 18) + draw_circle(0, 2.2, BLACK)
    doves = drawing.mirror_shape(
        move_shape(draw_path(DOVE, BLACK), -14.5 + 0j, -8, 0.26), move_shape(petal, 2 + 14j, -10, 0.12)
    )
    leaves = drawing.mirror_shape(
        *(move_shape(drop, 13 + 6j, angle, 0.13, aspect=0.8) for angle in (-55, -20, 15)),
        move_shape(petal, 3 + 14j, -8, 0.11),
    )
    return [
        flower + drawing.mirror_shape(sprig),
        doves + move_shape(heart, -11j, scale=0.5),
        move_shape(heart, -2j, scale=1.35)
        + move_shape(draw_path(HEART, "#fff"), -2j, scale=0.95)
        + move_shape(heart, -2j, scale=0.55)
        + leaves,
    ]


def draw_flags(drawing: Drawing) -> list[str]:
    palette = drawing.palette
    diamond = move_shape(draw_path(DIAMOND, BLACK), scale=0.24)
    border = (
        drawing.repeat_linearly(diamond, 11, 6.2, -31 + 7.5j)
        + drawing.repeat_linearly(diamond, 11, 6.2, -31 + 48j)
        + drawing.mirror_shape(drawing.repeat_linearly(diamond, 6, 5.8j, 31 + 13.3j))
        + drawing.repeat_linearly(draw_circle(0, 1.6, BLACK), 8, 9, -31.5 + 54.5j)
    )
    motifs = draw_cut_motifs(drawing)
    colors = [palette.primary, palette.highlight, palette.foliage, palette.secondary, palette.tertiary]
    return [
        drawing.cut_shape(
            draw_path(
                FLAG, drawing.define_linear_fill(shade_color(color, 1.1), shade_color(color, 0.85), is_vertical=True)
            ),
            border + move_shape(motifs[index % 3], 28j),
        )
        for index, color in enumerate(colors)
    ]


def draw_garland(drawing: Drawing, first_index: int = 0) -> Iterator[str]:
    string = Curve("0,6 97,17 195,21 293,17 390,6")
    flags = draw_flags(drawing)
    yield draw_line(string.data, drawing.palette.muted, 0.8)
    for index in range(5):
        position = (index + 0.5) / 5
        yield move_shape(
            flags[(index + first_index) % 5], string.get_point(position), string.get_angle(position) * 0.7, 0.93
        )


def draw_garlands(drawing: Drawing) -> Iterator[str]:
    yield drawing.wrap_shape(move_shape("".join(draw_garland(drawing, 1)), 195 - 16j), 390)
    yield move_shape("".join(draw_garland(drawing, 3)), 60j)


def draw_flower_bed(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    leaves = draw_leaves(drawing, OVATE)
    marigold = draw_marigold(drawing, palette.highlight)
    stems = ("40,110 34,60 18,22", "110,120 118,80 136,50", "280,120 272,80 254,52", "345,110 356,60 372,24")
    parts = [draw_branches(drawing, draw_leaves(drawing, LANCEOLATE), 22, *stems, spacing=0.3)]
    parts += [
        draw_leaf_fan(drawing, leaves, complex(x, y), (-150, -95, -35), 38)
        for x, y in ((70, 96), (195, 116), (320, 96))
    ]
    parts.append(drawing.repeat_linearly(draw_leaf_fan(drawing, leaves, 84j, (-150, -95, -35), 38), 2, 390))
    parts += [
        drawing.scatter_shape(draw_marigold(drawing, palette.secondary), "128,108,29 262,108,29"),
        drawing.scatter_shape(draw_dahlia(drawing, shade_color(palette.primary, 0.85)), "68,98,37 322,98,37"),
        drawing.repeat_linearly(move_shape(marigold, scale=0.42), 2, 390, 88j),
        move_shape(marigold, 195 + 116j, scale=0.4),
        drawing.scatter_shape(
            draw_blossom(drawing, shade_color(palette.tertiary, 0.8), 6),
            "48,60,12 342,62,12 158,88,11 232,88,11 100,76,9 292,76,9",
        ),
    ]
    yield from parts


def draw_divider(drawing: Drawing) -> Iterator[str]:
    yield move_shape("".join(draw_garland(drawing)), -72 - 16j, scale=0.37)


FLOWER_BED = create_artwork(390, 120, draw_flower_bed)

DESIGN = Design(
    id="papel-picado",
    name="Papel Picado",
    styles=("regional",),
    composition="frame",
    intro="banners",
    typography=Typography(display="fraunces", accent="pinyon"),
    palettes=select_palettes("fiesta marigold caribbean sorbet jacaranda earth cobalt carnival"),
    layers=(
        Layer(create_artwork(390, 144, draw_garlands), "top", repeat="x", only="portrait"),
        Layer(create_artwork(390, 84, draw_garland), "top", repeat="x", scale=1.1, only="landscape"),
        Layer(FLOWER_BED, "bottom", repeat="x"),
    ),
    divider=create_divider(draw_divider),
    footer=FLOWER_BED,
    is_footer_repeated=True,
)
