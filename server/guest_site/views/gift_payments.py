"""The pages of one payment, open to the holder of its token. None of them changes its state."""

from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

import segno
from django.http import HttpRequest, HttpResponse, HttpResponseBase, HttpResponseRedirect, JsonResponse

from core.errors import NotFoundError
from core.formatting import format_local_time, format_long_date, get_regional_locale
from guest_site.requests import SiteRequest
from guest_site.views.gift_checkout import CheckoutPageView
from payments.links import get_pay_path, get_payment_path
from payments.models import CheckoutState, GiftPayment
from payments.selectors import get_giver_payment, get_transfer_instructions, has_checkout_page
from payments.services.checkout import start_gateway_checkout
from sites.selectors import format_site_money

STATE_ICONS = {
    CheckoutState.WAITING: "clock",
    CheckoutState.EXPIRED: "clock",
    CheckoutState.PAID: "heart",
    CheckoutState.FAILED: "alert",
    CheckoutState.REFUNDED: "undo",
}


class PaymentPageView(CheckoutPageView):
    payment: GiftPayment

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: UUID) -> HttpResponseBase:
        try:
            self.payment = get_giver_payment(payment_id=kwargs["payment_id"], token=request.GET.get("token", ""))
        except NotFoundError:
            return self.render_not_found()
        if self.payment.site_id != self.request.site_state.site_id:
            return self.render_not_found()
        return super().dispatch(request)


class PaymentView(PaymentPageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        payment, site = self.payment, self.get_site()
        locale = get_regional_locale(site.locale, site.country_code)
        instructions = get_transfer_instructions(payment)
        pay_path = request.base_path + get_pay_path(payment) if has_checkout_page(payment) else ""
        context = {
            "payment": payment,
            "item": self.find_item(payment.gift_item_id),
            "state": payment.checkout_state.value,
            "icon": STATE_ICONS[payment.checkout_state],
            "amount_text": format_site_money(site, payment.amount_cents),
            "deadline_text": format_local_time(payment.expires_at, site.time_zone, locale),
            "paid_date_text": payment.paid_at
            and format_long_date(payment.paid_at.astimezone(ZoneInfo(site.time_zone)).date(), locale),
            "instructions": instructions,
            "pix_qr_url": instructions and instructions.pix_code and build_qr_url(instructions.pix_code),
            "payment_path": request.base_path + get_payment_path(payment),
            "pay_path": pay_path,
        }
        response = self.render("guest_site/gifts/payment.html", context)
        if pay_path and "forward" in request.GET:
            response["Refresh"] = f"0; url={pay_path}"
        return response


class PaymentStateView(PaymentPageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        return JsonResponse({"checkout_state": self.payment.checkout_state}, headers={"Cache-Control": "no-store"})


class PayView(PaymentPageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        return_url = request.build_absolute_uri(request.base_path + get_payment_path(self.payment))
        checkout_url = start_gateway_checkout(payment=self.payment, return_url=return_url)
        return HttpResponseRedirect(checkout_url, headers={"Cache-Control": "no-store"})


class RetryView(PaymentPageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        payment = self.payment
        values = {
            "shares_bought": str(payment.shares_bought),
            "giver_name": payment.giver_name,
            "giver_email": payment.giver_email,
            "note": payment.note,
            "payment_method": payment.payment_method,
        }
        return self.render_checkout(payment.gift_item_id, values, {})


def build_qr_url(content: str) -> str:
    return segno.make_qr(content, error="m").svg_data_uri(light="#fff", border=4, omitsize=True)
