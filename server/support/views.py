from dataclasses import asdict
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import UserView
from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from core.views import PublicView
from support import serializers
from support.hours import get_support_status
from support.models import Ticket
from support.selectors import list_support_contacts, list_user_tickets
from support.serializers import TicketSerializer, TicketThreadSerializer
from support.services import add_requester_message, open_ticket, update_ticket


class SupportStatusView(PublicView):
    @extend_schema(responses=serializers.SupportStatusSerializer)
    def get(self, request: Request) -> Response:
        status = {**asdict(get_support_status(timezone.now())), "contacts": list_support_contacts()}
        return Response(serializers.SupportStatusSerializer(status).data)


class RequesterView(UserView):
    def get_ticket(self, ticket_id: UUID) -> Ticket:
        return get_object_or_404(list_user_tickets(user=self.user), id=ticket_id)


class TicketListView(RequesterView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(TicketSerializer))
    def get(self, request: Request) -> Response:
        return build_page_response(request, list_user_tickets(user=self.user), TicketSerializer)

    @extend_schema(request=serializers.TicketInputSerializer, responses={201: TicketThreadSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        ticket = open_ticket(requester=self.user, **validate_input(serializers.TicketInputSerializer, request.data))
        return Response(TicketThreadSerializer(self.get_ticket(ticket.id)).data, status=201)


class TicketView(RequesterView):
    @extend_schema(responses=TicketThreadSerializer)
    def get(self, request: Request, ticket_id: UUID) -> Response:
        return Response(TicketThreadSerializer(self.get_ticket(ticket_id)).data)


class TicketMessageListView(RequesterView):
    @extend_schema(request=serializers.TicketMessageInputSerializer, responses={201: TicketThreadSerializer})
    @idempotent
    def post(self, request: Request, ticket_id: UUID) -> Response:
        ticket = self.get_ticket(ticket_id)
        add_requester_message(ticket=ticket, **validate_input(serializers.TicketMessageInputSerializer, request.data))
        return Response(TicketThreadSerializer(self.get_ticket(ticket_id)).data, status=201)


class TicketReadView(RequesterView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, ticket_id: UUID) -> Response:
        update_ticket(ticket=self.get_ticket(ticket_id), changes={"is_unread_by_requester": False})
        return Response(status=204)
