from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import BoundedListField, EmailAddressField, ModelOutputSerializer, SingleLineField
from guests.codes import INVITE_CODE_PATTERN, normalize_invite_code
from guests.models import MAX_GROUP_LENGTH, MAX_GUEST_COUNT, MAX_NAME_LENGTH, MAX_SEAT_COUNT, Guest, RsvpRecord
from guests.seats import join_dietary_notes
from guests.selectors import get_personal_url
from guests.serializers.seats import SeatAnswerSerializer


@extend_schema_field(SeatAnswerSerializer(many=True))
class StoredSeatsField(serializers.ReadOnlyField):
    """Returns the stored JSON as it is; a nested serializer would double the time of a long list."""


class GuestChangesSerializer(serializers.Serializer):
    name = SingleLineField(max_length=MAX_NAME_LENGTH)
    group = SingleLineField(max_length=MAX_GROUP_LENGTH, allow_blank=True, allow_null=True, required=False)
    email = EmailAddressField(allow_blank=True, allow_null=True, required=False)
    phone = serializers.CharField(max_length=40, allow_blank=True, allow_null=True, required=False)
    seats = serializers.IntegerField(min_value=1, max_value=MAX_SEAT_COUNT, required=False)
    seat_names = BoundedListField(
        child=SingleLineField(max_length=MAX_NAME_LENGTH, allow_blank=True), max_length=MAX_SEAT_COUNT, required=False
    )


class GuestInputSerializer(GuestChangesSerializer):
    invite_code = serializers.CharField(max_length=20, required=False, help_text="Generated when omitted.")

    def validate_invite_code(self, text: str) -> str:
        invite_code = normalize_invite_code(text)
        if not INVITE_CODE_PATTERN.fullmatch(invite_code):
            raise serializers.ValidationError("invite_code must be 6 characters of Crockford Base32.")
        return invite_code


class GuestSearchSerializer(serializers.Serializer):
    search = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, required=False)


class GuestSelectionSerializer(serializers.Serializer):
    guest_ids = BoundedListField(child=serializers.UUIDField(), min_length=1, max_length=MAX_GUEST_COUNT)


class RegroupInputSerializer(GuestSelectionSerializer):
    group = SingleLineField(max_length=MAX_GROUP_LENGTH, allow_blank=True)


class GuestSerializer(ModelOutputSerializer):
    seat_answers = StoredSeatsField()
    dietary = serializers.SerializerMethodField(help_text="The notes of the seats that have not declined.")
    personal_url = serializers.SerializerMethodField()

    class Meta:
        model = Guest
        fields = [
            "id", "name", "group", "email", "phone", "seats", "invite_code", "personal_url", "rsvp",
            "seats_confirmed", "seat_answers", "dietary", "rsvp_source", "answered_at", "save_the_date_sent_at",
            "invited_at", "reminded_at", "is_unsubscribed",
        ]  # fmt: skip

    def get_dietary(self, guest: Guest) -> str:
        return join_dietary_notes(guest.seat_answers)

    def get_personal_url(self, guest: Guest) -> str:
        return get_personal_url(guest)


class RsvpRecordSerializer(ModelOutputSerializer):
    seat_answers = StoredSeatsField()

    class Meta:
        model = RsvpRecord
        fields = ["id", "rsvp", "seats_confirmed", "seat_answers", "source", "created_at"]


class AnswerCountsSerializer(serializers.Serializer):
    total = serializers.IntegerField()
    yes = serializers.IntegerField()
    no = serializers.IntegerField()
    pending = serializers.IntegerField()


class RsvpCountsSerializer(serializers.Serializer):
    invitations = AnswerCountsSerializer()
    people = AnswerCountsSerializer()
