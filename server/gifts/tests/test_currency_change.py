import pytest

from core.models import update_instance
from gifts.models import MAX_UNIT_PRICE_CENTS
from gifts.tests.factories import GiftItemFactory
from payments.tests.helpers import reload_row


def move_site(client, site, country_code, currency_code):
    client.patch(f"/api/sites/{site.id}", {"country_code": country_code, "currency_code": currency_code})


@pytest.mark.parametrize(
    ("price_cents", "country_code", "currency_code", "expected_price_cents"),
    [
        pytest.param(20_000, "MX", "MXN", 69_000, id="R$ 200 is 690 Mexican pesos"),
        pytest.param(20_000, "CL", "CLP", 35_000, id="a currency without decimals"),
        pytest.param(1, "EC", "USD", 100, id="never below one unit"),
        pytest.param(MAX_UNIT_PRICE_CENTS, "CO", "COP", MAX_UNIT_PRICE_CENTS, id="never above the limit"),
    ],
)
def test_a_price_is_converted_to_the_new_currency(
    site, owner_client, price_cents, country_code, currency_code, expected_price_cents
):
    item = GiftItemFactory(site=site, unit_price_cents=price_cents)

    move_site(owner_client, site, country_code, currency_code)

    assert reload_row(item).unit_price_cents == expected_price_cents


def test_an_archived_item_is_converted_too(site, owner_client):
    item = GiftItemFactory(site=site, unit_price_cents=20_000, archived=True)

    move_site(owner_client, site, "MX", "MXN")

    assert reload_row(item).unit_price_cents == 69_000


def test_another_country_with_the_same_currency_keeps_the_price(site, owner_client):
    update_instance(site, {"country_code": "EC", "currency_code": "USD"})
    item = GiftItemFactory(site=site, unit_price_cents=8990)

    move_site(owner_client, site, "SV", "USD")

    assert (reload_row(site).country_code, reload_row(item).unit_price_cents) == ("SV", 8990)
