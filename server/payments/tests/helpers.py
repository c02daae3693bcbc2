import json

from django.conf import settings

from core.tests.clients import ApiClient
from gifts.tests.factories import GiftItemFactory
from payments.gateways.signed_json import sign_body
from payments.models import GiftPayment


def post_checkout(item, headers=None, **fields):
    body = {
        "slug": item.site.slug,
        "gift_item_id": item.id,
        "shares_bought": 1,
        "giver_name": "Davi Rocha",
        "payment_method": "card",
        **fields,
    }
    return ApiClient().post("/api/guest/payments", body, headers=headers)


def start_payment(item, **fields):
    return GiftPayment.objects.get(id=post_checkout(item, **fields).json()["id"])


def build_event_body(payment, status, **fields):
    event = {
        "status": status,
        "reference": payment.reference,
        "transaction_id": f"tx-{payment.reference}",
        "amount_cents": payment.amount_cents,
        "currency_code": payment.currency_code,
        **fields,
    }
    return json.dumps(event).encode()


def post_callback_body(payment_method, body, signature):
    path = f"/api/payment-callbacks/{payment_method}"
    return ApiClient().post(path, body, content_type="application/json", headers={"X-Signature": signature})


def send_callback(payment, status="paid", **fields):
    body = build_event_body(payment, status, **fields)
    return post_callback_body(payment.payment_method, body, sign_body(body, settings.BANK_TRANSFER_CALLBACK_SECRET))


def give_gift(item, **fields):
    payment = start_payment(item, **fields)
    send_callback(payment)
    return reload_row(payment)


def give_amount(site, amount_cents, **fields):
    return give_gift(GiftItemFactory(site=site, unit_price_cents=amount_cents), **fields)


def reload_row(row):
    return type(row).objects.get(pk=row.pk)


def read_balance(client, site):
    return client.get(f"/api/sites/{site.id}/balance").json()


def post_refund(client, payment):
    return client.post(f"/api/sites/{payment.site_id}/received-gifts/{payment.id}/refund")


def post_refund_completion(client, payment):
    return client.post(f"/api/finance/refunds/{reload_row(payment).refund.id}/complete")
