from django.http import Http404, HttpRequest, HttpResponse
from django.utils.cache import patch_cache_control
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import require_safe

from core.models import Locale
from layouts import assets
from layouts.registry import LAYOUTS
from layouts.scene import list_artworks
from layouts.typefaces import TYPEFACES

ONE_YEAR_SECONDS = 365 * 24 * 60 * 60


def build_asset_response(content: bytes, content_type: str, *, is_current: bool) -> HttpResponse:
    """A document cached before a release still gets its files, but only a current version may be kept for good."""
    response = HttpResponse(content, content_type=content_type)
    if is_current:
        patch_cache_control(response, public=True, max_age=ONE_YEAR_SECONDS, immutable=True)
    else:
        patch_cache_control(response, public=True, max_age=300)
    return response


def require_artwork(layout_id: str, artwork_name: str) -> None:
    if layout_id not in LAYOUTS or artwork_name not in list_artworks(LAYOUTS[layout_id].design):
        raise Http404


@require_safe
@gzip_page
def serve_artwork_svg(request: HttpRequest, version: str, layout_id: str, artwork_name: str) -> HttpResponse:
    require_artwork(layout_id, artwork_name)
    content = assets.render_artwork_svg(layout_id, artwork_name)
    return build_asset_response(content, "image/svg+xml", is_current=version == assets.get_asset_version())


@require_safe
def serve_artwork_webp(request: HttpRequest, version: str, layout_id: str, artwork_name: str) -> HttpResponse:
    require_artwork(layout_id, artwork_name)
    content = assets.get_cached_raster(assets.render_artwork_webp, layout_id, artwork_name)
    return build_asset_response(content, "image/webp", is_current=version == assets.get_asset_version())


@require_safe
def serve_compact_artwork(request: HttpRequest, version: str, layout_id: str, artwork_name: str) -> HttpResponse:
    require_artwork(layout_id, artwork_name)
    content = assets.get_cached_raster(assets.render_compact_artwork_webp, layout_id, artwork_name)
    return build_asset_response(content, "image/webp", is_current=version == assets.get_asset_version())


@require_safe
def serve_font(request: HttpRequest, version: str, typeface_id: str, extension: str) -> HttpResponse:
    if typeface_id not in TYPEFACES or extension not in ("woff2", "ttf"):
        raise Http404
    content = TYPEFACES[typeface_id].get_path(extension).read_bytes()
    return build_asset_response(content, f"font/{extension}", is_current=version == assets.get_asset_version())


@require_safe
def serve_thumbnail(request: HttpRequest, version: str, layout_id: str, locale: str) -> HttpResponse:
    if layout_id not in LAYOUTS or locale not in Locale.values:
        raise Http404
    content = assets.get_cached_raster(assets.render_thumbnail, layout_id, locale)
    return build_asset_response(content, "image/webp", is_current=version == assets.get_asset_version())
