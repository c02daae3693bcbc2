"""Polished chips of coloured stone."""

import math
from collections.abc import Iterator
from functools import partial

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import build_polygon, get_polar_point
from layouts.artwork.layers import create_ruled_divider
from layouts.artwork.svg import Drawing, create_artwork, draw_path, draw_rectangle, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes

TILE_SIZE = 300


def draw_chip(drawing: Drawing, center: complex, radius: float, color: str) -> str:
    random = drawing.random
    count = random.randint(6, 9)
    corners = [
        get_polar_point(radius * random.uniform(0.72, 1.08), 360 * (index + random.uniform(-0.3, 0.3)) / count)
        for index in range(count)
    ]
    fill = drawing.define_linear_fill(color, shade_color(color, 0.8)) if radius > 12 else color
    return move_shape(draw_path(build_polygon(corners), fill, fill, min(radius / 5, 3)), center)


def draw_slab(drawing: Drawing, height: float = TILE_SIZE) -> Iterator[str]:
    """Pack chips from the largest to the smallest, with distances that wrap around the tile's edges."""
    palette, random = drawing.palette, drawing.random
    colors = [
        palette.primary,
        palette.secondary,
        palette.foliage_light,
        palette.highlight,
        palette.secondary,
        palette.foliage,
        palette.tertiary,
    ]
    circles: list[tuple[complex, float]] = []
    for radius, attempt_count in ((34, 8), (24, 26), (15, 100), (8, 320), (4, 520), (1.8, 420)):
        for _ in range(round(attempt_count * height / TILE_SIZE)):
            center = complex(random.uniform(0, TILE_SIZE), random.uniform(0, height))
            if all(
                math.hypot(
                    math.remainder((center - other).real, TILE_SIZE), math.remainder((center - other).imag, height)
                )
                > (radius + other_radius) * 0.92 + 1.2
                for other, other_radius in circles
            ):
                circles.append((center, radius))
    chips = "".join(
        draw_chip(drawing, center, radius, colors[index % 7]) for index, (center, radius) in enumerate(circles)
    )
    yield draw_rectangle(-1, -1, TILE_SIZE + 2, height + 2, mix_colors(palette.background, palette.secondary, 0.2))
    yield drawing.repeat_linearly(drawing.wrap_shape(chips, TILE_SIZE), 3, height * 1j, -height * 1j)


def draw_chips(drawing: Drawing) -> str:
    palette = drawing.palette
    chips = (
        (-38, 4, palette.highlight),
        (-22, 7, palette.foliage),
        (0, 10, palette.primary),
        (22, 7, palette.secondary),
        (38, 4, palette.tertiary),
    )
    return "".join(draw_chip(drawing, x, radius, color) for x, radius, color in chips)


DESIGN = Design(
    id="terrazzo",
    name="Terrazzo",
    styles=("modern",),
    composition="card",
    intro="tiles",
    typography=Typography("josefin", "sacramento", "jost", is_uppercase=True, letter_spacing=0.05),
    palettes=select_palettes("terracotta peach sorbet lagoon sage mauve mist petrol"),
    layers=(Layer(create_artwork(TILE_SIZE, TILE_SIZE, draw_slab), repeat="both"),),
    panel_fill="surface",
    borders=(Border(0, 1.5),),
    divider=create_ruled_divider(draw_chips, 50),
    footer=create_artwork(TILE_SIZE, 100, partial(draw_slab, height=100)),
    is_footer_repeated=True,
    button_shape="rounded",
)
