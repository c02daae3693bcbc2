"""Erases an account whose grace period has ended. Paid gifts, payouts and the ledger stay, for accounting."""

from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from accounts.models import EmailCode, User
from audit.services import erase_audit_subjects
from co_owners.models import CoOwnerInvitation
from core.models import Locale, update_instance
from core.translations import translate
from invitations.services.retention import delete_site_emails
from notifications.live_updates import STAFF_GROUP, Topic, broadcast_change, get_user_group
from notifications.models import OutboxEmail
from payments.services.retention import erase_giver_details
from payouts.selectors import get_balance_cents
from privacy.services.deletion import is_primary_owner, lock_account
from privacy.services.exports import delete_exports
from sites.models import Site, SiteOwner
from sites.selectors import format_site_money, list_owners
from sites.services.editing import notify_owners
from support.models import Sender
from support.services import open_staff_ticket
from uploads.services.deletion import delete_media


@transaction.atomic
def purge_account(*, user_id: UUID) -> None:
    user = User.objects.filter(id=user_id).first()
    if user is None:
        return
    site = lock_account(user)
    if user.purge_at is None or user.purge_at > timezone.now():
        return

    if site and is_primary_owner(site, user):
        purge_site(site)
    elif site:
        notify_owners(site_id=site.id, topic=Topic.SITE)
    delete_exports(exports=user.data_exports.all())
    CoOwnerInvitation.objects.filter(email=user.email).delete()
    EmailCode.objects.filter(email=user.email).delete()
    OutboxEmail.objects.filter(recipient=user.email).delete()
    if user.audit_entries.exists():
        anonymize_user(user)
    else:
        user.delete()
    broadcast_change(STAFF_GROUP, Topic.TICKETS)


def purge_site(site: Site) -> None:
    if (balance_cents := get_balance_cents(site=site)) != 0:
        report_unsettled_balance(site, balance_cents)
    for owner in list_owners(site=site):
        broadcast_change(get_user_group(owner.id), Topic.ACCOUNT)

    delete_exports(exports=site.data_exports.all())
    delete_media(media_files=site.media_files.all())
    delete_site_emails(site=site)
    erase_giver_details(site_id=site.id)
    erase_audit_subjects(site_id=site.id)
    site.tickets.filter(opened_by=Sender.STAFF).delete()
    site.slug_claims.filter(was_published=False).delete()
    site.delete()


def report_unsettled_balance(site: Site, balance_cents: int) -> None:
    """The ticket keeps the owners' addresses, since nothing else will say whom to contact."""
    values = {
        "couple": site.couple_names,
        "amount": format_site_money(site, balance_cents),
        "emails": ", ".join(owner.email for owner in list_owners(site=site)),
        "site_id": site.id,
    }
    open_staff_ticket(
        site=site,
        subject=translate(Locale.PORTUGUESE, "account_notices.balance_unsettled.subject", **values),
        body=translate(Locale.PORTUGUESE, "account_notices.balance_unsettled.body", **values),
    )


def anonymize_user(user: User) -> None:
    """The audit log refers to a former staff member's row, so the row stays, without its address or credentials."""
    user.device_sessions.all().delete()
    user.tickets.all().delete()
    SiteOwner.objects.filter(user=user).delete()
    update_instance(user, {"email": f"{user.id}@deleted.invalid", "password": make_password(None), "purge_at": None})
