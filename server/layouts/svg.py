"""Draws artworks and scenes as SVG documents."""

import re
from base64 import b64encode
from functools import cache
from html import escape
from xml.etree import ElementTree

from layouts.definitions import Artwork, Layout, Palette
from layouts.nodes import Node, Text
from layouts.scene import PHOTO_FALLBACK_NAME, list_artworks
from layouts.typefaces import TYPEFACES

BLEED_MARGIN = 8
ID_REFERENCE_PATTERN = re.compile(r' id="|href="#|url\(#')
TEXT_ANCHORS = {"left": ("start", 0), "center": ("middle", 0.5), "right": ("end", 1)}


def wrap_svg(width: float, height: float, body: str) -> str:
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" width="{width:g}" height="{height:g}" '
        f'viewBox="0 0 {width:g} {height:g}" preserveAspectRatio="none">{body}</svg>'
    )


def draw_artwork(artwork: Artwork, palette: Palette) -> str:
    return wrap_svg(artwork.width, artwork.height, artwork.draw(palette))


def count_rendered_elements(svg: str) -> int:
    """Count the elements that a browser builds, which includes a copy of the target of each <use>."""
    root = ElementTree.fromstring(svg)
    elements_by_reference = {f"#{element.get('id')}": element for element in root.iterfind(".//*[@id]")}

    @cache
    def count_subtree(element: ElementTree.Element) -> int:
        targets = [elements_by_reference[reference]] if (reference := element.get("href")) else []
        return 1 + sum(map(count_subtree, [*element, *targets]))

    return count_subtree(root)


def draw_scene(layout: Layout, nodes: list[Node], canvas_size: tuple[float, float], cover_jpeg: bytes | None) -> str:
    """Return the SVG elements of `nodes` on a canvas of `canvas_size` units."""
    artworks = list_artworks(layout.design)
    names = sorted({node.artwork_name for node in nodes if node.artwork_name})
    symbols = "".join(define_symbol(name, artworks[name], layout.palette) for name in names)
    elements = [draw_node(node, f"node-{index}", canvas_size, cover_jpeg) for index, node in enumerate(nodes)]
    width, height = canvas_size
    return f'{symbols}<rect width="{width}" height="{height}" fill="{layout.palette.background}"/>{"".join(elements)}'


def define_symbol(name: str, artwork: Artwork, palette: Palette) -> str:
    """The artwork's own ids get `name` as a prefix, so that the ids of two artworks cannot collide."""
    body = ID_REFERENCE_PATTERN.sub(rf"\g<0>{name}-", artwork.draw(palette))
    aspect_rule = "xMidYMid slice" if name == PHOTO_FALLBACK_NAME else "none"
    view_box = f"0 0 {artwork.width} {artwork.height}"
    return f'<symbol id="{name}" viewBox="{view_box}" preserveAspectRatio="{aspect_rule}">{body}</symbol>'


def draw_node(node: Node, element_id: str, canvas_size: tuple[float, float], cover_jpeg: bytes | None) -> str:
    box = node.box
    x, width = box.x.resolve(canvas_size[0]), box.width.resolve(canvas_size[0])
    y, height = box.y.resolve(canvas_size[1]), box.height.resolve(canvas_size[1])
    outline = trace_outline(node, width, height)

    body = ""
    if node.tile_size:
        body = draw_pattern(node, element_id, (width, height), node.tile_size)
        body += f'<path d="{outline}" fill="url(#{element_id})"/>'
    elif node.kind in ("artwork", "photo"):
        body = draw_picture(node, (width, height), cover_jpeg)
        if box.top_radius or box.bottom_radius:
            clip_path = f'<clipPath id="{element_id}"><path d="{outline}"/></clipPath>'
            body = f'{clip_path}<g clip-path="url(#{element_id})">{body}</g>'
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


def draw_picture(node: Node, size: tuple[float, float], cover_jpeg: bytes | None) -> str:
    dimensions = f'width="{size[0]}" height="{size[1]}"'
    if node.kind == "photo" and cover_jpeg:
        source = f"data:image/jpeg;base64,{b64encode(cover_jpeg).decode()}"
        return f'<image href="{source}" {dimensions} preserveAspectRatio="xMidYMid slice"/>'
    return f'<use href="#{node.artwork_name}" {dimensions}/>'


def draw_pattern(node: Node, element_id: str, size: tuple[float, float], tile_size: tuple[float, float]) -> str:
    (width, height), (tile_width, tile_height) = size, tile_size
    # A cell that is larger than the node keeps a band's opposite edge from bleeding into it.
    cell_width = tile_width + (BLEED_MARGIN if width <= tile_width else 0)
    cell_height = tile_height + (BLEED_MARGIN if height <= tile_height else 0)
    return (
        f'<pattern id="{element_id}" patternUnits="userSpaceOnUse" x="{(width - tile_width) / 2}" '
        f'y="{(height - tile_height) / 2}" width="{cell_width}" height="{cell_height}">'
        f"{draw_picture(node, tile_size, None)}</pattern>"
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
