from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.views import APIView


class PublicView(APIView):
    """Base for routes that need no account."""

    authentication_classes = []
    permission_classes = [AllowAny]


@extend_schema(exclude=True)
class UnknownRouteView(PublicView):
    def initial(self, request: Request, *args: object, **kwargs: object) -> None:
        raise Http404
