from rest_framework import serializers

from core.models import Locale
from core.serializers import ModelOutputSerializer
from privacy.legal_texts import NAMESPACES
from privacy.models import DataExport


class DataExportSerializer(ModelOutputSerializer):
    download_url = serializers.SerializerMethodField()

    class Meta:
        model = DataExport
        fields = ["id", "download_url", "size_bytes", "created_at", "expires_at"]

    def get_download_url(self, export: DataExport) -> str | None:
        """Null until the archive is built."""
        return None if export.size_bytes is None else export.download_path


class LatestExportSerializer(serializers.Serializer):
    export = DataExportSerializer(allow_null=True)


class LegalTextQuerySerializer(serializers.Serializer):
    document = serializers.ChoiceField(list(NAMESPACES))
    locale = serializers.ChoiceField(Locale.choices, default=Locale.PORTUGUESE.value)


class LegalSectionSerializer(serializers.Serializer):
    heading = serializers.CharField()
    paragraphs = serializers.ListField(child=serializers.CharField())


class LegalTextSerializer(serializers.Serializer):
    title = serializers.CharField()
    summary = serializers.CharField()
    revised_on = serializers.DateField()
    sections = LegalSectionSerializer(many=True)
