from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from invitations.models import Channel, DeliveryStatus
from invitations.selectors import list_deliveries
from invitations.serializers import DeliverySerializer, MessageKindSerializer, WhatsappMessageSerializer
from invitations.services.whatsapp import delete_whatsapp_delivery, prepare_whatsapp_message, record_whatsapp_delivery
from sites.access import SiteOwnerView


class GuestDeliveryListView(SiteOwnerView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(DeliverySerializer))
    def get(self, request: Request, site_id: UUID, guest_id: UUID) -> Response:
        guest = get_object_or_404(self.site.guests, id=guest_id)
        deliveries = list_deliveries(site=self.site).filter(guest=guest).exclude(status=DeliveryStatus.SKIPPED)
        return build_page_response(request, deliveries.order_by("-created_at"), DeliverySerializer)


class WhatsappMessageView(SiteOwnerView):
    @extend_schema(parameters=[MessageKindSerializer], responses=WhatsappMessageSerializer)
    def get(self, request: Request, site_id: UUID, guest_id: UUID) -> Response:
        guest = get_object_or_404(self.site.guests, id=guest_id)
        return Response(
            prepare_whatsapp_message(guest=guest, **validate_input(MessageKindSerializer, request.query_params))
        )

    @extend_schema(request=MessageKindSerializer, responses={201: DeliverySerializer})
    @idempotent
    def post(self, request: Request, site_id: UUID, guest_id: UUID) -> Response:
        guest = get_object_or_404(self.site.guests, id=guest_id)
        delivery = record_whatsapp_delivery(guest=guest, **validate_input(MessageKindSerializer, request.data))
        return Response(DeliverySerializer(delivery).data, status=201)


class WhatsappDeliveryView(SiteOwnerView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, site_id: UUID, delivery_id: UUID) -> Response:
        delivery = get_object_or_404(self.site.deliveries, id=delivery_id, channel=Channel.WHATSAPP)
        delete_whatsapp_delivery(delivery=delivery)
        return Response(status=204)
