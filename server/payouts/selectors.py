from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from django.db.models import OuterRef, QuerySet, Subquery, Sum
from django.utils import timezone

from payments.models import LedgerEntry
from payments.selectors import (
    LedgerTotals,
    get_gift_total_cents,
    get_ledger_totals,
    list_pending_refunds,
    list_receipts_to_return,
    list_unconfirmed_transfers,
)
from payouts.models import BankAccount, Payout, PayoutStatus
from sites.models import Site

MIN_PAYOUT_CENTS = 1000


class PayoutBlocker(StrEnum):
    BALANCE_NEGATIVE = "balance_negative"
    BANK_ACCOUNT_REQUIRED = "bank_account_required"
    PAYOUTS_ON_HOLD = "payouts_on_hold"
    BALANCE_TOO_LOW = "balance_too_low"


@dataclass(frozen=True)
class BalanceSummary:
    totals: LedgerTotals
    currency_code: str
    gift_total_cents: int
    has_bank_account: bool
    hold_until: datetime | None
    payout_blocker: PayoutBlocker | None
    min_payout_cents: int = MIN_PAYOUT_CENTS


def get_balance_cents(*, site: Site) -> int:
    return get_ledger_totals(site_id=site.id).balance_cents


def find_bank_account(*, site: Site) -> BankAccount | None:
    """An account saved before the site moved to another country does not count."""
    return BankAccount.objects.filter(site=site, country_code=site.country_code).first()


def is_on_hold(bank_account: BankAccount) -> bool:
    return bank_account.hold_until > timezone.now()


def find_payout_blocker(*, balance_cents: int, bank_account: BankAccount | None) -> PayoutBlocker | None:
    if balance_cents < 0:
        return PayoutBlocker.BALANCE_NEGATIVE
    if bank_account is None:
        return PayoutBlocker.BANK_ACCOUNT_REQUIRED
    if is_on_hold(bank_account):
        return PayoutBlocker.PAYOUTS_ON_HOLD
    return PayoutBlocker.BALANCE_TOO_LOW if balance_cents < MIN_PAYOUT_CENTS else None


def get_balance_summary(*, site: Site) -> BalanceSummary:
    totals = get_ledger_totals(site_id=site.id)
    bank_account = find_bank_account(site=site)
    return BalanceSummary(
        totals=totals,
        currency_code=site.currency_code,
        gift_total_cents=get_gift_total_cents(site=site),
        has_bank_account=bank_account is not None,
        hold_until=bank_account.hold_until if bank_account and is_on_hold(bank_account) else None,
        payout_blocker=find_payout_blocker(balance_cents=totals.balance_cents, bank_account=bank_account),
    )


def list_payouts(*, site: Site) -> QuerySet[Payout]:
    return Payout.objects.filter(site_id=site.id).order_by("-created_at")


def list_finance_payouts(*, status: str = PayoutStatus.REQUESTED) -> QuerySet[Payout]:
    """Requested payouts oldest first, others newest first. Each row has its site's `balance_cents`."""
    site_entries = LedgerEntry.objects.filter(site_id=OuterRef("site_id")).values("site_id")
    balance = Subquery(site_entries.annotate(total=Sum("amount_cents")).values("total"))
    ordering = "created_at" if status == PayoutStatus.REQUESTED else "-finished_at"
    return Payout.objects.filter(status=status).annotate(balance_cents=balance).order_by(ordering)


def count_finance_queue() -> dict[str, int]:
    return {
        "transfer_count": list_unconfirmed_transfers().count(),
        "payout_count": Payout.objects.filter(status=PayoutStatus.REQUESTED).count(),
        "refund_count": list_pending_refunds().count() + list_receipts_to_return().count(),
    }
