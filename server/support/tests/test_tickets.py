import pytest

from accounts.tests.factories import UserFactory
from core.tests.clients import create_user_client
from notifications.tests.smtp_server import get_html_body, get_text_body

QUESTION = {"subject": "Domínio", "body": "Como uso meu domínio?"}


@pytest.fixture
def ticket_id(owner_client):
    return owner_client.post("/api/tickets", QUESTION).json()["id"]


def send_reply(staff_client, ticket_id, body="Vou te ajudar."):
    staff_client.post(f"/api/staff/tickets/{ticket_id}/messages", {"body": body})


def test_a_ticket_is_opened_for_the_callers_site(site, owner_client):
    ticket = owner_client.post("/api/tickets", QUESTION).json()

    assert (ticket["site_id"], ticket["channel"], ticket["status"]) == (str(site.id), "chat", "open")


def test_a_user_without_a_site_can_open_a_ticket(db):
    response = create_user_client(UserFactory()).post("/api/tickets", QUESTION)

    assert (response.status_code, response.json()["site_id"]) == (201, None)


def test_a_reply_marks_the_ticket_answered_and_unread(ticket_id, owner_client, staff_client):
    send_reply(staff_client, ticket_id)

    [ticket] = owner_client.get("/api/tickets").json()["results"]

    assert (ticket["status"], ticket["is_unread"], ticket["preview"]) == ("answered", True, "Vou te ajudar.")


def test_the_thread_lists_messages_in_order_with_their_authors(ticket_id, owner_client, staff_client):
    send_reply(staff_client, ticket_id)

    messages = owner_client.get(f"/api/tickets/{ticket_id}").json()["messages"]

    assert [(row["sender"], row["author_name"]) for row in messages] == [
        ("couple", "Ana Souza"),
        ("staff", "Paula Reis"),
    ]


def test_reading_clears_the_unread_mark(ticket_id, owner_client, staff_client):
    send_reply(staff_client, ticket_id)

    owner_client.post(f"/api/tickets/{ticket_id}/read")

    assert not owner_client.get(f"/api/tickets/{ticket_id}").json()["is_unread"]


def test_a_run_of_replies_sends_one_email(ticket_id, owner, staff_client, smtp_server):
    send_reply(staff_client, ticket_id, "Primeira resposta")
    send_reply(staff_client, ticket_id, "Segunda resposta")

    [email] = smtp_server.messages
    assert (email["To"], email["Subject"]) == (owner.email, "Respondemos: Domínio")
    assert "Primeira resposta" in get_text_body(email)


def test_markup_in_a_reply_stays_text_in_the_email(ticket_id, staff_client, smtp_server):
    send_reply(staff_client, ticket_id, "<b>{{subject}}</b>")

    assert "&lt;b&gt;{{subject}}&lt;/b&gt;" in get_html_body(smtp_server.messages[0])


def test_a_message_reopens_a_closed_ticket(ticket_id, owner_client, staff_client):
    staff_client.patch(f"/api/staff/tickets/{ticket_id}", {"status": "closed"})

    response = owner_client.post(f"/api/tickets/{ticket_id}/messages", {"body": "Mais uma dúvida."})

    assert response.json()["status"] == "open"


def test_a_retried_message_is_stored_once(ticket_id, owner_client):
    for _ in range(2):
        owner_client.post(f"/api/tickets/{ticket_id}/messages", {"body": "Olá?"}, HTTP_IDEMPOTENCY_KEY="key")

    assert len(owner_client.get(f"/api/tickets/{ticket_id}").json()["messages"]) == 2


def test_the_twenty_first_ticket_of_a_day_is_refused(owner_client):
    status_codes = [owner_client.post("/api/tickets", QUESTION).status_code for _ in range(21)]

    assert status_codes == [201] * 20 + [429]
