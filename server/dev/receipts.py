from datetime import timedelta

from django.utils import timezone

from billing.receipts import ValidatedReceipt

SANDBOX_PREFIX = "sandbox"


class SandboxReceiptValidator:
    """Accepts the transactions of the app's fake store, each for a year."""

    def validate_receipt(self, *, product_id: str, store_tx_id: str) -> ValidatedReceipt | None:
        if not store_tx_id.startswith(SANDBOX_PREFIX):
            return None
        return ValidatedReceipt(product_id, store_tx_id, timezone.now() + timedelta(days=365))
