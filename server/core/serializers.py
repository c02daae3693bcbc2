from collections.abc import Callable
from datetime import UTC
from functools import cache, cached_property
from operator import attrgetter
from typing import Any, cast

from django.db import models
from rest_framework import serializers

from core.compiled_queries import list_column_names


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

    def to_representation(self, instance: models.Model) -> dict[str, Any]:
        return {
            name: None if (value := read_value(instance)) is None else field.to_representation(value)
            for name, field, read_value in self.field_readers
        }

    @cached_property
    def field_readers(self) -> list[tuple[str, serializers.Field, Callable[[models.Model], Any]]]:
        """Columns are read directly. `Field.get_attribute` would take half the time of a long list."""
        column_names = list_column_names(cast(type[models.Model], self.Meta.model))
        return [
            (name, field, attrgetter(str(field.source)) if field.source in column_names else field.get_attribute)
            for name, field in self.fields.items()
        ]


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
