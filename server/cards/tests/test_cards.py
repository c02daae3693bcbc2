from io import BytesIO

import pytest
from PIL import Image

from cards import links
from cards.selectors import get_card_content, get_reply_strip
from guests.selectors import get_personal_url
from guests.tests.factories import GuestFactory
from sites.tests.factories import SiteFactory


def get_cards(client, site):
    return client.get(f"/api/sites/{site.id}/cards").json()


def patch_invitation(client, site, **changes):
    return client.patch(f"/api/sites/{site.id}/cards/invitation", changes)


def open_image(response):
    return Image.open(BytesIO(response.content))


@pytest.mark.parametrize("kind", ["save_the_date", "invitation"])
def test_card_image_opens_without_an_account(owner_client, browser, site, kind):
    image = open_image(browser.get(get_cards(owner_client, site)[kind]["image_url"]))

    assert (image.format, image.size) == ("JPEG", (1080, 1512))


def test_pdf_is_one_page_of_5_by_7_inches(browser, site):
    response = browser.get(links.get_card_path(site, "invitation", "pdf"))

    assert response["Content-Type"] == "application/pdf"
    assert response.content.count(b"/MediaBox [ 0 0 360.0 504.0 ]") == 1


def test_default_wording_follows_the_locale_of_the_site(db):
    assert get_card_content(SiteFactory(locale="es"), "save_the_date").eyebrow == "Reserva la fecha"


def test_edit_keeps_the_field_that_was_not_sent(owner_client, site):
    wording = patch_invitation(owner_client, site, message="Venha\nfestejar").json()["wording"]

    assert wording == {"headline": "Com muita alegria", "message": "Venha festejar"}


def test_empty_wording_stays_empty(owner_client, site):
    assert patch_invitation(owner_client, site, headline="").json()["wording"]["headline"] == ""


def test_null_wording_returns_to_the_default(owner_client, site):
    patch_invitation(owner_client, site, headline="Enfim")

    assert patch_invitation(owner_client, site, headline=None).json()["wording"]["headline"] == "Com muita alegria"


def test_message_past_the_limit_is_refused(owner_client, site):
    assert list(patch_invitation(owner_client, site, message="a" * 161).json()["field_errors"]) == ["message"]


def test_edit_gives_a_new_url_and_a_new_image(owner_client, browser, site):
    old_url = get_cards(owner_client, site)["invitation"]["image_url"]
    old_image = browser.get(old_url).content

    new_url = patch_invitation(owner_client, site, message='<b>Nós</b> & "eles"').json()["image_url"]

    assert new_url != old_url
    assert open_image(browser.get(new_url)).tobytes() != Image.open(BytesIO(old_image)).tobytes()


def test_invitation_shows_the_first_event_in_the_time_zone_of_the_site(site):
    date_line, venue, city = get_card_content(site, "invitation").details

    assert (date_line[-7:], venue, city) == ("· 17:00", "Capela dos Manguinhos", "Recife")


def test_personal_invitation_carries_the_name_code_and_link(site):
    guest = GuestFactory(site=site, name="Conceição Araújo", seats=3, invite_code="AB12CD")

    strip = get_reply_strip(site, guest)

    assert (strip.title, strip.lines[0]) == ("Conceição Araújo", "Convite para 3 pessoas · código AB12CD")
    assert strip.url == get_personal_url(guest)


def test_personal_invitation_renders_a_name_of_120_characters(owner_client, browser, site):
    guest = GuestFactory(site=site, name="<&Ñ>" * 30)

    image_url = owner_client.get(f"/api/sites/{site.id}/guests/{guest.id}/card").json()["image_url"]

    assert open_image(browser.get(image_url)).size == (1080, 1512)


def test_card_of_a_guest_of_another_site_is_not_found(owner_client, site):
    assert owner_client.get(f"/api/sites/{site.id}/guests/{GuestFactory().id}/card").status_code == 404


def test_cards_of_another_site_are_not_found(owner_client):
    assert owner_client.get(f"/api/sites/{SiteFactory().id}/cards").status_code == 404


def test_card_with_an_invalid_signature_is_not_found(browser, site):
    assert browser.get(f"/card-images/sites/{site.id}.invalid/invitation.jpg").status_code == 404
