from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.cache import patch_cache_control
from django.views.decorators.http import require_safe

from cards import links, rendering
from cards.models import CardKind
from guests.models import Guest
from layouts.registry import LAYOUTS
from sites.models import Site

CONTENT_TYPES = {"jpg": "image/jpeg", "pdf": "application/pdf"}
CACHE_SECONDS = 24 * 60 * 60


def build_file_response(content: bytes, extension: str) -> HttpResponse:
    response = HttpResponse(content, content_type=CONTENT_TYPES[extension], headers={"X-Robots-Tag": "noindex"})
    patch_cache_control(response, private=True, max_age=CACHE_SECONDS)
    return response


def get_signed_site(token: str, sample_layout_id: str | None = None) -> Site:
    site_id = links.read_site_id(token, sample_layout_id)
    if site_id is None:
        raise Http404
    return get_object_or_404(Site.objects.select_related("cover_photo"), id=site_id)


@require_safe
def serve_card(request: HttpRequest, token: str, kind: str, extension: str) -> HttpResponse:
    return build_file_response(rendering.render_card_file(get_signed_site(token), kind, extension), extension)


@require_safe
def serve_personal_card(request: HttpRequest, link_token: str, extension: str) -> HttpResponse:
    guest = get_object_or_404(Guest.objects.select_related("site__cover_photo"), link_token=link_token)
    return build_file_response(rendering.render_card_file(guest.site, CardKind.INVITATION, extension, guest), extension)


@require_safe
def serve_sample_card(request: HttpRequest, token: str, layout_id: str, kind: str) -> HttpResponse:
    if layout_id not in LAYOUTS:
        raise Http404
    site = get_signed_site(token, layout_id)
    return build_file_response(rendering.render_sample_card(site, LAYOUTS[layout_id], kind), "jpg")


@require_safe
def serve_link_preview(request: HttpRequest, token: str) -> HttpResponse:
    return build_file_response(rendering.render_link_preview(get_signed_site(token)), "jpg")
