"""Points and smooth curves. A point is a complex number, x + yj, and angles are clockwise degrees from the x axis."""

import cmath
import math
from bisect import bisect_left
from collections.abc import Sequence
from itertools import accumulate, pairwise
from random import Random

GOLDEN_ANGLE = 137.5
SAMPLES_PER_SEGMENT = 12

Segment = tuple[complex, complex, complex, complex]


def get_polar_point(radius: float, angle: float) -> complex:
    return cmath.rect(radius, math.radians(angle))


def parse_points(points: str) -> list[complex]:
    """Parse the syntax of SVG's `points` attribute, "x,y x,y"."""
    return [complex(*map(float, pair.split(","))) for pair in points.split()]


def format_number(value: float, digits: int = 1) -> str:
    return f"{round(value, digits) + 0:g}"


def format_points(*points: complex) -> str:
    return " ".join(f"{format_number(point.real)} {format_number(point.imag)}" for point in points)


def build_segments(points: Sequence[complex], is_closed: bool) -> list[Segment]:
    """Return the cubic Bézier segments of the Catmull-Rom spline through `points`."""
    padded = [points[-1], *points, points[0], points[1]] if is_closed else [points[0], *points, points[-1]]
    return [
        (start, start + (end - before) / 6, end - (after - start) / 6, end)
        for before, start, end, after in zip(padded, padded[1:], padded[2:], padded[3:], strict=False)
    ]


def build_spline(points: Sequence[complex], *, is_closed: bool = False, command: str = "M") -> str:
    """Return smooth path data through `points`. `command` "L" continues an earlier path."""
    first, *others = build_segments(points, is_closed)
    data = f"{command}{format_points(first[0])}C{format_points(*first[1:])}"
    return data + "".join(f"S{format_points(*segment[2:])}" for segment in others) + ("Z" if is_closed else "")


def build_polygon(points: Sequence[complex]) -> str:
    return f"M{format_points(*points)}Z"


def build_star(point_count: int, outer_radius: float, inner_radius: float) -> str:
    radii = [outer_radius, inner_radius] * point_count
    return build_polygon(
        [get_polar_point(radius, 180 * index / point_count - 90) for index, radius in enumerate(radii)]
    )


def build_blob(random: Random, radius: float, roughness: float = 0.15, point_count: int = 8) -> str:
    """Return an irregular circle about the origin whose radius varies by the fraction `roughness`."""
    points = [
        get_polar_point(radius * random.uniform(1 - roughness, 1 + roughness), 360 * index / point_count)
        for index in range(point_count)
    ]
    return build_spline(points, is_closed=True)


def list_spiral_points(count: int, radius: float) -> list[complex]:
    """Return `count` points that fill a disc evenly, from the edge to the centre."""
    return [
        get_polar_point(radius * math.sqrt((index + 0.3) / count), index * GOLDEN_ANGLE)
        for index in reversed(range(count))
    ]


class Curve:
    """A spline through `points`, addressed by `position`: the fraction of its length, from 0 to 1."""

    def __init__(self, points: str | Sequence[complex]) -> None:
        knots = parse_points(points) if isinstance(points, str) else points
        self.data = build_spline(knots)
        steps = [index / SAMPLES_PER_SEGMENT for index in range(1, SAMPLES_PER_SEGMENT + 1)]
        self.samples = [knots[0]] + [
            (1 - t) ** 3 * start + 3 * t * (1 - t) * ((1 - t) * first + t * second) + t**3 * end
            for start, first, second, end in build_segments(knots, is_closed=False)
            for t in steps
        ]
        self.distances = [0.0, *accumulate(abs(end - start) for start, end in pairwise(self.samples))]
        self.length = self.distances[-1]

    def find_sample_index(self, position: float) -> int:
        return min(max(bisect_left(self.distances, position * self.length), 1), len(self.samples) - 1)

    def get_point(self, position: float) -> complex:
        index = self.find_sample_index(position)
        start, end = self.samples[index - 1 : index + 1]
        return start + (end - start) * (position * self.length - self.distances[index - 1]) / abs(end - start)

    def get_angle(self, position: float) -> float:
        index = self.find_sample_index(position)
        return math.degrees(cmath.phase(self.samples[index] - self.samples[index - 1]))

    def get_offset_point(self, position: float, distance: float) -> complex:
        """Return the point `distance` to the right of the curve."""
        return self.get_point(position) + get_polar_point(distance, self.get_angle(position) + 90)


def create_arc(radius: float, start_angle: float, end_angle: float, center: complex = 0) -> Curve:
    angles = [start_angle + (end_angle - start_angle) * index / 8 for index in range(9)]
    return Curve([center + get_polar_point(radius, angle) for angle in angles])


def create_bent_curve(start: complex, length: float, angle: float, bend: float) -> Curve:
    """Return a curve that leaves `start` at `angle` and turns by `bend` degrees over its `length`."""
    steps = [get_polar_point(length / 4, angle + bend * index / 3) for index in range(4)]
    return Curve(list(accumulate(steps, initial=start)))
