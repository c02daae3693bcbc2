from itertools import product
from typing import get_args

import pytest
from fontTools.ttLib import TTFont

from core.models import Locale
from layouts.colors import get_contrast
from layouts.compositions import COMPOSITIONS
from layouts.content import get_connector
from layouts.definitions import CompositionId, IntroId
from layouts.intros.catalog import INTROS
from layouts.registry import DEFAULT_LAYOUT_ID, DESIGNS, LAYOUTS
from layouts.scene import has_photo_slot
from layouts.typefaces import FONT_DIRECTORY, TYPEFACES, load_advances

TEXT_ROLE_PAIRS = [
    *product(["text", "muted", "heading", "accent", "button"], ["background", "surface"]),
    ("on_button", "button"),
]


def test_contrast_of_black_on_white_is_21():
    assert get_contrast("#000000", "#ffffff") == pytest.approx(21)


def test_every_palette_passes_aa():
    failures = [
        (layout.id, text_role, background_role)
        for layout in LAYOUTS.values()
        for text_role, background_role in TEXT_ROLE_PAIRS
        if get_contrast(layout.palette.get_color(text_role), layout.palette.get_color(background_role)) < 4.5
    ]
    assert failures == []


def test_default_layout_is_free():
    assert LAYOUTS[DEFAULT_LAYOUT_ID].premium is False


def test_every_design_has_eight_layouts():
    assert len(LAYOUTS) == 8 * len(DESIGNS)


def test_every_photo_composition_has_a_fallback_artwork():
    assert [design.id for design in DESIGNS.values() if has_photo_slot(design) and not design.photo_fallback] == []


def test_every_composition_id_is_defined():
    assert set(COMPOSITIONS) == set(get_args(CompositionId))


def test_every_intro_id_is_defined():
    assert set(INTROS) == set(get_args(IntroId))


@pytest.mark.parametrize("typeface_id", TYPEFACES)
def test_typeface_has_the_letters_of_portuguese_and_spanish(typeface_id):
    letters = "áàâãçéêíñóôõúü"
    assert set(letters + letters.upper() + "&") - load_advances(typeface_id).keys() == set()


@pytest.mark.parametrize("locale", Locale.values)
def test_connector_font_has_the_connector_of_the_locale(locale):
    with TTFont(TYPEFACES["pinyon"].get_path("connector.woff2")) as font:
        assert set(map(ord, get_connector(locale, "Leo"))) <= font.getBestCmap().keys()


def test_every_typeface_has_its_licence():
    packages = {typeface.package for typeface in TYPEFACES.values()}
    assert {path.stem for path in (FONT_DIRECTORY / "licenses").iterdir()} == packages


def test_layouts_route_lists_every_layout(anonymous_client):
    page = anonymous_client.get("/api/layouts?page_size=500").json()

    assert [layout["id"] for layout in page["results"]] == list(LAYOUTS)


def test_layouts_route_gives_the_tier_and_the_intro(anonymous_client):
    first_layout = anonymous_client.get("/api/layouts").json()["results"][0]

    assert first_layout.items() >= {"premium": False, "intro_animation": "branches"}.items()


@pytest.mark.parametrize("locale", Locale.values)
def test_designs_route_groups_layouts_by_design(anonymous_client, locale):
    designs = anonymous_client.get(f"/api/designs?locale={locale}").json()["results"]

    assert {design["id"]: len(design["layouts"]) for design in designs} == dict.fromkeys(DESIGNS, 8)


def test_designs_route_refuses_an_unknown_locale(anonymous_client):
    assert anonymous_client.get("/api/designs?locale=fr").status_code == 400
