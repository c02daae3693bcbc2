from collections.abc import Mapping, Sequence
from typing import Any

from django.db import connection, transaction
from django.utils import timezone
from psycopg.types.json import Jsonb

from accounts.models import Role, User
from audit.services import record_staff_action
from core.errors import ConflictError, InvalidInputError
from guests.models import Guest, RsvpSource
from guests.seats import build_guest_search_text, derive_answer_fields, merge_seat_answers
from notifications.live_updates import Topic
from sites.selectors import is_rsvp_open
from sites.services.editing import notify_owners

SeatAnswers = Sequence[Mapping[str, Any]]

# One atomic statement; see docs/decisions/hot-queries.md. Its conditions replace a row lock: the update matches nothing
# after a retry or a concurrent change of seats.
SAVE_ANSWER_SQL = """
WITH answered AS (
    UPDATE guests_guest
    SET rsvp = %(rsvp)s, seats_confirmed = %(seats_confirmed)s, seat_answers = %(seat_answers)s,
        rsvp_source = %(rsvp_source)s, answered_at = %(answered_at)s, search_text = %(search_text)s
    WHERE id = %(guest_id)s AND seats = %(seat_count)s
        AND (seat_answers <> %(seat_answers)s OR rsvp_source IS DISTINCT FROM %(rsvp_source)s)
    RETURNING *
)
INSERT INTO guests_rsvprecord (id, created_at, guest_id, rsvp, seats_confirmed, seat_answers, source)
SELECT gen_random_uuid(), answered_at, id, rsvp, seats_confirmed, seat_answers, rsvp_source FROM answered
"""


def submit_rsvp(*, guest: Guest, seat_answers: SeatAnswers, source: str, were_notes_shown: bool) -> Guest:
    """Record the guest's own answer.

    Only a personal link shows earlier names and notes. Without `were_notes_shown`, a blank field keeps its value.
    """
    if not is_rsvp_open(guest.site):
        raise ConflictError("rsvp_closed", f"RSVP closed on {guest.site.wedding_date} in {guest.site.time_zone}.")
    if not were_notes_shown:
        seat_answers = [{key: value for key, value in answer.items() if value != ""} for answer in seat_answers]
    return save_answer(guest, seat_answers, source)


@transaction.atomic
def record_rsvp(*, guest: Guest, seat_answers: SeatAnswers, actor: User) -> Guest:
    """Record an answer that an owner or a staff member took down. It needs no grant and ignores the cutoff."""
    if actor.role == Role.STAFF:
        record_staff_action(site_id=guest.site_id, actor=actor, action="rsvp_recorded", subject=guest.name)
        notify_owners(site_id=guest.site_id, topic=Topic.ASSISTANCE)
    return save_answer(guest, seat_answers, RsvpSource.PHONE)


def save_answer(guest: Guest, seat_answers: SeatAnswers, source: str) -> Guest:
    """Overwrite the answer and append it to the history. A retry, which repeats the current answer, adds nothing."""
    if len(seat_answers) > guest.seats:
        detail = f"seat_answers holds {len(seat_answers)} answers for {guest.seats} seats."
        raise InvalidInputError("too_many_seats", detail, field="seat_answers")

    seats = merge_seat_answers(guest.seat_answers, seat_answers)
    changes = {
        **derive_answer_fields(seats),
        "rsvp_source": source,
        "answered_at": timezone.now(),
        "search_text": build_guest_search_text(guest.name, seats),
    }
    parameters = {**changes, "seat_answers": Jsonb(seats), "guest_id": guest.id, "seat_count": guest.seats}
    with connection.cursor() as cursor:
        cursor.execute(SAVE_ANSWER_SQL, parameters)
        is_saved = cursor.rowcount == 1
    if is_saved:
        notify_owners(site_id=guest.site_id, topic=Topic.GUESTS)
    elif not Guest.objects.filter(id=guest.id, seats=guest.seats).exists():
        raise ConflictError("invitation_changed", f"Guest {guest.id} was changed or deleted during the request.")

    for field_name, value in changes.items():
        setattr(guest, field_name, value)
    return guest
