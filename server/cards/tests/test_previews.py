from dataclasses import replace
from datetime import timedelta
from io import BytesIO
from random import Random

import pytest
from django.core.files.base import ContentFile
from django.utils import timezone
from PIL import Image

from cards.links import get_link_preview_path
from layouts.raster import encode_image
from layouts.registry import DEFAULT_LAYOUT_ID, LAYOUTS
from uploads.services.storing import store_upload


@pytest.fixture
def photo_layout(monkeypatch):
    """A premium layout whose cover photo fills the canvas."""
    default = LAYOUTS[DEFAULT_LAYOUT_ID]
    design = replace(
        default.design, id="photo", composition="full_photo", photo_fallback=default.design.footer, premium=True
    )
    layout = replace(default, design=design)
    monkeypatch.setitem(LAYOUTS, layout.id, layout)
    return layout


def list_texts(presentation, role):
    return [node["text"]["value"] for node in presentation["scene"]["nodes"] if node["role"] == role]


def test_link_preview_is_1200_by_630(browser, site):
    assert Image.open(BytesIO(browser.get(get_link_preview_path(site)).content)).size == (1200, 630)


def test_link_preview_of_a_noisy_cover_is_under_300_kb(browser, site, photo_layout):
    noise = Image.frombytes("RGB", (1200, 630), Random(1).randbytes(1200 * 630 * 3))
    site.cover_photo = store_upload(site=site, file=ContentFile(encode_image(noise, "JPEG", quality=95)))
    site.layout_id, site.premium_until = photo_layout.id, timezone.now() + timedelta(days=1)
    site.save()

    assert 100_000 < len(browser.get(get_link_preview_path(site)).content) < 300_000


def test_locked_layout_is_previewed_with_the_names_of_the_couple(owner_client, site, photo_layout):
    preview = owner_client.get(f"/api/sites/{site.id}/layouts/{photo_layout.id}/preview").json()

    first_name, _, second_name = list_texts(preview["presentation"], "names")
    assert (first_name.title(), second_name.title()) == ("Ana", "Leo")


def test_card_of_a_previewed_layout_is_too_small_to_print(owner_client, browser, site, photo_layout):
    preview = owner_client.get(f"/api/sites/{site.id}/layouts/{photo_layout.id}/preview").json()

    assert Image.open(BytesIO(browser.get(preview["invitation_url"]).content)).size == (500, 700)


def test_preview_of_an_unknown_layout_is_not_found(owner_client, site):
    assert owner_client.get(f"/api/sites/{site.id}/layouts/unknown/preview").json()["code"] == "layout_unknown"


def test_banner_has_the_effective_layout_and_one_caption(owner_client, site, photo_layout):
    site.layout_id = photo_layout.id
    site.save()

    presentation = owner_client.get(f"/api/sites/{site.id}/banner").json()["presentation"]

    assert presentation["layout_id"] == DEFAULT_LAYOUT_ID
    assert len(list_texts(presentation, "caption")) == 1
