"""Pure functions on a guest's list of seats."""

from collections.abc import Mapping, Sequence
from itertools import zip_longest
from typing import Any

from guests.models import Rsvp, SeatAnswer
from guests.names import build_search_text


def build_seats(seat_count: int, seat_names: Sequence[str] = ()) -> list[SeatAnswer]:
    padded_names = [*seat_names, *[""] * seat_count][:seat_count]
    return [SeatAnswer(name=name, attending=None, dietary="") for name in padded_names]


def resize_seats(seats: Sequence[SeatAnswer], seat_count: int) -> list[SeatAnswer]:
    """Append unanswered seats, or remove the last seats that are not attending."""
    removable_indexes = [index for index, seat in enumerate(seats) if not seat["attending"]]
    removed_indexes = removable_indexes[::-1][: max(len(seats) - seat_count, 0)]
    kept_seats = [seat for index, seat in enumerate(seats) if index not in removed_indexes]
    return kept_seats + build_seats(seat_count - len(kept_seats))


def merge_seat_answers(seats: Sequence[SeatAnswer], answers: Sequence[Mapping[str, Any]]) -> list[SeatAnswer]:
    """Apply `answers` in order. An omitted name or dietary note is kept; an omitted seat is not attending."""
    no_answer: Mapping[str, Any] = {}
    return [
        SeatAnswer(
            name=answer.get("name", seat["name"]),
            attending=answer.get("attending", False),
            dietary=answer.get("dietary", seat["dietary"]),
        )
        for seat, answer in zip_longest(seats, answers, fillvalue=no_answer)
    ]


def derive_answer_fields(seats: Sequence[SeatAnswer]) -> dict[str, Any]:
    """Return the Guest fields that follow from answered `seats`."""
    confirmed_count = sum(1 for seat in seats if seat["attending"])
    return {"rsvp": Rsvp.YES if confirmed_count else Rsvp.NO, "seats_confirmed": confirmed_count, "seat_answers": seats}


def build_guest_search_text(name: str, seats: Sequence[SeatAnswer]) -> str:
    return build_search_text([name, *(seat["name"] for seat in seats if seat["name"])])


def join_dietary_notes(seats: Sequence[SeatAnswer]) -> str:
    return "; ".join(seat["dietary"] for seat in seats if seat["dietary"] and seat["attending"] is not False)
