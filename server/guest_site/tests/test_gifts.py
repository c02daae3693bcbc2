import re
from datetime import timedelta
from functools import partial

import pytest
from django.test import Client
from django.utils import timezone

from core.models import update_instance
from core.tests.concurrency import run_concurrently
from gifts.tests.factories import GiftItemFactory
from guest_site.tests.helpers import open_page, submit_form
from payments.links import get_pay_path, get_payment_path
from payments.models import GiftPayment
from payments.tests.helpers import give_gift, reload_row, send_callback, start_payment
from sites.tests.factories import SiteFactory

FORM = {"shares_bought": "3", "giver_name": "Davi Rocha", "note": "Boa viagem!", "payment_method": "card"}


@pytest.fixture
def item(site):
    return GiftItemFactory(site=site, unit_price_cents=20000, shares=10)


def read_page(browser, site, path="/"):
    return open_page(browser, site, path).text.replace("\xa0", " ")


def submit_checkout(browser, item, **fields):
    return submit_form(browser, item.site, f"/gifts/{item.id}", {**FORM, **fields})


def read_idempotency_key(browser, item):
    return re.search(r'name="idempotency_key" value="(.+?)"', read_page(browser, item.site, f"/gifts/{item.id}"))[1]


def test_the_home_page_is_current_after_a_payment(browser, site, item):
    assert "Restam 10 cotas" in read_page(browser, site)

    give_gift(item, shares_bought=3)

    assert "Restam 7 cotas" in read_page(browser, site)


def test_the_gift_list_is_current_after_an_edit(browser, site, item, owner_client):
    open_page(browser, site, "/gifts")

    owner_client.patch(f"/api/sites/{site.id}/gift-items/{item.id}", {"title": "Rede para a varanda"})

    assert "Rede para a varanda" in open_page(browser, site, "/gifts").text


def test_a_fully_taken_item_shows_given_and_no_link(browser, site, item):
    give_gift(item, shares_bought=10)

    page = read_page(browser, site)

    assert "Presenteado" in page
    assert f"/gifts/{item.id}" not in page


def test_the_public_document_names_no_giver(anonymous_client, site, item):
    give_gift(item, note="Boa viagem!")

    document = anonymous_client.get(f"/api/guest/sites/{site.slug}").text

    assert [secret for secret in ("Davi", "Boa viagem", "received_cents") if secret in document] == []


def test_a_chilean_price_has_no_decimals(browser):
    site = SiteFactory(published=True, country_code="CL", currency_code="CLP", locale="es")
    GiftItemFactory(site=site, unit_price_cents=25990, shares=1)

    assert ">$25.990<" in read_page(browser, site)


def test_the_list_filters_by_category(browser, site, item):
    GiftItemFactory(site=site, title="Jogo de panelas", category="kitchen")

    page = read_page(browser, site, "/gifts?category=kitchen")

    assert ("Jogo de panelas" in page, item.title in page) == (True, False)


def test_the_list_sorts_by_price(browser, site, item):
    GiftItemFactory(site=site, title="Jogo de panelas", unit_price_cents=100)

    page = read_page(browser, site, "/gifts?sort=price")

    assert page.index("Jogo de panelas") < page.index(item.title)


def test_a_card_checkout_forwards_to_the_gateway(browser, site, item):
    response = open_page(browser, site, submit_checkout(browser, item)["Location"])

    assert response["Refresh"] == f"0; url={get_pay_path(GiftPayment.objects.get())}"


def test_a_pix_checkout_shows_the_qr_code_and_the_amount(browser, site, item):
    page = read_page(browser, site, submit_checkout(browser, item, payment_method="bank_transfer")["Location"])

    assert 'class="pix-qr" src="data:image/svg+xml' in page
    assert "5406600.00" in page


@pytest.mark.django_db(transaction=True)
def test_a_form_submitted_twice_makes_one_payment(browser, item):
    idempotency_key = read_idempotency_key(browser, item)

    responses = run_concurrently(
        *(partial(submit_checkout, Client(), item, idempotency_key=idempotency_key) for _ in range(2))
    )

    expected_location = f"{get_payment_path(GiftPayment.objects.get())}&forward=1"
    assert [response["Location"] for response in responses] == [expected_location] * 2


def test_two_guests_who_type_the_same_form_make_two_payments(browser, item):
    for _ in range(2):
        submit_checkout(browser, item, idempotency_key=read_idempotency_key(browser, item))

    assert GiftPayment.objects.count() == 2


def test_a_form_edited_after_its_submission_makes_another_payment(browser, item):
    idempotency_key = read_idempotency_key(browser, item)
    submit_checkout(browser, item, idempotency_key=idempotency_key, shares_bought="1")

    submit_checkout(browser, item, idempotency_key=idempotency_key, shares_bought="2")

    assert sorted(GiftPayment.objects.values_list("shares_bought", flat=True)) == [1, 2]


def test_an_invalid_form_keeps_what_was_typed(browser, item):
    response = submit_checkout(browser, item, giver_name="")

    assert response.status_code == 400
    assert "Boa viagem!</textarea>" in response.text


def test_a_changed_price_is_shown_before_any_payment(browser, item):
    response = submit_checkout(browser, item, expected_unit_price_cents="15000")

    assert "O casal mudou o preço para R$\xa0200." in response.text
    assert not GiftPayment.objects.exists()


def test_a_gift_given_meanwhile_says_so(browser, item):
    give_gift(item, shares_bought=10)

    assert "Alguém chegou antes" in submit_checkout(browser, item).text


def test_a_pending_deletion_closes_the_checkout_page(browser, site, item):
    update_instance(site, {"purge_at": timezone.now() + timedelta(days=30)})

    assert "Lista fechada" in read_page(browser, site, f"/gifts/{item.id}")


def test_retry_prefills_the_form(browser, site, item):
    payment = start_payment(item, shares_bought=3, note="Boa viagem!")
    send_callback(payment, "failed")

    page = read_page(browser, site, f"/gifts/payments/{payment.id}/retry?token={payment.token}")

    assert all(text in page for text in ('value="3" selected', 'value="Davi Rocha"', "Boa viagem!</textarea>"))


def test_an_expired_payment_does_not_open_the_gateway(browser, site, item):
    payment = start_payment(item)
    update_instance(payment, {"expires_at": timezone.now()})

    assert open_page(browser, site, get_pay_path(payment))["Location"].endswith(get_payment_path(payment))


def test_returning_from_the_gateway_changes_no_state(browser, site, item):
    payment = start_payment(item)

    open_page(browser, site, f"{get_payment_path(payment)}&status=paid")

    assert reload_row(payment).status == "created"


def test_a_payment_page_needs_the_token(browser, site, item):
    assert open_page(browser, site, f"/gifts/payments/{start_payment(item).id}").status_code == 404


def test_a_payment_page_opens_only_on_its_own_site(browser, item):
    assert open_page(browser, SiteFactory(published=True), get_payment_path(start_payment(item))).status_code == 404


def test_markup_in_the_givers_name_stays_text(browser, site, item):
    payment = give_gift(item, giver_name="<b>{{ Davi }}</b>")

    assert "Que carinho, &lt;b&gt;{{ Davi }}&lt;/b&gt;!" in read_page(browser, site, get_payment_path(payment))
