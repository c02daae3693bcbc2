from django.http import HttpRequest

from guest_site.site_state import SiteState


class SiteRequest(HttpRequest):
    """The attributes that HostMiddleware adds to a request for a wedding site."""

    site_state: SiteState
    # "" on the site's own host, "/s/<slug>" on the API's host. Every link to a page of the site starts with it.
    base_path: str
