import pytest

from core.formatting import format_money, get_regional_locale


@pytest.mark.parametrize(
    ("amount_cents", "currency_code", "exponent", "locale", "country_code", "expected"),
    [
        (8990, "BRL", 2, "pt-BR", "BR", "R$\xa089,90"),
        (120000, "BRL", 2, "pt-BR", "BR", "R$\xa01.200"),
        (150050, "MXN", 2, "es", "MX", "$1,500.50"),
        (45000, "CLP", 0, "es", "CL", "$45.000"),
    ],
)
def test_money_follows_the_countrys_conventions(amount_cents, currency_code, exponent, locale, country_code, expected):
    assert format_money(amount_cents, currency_code, exponent, get_regional_locale(locale, country_code)) == expected
