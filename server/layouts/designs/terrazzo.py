"""A polished terrazzo floor with discs of darker stone, inlaid in brass."""

import math
from collections.abc import Iterator, Sequence
from functools import partial

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import build_polygon, get_polar_point
from layouts.artwork.layers import add_landscape_layer, create_ruled_divider
from layouts.artwork.ornaments import draw_dots
from layouts.artwork.svg import (
    Drawing,
    create_artwork,
    draw_circle,
    draw_line,
    draw_path,
    draw_rectangle,
    draw_ring,
    move_shape,
)
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes

TILE_SIZE = 240
DISC_RADIUS = 116
# The radius of each size of chip, and the number of attempts to place one in a tile.
CHIP_SIZES = ((19, 7), (12, 24), (7, 80), (3.6, 220))


def draw_chip(drawing: Drawing, center: complex, radius: float, color: str) -> str:
    random = drawing.random
    count, angle, aspect = random.randint(4, 6), random.uniform(0, 360), random.uniform(0.55, 0.95)
    corners = [
        get_polar_point(radius * random.uniform(0.8, 1.1), 360 * (index + random.uniform(-0.3, 0.3)) / count)
        for index in range(count)
    ]
    points = [center + complex(corner.real, corner.imag * aspect) * get_polar_point(1, angle) for corner in corners]
    fill = drawing.define_linear_fill(shade_color(color, 1.15), shade_color(color, 0.8)) if radius > 10 else color
    return draw_path(build_polygon(points), fill)


def draw_chips(drawing: Drawing, colors: Sequence[str]) -> str:
    """Pack a tile with chips from the largest to the smallest. Distances wrap around the tile's edges."""
    random = drawing.random

    def choose_point() -> complex:
        return complex(random.uniform(0, TILE_SIZE), random.uniform(0, TILE_SIZE))

    def measure_distance(offset: complex) -> float:
        return math.hypot(math.remainder(offset.real, TILE_SIZE), math.remainder(offset.imag, TILE_SIZE))

    circles: list[tuple[complex, float]] = []
    for radius, attempt_count in CHIP_SIZES:
        for _ in range(attempt_count):
            center = choose_point()
            if all(measure_distance(center - other) > radius + other_radius + 3 for other, other_radius in circles):
                circles.append((center, radius))
    grains = [draw_dots([choose_point() for _ in range(70)], color, 1.3, 0.6) for color in colors[:3]]
    chips = [draw_chip(drawing, *circle, colors[index % len(colors)]) for index, circle in enumerate(circles)]
    return "".join(grains + chips)


def draw_slab(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    colors = (
        palette.primary, palette.foliage, palette.highlight, palette.secondary, palette.foliage_light,
        palette.secondary, palette.tertiary, palette.surface,
    )  # fmt: skip
    row = drawing.wrap_shape(draw_chips(drawing, colors), TILE_SIZE)
    yield draw_rectangle(-1, -1, TILE_SIZE + 2, TILE_SIZE + 2, mix_colors(palette.background, palette.secondary, 0.22))
    yield drawing.repeat_linearly(row, 3, TILE_SIZE * 1j, -TILE_SIZE * 1j)


def draw_disc(drawing: Drawing, is_green: bool) -> Iterator[str]:
    palette = drawing.palette
    stone = palette.foliage if is_green else palette.primary
    colors = (shade_color(stone, 0.2), shade_color(stone, 0.55), shade_color(stone, 1.7), palette.secondary)
    chips = move_shape(draw_chips(drawing, colors), -TILE_SIZE * (0.5 + 0.5j))
    brass = drawing.define_linear_fill(
        shade_color(palette.line, 1.4), shade_color(palette.highlight, 0.5), palette.line
    )
    yield draw_circle(0, DISC_RADIUS, stone)
    yield drawing.clip_shape(chips, f"M0-{DISC_RADIUS}a{DISC_RADIUS} {DISC_RADIUS} 0 1 0 .01 0Z")
    yield draw_ring(0, DISC_RADIUS, brass, 3.5)


def draw_emblem(drawing: Drawing) -> str:
    palette = drawing.palette
    colors = (palette.foliage, palette.secondary, palette.primary)
    arches = [
        draw_line(f"M-{r} 12a{r} {r} 0 0 1 {2 * r} 0", color, 4) for r, color in zip((8, 15, 22), colors, strict=True)
    ]
    chips = draw_chip(drawing, 36 + 1j, 6, palette.tertiary) + draw_chip(drawing, 48, 4, palette.highlight)
    return "".join(arches) + drawing.mirror_shape(chips)


def draw_footer(drawing: Drawing) -> Iterator[str]:
    floor = "".join(draw_slab(drawing)) + draw_line(f"M-1 1H{TILE_SIZE + 1}", drawing.palette.line, 3)
    yield move_shape(drawing.clip_shape(floor, f"M0 0H{TILE_SIZE}V120H0Z"), 40j)
    for x, scale, is_green in ((80, 0.62, False), (180, 0.44, True)):
        yield move_shape("".join(draw_disc(drawing, is_green)), complex(x, 120), scale=scale)


EMBLEM = create_artwork(110, 32, lambda drawing: [draw_emblem(drawing)], is_centered=True)
PRIMARY_DISC = create_artwork(240, 240, partial(draw_disc, is_green=False), is_centered=True, seed=2)
FOLIAGE_DISC = create_artwork(240, 240, partial(draw_disc, is_green=True), is_centered=True, seed=3)

DESIGN = Design(
    id="terrazzo",
    name="Terrazzo",
    styles=("modern",),
    composition="arch",
    intro="tiles",
    typography=Typography("josefin", "sacramento", "jost", is_uppercase=True, letter_spacing=0.05),
    palettes=select_palettes("terracotta peach sorbet lagoon sage mauve mist petrol"),
    layers=(
        Layer(create_artwork(TILE_SIZE, TILE_SIZE, draw_slab), repeat="both"),
        *add_landscape_layer(Layer(PRIMARY_DISC, "top-right", "panel", "center", dx=-20, dy=56), 1.45),
        *add_landscape_layer(Layer(FOLIAGE_DISC, "bottom-left", "panel", "center", dx=6, dy=-34, scale=0.95), 1.45),
        Layer(EMBLEM, "top", "text", "bottom", dy=-10, scale=1.15, is_in_front=True),
    ),
    panel_fill="surface",
    borders=(Border(-3, 3.5), Border(6, 0.7)),
    divider=create_ruled_divider(draw_emblem, 60),
    footer=create_artwork(TILE_SIZE, 120, draw_footer),
    is_footer_repeated=True,
    button_shape="rounded",
)
