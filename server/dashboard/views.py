from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from dashboard.selectors import get_site_summary
from dashboard.serializers import DashboardSerializer
from sites.access import SiteOwnerView


class SiteSummaryView(SiteOwnerView):
    @extend_schema(responses=DashboardSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        return Response(DashboardSerializer(get_site_summary(site=self.site)).data)
