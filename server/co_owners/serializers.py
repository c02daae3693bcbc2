from rest_framework import serializers

from co_owners.models import CoOwnerInvitation
from core.serializers import EmailAddressField, ModelOutputSerializer
from sites.models import Site


class CoOwnerInvitationInputSerializer(serializers.Serializer):
    email = EmailAddressField()


class OwnerSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="user.id")
    name = serializers.CharField(source="user.name")
    email = serializers.EmailField(source="user.email")
    is_primary = serializers.BooleanField()


class SentInvitationSerializer(ModelOutputSerializer):
    class Meta:
        model = CoOwnerInvitation
        fields = ["email", "expires_at"]


class OwnershipSerializer(serializers.Serializer):
    owners = OwnerSerializer(many=True)
    invitation = SentInvitationSerializer(allow_null=True)


class SiteSummarySerializer(ModelOutputSerializer):
    """What identifies a wedding to someone who does not own its site."""

    class Meta:
        model = Site
        fields = ["id", "partner_a", "partner_b", "wedding_date", "city", "slug"]


class ReceivedInvitationSerializer(ModelOutputSerializer):
    site = SiteSummarySerializer()
    inviter_name = serializers.CharField(source="inviter.name")
    inviter_email = serializers.EmailField(source="inviter.email")

    class Meta:
        model = CoOwnerInvitation
        fields = ["id", "site", "inviter_name", "inviter_email", "expires_at"]
