import csv
import io

import pytest

from core.tests.clients import create_user_client
from guests.services.rsvp import record_rsvp
from guests.tests.factories import GuestFactory
from guests.tests.uploads import GUEST_FIELDS, upload_list
from sites.models import Site
from sites.tests.factories import SiteFactory, get_owner


@pytest.fixture
def guests(site):
    return [
        GuestFactory(site=site, name="Ângela Sá", seats=3, seat_names=["", "Rui Sá"], phone="+5581998761234"),
        GuestFactory(site=site, name='=HYPERLINK("x";"y")', group="@amigos", email="casa@example.com"),
        GuestFactory(site=site, name="Dias, Bia", email="casa@example.com", phone="+5491123456789"),
        GuestFactory(site=site, name="Total Eclipse Band", seats=4),
        *GuestFactory.create_batch(2, site=site, name="Rita Prado", phone="+525512345678"),
    ]


def export_list(client, site, **query):
    return client.get(f"/api/sites/{site.id}/guests/export", query).content


def read_csv(content):
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig")), delimiter=";"))


def list_stored_guests(site):
    return list(site.guests.order_by("name").values(*GUEST_FIELDS, "seat_answers"))


@pytest.mark.parametrize("locale", ["pt-BR", "es", "en"])
@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_an_export_imports_into_another_site_unchanged(site, owner_client, guests, file_format, locale):
    Site.objects.filter(id=site.id).update(locale=locale)
    other_site = SiteFactory()
    content = export_list(owner_client, site, file_format=file_format)

    upload_list(create_user_client(get_owner(other_site)), other_site, content)

    assert list_stored_guests(other_site) == list_stored_guests(site)


def test_an_export_adds_nobody_to_its_own_site(site, owner_client, guests):
    assert upload_list(owner_client, site, export_list(owner_client, site)).json()["guests"] == []


def test_a_csv_export_holds_no_live_formula(site, owner_client, guests):
    first_characters = {cell[:1] for row in read_csv(export_list(owner_client, site)) for cell in row}

    assert first_characters.isdisjoint("=+-@")


def test_the_caterers_list_has_each_confirmed_seat_and_no_contacts(site, owner, owner_client, guests):
    answers = [{"attending": True}, {"attending": False}, {"attending": True, "dietary": "Sem glúten"}]
    record_rsvp(guest=guests[0], seat_answers=answers, actor=owner)

    assert read_csv(export_list(owner_client, site, kind="caterer")) == [
        ["Pessoa", "Convite", "Grupo", "Restrições alimentares"],
        ["Ângela Sá", "Ângela Sá", "", ""],
        ["Acompanhante de Ângela Sá", "Ângela Sá", "", "Sem glúten"],
    ]
