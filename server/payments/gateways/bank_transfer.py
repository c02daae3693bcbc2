from collections.abc import Mapping
from dataclasses import dataclass

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from payments.gateways.base import GatewayEvent, PaymentGateway, TransferInstructions
from payments.gateways.pix import build_pix_code
from payments.gateways.signed_json import read_signed_event
from payments.models import GiftPayment


@dataclass(frozen=True)
class OperatorAccount:
    """One element of BANK_TRANSFER_ACCOUNTS."""

    country_code: str
    currency_code: str
    holder: str
    bank: str
    account: str
    tax_id: str = ""
    pix_key: str = ""
    city: str = ""

    def __post_init__(self) -> None:
        if (self.currency_code == "BRL") != bool(self.pix_key and self.city):
            raise ImproperlyConfigured("In BANK_TRANSFER_ACCOUNTS, BRL accounts, and no others, need pix_key and city.")


class BankTransferGateway(PaymentGateway):
    """A transfer to the operator's account, confirmed by a signed callback or by staff. It needs no vendor."""

    def __init__(self) -> None:
        accounts = [OperatorAccount(**fields) for fields in settings.BANK_TRANSFER_ACCOUNTS]
        self.accounts = {(account.country_code, account.currency_code): account for account in accounts}

    def supports_currency(self, *, country_code: str, currency_code: str) -> bool:
        return (country_code, currency_code) in self.accounts

    def read_callback(self, *, body: bytes, headers: Mapping[str, str]) -> GatewayEvent:
        return read_signed_event(body=body, headers=headers, secret=settings.BANK_TRANSFER_CALLBACK_SECRET)

    def get_transfer_instructions(self, *, payment: GiftPayment) -> TransferInstructions | None:
        account = self.accounts.get((payment.country_code, payment.currency_code))
        if account is None:
            return None
        pix_code = account.pix_key and build_pix_code(
            pix_key=account.pix_key,
            holder=account.holder,
            city=account.city,
            amount_cents=payment.amount_cents,
            txid=payment.reference,
        )
        return TransferInstructions(account.holder, account.tax_id, account.bank, account.account, pix_code)
