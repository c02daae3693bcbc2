import hashlib
import json
from base64 import b64encode
from pathlib import Path
from typing import Any

from django import template
from django.conf import settings
from django.utils.html import format_html
from django.utils.safestring import SafeString

from guest_site.map_tiles import build_tile_grid

register = template.Library()

# SVG path data on a 24-unit grid, drawn as strokes.
ICON_PATHS = json.loads((Path(__file__).parent.parent / "icons.json").read_bytes())


@register.simple_tag(name="icon")
def render_icon(name: str) -> SafeString:
    return format_html(
        '<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{}"/></svg>', ICON_PATHS[name]
    )


@register.simple_block_tag(name="inline_style", takes_context=True)
def render_inline_style(context: template.Context, content: SafeString) -> SafeString:
    """Wrap `content` in a <style> element and allow it in the page's policy. It must hold no user text."""
    digest = b64encode(hashlib.sha256(content.encode()).digest()).decode()
    context["style_hashes"].append(f"'sha256-{digest}'")
    return format_html("<style>{}</style>", content)


@register.inclusion_tag("guest_site/partials/map.html", name="event_map", takes_context=True)
def render_event_map(context: template.Context, event: dict[str, Any]) -> dict[str, Any]:
    has_map = settings.MAP_TILE_PATH and event["lat"] is not None
    return {
        "event": event,
        "grid": build_tile_grid(event["lat"], event["lng"], settings.MAP_TILE_PATH) if has_map else None,
        "attribution": settings.MAP_ATTRIBUTION,
        "locale": context["locale"],
        "style_hashes": context["style_hashes"],
    }
