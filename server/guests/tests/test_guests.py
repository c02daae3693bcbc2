from functools import partial

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import UserFactory
from core.tests.clients import create_user_client
from core.tests.concurrency import run_concurrently
from guests.models import Guest, RsvpRecord
from guests.phones import get_whatsapp_number, normalize_phone
from guests.services.rsvp import record_rsvp
from guests.tests.factories import GuestFactory
from sites.models import Site

YES, NO = {"attending": True}, {"attending": False}


def create_guest(client, site, **fields):
    return client.post(f"/api/sites/{site.id}/guests", {"name": "Ana Lima", **fields})


def update_guest(client, guest, **changes):
    return client.patch(f"/api/sites/{guest.site_id}/guests/{guest.id}", changes)


def list_names(client, site, **query):
    return [guest["name"] for guest in client.get(f"/api/sites/{site.id}/guests", query).json()["results"]]


def test_a_chosen_invite_code_is_kept(site, owner_client):
    assert create_guest(owner_client, site, invite_code="ab12cd").json()["invite_code"] == "AB12CD"


def test_an_invite_code_is_unique_across_sites(site, owner_client):
    response = create_guest(owner_client, site, invite_code=GuestFactory().invite_code)

    assert response.json()["code"] == "invite_code_taken"


def test_an_invalid_phone_is_refused_on_its_field(site, owner_client):
    assert create_guest(owner_client, site, phone="1234").json()["field_errors"]["phone"][0]["code"] == "phone_invalid"


@pytest.mark.parametrize(
    ("text", "region", "expected_number"),
    [
        ("(81) 99876-1234", "BR", "5581998761234"),
        ("+55 81 9876-1234", "BR", "5581998761234"),
        ("081 99876-1234", "BR", "5581998761234"),
        ("55 99876-1234", "BR", "5555998761234"),
        ("+52 1 55 1234 5678", "BR", "525512345678"),
        ("5215512345678", "MX", "525512345678"),
        ("044 55 1234 5678", "MX", "525512345678"),
        ("011 15 2345-6789", "AR", "5491123456789"),
        ("11 2345-6789", "AR", "5491123456789"),
        ("+54 9 351 234-5678", "AR", "5493512345678"),
    ],
)
def test_a_phone_becomes_its_whatsapp_number(text, region, expected_number):
    assert get_whatsapp_number(normalize_phone(text, region)) == expected_number


def test_angela_sorts_before_zeca(site, owner_client):
    for name in ["Zeca", "Ângela", "bruno"]:
        GuestFactory(site=site, name=name)

    assert list_names(owner_client, site) == ["Ângela", "bruno", "Zeca"]


def test_search_ignores_accents_and_covers_companions(site, owner_client):
    GuestFactory(site=site, name="Família Braga", seats=2, seat_names=["Téo"])
    GuestFactory(site=site, name="Olga Prado")

    assert list_names(owner_client, site, search="TEO") == ["Família Braga"]


def test_the_list_takes_four_queries_at_any_size(site, owner_client, django_assert_num_queries):
    GuestFactory.create_batch(30, site=site)

    with django_assert_num_queries(4):
        list_names(owner_client, site)


def test_the_totals_agree_with_the_list_and_the_caterers_list(site, owner, owner_client):
    record_rsvp(guest=GuestFactory(site=site, seats=3), seat_answers=[YES, YES, NO], actor=owner)
    record_rsvp(guest=GuestFactory(site=site, seats=2), seat_answers=[NO], actor=owner)
    GuestFactory(site=site, seats=4)
    path = f"/api/sites/{site.id}/guests"

    counts = owner_client.get(f"/api/sites/{site.id}/summary").json()["rsvp_counts"]

    assert counts == {
        "invitations": {"total": 3, "yes": 1, "no": 1, "pending": 1},
        "people": {"total": 9, "yes": 2, "no": 3, "pending": 4},
    }
    assert sum(guest["seats_confirmed"] for guest in owner_client.get(path).json()["results"]) == 2
    assert len(owner_client.get(f"{path}/export?kind=caterer").content.splitlines()[1:]) == 2


