"""Surf seen from above, with shells on the sand."""

import math
from collections.abc import Iterator

from layouts.artwork.colors import BLACK, WHITE, shade_color
from layouts.artwork.curves import Curve, build_blob, build_spline, format_points, get_polar_point
from layouts.artwork.foliage import draw_berry, draw_flat_leaf
from layouts.artwork.layers import add_landscape_layer, create_ruled_divider
from layouts.artwork.ornaments import draw_dots
from layouts.artwork.svg import Drawing, create_artwork, draw_line, draw_path, draw_rectangle, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes

SURF_WIDTH = 480


def draw_foam(drawing: Drawing, shore: list[complex], depth: float) -> str:
    """Draw a white band behind `shore` that breaks up into bubbles."""
    random = drawing.random
    curve = Curve(shore)
    bubble = drawing.define_shape(draw_path(build_blob(random, 10, 0.25, 6), BLACK))
    holes = []
    for index in range(230):
        distance = random.uniform(0.22, 1.1)
        point = curve.get_offset_point(0.095 + index / 284, -distance * depth)
        holes.append(move_shape(bubble, point, random.randint(-14, 14), round(distance * depth / 24, 2), aspect=0.5))
    band = build_spline(shore) + build_spline([point - depth * 1j for point in reversed(shore)], command="L")
    fading = "".join(
        move_shape(draw_line(curve.data, WHITE, depth * 0.5, 0.12), -depth * step * 1j) for step in (0.4, 0.8, 1.2)
    )
    return fading + drawing.cut_shape(
        draw_path(band, WHITE, opacity=0.88),
        drawing.wrap_shape("".join(holes), SURF_WIDTH)
        + move_shape(draw_line(curve.data, BLACK, depth * 0.3, 0.7), -depth * 0.9j),
    )


def draw_surf(drawing: Drawing) -> Iterator[str]:
    """Draw waves that wash down from the top edge, shallowest first."""
    palette, random = drawing.palette, drawing.random
    sand = mix_colors(palette.background, palette.highlight, 0.4)
    yield draw_rectangle(-1, 60, SURF_WIDTH + 2, 110, drawing.define_fade(sand, 1, 0))
    waves = (
        (108, 20, palette.secondary),
        (66, 14, shade_color(palette.primary, 0.8)),
        (26, 9, shade_color(palette.primary, 1.4)),
    )
    for y, depth, color in waves:
        heights = [y + random.uniform(-4, 4) + 9 * math.sin(math.tau * index / 8 + y / 22) for index in range(16)]
        shore = [complex(index * SURF_WIDTH / 16, heights[index % 16]) for index in range(-2, 19)]
        outline = build_spline(shore)
        fill = drawing.define_linear_fill(
            shade_color(color, 2.4), shade_color(color, 1.5), shade_color(color, 0.75), is_vertical=True
        )
        yield move_shape(draw_line(outline, shade_color(color, 2.4), 5, 0.14), 1.5j)
        yield draw_path(f"{outline}V-40H-60Z", fill)
        yield draw_foam(drawing, shore, depth)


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


def draw_coral(drawing: Drawing, start: complex, length: float, angle: float, depth: int) -> str:
    """Draw a limb that forks `depth` more times."""
    random = drawing.random
    end = start + get_polar_point(length, angle)
    control = (start + end) / 2 + get_polar_point(random.uniform(-4, 4), angle + 90)
    color = shade_color(drawing.palette.primary, 0.9 - 0.1 * (4 - depth))
    limb = draw_line(f"M{format_points(start)}Q{format_points(control, end)}", color, 1.6 + depth * 0.7)
    sides = (-1, 1) if depth else ()
    return limb + "".join(
        draw_coral(drawing, end, length * random.uniform(0.55, 0.8), angle + side * random.uniform(16, 36), depth - 1)
        for side in sides
    )


def draw_shore(drawing: Drawing) -> Iterator[str]:
    palette, random = drawing.palette, drawing.random
    grains = [complex(random.uniform(0, 390), 130 - random.expovariate(0.03)) for _ in range(260)]
    yield draw_rectangle(-1, 0, 392, 131, drawing.define_fade(palette.highlight, 0, 0.42)) + draw_dots(
        grains, palette.line, 1.2, 0.6
    )
    for start, length, angle in ((92 + 128j, 34, -84), (322 + 130j, 38, -98)):
        yield draw_coral(drawing, start, length, angle, 4)
    yield drawing.scatter_shape(draw_scallop(drawing, palette.tertiary), "112,100,27 334,100,25")
    yield drawing.scatter_shape(draw_scallop(drawing, palette.secondary), "226,106,19")
    yield drawing.scatter_shape(draw_starfish(drawing, shade_color(palette.tertiary, 1.2)), "44,82,40")
    yield drawing.scatter_shape(draw_starfish(drawing, palette.highlight), "280,98,26")
    yield drawing.scatter_shape(draw_sand_dollar(drawing), "172,108,17 372,112,12")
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
