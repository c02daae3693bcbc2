from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import UserView
from co_owners import services
from co_owners.selectors import get_ownership, list_received_invitations
from co_owners.serializers import CoOwnerInvitationInputSerializer, OwnershipSerializer, ReceivedInvitationSerializer
from core.idempotency import idempotent
from core.pagination import PAGE_PARAMETERS, build_page_response, describe_page
from core.serializers import validate_input
from sites.access import SiteOwnerView
from sites.serializers import SiteSerializer


class OwnershipView(SiteOwnerView):
    @extend_schema(responses=OwnershipSerializer)
    def get(self, request: Request, site_id: UUID) -> Response:
        return Response(OwnershipSerializer(get_ownership(site=self.site)).data)


class CoOwnerView(SiteOwnerView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, site_id: UUID) -> Response:
        services.remove_co_owner(site=self.site, actor=self.user)
        return Response(status=204)


class SentInvitationView(SiteOwnerView):
    @extend_schema(request=CoOwnerInvitationInputSerializer, responses={201: OwnershipSerializer})
    @idempotent
    def post(self, request: Request, site_id: UUID) -> Response:
        fields = validate_input(CoOwnerInvitationInputSerializer, request.data)
        services.invite_co_owner(site=self.site, actor=self.user, **fields)
        return Response(OwnershipSerializer(get_ownership(site=self.site)).data, status=201)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, site_id: UUID) -> Response:
        services.cancel_invitation(site=self.site)
        return Response(status=204)


class ReceivedInvitationListView(UserView):
    @extend_schema(parameters=PAGE_PARAMETERS, responses=describe_page(ReceivedInvitationSerializer))
    def get(self, request: Request) -> Response:
        return build_page_response(request, list_received_invitations(user=self.user), ReceivedInvitationSerializer)


class ReceivedInvitationView(UserView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, invitation_id: UUID) -> Response:
        """Decline the invitation."""
        services.consume_invitation(get_object_or_404(list_received_invitations(user=self.user), id=invitation_id))
        return Response(status=204)


class InvitationAcceptView(UserView):
    @extend_schema(request=None, responses=SiteSerializer)
    @idempotent
    def post(self, request: Request, invitation_id: UUID) -> Response:
        invitation = get_object_or_404(list_received_invitations(user=self.user), id=invitation_id)
        return Response(SiteSerializer(services.accept_invitation(invitation=invitation, user=self.user)).data)
