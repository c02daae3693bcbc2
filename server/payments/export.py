"""The spreadsheet of received gifts."""

from decimal import Decimal
from zoneinfo import ZoneInfo

from django.utils import timezone

from core.spreadsheets import CellValue, Rows
from core.translations import translate
from payments.models import GiftPayment, PaymentMethod
from payments.selectors import list_received_gifts
from sites.countries import CURRENCY_EXPONENTS
from sites.models import Site

COLUMNS = ["date", "giver", "gift", "shares", "amount", "fee", "net", "currency", "method", "status", "thanked", "note"]


def build_export_rows(*, site: Site, locale: str) -> Rows:
    header = [translate(locale, f"gift_export.columns.{column}") for column in COLUMNS]
    return [header, *(build_export_row(site, payment, locale) for payment in list_received_gifts(site=site))]


def build_export_row(site: Site, payment: GiftPayment, locale: str) -> list[CellValue]:
    """A refunded gift has no fee and no net amount, so both columns add up to the ledger's totals."""
    refund_status = payment.refund_status
    amounts_cents = [payment.amount_cents, *([0, 0] if refund_status else [payment.fee_cents, payment.net_cents])]
    is_pix = payment.payment_method == PaymentMethod.BANK_TRANSFER and payment.currency_code == "BRL"
    return [
        timezone.localdate(payment.paid_at, ZoneInfo(site.time_zone)).isoformat(),
        payment.giver_name,
        payment.gift_title,
        payment.shares_bought,
        *(Decimal(amount).scaleb(-CURRENCY_EXPONENTS[payment.currency_code]) for amount in amounts_cents),
        payment.currency_code,
        translate(locale, f"gift_export.methods.{'pix' if is_pix else payment.payment_method}"),
        translate(locale, f"gift_export.statuses.{refund_status or 'paid'}"),
        translate(locale, "gift_export.yes" if payment.is_thanked else "gift_export.no"),
        payment.note,
    ]
