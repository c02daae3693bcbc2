from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

MAX_FEE_RATE_BASIS_POINTS = 369


def calculate_fee_cents(amount_cents: int, fee_rate_basis_points: int) -> int:
    """Round half up, in integers: Python's round() would round half to even."""
    return (amount_cents * fee_rate_basis_points + 5000) // 10000


def get_fee_rate(payment_method: str) -> int:
    return int(settings.FEE_RATES_BASIS_POINTS[payment_method])


def validate_fee_rates() -> None:
    for payment_method, fee_rate in settings.FEE_RATES_BASIS_POINTS.items():
        if not 0 <= fee_rate <= MAX_FEE_RATE_BASIS_POINTS:
            raise ImproperlyConfigured(
                f"{payment_method.upper()}_FEE_BASIS_POINTS is {fee_rate}; "
                f"it must be from 0 to {MAX_FEE_RATE_BASIS_POINTS}."
            )
