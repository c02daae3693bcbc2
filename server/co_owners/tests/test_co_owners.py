from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from accounts.tests.factories import UserFactory
from core.tests.clients import create_user_client
from core.tests.concurrency import run_concurrently
from guests.services.rsvp import submit_rsvp
from guests.tests.factories import GuestFactory
from sites.tests.factories import SiteFactory, add_co_owner


@pytest.fixture
def invitee(db):
    return UserFactory(email="leo@example.com", name="Leo Lima")


@pytest.fixture
def invitee_client(invitee):
    return create_user_client(invitee)


@pytest.fixture
def invitation_url(site, owner_client, invitee_client):
    send_invitation(owner_client, site, "Leo@Example.com")
    [invitation] = invitee_client.get("/api/me/co-owner-invitations").json()["results"]
    return f"/api/me/co-owner-invitations/{invitation['id']}"


@pytest.fixture
def co_owner_client(site):
    return create_user_client(add_co_owner(site))


def send_invitation(client, site, email):
    return client.post(f"/api/sites/{site.id}/co-owner-invitation", {"email": email})


def test_an_invitation_is_sent_by_email(site, owner_client, smtp_server):
    send_invitation(owner_client, site, "leo@example.com")

    [email] = smtp_server.messages
    assert email["To"] == "leo@example.com"
    assert email["Subject"].strip() == "Convite para cuidar do site de Ana & Leo"


def test_accepting_makes_the_invitee_the_second_owner(owner, invitee, invitee_client, invitation_url):
    site = invitee_client.post(f"{invitation_url}/accept").json()

    assert site["owner_ids"] == [str(owner.id), str(invitee.id)]


def test_another_address_cannot_accept(invitation_url):
    assert create_user_client(UserFactory()).post(f"{invitation_url}/accept").status_code == 404


def test_an_invitation_works_once(site, owner_client, invitee_client, invitation_url):
    invitee_client.post(f"{invitation_url}/accept")
    owner_client.delete(f"/api/sites/{site.id}/co-owner")

    assert invitee_client.post(f"{invitation_url}/accept").status_code == 404


def test_an_invitation_expires_after_seven_days(invitee, invitation_url):
    with time_machine.travel(timezone.now() + timedelta(days=7)):
        assert create_user_client(invitee).post(f"{invitation_url}/accept").status_code == 404


def test_a_cancelled_invitation_cannot_be_accepted(site, owner_client, invitee_client, invitation_url):
    owner_client.delete(f"/api/sites/{site.id}/co-owner-invitation")

    assert invitee_client.post(f"{invitation_url}/accept").status_code == 404


def test_a_new_invitation_replaces_the_previous_one(site, owner_client, invitee_client, invitation_url):
    send_invitation(owner_client, site, "outro@example.com")

    assert invitee_client.post(f"{invitation_url}/accept").status_code == 404


def test_declining_removes_the_invitation(site, owner_client, invitee_client, invitation_url):
    invitee_client.delete(invitation_url)

    assert owner_client.get(f"/api/sites/{site.id}/owners").json()["invitation"] is None


def test_the_owner_of_another_site_cannot_accept(invitee, invitee_client, invitation_url):
    SiteFactory(owner=invitee)

    assert invitee_client.post(f"{invitation_url}/accept").json()["code"] == "site_already_owned"


def test_a_third_owner_cannot_be_invited(site, owner_client, co_owner_client):
    assert send_invitation(owner_client, site, "outro@example.com").json()["code"] == "co_owner_limit_reached"


def test_an_owner_cannot_invite_their_own_address(site, owner, owner_client):
    assert send_invitation(owner_client, site, owner.email).json()["code"] == "co_owner_is_self"


@pytest.mark.django_db(transaction=True)
def test_accepting_while_the_owner_invites_another_never_leaves_both(
    site, owner_client, invitee_client, invitation_url
):
    run_concurrently(
        lambda: invitee_client.post(f"{invitation_url}/accept"),
        lambda: send_invitation(owner_client, site, "outro@example.com"),
    )

    ownership = owner_client.get(f"/api/sites/{site.id}/owners").json()
    assert len(ownership["owners"]) + (ownership["invitation"] is not None) == 2


def test_a_revoked_co_owner_loses_access_at_once(site, owner_client, co_owner_client):
    owner_client.delete(f"/api/sites/{site.id}/co-owner")

    assert co_owner_client.get(f"/api/sites/{site.id}").status_code == 404


def test_a_co_owner_who_leaves_does_not_remove_the_owner(site, owner, owner_client, co_owner_client):
    co_owner_client.delete(f"/api/sites/{site.id}/co-owner")

    assert owner_client.get(f"/api/sites/{site.id}").json()["owner_ids"] == [str(owner.id)]


def test_one_owners_edit_keeps_the_field_that_the_other_changed(site, owner_client, co_owner_client):
    co_owner_client.patch(f"/api/sites/{site.id}", {"city": "Olinda"})

    edited_site = owner_client.patch(f"/api/sites/{site.id}", {"partner_b": "Leonardo"}).json()

    assert (edited_site["city"], edited_site["partner_b"]) == ("Olinda", "Leonardo")


def test_an_edit_of_a_guest_keeps_the_rsvp_that_arrived_meanwhile(site, co_owner_client):
    guest = GuestFactory(site=site)
    submit_rsvp(guest=guest, seat_answers=[{"attending": True}], source="site", were_notes_shown=False)

    edited_guest = co_owner_client.patch(f"/api/sites/{site.id}/guests/{guest.id}", {"group": "Família"}).json()

    assert (edited_guest["group"], edited_guest["rsvp"]) == ("Família", "yes")
