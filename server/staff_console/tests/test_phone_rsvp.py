import pytest

from guests.tests.factories import GuestFactory
from sites.selectors import get_local_date
from sites.tests.factories import SiteFactory, get_owner


def record_answers(client, guest, *answers):
    seat_answers = [{"attending": answer} for answer in answers]
    return client.put(f"/api/staff/sites/{guest.site_id}/guests/{guest.id}/rsvp", {"seat_answers": seat_answers})


def search_rows(client, path, text):
    return client.get(f"/api/staff/{path}", {"search": text}).json()["results"]


@pytest.mark.parametrize("text", ["tomas", "Marina e Tomás", "marina olinda", "m-e-t"])
def test_a_site_is_found_by_names_city_or_slug(site, staff_client, text):
    SiteFactory(partner_a="Marina", partner_b="Tomás", city="Olinda", slug="m-e-t")

    assert [row["slug"] for row in search_rows(staff_client, "sites", text)] == ["m-e-t"]


def test_a_site_is_found_by_its_owners_address(site, staff_client):
    SiteFactory()

    assert [row["slug"] for row in search_rows(staff_client, "sites", get_owner(site).email.upper())] == [site.slug]


@pytest.mark.parametrize("text", ["conceicao", "ab12cd"])
def test_a_guest_is_found_by_name_or_invite_code(site, staff_client, text):
    GuestFactory(site=site, name="Conceição Araújo", invite_code="AB12CD")
    GuestFactory(site=site, name="Bruno Lima")

    assert [row["name"] for row in search_rows(staff_client, f"sites/{site.id}/guests", text)] == ["Conceição Araújo"]


def test_a_search_without_a_name_lists_no_guest(site, staff_client):
    GuestFactory(site=site)

    assert search_rows(staff_client, f"sites/{site.id}/guests", "--") == []


def test_staff_see_no_contact_details_or_code(site, staff_client):
    GuestFactory(site=site, name="Bruno Lima", email="bruno@example.com")

    [row] = search_rows(staff_client, f"sites/{site.id}/guests", "bruno")

    assert not row.keys() & {"email", "phone", "invite_code"}


def test_an_answer_is_recorded_with_the_source_phone(site, staff_client):
    guest = record_answers(staff_client, GuestFactory(site=site, seats=3), True, True, False).json()

    assert (guest["rsvp"], guest["seats_confirmed"], guest["rsvp_source"]) == ("yes", 2, "phone")


def test_an_answer_is_recorded_after_the_cutoff(staff_client):
    site = SiteFactory(published=True, wedding_date=get_local_date("America/Recife"))

    assert record_answers(staff_client, GuestFactory(site=site), False).json()["rsvp"] == "no"


def test_the_couple_reads_the_answer_in_the_log(site, owner_client, staff_client):
    record_answers(staff_client, GuestFactory(site=site, name="Bruno Lima"), False)

    [entry] = owner_client.get(f"/api/sites/{site.id}/staff-actions").json()["results"]

    assert (entry["actor_name"], entry["action"], entry["subject"]) == ("Paula Reis", "rsvp_recorded", "Bruno Lima")
