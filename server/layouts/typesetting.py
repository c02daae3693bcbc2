"""Turns the content of a text area into positioned lines."""

from dataclasses import dataclass, replace

from layouts import name_fitting
from layouts.compositions import TextArea, TextPart
from layouts.content import HeroContent, clean_text, get_connector
from layouts.definitions import ButtonShape, Layout
from layouts.geometry import Box, Length
from layouts.nodes import Node, NodeRole, Text, TextAlignment
from layouts.typefaces import LINE_BOX_HEIGHT, TYPEFACES, measure_text

BUTTON_HEIGHT = 50
MIN_BUTTON_WIDTH = 160
BUTTON_RADII: dict[ButtonShape, int] = {"pill": 25, "rounded": 10, "square": 0}
PART_GAP = 15
SCRIPT_DESCENDER_GAP = 8
# Captions shrink until they leave the names this share of an area's height.
MIN_NAMES_SHARE = 0.33
# A line's box is this much wider than its area, so that no renderer wraps or clips a flourish.
LINE_OVERHANG = 60
FALLBACK_NAME = "·"


@dataclass(frozen=True)
class Row:
    """Nodes whose boxes are relative to the left edge of the area and to the row's vertical centre."""

    height: float
    nodes: tuple[Node, ...] = ()


def typeset_area(layout: Layout, area: TextArea, content: HeroContent) -> list[Node]:
    area_height = area.box.height.units
    has_names = "names" in area.parts
    max_caption_height = area_height * (1 - MIN_NAMES_SHARE if has_names else 1)
    scale = content.caption_scale
    while True:
        parts = {part: build_caption_rows(layout, area, content, part, scale) for part in area.parts}
        gap_count = max(sum(bool(rows) for rows in parts.values()) + has_names - 1, 0)
        caption_height = sum(row.height for rows in parts.values() for row in rows) + gap_count * PART_GAP * scale
        if caption_height <= max_caption_height:
            break
        scale *= name_fitting.SIZE_STEP

    if has_names:
        is_script = TYPEFACES[layout.design.typography.display].is_script
        descender_gap = SCRIPT_DESCENDER_GAP if is_script and area.parts[-1] != "names" else 0
        name_rows = build_name_rows(layout, area, content, area_height - caption_height - descender_gap)
        parts["names"] = [*name_rows, Row(descender_gap)]
    rows = [row for part_rows in parts.values() if part_rows for row in [Row(PART_GAP * scale), *part_rows]][1:]
    return stack_rows(rows, area.box)


def stack_rows(rows: list[Row], area_box: Box) -> list[Node]:
    top = (area_box.height.units - sum(row.height for row in rows)) / 2
    nodes = []
    for row in rows:
        center_y = area_box.y + (top + row.height / 2)
        for node in row.nodes:
            nodes.append(replace(node, box=replace(node.box, x=area_box.x + node.box.x, y=center_y + node.box.y)))
        top += row.height
    return nodes


def build_caption_rows(layout: Layout, area: TextArea, content: HeroContent, part: TextPart, scale: float) -> list[Row]:
    palette, body = layout.palette, layout.design.typography.body
    match part:
        case "monogram":
            return [build_monogram_row(layout, area, content)]
        case "eyebrow":
            return wrap_rows(area, Text(content.eyebrow.upper(), f"{body}-bold", 13 * scale, palette.accent, 0.2))
        case "message":
            return wrap_rows(area, Text(content.message, body, 13.5 * scale, palette.text))
        case "details":
            lines = [Text(line.upper(), f"{body}-bold", 14 * scale, palette.muted, 0.12) for line in content.details]
            return [row for line in lines for row in wrap_rows(area, line)]
        case "action" if content.action_label:
            return [Row(4), build_action_row(layout, area, content.action_label, min(scale, 1))]
        case _:
            return []


def wrap_rows(area: TextArea, text: Text) -> list[Row]:
    max_width = area.box.width.units / text.size
    lines = name_fitting.wrap_text(clean_text(text.value), text.typeface_id, max_width, text.letter_spacing)
    return [Row(text.size * 1.55, (create_line(area, replace(text, value=line), "caption"),)) for line in lines]


def build_action_row(layout: Layout, area: TextArea, label: str, scale: float) -> Row:
    text = Text(label, f"{layout.design.typography.body}-bold", 16, layout.palette.on_button)
    width = min(max(measure_text(label, text.typeface_id) * text.size + 60, MIN_BUTTON_WIDTH), area.box.width.units)
    height = BUTTON_HEIGHT * scale
    x = 0 if area.alignment == "left" else (area.box.width.units - width) / 2
    radius = BUTTON_RADII[layout.design.button_shape] * scale
    box = create_row_box(x, width, height, radius)
    return Row(height, (Node("action", "caption", box, fill=layout.palette.button, text=text),))


