"""Boughs of an ipê tree in full flower."""

from collections.abc import Iterator, Sequence

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import Curve, create_bent_curve
from layouts.artwork.flowers import draw_cluster, draw_petal, draw_petal_ring
from layouts.artwork.foliage import draw_sprig
from layouts.artwork.layers import add_landscape_layer, create_footer, create_ruled_divider
from layouts.artwork.ornaments import TEARDROP, build_rays
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, draw_path, draw_stroke, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_trumpet(drawing: Drawing, color: str) -> str:
    petals = [draw_petal(drawing, color, 70, 7, point_count=9)]
    throat = shade_color(mix_colors(color, drawing.palette.tertiary, 0.6), 1.6)
    return drawing.define_shape(
        draw_petal_ring(drawing, petals, 5),
        draw_circle(5j, 46, drawing.define_glow(throat, 1)),
        draw_line(build_rays(7, 8, 36), throat, 2.5, 0.7),
    )


def draw_bough(drawing: Drawing, limbs: Sequence[str], placements: str, scale: float = 1) -> Iterator[str]:
    palette = drawing.palette
    florets = [draw_trumpet(drawing, shade_color(palette.primary, density)) for density in (0.7, 0.9, 1.1)]
    ball = drawing.define_shape(draw_cluster(drawing, florets, 13, 0.44))
    bark = mix_colors("#6b5340", palette.heading, 0.25)
    bud = move_shape(draw_path(TEARDROP, palette.primary), scale=0.11 * scale)
    for index, points in enumerate(limbs):
        curve = Curve(points)
        yield draw_stroke(curve, bark, [width * scale * (0.5 if index else 1) for width in (10, 8, 6.5, 4.6, 3, 1.4)])
        yield draw_sprig(
            drawing,
            create_bent_curve(curve.get_point(0.9), 26 * scale, curve.get_angle(1), 20),
            bud,
            12 * scale,
            count=3,
            stem=bark,
        )
    circles = [[float(value) for value in placement.split(",")] for placement in placements.split()]
    for x, y, radius in circles:
        yield move_shape(ball, complex(x + radius * 0.6, y - radius * 0.55), x, radius / 110, opacity=0.3)
    yield drawing.scatter_shape(ball, placements)


def draw_canopy(drawing: Drawing) -> Iterator[str]:
    limbs = (
        "400,44 320,52 250,40 170,62 96,58",
        "330,52 306,84 268,102",
        "376,48 356,110 362,170",
        "250,40 214,16 150,10",
        "176,60 150,86 124,96",
    )
    yield from draw_bough(
        drawing,
        limbs,
        "372,14,36 300,12,32 150,12,28 222,8,24 214,66,27 278,92,30 352,100,31 364,164,24 100,54,26 142,84,18 52,22,20",
    )
    yield drawing.scatter_shape(draw_trumpet(drawing, drawing.palette.primary), "34,108,9 22,176,7 372,232,8 74,126,5")


def draw_lower_bough(drawing: Drawing) -> Iterator[str]:
    limbs = ("-10,190 60,172 130,176 210,160", "30,180 30,130 22,84", "84,172 104,142 134,126")
    yield from draw_bough(drawing, limbs, "22,92,24 52,142,28 128,128,23 202,162,25 138,192,24 16,196,27 78,204,20")
    yield drawing.scatter_shape(draw_trumpet(drawing, drawing.palette.primary), "286,178,9 330,146,7 16,22,7 356,186,6")


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield from draw_bough(
        drawing,
        ("-140,18 -60,2 20,8 120,-6", "-50,2 -20,-18 10,-26", "20,8 50,24 78,28"),
        "-84,-2,21 0,-22,24 62,24,19 108,-8,22 -24,20,15",
        0.7,
    )


DESIGN = Design(
    id="ipe",
    name="Ipê",
    styles=("floral", "regional"),
    composition="frame",
    intro="petals",
    typography=Typography(display="playfair", accent="allura", body="lora"),
    palettes=select_palettes("honey fuchsia lavender blush champagne tangerine lemon aubergine"),
    layers=(
        *add_landscape_layer(Layer(create_artwork(390, 250, draw_canopy), "top-right"), 1.2),
        *add_landscape_layer(Layer(create_artwork(390, 210, draw_lower_bough), "bottom-left"), 1.25),
    ),
    divider=create_ruled_divider(
        lambda drawing: drawing.scatter_shape(draw_trumpet(drawing, drawing.palette.primary), "-17,2,9 17,2,9 0,0,14"),
        34,
    ),
    footer=create_footer(draw_footer),
)
