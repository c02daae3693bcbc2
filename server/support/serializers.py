from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import ModelOutputSerializer, SingleLineField
from support.models import Ticket, TicketMessage


class SupportContactSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(["whatsapp", "phone", "email", "instagram", "facebook"])
    label = serializers.CharField()  # type: ignore[assignment]
    url = serializers.CharField()


class SupportStatusSerializer(serializers.Serializer):
    is_open = serializers.BooleanField()
    opens_at = serializers.DateTimeField(allow_null=True, help_text="Null while support is open.")
    closes_at = serializers.DateTimeField(allow_null=True, help_text="Null while support is closed.")
    contacts = SupportContactSerializer(many=True)


class TicketMessageInputSerializer(serializers.Serializer):
    body = serializers.CharField(max_length=4000)


class TicketInputSerializer(TicketMessageInputSerializer):
    subject = SingleLineField(max_length=120)


class TicketMessageSerializer(ModelOutputSerializer):
    author_name = serializers.CharField(source="author.name", default="", read_only=True)

    class Meta:
        model = TicketMessage
        fields = ["id", "sender", "author_name", "body", "created_at"]


class ThreadSerializerMixin(serializers.Serializer):
    messages = serializers.SerializerMethodField()

    @extend_schema_field(TicketMessageSerializer(many=True))
    def get_messages(self, ticket: Ticket) -> object:
        return TicketMessageSerializer(ticket.messages.select_related("author"), many=True).data


class TicketSerializer(ModelOutputSerializer):
    site_id = serializers.UUIDField(allow_null=True)
    preview = serializers.CharField()
    is_unread = serializers.BooleanField(source="is_unread_by_requester")

    class Meta:
        model = Ticket
        fields = ["id", "site_id", "channel", "status", "subject", "preview", "is_unread", "last_message_at"]


class TicketThreadSerializer(ThreadSerializerMixin, TicketSerializer):
    class Meta(TicketSerializer.Meta):
        fields = [*TicketSerializer.Meta.fields, "messages"]
