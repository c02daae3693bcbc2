from gifts.tests.factories import GiftItemFactory
from payments.tests.helpers import (
    give_gift,
    post_refund,
    post_refund_completion,
    read_balance,
    reload_row,
    send_callback,
    start_payment,
)


def test_a_pending_refund_leaves_the_balance_and_reverses_the_fee(item, site, owner_client):
    payment = give_gift(item)

    response = post_refund(owner_client, payment)

    balance = read_balance(owner_client, site)
    assert (response.json()["status"], response.json()["refund_status"]) == ("paid", "pending")
    assert (balance["balance_cents"], balance["fee_cents"], balance["refund_cents"]) == (0, 0, 5000)


def test_a_completed_refund_frees_the_shares(item, owner_client, finance_client):
    give_gift(item, shares_bought=2)
    payment = give_gift(item, shares_bought=3)
    post_refund(owner_client, payment)

    post_refund_completion(finance_client, payment)

    item.refresh_from_db()
    assert (reload_row(payment).status, item.shares_taken, item.received_cents) == ("refunded", 2, 10000)


def test_refunding_one_of_two_buyers_of_the_last_share_keeps_it_taken(site, owner_client, finance_client):
    item = GiftItemFactory(site=site, shares=1)
    payments = [start_payment(item), start_payment(item)]
    for payment in payments:
        send_callback(payment)
    post_refund(owner_client, payments[0])

    post_refund_completion(finance_client, payments[0])

    assert reload_row(item).shares_taken == 1


def test_an_unpaid_payment_cannot_be_refunded(item, owner_client):
    assert post_refund(owner_client, start_payment(item)).status_code == 404


def test_a_repeated_paid_callback_does_not_undo_a_refund(item, site, owner_client, finance_client):
    payment = give_gift(item)
    post_refund(owner_client, payment)
    post_refund_completion(finance_client, payment)

    send_callback(payment)

    assert (reload_row(payment).status, read_balance(owner_client, site)["balance_cents"]) == ("refunded", 0)


def test_the_giver_is_told_once_of_a_completed_refund(item, owner_client, finance_client, mailoutbox):
    payment = give_gift(item, giver_email="davi@example.com")
    post_refund(owner_client, payment)
    mailoutbox.clear()

    post_refund_completion(finance_client, payment)
    post_refund_completion(finance_client, payment)

    subjects = [message.subject for message in mailoutbox if message.to == ["davi@example.com"]]
    assert subjects == ["Seu presente para Ana & Leo foi estornado"]
