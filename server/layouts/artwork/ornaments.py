"""Small flat motifs that several designs use."""

import math

from layouts.artwork.curves import Curve, format_number, format_points, get_polar_point
from layouts.artwork.svg import draw_line, draw_path, draw_stroke

# Paths about the origin, 20 units across.
HEART = "M0 9C-16-2-8-14 0-5 8-14 16-2 0 9Z"
SPARKLE = "M0-10Q1-1 10 0 1 1 0 10-1 1-10 0-1-1 0-10Z"
DIAMOND = "M0-10 10 0 0 10-10 0Z"
# Paths from the origin to x = 100.
TEARDROP = "M0 0C30-4 55-22 78-22 107-22 107 22 78 22 55 22 30 4 0 0Z"
OGEE_PETAL = "M0 0C25-6 38-27 60-25 80-23 84-7 100 0 84 7 80 23 60 25 38 27 25 6 0 0Z"
# A bird in flight that faces right, 100 units across, about the origin.
DOVE = (
    "M50-14 41-17C37-26 26-25 22-15 20-9 16-6 10-6 12-24-2-40-30-48-29-40-27-36-22-32L-33-34C-31-26-27-22-20-19"
    "L-28-18C-24-8-16-2-8 2-20 10-34 12-50 8L-44 17-50 21-40 25-42 32C-28 30-20 23-12 21 14 27 36 16 41-10Z"
)


def build_scallops(count: int, radius: float) -> str:
    """Return a disc of `radius` about the origin whose edge is `count` half circles."""
    lobe = format_number(radius * math.sin(math.pi / count) * 1.04)
    points = [get_polar_point(radius, 360 * (index + 0.5) / count) for index in range(count)]
    return f"M{format_points(points[-1])}" + "".join(f"A{lobe} {lobe} 0 0 1 {format_points(point)}" for point in points)


def build_rays(count: int, inner_radius: float, outer_radius: float, start_angle: float = 0, span: float = 360) -> str:
    angles = [start_angle + span * (index + 0.5) / count for index in range(count)]
    return "".join(
        f"M{format_points(get_polar_point(inner_radius, angle), get_polar_point(outer_radius, angle))}"
        for angle in angles
    )


def draw_dots(points: list[complex], color: str, diameter: float, opacity: float | None = None) -> str:
    return draw_line("".join(f"M{format_points(point)}h.01" for point in points), color, diameter, opacity)


def draw_dotted_ring(count: int, radius: float, color: str, diameter: float) -> str:
    return draw_dots([get_polar_point(radius, 360 * index / count) for index in range(count)], color, diameter)


def draw_scroll(color: str, width: float = 7) -> str:
    """Draw a stroke that leaves the origin along the x axis and curls upwards within 100 units."""
    curve = Curve("0,0 35,2 72,-4 96,-26 90,-54 64,-60 50,-42 60,-28 72,-36")
    return draw_stroke(
        curve, color, [width * factor for factor in (0.2, 0.4, 0.7, 1, 1.1, 1, 0.9, 0.7, 0.6, 0.5, 0.5, 0.7, 1)]
    )


def draw_sparkle(color: str) -> str:
    return draw_path(SPARKLE, color)
