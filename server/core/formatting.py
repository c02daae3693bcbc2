"""Dates and amounts as users read them."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import Locale, dates, numbers
from babel.localedata import exists


def get_regional_locale(locale: str, country_code: str) -> Locale:
    """Return the language's conventions in `country_code` where CLDR has them, such as es_MX."""
    regional_name = f"{locale[:2]}_{country_code}"
    return Locale.parse(regional_name if exists(regional_name) else locale.replace("-", "_"))


def format_long_date(value: date, locale: Locale) -> str:
    return dates.format_date(value, "long", locale=locale)


def format_local_time(value: datetime, time_zone: str, locale: Locale) -> str:
    return dates.format_time(value, "short", tzinfo=ZoneInfo(time_zone), locale=locale)


def format_money(amount_cents: int, currency_code: str, currency_exponent: int, locale: Locale) -> str:
    """Format an amount in minor units. A whole amount has no decimals: R$ 200, R$ 89,90."""
    decimal_count = currency_exponent if amount_cents % 10**currency_exponent else 0
    pattern = locale.currency_formats["standard"].pattern.replace(".00", f".{'0' * decimal_count}".rstrip("."))
    amount = Decimal(amount_cents).scaleb(-currency_exponent)
    return numbers.format_currency(amount, currency_code, pattern, locale=locale, currency_digits=False)
