"""Writes a layout's theme and its scenes as CSS. No user text enters it."""

from dataclasses import fields

from layouts.assets import get_artwork_path, get_font_path, is_complex_artwork
from layouts.definitions import Layout, PageColors
from layouts.geometry import Length
from layouts.nodes import Animation, Keyframe, Node, Text
from layouts.theme import build_theme
from layouts.typefaces import TYPEFACES, WEB_UNICODE_RANGE, Typeface, list_layout_typefaces

EASING = "cubic-bezier(.4,0,.2,1)"
FLEX_ALIGNMENTS = {"left": "flex-start", "center": "center", "right": "flex-end"}

Declarations = dict[str, object]


def format_rule(selector: str, declarations: Declarations) -> str:
    return f"{selector}{{{';'.join(f'{name}:{value}' for name, value in declarations.items())}}}"


def format_units(units: float) -> str:
    return f"calc({round(units, 1):g}*var(--unit))"


def format_length(length: Length) -> str:
    return f"calc({round(length.fraction * 100, 2):g}% + {round(length.units, 1):g}*var(--unit))"


def build_theme_css(layout: Layout) -> str:
    theme, typefaces = build_theme(layout), list_layout_typefaces(layout)
    roles = [field.name for field in fields(PageColors)]
    variables: Declarations = {
        **{f"--color-{role.replace('_', '-')}": getattr(theme.colors, role) for role in roles},
        "--font-display": f"{typefaces['display'].family},Georgia,serif",
        "--font-body": f"{typefaces['body'].family},system-ui,sans-serif",
        "--heading-transform": "uppercase" if theme.is_heading_uppercase else "none",
        "--heading-spacing": f"{theme.heading_spacing}em",
        "--heading-scale": theme.heading_scale,
        "--button-radius": f"{theme.button_radius / 16}rem",
        "--card-radius": f"{theme.card_radius}px",
        "color-scheme": "dark" if theme.is_dark else "light",
        "font-synthesis": "none",
    }
    font_faces = [
        format_connector_font_face(typefaces["accent"]),
        *(format_font_faces(typefaces[role], typefaces[role].family, "400") for role in ("display", "body", "bold")),
        format_font_faces(typefaces["bold"], typefaces["body"].family, "500 800"),
    ]
    return "".join([*font_faces, format_rule(":root", variables), format_ornaments(layout)])


def format_connector_font_face(typeface: Typeface) -> str:
    """The accent typeface sets only the word between the names, so a page loads only those glyphs."""
    source = f"url({get_font_path(typeface, 'connector.woff2')})"
    return format_rule("@font-face", {"font-family": typeface.family, "font-display": "swap", "src": source})


def format_font_faces(typeface: Typeface, family: str, weight: str) -> str:
    """The later face wins for its range, so the larger TTF loads only for a rarer character."""
    face: Declarations = {"font-family": family, "font-weight": weight, "font-display": "swap"}
    rare_face = {**face, "src": f"url({get_font_path(typeface, 'ttf')})", "unicode-range": "U+100-303,U+1E00-1EFF"}
    common_face = {**face, "src": f"url({get_font_path(typeface, 'woff2')})", "unicode-range": WEB_UNICODE_RANGE}
    return format_rule("@font-face", rare_face) + format_rule("@font-face", common_face)


def format_ornaments(layout: Layout) -> str:
    design = layout.design
    divider_url, footer_url = (get_artwork_path(layout, name, "svg") for name in ("divider", "footer"))
    divider: Declarations = {
        "height": f"{design.divider.height:g}px",
        "background": f"url({divider_url}) center/contain no-repeat",
    }
    footer_fit = "auto 100% repeat-x" if design.is_footer_repeated else "contain no-repeat"
    footer: Declarations = {
        "content": "''",
        "display": "block",
        "height": "100%",
        "background": f"url({footer_url}) bottom/{footer_fit}",
    }
    rules = [
        format_rule(".layout-divider", divider),
        format_phone_override(layout, "divider", ".layout-divider"),
        # The image is on skipped content, so it loads only when the footer nears the viewport.
        format_rule(".layout-footer", {"height": f"{design.footer.height:g}px", "content-visibility": "auto"}),
        format_rule(".layout-footer::before", footer),
        format_phone_override(layout, "footer", ".layout-footer::before"),
    ]
    return "".join(rules)


