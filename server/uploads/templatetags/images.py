"""Template filters for the output of ImageSerializer."""

from typing import Any

from django import template

register = template.Library()


@register.filter(name="srcset")
def build_srcset(image: dict[str, Any]) -> str:
    candidates = image["renditions"] or [image]
    return ", ".join(f"{candidate['url']} {candidate['width']}w" for candidate in candidates)


@register.filter(name="rendition_url")
def get_rendition_url(image: dict[str, Any], min_width: int) -> str:
    """The narrowest rendition that is at least `min_width` wide, or else the widest."""
    candidates = image["renditions"] or [image]
    return str(next((candidate for candidate in candidates if candidate["width"] >= min_width), candidates[-1])["url"])
