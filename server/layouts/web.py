"""The hero of the guest web site: HTML and CSS that need no script."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from django.template.loader import render_to_string
from django.utils.safestring import SafeString

from layouts.compositions import COMPOSITIONS
from layouts.content import HeroContent, join_names
from layouts.css import build_scene_css
from layouts.definitions import Layout
from layouts.geometry import MINIMUM_CANVAS_SIZES
from layouts.intros.catalog import add_intro, get_intro_duration
from layouts.scene import build_scene


@dataclass(frozen=True)
class HeroMarkup:
    html: SafeString
    css: str


def render_hero(
    layout: Layout, content: HeroContent, *, cover: Mapping[str, Any] | None = None, action_url: str = ""
) -> HeroMarkup:
    """`cover` is a serialized image. The markup holds a scene for each orientation, and its shape shows one."""
    scenes = {
        orientation: add_intro(layout, orientation, build_scene(layout, orientation, content, has_cover=bool(cover)))
        for orientation in MINIMUM_CANVAS_SIZES
    }
    renditions = cover["renditions"] if cover else []
    context = {
        "locale": content.locale,
        "couple_names": join_names(content.locale, content.partner_a, content.partner_b),
        "summary": ". ".join(filter(None, [content.eyebrow, content.message, *content.details])),
        "scenes": scenes,
        "cover": cover,
        "srcset": ", ".join(f"{rendition['url']} {rendition['width']}w" for rendition in renditions),
        "sizes": get_photo_sizes(layout),
        "action_url": action_url,
    }
    duration = max(map(get_intro_duration, scenes.values()))
    css = [
        " ".join(render_to_string("layouts/hero.css").split()),
        f".hero{{--intro-duration:{duration}ms}}",
        *(build_scene_css(layout, nodes, f".hero-{orientation}") for orientation, nodes in scenes.items()),
    ]
    return HeroMarkup(render_to_string("layouts/hero.html", context), "".join(css))


def get_photo_sizes(layout: Layout) -> str:
    """Return the `sizes` attribute of the cover photo: its share of the canvas's width in each orientation."""
    shares = {
        orientation: arrangement.photo.width.resolve(MINIMUM_CANVAS_SIZES[orientation][0])
        / MINIMUM_CANVAS_SIZES[orientation][0]
        for orientation, arrangement in COMPOSITIONS[layout.design.composition].items()
        if arrangement.photo
    }
    if not shares:
        return ""
    return f"(orientation: landscape) {shares['landscape'] * 100:.0f}vw, {shares['portrait'] * 100:.0f}vw"
