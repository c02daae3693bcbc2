"""Builds the nodes of a layout for one orientation."""

from dataclasses import replace

from layouts.compositions import COMPOSITIONS, Arrangement
from layouts.content import HeroContent
from layouts.definitions import Artwork, Design, Layer, LayerTarget, Layout, Orientation
from layouts.geometry import ANCHOR_FRACTIONS, CANVAS, Box, Length
from layouts.intros.overlay_artwork import OVERLAY_ARTWORKS
from layouts.nodes import Node, NodeRole
from layouts.typesetting import typeset_area

PHOTO_FALLBACK_NAME = "photo-fallback"


def build_scene(layout: Layout, orientation: Orientation, content: HeroContent, *, has_cover: bool) -> list[Node]:
    design, palette = layout.design, layout.palette
    arrangement = COMPOSITIONS[design.composition][orientation]
    layers = [layer for layer in design.layers if layer.only in (None, orientation)]

    nodes = [create_layer_node(design, layer, arrangement) for layer in layers if not layer.is_in_front]
    if design.panel_fill:
        nodes.append(Node("shape", "panel", arrangement.panel, fill=palette.get_color(design.panel_fill)))
    if arrangement.photo and has_cover:
        nodes.append(Node("photo", "photo", arrangement.cover or arrangement.photo, is_cropped=True))
    elif arrangement.photo:
        nodes.append(Node("artwork", "photo", arrangement.photo, artwork_name=PHOTO_FALLBACK_NAME, is_cropped=True))
    # A panel that lies on the photo is painted after it.
    if arrangement.photo == CANVAS:
        nodes.sort(key=lambda node: node.role == "panel")
    for border in design.borders:
        box = get_target_box(arrangement, border.target).inset(border.inset)
        nodes.append(Node("shape", "panel", box, stroke=palette.get_color(border.color), stroke_width=border.width))
    nodes += [create_layer_node(design, layer, arrangement) for layer in layers if layer.is_in_front]
    return nodes + [node for area in arrangement.text_areas for node in typeset_area(layout, area, content)]


def has_photo_slot(design: Design) -> bool:
    return COMPOSITIONS[design.composition]["portrait"].photo is not None


def list_artworks(design: Design) -> dict[str, Artwork]:
    """Return every drawing that a scene or a page of `design` can refer to, by name."""
    artworks = {get_artwork_name(design, layer.artwork): layer.artwork for layer in design.layers}
    if design.photo_fallback:
        artworks[PHOTO_FALLBACK_NAME] = design.photo_fallback
    return {**artworks, "divider": design.divider, "footer": design.footer, **OVERLAY_ARTWORKS}


def get_artwork_name(design: Design, artwork: Artwork) -> str:
    """Layers that share an artwork share its name, and so its file."""
    return f"layer-{[layer.artwork for layer in design.layers].index(artwork)}"


def get_target_box(arrangement: Arrangement, target: LayerTarget) -> Box:
    boxes: dict[LayerTarget, Box] = {
        "canvas": CANVAS,
        "panel": arrangement.panel,
        "photo": arrangement.photo or arrangement.panel,
        "text": arrangement.text_areas[0].box,
    }
    return boxes[target]


def create_layer_node(design: Design, layer: Layer, arrangement: Arrangement) -> Node:
    target = get_target_box(arrangement, layer.target)
    width, height = layer.artwork.width * layer.scale, layer.artwork.height * layer.scale
    anchor_x, anchor_y = target.get_point(layer.anchor)
    pivot_x, pivot_y = ANCHOR_FRACTIONS[layer.pivot or layer.anchor]
    box = Box(
        anchor_x + (layer.dx - pivot_x * width),
        anchor_y + (layer.dy - pivot_y * height),
        Length(units=width),
        Length(units=height),
        rotation=layer.rotation,
    )
    # Tiles start from the box's centre, so an offset along a repeated axis extends the box on one side.
    if layer.repeat in ("x", "both"):
        box = replace(box, x=target.x + min(2 * layer.dx, 0), width=target.width + abs(2 * layer.dx))
    if layer.repeat in ("y", "both"):
        box = replace(box, y=target.y + min(2 * layer.dy, 0), height=target.height + abs(2 * layer.dy))
    if layer.repeat == "both":
        box = replace(box, top_radius=target.top_radius, bottom_radius=target.bottom_radius)

    role: NodeRole = "ornament" if layer.repeat == "none" else "pattern"
    return Node(
        "artwork",
        role,
        box,
        artwork_name=get_artwork_name(design, layer.artwork),
        tile_size=(width, height) if role == "pattern" else None,
        flip_x=layer.flip_x,
        flip_y=layer.flip_y,
    )
