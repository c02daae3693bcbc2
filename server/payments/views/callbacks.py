from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.views import PublicView
from payments.services.callbacks import handle_callback


# Each gateway defines its own body, so the route has no schema.
@extend_schema(exclude=True)
class PaymentCallbackView(PublicView):
    def post(self, request: Request, payment_method: str) -> Response:
        handle_callback(payment_method=payment_method, body=request.body, headers=request.headers)
        return Response(status=204)
