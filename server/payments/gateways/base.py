"""The interface to whoever collects a payment. docs/payment-gateways.md explains how to implement it."""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from payments.models import GiftPayment


class GatewayStatus(StrEnum):
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class GatewayEvent:
    """What a verified callback reports. `transaction_id` is the same on each delivery about the same money."""

    status: GatewayStatus
    reference: str
    transaction_id: str
    amount_cents: int
    currency_code: str


@dataclass(frozen=True)
class TransferInstructions:
    """The account to which the giver sends the money. `pix_code` is blank outside Brazil."""

    holder: str
    tax_id: str
    bank: str
    account: str
    pix_code: str


class PaymentGateway(ABC):
    has_checkout_page = False

    @abstractmethod
    def supports_currency(self, *, country_code: str, currency_code: str) -> bool:
        """Whether sites of this country and currency may offer the gateway. It makes no network call."""

    @abstractmethod
    def read_callback(self, *, body: bytes, headers: Mapping[str, str]) -> GatewayEvent | None:
        """Verify the signature, or raise UnauthorizedError. Return None for an event that moves no money."""

    def create_checkout(self, *, payment: GiftPayment, return_url: str) -> str:
        """Return the URL of the gateway's own page. It runs outside any transaction, each time the giver opens it."""
        return return_url

    def get_transfer_instructions(self, *, payment: GiftPayment) -> TransferInstructions | None:
        return None
