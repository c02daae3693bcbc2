from rest_framework import serializers

from billing.models import Entitlement
from core.serializers import ModelOutputSerializer


class PurchaseInputSerializer(serializers.Serializer):
    product_id = serializers.CharField(max_length=100)
    store_tx_id = serializers.CharField(max_length=255)


class EntitlementSerializer(ModelOutputSerializer):
    user_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Entitlement
        fields = ["user_id", "product", "store_tx_id", "expires_at"]
