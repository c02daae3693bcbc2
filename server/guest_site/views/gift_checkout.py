"""The checkout form."""

import secrets
from typing import Any
from uuid import UUID

from django.http import HttpResponse, HttpResponseRedirect

from core.errors import DomainError
from core.hashing import hash_values
from core.idempotency import claim_idempotency_key
from core.rate_limits import get_client_address
from guest_site.pages import SitePageView
from guest_site.requests import SiteRequest
from guest_site.selectors import get_public_document
from payments.links import get_payment_path
from payments.selectors import get_transfer_instructions
from payments.serializers.givers import MAX_GIVER_NAME_LENGTH, MAX_NOTE_LENGTH, CheckoutSerializer
from payments.services.checkout import create_payment
from sites.selectors import format_site_money

FIELD_ERROR_KEYS = {
    "shares_bought": "checkout.errors.not_enough_shares",
    "giver_name": "checkout.errors.giverName",
    "note": "checkout.errors.note",
    "giver_email": "checkout.errors.giverEmail",
    "payment_method": "checkout.errors.payment_method_unavailable",
}


class CheckoutPageView(SitePageView):
    def get_section(self) -> dict[str, Any]:
        return get_public_document(self.request.site_state)["sections"]["gifts"] or {"items": []}

    def find_item(self, item_id: UUID | None) -> dict[str, Any] | None:
        return next((item for item in self.get_section()["items"] if item["id"] == str(item_id)), None)

    def render_gift_notice(self, text_key: str, *, icon: str, status: int) -> HttpResponse:
        context = {"icon": icon, "title_key": f"{text_key}.title", "body_key": f"{text_key}.body"}
        return self.render("guest_site/gifts/unavailable.html", context, status=status)

    def render_checkout(
        self, item_id: UUID | None, values: dict[str, Any], errors: dict[str, str], *, status: int = 200
    ) -> HttpResponse:
        """Render the form for `item_id`, or the reason why it cannot be given. `errors` holds text keys."""
        section, item = self.get_section(), self.find_item(item_id)
        if item is None:
            return self.render_gift_notice("checkout.notFound", icon="search", status=404)
        if not section["is_checkout_open"]:
            return self.render_notice("checkout.closed", icon="clock", status=status)
        if item["available_share_count"] == 0:
            return self.render_gift_notice("checkout.given", icon="heart", status=status)

        site = self.get_site()
        context = {
            "section": section,
            "item": item,
            "share_options": [
                (share_count, format_site_money(site, share_count * item["unit_price_cents"]))
                for share_count in range(1, item["available_share_count"] + 1)
            ],
            "values": {"payment_method": section["payment_methods"][0], **values},
            "errors": errors,
            # This page is never cached, so no two guests get the same key.
            "idempotency_key": secrets.token_urlsafe(16),
            "max_lengths": {"giver_name": MAX_GIVER_NAME_LENGTH, "note": MAX_NOTE_LENGTH},
        }
        return self.render("guest_site/gifts/checkout.html", context, status=status)


class CheckoutView(CheckoutPageView):
    def get(self, request: SiteRequest, item_id: UUID) -> HttpResponse:
        return self.render_checkout(item_id, {}, {})

    def post(self, request: SiteRequest, item_id: UUID) -> HttpResponse:
        values = {name: str(value).replace("\r\n", "\n") for name, value in request.POST.dict().items()}
        serializer = CheckoutSerializer(data={**values, "gift_item_id": item_id})
        if not serializer.is_valid():
            errors = {name: key for name, key in FIELD_ERROR_KEYS.items() if name in serializer.errors}
            return self.render_checkout(
                item_id, values, errors or {"form": "checkout.errors.price_changed"}, status=400
            )
        try:
            payment_path = self.create_payment_once(values.get("idempotency_key"), serializer.validated_data)
        except DomainError as error:
            errors = {"form": f"checkout.errors.{error.code}"}
            return self.render_checkout(item_id, values, errors, status=error.status_code)
        return HttpResponseRedirect(request.base_path + payment_path, status=303)

    def create_payment_once(self, idempotency_key: str | None, fields: dict[str, Any]) -> str:
        """Return the payment's path. An unpaid payment reserves nothing, so edited `fields` start another one."""
        if not idempotency_key:
            return self.start_payment(fields)
        with claim_idempotency_key(key_hash=hash_values("checkout", idempotency_key, fields)) as (record, is_new):
            if is_new:
                record.response_body = self.start_payment(fields)
        return str(record.response_body)

    def start_payment(self, fields: dict[str, Any]) -> str:
        payment = create_payment(site=self.get_site(), client_address=get_client_address(self.request), **fields)
        # The policy's form-action forbids a redirect to the gateway's origin, so the payment's page forwards instead.
        return get_payment_path(payment) + ("" if get_transfer_instructions(payment) else "&forward=1")
