from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.idempotency import idempotent
from core.rate_limits import get_client_address
from core.serializers import validate_input
from core.views import PublicView
from payments.selectors import get_giver_payment
from payments.serializers.givers import GiverPaymentSerializer, PaymentInputSerializer, PaymentTokenSerializer
from payments.services.checkout import create_payment
from sites.selectors import get_published_site


class GuestPaymentListView(PublicView):
    @extend_schema(request=PaymentInputSerializer, responses={201: GiverPaymentSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        fields = validate_input(PaymentInputSerializer, request.data)
        site = get_published_site(slug=fields.pop("slug"))
        payment = create_payment(site=site, client_address=get_client_address(request), **fields)
        return Response(GiverPaymentSerializer(payment, context={"request": request}).data, status=201)


class PaymentView(PublicView):
    @extend_schema(parameters=[PaymentTokenSerializer], responses=GiverPaymentSerializer)
    def get(self, request: Request, payment_id: UUID) -> Response:
        token = validate_input(PaymentTokenSerializer, request.query_params)["token"]
        payment = get_giver_payment(payment_id=payment_id, token=token)
        data = GiverPaymentSerializer(payment, context={"request": request}).data
        return Response(data, headers={"Cache-Control": "no-store"})
