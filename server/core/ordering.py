from uuid import UUID

from django.db.models import Max, QuerySet

from core.errors import InvalidInputError


def get_next_order(rows: QuerySet) -> int:
    return int(rows.aggregate(last_order=Max("order", default=-1))["last_order"]) + 1


def reorder_rows(rows: QuerySet, ids: list[UUID]) -> None:
    """Set `order` from `ids`. Rows missing from `ids`, such as one that another owner just added, go last."""
    rows_by_id = {row.pk: row for row in rows.order_by("order")}
    if unknown_ids := set(ids) - rows_by_id.keys():
        raise InvalidInputError("list_changed", f"ids holds {len(unknown_ids)} unknown values.", field="ids")

    for order, row_id in enumerate(dict.fromkeys([*ids, *rows_by_id])):
        rows_by_id[row_id].order = order
    rows.bulk_update(rows_by_id.values(), ["order"], batch_size=500)
