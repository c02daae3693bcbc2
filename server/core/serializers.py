from datetime import UTC
from functools import cache
from typing import Any

from django.db import models
from rest_framework import serializers


class UtcDateTimeField(serializers.DateTimeField):
    """DateTimeField looks up the current time zone for each value, which dominates the time of a long list."""

    timezone = UTC


class ModelOutputSerializer(serializers.ModelSerializer):
    """Base for responses built from a model. Read-only fields are all `required` in the OpenAPI schema."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: UtcDateTimeField,
        # A stored address can be blank, which the schema's email and uri formats would forbid.
        models.EmailField: serializers.CharField,
        models.URLField: serializers.CharField,
    }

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


class BoundedListField(serializers.ListField):
    """Checks `max_length` first. ListField validates every member before it does."""

    def run_child_validation(self, data: list[Any]) -> list[Any]:
        if self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return list(super().run_child_validation(data))


class OrderSerializer(serializers.Serializer):
    ids = BoundedListField(child=serializers.UUIDField(), max_length=2000)


def validate_input(
    serializer_class: type[serializers.Serializer], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    try:
        return dict(get_shared_serializer(serializer_class, partial).run_validation(data))
    except serializers.ValidationError as error:
        raise serializers.ValidationError(serializers.as_serializer_error(error)) from error


@cache
def get_shared_serializer(
    serializer_class: type[serializers.Serializer], partial: bool = False
) -> serializers.Serializer:
    """Building the fields costs more than using them. `run_validation` and `to_representation` keep no state."""
    return serializer_class(partial=partial)