def test_fewer_seats_keep_the_confirmed_people(site, owner, owner_client):
    guest = GuestFactory(site=site, seats=3, seat_names=["Rui", "Bia", "Nina"])
    record_rsvp(guest=guest, seat_answers=[YES, NO, YES], actor=owner)

    seats = update_guest(owner_client, guest, seats=2).json()["seat_answers"]

    assert [seat["name"] for seat in seats] == ["Rui", "Nina"]


def test_seats_cannot_drop_below_the_confirmed_count(site, owner, owner_client):
    guest = record_rsvp(guest=GuestFactory(site=site, seats=2), seat_answers=[YES, YES], actor=owner)

    assert update_guest(owner_client, guest, seats=1).json()["code"] == "seats_below_confirmed"


def test_renaming_a_seat_keeps_its_answer(site, owner, owner_client):
    guest = record_rsvp(guest=GuestFactory(site=site), seat_answers=[{**YES, "dietary": "Vegana"}], actor=owner)

    seats = update_guest(owner_client, guest, seats=2, seat_names=["Bia", "Rui"]).json()["seat_answers"]

    assert seats == [
        {"name": "Bia", "attending": True, "dietary": "Vegana"},
        {"name": "Rui", "attending": None, "dietary": ""},
    ]


def test_regrouping_changes_only_the_selected_guests(site, owner_client):
    selected_guest, other_guest = GuestFactory.create_batch(2, site=site)

    owner_client.post(f"/api/sites/{site.id}/guests/regroup", {"guest_ids": [selected_guest.id], "group": "Primos"})

    assert dict(site.guests.values_list("id", "group")) == {selected_guest.id: "Primos", other_guest.id: ""}


def test_deleting_a_selection_spares_the_guests_of_another_site(site, owner_client):
    own_guest, other_guest = GuestFactory(site=site), GuestFactory()

    owner_client.post(f"/api/sites/{site.id}/guests/delete", {"guest_ids": [own_guest.id, other_guest.id]})

    assert (site.guests.count(), other_guest.site.guests.count()) == (0, 1)


def test_deleting_guests_takes_as_many_queries_for_150_as_for_one(site, owner_client):
    def count_deletion_queries(guest_count):
        guest_ids = [guest.id for guest in GuestFactory.create_batch(guest_count, site=site)]
        with CaptureQueriesContext(connection) as queries:
            owner_client.post(f"/api/sites/{site.id}/guests/delete", {"guest_ids": guest_ids})
        return len(queries)

    assert count_deletion_queries(150) == count_deletion_queries(1)


def test_deleting_a_guest_deletes_the_history_of_answers(site, owner_client):
    path = f"/api/sites/{site.id}/guests/{GuestFactory(site=site).id}"
    owner_client.post(f"{path}/answers", {"seat_answers": [{"attending": True}]})

    response = owner_client.delete(path)

    assert (response.status_code, RsvpRecord.objects.count()) == (204, 0)


def test_guest_deletion_handles_every_relation_to_a_guest():
    """delete_guests cascades by hand, so a new foreign key to Guest needs a line there."""
    assert {relation.name for relation in Guest._meta.related_objects} == {"deliveries", "rsvp_records"}


def test_assisted_setup_does_not_open_the_guest_list(site):
    Site.objects.filter(id=site.id).update(assist_granted=True)

    assert create_user_client(UserFactory(role="staff")).get(f"/api/sites/{site.id}/guests").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_the_guest_limit_holds_under_concurrent_requests(site, owner, monkeypatch):
    monkeypatch.setattr("guests.services.guests.MAX_GUEST_COUNT", 2)

    run_concurrently(*[partial(create_guest, create_user_client(owner), site) for _ in range(4)])

    assert site.guests.count() == 2
