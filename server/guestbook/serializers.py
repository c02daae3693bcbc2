from typing import Any

from rest_framework import serializers

from core.serializers import BoundedListField, ModelOutputSerializer, SingleLineField
from guestbook.models import MAX_AUTHOR_LENGTH, MAX_BODY_LENGTH, Message
from guestbook.services import MAX_MESSAGE_COUNT


class MessageBodyField(serializers.CharField):
    """Counts a line break as one character, although a browser's form sends two."""

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).replace("\r\n", "\n")


class MessageTextSerializer(serializers.Serializer):
    author = SingleLineField(max_length=MAX_AUTHOR_LENGTH)
    body = MessageBodyField(max_length=MAX_BODY_LENGTH)


class MessageInputSerializer(MessageTextSerializer):
    slug = serializers.CharField(max_length=40)


class PublicMessageSerializer(ModelOutputSerializer):
    class Meta:
        model = Message
        fields = ["id", "author", "body"]


class MessageSerializer(ModelOutputSerializer):
    class Meta:
        model = Message
        fields = ["id", "author", "body", "approved", "is_read", "created_at"]


class MessageApprovalSerializer(serializers.Serializer):
    approved = serializers.BooleanField()


class ReadMessagesSerializer(serializers.Serializer):
    ids = BoundedListField(child=serializers.UUIDField(), max_length=MAX_MESSAGE_COUNT)
