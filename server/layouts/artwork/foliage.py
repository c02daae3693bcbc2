"""Leaves and branches. A leaf starts at the origin and is 100 units long along the x axis."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import Curve, build_spline, create_bent_curve, format_points, get_polar_point
from layouts.artwork.svg import Drawing, draw_circle, draw_line, draw_path, draw_stroke, move_shape
from layouts.colors import mix_colors


@dataclass(frozen=True)
class LeafShape:
    """`skew` below 1 moves the widest point towards the stem, and `sharpness` below 1 rounds the ends."""

    half_width: float
    skew: float = 0.85
    sharpness: float = 1
    vein_count: int = 0
    bend: float = 9


OVATE = LeafShape(25, skew=0.75, vein_count=4)
LANCEOLATE = LeafShape(14)
LINEAR = LeafShape(5.5, skew=0.7, sharpness=0.8, bend=12)
ORBICULAR = LeafShape(43, skew=1.05, sharpness=0.55, vein_count=3, bend=4)
OBOVATE = LeafShape(24, skew=1.3, sharpness=0.75)
LEAF_POSITIONS = (0, 0.08, 0.24, 0.44, 0.64, 0.82, 0.94, 1)


def draw_leaf(drawing: Drawing, shape: LeafShape, color: str) -> str:
    """Draw a watercolour leaf: dense at the base, with one half in shade and a darker edge."""
    random = drawing.random
    bend = random.uniform(0.3, 1) * shape.bend

    def get_point(position: float, side: float) -> complex:
        width = shape.half_width * abs(math.sin(math.pi * position**shape.skew)) ** shape.sharpness
        return complex(100 * position, side * width - bend * math.sin(math.pi * position * 1.25))

    upper = [get_point(position, -random.uniform(0.92, 1.06)) for position in LEAF_POSITIONS]
    lower = [get_point(position, random.uniform(0.85, 1.05)) for position in reversed(LEAF_POSITIONS)]
    midrib = [get_point(position, 0) for position in (0, 0.25, 0.5, 0.75, 1)]
    lower_edge = build_spline(lower, command="L") + "Z"
    starts = [0.1 + 0.62 * index / shape.vein_count for index in range(shape.vein_count)]
    veins = "".join(
        f"M{format_points(get_point(start, 0))}"
        f"Q{format_points(get_point(start + 0.07, side * 0.5), get_point(start + 0.2, side * 0.8))}"
        for start in starts
        for side in (-1, 1)
    )
    fill = drawing.define_linear_fill(shade_color(color, 1.3), color, shade_color(color, 0.68))
    return drawing.define_shape(
        draw_path(build_spline(upper) + lower_edge, fill, shade_color(color, 1.15), 0.8),
        draw_path(build_spline(midrib) + lower_edge, shade_color(color, 1.7), opacity=0.24),
        draw_line(build_spline(midrib[:-1]) + veins, shade_color(color, 0.35), 1.1, opacity=0.5),
    )


def draw_leaves(drawing: Drawing, shape: LeafShape, *colors: str) -> list[str]:
    """Return five leaves that range between two `colors`, by default the palette's foliage."""
    first, last = colors or (drawing.palette.foliage, drawing.palette.foliage_light)
    return [draw_leaf(drawing, shape, mix_colors(first, last, index / 4)) for index in range(5)]


def draw_flat_leaf(color: str, half_width: float = 24) -> str:
    control = round(half_width * 1.35, 1)
    return draw_path(f"M0 0C20-{control} 65-{control} 100 0 65 {control} 20 {control} 0 0", color)


