"""A scene is a flat list of nodes in paint order. The web, native and SVG renderers all draw these."""

from dataclasses import dataclass
from typing import Literal

from layouts.geometry import Box

NodeKind = Literal["artwork", "shape", "photo", "text", "action"]
NodeRole = Literal["pattern", "ornament", "panel", "photo", "names", "caption", "overlay"]
TextAlignment = Literal["left", "center", "right"]


@dataclass(frozen=True)
class Keyframe:
    """`x` and `y` are fractions of the node's size.

    `reveal` is the visible fraction of its width, from the left. An animation sets it in all keyframes or in none.
    """

    offset: float
    opacity: float = 1
    x: float = 0
    y: float = 0
    scale_x: float = 1
    scale_y: float = 1
    rotation: float = 0
    reveal: float | None = None


@dataclass(frozen=True)
class Animation:
    """Times are in milliseconds. The first keyframe holds during `delay`."""

    delay: int
    duration: int
    keyframes: tuple[Keyframe, ...]
    origin: tuple[float, float] = (0.5, 0.5)
    is_linear: bool = False


@dataclass(frozen=True)
class Text:
    """One line, centred vertically in its node. `size` is in units and `letter_spacing` in em."""

    value: str
    typeface_id: str
    size: float
    color: str
    letter_spacing: float = 0
    alignment: TextAlignment = "center"


@dataclass(frozen=True)
class Node:
    """A node with the role "overlay" exists only while the intro plays.

    An artwork is stretched to the box, unless it is cropped to cover it or tiled from the box's centre.
    """

    kind: NodeKind
    role: NodeRole
    box: Box
    artwork_name: str | None = None
    is_cropped: bool = False
    tile_size: tuple[float, float] | None = None
    flip_x: bool = False
    flip_y: bool = False
    fill: str | None = None
    stroke: str | None = None
    stroke_width: float = 0
    text: Text | None = None
    animation: Animation | None = None