def build_monogram_row(layout: Layout, area: TextArea, content: HeroContent) -> Row:
    first, second = (name[0].upper() for name in get_names(layout, content))
    typography = layout.design.typography
    width = sum(name_fitting.measure_name(initial, typography) for initial in (first, second))
    width += name_fitting.measure_connector("&", typography)
    size = min(area.box.width.units / width, area.box.height.units / name_fitting.LINE_HEIGHT * 0.9)
    return build_inline_row(layout, area, (first, second), "&", size)


def get_names(layout: Layout, content: HeroContent) -> tuple[str, str]:
    first, second = (clean_text(name) or FALLBACK_NAME for name in (content.partner_a, content.partner_b))
    return (first.upper(), second.upper()) if layout.design.typography.is_uppercase else (first, second)


def build_name_rows(layout: Layout, area: TextArea, content: HeroContent, height: float) -> list[Row]:
    typography, names = layout.design.typography, get_names(layout, content)
    connector = "&" if typography.uses_ampersand else get_connector(content.locale, content.partner_b)
    fitted = name_fitting.fit_names(
        names, connector, typography, width=area.box.width.units, height=height, max_size=area.max_name_size
    )
    if fitted.is_inline:
        return [build_inline_row(layout, area, names, connector, fitted.size)]

    def build_line_row(line: str) -> Row:
        node = create_line(area, create_name_text(layout, line, fitted.size), "names")
        return Row(fitted.size * name_fitting.LINE_HEIGHT, (node,))

    connector_node = create_line(area, create_connector_text(layout, connector, fitted.size), "names")
    connector_row = Row(fitted.size * name_fitting.CONNECTOR_ROW_HEIGHT, (raise_lowercase(connector_node),))
    return [*map(build_line_row, fitted.first_lines), connector_row, *map(build_line_row, fitted.second_lines)]


def build_inline_row(layout: Layout, area: TextArea, names: tuple[str, str], connector: str, size: float) -> Row:
    """Both names are aligned towards the connector, so kerning cannot change the gaps around it."""
    typography = layout.design.typography
    first_width, second_width = (name_fitting.measure_name(name, typography) * size for name in names)
    connector_width = name_fitting.measure_connector(connector, typography) * size
    free_width = area.box.width.units - first_width - connector_width - second_width
    start = 0 if area.alignment == "left" else free_width / 2
    first, second = (create_name_text(layout, name, size) for name in names)
    connector_text = create_connector_text(layout, connector, size)
    nodes = (
        create_text_node(first, "names", start, first_width, "right"),
        create_text_node(connector_text, "names", start + first_width, connector_width, "center"),
        create_text_node(second, "names", start + first_width + connector_width, second_width, "left"),
    )
    return Row(size * name_fitting.LINE_HEIGHT, nodes)


def create_name_text(layout: Layout, value: str, size: float) -> Text:
    typography = layout.design.typography
    font_size = size * TYPEFACES[typography.display].size_factor
    return Text(value, typography.display, font_size, layout.palette.heading, typography.letter_spacing)


def create_connector_text(layout: Layout, value: str, size: float) -> Text:
    typeface = TYPEFACES[layout.design.typography.accent]
    return Text(value, typeface.id, size * name_fitting.CONNECTOR_SCALE * typeface.size_factor, layout.palette.accent)


def raise_lowercase(node: Node) -> Node:
    """Lines are centred on their capitals, so a lowercase connector would sit low between the names."""
    if not (node.text and node.text.value.islower()):
        return node
    return replace(node, box=replace(node.box, y=node.box.y + -0.2 * node.text.size))


def create_line(area: TextArea, text: Text, role: NodeRole) -> Node:
    width = measure_text(text.value, text.typeface_id, text.letter_spacing) * text.size
    x = 0 if area.alignment == "left" else (area.box.width.units - width) / 2
    return create_text_node(text, role, x, width, area.alignment)


def create_text_node(text: Text, role: NodeRole, x: float, width: float, alignment: TextAlignment) -> Node:
    left_overhang = {"left": 0, "center": LINE_OVERHANG / 2, "right": LINE_OVERHANG}[alignment]
    height = text.size * LINE_BOX_HEIGHT
    box = create_row_box(x - left_overhang, width + LINE_OVERHANG, height)
    return Node("text", role, box, text=replace(text, alignment=alignment))


def create_row_box(x: float, width: float, height: float, radius: float = 0) -> Box:
    return Box(Length(units=x), Length(units=-height / 2), Length(units=width), Length(units=height), radius, radius)
