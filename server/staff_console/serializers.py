from rest_framework import serializers

from accounts.models import User
from assistance.serializers import SetupJobSerializer
from co_owners.serializers import SiteSummarySerializer
from core.serializers import ModelOutputSerializer, SingleLineField
from guests.models import Guest
from sites.models import Site
from staff_console.selectors import list_staff_members
from support.models import Ticket, TicketChannel, TicketStatus
from support.serializers import ThreadSerializerMixin, TicketInputSerializer


class StaffMemberSerializer(ModelOutputSerializer):
    class Meta:
        model = User
        fields = ["id", "name"]


class RequesterSerializer(ModelOutputSerializer):
    class Meta:
        model = User
        fields = ["name", "email", "locale"]


class StaffTicketQuerySerializer(serializers.Serializer):
    status = serializers.ChoiceField(TicketStatus.choices, required=False)
    channel = serializers.ChoiceField(TicketChannel.choices, required=False)
    assignment = serializers.ChoiceField(["mine", "unassigned"], required=False)


class StaffTicketSerializer(ModelOutputSerializer):
    site = SiteSummarySerializer(allow_null=True)
    requester = RequesterSerializer(allow_null=True)
    assignee = StaffMemberSerializer(allow_null=True)
    preview = serializers.CharField()
    is_unread = serializers.BooleanField(source="is_unread_by_staff")

    class Meta:
        model = Ticket
        fields = [
            "id", "site", "requester", "assignee", "opened_by", "contact", "channel", "status", "subject", "preview",
            "is_unread", "last_message_at",
        ]  # fmt: skip


class StaffTicketThreadSerializer(ThreadSerializerMixin, StaffTicketSerializer):
    class Meta(StaffTicketSerializer.Meta):
        fields = [*StaffTicketSerializer.Meta.fields, "messages"]


class StaffTicketUpdateSerializer(serializers.Serializer):
    status = serializers.ChoiceField([TicketStatus.OPEN.value, TicketStatus.CLOSED.value])
    assignee_id = serializers.PrimaryKeyRelatedField(
        source="assignee", queryset=list_staff_members(), pk_field=serializers.UUIDField(), allow_null=True
    )


class LoggedContactSerializer(TicketInputSerializer):
    channel = serializers.ChoiceField([channel for channel in TicketChannel.values if channel != TicketChannel.CHAT])
    contact = SingleLineField(max_length=120)
    site_id = serializers.PrimaryKeyRelatedField(
        source="site", queryset=Site.objects.all(), pk_field=serializers.UUIDField(), allow_null=True, default=None
    )


class StaffSearchSerializer(serializers.Serializer):
    search = SingleLineField(min_length=2, max_length=120)


class StaffSeatSerializer(serializers.Serializer):
    name = serializers.CharField()
    attending = serializers.BooleanField(allow_null=True)


class StaffGuestSerializer(ModelOutputSerializer):
    """What a call needs: no contact details, invite code or dietary notes."""

    seat_answers = StaffSeatSerializer(many=True)

    class Meta:
        model = Guest
        fields = ["id", "name", "group", "seats", "rsvp", "seats_confirmed", "rsvp_source", "seat_answers"]


class StaffJobQuerySerializer(serializers.Serializer):
    state = serializers.ChoiceField(["active", "ended"], default="active")


class StaffSetupJobSerializer(SetupJobSerializer):
    site = SiteSummarySerializer()
    assignee_id = serializers.UUIDField(allow_null=True)

    class Meta(SetupJobSerializer.Meta):
        fields = [*SetupJobSerializer.Meta.fields, "site", "assignee_id"]
