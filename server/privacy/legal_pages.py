"""The legal texts as web pages, whose addresses the app stores ask for."""

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from core.formatting import format_long_date, get_regional_locale
from core.models import Locale
from privacy.legal_texts import NAMESPACES, REVISION_DATE, build_legal_text

LANGUAGE_NAMES = {Locale.PORTUGUESE: "Português", Locale.SPANISH: "Español", Locale.ENGLISH: "English"}


@require_safe
def show_legal_page(request: HttpRequest, locale: str, document: str) -> HttpResponse:
    if locale not in Locale.values or document not in NAMESPACES:
        raise Http404
    context = {
        **build_legal_text(document=document, locale=locale),
        "revised_on": format_long_date(REVISION_DATE, get_regional_locale(locale, "")),
        "document": document,
        "locale": locale,
        "language_names": LANGUAGE_NAMES,
    }
    response = render(request, "privacy/legal_page.html", context)
    response["Content-Security-Policy"] = "default-src 'none'; style-src 'self'"
    return response
