from rest_framework import serializers

from core.serializers import BoundedListField, SingleLineField
from guests.models import MAX_DIETARY_LENGTH, MAX_NAME_LENGTH, MAX_SEAT_COUNT


class SeatAnswerInputSerializer(serializers.Serializer):
    attending = serializers.BooleanField()
    name = SingleLineField(max_length=MAX_NAME_LENGTH, allow_blank=True, required=False)
    dietary = SingleLineField(max_length=MAX_DIETARY_LENGTH, allow_blank=True, required=False)


class RsvpInputSerializer(serializers.Serializer):
    seat_answers = BoundedListField(
        child=SeatAnswerInputSerializer(),
        min_length=1,
        max_length=MAX_SEAT_COUNT,
        help_text="In seat order. An omitted seat is not attending; an omitted name or dietary note is kept.",
    )


class SeatAnswerSerializer(serializers.Serializer):
    name = serializers.CharField()
    attending = serializers.BooleanField(allow_null=True)
    dietary = serializers.CharField()
