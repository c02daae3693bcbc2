from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from billing.serializers import EntitlementSerializer, PurchaseInputSerializer
from billing.services import record_purchase
from core.serializers import validate_input
from sites.access import SiteOwnerView


class PurchaseListView(SiteOwnerView):
    @extend_schema(request=PurchaseInputSerializer, responses=EntitlementSerializer)
    def post(self, request: Request, site_id: UUID) -> Response:
        """Submit a new or restored store purchase. `store_tx_id` makes it safe to repeat."""
        fields = validate_input(PurchaseInputSerializer, request.data)
        return Response(EntitlementSerializer(record_purchase(site=self.site, buyer=self.user, **fields)).data)
