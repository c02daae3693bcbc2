from typing import Any

from rest_framework import serializers

from core.serializers import BoundedListField
from core.spreadsheets import CONTENT_TYPES
from guests.importing.entries import GuestEntry, WarningCode
from guests.importing.headers import ColumnField
from guests.importing.tables import MAX_COLUMN_COUNT, MAX_SHEET_COUNT

MAX_PASTED_LENGTH = 1_000_000
COLUMN_FIELDS = [column_field.value for column_field in ColumnField]


class ImportInputSerializer(serializers.Serializer):
    file = serializers.FileField(required=False, allow_empty_file=True, help_text="CSV or XLSX.")
    text = serializers.CharField(
        max_length=MAX_PASTED_LENGTH, required=False, trim_whitespace=False, help_text="Names, one a line."
    )
    dry_run = serializers.BooleanField(default=False)
    column_fields = BoundedListField(
        child=serializers.ChoiceField(COLUMN_FIELDS),
        max_length=MAX_COLUMN_COUNT,
        required=False,
        help_text="Replaces the detected mapping: one value for each column.",
    )
    has_header = serializers.BooleanField(allow_null=True, default=None)
    sheet_index = serializers.IntegerField(min_value=0, max_value=MAX_SHEET_COUNT - 1, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("file" in attrs) == ("text" in attrs):
            raise serializers.ValidationError("Send either file or text.", code="required")
        return attrs


class ImportedGuestSerializer(serializers.Serializer):
    row_number = serializers.IntegerField()
    name = serializers.CharField()
    group = serializers.CharField()
    email = serializers.CharField()
    phone = serializers.CharField()
    seats = serializers.IntegerField()

    def to_representation(self, instance: GuestEntry) -> dict[str, Any]:
        """The values need no conversion, which would be a tenth of the time of a large import."""
        return {name: getattr(instance, name) for name, _ in self.fields.items()}


class ImportWarningSerializer(serializers.Serializer):
    row_number = serializers.IntegerField()
    code = serializers.ChoiceField([code.value for code in WarningCode])
    value = serializers.CharField()


class ImportColumnSerializer(serializers.Serializer):
    header = serializers.CharField()
    sample = serializers.CharField()
    field = serializers.ChoiceField(COLUMN_FIELDS)


class ImportResultSerializer(serializers.Serializer):
    guests = ImportedGuestSerializer(many=True, help_text="The guests that are, or would be, added.")
    duplicates = ImportedGuestSerializer(many=True)
    warnings = ImportWarningSerializer(many=True)
    columns = ImportColumnSerializer(many=True)
    has_header = serializers.BooleanField()
    sheet_names = serializers.ListField(child=serializers.CharField())
    sheet_index = serializers.IntegerField()


class ExportQuerySerializer(serializers.Serializer):
    kind = serializers.ChoiceField(["guests", "caterer"], default="guests")
    file_format = serializers.ChoiceField(list(CONTENT_TYPES), default="csv")
