"""Compares what was acknowledged with the rows and the received mail, in SQL that shares no code with the server."""

from collections import Counter
from typing import Any

from dev.stack.installation import HOSTNAME, Installation


def check_rsvps(installation: Installation, answers_by_token: dict[str, dict[str, Any]]) -> dict[str, bool]:
    expected_rows = [(token, [answer]) for token, answer in sorted(answers_by_token.items())]
    answer_rows = installation.query_rows("SELECT link_token, seat_answers FROM guests_guest ORDER BY link_token")
    history_rows = installation.query_rows(
        "SELECT link_token, record.seat_answers FROM guests_rsvprecord record "
        "JOIN guests_guest guest ON guest.id = guest_id ORDER BY link_token"
    )
    return {
        f"{len(expected_rows)} guests hold the answer that they sent": answer_rows == expected_rows,
        "Each answer is in the history exactly once": history_rows == expected_rows,
    }


def check_payments(installation: Installation, payments: list[dict[str, Any]], balance_cents: int) -> dict[str, bool]:
    receipts = installation.query_rows(
        "SELECT payment.id::text, outcome, status FROM payments_receipt "
        "LEFT JOIN payments_giftpayment payment ON payment.id = payment_id"
    )
    expected_receipts = [(payment["id"], "credited", "paid") for payment in payments]
    entries = installation.query_rows("SELECT source_id::text, kind, amount_cents FROM payments_ledgerentry")
    expected_entries = [
        *((payment["id"], "gift", payment["amount_cents"]) for payment in payments),
        *((payment["id"], "fee", -payment["fee_cents"]) for payment in payments),
    ]
    item_totals = installation.query_rows("SELECT sum(shares_taken), sum(received_cents) FROM gifts_giftitem")
    gross_cents = sum(payment["amount_cents"] for payment in payments)
    net_cents = gross_cents - sum(payment["fee_cents"] for payment in payments)
    return {
        f"{len(payments)} payments are paid, with one receipt each": Counter(receipts) == Counter(expected_receipts),
        "The ledger has one gift and one fee entry for each": Counter(entries) == Counter(expected_entries),
        f"The couple's balance is the gifts less the fees, {net_cents} cents": balance_cents == net_cents,
        "The gift items count each share and amount once": item_totals == [(len(payments), gross_cents)],
    }


def is_outbox_empty(installation: Installation) -> bool:
    return not installation.query_rows("SELECT 1 FROM notifications_outboxemail WHERE status = 'pending' LIMIT 1")


def check_emails(installation: Installation, payment_count: int) -> dict[str, bool]:
    """A crash between the SMTP reply and the commit repeats a message, under the same Message-ID."""
    rows = installation.query_rows("SELECT id, recipient FROM notifications_outboxemail")
    queued_emails = {(f"<{email_id}@{HOSTNAME}>", recipient) for email_id, recipient in rows}
    received_emails = [(email["Message-ID"].strip(), str(email["To"])) for email in installation.read_received_emails()]
    repeated_count = len(received_emails) - len(set(received_emails))
    return {
        f"{len(rows)} e-mails were queued: the sign-in code and two for each gift": len(rows) == 1 + 2 * payment_count,
        f"Every one reached the SMTP server ({repeated_count} twice)": set(received_emails) == queued_emails,
    }
