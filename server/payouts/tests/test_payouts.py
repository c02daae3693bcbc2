from functools import partial

import pytest

from accounts.tests.factories import UserFactory
from audit.models import AuditEntry
from core.models import update_instance
from core.tests.clients import create_user_client
from core.tests.concurrency import run_concurrently
from payments.tests.helpers import give_amount, post_refund, read_balance
from payouts.models import Payout
from payouts.selectors import get_balance_cents
from payouts.tests.factories import BankAccountFactory
from sites.models import Site
from sites.tests.factories import add_co_owner


@pytest.fixture
def bank_account(site):
    return BankAccountFactory(site=site)


@pytest.fixture
def payout(site, bank_account, owner_client):
    """The payout of one gift of 25,000 cents."""
    give_amount(site, 25000)
    return Payout.objects.get(id=post_payout(owner_client, site).json()["id"])


def post_payout(client, site):
    return client.post(f"/api/sites/{site.id}/payouts")


def finish_payout(client, payout, status, **fields):
    return client.post(f"/api/finance/payouts/{payout.id}/{status}", fields)


def test_a_payout_takes_the_whole_balance(payout, site):
    assert (payout.status, payout.amount_cents, get_balance_cents(site=site)) == ("requested", 24077, 0)


def test_a_payout_needs_bank_details(site, owner_client):
    give_amount(site, 25000)

    assert post_payout(owner_client, site).json()["code"] == "bank_account_required"


@pytest.mark.parametrize(("net_cents", "amount_cents", "expected_status"), [(999, 1037, 409), (1000, 1038, 201)])
def test_a_payout_needs_1000_cents(site, bank_account, owner_client, net_cents, amount_cents, expected_status):
    assert give_amount(site, amount_cents).net_cents == net_cents

    assert post_payout(owner_client, site).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_both_owners_at_once_are_paid_once(site, owner, bank_account):
    give_amount(site, 25000)
    clients = [create_user_client(owner), create_user_client(add_co_owner(site))]

    responses = run_concurrently(*(partial(post_payout, client, site) for client in clients))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert (Payout.objects.get().amount_cents, get_balance_cents(site=site)) == (24077, 0)


@pytest.mark.django_db(transaction=True)
def test_a_failed_payout_credits_back_once(payout, site):
    clients = [create_user_client(UserFactory(finance=True)) for _ in range(3)]

    run_concurrently(*(partial(finish_payout, client, payout, "failed") for client in clients))

    assert (get_balance_cents(site=site), AuditEntry.objects.get().action) == (24077, "payout_failed")


def test_a_sent_payout_stays_out_of_the_balance(payout, site, finance_client):
    response = finish_payout(finance_client, payout, "sent")

    assert (response.json()["status"], get_balance_cents(site=site)) == ("sent", 0)


def test_a_sent_payout_that_the_bank_returns_is_credited_back(payout, site, finance_client):
    finish_payout(finance_client, payout, "sent")

    finish_payout(finance_client, payout, "failed", failure_reason="account_invalid")

    assert get_balance_cents(site=site) == 24077


def test_a_failed_payout_cannot_be_sent(payout, finance_client):
    finish_payout(finance_client, payout, "failed")

    assert finish_payout(finance_client, payout, "sent").json()["code"] == "payout_already_failed"


@pytest.mark.parametrize(
    ("status", "expected_subject"),
    [("sent", "O resgate de vocês foi enviado"), ("failed", "Não conseguimos concluir o resgate")],
)
def test_owners_get_an_email_for_each_step(db, mailoutbox, payout, finance_client, status, expected_subject):
    finish_payout(finance_client, payout, status)

    assert [message.subject for message in mailoutbox[-2:]] == ["Recebemos o pedido de resgate", expected_subject]


def test_a_refund_after_a_payout_makes_a_negative_balance_that_blocks_payouts(site, bank_account, owner_client):
    payment = give_amount(site, 25000)
    post_payout(owner_client, site)
    post_refund(owner_client, payment)

    give_amount(site, 5000)

    assert read_balance(owner_client, site)["balance_cents"] == 4815 - 24077
    assert post_payout(owner_client, site).json()["code"] == "balance_negative"


def test_finance_staff_see_the_account_that_the_payout_was_requested_for(payout, bank_account, finance_client):
    update_instance(bank_account, {"account": "11112"})

    [row] = finance_client.get("/api/finance/payouts").json()["results"]

    assert (row["account"], row["balance_cents"]) == ("98765432", 0)


def test_the_history_holds_no_bank_details(payout, site, owner_client):
    [row] = owner_client.get(f"/api/sites/{site.id}/payouts").json()["results"]

    assert row.keys() == {
        "id",
        "amount_cents",
        "currency_code",
        "status",
        "failure_reason",
        "created_at",
        "finished_at",
    }


def test_a_payout_can_be_sent_after_the_purge(payout, site, finance_client):
    Site.objects.filter(id=site.id).delete()

    assert finish_payout(finance_client, payout, "sent").json()["status"] == "sent"
