import socket
from datetime import time, timedelta

import pytest
import time_machine
from django.utils import timezone

from guest_site.tests.helpers import open_page, submit_form, travel_to
from guests.tests.factories import GuestFactory
from layouts.registry import DEFAULT_LAYOUT_ID, LAYOUTS
from sites.models import Site
from sites.services.sites import unpublish_site
from sites.tests.factories import SiteFactory


@pytest.fixture
def premium_layout_id(site):
    layout_id = next(layout.id for layout in LAYOUTS.values() if layout.premium)
    Site.objects.update(layout_id=layout_id, premium_until=timezone.now() + timedelta(seconds=30))
    return layout_id


@pytest.fixture
def unreachable_redis(settings):
    """Points the channel layer at a loopback port that the test holds without listening."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        url = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}"
        settings.CHANNEL_LAYERS = {"default": {**settings.CHANNEL_LAYERS["default"], "CONFIG": {"hosts": [url]}}}
        yield


def test_a_cached_home_page_costs_one_query(browser, site, django_assert_num_queries):
    open_page(browser, site)

    with django_assert_num_queries(1):
        open_page(browser, site)


def test_a_personal_page_costs_two_queries(browser, site, django_assert_num_queries):
    first_guest, second_guest = GuestFactory.create_batch(2, site=site)
    open_page(browser, site, f"/i/{first_guest.link_token}")

    with django_assert_num_queries(2):
        open_page(browser, site, f"/i/{second_guest.link_token}")


def test_an_edit_shows_on_the_next_request(browser, site, owner_client):
    open_page(browser, site)

    owner_client.patch(f"/api/sites/{site.id}", {"city": "Caruaru"})

    assert "Caruaru" in open_page(browser, site).text


def test_unpublishing_hides_a_cached_page(browser, site, owner):
    open_page(browser, site)

    unpublish_site(site=site, actor=owner)

    assert open_page(browser, site).status_code == 404


def test_a_lapse_of_premium_replaces_the_cached_layout(browser, site, premium_layout_id):
    assert premium_layout_id in open_page(browser, site).text

    with time_machine.travel(timezone.now() + timedelta(minutes=1)):
        page = open_page(browser, site).text

    assert DEFAULT_LAYOUT_ID in page
    assert premium_layout_id not in page


def test_the_cutoff_closes_the_cached_rsvp_form(browser, site):
    with travel_to(site, -1, time(23, 59)):
        assert "Buscar meu convite" in open_page(browser, site).text

    with travel_to(site, 0, time.min):
        assert "Confirmações encerradas" in open_page(browser, site).text


def test_the_name_of_one_guest_reaches_no_other_visitor(browser, site):
    guest, other_guest = GuestFactory(site=site, name="Davi Rocha"), GuestFactory(site=site, name="Bia Melo")

    open_page(browser, site, f"/i/{guest.link_token}")

    assert "Davi" not in open_page(browser, site, f"/i/{other_guest.link_token}").text
    assert "Davi" not in open_page(browser, site).text


def test_guests_with_the_same_answer_each_get_their_own_name_and_link(browser, site):
    first_guest, second_guest = GuestFactory(site=site, name="Rui Araújo"), GuestFactory(site=site, name="Bia <Lins>")
    open_page(browser, site, f"/i/{first_guest.link_token}")

    html = open_page(browser, site, f"/i/{second_guest.link_token}").text

    assert "Bia &lt;Lins&gt;" in html
    assert f"/rsvp/{second_guest.link_token}" in html
    assert first_guest.name not in html
    assert first_guest.link_token not in html


def test_a_new_answer_shows_on_the_personal_page(browser, site):
    guest = GuestFactory(site=site)
    assert 'name="everyone"' in open_page(browser, site, f"/i/{guest.link_token}").text

    submit_form(browser, site, f"/rsvp/{guest.link_token}", {"everyone": "yes"})

    assert 'name="everyone"' not in open_page(browser, site, f"/i/{guest.link_token}").text


def test_browsers_and_proxies_may_not_store_a_personal_page(browser, site):
    guest = GuestFactory(site=site)

    assert open_page(browser, site, f"/i/{guest.link_token}")["Cache-Control"] == "no-store"


def test_two_sites_do_not_share_a_page(browser, site):
    other_site = SiteFactory(published=True, partner_a="Ximena")

    open_page(browser, site)

    assert "Ximena" in open_page(browser, other_site).text


def test_a_guest_can_read_and_answer_while_redis_is_down(browser, site, unreachable_redis):
    guest = GuestFactory(site=site)

    submit_form(browser, site, f"/rsvp/{guest.link_token}", {"everyone": "yes"})

    assert "Um lugar está confirmado" in open_page(browser, site, f"/i/{guest.link_token}").text
