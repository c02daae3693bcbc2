from collections.abc import Iterable
from typing import TypeVar

from django.db import connection, models
from psycopg.types.json import Jsonb

Model = TypeVar("Model", bound=models.Model)


def copy_instances(model: type[Model], instances: Iterable[Model]) -> None:
    """Insert thousands of rows with PostgreSQL's COPY, which takes a fifth of the time of `bulk_create`.

    Each instance needs its primary key, and values that psycopg stores without a field's own conversion.
    """
    quote_name = connection.ops.quote_name
    fields = model._meta.concrete_fields
    column_names = ", ".join(quote_name(str(field.column)) for field in fields)
    attributes = [(field.attname, isinstance(field, models.JSONField)) for field in fields]
    statement = f"COPY {quote_name(model._meta.db_table)} ({column_names}) FROM STDIN"

    with connection.cursor() as cursor, connection.wrap_database_errors, cursor.copy(statement) as copy:
        for instance in instances:
            values = vars(instance)
            copy.write_row([Jsonb(values[name]) if is_json else values[name] for name, is_json in attributes])
