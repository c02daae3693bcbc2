"""Rectangles that stay valid at any canvas size."""

from dataclasses import dataclass

from layouts.definitions import Anchor, Orientation

MINIMUM_CANVAS_SIZES: dict[Orientation, tuple[int, int]] = {"portrait": (390, 640), "landscape": (960, 540)}
LANDSCAPE_ASPECT_RATIO = 1.2
ANCHOR_FRACTIONS: dict[Anchor, tuple[float, float]] = {
    "top-left": (0, 0), "top": (0.5, 0), "top-right": (1, 0),
    "left": (0, 0.5), "center": (0.5, 0.5), "right": (1, 0.5),
    "bottom-left": (0, 1), "bottom": (0.5, 1), "bottom-right": (1, 1),
}  # fmt: skip


@dataclass(frozen=True)
class Length:
    """`fraction` of the canvas along the same axis, plus `units`."""

    fraction: float = 0
    units: float = 0

    def __add__(self, other: "Length | float") -> "Length":
        addend = other if isinstance(other, Length) else Length(units=other)
        return Length(self.fraction + addend.fraction, self.units + addend.units)

    def __mul__(self, factor: float) -> "Length":
        return Length(self.fraction * factor, self.units * factor)

    def resolve(self, canvas_units: float) -> float:
        return self.fraction * canvas_units + self.units


@dataclass(frozen=True)
class Box:
    x: Length
    y: Length
    width: Length
    height: Length
    top_radius: float = 0
    bottom_radius: float = 0
    rotation: float = 0

    def inset(self, distance: float) -> "Box":
        return Box(
            self.x + distance,
            self.y + distance,
            self.width + -2 * distance,
            self.height + -2 * distance,
            top_radius=max(self.top_radius - distance, 0) if self.top_radius else 0,
            bottom_radius=max(self.bottom_radius - distance, 0) if self.bottom_radius else 0,
            rotation=self.rotation,
        )

    def get_point(self, anchor: Anchor) -> tuple[Length, Length]:
        x_fraction, y_fraction = ANCHOR_FRACTIONS[anchor]
        return self.x + self.width * x_fraction, self.y + self.height * y_fraction


CANVAS = Box(Length(), Length(), Length(1), Length(1))


def create_box(
    width: float,
    height: float,
    *,
    dx: float = 0,
    dy: float = 0,
    center: tuple[float, float] = (0.5, 0.5),
    radii: tuple[float, float] = (0, 0),
    rotation: float = 0,
) -> Box:
    """Return a box of a fixed size whose centre is dx and dy from the canvas fractions `center`."""
    x, y = Length(center[0], dx - width / 2), Length(center[1], dy - height / 2)
    return Box(x, y, Length(units=width), Length(units=height), *radii, rotation=rotation)


def create_canvas_part(x: float, y: float, width: float, height: float) -> Box:
    return Box(Length(x), Length(y), Length(width), Length(height))


def get_canvas_units(orientation: Orientation, width: float, height: float) -> tuple[float, float]:
    """Return the size in units of a canvas of `width` x `height` pixels."""
    minimum_width, minimum_height = MINIMUM_CANVAS_SIZES[orientation]
    unit = min(width / minimum_width, height / minimum_height)
    return width / unit, height / unit


def get_orientation(width: float, height: float) -> Orientation:
    return "landscape" if width / height >= LANDSCAPE_ASPECT_RATIO else "portrait"
