import json
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, TypeVar, cast
from uuid import UUID

from django.db import connection
from django.db.models import JSONField, Model, QuerySet

from core.postgresql.base import DatabaseWrapper

Instance = TypeVar("Instance", bound=Model)


@dataclass(frozen=True)
class CompiledQuery:
    """A queryset's SQL, compiled once. Compiling costs more CPU than running a look-up on a unique index."""

    sql: str
    parameters: tuple[Any, ...]

    def fetch_row(self, first_parameter: str | UUID) -> tuple[Any, ...] | None:
        """Run the query with `first_parameter` in place of the value of the queryset's first filter."""
        with cast(DatabaseWrapper, connection).create_prepared_cursor() as cursor:
            cursor.execute(self.sql, (first_parameter, *self.parameters[1:]))
            row: tuple[Any, ...] | None = cursor.fetchone()
        return row


def compile_query(queryset: QuerySet[Any, Any]) -> CompiledQuery:
    return CompiledQuery(*queryset.query.sql_with_params())


def list_column_names(model: type[Model], prefix: str = "") -> list[str]:
    return [prefix + field.attname for field in model._meta.concrete_fields]


def build_instance(model: type[Instance], row: Sequence[Any]) -> Instance:
    """`row` holds the columns of `list_column_names(model)`. The driver has converted all of them except JSON."""
    values = [
        json.loads(value) if isinstance(field, JSONField) and value is not None else value
        for field, value in zip(model._meta.concrete_fields, row, strict=True)
    ]
    return model.from_db(connection.alias, list_column_names(model), values)
