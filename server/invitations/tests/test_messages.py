import re
from urllib.parse import urlsplit

import pytest

from guests.selectors import get_personal_url
from guests.tests.factories import GuestFactory
from invitations.tests.helpers import send_mailing
from notifications.tests.smtp_server import get_html_body, get_text_body
from sites.models import Site
from sites.selectors import get_effective_layout


def get_unsubscribe_path(message):
    return urlsplit(message["List-Unsubscribe"].strip(" <>")).path


@pytest.mark.parametrize("get_body", [get_text_body, get_html_body])
def test_each_part_holds_the_personal_link(guest, message, get_body):
    assert get_personal_url(guest) in get_body(message)


@pytest.mark.parametrize("get_body", [get_text_body, get_html_body])
def test_each_part_holds_the_unsubscribe_link(message, get_body):
    assert get_unsubscribe_path(message) in get_body(message)


def test_the_card_is_a_public_image(message, browser):
    card_url = re.search(r'<img src="([^"]+)"', get_html_body(message))[1]

    assert browser.get(card_url)["Content-Type"].startswith("image/")


def test_the_email_has_the_layouts_colors(site, message):
    assert f"background:{get_effective_layout(site).palette.button}" in get_html_body(message)


def test_the_event_time_is_in_the_sites_time_zone(message):
    assert "17:00" in get_text_body(message)


def test_a_reply_goes_to_the_sender(owner, message):
    assert message["Reply-To"] == owner.email


@pytest.mark.parametrize(
    ("locale", "kind", "expected_subject"),
    [
        ("pt-BR", "invitation", "Seu convite para o casamento de Ana & Leo"),
        ("es", "save_the_date", "Reserva la fecha: boda de Ana & Leo"),
        ("en", "reminder", "Are you coming to the wedding of Ana & Leo?"),
    ],
)
def test_the_email_is_in_the_sites_language(site, guest, owner_client, smtp_server, locale, kind, expected_subject):
    Site.objects.filter(id=site.id).update(locale=locale)

    send_mailing(owner_client, site, kind, guest_ids=[guest.id])

    assert smtp_server.messages[0]["Subject"] == expected_subject


@pytest.mark.parametrize("partner_name", ['Zoë, "<b>" <x@example.com>', 'Zoe, "<b>" <x@example.com>'])
def test_a_partners_name_stays_text_in_the_from_header(site, guest, owner_client, smtp_server, partner_name):
    Site.objects.filter(id=site.id).update(partner_a=partner_name)

    send_mailing(owner_client, site)

    assert [address.display_name for address in smtp_server.messages[0]["From"].addresses] == [f"{partner_name} & Leo"]


def test_typed_markup_is_escaped_in_the_html_part(site, owner_client, smtp_server):
    Site.objects.filter(id=site.id).update(partner_a="<b>Zoe</b>")
    GuestFactory(site=site, name="<b>Ana</b>", email="ana@example.com")

    send_mailing(owner_client, site, note="<b>Venha</b>")

    assert "<b>" not in get_html_body(smtp_server.messages[0])


def test_a_guests_name_is_verbatim_in_the_text_part(site, owner_client, smtp_server):
    GuestFactory(site=site, name="<b>{{ city }}</b> D'Ávila", email="ana@example.com")

    send_mailing(owner_client, site)

    assert "Olá, <b>{{ city }}</b> D'Ávila!" in get_text_body(smtp_server.messages[0])


def test_opening_the_unsubscribe_link_changes_nothing(site, message, browser):
    response = browser.get(get_unsubscribe_path(message))

    assert (response.status_code, site.guests.get().is_unsubscribed) == (200, False)


def test_an_unsubscribed_guest_is_skipped(site, guest, message, browser, owner_client):
    browser.post(get_unsubscribe_path(message), {"List-Unsubscribe": "One-Click"})

    response = send_mailing(owner_client, site, "reminder")

    assert response.json()["unsent"][0]["skip_reason"] == "unsubscribed"


def test_a_guest_can_subscribe_again(site, message, browser):
    browser.post(get_unsubscribe_path(message))

    browser.post(get_unsubscribe_path(message), {"resubscribe": "1"})

    assert not site.guests.get().is_unsubscribed
