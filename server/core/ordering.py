from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db.models import Func, IntegerField, Max, QuerySet, UUIDField, Value

from core.errors import InvalidInputError


def get_next_order(rows: QuerySet) -> int:
    return int(rows.aggregate(last_order=Max("order", default=-1))["last_order"]) + 1


def reorder_rows(rows: QuerySet, ids: list[UUID]) -> None:
    """Set `order` from `ids`. Rows missing from `ids`, such as one that another owner just added, go last."""
    current_ids = list(rows.order_by("order").values_list("pk", flat=True))
    if unknown_ids := set(ids) - set(current_ids):
        raise InvalidInputError("list_changed", f"ids holds {len(unknown_ids)} unknown values.", field="ids")

    ordered_ids = Value(list(dict.fromkeys([*ids, *current_ids])), ArrayField(UUIDField()))
    rows.update(order=Func(ordered_ids, "pk", function="array_position", output_field=IntegerField()) - 1)
