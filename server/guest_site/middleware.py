"""Selects the API or a wedding site from the request's host and path."""

import logging
import re
from collections.abc import Callable
from typing import cast

from django.conf import settings
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.http.request import split_domain_port

from guest_site.requests import SiteRequest
from guest_site.site_state import SiteState, find_state_by_domain, find_state_by_slug
from guest_site.status_pages import render_service_page, render_unavailable_page
from guest_site.views.home import serve_home_page
from sites.links import PREVIEW_LIFETIME, get_subdomain_url, is_preview_token_valid
from sites.models import Site

logger = logging.getLogger(__name__)

SITE_PATH_PATTERN = re.compile(r"(?P<base_path>/s/(?P<slug>[A-Za-z0-9-]+))(?P<route>/.*)?")
SITE_URLCONF = "guest_site.site_urls"
# The root URL configuration serves these on a site's host too.
ASSET_PATH_PREFIXES = ("/layout-assets/", "/card-images/")
PREVIEW_PARAMETER = "preview"


class HostMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        hostname, _ = split_domain_port(request.get_host())
        try:
            if hostname == settings.PUBLIC_HOSTNAME or hostname in settings.EXTRA_API_HOSTNAMES:
                return self.serve_api_host(request)
            return self.serve_site_host(request, hostname)
        except (OperationalError, InterfaceError) as error:
            logger.error("The database is unavailable: %s", type(error).__name__)
            return render_unavailable_page(request, status=503)

    def serve_api_host(self, request: HttpRequest) -> HttpResponse:
        match = SITE_PATH_PATTERN.fullmatch(request.path_info)
        if match is None:
            return self.get_response(request)

        state = find_state_by_slug(match["slug"].lower())
        if state is None:
            return render_service_page(request, "siteNotFound")
        if state.slug != match["slug"]:
            return HttpResponseRedirect(
                f"/s/{state.slug}{request.get_full_path().removeprefix(match['base_path'])}", preserve_request=True
            )
        request.path_info = match["route"] or "/"
        return self.serve_site(request, state, match["base_path"])

    def serve_site_host(self, request: HttpRequest, hostname: str) -> HttpResponse:
        subdomain, _, parent_domain = hostname.partition(".")
        is_subdomain = parent_domain == settings.PUBLIC_HOSTNAME
        state = find_state_by_slug(subdomain) if is_subdomain else find_state_by_domain(hostname)
        if state is None:
            return render_service_page(request, "siteNotFound")
        if is_subdomain and state.slug != subdomain:
            # A temporary redirect, because the couple can return to the former slug.
            site_url = get_subdomain_url(Site(slug=state.slug))
            return HttpResponseRedirect(site_url + request.get_full_path(), preserve_request=True)
        if request.path_info.startswith(ASSET_PATH_PREFIXES):
            return self.get_response(request)
        return self.serve_site(request, state, "")

    def serve_site(self, request: HttpRequest, state: SiteState, base_path: str) -> HttpResponse:
        site_request = cast(SiteRequest, request)
        site_request.site_state = state
        site_request.base_path = base_path
        site_request.urlconf = SITE_URLCONF
        if not state.is_published:
            return self.serve_draft(site_request)
        # The most frequent request needs no URL resolution and no later middleware, which cost a sixth of its time.
        if request.method == "GET" and request.path_info == "/":
            return serve_home_page(site_request)
        return self.get_response(request)

    def serve_draft(self, request: SiteRequest) -> HttpResponse:
        """Show a draft, read-only, to the holder of its preview link. A cookie carries the token between pages."""
        token = request.GET.get(PREVIEW_PARAMETER) or request.COOKIES.get(PREVIEW_PARAMETER, "")
        if not is_preview_token_valid(Site(id=request.site_state.site_id), token):
            return render_service_page(request, "notPublished")
        if request.method not in ("GET", "HEAD"):
            return render_service_page(request, "previewIsReadOnly", status=403)

        response = self.get_response(request)
        response["Cache-Control"] = "no-store"
        response.set_cookie(
            PREVIEW_PARAMETER,
            token,
            max_age=PREVIEW_LIFETIME,
            path=request.base_path or "/",
            secure=request.is_secure(),
            httponly=True,
            samesite="Lax",
        )
        return response
