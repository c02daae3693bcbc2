from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.errors import NotFoundError
from core.rate_limits import get_client_address
from core.serializers import get_shared_serializer, validate_input
from core.views import PublicView
from guests.codes import is_link_token
from guests.models import RsvpSource
from guests.selectors import get_guest_by_token
from guests.serializers.public import (
    GuestRsvpInputSerializer,
    LookupInputSerializer,
    LookupResultSerializer,
    PersonalInvitationSerializer,
    RsvpConfirmationSerializer,
)
from guests.services.lookup import look_up_guest_by_code, look_up_guest_by_name
from guests.services.rsvp import submit_rsvp
from sites.selectors import get_published_site


class GuestLookupView(PublicView):
    @extend_schema(request=LookupInputSerializer, responses=LookupResultSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(LookupInputSerializer, request.data)
        client_address = get_client_address(request)
        if "invite_code" in fields:
            guest = look_up_guest_by_code(
                invite_code=fields["invite_code"], slug=fields.get("slug"), client_address=client_address
            )
        else:
            site = get_published_site(slug=fields["slug"])
            guest = look_up_guest_by_name(site=site, name=fields["name"], client_address=client_address)
        return Response(LookupResultSerializer(guest).data)


class PersonalInvitationView(PublicView):
    @extend_schema(responses=PersonalInvitationSerializer)
    def get(self, request: Request, token: str) -> Response:
        if not is_link_token(token):
            raise NotFoundError("guest_not_found", "token is not the token of a personal link.")
        invitation = PersonalInvitationSerializer(get_guest_by_token(token=token))
        return Response(invitation.data, headers={"Cache-Control": "private, no-store"})


class GuestRsvpView(PublicView):
    @extend_schema(request=GuestRsvpInputSerializer, responses=RsvpConfirmationSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(GuestRsvpInputSerializer, request.data)
        if token := fields.get("token", ""):
            guest = get_guest_by_token(token=token, slug=fields["slug"])
        else:
            guest = look_up_guest_by_code(
                invite_code=fields["invite_code"], slug=fields["slug"], client_address=get_client_address(request)
            )
        submit_rsvp(
            guest=guest,
            seat_answers=fields["seat_answers"],
            source=fields.get("source", RsvpSource.SITE),
            were_notes_shown=is_link_token(token),
        )
        return Response(get_shared_serializer(RsvpConfirmationSerializer).to_representation(guest))
