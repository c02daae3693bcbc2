import math
from collections.abc import Callable
from datetime import timedelta

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.cache import patch_cache_control
from django.views.decorators.http import require_safe

from cards import links, rendering
from cards.models import CardKind
from core.errors import RateLimitError
from core.rate_limits import RateLimit, consume_rate_limit, get_client_address
from guests.models import Guest
from layouts.registry import LAYOUTS
from sites.models import Site

CONTENT_TYPES = {"jpg": "image/jpeg", "pdf": "application/pdf"}
CACHE_SECONDS = 24 * 60 * 60
# 300 guests on one address can each load the link preview, and their invitation as an image and as a PDF.
RENDER_LIMIT = RateLimit("card_rendering", 1000, timedelta(hours=1))


def serve_rendering(request: HttpRequest, site: Site, render: Callable[[], bytes], extension: str) -> HttpResponse:
    try:
        consume_rate_limit(RENDER_LIMIT, (site.id, get_client_address(request)))
    except RateLimitError as error:
        return HttpResponse(status=429, headers={"Retry-After": math.ceil(error.retry_after.total_seconds())})
    response = HttpResponse(render(), content_type=CONTENT_TYPES[extension], headers={"X-Robots-Tag": "noindex"})
    patch_cache_control(response, private=True, max_age=CACHE_SECONDS)
    return response


def get_signed_site(token: str, sample_layout_id: str | None = None) -> Site:
    site_id = links.read_site_id(token, sample_layout_id)
    if site_id is None:
        raise Http404
    return get_object_or_404(Site.objects.select_related("cover_photo"), id=site_id)


@require_safe
def serve_card(request: HttpRequest, token: str, kind: str, extension: str) -> HttpResponse:
    site = get_signed_site(token)
    return serve_rendering(request, site, lambda: rendering.render_card_file(site, kind, extension), extension)


@require_safe
def serve_personal_card(request: HttpRequest, link_token: str, extension: str) -> HttpResponse:
    guest = get_object_or_404(Guest.objects.select_related("site__cover_photo"), link_token=link_token)
    return serve_rendering(
        request,
        guest.site,
        lambda: rendering.render_card_file(guest.site, CardKind.INVITATION, extension, guest),
        extension,
    )


@require_safe
def serve_sample_card(request: HttpRequest, token: str, layout_id: str, kind: str) -> HttpResponse:
    if layout_id not in LAYOUTS:
        raise Http404
    site = get_signed_site(token, layout_id)
    return serve_rendering(request, site, lambda: rendering.render_sample_card(site, LAYOUTS[layout_id], kind), "jpg")


@require_safe
def serve_link_preview(request: HttpRequest, token: str) -> HttpResponse:
    site = get_signed_site(token)
    return serve_rendering(request, site, lambda: rendering.render_link_preview(site), "jpg")
