from datetime import timedelta

import pytest
from django.conf import settings
from django.utils import timezone

from payments.gateways.signed_json import sign_body
from payments.models import Receipt
from payments.tasks import expire_payments
from payments.tests.helpers import (
    build_event_body,
    give_gift,
    post_callback_body,
    reload_row,
    send_callback,
    start_payment,
)
from payouts.selectors import get_balance_cents
from sites.models import Site
from sites.tests.factories import add_co_owner
from support.models import Ticket


def list_outcomes():
    return list(Receipt.objects.order_by("created_at").values_list("outcome", flat=True))


def test_a_paid_callback_takes_the_shares_and_credits_the_net_amount(item, site):
    payment = give_gift(item, shares_bought=5)

    item.refresh_from_db()
    assert (payment.status, item.shares_taken, item.received_cents) == ("paid", 5, 25000)
    assert get_balance_cents(site=site) == 25000 - 923


def test_a_failed_callback_takes_no_share(item):
    payment = start_payment(item)

    send_callback(payment, "failed")

    assert (reload_row(payment).status, reload_row(item).shares_taken) == ("failed", 0)


@pytest.mark.parametrize("signature", ["", "0" * 64, "é"])
def test_a_callback_with_an_invalid_signature_changes_nothing(item, signature):
    payment = start_payment(item)

    response = post_callback_body("card", build_event_body(payment, "paid"), signature)

    assert (response.status_code, reload_row(payment).status, list_outcomes()) == (401, "created", [])


@pytest.mark.parametrize("body", [b"{", b"[]", b"\xff", b'{"status": "paid"}'])
def test_a_signed_but_malformed_callback_is_refused(db, body):
    signature = sign_body(body, settings.BANK_TRANSFER_CALLBACK_SECRET)

    assert post_callback_body("card", body, signature).status_code == 400


def test_one_gateway_cannot_settle_the_payment_of_another(item):
    payment = start_payment(item, payment_method="card")
    body = build_event_body(payment, "paid")

    post_callback_body("bank_transfer", body, sign_body(body, settings.BANK_TRANSFER_CALLBACK_SECRET))

    assert reload_row(payment).status == "created"


@pytest.mark.parametrize("fields", [{"amount_cents": 4999}, {"amount_cents": 5001}, {"currency_code": "USD"}])
def test_a_wrong_amount_is_recorded_but_not_credited(item, site, fields):
    payment = start_payment(item)

    send_callback(payment, **fields)

    assert (reload_row(payment).status, get_balance_cents(site=site)) == ("created", 0)
    assert list_outcomes() == ["amount_mismatch"]


def test_a_failure_with_a_wrong_amount_is_refused(item):
    payment = start_payment(item)

    response = send_callback(payment, "failed", amount_cents=1)

    assert (response.json()["code"], reload_row(payment).status) == ("amount_mismatch", "created")


def test_a_payment_after_expiry_is_still_credited(item, site, time_machine):
    payment = start_payment(item)
    time_machine.move_to(timezone.now() + timedelta(days=2))
    expire_payments()

    send_callback(payment)

    assert (reload_row(payment).checkout_state, get_balance_cents(site=site)) == ("paid", 4815)


def test_failed_after_paid_changes_nothing(item, site):
    payment = give_gift(item)

    send_callback(payment, "failed")

    assert (reload_row(payment).status, get_balance_cents(site=site)) == ("paid", 4815)


def test_paid_after_failed_is_recorded_outside_the_balance(item, site):
    payment = start_payment(item)
    send_callback(payment, "failed")

    send_callback(payment, "paid")

    assert (reload_row(payment).status, get_balance_cents(site=site)) == ("failed", 0)
    assert list_outcomes() == ["payment_failed"]


def test_paid_after_failed_opens_one_ticket(item):
    payment = start_payment(item)
    send_callback(payment, "failed")

    send_callback(payment, "paid")
    send_callback(payment, "paid")

    assert payment.reference in Ticket.objects.get().messages.get().body


def test_a_second_transaction_for_one_payment_is_queued_for_return(item, site):
    payment = give_gift(item, payment_method="bank_transfer")

    send_callback(payment, transaction_id="second-transfer")

    assert (list_outcomes(), get_balance_cents(site=site)) == (["credited", "already_paid"], 4900)


def test_money_with_an_unknown_reference_is_recorded_once(item):
    payment = start_payment(item)

    send_callback(payment, reference="casamento")
    send_callback(payment, reference="casamento")

    assert (list_outcomes(), Ticket.objects.count()) == (["unknown_reference"], 1)


def test_a_payment_after_the_purge_is_credited_and_reported(item, site):
    payment = start_payment(item)
    Site.objects.filter(id=site.id).delete()

    send_callback(payment)

    assert get_balance_cents(site=site) == 4815
    assert "48,15" in Ticket.objects.get().subject


def test_a_gateways_refund_reverses_the_gift(item, site):
    payment = give_gift(item)

    send_callback(payment, "refunded")

    assert (reload_row(payment).status, reload_row(item).shares_taken) == ("refunded", 0)
    assert get_balance_cents(site=site) == 0


def test_a_gateways_refund_before_its_payment_asks_for_redelivery(item):
    assert send_callback(start_payment(item), "refunded").status_code == 409


def test_a_gateways_refund_of_a_duplicate_leaves_the_gift(item):
    payment = give_gift(item)
    send_callback(payment, transaction_id="duplicate")

    send_callback(payment, "refunded", transaction_id="duplicate")

    assert reload_row(payment).status == "paid"
    assert Receipt.objects.get(returned_at__isnull=False).transaction_id == "duplicate"


def test_both_owners_and_the_giver_get_an_email(item, site, owner, smtp_server):
    co_owner = add_co_owner(site)

    give_gift(item, giver_email="davi@example.com")

    assert {message["To"]: message["Subject"] for message in smtp_server.messages} == {
        owner.email: "Davi Rocha deu um presente a vocês",
        co_owner.email: "Davi Rocha deu um presente a vocês",
        "davi@example.com": "Comprovante do seu presente para Ana & Leo",
    }


def test_a_payment_commits_while_mail_is_down(item, smtp_server):
    smtp_server.stop()

    assert give_gift(item).status == "paid"
