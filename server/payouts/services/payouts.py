from functools import partial

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from audit.services import record_staff_action
from core.errors import ConflictError
from core.models import update_instance
from notifications.live_updates import STAFF_GROUP, Topic, broadcast_change
from payments.models import LedgerEntryKind
from payments.services.ledger import append_ledger_entries
from payments.services.locking import lock_site_by_id
from payments.services.notices import format_staff_money, open_purged_site_ticket, queue_owner_notices
from payouts.models import Payout, PayoutStatus
from payouts.selectors import find_bank_account, find_payout_blocker, get_balance_cents
from payouts.services.notices import build_payout_notice
from sites.models import Site
from sites.services.editing import lock_site, notify_owners

BANK_DETAIL_NAMES = ["country_code", "holder", "tax_id", "bank", "branch", "account", "account_type"]


@transaction.atomic
def request_payout(*, site: Site, actor: User) -> Payout:
    """Request the whole balance. The site's lock makes a simultaneous request find it empty."""
    lock_site(site)
    balance_cents = get_balance_cents(site=site)
    bank_account = find_bank_account(site=site)
    if blocker := find_payout_blocker(balance_cents=balance_cents, bank_account=bank_account):
        raise ConflictError(blocker, f"A payout of balance_cents {balance_cents} is refused: {blocker}.")

    payout = Payout.objects.create(
        site_id=site.id,
        couple_names=site.couple_names,
        amount_cents=balance_cents,
        currency_code=site.currency_code,
        requested_by=actor,
        **{name: getattr(bank_account, name) for name in BANK_DETAIL_NAMES},
    )
    append_payout_entry(payout, LedgerEntryKind.PAYOUT, -payout.amount_cents)
    queue_owner_notices(site, partial(build_payout_notice, site, payout))
    return payout


@transaction.atomic
def mark_payout_sent(*, payout: Payout, actor: User) -> Payout:
    site = lock_payout(payout)
    if payout.status == PayoutStatus.FAILED:
        raise ConflictError("payout_already_failed", f"Payout {payout.id} failed and was credited back.")
    if payout.status == PayoutStatus.SENT:
        return payout

    update_instance(payout, {"status": PayoutStatus.SENT, "finished_at": timezone.now()})
    record_staff_action(site_id=payout.site_id, actor=actor, action="payout_sent", subject=format_amount(payout))
    if site:
        queue_owner_notices(site, partial(build_payout_notice, site, payout))
    notify_owners(site_id=payout.site_id, topic=Topic.PAYOUTS)
    broadcast_change(STAFF_GROUP, Topic.FINANCE)
    return payout


@transaction.atomic
def mark_payout_failed(*, payout: Payout, actor: User, failure_reason: str) -> Payout:
    """Credit the amount back, once. A sent payout can still fail, when the receiving bank returns it."""
    site = lock_payout(payout)
    if payout.status == PayoutStatus.FAILED:
        return payout

    changes = {"status": PayoutStatus.FAILED, "failure_reason": failure_reason, "finished_at": timezone.now()}
    update_instance(payout, changes)
    append_payout_entry(payout, LedgerEntryKind.PAYOUT_REVERSAL, payout.amount_cents)
    record_staff_action(site_id=payout.site_id, actor=actor, action="payout_failed", subject=format_amount(payout))
    if site:
        queue_owner_notices(site, partial(build_payout_notice, site, payout))
    else:
        open_purged_site_ticket(site_id=payout.site_id, couple_names=payout.couple_names, amount=format_amount(payout))
    return payout


def lock_payout(payout: Payout) -> Site | None:
    site = lock_site_by_id(payout.site_id)
    payout.refresh_from_db(from_queryset=Payout.objects.select_for_update(no_key=True))
    return site


def append_payout_entry(payout: Payout, kind: LedgerEntryKind, amount_cents: int) -> None:
    append_ledger_entries(
        site_id=payout.site_id,
        source_id=payout.id,
        currency_code=payout.currency_code,
        amounts_cents={kind: amount_cents},
    )


def format_amount(payout: Payout) -> str:
    return format_staff_money(payout.amount_cents, payout.currency_code)
