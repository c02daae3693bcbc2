"""Slices of agate with veins of gold."""

import math
from collections.abc import Iterator

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import Curve, build_spline, get_polar_point
from layouts.artwork.layers import add_landscape_layer, create_footer, create_ruled_divider
from layouts.artwork.ornaments import draw_dots
from layouts.artwork.svg import Drawing, create_artwork, draw_line, draw_path, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_slice(drawing: Drawing, radius: float) -> Iterator[str]:
    """Draw bands about the origin, each a small variation of the one outside it."""
    palette, random = drawing.palette, drawing.random
    foil = drawing.define_linear_fill(
        palette.line, shade_color(palette.highlight, 0.5), shade_color(palette.line, 1.4), palette.highlight
    )
    offsets = [1 + 0.09 * math.sin(index * math.tau / 6) + random.uniform(-0.05, 0.05) for index in range(30)]
    densities = (0.2, 0.45, 0.3, 0.8, 1.2, 0.6, 0.15, 0.9, 1.5, 2.1, 1.3, 0.5, 1, 1.8, 2.6, 1.6, 0.7, 0.25)
    for index, density in enumerate(densities):
        offsets = [offset + random.uniform(-0.018, 0.018) for offset in offsets]
        points = [
            get_polar_point(radius * offset * (1 - index * 0.046), step * 12) for step, offset in enumerate(offsets)
        ]
        outline = build_spline(points, is_closed=True)
        color = shade_color(mix_colors(palette.primary, palette.secondary, 0.3 * (index % 2)), density)
        fill = drawing.define_linear_fill(
            shade_color(color, 1.3), shade_color(color, 0.7), shade_color(color, 1.2), is_vertical=index % 2 == 0
        )
        is_vein = index in (0, 7, 13)
        yield draw_path(outline, fill, foil if is_vein else shade_color(color, 0.4), radius / 70 if is_vein else 0.5)
        hairline = drawing.define_shape(draw_line(outline, shade_color(color, 0.3), 0.5, 0.55))
        yield move_shape(hairline, scale=0.985) + move_shape(hairline, angle=0.6, scale=0.972)
        if is_vein:
            edge = Curve(points)
            flecks = [edge.get_offset_point(random.random(), random.gauss(0, radius / 36)) for _ in range(int(radius))]
            yield draw_dots(flecks[::2], palette.highlight, 1.1) + draw_dots(flecks[1::6], palette.line, 2.2)


def draw_corner(drawing: Drawing) -> Iterator[str]:
    yield move_shape("".join(draw_slice(drawing, 210)), 310 - 10j, 14, 1.2, aspect=0.6)


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield move_shape("".join(draw_slice(drawing, 150)), 64j, aspect=0.62)


CORNER = create_artwork(320, 220, draw_corner)

DESIGN = Design(
    id="agata",
    name="Ágata",
    styles=("modern",),
    composition="editorial",
    intro="tide",
    typography=Typography(display="dm-serif", accent="allura", body="jost"),
    palettes=select_palettes("teal jade blush lavender cobalt mist terracotta midnight"),
    layers=(
        *add_landscape_layer(Layer(CORNER, "top-right"), 1.7),
        Layer(CORNER, "bottom-left", scale=0.62, flip_x=True, flip_y=True, only="portrait"),
        Layer(CORNER, "bottom-right", flip_y=True, only="landscape"),
    ),
    divider=create_ruled_divider(
        lambda drawing: move_shape("".join(draw_slice(drawing, 60)), scale=0.28, aspect=0.7), 28
    ),
    footer=create_footer(draw_footer),
    button_shape="square",
)
