"""Renders a site's cards and its link preview."""

from dataclasses import replace
from functools import lru_cache
from io import BytesIO

from django.core.files.storage import default_storage
from PIL import Image

from cards.models import CardKind
from cards.reply_strip import render_reply_strip
from cards.selectors import get_card_content, get_hero_content, get_reply_strip
from guests.models import Guest
from layouts.content import HeroContent
from layouts.raster import encode_image, render_hero_image
from layouts.registry import LAYOUTS, Layout
from layouts.scene import has_photo_slot
from sites.models import Site
from sites.selectors import get_effective_layout

PRINT_DPI = 300
PRINT_SIZE = (5 * PRINT_DPI, 7 * PRINT_DPI)
IMAGE_SIZE = (1080, 1512)
SAMPLE_SIZE = (500, 700)
LINK_PREVIEW_SIZE = (1200, 630)
# WhatsApp shows no preview for a larger image.
MAX_LINK_PREVIEW_BYTES = 300_000
LINK_PREVIEW_QUALITIES = (85, 70, 50, 25)


def render_card_file(site: Site, kind: str, extension: str, guest: Guest | None = None) -> bytes:
    layout = get_effective_layout(site)
    if extension == "pdf":
        image = render_card(site, layout, kind, PRINT_SIZE, guest)
        return encode_image(image, "PDF", resolution=PRINT_DPI, quality=95, subsampling=0)
    return encode_image(render_card(site, layout, kind, IMAGE_SIZE, guest), "JPEG", quality=88, subsampling=0)


def render_sample_card(site: Site, layout: Layout, kind: str) -> bytes:
    return encode_image(render_card(site, layout, kind, SAMPLE_SIZE, None), "JPEG", quality=88, subsampling=0)


def render_link_preview(site: Site) -> bytes:
    content = replace(get_hero_content(site), caption_scale=1.5)
    image = render_site_image(site, get_effective_layout(site), content, LINK_PREVIEW_SIZE)
    encodings = (encode_image(image, "JPEG", quality=quality) for quality in LINK_PREVIEW_QUALITIES)
    return next(jpeg for jpeg in encodings if len(jpeg) < MAX_LINK_PREVIEW_BYTES)


def render_card(site: Site, layout: Layout, kind: str, size: tuple[int, int], guest: Guest | None) -> Image.Image:
    content = get_card_content(site, kind)
    if kind == CardKind.SAVE_THE_DATE:
        return render_site_image(site, layout, content, size)
    width, height = size
    strip = render_reply_strip(layout, get_reply_strip(site, guest), width)
    card = Image.new("RGB", size)
    card.paste(render_site_image(site, layout, content, (width, height - strip.height)))
    card.paste(strip, (0, height - strip.height))
    return card


def render_site_image(site: Site, layout: Layout, content: HeroContent, size: tuple[int, int]) -> Image.Image:
    cover_name = site.cover_photo.file.name if site.cover_photo and has_photo_slot(layout.design) else None
    return Image.open(BytesIO(render_cached_jpeg(layout.id, content, size, cover_name)))


@lru_cache(maxsize=4)
def render_cached_jpeg(layout_id: str, content: HeroContent, size: tuple[int, int], cover_name: str | None) -> bytes:
    """All personal invitations of a site share this picture, and differ only in their strip."""
    cover_jpeg = read_cover(cover_name, max(size)) if cover_name else None
    image = render_hero_image(LAYOUTS[layout_id], content, size, cover_jpeg)
    return encode_image(image, "JPEG", quality=97, subsampling=0)


def read_cover(file_name: str, max_pixels: int) -> bytes:
    with default_storage.open(file_name) as file, Image.open(file) as image:
        image.thumbnail((round(max_pixels * 1.5),) * 2)
        return encode_image(image.convert("RGB"), "JPEG", quality=92)
