"""Arrangements of layers and ornaments that many designs share."""

from collections.abc import Callable, Iterator
from dataclasses import replace

from layouts.artwork.svg import DrawFunction, Drawing, create_artwork, draw_line
from layouts.definitions import Anchor, Artwork, Layer

OPPOSITE_ANCHORS: dict[Anchor, Anchor] = {
    "top-left": "bottom-right", "top": "bottom", "top-right": "bottom-left", "left": "right", "center": "center",
    "right": "left", "bottom-left": "top-right", "bottom": "top", "bottom-right": "top-left",
}  # fmt: skip


def add_opposite_layers(*layers: Layer) -> tuple[Layer, ...]:
    """Return `layers` and a copy of each, turned by 180 degrees about the centre of its target."""
    opposites = [
        replace(
            layer, anchor=OPPOSITE_ANCHORS[layer.anchor], pivot=layer.pivot and OPPOSITE_ANCHORS[layer.pivot],
            dx=-layer.dx, dy=-layer.dy, flip_x=not layer.flip_x, flip_y=not layer.flip_y,
        )
        for layer in layers
    ]  # fmt: skip
    return (*layers, *opposites)


def add_landscape_layer(layer: Layer, factor: float) -> tuple[Layer, Layer]:
    """Return `layer` for portrait, and a copy enlarged by `factor` for landscape."""
    enlarged = replace(layer, only="landscape", scale=layer.scale * factor, dx=layer.dx * factor, dy=layer.dy * factor)
    return replace(layer, only="portrait"), enlarged


def create_corner_layers(top_left: Layer) -> tuple[Layer, ...]:
    return add_opposite_layers(top_left, replace(top_left, anchor="top-right", dx=-top_left.dx, flip_x=True))


def create_divider(draw: DrawFunction) -> Artwork:
    """The origin of `draw` is the centre of a box of 200 x 32."""
    return create_artwork(200, 32, draw, is_centered=True)


def create_ruled_divider(draw_emblem: Callable[[Drawing], str], gap: float = 24) -> Artwork:
    """Return a divider with an emblem between two rules that start `gap` units from its centre."""

    def draw_divider(drawing: Drawing) -> Iterator[str]:
        yield draw_line(f"M-92 0H{-gap}M{gap} 0H92", drawing.palette.line, 0.9)
        yield draw_emblem(drawing)

    return create_divider(draw_divider)


def create_footer(draw: DrawFunction) -> Artwork:
    """The origin of `draw` is the centre of a box of 390 x 120."""
    return create_artwork(390, 120, draw, is_centered=True)
