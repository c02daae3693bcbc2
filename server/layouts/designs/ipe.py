"""Boughs of an ipê tree in full flower."""

from collections.abc import Iterator, Sequence

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import Curve, create_bent_curve, get_polar_point
from layouts.artwork.flowers import draw_petal
from layouts.artwork.foliage import draw_sprig
from layouts.artwork.layers import add_landscape_layer, create_footer, create_ruled_divider
from layouts.artwork.ornaments import TEARDROP, build_rays
from layouts.artwork.svg import (
    Drawing,
    create_artwork,
    draw_circle,
    draw_line,
    draw_path,
    draw_stroke,
    flip_shape,
    move_shape,
)
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_trumpet(drawing: Drawing, color: str) -> str:
    """Draw the five ruffled lobes of a flower that faces the viewer."""
    lobe = draw_petal(drawing, color, 60, 6, start=0, point_count=9)
    throat = shade_color(mix_colors(color, drawing.palette.tertiary, 0.7), 1.8)
    return drawing.define_shape(
        drawing.repeat_radially(lobe, 5),
        draw_circle(0, 34, drawing.define_glow(throat, 1)),
        draw_line(build_rays(5, 6, 40, 36), throat, 2.2, 0.7),
    )


def draw_panicle(drawing: Drawing) -> str:
    """Draw a loose bunch about the origin: bells seen from the side behind open flowers."""
    palette, random = drawing.palette, drawing.random
    color = palette.primary
    fill = drawing.define_linear_fill(shade_color(mix_colors(color, palette.tertiary, 0.6), 1.3), color)
    faces = [draw_trumpet(drawing, shade_color(color, density)) for density in (1.2, 1, 0.75)]
    bell = drawing.define_shape(
        draw_path("M0 0C34-3 46-17 84-18V18C46 17 34 3 0 0", fill), move_shape(faces[1], 86, 90, 0.38, aspect=0.5)
    )
    parts = [
        move_shape(bell, 0, angle + random.uniform(-16, 16), random.uniform(0.85, 1.15)) for angle in (30, 100, 165)
    ]
    for index, angle in enumerate((215, 325, 80)):
        center = get_polar_point(random.uniform(34, 52), angle) - 8j
        parts.append(move_shape(faces[index], center, random.uniform(0, 360), 0.46 + 0.03 * index, aspect=0.86))
    return drawing.define_shape(*parts)


def draw_bough(drawing: Drawing, limbs: Sequence[str], placements: str, scale: float = 1) -> Iterator[str]:
    palette = drawing.palette
    bark = mix_colors("#6b5340", palette.heading, 0.25)
    bud = move_shape(draw_path(TEARDROP, palette.primary), scale=0.11 * scale)
    panicle = draw_panicle(drawing)
    yield move_shape(drawing.scatter_shape(flip_shape(panicle), placements), (-16 - 14j) * scale, opacity=0.3)
    for index, points in enumerate(limbs):
        curve = Curve(points)
        yield draw_stroke(curve, bark, [width * scale * (0.5 if index else 1) for width in (10, 8, 6.5, 4.6, 3, 1.4)])
        twig = create_bent_curve(curve.get_point(0.9), 30 * scale, curve.get_angle(1), 20)
        yield draw_sprig(drawing, twig, bud, 12 * scale, count=3, stem=bark)
    yield drawing.scatter_shape(panicle, placements)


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
        "376,12,44 300,8,40 150,8,38 226,4,34 216,64,36 282,90,36 358,98,40 368,164,28 100,52,36 150,82,24",
    )
    yield drawing.scatter_shape(draw_trumpet(drawing, drawing.palette.primary), "34,98,9 372,232,8 40,26,7")


def draw_lower_bough(drawing: Drawing) -> Iterator[str]:
    limbs = ("-10,190 60,172 130,176 210,160", "30,180 30,130 22,84", "84,172 104,142 134,126")
    yield from draw_bough(drawing, limbs, "20,92,28 54,142,36 130,134,30 204,166,32 142,196,32 14,198,36 80,208,28")
    yield drawing.scatter_shape(draw_trumpet(drawing, drawing.palette.primary), "286,178,9 330,146,7 356,186,6")


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield from draw_bough(
        drawing,
        ("-140,18 -60,2 20,8 120,-6", "-50,2 -20,-18 10,-26", "20,8 50,24 78,28"),
        "-84,-2,28 0,-18,30 62,22,25 108,-8,29 -28,22,21",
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
        *add_landscape_layer(Layer(create_artwork(390, 250, draw_canopy), "top-right"), 1.15),
        *add_landscape_layer(Layer(create_artwork(390, 210, draw_lower_bough), "bottom-left"), 1.25),
    ),
    divider=create_ruled_divider(
        lambda drawing: drawing.scatter_shape(draw_trumpet(drawing, drawing.palette.primary), "-17,2,9 17,2,9 0,0,14"),
        34,
    ),
    footer=create_footer(draw_footer),
)
