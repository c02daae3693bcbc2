from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import UserView
from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from sites import selectors, serializers
from sites.access import SiteEditorView, SiteOwnerView
from sites.models import Site
from sites.serializers import SiteInputSerializer, SiteSerializer
from sites.services.sites import choose_layout, create_site, publish_site, unpublish_site, update_site


class SiteListView(UserView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(SiteSerializer))
    def get(self, request: Request) -> Response:
        sites = selectors.list_owned_sites(user=self.user).order_by("created_at")
        return build_page_response(request, sites, SiteSerializer)

    @extend_schema(request=SiteInputSerializer, responses={201: SiteSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        site = create_site(owner=self.user, fields=validate_input(SiteInputSerializer, request.data))
        return Response(SiteSerializer(site).data, status=201)


class SlugAvailabilityView(UserView):
    @extend_schema(parameters=[serializers.SlugQuerySerializer], responses=serializers.SlugAvailabilitySerializer)
    def get(self, request: Request) -> Response:
        slug = validate_input(serializers.SlugQuerySerializer, request.query_params)["slug"]
        site_id = selectors.list_owned_sites(user=self.user).values_list("id", flat=True).first()
        reason = selectors.find_slug_error(slug=slug, site_id=site_id)
        return Response({"available": reason is None, "reason": reason})


class SiteView(SiteOwnerView):
    def list_allowed_sites(self) -> QuerySet[Site]:
        """Staff with the grant may read the site, but its names, date and slug stay with the owners."""
        if self.request.method == "GET":
            return selectors.list_editable_sites(user=self.user)
        return super().list_allowed_sites()

    @extend_schema(responses=SiteSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        return Response(SiteSerializer(self.site).data)

    @extend_schema(request=SiteInputSerializer, responses=SiteSerializer)
    def patch(self, request: Request, site_id: UUID) -> Response:
        changes = validate_input(SiteInputSerializer, request.data, partial=True)
        return Response(SiteSerializer(update_site(site=self.site, actor=self.user, changes=changes)).data)


class SiteLayoutView(SiteEditorView):
    @extend_schema(request=serializers.LayoutChoiceSerializer, responses=SiteSerializer)
    def put(self, request: Request, site_id: UUID) -> Response:
        fields = validate_input(serializers.LayoutChoiceSerializer, request.data)
        return Response(SiteSerializer(choose_layout(site=self.site, actor=self.user, **fields)).data)


class SitePublishView(SiteOwnerView):
    @extend_schema(request=None, responses=SiteSerializer)
    def post(self, request: Request, site_id: UUID) -> Response:
        return Response(SiteSerializer(publish_site(site=self.site, actor=self.user)).data)


class SiteUnpublishView(SiteOwnerView):
    @extend_schema(request=None, responses=SiteSerializer)
    def post(self, request: Request, site_id: UUID) -> Response:
        return Response(SiteSerializer(unpublish_site(site=self.site, actor=self.user)).data)
