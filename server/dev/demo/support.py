"""The staff logins, and enough work to fill the Staff Console."""

from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db.models import F

from accounts.models import Role, User
from assistance.services import request_setup
from dev.demo.wedding import DEMO_PASSWORD
from sites.models import Site
from sites.services.sites import create_site
from support.models import Ticket, TicketChannel, TicketStatus
from support.services import add_requester_message, add_staff_message, log_contact, open_ticket, update_ticket

SPECIALIST_EMAIL = "paula@example.com"
FINANCE_EMAIL = "rodrigo@example.com"


def seed_support(site: Site, owner: User) -> None:
    password = make_password(DEMO_PASSWORD)
    specialist = User.objects.create(email=SPECIALIST_EMAIL, name="Paula Reis", role=Role.STAFF, password=password)
    User.objects.create(
        email=FINANCE_EMAIL, name="Rodrigo Teles", role=Role.STAFF, has_finance_permission=True, password=password
    )
    seed_owner_tickets(owner, specialist)
    seed_setup_job(User.objects.create(email="camila@example.com", name="Camila Duarte", password=password), site)
    ticket = log_contact(
        actor=specialist,
        site=site,
        channel=TicketChannel.PHONE,
        contact="Dona Lúcia, tia da noiva",
        subject="Não achou o convite",
        body="Ligou sem o código do convite. Pediu para retornar amanhã, depois das 14h.",
    )
    backdate_ticket(ticket, timedelta(minutes=50))


def seed_owner_tickets(owner: User, specialist: User) -> None:
    ticket = open_ticket(requester=owner, subject="Prazo do resgate", body="Em quanto tempo o dinheiro cai na conta?")
    add_staff_message(ticket=ticket, actor=specialist, body="Você recebe um e-mail assim que a transferência sair.")
    add_requester_message(ticket=ticket, body="Perfeito, obrigada!")
    update_ticket(ticket=ticket, changes={"status": TicketStatus.CLOSED, "is_unread_by_requester": False})
    backdate_ticket(ticket, timedelta(days=6))

    question = "Minha avó não usa internet. Como ela confirma presença?"
    ticket = open_ticket(requester=owner, subject="Confirmação por telefone", body=question)
    answer = "Oi, Marina! É só ela ligar para a gente e dizer o nome de vocês. A resposta aparece na hora na sua lista."
    add_staff_message(ticket=ticket, actor=specialist, body=answer)
    backdate_ticket(ticket, timedelta(hours=2))


def seed_setup_job(owner: User, demo_site: Site) -> None:
    fields = {
        "partner_a": "Camila",
        "partner_b": "Bia",
        "wedding_date": demo_site.wedding_date + timedelta(weeks=9),
        "city": "Paraty",
        "slug": "camila-e-bia",
        "country_code": "BR",
    }
    brief = "Casamento pé na areia, ao pôr do sol. Queremos algo leve, em tons de azul, e cotas para a lua de mel."
    request_setup(site=create_site(owner=owner, fields=fields), brief=brief, sections=["layout", "story", "gifts"])
    ticket = open_ticket(requester=owner, subject="Domínio próprio", body="Já temos um domínio. Dá para usar no site?")
    backdate_ticket(ticket, timedelta(minutes=12))


def backdate_ticket(ticket: Ticket, age: timedelta) -> None:
    ticket.messages.update(created_at=F("created_at") - age)
    Ticket.objects.filter(id=ticket.id).update(last_message_at=F("last_message_at") - age)
