from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.formatting import get_regional_locale
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from core.spreadsheets import CONTENT_TYPES, build_spreadsheet_response
from core.translations import translate
from payments.export import build_export_rows
from payments.fees import get_fee_rate
from payments.selectors import list_payment_methods, list_received_gifts
from payments.serializers.owners import (
    FeeRateSerializer,
    GiftExportSerializer,
    ReceivedGiftSerializer,
    ThankedMarkSerializer,
)
from payments.services.received_gifts import mark_gift_thanked
from payments.services.refunds import request_refund
from sites.access import SiteEditorView, SiteOwnerView

EXPORT_RESPONSES = {(200, media_type.split(";")[0]): OpenApiTypes.BINARY for media_type in CONTENT_TYPES.values()}


class PaymentMethodListView(SiteEditorView):
    @extend_schema(responses=FeeRateSerializer(many=True))
    def get(self, request: Request, site_id: UUID) -> Response:
        fee_rates = [
            {"payment_method": payment_method, "fee_rate_basis_points": get_fee_rate(payment_method)}
            for payment_method in list_payment_methods(site=self.site)
        ]
        return Response(FeeRateSerializer(fee_rates, many=True).data)


class ReceivedGiftListView(SiteOwnerView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(ReceivedGiftSerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        return build_page_response(request, list_received_gifts(site=self.site), ReceivedGiftSerializer)


class ReceivedGiftExportView(SiteOwnerView):
    @extend_schema(parameters=[GiftExportSerializer], responses=EXPORT_RESPONSES)
    def get(self, request: Request, site_id: UUID) -> HttpResponse:
        return build_spreadsheet_response(
            rows=build_export_rows(site=self.site, locale=self.user.locale),
            file_stem=f"{translate(self.user.locale, 'gift_export.file_stem')}-{self.site.slug}",
            file_format=validate_input(GiftExportSerializer, request.query_params)["file_format"],
            locale=get_regional_locale(self.user.locale, self.site.country_code),
        )


class ReceivedGiftView(SiteOwnerView):
    @extend_schema(request=ThankedMarkSerializer, responses=ReceivedGiftSerializer)
    def patch(self, request: Request, site_id: UUID, payment_id: UUID) -> Response:
        payment = get_object_or_404(list_received_gifts(site=self.site), id=payment_id)
        mark_gift_thanked(payment=payment, **validate_input(ThankedMarkSerializer, request.data))
        return Response(ReceivedGiftSerializer(payment).data)


class ReceivedGiftRefundView(SiteOwnerView):
    @extend_schema(request=None, responses=ReceivedGiftSerializer)
    def post(self, request: Request, site_id: UUID, payment_id: UUID) -> Response:
        payment = get_object_or_404(list_received_gifts(site=self.site), id=payment_id)
        return Response(ReceivedGiftSerializer(request_refund(payment=payment, actor=self.user).payment).data)
