from django.apps import apps
from django.core.management import call_command

from accounts.models import User
from audit.models import AuditEntry
from core.tests.clients import create_user_client
from guests.models import Guest
from guests.services.rsvp import record_rsvp
from guests.tests.factories import GuestFactory
from invitations.tests.helpers import send_mailing
from notifications.models import OutboxEmail
from payments.models import GiftPayment, LedgerEntry
from payments.tests.helpers import give_amount
from privacy.tests.helpers import list_stored_files, run_sweeps
from sites.models import Site
from sites.selectors import find_slug_error
from sites.tests.factories import SiteFactory, get_owner
from support.models import Ticket
from uploads.tests.samples import create_jpeg, create_mp3, upload_file

RETAINED_MODELS = {
    "accounts.User", "accounts.DeviceSession", "audit.AuditEntry", "core.RateLimitCounter", "sites.SlugClaim",
    "payments.GiftPayment", "payments.LedgerEntry", "payments.Receipt", "payments.Refund", "payouts.Payout",
    "support.Ticket", "support.TicketMessage", "auth.Permission", "contenttypes.ContentType", "catalog.CatalogItem",
}  # fmt: skip


def delete_account(client):
    client.put("/api/me/deletion")
    run_sweeps()


def test_the_demo_wedding_leaves_only_accounting_and_staff_rows(db):
    call_command("seed_demo")

    for site in Site.objects.all():
        delete_account(create_user_client(get_owner(site)))

    assert {model._meta.label for model in apps.get_models() if model._default_manager.exists()} <= RETAINED_MODELS


def test_the_account_can_no_longer_be_used(owner_client):
    delete_account(owner_client)

    assert owner_client.get("/api/me").status_code == 401


def test_only_this_sites_guests_are_erased(site, owner_client):
    GuestFactory(site=site)
    other_guest = GuestFactory()

    delete_account(owner_client)

    assert list(Guest.objects.all()) == [other_guest]


def test_no_photo_audio_or_export_file_is_left(owner_client, settings):
    upload_file(owner_client, create_jpeg())
    upload_file(owner_client, create_mp3(), "valsa.mp3")
    owner_client.post("/api/me/data-export")
    assert {path.suffix for path in list_stored_files(settings)} == {".jpg", ".webp", ".mp3", ".zip"}

    delete_account(owner_client)

    assert list_stored_files(settings) == []


def test_no_outbox_row_is_left(site, owner_client):
    GuestFactory(site=site, email="bruno@example.com")
    assert send_mailing(owner_client, site).status_code == 201
    owner_client.post(f"/api/sites/{site.id}/co-owner-invitation", {"email": "leo@example.com"})

    delete_account(owner_client)

    assert not OutboxEmail.objects.exists()


def test_paid_gifts_and_the_ledger_are_kept(site, owner_client):
    give_amount(site, 20_000, giver_name="Davi Rocha")

    delete_account(owner_client)

    assert list(GiftPayment.objects.values_list("giver_name", "amount_cents", "status")) == [
        ("Davi Rocha", 20_000, "paid")
    ]
    assert sorted(LedgerEntry.objects.values_list("amount_cents", flat=True)) == [-738, 20_000]


def test_a_balance_still_owed_opens_a_ticket(site, owner, owner_client):
    give_amount(site, 20_000)

    delete_account(owner_client)

    ticket = Ticket.objects.get()
    assert "192,62" in ticket.subject
    assert owner.email in ticket.messages.get().body


def test_the_log_of_staff_edits_stays_without_guest_names(site, owner_client, staff):
    record_rsvp(guest=GuestFactory(site=site), seat_answers=[{"attending": True}], actor=staff)

    delete_account(owner_client)

    assert list(AuditEntry.objects.values_list("action", "subject")) == [("rsvp_recorded", "")]


def test_a_published_slug_is_never_given_to_another_site(site, owner_client):
    delete_account(owner_client)

    assert find_slug_error(slug=site.slug) == "slug_taken"


def test_a_drafts_slug_is_released(db):
    site = SiteFactory()

    delete_account(create_user_client(get_owner(site)))

    assert find_slug_error(slug=site.slug) is None


def test_a_former_staff_member_is_anonymized(site, staff):
    record_rsvp(guest=GuestFactory(site=site), seat_answers=[{"attending": True}], actor=staff)
    call_command("remove_staff", staff.email)

    delete_account(create_user_client(staff))

    assert User.objects.get(id=staff.id).email == f"{staff.id}@deleted.invalid"
