import gzip
import hashlib
import re
from base64 import b64encode
from urllib.parse import urlsplit

import brotli
import pytest

from content.models import TipPage
from guest_site.tests.helpers import open_page, travel_to
from guests.tests.factories import GuestFactory
from sites.models import Site
from sites.tests.factories import SiteFactory

MARKUP = "<b>{{7}}</b><!--slot:invitation-->"


def test_an_empty_section_has_no_heading_and_no_link(browser, site):
    page = open_page(browser, site).text

    assert "Nossa história" not in page
    assert "#tips" not in page


def test_the_story_is_shown_as_rich_text(browser, site):
    Site.objects.update(story_html="<p>Foi no <b>carnaval</b>.</p>")

    assert "<p>Foi no <b>carnaval</b>.</p>" in open_page(browser, site).text


def test_tips_are_shown_in_their_order(browser, site):
    TipPage.objects.create(site=site, title="Traje", body_html="<p>Esporte fino</p>", order=1)
    TipPage.objects.create(site=site, title="Hotéis", body_html="<p>No centro</p>", order=0)

    assert re.findall("<summary><h3>(.*?)</h3>", open_page(browser, site).text) == ["Hotéis", "Traje"]


@pytest.mark.parametrize(
    ("day_offset", "expected"),
    [(-10, "Faltam 10 dias"), (-1, "É amanhã!"), (0, "É hoje!"), (1, "Agradecemos de coração")],
)
def test_the_countdown_follows_the_local_date(browser, site, day_offset, expected):
    with travel_to(site, day_offset):
        assert expected in open_page(browser, site).text


def test_the_page_uses_the_language_of_the_site_not_of_the_browser(browser):
    site = SiteFactory(published=True, locale="es", country_code="MX")

    assert "Cuándo y dónde" in open_page(browser, site, HTTP_ACCEPT_LANGUAGE="en").text


def test_markup_in_user_text_stays_text(browser, site):
    Site.objects.update(partner_a=MARKUP, city=MARKUP)
    site.events.update(name=MARKUP, venue=MARKUP, address=MARKUP)
    guest = GuestFactory(site=site, name=MARKUP)

    page = open_page(browser, site, f"/i/{guest.link_token}").text

    assert "<b>" not in page
    assert "Olá, &lt;b&gt;{{7}}&lt;/b&gt;" in page


def test_the_page_is_not_indexed(browser, site):
    assert open_page(browser, site)["X-Robots-Tag"] == "noindex, nofollow"


def test_the_policy_allows_exactly_the_inline_styles_of_the_page(browser, site):
    response = open_page(browser, site)

    styles = re.findall(rb"<style>(.*?)</style>", response.content, re.DOTALL)
    expected_hashes = [b64encode(hashlib.sha256(style).digest()).decode() for style in styles]
    assert re.findall("'sha256-(.*?)'", response["Content-Security-Policy"]) == expected_hashes
    assert "unsafe" not in response["Content-Security-Policy"]


@pytest.mark.parametrize(
    ("header", "decompress"), [("gzip, deflate, br", brotli.decompress), ("gzip", gzip.decompress)]
)
def test_the_page_is_compressed_as_the_browser_accepts(browser, site, header, decompress):
    compressed = open_page(browser, site, HTTP_ACCEPT_ENCODING=header)

    assert decompress(compressed.content) == open_page(browser, site).content


def test_the_link_preview_is_served_on_the_host_of_the_site(browser, site):
    image_url = urlsplit(re.search('og:image" content="(.*?)"', open_page(browser, site).text)[1])

    assert browser.get(image_url.path, HTTP_HOST=image_url.netloc)["Content-Type"] == "image/jpeg"
