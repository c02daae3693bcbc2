from typing import Any

from rest_framework import serializers


class ModelOutputSerializer(serializers.ModelSerializer):
    """Base for responses built from a model. Read-only fields are all `required` in the OpenAPI schema."""

    def get_extra_kwargs(self) -> dict[str, Any]:
        return {field_name: {"read_only": True} for field_name in self.Meta.fields}


class FieldErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    message = serializers.CharField()


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    detail = serializers.CharField()
    field_errors = serializers.DictField(child=FieldErrorSerializer(many=True))


class EmailAddressField(serializers.EmailField):
    """An e-mail address, in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class SingleLineField(serializers.CharField):
    """Text in which each run of whitespace, line breaks included, becomes one space."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class OrderSerializer(serializers.Serializer):
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=2000)


def validate_input(
    serializer_class: type[serializers.Serializer], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
