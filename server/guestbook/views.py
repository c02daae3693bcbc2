from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.rate_limits import get_client_address
from core.serializers import validate_input
from core.views import PublicView
from guestbook import serializers, services
from guestbook.selectors import list_approved_messages
from guestbook.serializers import MessageSerializer, PublicMessageSerializer
from sites.access import SiteOwnerView
from sites.selectors import get_published_site


class GuestMessageView(PublicView):
    @extend_schema(request=serializers.MessageInputSerializer, responses={201: PublicMessageSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.MessageInputSerializer, request.data)
        site = get_published_site(slug=fields.pop("slug"))
        message = services.leave_message(site=site, client_address=get_client_address(request), **fields)
        return Response(PublicMessageSerializer(message).data, status=201)


class MessageWallView(PublicView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(PublicMessageSerializer))
    def get(self, request: Request, slug: str) -> Response:
        messages = list_approved_messages(site=get_published_site(slug=slug))
        return build_page_response(request, messages, PublicMessageSerializer)


class MessageListView(SiteOwnerView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(MessageSerializer))
    def get(self, request: Request, site_id: UUID) -> Response:
        return build_page_response(request, self.site.messages.all(), MessageSerializer)


class ReadMessagesView(SiteOwnerView):
    @extend_schema(request=serializers.ReadMessagesSerializer, responses={204: None})
    def post(self, request: Request, site_id: UUID) -> Response:
        services.mark_messages_read(site=self.site, **validate_input(serializers.ReadMessagesSerializer, request.data))
        return Response(status=204)


class MessageView(SiteOwnerView):
    @extend_schema(request=serializers.MessageApprovalSerializer, responses=MessageSerializer)
    def patch(self, request: Request, site_id: UUID, message_id: UUID) -> Response:
        message = get_object_or_404(self.site.messages, id=message_id)
        fields = validate_input(serializers.MessageApprovalSerializer, request.data)
        return Response(
            MessageSerializer(services.set_message_approval(message=message, actor=self.user, **fields)).data
        )

    @extend_schema(responses={204: None})
    def delete(self, request: Request, site_id: UUID, message_id: UUID) -> Response:
        services.delete_message(message=get_object_or_404(self.site.messages, id=message_id), actor=self.user)
        return Response(status=204)
