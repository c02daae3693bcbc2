"""What every page of a wedding site has in common."""

from collections.abc import Callable, Sequence
from functools import cache
from typing import Any

from django.http import HttpResponse, HttpResponseBase
from django.views import View
from django.views.decorators.csrf import csrf_exempt

from guest_site.rendering import build_html_response, render_page
from guest_site.requests import SiteRequest
from guest_site.sections.registry import SECTIONS
from guest_site.selectors import get_public_document
from guest_site.site_state import SiteState
from layouts.css import build_theme_css
from layouts.registry import LAYOUTS
from sites.models import Site


class SitePageView(View):
    """Base for the routes in site_urls.py. HostMiddleware has resolved the site, and refuses writes to a draft."""

    request: SiteRequest

    @classmethod
    def as_view(cls, **initkwargs: Any) -> Callable[..., HttpResponseBase]:
        """Guests have no session, so a forged request has no authority that its sender lacks."""
        return csrf_exempt(super().as_view(**initkwargs))

    def get_site(self) -> Site:
        return Site.objects.get(id=self.request.site_state.site_id)

    def render(
        self, template_name: str, context: dict[str, Any], *, status: int = 200, form_origins: Sequence[str] = ()
    ) -> HttpResponse:
        site_context = build_site_context(self.request.site_state, self.request.base_path)
        page = render_page(template_name, {**site_context, **context}, form_origins)
        return build_html_response(self.request, page, status=status)

    def render_notice(self, text_key: str, *, icon: str, status: int = 200) -> HttpResponse:
        """Render a page with the texts `<text_key>.title` and `<text_key>.body`, and a link to the home page."""
        context = {"icon": icon, "title_key": f"{text_key}.title", "body_key": f"{text_key}.body"}
        return self.render("guest_site/notice_page.html", context, status=status)

    def render_not_found(self) -> HttpResponse:
        return self.render_notice("site.pageNotFound", icon="search", status=404)


def build_site_context(state: SiteState, base_path: str) -> dict[str, Any]:
    document = get_public_document(state)
    visible_sections = [
        (section, document["sections"][section.name])
        for section in SECTIONS
        if document["sections"][section.name] is not None
    ]
    return {
        "site": document,
        "locale": document["locale"],
        "couple_names": document["couple_names"],
        "theme_css": get_theme_css(document["presentation"]["layout_id"]),
        "base_path": base_path,
        "home_path": base_path or "/",
        "is_draft": not state.is_published,
        "page_sections": [entry for entry in visible_sections if not entry[0].is_floating],
        "floating_sections": [entry for entry in visible_sections if entry[0].is_floating],
        "visible_sections": visible_sections,
    }


@cache
def get_theme_css(layout_id: str) -> str:
    return build_theme_css(LAYOUTS[layout_id])
