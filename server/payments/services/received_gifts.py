from decimal import Decimal
from zoneinfo import ZoneInfo

from django.utils import timezone

from core.models import update_instance
from core.spreadsheets import CellValue, Rows
from core.translations import translate
from notifications.live_updates import Topic
from payments.models import GiftPayment
from payments.selectors import list_received_gifts
from sites.countries import CURRENCY_EXPONENTS
from sites.models import Site
from sites.services.editing import notify_owners

COLUMNS = ["date", "giver", "gift", "shares", "amount", "fee", "net", "currency", "method", "status", "thanked", "note"]


def mark_gift_thanked(*, payment: GiftPayment, is_thanked: bool) -> GiftPayment:
    update_instance(payment, {"is_thanked": is_thanked})
    notify_owners(site_id=payment.site_id, topic=Topic.PAYOUTS)
    return payment


def build_export_rows(*, site: Site, locale: str) -> Rows:
    header = [translate(locale, f"gift_export.columns.{column}") for column in COLUMNS]
    return [header, *(build_export_row(site, payment, locale) for payment in list_received_gifts(site=site))]


def build_export_row(site: Site, payment: GiftPayment, locale: str) -> list[CellValue]:
    """A refunded gift has no fee and no net amount, so both columns add up to the ledger's totals."""
    is_kept = payment.refund_status is None
    amounts_cents = [payment.amount_cents, payment.fee_cents if is_kept else 0, payment.net_cents if is_kept else 0]
    return [
        timezone.localdate(payment.paid_at, ZoneInfo(site.time_zone)).isoformat(),
        payment.giver_name,
        payment.gift_title,
        payment.shares_bought,
        *(Decimal(amount).scaleb(-CURRENCY_EXPONENTS[payment.currency_code]) for amount in amounts_cents),
        payment.currency_code,
        translate(locale, f"gift_export.methods.{payment.payment_method}"),
        translate(locale, f"gift_export.statuses.{payment.refund_status or 'paid'}"),
        translate(locale, "gift_export.yes" if payment.is_thanked else "gift_export.no"),
        payment.note,
    ]
