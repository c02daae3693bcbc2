from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import BoundedListField, ModelOutputSerializer
from guests.models import MAX_GUEST_COUNT
from invitations.models import MAX_NOTE_LENGTH, Delivery, DeliveryStatus, Mailing, MessageKind, SkipReason
from invitations.selectors import count_deliveries, list_unsent_deliveries


class MessageKindSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(MessageKind.choices)


class TestEmailInputSerializer(MessageKindSerializer):
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, required=False)


class MailingInputSerializer(TestEmailInputSerializer):
    guest_ids = BoundedListField(
        child=serializers.UUIDField(),
        max_length=MAX_GUEST_COUNT,
        required=False,
        help_text="By default, the guests who have not had this kind of message.",
    )


class DeliverySerializer(ModelOutputSerializer):
    status = serializers.SerializerMethodField()

    class Meta:
        model = Delivery
        fields = ["id", "kind", "channel", "status", "skip_reason", "sent_at", "created_at"]

    @extend_schema_field(serializers.ChoiceField(DeliveryStatus.choices))
    def get_status(self, delivery: Delivery) -> str:
        return getattr(delivery, "current_status", delivery.status)


class UnsentDeliverySerializer(serializers.Serializer):
    status = serializers.ChoiceField(DeliveryStatus.choices, source="current_status")
    skip_reason = serializers.ChoiceField(SkipReason.choices, allow_null=True)
    guest_id = serializers.UUIDField()
    guest_name = serializers.CharField(source="guest__name")


class DeliveryCountsSerializer(serializers.Serializer):
    sent = serializers.IntegerField()
    sending = serializers.IntegerField()
    queued = serializers.IntegerField(help_text="Over the daily limit; they are sent on the following days.")
    skipped = serializers.IntegerField()
    failed = serializers.IntegerField()


class MailingSummarySerializer(ModelOutputSerializer):
    class Meta:
        model = Mailing
        fields = ["id", "kind", "created_at"]


class MailingSerializer(MailingSummarySerializer):
    counts = serializers.SerializerMethodField()
    unsent = serializers.SerializerMethodField(help_text="The skipped and failed guests.")

    class Meta(MailingSummarySerializer.Meta):
        fields = [*MailingSummarySerializer.Meta.fields, "counts", "unsent"]

    @extend_schema_field(DeliveryCountsSerializer)
    def get_counts(self, mailing: Mailing) -> dict[str, int]:
        return count_deliveries(site=mailing.site, mailing=mailing)

    @extend_schema_field(UnsentDeliverySerializer(many=True))
    def get_unsent(self, mailing: Mailing) -> Any:
        return UnsentDeliverySerializer(list_unsent_deliveries(site=mailing.site, mailing=mailing), many=True).data


class MessageColorsSerializer(serializers.Serializer):
    surface = serializers.CharField()
    text = serializers.CharField()
    heading = serializers.CharField()
    button = serializers.CharField()
    on_button = serializers.CharField()


class MailingPreviewSerializer(serializers.Serializer):
    subject = serializers.CharField(source="content.subject")
    greeting = serializers.CharField()
    body = serializers.CharField(source="content.body")
    button_label = serializers.CharField(source="content.button_label")
    card_url = serializers.CharField(source="content.card_url")
    colors = MessageColorsSerializer(source="content.theme.colors")
    remaining_email_count = serializers.IntegerField(help_text="What the daily limit still allows today.")


class WhatsappMessageSerializer(serializers.Serializer):
    text = serializers.CharField()
    url = serializers.CharField()
