"""The writes of guests and of the bank, and a sender that retries them."""

import hmac
import json
import time
from dataclasses import dataclass
from itertools import count
from typing import Any

from urllib3.exceptions import HTTPError

from dev.stack.client import SITE_SLUG, HttpClient
from dev.stack.installation import Installation

RSVP_COUNT = 2000
CALLBACK_COUNT = 500
GIFT_ITEM_COUNT = 10
RETRY_DELAY_SECONDS = 0.25
RETRY_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Write:
    path: str
    body: bytes
    headers: dict[str, str]


@dataclass(frozen=True)
class WriteResult:
    """`failures` holds the status code or the exception's name of each attempt that was retried."""

    failures: list[str]
    slowest_attempt_seconds: float


def create_guests(client: HttpClient, installation: Installation, site_path: str) -> dict[str, dict[str, Any]]:
    """Return the seat answer that each guest will send, by link token."""
    names = "\n".join(f"Invitado N{index}" for index in range(RSVP_COUNT))
    client.call_api("POST", f"{site_path}/guests/import", json={"text": names})
    rows = installation.query_rows("SELECT link_token, name FROM guests_guest ORDER BY name")
    return {
        token: {"name": name, "attending": index % 4 != 0, "dietary": f"Nota {index}" if index % 4 else ""}
        for index, (token, name) in enumerate(rows)
    }


def create_payments(client: HttpClient, site_path: str) -> list[dict[str, Any]]:
    items = [
        client.call_api(
            "POST",
            f"{site_path}/gift-items",
            json={"title": f"Regalo {index}", "unit_price_cents": 50_001 + 1234 * index, "shares": 50},
        )
        for index in range(GIFT_ITEM_COUNT)
    ]
    checkout = {"slug": SITE_SLUG, "shares_bought": 1, "giver_name": "Davi", "payment_method": "bank_transfer"}
    return [
        client.call_api(
            "POST",
            "/guest/payments",
            json={**checkout, "gift_item_id": items[index % len(items)]["id"], "giver_email": f"g{index}@example.com"},
        )
        for index in range(CALLBACK_COUNT)
    ]


def build_rsvp(token: str, seat_answer: dict[str, Any]) -> Write:
    body = {"slug": SITE_SLUG, "token": token, "seat_answers": [seat_answer]}
    return Write("/api/guest/rsvp", json.dumps(body).encode(), {})


def build_callback(payment: dict[str, Any], secret: str) -> Write:
    event = {name: payment[name] for name in ("reference", "amount_cents", "currency_code")}
    body = json.dumps({**event, "status": "paid", "transaction_id": f"tx-{payment['reference']}"}).encode()
    signature = hmac.new(secret.encode(), body, "sha256").hexdigest()
    return Write("/api/payment-callbacks/bank_transfer", body, {"X-Signature": signature})


def send_until_acknowledged(client: HttpClient, write: Write) -> WriteResult:
    """Retry after a lost connection, a timeout or a 503. Any other failure is a defect, and ends the run."""
    deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
    failures: list[str] = []
    durations: list[float] = []
    for attempt_number in count(1):
        started_at = time.monotonic()
        failure = send_attempt(client, write)
        durations.append(time.monotonic() - started_at)
        if failure is None:
            break
        if time.monotonic() > deadline:
            raise TimeoutError(f"{write.path} failed {attempt_number} times, last with {failure}.")
        failures.append(failure)
        time.sleep(RETRY_DELAY_SECONDS)
    return WriteResult(failures, max(durations))


def send_attempt(client: HttpClient, write: Write) -> str | None:
    """Return the retryable failure, or None when the write is acknowledged."""
    headers = {"Content-Type": "application/json", **write.headers}
    try:
        response = client.send_request("POST", write.path, headers, body=write.body)
    except HTTPError as error:
        return type(error).__name__
    if response.status == 503:
        return "503"
    if response.status >= 300:
        raise RuntimeError(f"{write.path} answered {response.status}: {response.data[:500]!r}")
    return None