def format_phone_override(layout: Layout, artwork_name: str, selector: str) -> str:
    """Replace a complex SVG background with its raster on narrow screens."""
    if not is_complex_artwork(layout.id, artwork_name):
        return ""
    raster_url = get_artwork_path(layout, artwork_name, "compact.webp")
    return f"@media (max-width:600px){{{format_rule(selector, {'background-image': f'url({raster_url})'})}}}"


def build_scene_css(layout: Layout, nodes: list[Node], selector: str) -> str:
    """Style the children of `selector`. Each is positioned and animated, and its own child is painted."""
    keyframe_lists = dict.fromkeys(node.animation.keyframes for node in nodes if node.animation)
    names = {keyframes: f"{selector.lstrip('.')}-{index}" for index, keyframes in enumerate(keyframe_lists)}
    rules = [f"@keyframes {name}{{{''.join(map(format_keyframe, keyframes))}}}" for keyframes, name in names.items()]
    for position, node in enumerate(nodes, start=1):
        placement = describe_placement(node)
        if node.animation:
            placement |= describe_animation(node.animation, names[node.animation.keyframes])
        rules.append(format_rule(f"{selector}>:nth-child({position})", placement))
        paint_selector = f"{selector}>:nth-child({position})>*"
        rules.append(format_rule(paint_selector, describe_paint(layout, node)))
        if node.artwork_name:
            rules.append(format_phone_override(layout, node.artwork_name, paint_selector))
    return "".join(rules)


def describe_placement(node: Node) -> Declarations:
    box = node.box
    lengths = {"left": box.x, "top": box.y, "width": box.width, "height": box.height}
    declarations: Declarations = {name: format_length(length) for name, length in lengths.items()}
    if box.rotation:
        declarations["rotate"] = f"{box.rotation:g}deg"
    return declarations


def describe_paint(layout: Layout, node: Node) -> Declarations:
    declarations: Declarations = {}
    if node.box.top_radius or node.box.bottom_radius:
        top, bottom = format_units(node.box.top_radius), format_units(node.box.bottom_radius)
        declarations["border-radius"] = f"{top} {top} {bottom} {bottom}"
    if node.flip_x or node.flip_y:
        declarations["scale"] = f"{-1 if node.flip_x else 1} {-1 if node.flip_y else 1}"
    if node.artwork_name:
        size = "cover" if node.is_cropped else "100% 100%"
        if node.tile_size:
            size = " ".join(map(format_units, node.tile_size))
        repeat = "repeat" if node.tile_size else "no-repeat"
        declarations["background"] = f"url({get_artwork_path(layout, node.artwork_name, 'svg')}) center/{size} {repeat}"
    if node.fill:
        declarations["background"] = node.fill
    if node.stroke:
        declarations["border"] = f"{format_units(node.stroke_width)} solid {node.stroke}"
    return declarations | (describe_text(node.text) if node.text else {})


def describe_text(text: Text) -> Declarations:
    return {
        "font": f"{format_units(text.size)}/1 {TYPEFACES[text.typeface_id].family},serif",
        "color": text.color,
        "letter-spacing": f"{text.letter_spacing:g}em",
        "justify-content": FLEX_ALIGNMENTS[text.alignment],
    }


def describe_animation(animation: Animation, name: str) -> Declarations:
    easing = "linear" if animation.is_linear else EASING
    return {
        "animation": f"{name} {animation.duration}ms {easing} {animation.delay}ms both",
        "transform-origin": " ".join(f"{fraction:.0%}" for fraction in animation.origin),
    }


def format_keyframe(keyframe: Keyframe) -> str:
    transform = (
        f"translate({keyframe.x:.0%},{keyframe.y:.0%}) rotate({keyframe.rotation:g}deg) "
        f"scale({keyframe.scale_x:g},{keyframe.scale_y:g})"
    )
    declarations: Declarations = {"opacity": keyframe.opacity, "transform": transform}
    if keyframe.reveal is not None:
        declarations["clip-path"] = f"inset(-20% {1 - keyframe.reveal:.0%} -20% 0)"
    return format_rule(f"{keyframe.offset:.0%}", declarations)
