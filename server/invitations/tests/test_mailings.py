from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
import time_machine
from django.db import connection
from django.test.utils import CaptureQueriesContext

from core.tests.clients import create_user_client
from core.tests.concurrency import run_concurrently
from guests.models import Guest
from guests.services.rsvp import record_rsvp
from guests.tests.factories import GuestFactory
from invitations.selectors import DAILY_EMAIL_LIMIT
from invitations.services.mailings import create_mailing
from invitations.services.retention import delete_site_emails
from invitations.tasks import advance_deliveries
from invitations.tests.helpers import get_mailing, list_recipients, send_mailing
from notifications.models import OutboxEmail
from notifications.services import deliver_due_emails
from sites.tests.factories import SiteFactory, get_owner


@pytest.fixture
def daily_limit_of_two(monkeypatch):
    monkeypatch.setattr("invitations.selectors.DAILY_EMAIL_LIMIT", 2)


def create_guests(site, guest_count):
    guests = [
        GuestFactory.build(site=site, name=f"Pessoa {index:03}", email=f"p{index}@example.com")
        for index in range(guest_count)
    ]
    return Guest.objects.bulk_create(guests)


def delete_guests(client, site, guests):
    response = client.post(f"/api/sites/{site.id}/guests/delete", {"guest_ids": [guest.id for guest in guests]})
    assert response.status_code == 204


def run_sweeps():
    advance_deliveries()
    deliver_due_emails()


def test_check_12_a_guest_without_an_email_is_listed_as_skipped(site, owner_client, smtp_server):
    GuestFactory(site=site, email="conceicao@example.com")
    owner_client.post(f"/api/sites/{site.id}/guests", {"name": "Teresa Barros"})

    mailing = get_mailing(owner_client, site, send_mailing(owner_client, site))

    assert mailing["counts"] == {"sent": 1, "sending": 0, "queued": 0, "skipped": 1, "failed": 0}
    assert [(row["guest_name"], row["skip_reason"]) for row in mailing["unsent"]] == [("Teresa Barros", "no_email")]
    assert list_recipients(smtp_server) == ["conceicao@example.com"]


def test_by_default_only_guests_not_yet_invited_get_the_invitation(site, owner_client, smtp_server):
    GuestFactory(site=site, email="first@example.com")
    send_mailing(owner_client, site)
    GuestFactory(site=site, email="second@example.com")

    send_mailing(owner_client, site)

    assert list_recipients(smtp_server) == ["first@example.com", "second@example.com"]


def test_guests_who_share_an_address_each_get_their_own_message(site, owner_client, smtp_server):
    GuestFactory.create_batch(2, site=site, email="casa@example.com")

    send_mailing(owner_client, site)

    assert list_recipients(smtp_server) == ["casa@example.com", "casa@example.com"]


def test_a_guest_of_another_site_is_no_recipient(site, owner_client):
    response = send_mailing(owner_client, site, guest_ids=[GuestFactory(email="ana@example.com").id])

    assert response.json()["code"] == "no_recipients"


def test_a_draft_sends_nothing(db):
    site = SiteFactory()

    assert send_mailing(create_user_client(get_owner(site)), site).json()["code"] == "site_not_published"


def test_a_reminder_skips_a_guest_who_has_answered(site, owner, owner_client):
    guest = record_rsvp(guest=create_guests(site, 1)[0], seat_answers=[{"attending": True}], actor=owner)

    response = send_mailing(owner_client, site, "reminder", guest_ids=[guest.id])

    assert response.json()["unsent"][0]["skip_reason"] == "already_answered"


@pytest.fixture
def refused_guest(site, smtp_server):
    smtp_server.refused_recipients.add("gone@example.com")
    return GuestFactory(site=site, email="gone@example.com")


def test_a_refused_address_is_listed_as_failed(site, owner_client, refused_guest):
    mailing = get_mailing(owner_client, site, send_mailing(owner_client, site))

    assert mailing["unsent"][0]["status"] == "failed"


def test_a_refused_address_leaves_the_guest_uninvited(site, owner_client, refused_guest):
    send_mailing(owner_client, site)

    run_sweeps()

    assert site.guests.get().invited_at is None


def test_mail_stays_sending_while_smtp_is_down(site, owner_client, smtp_server):
    create_guests(site, 1)
    smtp_server.stop()

    assert get_mailing(owner_client, site, send_mailing(owner_client, site))["counts"]["sending"] == 1


