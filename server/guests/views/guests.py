from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from guests.selectors import list_guests
from guests.serializers.guests import (
    GuestChangesSerializer,
    GuestInputSerializer,
    GuestSearchSerializer,
    GuestSelectionSerializer,
    GuestSerializer,
    RegroupInputSerializer,
    RsvpRecordSerializer,
)
from guests.serializers.seats import RsvpInputSerializer
from guests.services.guests import create_guest, delete_guests, regroup_guests, update_guest
from guests.services.rsvp import record_rsvp
from sites.access import SiteOwnerView


class GuestListView(SiteOwnerView):
    @extend_schema(parameters=[*PAGE_PARAMETERS, GuestSearchSerializer], responses=describe_page(GuestSerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        guests = list_guests(site=self.site, **validate_input(GuestSearchSerializer, request.query_params))
        return build_page_response(request, guests, GuestSerializer)

    @extend_schema(request=GuestInputSerializer, responses={201: GuestSerializer})
    @idempotent
    def post(self, request: Request, site_id: UUID) -> Response:
        guest = create_guest(site=self.site, fields=validate_input(GuestInputSerializer, request.data))
        return Response(GuestSerializer(guest).data, status=201)


class GuestView(SiteOwnerView):
    @extend_schema(responses=GuestSerializer)
    def get(self, request: Request, site_id: UUID, guest_id: UUID) -> Response:
        return Response(GuestSerializer(get_object_or_404(self.site.guests, id=guest_id)).data)

    @extend_schema(request=GuestChangesSerializer, responses=GuestSerializer)
    def patch(self, request: Request, site_id: UUID, guest_id: UUID) -> Response:
        changes = validate_input(GuestChangesSerializer, request.data, partial=True)
        return Response(GuestSerializer(update_guest(site=self.site, guest_id=guest_id, changes=changes)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, site_id: UUID, guest_id: UUID) -> Response:
        delete_guests(site=self.site, guest_ids=[get_object_or_404(self.site.guests, id=guest_id).id])
        return Response(status=204)


class GuestAnswerListView(SiteOwnerView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(RsvpRecordSerializer))
    def get(self, request: Request, site_id: UUID, guest_id: UUID) -> Response:
        guest = get_object_or_404(self.site.guests, id=guest_id)
        return build_page_response(request, guest.rsvp_records.all(), RsvpRecordSerializer)

    @extend_schema(request=RsvpInputSerializer, responses=GuestSerializer)
    def post(self, request: Request, site_id: UUID, guest_id: UUID) -> Response:
        guest = get_object_or_404(self.site.guests, id=guest_id)
        record_rsvp(guest=guest, actor=self.user, **validate_input(RsvpInputSerializer, request.data))
        return Response(GuestSerializer(guest).data)


class GuestRegroupView(SiteOwnerView):
    @extend_schema(request=RegroupInputSerializer, responses={204: None})
    def post(self, request: Request, site_id: UUID) -> Response:
        regroup_guests(site=self.site, **validate_input(RegroupInputSerializer, request.data))
        return Response(status=204)


class GuestDeletionView(SiteOwnerView):
    @extend_schema(request=GuestSelectionSerializer, responses={204: None})
    def post(self, request: Request, site_id: UUID) -> Response:
        delete_guests(site=self.site, **validate_input(GuestSelectionSerializer, request.data))
        return Response(status=204)
