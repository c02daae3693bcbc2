"""Draws artworks and scenes as SVG documents."""

from base64 import b64encode
from html import escape

from layouts.definitions import Artwork, Layout, Palette
from layouts.nodes import Node, Text
from layouts.scene import list_artworks
from layouts.typefaces import TYPEFACES

BLEED_MARGIN = 8
TEXT_ANCHORS = {"left": ("start", 0), "center": ("middle", 0.5), "right": ("end", 1)}


def wrap_svg(width: float, height: float, body: str) -> str:
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" width="{width:g}" height="{height:g}" '
        f'viewBox="0 0 {width:g} {height:g}" preserveAspectRatio="none">{body}</svg>'
    )


def draw_artwork(artwork: Artwork, palette: Palette) -> str:
    return wrap_svg(artwork.width, artwork.height, artwork.draw(palette))


def encode_data_uri(content: bytes, content_type: str) -> str:
    return f"data:{content_type};base64,{b64encode(content).decode()}"


def draw_scene(layout: Layout, nodes: list[Node], canvas_size: tuple[float, float], cover_jpeg: bytes | None) -> str:
    """Return the SVG elements of `nodes` on a canvas of `canvas_size` units."""
    artworks = list_artworks(layout.design)
    # Each artwork is a document of its own, so the ids of two artworks cannot collide.
    sources = {
        name: encode_data_uri(draw_artwork(artworks[name], layout.palette).encode(), "image/svg+xml")
        for name in {node.artwork_name for node in nodes if node.artwork_name}
    }
    cover_source = encode_data_uri(cover_jpeg, "image/jpeg") if cover_jpeg else ""
    elements = [
        draw_node(node, f"node-{index}", canvas_size, sources[node.artwork_name] if node.artwork_name else cover_source)
        for index, node in enumerate(nodes)
    ]
    width, height = canvas_size
    return f'<rect width="{width}" height="{height}" fill="{layout.palette.background}"/>{"".join(elements)}'


def draw_node(node: Node, element_id: str, canvas_size: tuple[float, float], image_source: str) -> str:
    box = node.box
    x, width = box.x.resolve(canvas_size[0]), box.width.resolve(canvas_size[0])
    y, height = box.y.resolve(canvas_size[1]), box.height.resolve(canvas_size[1])
    outline = trace_outline(node, width, height)

    body = ""
    if node.kind in ("artwork", "photo"):
        body = draw_image(node, element_id, (width, height), outline, image_source)
    elif node.fill or node.stroke:
        paint = f'fill="{node.fill or "none"}" stroke="{node.stroke or "none"}" stroke-width="{node.stroke_width}"'
        body = f'<path d="{outline}" {paint}/>'
    if node.text:
        body += draw_text(node.text, width * TEXT_ANCHORS[node.text.alignment][1], height / 2)

    transform = (
        f"translate({x + width / 2} {y + height / 2}) rotate({box.rotation}) "
        f"scale({-1 if node.flip_x else 1} {-1 if node.flip_y else 1}) translate({-width / 2} {-height / 2})"
    )
    return f'<g transform="{transform}">{body}</g>'


def draw_image(node: Node, element_id: str, size: tuple[float, float], outline: str, source: str) -> str:
    width, height = size
    if node.tile_size:
        tile_width, tile_height = node.tile_size
        # A cell that is larger than the node keeps a band's opposite edge from bleeding into it.
        # The inner <svg> clips the tile, because resvg paints what an image draws outside its own box.
        cell_width = tile_width + (BLEED_MARGIN if width <= tile_width else 0)
        cell_height = tile_height + (BLEED_MARGIN if height <= tile_height else 0)
        return (
            f'<pattern id="{element_id}" patternUnits="userSpaceOnUse" x="{(width - tile_width) / 2}" '
            f'y="{(height - tile_height) / 2}" width="{cell_width}" height="{cell_height}">'
            f'<svg width="{tile_width}" height="{tile_height}">'
            f'<image href="{source}" width="{tile_width}" height="{tile_height}"/></svg></pattern>'
            f'<path d="{outline}" fill="url(#{element_id})"/>'
        )
    aspect_rule = "xMidYMid slice" if node.is_cropped else "none"
    return (
        f'<clipPath id="{element_id}"><path d="{outline}"/></clipPath><g clip-path="url(#{element_id})">'
        f'<image href="{source}" width="{width}" height="{height}" preserveAspectRatio="{aspect_rule}"/></g>'
    )


def trace_outline(node: Node, width: float, height: float) -> str:
    """Return the node's rounded rectangle. A stroke lies inside the box, as a CSS border does."""
    left = top = node.stroke_width / 2
    right, bottom = width - left, height - top
    upper, lower = (max(radius - left, 0) for radius in (node.box.top_radius, node.box.bottom_radius))
    return (
        f"M{left} {top + upper}a{upper} {upper} 0 0 1 {upper} {-upper}H{right - upper}"
        f"a{upper} {upper} 0 0 1 {upper} {upper}V{bottom - lower}a{lower} {lower} 0 0 1 {-lower} {lower}"
        f"H{left + lower}a{lower} {lower} 0 0 1 {-lower} {-lower}Z"
    )


def draw_text(text: Text, x: float, center_y: float) -> str:
    return (
        f'<text x="{x}" y="{center_y}" dominant-baseline="central" text-anchor="{TEXT_ANCHORS[text.alignment][0]}" '
        f'font-family="{TYPEFACES[text.typeface_id].family}" font-size="{text.size}" '
        f'letter-spacing="{text.letter_spacing * text.size}" fill="{text.color}">{escape(text.value)}</text>'
    )
