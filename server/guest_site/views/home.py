from functools import lru_cache

from django.http import HttpResponse

from guest_site.pages import SitePageView, build_site_context
from guest_site.rendering import RenderedPage, build_html_response, render_page
from guest_site.requests import SiteRequest
from guest_site.selectors import CACHED_SITE_COUNT
from guest_site.site_state import SiteState


class HomeView(SitePageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        page = get_home_page(request.site_state, request.base_path)
        return build_html_response(request, page, cache_control="no-cache")


class UnknownPageView(SitePageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        return self.render_not_found()

    post = get


@lru_cache(maxsize=CACHED_SITE_COUNT)
def get_home_page(state: SiteState, base_path: str) -> RenderedPage:
    return render_page("guest_site/home.html", {**build_site_context(state, base_path), "is_home": True})
