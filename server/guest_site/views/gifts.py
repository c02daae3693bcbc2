"""The whole gift list, and the checkout form."""

from functools import lru_cache
from operator import itemgetter
from typing import Any
from uuid import UUID

from django.http import HttpResponse, HttpResponseRedirect

from core.errors import DomainError
from core.rate_limits import get_client_address
from guest_site.pages import SitePageView, build_site_context
from guest_site.rendering import RenderedPage, build_html_response, render_page
from guest_site.requests import SiteRequest
from guest_site.selectors import get_public_document
from guest_site.site_state import SiteState
from payments.links import get_payment_path
from payments.selectors import get_transfer_instructions
from payments.serializers.givers import MAX_GIVER_NAME_LENGTH, MAX_NOTE_LENGTH, CheckoutSerializer
from payments.services.checkout import create_payment
from sites.selectors import format_site_money

CACHED_LIST_COUNT = 32
FIELD_ERROR_KEYS = {
    "shares_bought": "checkout.errors.not_enough_shares",
    "giver_name": "checkout.errors.giverName",
    "note": "checkout.errors.note",
    "giver_email": "checkout.errors.giverEmail",
    "payment_method": "checkout.errors.payment_method_unavailable",
}


class GiftPageView(SitePageView):
    def get_section(self) -> dict[str, Any] | None:
        section: dict[str, Any] | None = get_public_document(self.request.site_state)["sections"]["gifts"]
        return section

    def render_gift_notice(self, text_key: str, *, icon: str, status: int) -> HttpResponse:
        context = {"icon": icon, "title_key": f"{text_key}.title", "body_key": f"{text_key}.body"}
        return self.render("guest_site/gifts/unavailable.html", context, status=status)

    def render_checkout(
        self, item_id: UUID | None, values: dict[str, Any], errors: dict[str, str], *, status: int = 200
    ) -> HttpResponse:
        """Render the form for `item_id`, or the reason why it cannot be given. `errors` holds text keys."""
        section = self.get_section()
        item = next((item for item in section["items"] if item["id"] == str(item_id)), None) if section else None
        if section is None or item is None:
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
            "max_lengths": {"giver_name": MAX_GIVER_NAME_LENGTH, "note": MAX_NOTE_LENGTH},
        }
        return self.render("guest_site/gifts/checkout.html", context, status=status)


class GiftListView(GiftPageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        section = self.get_section()
        if section is None:
            return self.render_not_found()

        is_listed_category = any(item["category"] == request.GET.get("category") for item in section["items"])
        category = request.GET["category"] if is_listed_category else ""
        page = get_gift_list_page(request.site_state, request.base_path, category, request.GET.get("sort") == "price")
        return build_html_response(request, page)


@lru_cache(maxsize=CACHED_LIST_COUNT)
def get_gift_list_page(state: SiteState, base_path: str, category: str, is_by_price: bool) -> RenderedPage:
    """An empty `category` selects every item."""
    section = get_public_document(state)["sections"]["gifts"]
    items = [item for item in section["items"] if category in ("", item["category"])]
    context = {
        **build_site_context(state, base_path),
        "section": section,
        "items": sorted(items, key=itemgetter("unit_price_cents")) if is_by_price else items,
        "categories": list(dict.fromkeys(item["category"] for item in section["items"])),
        "selected_category": category,
        "is_by_price": is_by_price,
    }
    return render_page("guest_site/gifts/list.html", context)


class CheckoutView(GiftPageView):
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
            payment = create_payment(
                site=self.get_site(), client_address=get_client_address(request), **serializer.validated_data
            )
        except DomainError as error:
            errors = {"form": f"checkout.errors.{error.code}"}
            return self.render_checkout(item_id, values, errors, status=error.status_code)

        # The policy's form-action forbids a redirect to the gateway's origin, so the payment's page forwards instead.
        forward_parameter = "" if get_transfer_instructions(payment) else "&forward=1"
        return HttpResponseRedirect(f"{request.base_path}{get_payment_path(payment)}{forward_parameter}", status=303)
