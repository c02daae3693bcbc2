from django.http import Http404, HttpRequest, HttpResponse
from django.utils.cache import patch_cache_control
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import require_safe

from core.models import Locale
from layouts import assets
from layouts.registry import LAYOUTS
from layouts.scene import list_artworks
from layouts.typefaces import FONT_CONTENT_TYPES, TYPEFACES

ONE_YEAR_SECONDS = 365 * 24 * 60 * 60


def build_asset_response(content: bytes, content_type: str, version: str) -> HttpResponse:
    """A page cached before a release requests an earlier `version`. It is served, but not as immutable."""
    response = HttpResponse(content, content_type=content_type)
    if version == assets.get_asset_version():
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
    return build_asset_response(content, "image/svg+xml", version)


@require_safe
def serve_artwork_webp(request: HttpRequest, version: str, layout_id: str, artwork_name: str) -> HttpResponse:
    require_artwork(layout_id, artwork_name)
    content = assets.get_cached_raster(assets.render_artwork_webp, layout_id, artwork_name)
    return build_asset_response(content, "image/webp", version)


@require_safe
def serve_compact_artwork(request: HttpRequest, version: str, layout_id: str, artwork_name: str) -> HttpResponse:
    require_artwork(layout_id, artwork_name)
    content = assets.get_cached_raster(assets.render_compact_artwork_webp, layout_id, artwork_name)
    return build_asset_response(content, "image/webp", version)


@require_safe
def serve_font(request: HttpRequest, version: str, typeface_id: str, extension: str) -> HttpResponse:
    if typeface_id not in TYPEFACES or extension not in FONT_CONTENT_TYPES:
        raise Http404
    content = TYPEFACES[typeface_id].get_path(extension).read_bytes()
    return build_asset_response(content, FONT_CONTENT_TYPES[extension], version)


@require_safe
def serve_thumbnail(request: HttpRequest, version: str, layout_id: str, locale: str) -> HttpResponse:
    if layout_id not in LAYOUTS or locale not in Locale.values:
        raise Http404
    content = assets.get_cached_raster(assets.render_thumbnail, layout_id, locale)
    return build_asset_response(content, "image/webp", version)
