from dataclasses import dataclass
from typing import Any

from django.db import connection
from django.db.models import QuerySet


@dataclass(frozen=True)
class CompiledQuery:
    """A queryset's SQL, compiled once. Compiling costs more CPU than running a look-up on a unique index."""

    sql: str
    parameters: tuple[Any, ...]

    def fetch_row(self, first_parameter: str) -> tuple[Any, ...] | None:
        """Run the query with `first_parameter` in place of the value of the queryset's first filter."""
        with connection.cursor() as cursor:
            cursor.execute(self.sql, (first_parameter, *self.parameters[1:]))
            row: tuple[Any, ...] | None = cursor.fetchone()
        return row


def compile_query(queryset: QuerySet[Any, Any]) -> CompiledQuery:
    return CompiledQuery(*queryset.query.sql_with_params())
