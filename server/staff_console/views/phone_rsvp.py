from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import StaffView
from co_owners.serializers import SiteSummarySerializer
from core.pagination import build_page_response, describe_page
from core.serializers import validate_input
from guests.models import Guest
from guests.serializers.seats import RsvpInputSerializer
from guests.services.rsvp import record_rsvp
from sites.models import Site
from staff_console.selectors import search_guests, search_sites
from staff_console.serializers import StaffGuestSerializer, StaffSearchSerializer


class StaffSiteListView(StaffView):
    @extend_schema(parameters=[StaffSearchSerializer], responses=describe_page(SiteSummarySerializer))
    def get(self, request: Request) -> Response:
        sites = search_sites(**validate_input(StaffSearchSerializer, request.query_params))
        return build_page_response(request, sites, SiteSummarySerializer)


class StaffGuestListView(StaffView):
    @extend_schema(parameters=[StaffSearchSerializer], responses=describe_page(StaffGuestSerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        site = get_object_or_404(Site, id=site_id)
        guests = search_guests(site=site, **validate_input(StaffSearchSerializer, request.query_params))
        return build_page_response(request, guests, StaffGuestSerializer)


class StaffRsvpView(StaffView):
    @extend_schema(responses=StaffGuestSerializer)
    def get(self, request: Request, site_id: UUID, guest_id: UUID) -> Response:
        return Response(StaffGuestSerializer(get_object_or_404(Guest, site_id=site_id, id=guest_id)).data)

    @extend_schema(request=RsvpInputSerializer, responses=StaffGuestSerializer)
    def put(self, request: Request, site_id: UUID, guest_id: UUID) -> Response:
        guest = get_object_or_404(Guest, site_id=site_id, id=guest_id)
        guest = record_rsvp(guest=guest, actor=self.user, **validate_input(RsvpInputSerializer, request.data))
        return Response(StaffGuestSerializer(guest).data)
