"""Slices of banded agate with crystal cores and veins of gold."""

import math
from collections.abc import Iterator
from itertools import pairwise

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve, build_polygon, build_spline, get_polar_point
from layouts.artwork.layers import create_footer, create_ruled_divider
from layouts.artwork.ornaments import draw_dots
from layouts.artwork.svg import Drawing, create_artwork, draw_line, draw_path, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes

POINT_COUNT = 24
# The width, as a fraction of the radius, and the density of each band from the edge inwards.
BANDS = (
    (0.03, 1.9), (0.05, 1.2), (0.015, 0.3), (0.04, 0.8), (0.012, 0.1), (0.06, 0.45), (0.02, 0.15), (0.05, 1),
    (0.07, 1.7), (0.012, 0.5), (0.05, 2.3), (0.02, 1.1), (0.03, 0.6), (0.015, 0.08), (0.05, 0.35), (0.02, 0.9),
    (0.04, 1.5), (0.03, 0.5), (0.02, 0.1),
)  # fmt: skip
VEIN_INDEXES = (0, 7, 15)


def list_outline_points(drawing: Drawing, radius: float) -> list[complex]:
    angles = [math.tau * index / POINT_COUNT for index in range(POINT_COUNT)]
    factors = [1 + 0.07 * math.sin(3 * angle + 1) + 0.04 * math.sin(5 * angle) for angle in angles]
    return [
        get_polar_point(radius * (factor + drawing.random.uniform(-0.03, 0.03)), math.degrees(angle))
        for factor, angle in zip(factors, angles, strict=True)
    ]


def draw_crystals(drawing: Drawing, outline: list[complex]) -> Iterator[str]:
    """Fill `outline` with rings of triangular facets that darken towards the centre."""
    random = drawing.random
    rings = [outline] + [
        [point * scale * random.uniform(0.84, 1.16) * get_polar_point(1, random.uniform(-6, 6)) for point in outline]
        for scale in (0.76, 0.52, 0.28, 0)
    ]
    for depth, (outer, inner) in enumerate(pairwise(rings)):
        for index in range(POINT_COUNT):
            for facet in (
                (outer[index - 1], outer[index], inner[index]),
                (outer[index - 1], inner[index], inner[index - 1]),
            ):
                density = random.choice((0.04, 0.12, 0.26)) * (1 + depth * 1.3)
                yield draw_path(build_polygon(facet), shade_color(drawing.palette.primary, density))


def draw_slice(drawing: Drawing, radius: float) -> Iterator[str]:
    palette, random = drawing.palette, drawing.random
    foil = drawing.define_linear_fill(
        palette.line, shade_color(palette.highlight, 0.45), shade_color(palette.line, 1.5), palette.highlight
    )
    points, scale = list_outline_points(drawing, radius), 1.0
    for index, (width, density) in enumerate(BANDS):
        points = [point * random.uniform(0.992, 1.008) for point in points]
        band_points = [point * scale for point in points]
        outline = build_spline(band_points, is_closed=True)
        color = shade_color(palette.primary, density)
        fill = drawing.define_linear_fill(
            shade_color(color, 1.3), shade_color(color, 0.65), shade_color(color, 1.2), is_vertical=index % 2 == 0
        )
        yield draw_path(outline, fill, shade_color(color, 0.5), 0.5)
        if width >= 0.05:
            hairline = drawing.define_shape(draw_line(outline, WHITE, 0.5, 0.35))
            yield move_shape(hairline, scale=0.98) + move_shape(hairline, angle=0.6, scale=0.96)
        if index in VEIN_INDEXES:
            edge = Curve([*band_points, band_points[0]])
            flecks = [edge.get_offset_point(random.random(), random.gauss(0, radius / 40)) for _ in range(int(radius))]
            yield draw_line(outline, foil, radius / (90 if index else 42))
            yield draw_dots(flecks[::2], palette.highlight, 1.2) + draw_dots(flecks[1::6], palette.line, 2.4)
        scale -= width
    core = [point * scale for point in points]
    yield draw_path(build_spline(core, is_closed=True), WHITE)
    yield from draw_crystals(drawing, core)


def draw_marbling(drawing: Drawing) -> Iterator[str]:
    """Draw faint bands about the origin. They lie under the text, so they barely differ from the background."""
    palette, random = drawing.palette, drawing.random
    points = list_outline_points(drawing, 1)
    for index, radius in enumerate(range(440, 180, -26)):
        points = [point * random.uniform(0.985, 1.015) for point in points]
        outline = build_spline([point * radius for point in points], is_closed=True)
        yield draw_path(outline, mix_colors(palette.background, palette.secondary, 0.01 * index + 0.035 * (index % 2)))
        if index % 3 == 0:
            yield draw_line(outline, palette.line, 0.6, 0.35)


def draw_emblem(drawing: Drawing) -> str:
    palette = drawing.palette
    outline = build_spline(list_outline_points(drawing, 19), is_closed=True)
    bands = [
        move_shape(draw_path(outline, shade_color(palette.primary, density)), scale=0.92 - 0.15 * index)
        for index, density in enumerate((1.5, 0.4, 1, 1.9, 0.1))
    ]
    return move_shape(draw_path(outline, palette.line) + "".join(bands), aspect=0.7)


def draw_footer(drawing: Drawing) -> Iterator[str]:
    half_slice = drawing.define_shape(*draw_slice(drawing, 150))
    yield drawing.mirror_shape(move_shape(half_slice, 122 + 66j, 50, 0.4))
    yield move_shape(half_slice, 62j, scale=0.7)


SLICE = create_artwork(440, 440, lambda drawing: draw_slice(drawing, 180), is_centered=True)
MARBLING = create_artwork(1040, 1040, draw_marbling, is_centered=True)

DESIGN = Design(
    id="agata",
    name="Ágata",
    styles=("modern",),
    composition="editorial",
    intro="tide",
    typography=Typography(display="dm-serif", accent="allura", body="jost"),
    palettes=select_palettes("teal jade blush lavender cobalt mist terracotta midnight"),
    layers=(
        Layer(MARBLING, "top-right", pivot="center", dx=-60, scale=0.8, only="portrait"),
        Layer(MARBLING, "right", pivot="center", dx=-110, dy=-70, scale=1.15, only="landscape"),
        Layer(SLICE, "top-right", pivot="center", dx=-70, dy=-4, scale=0.84, only="portrait"),
        Layer(SLICE, "top-left", pivot="center", dx=74, dy=-30, scale=0.5, rotation=130, only="portrait"),
        Layer(SLICE, "bottom-right", pivot="center", dx=-26, dy=0, scale=0.66, rotation=70, only="portrait"),
        Layer(SLICE, "bottom-right", pivot="center", dx=-250, dy=0, scale=0.72, rotation=70, only="landscape"),
        Layer(SLICE, "right", pivot="center", dx=-96, dy=-80, scale=1.3, only="landscape"),
    ),
    divider=create_ruled_divider(draw_emblem, 28),
    footer=create_footer(draw_footer),
    button_shape="square",
)
