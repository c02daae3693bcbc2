from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.errors import NotFoundError
from core.views import PublicView
from guest_site.selectors import get_public_document
from guest_site.serializers import PublicSiteSerializer
from guest_site.site_state import find_state_by_domain, find_state_by_slug


class PublicSiteView(PublicView):
    @extend_schema(responses=PublicSiteSerializer)
    def get(self, request: Request, slug: str) -> Response:
        """Read a published site by its current or former slug, its subdomain's host or its active custom domain."""
        address = slug.lower().removesuffix(f".{settings.PUBLIC_HOSTNAME}")
        state = find_state_by_domain(address) if "." in address else find_state_by_slug(address)
        if state is None:
            raise NotFoundError("site_not_found", "slug matches no site.")
        if not state.is_published:
            raise NotFoundError("site_not_published", "The site is a draft.")
        return Response(get_public_document(state))
