from functools import lru_cache

from django.http import HttpResponse
from django.template.loader import render_to_string

from guest_site.hero import build_hero_content
from guest_site.pages import SitePageView, build_site_context
from guest_site.rendering import RenderedPage, build_html_response, render_page
from guest_site.requests import SiteRequest
from guest_site.selectors import CACHED_SITE_COUNT, find_invitation, get_public_document
from guest_site.site_state import SiteState
from guest_site.views.rsvp import RsvpPageView
from layouts.registry import LAYOUTS
from layouts.web import render_hero
from sites.models import Site

# Comments in the cached page, and the templates that replace them for one guest. User text cannot hold a comment.
PERSONAL_SLOTS = {
    b"<!--slot:greeting-->": "guest_site/rsvp/greeting.html",
    b"<!--slot:invitation-->": "guest_site/rsvp/invitation.html",
}


class HomeView(SitePageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        page = get_home_page(request.site_state, request.base_path, is_personal=False)
        return build_html_response(request, page, cache_control="no-cache")


class PersonalHomeView(RsvpPageView):
    """The home page behind a personal link. Only the parts that every guest shares are cached."""

    def get(self, request: SiteRequest, token: str) -> HttpResponse:
        guest = find_invitation(request.site_state, token)
        if guest is None:
            return self.render_lookup(404, alert_key="rsvp.errors.link_invalid")

        context = build_site_context(request.site_state, request.base_path)
        context |= {"guest": guest, "form_path": self.get_form_path(token)}
        page = get_home_page(request.site_state, request.base_path, is_personal=True)
        body = page.body
        for marker, template_name in PERSONAL_SLOTS.items():
            body = body.replace(marker, render_to_string(template_name, context).encode())
        return build_html_response(request, RenderedPage(body, page.security_policy))


class UnknownPageView(SitePageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        return self.render_not_found()

    post = get


@lru_cache(maxsize=2 * CACHED_SITE_COUNT)
def get_home_page(state: SiteState, base_path: str, *, is_personal: bool) -> RenderedPage:
    document = get_public_document(state)
    hero = render_hero(
        LAYOUTS[document["presentation"]["layout_id"]],
        build_hero_content(Site.objects.get(id=state.site_id)),
        cover=document["cover_photo"],
        action_url=f"#{document['hero_target']}",
    )
    context = {**build_site_context(state, base_path), "hero": hero, "is_personal": is_personal}
    return render_page("guest_site/home.html", context)
