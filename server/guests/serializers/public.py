"""What a guest sends and sees. No response holds contact details or the invite code."""

from typing import Any

from rest_framework import serializers

from core.serializers import SingleLineField
from guests.codes import issue_rsvp_token
from guests.models import MAX_NAME_LENGTH, Guest, Rsvp, RsvpSource
from guests.serializers.seats import RsvpInputSerializer, SeatAnswerSerializer
from sites.selectors import is_rsvp_open


class LookupInputSerializer(serializers.Serializer):
    slug = serializers.CharField(max_length=40, required=False)
    name = SingleLineField(max_length=MAX_NAME_LENGTH, required=False)
    invite_code = serializers.CharField(max_length=20, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "invite_code" not in attrs and not attrs.keys() >= {"slug", "name"}:
            raise serializers.ValidationError("Send slug and name, or invite_code.", code="required")
        return attrs


class GuestRsvpInputSerializer(RsvpInputSerializer):
    slug = serializers.CharField(max_length=40)
    invite_code = serializers.CharField(max_length=20, required=False)
    token = serializers.CharField(max_length=200, required=False, help_text="From a look-up or a personal link.")
    source = serializers.ChoiceField([RsvpSource.SITE.value, RsvpSource.APP.value], required=False)  # type: ignore[assignment]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs.keys() & {"invite_code", "token"}:
            raise serializers.ValidationError("Send invite_code or token.", code="required")
        return attrs


class InvitationSummarySerializer(serializers.Serializer):
    slug = serializers.CharField(source="site.slug")
    name = serializers.CharField()
    seats = serializers.IntegerField()
    is_rsvp_open = serializers.SerializerMethodField()

    def get_is_rsvp_open(self, guest: Guest) -> bool:
        return is_rsvp_open(guest.site)


class LookupResultSerializer(InvitationSummarySerializer):
    token = serializers.SerializerMethodField()

    def get_token(self, guest: Guest) -> str:
        return issue_rsvp_token(guest.id)


class PersonalInvitationSerializer(InvitationSummarySerializer):
    rsvp = serializers.ChoiceField(Rsvp.choices)
    seats_confirmed = serializers.IntegerField()
    seat_answers = SeatAnswerSerializer(many=True)


class RsvpConfirmationSerializer(serializers.Serializer):
    name = serializers.CharField()
    seats = serializers.IntegerField()
    rsvp = serializers.ChoiceField(Rsvp.choices)
    seats_confirmed = serializers.IntegerField()
