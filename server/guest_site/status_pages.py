"""Pages in the service's own look, for requests that may reveal nothing about a site."""

from base64 import b64encode
from functools import cache

from django.http import HttpRequest, HttpResponse
from django.utils.translation.trans_real import parse_accept_lang_header

from core.models import Locale
from guest_site.rendering import RenderedPage, build_html_response, render_page
from layouts.assets import render_artwork_svg
from layouts.typefaces import TYPEFACES

LOCALES_BY_LANGUAGE = {locale[:2]: locale for locale in Locale.values}
ARTWORK_LAYOUT_ID = "oliveira-sage"


def render_service_page(request: HttpRequest, text_key: str, *, status: int = 404) -> HttpResponse:
    """Render the texts `site.<text_key>.title` and `site.<text_key>.body` in the browser's language."""
    return build_html_response(request, get_service_page(get_browser_locale(request), text_key), status=status)


@cache
def get_service_page(locale: str, text_key: str) -> RenderedPage:
    """An unknown host serves no file, so the page embeds its fonts and artwork."""
    context = {
        "locale": locale,
        "title_key": f"site.{text_key}.title",
        "body_key": f"site.{text_key}.body",
        "heading_font": b64encode(TYPEFACES["cormorant"].get_path("woff2").read_bytes()).decode(),
        "body_font": b64encode(TYPEFACES["jakarta"].get_path("woff2").read_bytes()).decode(),
        "garland_svg": b64encode(render_artwork_svg(ARTWORK_LAYOUT_ID, "footer")).decode(),
    }
    return render_page("guest_site/service_page.html", context)


def render_unavailable_page(request: HttpRequest, *, status: int = 500) -> HttpResponse:
    return render_service_page(request, "unavailable", status=status)


def get_browser_locale(request: HttpRequest) -> str:
    for language_tag, _ in parse_accept_lang_header(request.META.get("HTTP_ACCEPT_LANGUAGE", "")):
        if language_tag[:2] in LOCALES_BY_LANGUAGE:
            return LOCALES_BY_LANGUAGE[language_tag[:2]]
    return Locale.PORTUGUESE
