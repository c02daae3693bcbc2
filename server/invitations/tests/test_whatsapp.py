from urllib.parse import parse_qs, urlsplit

import pytest

from guests.selectors import get_personal_url


def get_whatsapp_path(guest):
    return f"/api/sites/{guest.site_id}/guests/{guest.id}/whatsapp-message"


@pytest.fixture
def whatsapp_url(guest, owner_client):
    return urlsplit(owner_client.get(get_whatsapp_path(guest), {"kind": "invitation"}).json()["url"])


def test_the_whatsapp_link_opens_the_guests_chat(whatsapp_url):
    assert (whatsapp_url.netloc, whatsapp_url.path) == ("wa.me", "/5581998761234")


def test_the_whatsapp_text_is_personal(guest, whatsapp_url):
    text = parse_qs(whatsapp_url.query)["text"][0]

    assert text.startswith("Olá, Conceição Araújo!")
    assert text.endswith(f"{get_personal_url(guest)}\n\nAna & Leo")


def test_a_whatsapp_message_marks_the_guest_invited(site, guest, owner_client):
    owner_client.post(get_whatsapp_path(guest), {"kind": "invitation"})

    assert site.guests.get().invited_at is not None


def test_undoing_a_whatsapp_message_marks_the_guest_uninvited(site, guest, owner_client):
    delivery = owner_client.post(get_whatsapp_path(guest), {"kind": "invitation"}).json()

    owner_client.delete(f"/api/sites/{site.id}/whatsapp-deliveries/{delivery['id']}")

    assert site.guests.get().invited_at is None


def test_a_guests_page_lists_what_was_sent(site, guest, message, owner_client):
    owner_client.post(get_whatsapp_path(guest), {"kind": "reminder"})

    deliveries = owner_client.get(f"/api/sites/{site.id}/guests/{guest.id}/deliveries").json()["results"]

    assert [(row["kind"], row["channel"], row["status"]) for row in deliveries] == [
        ("reminder", "whatsapp", "sent"),
        ("invitation", "email", "sent"),
    ]
