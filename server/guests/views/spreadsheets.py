from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from core.formatting import get_regional_locale
from core.parsers import DepthLimitedJSONParser
from core.serializers import validate_input
from core.spreadsheets import CONTENT_TYPES, build_spreadsheet_response
from core.translations import translate
from guests.exports import build_caterer_rows, build_guest_rows
from guests.importing.tables import MAX_FILE_SIZE, read_file, read_pasted_text, require_size_within_limit
from guests.selectors import list_guests
from guests.serializers.spreadsheets import ExportQuerySerializer, ImportInputSerializer, ImportResultSerializer
from guests.services.imports import import_guests
from sites.access import SiteOwnerView

MAX_REQUEST_SIZE = MAX_FILE_SIZE + 64 * 1024
ROW_BUILDERS = {"guests": build_guest_rows, "caterer": build_caterer_rows}


class GuestImportView(SiteOwnerView):
    parser_classes = [MultiPartParser, DepthLimitedJSONParser]

    @extend_schema(request=ImportInputSerializer, responses=ImportResultSerializer)
    def post(self, request: Request, site_id: UUID) -> Response:
        require_size_within_limit(int(request.META.get("CONTENT_LENGTH") or 0), MAX_REQUEST_SIZE)
        fields = validate_input(ImportInputSerializer, request.data)
        if "file" in fields:
            require_size_within_limit(fields["file"].size)
            table = read_file(fields["file"].read(), fields.get("sheet_index"))
        else:
            table = read_pasted_text(fields["text"])
        result = import_guests(
            site=self.site,
            table=table,
            dry_run=fields["dry_run"],
            column_fields=fields.get("column_fields"),
            has_header=fields["has_header"],
        )
        return Response(ImportResultSerializer(result).data)


class GuestExportView(SiteOwnerView):
    @extend_schema(
        parameters=[ExportQuerySerializer],
        responses={(200, content_type): OpenApiTypes.BINARY for content_type in CONTENT_TYPES.values()},
    )
    def get(self, request: Request, site_id: UUID) -> HttpResponse:
        query = validate_input(ExportQuerySerializer, request.query_params)
        file_name = translate(self.site.locale, f"guest_export.file_names.{query['kind']}")
        return build_spreadsheet_response(
            rows=ROW_BUILDERS[query["kind"]](list_guests(site=self.site), self.site.locale),
            file_stem=f"{file_name}-{self.site.slug}",
            file_format=query["file_format"],
            locale=get_regional_locale(self.site.locale, self.site.country_code),
        )
