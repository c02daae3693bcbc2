import pytest
from django.core.exceptions import ImproperlyConfigured

from gifts.tests.factories import GiftItemFactory
from payments.gateways.bank_transfer import BankTransferGateway
from payments.gateways.pix import build_pix_code
from payments.gateways.signed_json import sign_body
from payments.tests.helpers import build_event_body, post_callback_body, post_checkout, start_payment
from sites.tests.factories import SiteFactory

EXAMPLE_KEY = "123e4567-e12b-12d1-a456-426655440000"


@pytest.fixture(autouse=True)
def use_production_gateways(settings):
    settings.PAYMENT_GATEWAYS = {"bank_transfer": "payments.gateways.bank_transfer.BankTransferGateway", "card": ""}


def test_the_pix_code_matches_the_central_banks_example():
    pix_code = build_pix_code(
        pix_key=EXAMPLE_KEY, holder="Fulano de Tal", city="BRASILIA", amount_cents=None, txid="***"
    )

    assert pix_code == (
        "00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-426655440000"
        "5204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D"
    )


def test_the_pix_code_has_a_short_ascii_holder_and_city():
    pix_code = build_pix_code(
        pix_key=EXAMPLE_KEY,
        holder="Convidália Serviços de Casamento",
        city="São José dos Campos",
        amount_cents=5,
        txid="A1",
    )

    assert "54040.055802BR5925Convidalia Servicos de Ca6015Sao Jose dos Ca62" in pix_code


def test_a_brazilian_transfer_has_a_pix_code_with_its_amount_and_txid(item):
    payment = post_checkout(item, payment_method="bank_transfer", shares_bought=3).json()

    assert "5406150.00" in payment["transfer_instructions"]["pix_code"]
    assert f"62160512{payment['reference']}" in payment["transfer_instructions"]["pix_code"]


def test_a_transfer_elsewhere_has_the_account_and_no_pix_code(db):
    item = GiftItemFactory(site=SiteFactory(published=True, country_code="MX", currency_code="MXN"))

    instructions = post_checkout(item, payment_method="bank_transfer").json()["transfer_instructions"]

    assert (instructions["account"], instructions["pix_code"]) == ("000000000123456789", "")


def test_a_method_without_a_gateway_is_refused(item):
    assert post_checkout(item, payment_method="card").json()["code"] == "payment_method_unavailable"


def test_checkout_is_closed_in_a_country_without_an_operator_account(item, settings):
    settings.BANK_TRANSFER_ACCOUNTS = []

    assert post_checkout(item, payment_method="bank_transfer").json()["code"] == "checkout_closed"


def test_without_a_secret_every_callback_is_refused(item, settings):
    settings.BANK_TRANSFER_CALLBACK_SECRET = ""
    body = build_event_body(start_payment(item, payment_method="bank_transfer"), "paid")

    assert post_callback_body("bank_transfer", body, sign_body(body, "")).status_code == 401


def test_a_brazilian_account_needs_a_pix_key(settings):
    settings.BANK_TRANSFER_ACCOUNTS = [
        {"country_code": "BR", "currency_code": "BRL", "holder": "Convidalia", "bank": "Banco", "account": "1"}
    ]

    with pytest.raises(ImproperlyConfigured, match="pix_key"):
        BankTransferGateway()
