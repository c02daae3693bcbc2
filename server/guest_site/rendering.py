"""Renders a template into a page with its Content-Security-Policy, and a page into a compressed response."""

import gzip
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

import brotli
from django.http import HttpRequest, HttpResponse
from django.template.loader import render_to_string

# Higher levels cost several times the CPU for a few percent of the size.
COMPRESSORS = {
    "br": lambda body: brotli.compress(body, quality=3),
    "gzip": lambda body: gzip.compress(body, compresslevel=4),
}


@dataclass(frozen=True)
class RenderedPage:
    body: bytes
    security_policy: str
    compressed_bodies: dict[str, bytes] = field(default_factory=dict)

    def get_compressed_body(self, encoding: str) -> bytes:
        if encoding not in self.compressed_bodies:
            self.compressed_bodies[encoding] = COMPRESSORS[encoding](self.body)
        return self.compressed_bodies[encoding]


def render_page(template_name: str, context: dict[str, Any], form_origins: Sequence[str] = ()) -> RenderedPage:
    """`form_origins` are the other origins to which the page's forms may be redirected."""
    style_hashes: list[str] = []
    html = render_to_string(template_name, {**context, "style_hashes": style_hashes})
    directives = [
        ["default-src", "'none'"],
        ["script-src", "'self'"],
        ["style-src", "'self'", *style_hashes],
        ["img-src", "'self'", "data:"],
        ["font-src", "'self'", "data:"],
        ["connect-src", "'self'"],
        # A playlist may hold direct audio URLs, which load only when a guest plays them.
        ["media-src", "'self'", "https:"],
        ["form-action", "'self'", *form_origins],
        ["base-uri", "'none'"],
        ["frame-ancestors", "'none'"],
    ]
    return RenderedPage(html.encode(), "; ".join(" ".join(directive) for directive in directives))


def build_html_response(
    request: HttpRequest, page: RenderedPage, *, status: int = 200, cache_control: str = "no-store"
) -> HttpResponse:
    headers = {
        "Content-Security-Policy": page.security_policy,
        "Cache-Control": cache_control,
        "Vary": "Accept-Encoding",
        "X-Robots-Tag": "noindex, nofollow",
    }
    accepted_encodings = request.META.get("HTTP_ACCEPT_ENCODING", "").replace(" ", "").split(",")
    for encoding in COMPRESSORS:
        if encoding in accepted_encodings:
            headers["Content-Encoding"] = encoding
            return HttpResponse(page.get_compressed_body(encoding), status=status, headers=headers)
    return HttpResponse(page.body, status=status, headers=headers)
