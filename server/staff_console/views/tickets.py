from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import StaffView
from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from staff_console import serializers
from staff_console.selectors import list_queue_tickets, list_staff_members
from staff_console.serializers import StaffMemberSerializer, StaffTicketSerializer, StaffTicketThreadSerializer
from support.models import Ticket
from support.serializers import TicketMessageInputSerializer
from support.services import add_staff_message, log_contact, update_ticket


class TicketQueueView(StaffView):
    def get_ticket(self, ticket_id: UUID) -> Ticket:
        return get_object_or_404(list_queue_tickets(user=self.user), id=ticket_id)


class StaffTicketListView(TicketQueueView):
    @extend_schema(
        parameters=[serializers.StaffTicketQuerySerializer, *PAGE_PARAMETERS],
        responses=describe_page(StaffTicketSerializer),
    )
    def get(self, request: Request) -> Response:
        filters = validate_input(serializers.StaffTicketQuerySerializer, request.query_params)
        return build_page_response(request, list_queue_tickets(user=self.user, **filters), StaffTicketSerializer)

    @extend_schema(request=serializers.LoggedContactSerializer, responses={201: StaffTicketThreadSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        """Log a contact from another channel."""
        ticket = log_contact(actor=self.user, **validate_input(serializers.LoggedContactSerializer, request.data))
        return Response(StaffTicketThreadSerializer(self.get_ticket(ticket.id)).data, status=201)


class StaffTicketView(TicketQueueView):
    @extend_schema(responses=StaffTicketThreadSerializer)
    def get(self, request: Request, ticket_id: UUID) -> Response:
        return Response(StaffTicketThreadSerializer(self.get_ticket(ticket_id)).data)

    @extend_schema(request=serializers.StaffTicketUpdateSerializer, responses=StaffTicketThreadSerializer)
    def patch(self, request: Request, ticket_id: UUID) -> Response:
        ticket = self.get_ticket(ticket_id)
        changes = validate_input(serializers.StaffTicketUpdateSerializer, request.data, partial=True)
        update_ticket(ticket=ticket, changes=changes)
        return Response(StaffTicketThreadSerializer(ticket).data)


class StaffTicketMessageListView(TicketQueueView):
    @extend_schema(request=TicketMessageInputSerializer, responses={201: StaffTicketThreadSerializer})
    @idempotent
    def post(self, request: Request, ticket_id: UUID) -> Response:
        ticket = self.get_ticket(ticket_id)
        add_staff_message(ticket=ticket, actor=self.user, **validate_input(TicketMessageInputSerializer, request.data))
        return Response(StaffTicketThreadSerializer(self.get_ticket(ticket_id)).data, status=201)


class StaffTicketReadView(TicketQueueView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, ticket_id: UUID) -> Response:
        update_ticket(ticket=self.get_ticket(ticket_id), changes={"is_unread_by_staff": False})
        return Response(status=204)


class StaffMemberListView(StaffView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(StaffMemberSerializer))
    def get(self, request: Request) -> Response:
        return build_page_response(request, list_staff_members(), StaffMemberSerializer)
