"""The whole gift list."""

from functools import lru_cache
from operator import itemgetter

from django.http import HttpResponse

from guest_site.pages import SitePageView, build_site_context
from guest_site.rendering import RenderedPage, build_html_response, render_page
from guest_site.requests import SiteRequest
from guest_site.selectors import get_public_document
from guest_site.site_state import SiteState

CACHED_LIST_COUNT = 32


class GiftListView(SitePageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        section = get_public_document(request.site_state)["sections"]["gifts"]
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
