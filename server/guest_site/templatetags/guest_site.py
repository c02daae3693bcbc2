import hashlib
import json
from base64 import b64encode
from pathlib import Path

from django import template
from django.utils.html import format_html
from django.utils.safestring import SafeString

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
