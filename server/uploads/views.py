from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import UserView
from core.serializers import validate_input
from sites.selectors import list_editable_sites, list_owned_sites
from uploads.serializers import UploadedMediaSerializer, UploadInputSerializer
from uploads.services.storing import require_allowed_size, store_upload

MULTIPART_OVERHEAD_BYTES = 16 * 1024


class MediaView(UserView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=UploadInputSerializer, responses={201: UploadedMediaSerializer})
    def post(self, request: Request) -> Response:
        # Reading `request.data` receives the whole body, so the declared length is checked first.
        content_length = request.headers.get("Content-Length", "")
        if content_length.isdecimal():
            require_allowed_size(int(content_length) - MULTIPART_OVERHEAD_BYTES)

        fields = validate_input(UploadInputSerializer, request.data)
        if "site_id" in fields:
            site = get_object_or_404(list_editable_sites(user=self.user), id=fields["site_id"])
        else:
            site = get_object_or_404(list_owned_sites(user=self.user))
        media = store_upload(site=site, file=fields["file"], upload_id=fields.get("upload_id", ""))
        return Response(UploadedMediaSerializer(media, context={"request": request}).data, status=201)
