"""Araucárias on mountain ridges in the morning mist."""

import math
from collections.abc import Iterator

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import build_spline
from layouts.artwork.layers import add_landscape_layer, create_ruled_divider
from layouts.artwork.ornaments import build_rays
from layouts.artwork.scenery import draw_cloud, draw_gulls, draw_ridge, draw_sun
from layouts.artwork.svg import Drawing, create_artwork, draw_line, draw_path, draw_rectangle, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes

RANGE_WIDTH = 600


def draw_araucaria(drawing: Drawing, color: str) -> str:
    """The tree stands on the origin and is 100 units tall."""
    tuft = drawing.define_shape(draw_line(build_rays(13, 0, 6, 165, 210), color, 1.1))
    limbs = [(-62, 38, -80), (-69, 33, -87), (-76, 26, -92), (-83, 17, -96), (-89, 7, -98)]
    half = [
        draw_line(f"M0 {y}Q{reach * 0.85:g} {y + 3} {reach} {top}", color, 1.1)
        + move_shape(tuft, complex(reach, top), aspect=0.75)
        + move_shape(tuft, complex(reach * 0.8, top * 0.45 + y * 0.55), scale=0.6)
        for y, reach, top in limbs
    ]
    return drawing.define_shape(draw_path("M-2 0-.7-96H.7L2 0Z", color), drawing.mirror_shape(*half))


def draw_range(drawing: Drawing) -> Iterator[str]:
    palette, random = drawing.palette, drawing.random
    for index, y in enumerate((112, 142, 172, 200)):
        color = mix_colors(mix_colors(palette.primary, palette.background, 0.4), palette.foliage, (index / 3) ** 1.3)
        phase = random.uniform(0, math.tau)
        heights = [
            y + (15 - 3 * index) * math.sin(math.tau * step / 12 + phase) + random.uniform(-5, 5) for step in range(24)
        ]
        skyline = [complex(step * RANGE_WIDTH / 24, heights[step % 24]) for step in range(-2, 27)]
        mist = mix_colors(color, palette.background, 0.85 if index < 3 else 0)
        yield draw_path(
            f"{build_spline(skyline)}V{y + 62}H-50Z", drawing.define_linear_fill(color, mist, is_vertical=True)
        )
        tree = draw_araucaria(drawing, color)
        steps = ((), (2, 3, 9, 10, 11, 17, 22), (1, 4, 9, 14, 15, 20), (3, 6, 18, 21))[index]
        for step in steps:
            yield move_shape(
                tree, skyline[step + 2] + 3j, scale=(0, 0.26, 0.48, 0.7)[index] * random.uniform(0.7, 1.15)
            )


def draw_dawn(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield draw_sun(drawing, 0, 20, palette.highlight)
    yield draw_cloud(drawing, -34 + 20j, 90, 0.95) + draw_cloud(drawing, 52 + 6j, 64, 0.9)
    yield draw_gulls(drawing, palette.foliage, "-84,-16 -106,-4 96,-24")


def draw_haze(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    stops = [(0, palette.primary, 0.7), (0.5, palette.primary, 0.24), (1, palette.primary, 0)]
    yield draw_rectangle(-1, 0, 42, 190, drawing.define_gradient("linearGradient", stops, x2=0, y2=1))


def draw_emblem(drawing: Drawing) -> str:
    return move_shape(draw_araucaria(drawing, drawing.palette.heading), 15j, scale=0.29)


def draw_grove(drawing: Drawing) -> Iterator[str]:
    color = shade_color(drawing.palette.foliage, 1.25)
    tree = draw_araucaria(drawing, color)
    yield move_shape(draw_araucaria(drawing, drawing.palette.foliage), 74 + 196j, 2, 1.05)
    yield move_shape(tree, 20 + 190j, -1, 1.7)
    yield draw_ridge("-10,176 40,182 110,194 170,202", color, 202)


GROVE = create_artwork(170, 200, draw_grove)
RANGE = create_artwork(RANGE_WIDTH, 220, draw_range)

DESIGN = Design(
    id="serra",
    name="Serra",
    styles=("rustic", "regional"),
    composition="frame",
    intro="sunrise",
    typography=Typography("marcellus", "allura", "jost", is_uppercase=True, letter_spacing=0.1),
    palettes=select_palettes("sky mist sage lagoon terracotta mauve lavender peach"),
    layers=(
        Layer(
            create_artwork(40, 190, draw_haze),
            "top",
            repeat="x",
        ),
        Layer(create_artwork(240, 124, draw_dawn, is_centered=True), "top", "text", "bottom", dy=10),
        *add_landscape_layer(Layer(RANGE, "bottom", repeat="x"), 0.76),
        *add_landscape_layer(Layer(GROVE, "bottom-left", scale=0.88), 1.85),
        *add_landscape_layer(Layer(GROVE, "bottom-right", scale=0.8, flip_x=True), 1.7),
    ),
    divider=create_ruled_divider(draw_emblem),
    footer=create_artwork(
        RANGE_WIDTH * 0.7, 120, lambda drawing: [move_shape("".join(draw_range(drawing)), -33j, scale=0.7)]
    ),
    is_footer_repeated=True,
    button_shape="rounded",
)
