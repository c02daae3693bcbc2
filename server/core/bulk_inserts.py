from collections.abc import Iterable, Mapping
from typing import Any

from django.db import connection, models
from psycopg.types.json import Jsonb


def copy_rows(model: type[models.Model], rows: Iterable[Mapping[str, Any]]) -> None:
    """Insert thousands of rows with PostgreSQL's COPY, which takes a fraction of the time of `bulk_create`.

    A row maps attribute names, such as `site_id`, to values that psycopg stores without a field's own conversion.
    An omitted field gets its default. A generator of `rows` must run no query.
    """
    quote_name = connection.ops.quote_name
    fields = model._meta.concrete_fields
    column_names = ", ".join(quote_name(str(field.column)) for field in fields)
    columns = [(field.attname, field.get_default, isinstance(field, models.JSONField)) for field in fields]
    statement = f"COPY {quote_name(model._meta.db_table)} ({column_names}) FROM STDIN"

    with connection.cursor() as cursor, connection.wrap_database_errors, cursor.copy(statement) as copy:
        for row in rows:
            values = []
            for name, get_default, is_json in columns:
                value = row[name] if name in row else get_default()
                values.append(Jsonb(value) if is_json else value)
            copy.write_row(values)
