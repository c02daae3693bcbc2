import gzip
import json
import re
from pathlib import Path
from typing import get_args

import pytest

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import Curve
from layouts.colors import get_contrast, get_luminance
from layouts.definitions import CompositionId, IntroId
from layouts.palettes import MINIMUM_TEXT_CONTRAST, PALETTES, ensure_contrast
from layouts.registry import DESIGNS

MAX_GZIPPED_BYTES = 60_000
PALETTE_NAME_DIRECTORY = Path(__file__).parent.parent / "locales" / "palettes"


def draw_artworks(design):
    artworks = [*(layer.artwork for layer in design.layers), design.divider, design.footer, design.photo_fallback]
    return [artwork.draw(design.palettes[0]) for artwork in dict.fromkeys(artworks) if artwork]


def test_catalog_has_at_least_26_premium_designs():
    assert sum(design.premium for design in DESIGNS.values()) >= 26


def test_catalog_has_two_free_designs():
    assert [design.id for design in DESIGNS.values() if not design.premium] == ["oliveira", "essencial"]


def test_designs_use_every_composition():
    assert {design.composition for design in DESIGNS.values()} == set(get_args(CompositionId))


def test_designs_use_every_intro():
    assert {design.intro for design in DESIGNS.values()} == set(get_args(IntroId))


@pytest.mark.parametrize("design_id", DESIGNS)
def test_artwork_is_the_same_on_each_call(design_id):
    assert draw_artworks(DESIGNS[design_id]) == draw_artworks(DESIGNS[design_id])


@pytest.mark.parametrize("design_id", DESIGNS)
def test_artwork_fits_the_size_limit(design_id):
    byte_count = sum(len(gzip.compress(svg.encode())) for svg in draw_artworks(DESIGNS[design_id]))

    assert byte_count <= MAX_GZIPPED_BYTES


@pytest.mark.parametrize("design_id", DESIGNS)
def test_artwork_defines_every_id_that_it_refers_to(design_id):
    for svg in draw_artworks(DESIGNS[design_id]):
        assert set(re.findall(r'(?:href="|url\()#(\w+)', svg)) <= set(re.findall(r' id="(\w+)"', svg))


@pytest.mark.parametrize("locale", ["pt-BR", "es", "en"])
def test_every_palette_has_a_name(locale):
    names = json.loads((PALETTE_NAME_DIRECTORY / f"{locale}.json").read_text())

    assert names.keys() == PALETTES.keys()


@pytest.mark.parametrize("background", ["#fdf6f3", "#101b33"])
def test_ensure_contrast_makes_a_mid_tone_legible(background):
    assert get_contrast(ensure_contrast("#b06a70", background), background) >= MINIMUM_TEXT_CONTRAST


def test_ensure_contrast_keeps_a_legible_color():
    assert ensure_contrast("#1c418f", "#ffffff") == "#1c418f"


def test_shade_color_darkens_with_density():
    luminances = [get_luminance(shade_color("#e89fa6", density)) for density in (0.5, 1, 2)]

    assert luminances[0] > get_luminance("#e89fa6") == luminances[1] > luminances[2]


def test_curve_is_addressed_by_the_fraction_of_its_length():
    assert Curve("0,0 30,0 100,0").get_point(0.5) == pytest.approx(50)
