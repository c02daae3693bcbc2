from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.serializers import validate_input
from domains.serializers import DomainCheckSerializer, DomainInputSerializer, DomainSerializer
from domains.services import check_domain_now, remove_domain, request_domain
from sites.access import SiteOwnerView


class DomainView(SiteOwnerView):
    @extend_schema(responses=DomainSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        return Response(DomainSerializer(self.site).data)

    @extend_schema(request=DomainInputSerializer, responses=DomainSerializer)
    def put(self, request: Request, site_id: UUID) -> Response:
        site = request_domain(site=self.site, **validate_input(DomainInputSerializer, request.data))
        return Response(DomainSerializer(site).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, site_id: UUID) -> Response:
        remove_domain(site=self.site)
        return Response(status=204)


class DomainCheckView(SiteOwnerView):
    @extend_schema(request=None, responses=DomainCheckSerializer)
    def post(self, request: Request, site_id: UUID) -> Response:
        return Response({"missing_record_types": check_domain_now(site=self.site)})
