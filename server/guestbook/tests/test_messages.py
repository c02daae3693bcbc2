import pytest

from core.tests.clients import ApiClient
from guest_site.tests.helpers import open_page, submit_form
from guestbook.links import strip_links


def leave_message(site, author="Tia Lúcia", body="Sejam muito felizes!"):
    return ApiClient().post("/api/guest/messages", {"slug": site.slug, "author": author, "body": body})


def set_approval(client, site, approved):
    client.patch(f"/api/sites/{site.id}/messages/{site.messages.get().id}", {"approved": approved})


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Veja https://example.com/a?b=1 agora", "Veja agora"),
        ("Veja WWW.example.org", "Veja"),
        ("Promo em loja.com.br hoje", "Promo em hoje"),
        ("Fale comigo: wa.me/5581999990000", "Fale comigo:"),
        ("Parabéns.Com carinho...me avisem", "Parabéns.Com carinho...me avisem"),
        ("Linha 1\n\n\n\nLinha 2", "Linha 1\n\nLinha 2"),
    ],
)
def test_links_are_stripped_and_sentences_stay(text, expected):
    assert strip_links(text) == expected


@pytest.mark.parametrize("field", ["author", "body"])
def test_a_field_that_is_only_a_link_is_refused(site, field):
    response = leave_message(site, **{field: "https://example.com"})

    assert response.json()["field_errors"][field][0]["code"] == "only_links"


def test_a_message_is_private_until_approved(site, browser):
    leave_message(site)

    assert "Sejam muito felizes!" not in open_page(browser, site).text


def test_an_approved_message_shows_on_a_page_that_was_cached(site, owner_client, browser):
    leave_message(site)
    open_page(browser, site)

    set_approval(owner_client, site, True)

    assert "Sejam muito felizes!" in open_page(browser, site).text


def test_a_hidden_message_leaves_the_wall(site, owner_client, anonymous_client):
    leave_message(site)
    set_approval(owner_client, site, True)

    set_approval(owner_client, site, False)

    assert anonymous_client.get(f"/api/guest/sites/{site.slug}/messages").json()["count"] == 0


def test_markup_in_a_message_stays_text(site, owner_client, browser):
    leave_message(site, body="<b>{{ 7|add:1 }}</b>")

    set_approval(owner_client, site, True)

    assert "&lt;b&gt;{{ 7|add:1 }}&lt;/b&gt;" in open_page(browser, site, "/messages").text


def test_the_web_form_tells_the_guest_that_approval_is_pending(site, browser):
    response = submit_form(browser, site, "/messages", {"author": "Rui", "body": "Viva!"})

    assert "assim que o casal ler e aprovar" in open_page(browser, site, response["Location"]).text


def test_a_refused_web_form_keeps_the_typed_text(site, browser):
    response = submit_form(browser, site, "/messages", {"author": "", "body": "Viva os noivos!"})

    assert (response.status_code, "Viva os noivos!" in response.text) == (400, True)


def test_the_same_message_sent_twice_is_stored_once(site):
    leave_message(site)
    leave_message(site)

    assert site.messages.count() == 1


def test_one_author_is_limited_to_five_messages_in_ten_minutes(site, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z")

    responses = [leave_message(site, body=f"Recado {index}") for index in range(6)]

    assert [response.status_code for response in responses] == [201] * 5 + [429]


def test_only_the_messages_that_were_seen_are_marked_read(site, owner_client):
    seen_id = leave_message(site).json()["id"]
    leave_message(site, author="Rui")

    owner_client.post(f"/api/sites/{site.id}/messages/read", {"ids": [seen_id]})

    assert owner_client.get(f"/api/sites/{site.id}/summary").json()["unread_message_count"] == 1
