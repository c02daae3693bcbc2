from typing import Any

from django.db.models import F, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from albums.models import Photo
from assistance.selectors import list_staff_actions
from guests.models import RsvpRecord
from payments.models import GiftPayment, LedgerEntry, PaymentStatus
from payouts.models import BankAccount
from payouts.selectors import list_payouts
from privacy.models import DataExport
from sites.models import Site
from support.models import TicketMessage

# Credentials and bank numbers stay out of an archive that is passed around, and so do internal columns
# and the address that a giver typed for a receipt only.
OMITTED_COLUMNS = {
    "password", "auth_id", "token", "link_token", "domain_token", "tax_id", "account", "branch", "search_text",
    "placeholder", "content_version", "upload_id", "giver_email",
}  # fmt: skip


def list_available_exports() -> QuerySet[DataExport]:
    """Exports that have not expired, and whose user still owns the exported site."""
    exports = DataExport.objects.filter(expires_at__gt=timezone.now())
    return exports.filter(Q(site=None) | Q(site__owners__user=F("user")))


def list_user_tables(*, user: User) -> dict[str, QuerySet]:
    return {
        "account": User.objects.filter(id=user.id),
        "tickets": user.tickets.all(),
        "ticket_messages": TicketMessage.objects.filter(ticket__requester=user),
    }


def list_site_tables(*, site: Site) -> dict[str, QuerySet]:
    received_statuses = [PaymentStatus.PAID, PaymentStatus.REFUNDED]
    return {
        "site": Site.objects.filter(id=site.id),
        "events": site.events.all(),
        "tips": site.tip_pages.all(),
        "guests": site.guests.all(),
        "rsvp_history": RsvpRecord.objects.filter(guest__site=site),
        "mailings": site.mailings.all(),
        "deliveries": site.deliveries.all(),
        "card_wordings": site.card_wordings.all(),
        "entitlements": site.entitlements.all(),
        "gift_items": site.gift_items.all(),
        "gift_payments": GiftPayment.objects.filter(site_id=site.id, status__in=received_statuses),
        "ledger": LedgerEntry.objects.filter(site_id=site.id),
        "payouts": list_payouts(site=site),
        "bank_account": BankAccount.objects.filter(site=site),
        "messages": site.messages.all(),
        "tracks": site.tracks.all(),
        "albums": site.albums.all(),
        "photos": Photo.objects.filter(album__site=site),
        "media_files": site.media_files.all(),
        "setup_jobs": site.setup_jobs.all(),
        "staff_actions": list_staff_actions(site=site),
    }


def list_exported_rows(table: QuerySet) -> list[dict[str, Any]]:
    columns = [field.attname for field in table.model._meta.concrete_fields if field.attname not in OMITTED_COLUMNS]
    return list(table.values(*columns))
