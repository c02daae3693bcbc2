"""Reads the RSVP form, whose fields are `attending-<index>`, `name-<index>` and `dietary-<index>`."""

import re
from dataclasses import dataclass
from typing import Any

from django.http import QueryDict
from rest_framework.exceptions import ValidationError

from core.serializers import validate_input
from guests.models import Guest
from guests.serializers.seats import SeatAnswerInputSerializer

ATTENDING_VALUES = {True: "yes", False: "no", None: ""}
SEAT_FIELD_PATTERN = re.compile(r"(attending|name|dietary)-\d")


@dataclass(frozen=True)
class SeatRow:
    """One seat as the form shows it. `errors` maps a field to the key of its error text."""

    values: dict[str, str]
    errors: dict[str, str]


def build_initial_rows(guest: Guest, *, show_saved_answers: bool) -> list[SeatRow]:
    if not show_saved_answers:
        return [SeatRow({}, {}) for _ in range(guest.seats)]
    return [SeatRow({**seat, "attending": ATTENDING_VALUES[seat["attending"]]}, {}) for seat in guest.seat_answers]


def get_seat_fields(data: QueryDict) -> dict[str, str]:
    """Return the seat fields of a submitted form, without validating them."""
    return {name: str(data[name]) for name in data if SEAT_FIELD_PATTERN.fullmatch(name)}


def parse_seat_form(data: QueryDict, seat_count: int) -> tuple[list[dict[str, Any]] | None, list[SeatRow]]:
    """Return the seat answers, or None if a field is invalid, and the rows that redisplay the form.

    The field `everyone` gives all seats one answer and leaves their names and notes as they are.
    """
    answers, rows = [], []
    for index in range(seat_count):
        values = {name: str(data[f"{name}-{index}"]) for name in ("name", "dietary") if f"{name}-{index}" in data}
        values["attending"] = data.get("everyone") or data.get(f"attending-{index}", "")
        try:
            answers.append(validate_input(SeatAnswerInputSerializer, values))
        except ValidationError as error:
            rows.append(SeatRow(values, {str(name): f"rsvp.fieldErrors.{name}" for name in error.detail}))
        else:
            rows.append(SeatRow(values, {}))
    return (answers if len(answers) == seat_count else None), rows