def draw_branch(
    drawing: Drawing,
    curve: Curve,
    leaves: Sequence[str],
    size: float,
    *,
    spacing: float = 0.42,
    spread: float = 44,
    stem: str | None = None,
    start: float = 0.1,
    opacity: float | None = None,
) -> str:
    """Alternate `leaves` along `curve`, `spacing` leaf lengths apart. They shrink from `size` towards the tip."""
    random = drawing.random
    count = max(round(curve.length * (1 - start) / (size * spacing)), 2)
    thickness = min(size / 22, 2.2)
    parts = [draw_stroke(curve, stem or drawing.palette.foliage, [thickness * (1 - step / 9) for step in range(7)])]
    for index in range(count + 1):
        position = start + (1 - start) * index / count
        side = 1 if index % 2 else -1
        angle = curve.get_angle(position) + (0 if index == count else side * spread * random.uniform(0.7, 1.25))
        scale = size / 100 * (1.08 - 0.4 * position**2) * random.uniform(0.85, 1.1)
        aspect = side * random.uniform(0.75, 1.05)
        parts.append(move_shape(random.choice(leaves), curve.get_point(position), angle, scale, aspect=aspect))
    return move_shape("".join(parts), opacity=opacity)


def draw_frond(
    drawing: Drawing, curve: Curve, leaves: Sequence[str], size: float, count: int = 20, spread: float = 62
) -> str:
    """Draw a palm or a fern: `count` pairs of `leaves` that close towards the tip."""
    random = drawing.random
    parts = []
    for index in range(count):
        progress = index / (count - 1)
        position = 0.1 + 0.9 * progress
        scale = size / 100 * (0.45 + 0.55 * math.sin(math.pi * (0.18 + 0.8 * progress)))
        for side in (-1, 1):
            angle = curve.get_angle(position) + side * (spread * (1 - 0.88 * progress**1.8) + random.uniform(-3, 3))
            parts.append(move_shape(random.choice(leaves), curve.get_point(position), angle, scale, aspect=side))
    return "".join(parts)


def draw_berry(drawing: Drawing, color: str) -> str:
    """Draw a glossy sphere of radius 1 at the origin."""
    stops = [(0, shade_color(color, 0.45), 1), (0.55, color, 1), (1, shade_color(color, 1.5), 1)]
    return drawing.define_shape(
        draw_circle(0, 1, drawing.define_gradient("radialGradient", stops, cx=0.36, cy=0.32, r=0.7))
    )


def draw_sprig(
    drawing: Drawing, curve: Curve, tip: str, size: float, *, count: int = 8, stem: str | None = None
) -> str:
    """Draw a thin stem whose `count` side shoots, up to `size` long, each end in the shape `tip`."""
    random = drawing.random
    stems, tips = curve.data, [move_shape(tip, curve.get_point(1), curve.get_angle(1))]
    for index in range(count):
        position = 0.35 + 0.6 * index / count
        side = 1 if index % 2 else -1
        length = size * random.uniform(0.6, 1.1) * (1.35 - 0.7 * position)
        shoot = create_bent_curve(curve.get_point(position), length, curve.get_angle(position) + side * 24, side * 22)
        stems += f"M{format_points(shoot.get_point(0))}Q{format_points(shoot.get_point(0.5), shoot.get_point(1))}"
        tips.append(move_shape(tip, shoot.get_point(1), shoot.get_angle(1), random.uniform(0.75, 1.1)))
    return draw_line(stems, stem or drawing.palette.foliage, 0.7) + "".join(tips)


def draw_leaf_fan(
    drawing: Drawing, leaves: Sequence[str], center: complex, angles: Sequence[float], size: float
) -> str:
    """Draw one leaf from `center` at each of `angles`, to show from behind a flower."""
    random = drawing.random
    return "".join(
        move_shape(
            random.choice(leaves),
            center + get_polar_point(size * 0.4, angle),
            angle,
            size / 100 * random.uniform(0.85, 1.1),
        )
        for angle in angles
    )


def draw_branches(drawing: Drawing, leaves: Sequence[str], size: float, *curves: str, spacing: float = 0.42) -> str:
    return "".join(draw_branch(drawing, Curve(points), leaves, size, spacing=spacing) for points in curves)
