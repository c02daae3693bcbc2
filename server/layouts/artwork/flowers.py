"""Flowers seen from above. Each is centred on the origin and has a radius of about 100 units."""

import math

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import GOLDEN_ANGLE, build_spline, format_points, get_polar_point, list_spiral_points
from layouts.artwork.svg import Drawing, draw_circle, draw_line, draw_path, move_shape
from layouts.colors import mix_colors


def build_petal(drawing: Drawing, span: float, ruffle: float, point_count: int = 7) -> str:
    """Return a petal along the x axis that covers `span` degrees, with an edge that varies by `ruffle` units."""
    edge = []
    for index in range(point_count):
        side = 2 * index / (point_count - 1) - 1
        radius = 100 - 20 * abs(side) ** 3 + drawing.random.uniform(-ruffle, ruffle)
        edge.append(get_polar_point(radius, side * span * 0.44))
    return build_spline([0, get_polar_point(52, -span * 0.54), *edge, get_polar_point(52, span * 0.54)], is_closed=True)


def draw_petal(
    drawing: Drawing, color: str, span: float = 70, ruffle: float = 3, *, start: float = 10, point_count: int = 7
) -> str:
    """Draw a veined petal that casts a shadow and fades towards its edge from the radius `start`."""
    outline = build_petal(drawing, span, ruffle, point_count)
    fill = drawing.define_radial_fill(
        shade_color(color, 1.9), shade_color(color, 1.05), shade_color(color, 0.52), start=start
    )
    veins = "".join(
        f"M{format_points(get_polar_point(20, angle), get_polar_point(drawing.random.uniform(62, 86), angle))}"
        for angle in (span * step * 0.13 for step in range(-2, 3))
    )
    return drawing.define_shape(
        draw_line(outline, shade_color(color, 2.2), 4, opacity=0.12),
        draw_path(outline, fill),
        draw_line(veins, shade_color(color, 1.7), 0.9, opacity=0.22),
    )


def draw_petal_ring(drawing: Drawing, petals: list[str], count: int, scale: float = 1) -> str:
    random = drawing.random
    offset = random.uniform(0, 360)
    indices = [*range(0, count, 2), *range(1, count, 2)]
    return "".join(
        move_shape(
            random.choice(petals),
            0,
            offset + 360 * (index + random.uniform(-0.14, 0.14)) / count,
            scale * random.uniform(0.92, 1.04),
        )
        for index in indices
    )


def draw_stamens(drawing: Drawing, radius: float, color: str, center_color: str, count: int = 34) -> str:
    tips = [get_polar_point(radius * drawing.random.uniform(0.66, 1), 360 * index / count) for index in range(count)]
    return (
        draw_line("".join(f"M0 0 {format_points(tip)}" for tip in tips), shade_color(color, 1.3), 0.9)
        + draw_line("".join(f"M{format_points(tip)}h.1" for tip in tips), color, radius / 6)
        + draw_circle(0, radius * 0.48, center_color)
        + draw_circle(radius * (-0.1 - 0.1j), radius * 0.27, shade_color(center_color, 0.7), 0.6)
    )


