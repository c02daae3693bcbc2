import re
from datetime import timedelta

import pytest
from django.utils import timezone

from core.tests.clients import create_user_client
from payments.tests.helpers import give_amount, read_balance
from payouts.models import BankAccount
from sites.countries import COUNTRIES
from sites.tests.factories import SiteFactory, add_co_owner, get_owner

DETAILS = {"holder": "Ana Souza", "tax_id": "529.982.247-25", "bank": "Nubank", "branch": "1", "account": "9876543-2"}


def request_code(client, site, mailoutbox, details=DETAILS):
    client.post(f"/api/sites/{site.id}/bank-account/code", details)
    return re.search(r"\b\d{6}\b", mailoutbox.pop().body)[0]


def save_account(client, site, code, details=DETAILS):
    return client.put(f"/api/sites/{site.id}/bank-account", {**details, "code": code})


def list_invalid_fields(country_code, **fields):
    site = SiteFactory(country_code=country_code, currency_code=COUNTRIES[country_code].currency_code)
    response = create_user_client(get_owner(site)).post(
        f"/api/sites/{site.id}/bank-account/code", {**DETAILS, **fields}
    )
    return [] if response.status_code == 204 else list(response.json()["field_errors"])


@pytest.mark.parametrize(
    ("country_code", "tax_id", "account"),
    [
        ("BR", "529.982.247-25", "12345-X"),
        ("BR", "11.222.333/0001-81", "12345-6"),
        ("BR", "12.ABC.345/01DE-35", "12345-6"),
        ("MX", "GODE561231GR8", "032 180 00011835971 9"),
        ("AR", "20-05536168-2", "28505909 40090418135201"),
        ("CL", "12.531.909-2", "123456789"),
        ("CO", "213.123.432-1", "123456789"),
        ("CR", "1-0613-0584", "CR05 0152 0200 1026 2840 66"),
        ("PE", "45678912", "00219300123456789012"),
    ],
)
def test_valid_details_are_accepted(db, country_code, tax_id, account):
    assert list_invalid_fields(country_code, tax_id=tax_id, account=account) == []


@pytest.mark.parametrize(
    ("country_code", "tax_id", "account"),
    [
        ("BR", "529.982.247-26", "1"),
        ("BR", "111.111.111-11", "١٢٣٤٥"),
        ("BR", "12.ABC.345/01DE-36", "conta"),
        ("MX", "GODE561231GR9", "032180000118359718"),
        ("AR", "20-05536168-3", "2850590940090418135202"),
        ("CL", "12.531.909-3", "12"),
        ("CO", "213.123.432-2", "12"),
        ("CR", "1", "CR06015202001026284066"),
    ],
)
def test_a_wrong_check_digit_or_shape_is_refused(db, country_code, tax_id, account):
    assert list_invalid_fields(country_code, tax_id=tax_id, account=account) == ["tax_id", "account"]


def test_a_brazilian_account_needs_a_branch(db):
    assert list_invalid_fields("BR", branch="") == ["branch"]


def test_responses_mask_the_numbers(site, owner_client, mailoutbox):
    save_account(owner_client, site, request_code(owner_client, site, mailoutbox))

    account = owner_client.get(f"/api/sites/{site.id}/bank-account").json()

    assert (account["tax_id"], account["branch"], account["account"]) == ("••••4725", "••••01", "••••5432")


def test_saving_needs_the_emailed_code(site, owner_client):
    assert save_account(owner_client, site, "123456").json()["code"] == "code_invalid"
    assert not BankAccount.objects.exists()


def test_a_code_works_once(site, owner_client, mailoutbox):
    code = request_code(owner_client, site, mailoutbox)
    save_account(owner_client, site, code)

    assert save_account(owner_client, site, code).json()["code"] == "code_invalid"


def test_a_code_confirms_only_the_details_that_it_was_sent_for(site, owner_client, mailoutbox):
    code = request_code(owner_client, site, mailoutbox)

    assert save_account(owner_client, site, code, {**DETAILS, "account": "11111-2"}).json()["code"] == "code_invalid"


def test_a_change_notifies_both_owners(site, owner, owner_client, mailoutbox):
    co_owner = add_co_owner(site)

    save_account(owner_client, site, request_code(owner_client, site, mailoutbox))

    assert {message.to[0] for message in mailoutbox if "Nubank ••••5432" in message.body} == {
        owner.email,
        co_owner.email,
    }


@pytest.mark.parametrize(("hour_count", "expected_blocker"), [(47.9, "payouts_on_hold"), (48, None)])
def test_a_change_holds_payouts_for_48_hours(
    site, owner, owner_client, mailoutbox, time_machine, hour_count, expected_blocker
):
    give_amount(site, 5000)
    save_account(owner_client, site, request_code(owner_client, site, mailoutbox))

    time_machine.move_to(timezone.now() + timedelta(hours=hour_count))

    assert read_balance(create_user_client(owner), site)["payout_blocker"] == expected_blocker


def test_an_account_of_the_former_country_does_not_count(site, owner_client, mailoutbox):
    save_account(owner_client, site, request_code(owner_client, site, mailoutbox))

    owner_client.patch(f"/api/sites/{site.id}", {"country_code": "MX", "currency_code": "MXN"})

    assert read_balance(owner_client, site)["has_bank_account"] is False
