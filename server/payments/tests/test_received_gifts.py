import pytest
from django.db import IntegrityError

from core.models import update_instance
from core.tests.clients import create_user_client
from payments.models import LedgerEntry
from payments.services.retention import erase_giver_details
from payments.tests.helpers import give_gift, post_refund, reload_row, start_payment
from payouts.selectors import get_balance_cents
from sites.models import Site
from sites.tests.factories import SiteFactory, get_owner


def list_gifts(client, site):
    return client.get(f"/api/sites/{site.id}/received-gifts").json()["results"]


def read_export_lines(client, site):
    response = client.get(f"/api/sites/{site.id}/received-gifts/export", {"file_format": "csv"})
    return response.content.decode("utf-8-sig").splitlines()


def test_the_list_holds_paid_gifts_with_gross_fee_and_net(item, site, owner_client):
    start_payment(item)
    give_gift(item, note="Boa viagem!")

    [gift] = list_gifts(owner_client, site)

    assert (gift["note"], gift["amount_cents"], gift["fee_cents"], gift["net_cents"]) == (
        "Boa viagem!",
        5000,
        185,
        4815,
    )


def test_the_list_takes_a_fixed_number_of_queries(item, site, owner_client, django_assert_max_num_queries):
    for _ in range(5):
        post_refund(owner_client, give_gift(item))

    with django_assert_max_num_queries(4):
        assert len(list_gifts(owner_client, site)) == 5


def test_an_owner_marks_a_gift_as_thanked(item, site, owner_client):
    payment = give_gift(item)

    owner_client.patch(f"/api/sites/{site.id}/received-gifts/{payment.id}", {"is_thanked": True})

    assert list_gifts(owner_client, site)[0]["is_thanked"] is True


def test_another_couple_cannot_refund_a_gift(item):
    payment = give_gift(item)
    other_site = SiteFactory()

    response = create_user_client(get_owner(other_site)).post(
        f"/api/sites/{other_site.id}/received-gifts/{payment.id}/refund"
    )

    assert response.status_code == 404


@pytest.mark.parametrize("route", ["received-gifts", "received-gifts/export", "balance", "payouts", "bank-account"])
def test_assisted_setup_does_not_cover_money(site, finance_client, route):
    update_instance(site, {"assist_granted": True})

    assert finance_client.get(f"/api/sites/{site.id}/{route}").json()["code"] == "not_found"


def test_the_export_has_exact_amounts_and_no_live_formula(item, site, owner_client):
    give_gift(item, giver_name="=1+1", note="Viva!")

    row = read_export_lines(owner_client, site)[1]

    assert row.endswith(";'=1+1;Noites em Noronha;1;50,00;1,85;48,15;BRL;Cartão;Pago;Não;Viva!")


def test_the_export_names_a_brazilian_transfer_pix(item, site, owner_client):
    give_gift(item, payment_method="bank_transfer")

    assert ";BRL;Pix;" in read_export_lines(owner_client, site)[1]


def test_the_export_gives_a_refunded_gift_no_net_amount(item, site, owner_client):
    post_refund(owner_client, give_gift(item))

    assert ";50,00;0,00;0,00;BRL;Cartão;Estorno em andamento;" in read_export_lines(owner_client, site)[1]


@pytest.mark.parametrize("change", [lambda entries: entries.update(amount_cents=0), lambda entries: entries.delete()])
def test_the_database_refuses_to_change_the_ledger(item, change):
    give_gift(item)

    with pytest.raises(IntegrityError, match="append-only"):
        change(LedgerEntry.objects.all())


def test_a_purge_keeps_the_gift_and_the_ledger_without_the_givers_details(item, site):
    payment = give_gift(item, note="Viva!", giver_email="davi@example.com")

    erase_giver_details(site_id=site.id)
    Site.objects.filter(id=site.id).delete()

    payment = reload_row(payment)
    assert (payment.status, payment.note, payment.giver_email, get_balance_cents(site=site)) == ("paid", "", "", 4815)
