import pytest

from cards import links
from cards.image_views import RENDER_LIMIT
from core.rate_limits import build_counter
from guests.tests.factories import GuestFactory
from layouts.registry import DEFAULT_LAYOUT_ID, LAYOUTS
from sites.tests.factories import SiteFactory

CLIENT_ADDRESS = "127.0.0.1"
GUEST_COUNT = 300
FILES_PER_GUEST = 3
PATH_BUILDERS = {
    "card": lambda site: links.get_card_path(site, "invitation"),
    "personal_card": lambda site: links.get_personal_card_path(GuestFactory(site=site), "pdf"),
    "sample_card": lambda site: links.get_sample_card_path(site, LAYOUTS[DEFAULT_LAYOUT_ID], "invitation"),
    "link_preview": links.get_link_preview_path,
}


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2031-01-01T12:30Z", tick=False)


def record_renderings(site, count):
    counter = build_counter(RENDER_LIMIT, (site.id, CLIENT_ADDRESS))
    counter.count = count
    counter.save()


@pytest.mark.parametrize("route_name", PATH_BUILDERS)
def test_rendering_past_the_limit_is_refused(browser, site, route_name):
    record_renderings(site, RENDER_LIMIT.max_count)

    response = browser.get(PATH_BUILDERS[route_name](site))

    assert (response.status_code, response["Retry-After"]) == (429, "1800")


def test_last_of_300_guests_on_one_address_gets_a_card(browser, site):
    record_renderings(site, GUEST_COUNT * FILES_PER_GUEST - 1)

    assert browser.get(links.get_personal_card_path(GuestFactory(site=site))).status_code == 200


def test_limit_of_one_site_does_not_apply_to_another(browser, site):
    record_renderings(site, RENDER_LIMIT.max_count)

    assert browser.get(links.get_link_preview_path(SiteFactory())).status_code == 200


def test_limit_of_one_address_does_not_apply_to_another(browser, site):
    record_renderings(site, RENDER_LIMIT.max_count)

    assert browser.get(links.get_link_preview_path(site), REMOTE_ADDR="192.0.2.1").status_code == 200
