"""The files that pages and the app load for a layout. Their paths hold a version, so the files are immutable."""

import hashlib
from collections.abc import Callable
from functools import cache, lru_cache
from pathlib import Path
from typing import cast

from django.core.cache import caches
from PIL import Image

from layouts.content import get_sample_content
from layouts.raster import encode_image, rasterize_svg, render_hero_image
from layouts.registry import LAYOUTS, Layout
from layouts.scene import list_artworks
from layouts.svg import count_rendered_elements, draw_artwork
from layouts.typefaces import FONT_DIRECTORY, Typeface

ASSET_PREFIX = "layout-assets"
PIXELS_PER_UNIT = 3
MAX_ARTWORK_PIXELS = 1500
COMPACT_PIXELS_PER_UNIT = 2
MAX_COMPACT_PIXELS = 780
MAX_PHONE_SVG_ELEMENT_COUNT = 700
THUMBNAIL_SIZE = (480, 720)


@cache
def get_asset_version() -> str:
    """Return a digest of the sources and fonts that the layout files are built from."""
    sources = [path for path in Path(__file__).parent.rglob("*.py") if "tests" not in path.parts[-2:]]
    digest = hashlib.sha256()
    for path in sorted([*sources, *FONT_DIRECTORY.glob("*.woff2")]):
        digest.update(path.read_bytes())
    return digest.hexdigest()[:10]


def get_artwork_path(layout: Layout, artwork_name: str, extension: str) -> str:
    return f"/{ASSET_PREFIX}/{get_asset_version()}/artwork/{layout.id}/{artwork_name}.{extension}"


def get_font_path(typeface: Typeface, extension: str) -> str:
    return f"/{ASSET_PREFIX}/{get_asset_version()}/fonts/{typeface.id}.{extension}"


def get_thumbnail_path(layout: Layout, locale: str) -> str:
    return f"/{ASSET_PREFIX}/{get_asset_version()}/thumbnails/{layout.id}/{locale}.webp"


@lru_cache(maxsize=128)
def render_artwork_svg(layout_id: str, artwork_name: str) -> bytes:
    layout = LAYOUTS[layout_id]
    return draw_artwork(list_artworks(layout.design)[artwork_name], layout.palette).encode()


def get_cached_raster(render: Callable[[str, str], bytes], layout_id: str, variant: str) -> bytes:
    """Return `render(layout_id, variant)`. A raster takes up to a second, so the workers of a host share it on disk."""
    key = f"{get_asset_version()}/{render.__name__}/{layout_id}/{variant}"
    return cast(bytes, caches["layout_rasters"].get_or_set(key, lambda: render(layout_id, variant)))


@cache
def is_complex_artwork(layout_id: str, artwork_name: str) -> bool:
    """A browser builds an SVG image on its main thread, where a complex one stalls a phone for seconds."""
    return count_rendered_elements(render_artwork_svg(layout_id, artwork_name).decode()) > MAX_PHONE_SVG_ELEMENT_COUNT


def rasterize_artwork(layout_id: str, artwork_name: str, pixels_per_unit: int, max_pixels: int) -> Image.Image:
    layout = LAYOUTS[layout_id]
    artwork = list_artworks(layout.design)[artwork_name]
    scale = min(pixels_per_unit, max_pixels / max(artwork.width, artwork.height))
    size = (round(artwork.width * scale), round(artwork.height * scale))
    return rasterize_svg(render_artwork_svg(layout_id, artwork_name).decode(), size, layout)


def render_artwork_webp(layout_id: str, artwork_name: str) -> bytes:
    """The app draws rasters, because the phones' SVG decoders differ in what they support."""
    image = rasterize_artwork(layout_id, artwork_name, PIXELS_PER_UNIT, MAX_ARTWORK_PIXELS)
    return encode_image(image, "WEBP", quality=88, method=2)


def render_compact_artwork_webp(layout_id: str, artwork_name: str) -> bytes:
    """Return the raster that replaces a complex SVG on phones. It must fit the size limit of the first view."""
    image = rasterize_artwork(layout_id, artwork_name, COMPACT_PIXELS_PER_UNIT, MAX_COMPACT_PIXELS)
    return encode_image(image, "WEBP", quality=72, alpha_quality=50, method=3)


def render_thumbnail(layout_id: str, locale: str) -> bytes:
    image = render_hero_image(LAYOUTS[layout_id], get_sample_content(locale), THUMBNAIL_SIZE)
    return encode_image(image, "WEBP", quality=82, method=2)