def draw_rose(drawing: Drawing, color: str) -> str:
    """Draw open outer petals around a tilted spiral of cupped ones."""
    random = drawing.random
    outer = [draw_petal(drawing, shade_color(color, 0.85), 84, 4.5, start=40) for _ in range(3)]
    parts = [draw_petal_ring(drawing, outer, 6), draw_petal_ring(drawing, outer, 5, 0.84)]
    cupped = [draw_petal(drawing, shade_color(color, density), 128, 3.5, start=52) for density in (1, 1.15, 1.4, 1.7)]
    for index in range(17):
        center = -1j * (3 + index * 0.55)
        angle = index * GOLDEN_ANGLE + random.uniform(-9, 9)
        parts.append(move_shape(cupped[index // 5], center, angle, 0.68 * (1 - index / 19) ** 1.05))
    return drawing.define_shape(move_shape("".join(parts), aspect=0.94))


def draw_peony(drawing: Drawing, color: str) -> str:
    petals = [draw_petal(drawing, color, 62, 7, start=25, point_count=9) for _ in range(3)]
    rings = [
        draw_petal_ring(drawing, petals, count, scale) for count, scale in ((8, 1), (8, 0.82), (7, 0.62), (6, 0.43))
    ]
    highlight = drawing.palette.highlight
    return drawing.define_shape(*rings, draw_stamens(drawing, 21, highlight, shade_color(highlight, 1.7)))


def draw_anemone(drawing: Drawing, color: str, center_color: str) -> str:
    petals = [draw_petal(drawing, color, 76, 4) for _ in range(3)]
    rings = [draw_petal_ring(drawing, petals, 6), draw_petal_ring(drawing, petals, 5, 0.8)]
    return drawing.define_shape(*rings, draw_stamens(drawing, 36, center_color, center_color))


def draw_blossom(drawing: Drawing, color: str, petal_count: int = 5, center_color: str | None = None) -> str:
    """Draw a single ring of petals: a jasmine at 5, a cosmos at 8 and a daisy at 16."""
    petals = [draw_petal(drawing, color, 310 / petal_count, 4, point_count=5) for _ in range(2)]
    center = center_color or drawing.palette.highlight
    seeds = "".join(f"M{format_points(point)}h.1" for point in list_spiral_points(14, 17))
    return drawing.define_shape(
        draw_petal_ring(drawing, petals, petal_count),
        draw_circle(0, 20, center),
        draw_line(seeds, shade_color(center, 2), 4, 0.6),
    )


def draw_dahlia(drawing: Drawing, color: str) -> str:
    def draw_pointed_petal(tone: str) -> str:
        fill = drawing.define_radial_fill(shade_color(tone, 2.3), tone, shade_color(tone, 0.5), start=42)
        return drawing.define_shape(
            draw_path("M0 0C40-20 80-26 102 0 80 26 40 20 0 0", fill, shade_color(tone, 1.6), 0.6),
            draw_path("M40 0Q70-13 94 0 70 6 40 0", shade_color(tone, 2), opacity=0.25),
        )

    petals = [draw_pointed_petal(shade_color(color, density)) for density in (0.9, 1.1, 1.45)]
    return drawing.define_shape(
        *(move_shape(petals[index // 22], 0, index * GOLDEN_ANGLE, 1 - 0.9 * index / 66) for index in range(66))
    )


def draw_marigold(drawing: Drawing, color: str) -> str:
    petals = [
        draw_petal(drawing, shade_color(color, density), 40, 6, start=48, point_count=9) for density in (1, 1.15, 1.4)
    ]
    return drawing.define_shape(
        *(move_shape(petals[index // 18], 0, index * GOLDEN_ANGLE, 1 - 0.88 * index / 54) for index in range(54))
    )


def draw_cluster(drawing: Drawing, florets: list[str], count: int, floret_scale: float) -> str:
    """Pack `count` florets into a ball, foreshortened towards its edge."""
    random = drawing.random
    parts = []
    for point in list_spiral_points(count, 100 - 70 * floret_scale):
        floret = move_shape(random.choice(florets), 0, random.uniform(0, 360))
        center = point + complex(random.uniform(-4, 4), random.uniform(-4, 4))
        tangent = math.degrees(math.atan2(point.imag, point.real)) + 90
        scale = floret_scale * random.uniform(0.85, 1.15)
        parts.append(move_shape(floret, center, tangent, scale, aspect=1 - 0.35 * (abs(point) / 100) ** 2))
    return "".join(parts)


def draw_hydrangea(drawing: Drawing, color: str, second_color: str) -> str:
    florets = []
    for ratio, density in ((0, 1.15), (0.1, 0.8), (0.4, 0.95), (0.7, 0.65)):
        tone = shade_color(mix_colors(color, second_color, ratio), density)
        fill = drawing.define_radial_fill(shade_color(tone, 1.5), tone, shade_color(tone, 0.6))
        petal = draw_path("M0 0C22-52 80-56 102 0 80 54 24 50 0 0", fill, shade_color(tone, 1.4), 2)
        florets.append(
            drawing.define_shape(drawing.repeat_radially(petal, 4), draw_circle(0, 10, shade_color(tone, 0.2)))
        )
    return drawing.define_shape(draw_circle(0, 80, shade_color(color, 1.8)), draw_cluster(drawing, florets, 46, 0.22))


def draw_bud(drawing: Drawing, color: str) -> str:
    """Draw a closed bud that starts at the origin and is 100 units long along the x axis."""
    fill = drawing.define_linear_fill(shade_color(color, 1.6), shade_color(color, 0.7))
    return drawing.define_shape(
        draw_path("M8 0C14-42 66-40 98-8Q102 2 94 12C62 42 14 40 8 0", fill),
        draw_path("M8 0C30-14 66 4 94 12 62 42 14 40 8 0", shade_color(color, 1.7), opacity=0.4),
        draw_path(
            "M-4 0C2-34 34-38 64-36 42-26 30-16 26-6L58 2 26 8C32 20 44 28 60 36 30 38 2 32-4 0",
            drawing.palette.foliage,
        ),
    )
