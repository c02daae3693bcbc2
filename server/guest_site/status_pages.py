"""Pages in the service's own look, for requests that may reveal nothing about a site."""

from django.http import HttpRequest, HttpResponse
from django.utils.translation.trans_real import parse_accept_lang_header

from core.models import Locale
from guest_site.rendering import build_html_response, render_page

LOCALES_BY_LANGUAGE = {locale[:2]: locale for locale in Locale.values}


def render_service_page(request: HttpRequest, text_key: str, *, status: int = 404) -> HttpResponse:
    """Render the texts `site.<text_key>.title` and `site.<text_key>.body` in the browser's language."""
    context = {
        "locale": get_browser_locale(request),
        "title_key": f"site.{text_key}.title",
        "body_key": f"site.{text_key}.body",
    }
    return build_html_response(request, render_page("guest_site/service_page.html", context), status=status)


def render_unavailable_page(request: HttpRequest, *, status: int = 500) -> HttpResponse:
    return render_service_page(request, "unavailable", status=status)


def get_browser_locale(request: HttpRequest) -> str:
    for language_tag, _ in parse_accept_lang_header(request.META.get("HTTP_ACCEPT_LANGUAGE", "")):
        if language_tag[:2] in LOCALES_BY_LANGUAGE:
            return LOCALES_BY_LANGUAGE[language_tag[:2]]
    return Locale.PORTUGUESE
