import pytest
from django.apps import apps
from django.core.exceptions import ImproperlyConfigured

from gifts.tests.factories import GiftItemFactory
from payments.fees import calculate_fee_cents
from payments.tests.helpers import give_gift, reload_row, send_callback, start_payment
from sites.tests.factories import SiteFactory


@pytest.mark.parametrize(("amount_cents", "expected_fee_cents"), [(5000, 185), (25000, 923), (60000, 2214), (13, 0)])
def test_the_fee_rounds_half_up(amount_cents, expected_fee_cents):
    assert calculate_fee_cents(amount_cents, 369) == expected_fee_cents


@pytest.mark.parametrize(("payment_method", "expected_fee_cents"), [("card", 185), ("bank_transfer", 100)])
def test_each_method_has_its_own_rate(item, payment_method, expected_fee_cents):
    assert start_payment(item, payment_method=payment_method).fee_cents == expected_fee_cents


def test_a_payment_keeps_the_rate_that_it_started_with(item, settings):
    payment = start_payment(item)
    settings.FEE_RATES_BASIS_POINTS = {"card": 100, "bank_transfer": 100}

    send_callback(payment)

    assert reload_row(payment).net_cents == 4815


@pytest.mark.parametrize("fee_rate", [370, -1])
def test_a_rate_outside_the_cap_stops_start_up(settings, fee_rate):
    settings.FEE_RATES_BASIS_POINTS = {"card": fee_rate}

    with pytest.raises(ImproperlyConfigured, match="CARD_FEE_BASIS_POINTS"):
        apps.get_app_config("payments").ready()


def test_owners_read_the_rates(owner_client, site):
    assert owner_client.get(f"/api/sites/{site.id}/payment-methods").json() == [
        {"payment_method": "bank_transfer", "fee_rate_basis_points": 199},
        {"payment_method": "card", "fee_rate_basis_points": 369},
    ]


def test_a_chilean_amount_has_no_decimals(db, mailoutbox):
    site = SiteFactory(published=True, country_code="CL", currency_code="CLP", locale="es", owner__locale="es")

    give_gift(GiftItemFactory(site=site, unit_price_cents=25000))

    assert "Descontada la comisión de $923, ya tienen $24.077 en su saldo." in mailoutbox[0].body