@pytest.mark.parametrize(("utc_time", "expected_count"), [("2031-03-02T02:59", 2), ("2031-03-02T03:00", 3)])
def test_the_excess_is_sent_at_local_midnight(db, smtp_server, daily_limit_of_two, utc_time, expected_count):
    with time_machine.travel(datetime(2031, 3, 1, 15, tzinfo=UTC)):
        site = SiteFactory(published=True)
        create_guests(site, 3)
        send_mailing(create_user_client(get_owner(site)), site)

    with time_machine.travel(datetime.fromisoformat(utc_time).replace(tzinfo=UTC)):
        run_sweeps()

    assert len(smtp_server.messages) == expected_count


def test_a_guest_deleted_overnight_gets_nothing(site, owner_client, smtp_server, daily_limit_of_two):
    guests = create_guests(site, 3)
    send_mailing(owner_client, site)
    delete_guests(owner_client, site, guests[2:])

    with time_machine.travel(timedelta(days=1)):
        run_sweeps()

    assert list_recipients(smtp_server) == ["p0@example.com", "p1@example.com"]


def test_a_queued_guest_is_not_queued_twice(site, owner_client, daily_limit_of_two):
    create_guests(site, 3)
    send_mailing(owner_client, site)

    assert send_mailing(owner_client, site).json()["unsent"][0]["skip_reason"] == "already_queued"


def test_deleting_guests_does_not_restore_the_limit(site, owner_client, daily_limit_of_two):
    guests = create_guests(site, 2)
    send_mailing(owner_client, site)
    delete_guests(owner_client, site, guests)
    create_guests(site, 1)

    assert send_mailing(owner_client, site).json()["counts"]["queued"] == 1


@pytest.mark.django_db(transaction=True)
def test_the_daily_limit_holds_under_concurrent_sends(site, owner):
    create_guests(site, 300)
    sends = [partial(send_mailing, create_user_client(owner), site, kind) for kind in ["save_the_date", "invitation"]]

    responses = run_concurrently(*sends, advance_deliveries)[:2]

    assert OutboxEmail.objects.count() == DAILY_EMAIL_LIMIT
    assert sum(response.json()["counts"]["queued"] for response in responses) == 100


def test_the_query_count_of_a_mailing_does_not_grow_with_its_guests(site, owner):
    guest_ids = [guest.id for guest in create_guests(site, 302)]
    send_invitations = partial(create_mailing, site=site, actor=owner, kind="invitation")
    send_invitations(guest_ids=guest_ids[:1])

    with CaptureQueriesContext(connection) as queries_for_one:
        send_invitations(guest_ids=guest_ids[1:2])
    with CaptureQueriesContext(connection) as queries_for_many:
        send_invitations(guest_ids=guest_ids[2:])

    assert len(queries_for_many) == len(queries_for_one)


def test_the_sweep_sends_a_mailing_whose_task_was_lost(site, owner, smtp_server):
    create_guests(site, 1)
    # The test's transaction never commits, so the mailing's task is not queued.
    create_mailing(site=site, actor=owner, kind="invitation")

    run_sweeps()

    assert list_recipients(smtp_server) == ["p0@example.com"]


def test_a_guest_who_unsubscribes_before_rendering_stays_uninvited(site, owner):
    create_guests(site, 1)
    create_mailing(site=site, actor=owner, kind="invitation")
    site.guests.update(is_unsubscribed=True)

    run_sweeps()

    assert (site.guests.get().invited_at, OutboxEmail.objects.count()) == (None, 0)


def test_a_retry_with_the_same_key_sends_once(site, owner_client, smtp_server):
    body = {"kind": "invitation", "guest_ids": [create_guests(site, 1)[0].id]}

    for _ in range(2):
        owner_client.post(f"/api/sites/{site.id}/mailings", body, headers={"Idempotency-Key": "key"})

    assert len(smtp_server.messages) == 1


def test_a_test_email_goes_to_the_owner_and_invites_nobody(site, owner, owner_client, smtp_server):
    create_guests(site, 1)

    owner_client.post(f"/api/sites/{site.id}/mailings/test", {"kind": "invitation"})

    assert (list_recipients(smtp_server), site.guests.get().invited_at) == ([owner.email], None)


def test_retention_leaves_no_guest_address_in_the_outbox(site, owner_client):
    create_guests(site, 2)
    send_mailing(owner_client, site)

    delete_site_emails(site=site)

    assert not OutboxEmail.objects.exists()
