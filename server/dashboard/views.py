from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from dashboard.selectors import get_site_summary
from dashboard.serializers import SiteSummarySerializer
from sites.access import SiteOwnerView


class SiteSummaryView(SiteOwnerView):
    @extend_schema(responses=SiteSummarySerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        return Response(SiteSummarySerializer(get_site_summary(site=self.site)).data)
