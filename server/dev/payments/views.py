import json
from uuid import UUID, uuid4

from django.conf import settings
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404, render
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from notifications.live_updates import Topic
from payments.gateways.signed_json import SIGNATURE_HEADER, sign_body
from payments.models import GiftPayment
from payments.services.callbacks import handle_callback
from payments.services.notices import format_staff_money
from payouts.models import BankAccount
from sites.services.editing import notify_owners


@csrf_exempt
def serve_sandbox_page(request: HttpRequest, payment_id: UUID) -> HttpResponse:
    payment = get_object_or_404(GiftPayment, id=payment_id, token=request.GET.get("token"))
    return_url = request.GET.get("return_url", "/")
    if not payment.is_payable:
        return HttpResponseRedirect(return_url)
    if request.method == "POST":
        send_callback(payment, "paid" if request.POST.get("status") == "paid" else "failed")
        return HttpResponseRedirect(return_url)
    context = {"payment": payment, "amount_text": format_staff_money(payment.amount_cents, payment.currency_code)}
    return render(request, "dev/sandbox_payment.html", context)


def send_callback(payment: GiftPayment, status: str) -> None:
    event = {
        "status": status,
        "reference": payment.reference,
        "transaction_id": uuid4().hex,
        "amount_cents": payment.amount_cents,
        "currency_code": payment.currency_code,
    }
    body = json.dumps(event).encode()
    headers = {SIGNATURE_HEADER: sign_body(body, settings.BANK_TRANSFER_CALLBACK_SECRET)}
    handle_callback(payment_method=payment.payment_method, body=body, headers=headers)


@csrf_exempt
@require_POST
def expire_payment(request: HttpRequest, payment_id: UUID) -> HttpResponse:
    GiftPayment.objects.filter(id=payment_id).update(expires_at=timezone.now())
    return HttpResponse(status=204)


@csrf_exempt
@require_POST
def end_payout_hold(request: HttpRequest, site_id: UUID) -> HttpResponse:
    BankAccount.objects.filter(site_id=site_id).update(hold_until=timezone.now())
    notify_owners(site_id=site_id, topic=Topic.PAYOUTS)
    return HttpResponse(status=204)
