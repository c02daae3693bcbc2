import gzip
import re
from io import BytesIO

import pytest
from PIL import Image

from layouts import assets
from layouts.content import HeroContent, get_sample_content
from layouts.css import build_theme_css
from layouts.definitions import Layout
from layouts.registry import DEFAULT_LAYOUT_ID, DESIGNS, LAYOUTS
from layouts.svg import count_rendered_elements
from layouts.typefaces import FONT_DIRECTORY, TYPEFACES
from layouts.web import render_hero

DEFAULT_LAYOUT = LAYOUTS[DEFAULT_LAYOUT_ID]
# The rest of the 250 KB of a first view belongs to the page's own HTML, CSS and scripts.
MAX_LAYOUT_BYTES = 200_000


def test_hero_escapes_the_names():
    hero = render_hero(DEFAULT_LAYOUT, HeroContent("<script>", "</style>", "en"))

    assert "<h1>&lt;script&gt; &amp; &lt;/style&gt;</h1>" in hero.html
    assert "<script" not in hero.html + hero.css
    assert "</style" not in hero.html + hero.css


@pytest.mark.parametrize("design_id", DESIGNS)
def test_fonts_and_artwork_of_a_page_fit_the_first_view(design_id):
    layout = Layout(DESIGNS[design_id], DESIGNS[design_id].palettes[0])
    hero = render_hero(layout, get_sample_content("pt-BR"))
    css = build_theme_css(layout) + hero.css
    artworks = [assets.render_artwork_svg(layout.id, name) for name in set(re.findall(r"([\w-]+)\.svg", css))]

    font_bytes = sum((FONT_DIRECTORY / name).stat().st_size for name in set(re.findall(r"[\w.-]+\.woff2", css)))
    text_bytes = sum(len(gzip.compress(content)) for content in [*artworks, (hero.html + css).encode()])

    assert font_bytes + text_bytes < MAX_LAYOUT_BYTES


def test_every_url_of_the_css_is_served_as_immutable(browser):
    css = build_theme_css(DEFAULT_LAYOUT) + render_hero(DEFAULT_LAYOUT, get_sample_content("es")).css

    responses = [browser.get(url) for url in re.findall(r"url\((.+?)\)", css)]

    assert {(response.status_code, response["Cache-Control"]) for response in responses} == {
        (200, "public, max-age=31536000, immutable")
    }


def test_file_of_an_earlier_version_is_served_briefly(browser):
    path = assets.get_font_path(TYPEFACES["lora"], "ttf").replace(assets.get_asset_version(), "earlier")

    assert browser.get(path)["Cache-Control"] == "public, max-age=300"


def test_artwork_for_the_app_is_a_transparent_raster(browser):
    image = Image.open(BytesIO(browser.get(assets.get_artwork_path(DEFAULT_LAYOUT, "divider", "webp")).content))

    assert (image.format, image.mode, image.size) == ("WEBP", "RGBA", (600, 96))


def test_thumbnail_is_served(browser):
    response = browser.get(assets.get_thumbnail_path(DEFAULT_LAYOUT, "pt-BR"))

    assert Image.open(BytesIO(response.content)).size == assets.THUMBNAIL_SIZE


@pytest.mark.parametrize(
    "path",
    [
        "artwork/unknown/divider.svg",
        f"artwork/{DEFAULT_LAYOUT_ID}/unknown.webp",
        "fonts/package.json",
        "fonts/lora.txt",
    ],
)
def test_unknown_file_is_not_found(browser, path):
    assert browser.get(f"/layout-assets/any/{path}").status_code == 404


def test_phones_get_a_raster_of_complex_artwork(browser):
    css = build_theme_css(LAYOUTS["hortensia-midnight"])

    (path,) = re.findall(r"@media \(max-width:600px\)\{\.layout-divider\{background-image:url\((.+?)\)", css)

    assert browser.get(path).content[8:12] == b"WEBP"


def test_simple_artwork_stays_svg_on_phones():
    assert ".webp" not in build_theme_css(LAYOUTS["essencial-onyx"])


def test_each_use_counts_as_a_copy_of_its_target():
    svg = '<svg><g id="leaf"><path/><path/></g><use href="#leaf"/><use href="#leaf"/></svg>'

    assert count_rendered_elements(svg) == 12
