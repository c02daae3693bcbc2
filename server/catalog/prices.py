"""Suggested prices: US dollars converted at an indicative rate, then rounded to two significant digits."""

from catalog.loading import load_json
from sites.countries import CURRENCY_EXPONENTS

# (minimum price in US dollars, share count). Each count divides every rounded price from its minimum upwards.
SHARE_COUNT_THRESHOLDS = [(2500, 50), (1000, 20), (350, 10), (150, 5), (0, 1)]
PRICE_STEPS_USD = [20, 50, 100, 200, 500]


def convert_price(price_usd: float, currency_code: str, *, digit_count: int = 2) -> int:
    """Return a whole amount of `currency_code` with `digit_count` significant digits, in minor units."""
    amount = price_usd * load_json("exchange_rates.json")[currency_code]
    rounded_amount = round(amount, min(digit_count - len(str(int(amount))), 0))
    return int(rounded_amount * 10 ** CURRENCY_EXPONENTS[currency_code])


def convert_currency(amount_cents: int, source_currency_code: str, target_currency_code: str) -> int:
    """Return `amount_cents` as a suggested price in `target_currency_code`, of at least one whole unit."""
    amount = amount_cents / 10 ** CURRENCY_EXPONENTS[source_currency_code]
    price_usd = amount / load_json("exchange_rates.json")[source_currency_code]
    return max(convert_price(price_usd, target_currency_code), int(10 ** CURRENCY_EXPONENTS[target_currency_code]))


def suggest_share_count(price_usd: float) -> int:
    return next(share_count for minimum_usd, share_count in SHARE_COUNT_THRESHOLDS if price_usd >= minimum_usd)


def list_price_steps(currency_code: str) -> list[int]:
    """Return the bounds of the price filter's ranges, in minor units."""
    return [convert_price(price_usd, currency_code, digit_count=1) for price_usd in PRICE_STEPS_USD]
