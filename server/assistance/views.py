from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from assistance.selectors import get_latest_setup_job, list_staff_actions
from assistance.serializers import AssistedSetupSerializer, SetupJobInputSerializer, StaffActionSerializer
from assistance.services import request_setup, revoke_setup
from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from sites.access import SiteOwnerView


class AssistedSetupView(SiteOwnerView):
    @extend_schema(responses=AssistedSetupSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        return Response(AssistedSetupSerializer({"job": get_latest_setup_job(site=self.site)}).data)

    @extend_schema(request=SetupJobInputSerializer, responses={201: AssistedSetupSerializer})
    @idempotent
    def post(self, request: Request, site_id: UUID) -> Response:
        job = request_setup(site=self.site, **validate_input(SetupJobInputSerializer, request.data))
        return Response(AssistedSetupSerializer({"job": job}).data, status=201)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, site_id: UUID) -> Response:
        revoke_setup(site=self.site)
        return Response(status=204)


class StaffActionListView(SiteOwnerView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(StaffActionSerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        return build_page_response(request, list_staff_actions(site=self.site), StaffActionSerializer)
