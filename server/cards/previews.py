"""A layout with the couple's own names, as the app shows it to them."""

from dataclasses import replace

from cards.selectors import get_hero_content
from core.translations import translate
from layouts.compositions import COMPOSITIONS
from layouts.content import HeroContent
from layouts.definitions import Layout
from layouts.nodes import Node
from layouts.presentation import Presentation, build_presentation, present_nodes
from layouts.scene import build_scene
from sites.models import Site
from sites.selectors import get_effective_layout

BANNER_CAPTION_SCALE = 2.1


def build_hero_preview(site: Site, layout: Layout) -> Presentation:
    content = replace(get_hero_content(site), action_label=translate(site.locale, "hero.action"))
    return build_presentation(layout, content, has_cover=site.cover_photo_id is not None)


def build_banner(site: Site) -> Presentation:
    """The app writes its own text into the one caption node, so a cached banner never shows a stale countdown."""
    layout = get_effective_layout(site)
    content = HeroContent(
        site.partner_a, site.partner_b, site.locale, details=("·",), caption_scale=BANNER_CAPTION_SCALE
    )
    nodes = build_scene(layout, "landscape", content, has_cover=site.cover_photo_id is not None)
    return present_nodes(layout, "landscape", [widen_caption(layout, node) for node in nodes])


def widen_caption(layout: Layout, node: Node) -> Node:
    if node.role != "caption":
        return node
    areas = COMPOSITIONS[layout.design.composition]["landscape"].text_areas
    area_box = next(area.box for area in areas if "details" in area.parts)
    return replace(node, box=replace(node.box, x=area_box.x, width=area_box.width))
