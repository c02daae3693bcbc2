import pytest

from support.services import open_staff_ticket, open_ticket

CONTACT = {"channel": "phone", "contact": "Tia Lúcia", "subject": "Endereço", "body": "Pediu o endereço da festa."}


@pytest.fixture
def ticket(owner):
    return open_ticket(requester=owner, subject="Domínio", body="Como uso meu domínio?")


def list_subjects(client, **filters):
    return [row["subject"] for row in client.get("/api/staff/tickets", filters).json()["results"]]


def test_open_tickets_come_longest_wait_first(owner, ticket, staff_client):
    open_ticket(requester=owner, subject="Presentes", body="Qual é a taxa?")

    assert list_subjects(staff_client, status="open") == ["Domínio", "Presentes"]


@pytest.mark.parametrize(
    ("filters", "expected_subjects"),
    [
        ({"assignment": "mine"}, ["Endereço"]),
        ({"assignment": "unassigned"}, ["Domínio"]),
        ({"channel": "phone"}, ["Endereço"]),
        ({"status": "closed"}, []),
    ],
)
def test_the_queue_is_filtered(ticket, staff_client, filters, expected_subjects):
    staff_client.post("/api/staff/tickets", CONTACT)

    assert list_subjects(staff_client, **filters) == expected_subjects


def test_the_first_reply_assigns_the_ticket(ticket, staff_client):
    response = staff_client.post(f"/api/staff/tickets/{ticket.id}/messages", {"body": "Olá!"})

    assert response.json()["assignee"]["name"] == "Paula Reis"


def test_a_ticket_cannot_be_assigned_to_a_couple(ticket, owner, staff_client):
    response = staff_client.patch(f"/api/staff/tickets/{ticket.id}", {"assignee_id": str(owner.id)})

    assert list(response.json()["field_errors"]) == ["assignee_id"]


def test_the_requester_sees_a_closed_ticket_as_closed(ticket, owner_client, staff_client):
    staff_client.patch(f"/api/staff/tickets/{ticket.id}", {"status": "closed"})

    assert owner_client.get(f"/api/tickets/{ticket.id}").json()["status"] == "closed"


def test_internal_tickets_are_hidden_from_the_couple(site, owner_client, staff_client):
    staff_client.post("/api/staff/tickets", {**CONTACT, "site_id": str(site.id)})
    open_staff_ticket(site=site, subject="Devolver", body="Devolver R$ 200.")

    assert list_subjects(staff_client) == ["Devolver", "Endereço"]
    assert owner_client.get("/api/tickets").json()["count"] == 0


def test_a_note_leaves_an_internal_ticket_open(site, staff_client):
    ticket = open_staff_ticket(site=site, subject="Devolver", body="Devolver R$ 200.")

    response = staff_client.post(f"/api/staff/tickets/{ticket.id}/messages", {"body": "Aguardando o banco."})

    assert response.json()["status"] == "open"


def test_the_queue_takes_three_queries_at_any_size(owner, staff_client, django_assert_num_queries):
    for index in range(10):
        open_ticket(requester=owner, subject=f"Dúvida {index}", body="Olá")

    with django_assert_num_queries(3):
        staff_client.get("/api/staff/tickets")
