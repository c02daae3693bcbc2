from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image, ImageChops

from layouts.compositions import COMPOSITIONS
from layouts.content import HeroContent
from layouts.definitions import Layout
from layouts.intros.catalog import INTROS, add_intro, get_intro_duration
from layouts.nodes import Keyframe
from layouts.raster import encode_image, render_hero_image
from layouts.registry import DEFAULT_LAYOUT_ID, DESIGNS, LAYOUTS
from layouts.scene import build_scene, has_photo_slot
from layouts.typefaces import measure_text
from layouts.typesetting import typeset_area

LONG_NAME = "Maria da Conceição Gonçalves Muñoz de Albuquerque e Assunção"
LONG_WORD = "ÃÇÑÉÔW" * 10
NAME_PAIRS = [("Á", "É"), (LONG_NAME, LONG_NAME), (LONG_WORD, "Ó")]
ORIENTATIONS = ["portrait", "landscape"]
COVER_COLOR = (0, 255, 0)
COVER_JPEG = encode_image(Image.new("RGB", (40, 30), COVER_COLOR), "JPEG")
DEFAULT_LAYOUT = LAYOUTS[DEFAULT_LAYOUT_ID]


def create_content(first="Ana", second="Leo"):
    details = ("18 de setembro de 2027", "Recife")
    return HeroContent(first, second, "pt-BR", "Vamos nos casar", details=details, action_label="Confirmar presença")


def get_first_layout(design_id):
    return Layout(DESIGNS[design_id], DESIGNS[design_id].palettes[0])


def list_overflowing_lines(layout, orientation, content):
    overflowing = []
    for area in COMPOSITIONS[layout.design.composition][orientation].text_areas:
        for node in typeset_area(layout, area, content):
            width = measure_text(node.text.value, node.text.typeface_id, node.text.letter_spacing) * node.text.size
            center_y = node.box.y.units + node.box.height.units / 2 - area.box.y.units
            if width > area.box.width.units + 0.01 or not 0 < center_y < area.box.height.units:
                overflowing.append(node.text.value)
    return overflowing


def test_long_names_have_60_letters():
    assert len(LONG_NAME) == len(LONG_WORD) == 60


@pytest.mark.parametrize("design_id", DESIGNS)
def test_names_of_1_to_60_letters_stay_inside_the_text_area(design_id):
    layout = get_first_layout(design_id)
    for names in NAME_PAIRS:
        for orientation in ORIENTATIONS:
            assert list_overflowing_lines(layout, orientation, create_content(*names)) == []


@pytest.mark.parametrize("design_id", DESIGNS)
@pytest.mark.parametrize("cover_jpeg", [None, COVER_JPEG], ids=["without_cover", "with_cover"])
def test_design_renders_names_of_1_and_60_letters(design_id, cover_jpeg):
    layout = get_first_layout(design_id)

    short, long = (render_hero_image(layout, create_content(*names), (98, 160), cover_jpeg) for names in NAME_PAIRS[:2])

    assert ImageChops.difference(short, long).getbbox() is not None


@pytest.mark.parametrize("design_id", DESIGNS)
@pytest.mark.parametrize("cover_jpeg", [None, COVER_JPEG], ids=["without_cover", "with_cover"])
def test_design_shows_the_cover_only_in_a_photo_slot(design_id, cover_jpeg):
    layout = get_first_layout(design_id)

    image = render_hero_image(layout, create_content(*NAME_PAIRS[1]), (98, 160), cover_jpeg)

    has_cover_pixels = any(green > 245 and red < 10 for _, (red, green, _) in image.getcolors(98 * 160))
    assert has_cover_pixels == (cover_jpeg is not None and has_photo_slot(layout.design))


@given(
    first=st.text("aãÇéW -", min_size=1, max_size=60).filter(str.strip),
    second=st.text("iÑóM '", min_size=1, max_size=60).filter(str.strip),
    composition=st.sampled_from(list(COMPOSITIONS)),
    orientation=st.sampled_from(ORIENTATIONS),
)
def test_fitting_keeps_every_letter_inside_the_area(first, second, composition, orientation):
    layout = replace(DEFAULT_LAYOUT, design=replace(DEFAULT_LAYOUT.design, composition=composition))
    content = create_content(first, second)
    names_area = COMPOSITIONS[composition][orientation].text_areas[0]

    lines = [node.text.value for node in typeset_area(layout, names_area, content) if node.role == "names"]

    assert "".join(lines).replace(" ", "") == f"{first}e{second}".replace(" ", "")
    assert list_overflowing_lines(layout, orientation, content) == []


def test_markup_and_control_characters_in_names_are_drawn_as_text():
    content = create_content('</text><rect width="999" height="999" fill="#0f0"/>', "A & \x01B")

    image = render_hero_image(DEFAULT_LAYOUT, content, (98, 160))

    assert COVER_COLOR not in [color for _, color in image.getcolors(98 * 160)]


def build_intro_nodes(intro_id, orientation):
    layout = replace(DEFAULT_LAYOUT, design=replace(DEFAULT_LAYOUT.design, intro=intro_id))
    nodes = build_scene(layout, orientation, create_content(LONG_NAME, LONG_NAME), has_cover=False)
    return add_intro(layout, orientation, nodes)


@pytest.mark.parametrize("orientation", ORIENTATIONS)
@pytest.mark.parametrize("intro_id", INTROS)
def test_intro_lasts_under_three_seconds(intro_id, orientation):
    assert 0 < get_intro_duration(build_intro_nodes(intro_id, orientation)) < 3000


@pytest.mark.parametrize("intro_id", INTROS)
def test_intro_ends_with_the_nodes_untransformed(intro_id):
    nodes = [node for node in build_intro_nodes(intro_id, "portrait") if node.animation and node.role != "overlay"]

    assert {node.animation.keyframes[-1] for node in nodes} <= {Keyframe(1), Keyframe(1, reveal=1)}


@pytest.mark.parametrize("intro_id", INTROS)
def test_intro_ends_with_its_overlay_invisible(intro_id):
    overlays = [node for node in build_intro_nodes(intro_id, "portrait") if node.role == "overlay"]
    endings = [node.animation.keyframes[-1] for node in overlays]

    assert [end for end in endings if end.opacity * end.scale_x * end.scale_y != 0 and end.y < 1] == []
