from django.db import connection
from django.db.models import QuerySet


def delete_rows(rows: QuerySet) -> None:
    """Delete `rows` with one statement. `QuerySet.delete` takes one for each 100 rows of a model that has relations.

    Nothing cascades. The caller first deletes or detaches the rows that refer to these, or the commit fails.
    """
    quote_name = connection.ops.quote_name
    subquery, parameters = rows.order_by().values("id").query.sql_with_params()
    with connection.cursor() as cursor:
        cursor.execute(f"DELETE FROM {quote_name(rows.model._meta.db_table)} WHERE id IN ({subquery})", parameters)
