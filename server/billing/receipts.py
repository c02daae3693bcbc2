"""The interface to an app store. settings.RECEIPT_VALIDATOR names the implementation."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from core.errors import ConflictError


class BillingUnavailableError(ConflictError):
    """The store did not answer. The app keeps the purchase and submits it again later."""

    def __init__(self, detail: str) -> None:
        super().__init__("billing_unavailable", detail)


@dataclass(frozen=True)
class ValidatedReceipt:
    """The store's own record of a transaction."""

    product_id: str
    store_tx_id: str
    expires_at: datetime


class ReceiptValidator(Protocol):
    def validate_receipt(self, *, product_id: str, store_tx_id: str) -> ValidatedReceipt | None:
        """Return None if the store knows no such paid transaction, or raise BillingUnavailableError."""


class NoStoreValidator:
    """For an installation that is connected to no store. Premium then comes from `manage.py grant_premium`."""

    def validate_receipt(self, *, product_id: str, store_tx_id: str) -> ValidatedReceipt | None:
        raise BillingUnavailableError("RECEIPT_VALIDATOR names no store.")


def get_receipt_validator() -> ReceiptValidator:
    validator: ReceiptValidator = import_string(settings.RECEIPT_VALIDATOR)()
    return validator
