"""Gateways whose page has a pay button and a fail button."""

from collections.abc import Mapping
from urllib.parse import urlencode, urlsplit

from django.conf import settings

from payments.gateways.bank_transfer import BankTransferGateway
from payments.gateways.base import GatewayEvent, PaymentGateway
from payments.gateways.signed_json import read_signed_event
from payments.models import GiftPayment


def get_sandbox_url(payment: GiftPayment, return_url: str) -> str:
    # A phone opens /s/<slug> at the computer's network address, and cannot resolve PUBLIC_URL's localhost.
    origin = "" if urlsplit(return_url).path.startswith("/s/") else settings.PUBLIC_URL
    return f"{origin}/dev/payments/{payment.id}?{urlencode({'token': payment.token, 'return_url': return_url})}"


class SandboxCardGateway(PaymentGateway):
    has_checkout_page = True

    def supports_currency(self, *, country_code: str, currency_code: str) -> bool:
        return True

    def read_callback(self, *, body: bytes, headers: Mapping[str, str]) -> GatewayEvent:
        return read_signed_event(body=body, headers=headers, secret=settings.BANK_TRANSFER_CALLBACK_SECRET)

    def create_checkout(self, *, payment: GiftPayment, return_url: str) -> str:
        return get_sandbox_url(payment, return_url)


class SandboxBankTransferGateway(BankTransferGateway):
    """The production gateway, with the sandbox page in the role of the giver's bank."""

    has_checkout_page = True

    def create_checkout(self, *, payment: GiftPayment, return_url: str) -> str:
        return get_sandbox_url(payment, return_url)
