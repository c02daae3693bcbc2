from uuid import UUID

from django.core.files.storage import default_storage
from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import UserView
from accounts.serializers import UserSerializer
from core.serializers import validate_input
from core.views import PublicView
from privacy.legal_texts import build_legal_text
from privacy.selectors import list_available_exports
from privacy.serializers import LatestExportSerializer, LegalTextQuerySerializer, LegalTextSerializer
from privacy.services.deletion import cancel_deletion, request_deletion, take_over_site
from privacy.services.exports import request_export
from sites.access import SiteOwnerView
from sites.serializers import SiteSerializer


class LegalTextView(PublicView):
    @extend_schema(parameters=[LegalTextQuerySerializer], responses=LegalTextSerializer)
    def get(self, request: Request) -> Response:
        legal_text = build_legal_text(**validate_input(LegalTextQuerySerializer, request.query_params))
        return Response(LegalTextSerializer(legal_text).data)


class DataExportView(UserView):
    @extend_schema(responses=LatestExportSerializer)
    def get(self, request: Request) -> Response:
        export = list_available_exports().filter(user=self.user).order_by("created_at").last()
        return Response(LatestExportSerializer({"export": export}).data)

    @extend_schema(request=None, responses={202: LatestExportSerializer})
    def post(self, request: Request) -> Response:
        return Response(LatestExportSerializer({"export": request_export(user=self.user)}).data, status=202)


class DataExportDownloadView(PublicView):
    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    def get(self, request: Request, token: str) -> FileResponse:
        """The token is the credential, so that the link in the e-mail opens in any browser."""
        export = get_object_or_404(list_available_exports().exclude(size_bytes=None), token=token)
        return FileResponse(
            default_storage.open(export.file_name),
            as_attachment=True,
            filename=f"convidalia-{export.created_at:%Y-%m-%d}.zip",
            headers={"Cache-Control": "no-store"},
        )


class AccountDeletionView(UserView):
    @extend_schema(request=None, responses=UserSerializer)
    def put(self, request: Request) -> Response:
        return Response(UserSerializer(request_deletion(user=self.user)).data)

    @extend_schema(responses={200: UserSerializer})
    def delete(self, request: Request) -> Response:
        """Cancel the pending deletion."""
        return Response(UserSerializer(cancel_deletion(user=self.user)).data)


class SiteTakeoverView(SiteOwnerView):
    @extend_schema(request=None, responses=SiteSerializer)
    def post(self, request: Request, site_id: UUID) -> Response:
        return Response(SiteSerializer(take_over_site(site=self.site, user=self.user)).data)
