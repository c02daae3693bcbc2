from functools import lru_cache

from django.http import HttpResponse
from django.template.loader import render_to_string
from django.utils.html import escape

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
# PostgreSQL stores no NUL character, so user text cannot hold these either.
NAME_PLACEHOLDER = "\0name"
PATH_PLACEHOLDER = "\0path"


def serve_home_page(request: SiteRequest) -> HttpResponse:
    page = get_home_page(request.site_state, request.base_path, is_personal=False)
    return build_html_response(request, page, cache_control="no-cache")


class HomeView(SitePageView):
    def get(self, request: SiteRequest) -> HttpResponse:
        return serve_home_page(request)


class PersonalHomeView(RsvpPageView):
    """The home page behind a personal link. No cache holds a guest's name or token."""

    def get(self, request: SiteRequest, token: str) -> HttpResponse:
        guest = find_invitation(request.site_state, token)
        if guest is None:
            return self.render_lookup(404, alert_key="rsvp.errors.link_invalid")

        state, base_path = request.site_state, request.base_path
        page = get_home_page(state, base_path, is_personal=True)
        body = page.body
        slots = get_personal_slots(state, base_path, guest["rsvp"], guest["seats"], guest["seats_confirmed"])
        for marker, html in slots.items():
            html = html.replace(PATH_PLACEHOLDER, escape(self.get_form_path(token)))
            body = body.replace(marker, html.replace(NAME_PLACEHOLDER, escape(guest["name"])).encode())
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


@lru_cache(maxsize=8 * CACHED_SITE_COUNT)
def get_personal_slots(
    state: SiteState, base_path: str, rsvp: str, seats: int, seats_confirmed: int
) -> dict[bytes, str]:
    """Return the HTML of each slot for any guest with this answer, with placeholders for the name and the form path."""
    guest = {"name": NAME_PLACEHOLDER, "rsvp": rsvp, "seats": seats, "seats_confirmed": seats_confirmed}
    context = {**build_site_context(state, base_path), "guest": guest, "form_path": PATH_PLACEHOLDER}
    return {marker: render_to_string(template_name, context) for marker, template_name in PERSONAL_SLOTS.items()}
