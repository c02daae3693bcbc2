"""Surf seen from above, with shells on the sand."""

import math
from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve, build_blob
from layouts.artwork.foliage import draw_berry, draw_flat_leaf
from layouts.artwork.layers import add_landscape_layer, create_ruled_divider
from layouts.artwork.ornaments import draw_dots
from layouts.artwork.svg import Drawing, create_artwork, draw_line, draw_path, draw_rectangle, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes

SURF_WIDTH = 480


def draw_surf(drawing: Drawing) -> Iterator[str]:
    """Draw waves that wash down from the top edge, shallowest first."""
    palette, random = drawing.palette, drawing.random
    sand = mix_colors(palette.background, palette.highlight, 0.35)
    yield draw_rectangle(-1, 0, SURF_WIDTH + 2, 170, drawing.define_fade(sand, 1.0, 0))
    waves = (
        (112, mix_colors(palette.secondary, sand, 0.2)),
        (82, mix_colors(palette.secondary, palette.primary, 0.55)),
        (52, palette.primary),
        (20, shade_color(palette.primary, 1.6)),
    )
    for y, color in waves:
        heights = [y + random.uniform(-4, 4) + 11 * math.sin(math.tau * index / 8 + y / 22) for index in range(16)]
        shore = [complex(index * SURF_WIDTH / 16, heights[index % 16]) for index in range(-2, 19)]
        curve = Curve(shore)
        yield draw_path(
            f"{curve.data}V-40H-60Z",
            drawing.define_linear_fill(
                shade_color(color, 1.8), shade_color(color, 1.25), shade_color(color, 0.7), is_vertical=True
            ),
        )
        yield move_shape(draw_line(curve.data, shade_color(color, 2), 4, 0.12), 3j) + draw_line(
            curve.data, WHITE, y / 36, 0.9
        )
        cell = drawing.define_shape(draw_line(build_blob(random, 10, 0.3, 6), WHITE, 1.3))
        foam = [
            move_shape(
                cell,
                curve.get_offset_point(0.1 + index / 75, -random.uniform(3, 9)),
                random.uniform(-20, 20),
                random.uniform(0.5, 1.3),
                aspect=0.45,
                opacity=0.55,
            )
            for index in range(60)
        ]
        spray = [curve.get_offset_point(random.uniform(0.1, 0.9), -random.expovariate(0.3)) for _ in range(170)]
        yield drawing.wrap_shape("".join(foam) + draw_dots(spray, WHITE, 1.7, 0.8), SURF_WIDTH)


def draw_scallop(drawing: Drawing, color: str) -> str:
    fill = drawing.define_linear_fill(shade_color(color, 1.4), shade_color(color, 0.4), color, shade_color(color, 0.45))
    rib = drawing.define_shape(draw_path("M0 0 150-17C172-15 172 15 150 17Z", fill, shade_color(color, 1.4), 2))
    ribs = [
        move_shape(rib, 76j, -90 + step * 11, 1 - abs(step) ** 2 * 0.008)
        for step in (-5, 5, -4, 4, -3, 3, -2, 2, -1, 1, 0)
    ]
    return drawing.define_shape(draw_path("M-42 48H42L36 84H-36Z", color, shade_color(color, 1.4), 2), *ribs)


def draw_starfish(drawing: Drawing, color: str) -> str:
    arm = draw_path(
        "M0-24C34-22 60-6 96-7Q106-2 97 4C62 12 36 18 0 24Z",
        drawing.define_radial_fill(shade_color(color, 1.4), shade_color(color, 0.7)),
    )
    dots = draw_dots([complex(x, -x / 60) for x in range(14, 92, 13)], WHITE, 5, 0.8)
    return drawing.define_shape(drawing.repeat_radially(arm, 5, -90), drawing.repeat_radially(dots, 5, -90))


def draw_sand_dollar(drawing: Drawing) -> str:
    color = drawing.palette.line
    petal = move_shape(draw_flat_leaf(shade_color(color, 0.8), 18), 8, scale=0.56) + draw_line("M74 0H84", color, 5)
    return drawing.define_shape(
        draw_path(build_blob(drawing.random, 98, 0.03), shade_color(color, 0.25), color, 3),
        drawing.repeat_radially(petal, 5),
    )


def draw_shore(drawing: Drawing) -> Iterator[str]:
    palette, random = drawing.palette, drawing.random
    grains = [complex(random.uniform(0, 390), 130 - random.expovariate(0.03)) for _ in range(260)]
    yield draw_rectangle(-1, 0, 392, 131, drawing.define_fade(palette.highlight, 0, 0.42)) + draw_dots(
        grains, palette.line, 1.2, 0.6
    )
    yield drawing.scatter_shape(draw_scallop(drawing, palette.tertiary), "104,94,24 338,62,20")
    yield drawing.scatter_shape(draw_scallop(drawing, palette.secondary), "232,104,15")
    yield drawing.scatter_shape(draw_starfish(drawing, shade_color(palette.tertiary, 1.2)), "48,70,36")
    yield drawing.scatter_shape(draw_starfish(drawing, palette.highlight), "290,96,23")
    yield drawing.scatter_shape(draw_sand_dollar(drawing), "168,106,15 362,106,12")
    yield drawing.scatter_shape(
        move_shape(draw_berry(drawing, shade_color(palette.line, 0.5)), scale=100),
        "138,114,4 200,96,3 258,118,3 20,114,4 326,108,3",
    )


SHORE = create_artwork(390, 130, draw_shore)

DESIGN = Design(
    id="praia",
    name="Praia",
    styles=("tropical",),
    composition="frame",
    intro="tide",
    typography=Typography(display="parisienne", accent="cormorant-italic", body="jost", uses_ampersand=True),
    palettes=select_palettes("lagoon teal sky cobalt mist sage coral lavender"),
    layers=(
        *add_landscape_layer(Layer(create_artwork(SURF_WIDTH, 170, draw_surf), "top", repeat="x", scale=1.05), 0.9),
        Layer(SHORE, "bottom", repeat="x"),
    ),
    divider=create_ruled_divider(
        lambda drawing: move_shape(draw_scallop(drawing, drawing.palette.tertiary), 1j, scale=0.15)
    ),
    footer=SHORE,
    is_footer_repeated=True,
)
