from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from core.bulk_deletes import delete_rows
from core.errors import ConflictError, InvalidInputError
from core.models import update_instance
from guests.codes import generate_invite_code
from guests.models import MAX_GUEST_COUNT, Guest, RsvpRecord
from guests.phones import normalize_phone
from guests.seats import build_guest_search_text, build_seats, resize_seats
from notifications.live_updates import Topic
from sites.countries import COUNTRIES
from sites.models import Site
from sites.services.editing import lock_site, notify_owners


def build_guest_fields(*, name: str, seats: int = 1, seat_names: Sequence[str] = (), **fields: Any) -> dict[str, Any]:
    seat_answers = build_seats(seats, seat_names)
    search_text = build_guest_search_text(name, seat_answers)
    return {"name": name, "seats": seats, "seat_answers": seat_answers, "search_text": search_text, **fields}


def build_guest(**fields: Any) -> Guest:
    return Guest(**build_guest_fields(**fields))


@transaction.atomic
def create_guest(*, site: Site, fields: dict[str, Any]) -> Guest:
    guest = build_guest(site=site, **normalize_contact_fields(site, fields))
    lock_site(site)
    require_guest_capacity(site, 1)
    guest.invite_code = guest.invite_code or generate_unused_codes(1)[0]
    try:
        guest.save(force_insert=True)
    except IntegrityError as error:
        raise ConflictError("invite_code_taken", "invite_code belongs to a guest.", field="invite_code") from error
    notify_owners(site_id=site.id, topic=Topic.GUESTS)
    return guest


@transaction.atomic
def update_guest(*, site: Site, guest_id: UUID, changes: dict[str, Any]) -> Guest:
    guest = get_object_or_404(site.guests.select_for_update(), id=guest_id)
    changes = normalize_contact_fields(site, changes)
    seat_count = changes.get("seats", guest.seats)
    if seat_count < guest.seats_confirmed:
        detail = f"seats={seat_count} is below seats_confirmed={guest.seats_confirmed}."
        raise ConflictError("seats_below_confirmed", detail, field="seats")

    seats = list(guest.seat_answers)
    for seat, seat_name in zip(seats, seat_names := changes.pop("seat_names", []), strict=False):
        seat["name"] = seat_name
    added_seats = build_seats(max(seat_count - len(seats), 0), seat_names[len(seats) :])
    changes["seat_answers"] = resize_seats(seats + added_seats, seat_count)
    changes["search_text"] = build_guest_search_text(changes.get("name", guest.name), changes["seat_answers"])
    if changes.get("email", guest.email) != guest.email:
        changes["is_unsubscribed"] = False
    update_instance(guest, changes)
    notify_owners(site_id=site.id, topic=Topic.GUESTS)
    return guest


def regroup_guests(*, site: Site, guest_ids: list[UUID], group: str) -> None:
    select_guests(site, guest_ids).update(group=group)
    notify_owners(site_id=site.id, topic=Topic.GUESTS)


@transaction.atomic
def delete_guests(*, site: Site, guest_ids: list[UUID]) -> None:
    """The locks keep a simultaneous mailing or RSVP from adding a row that refers to a deleted guest."""
    lock_site(site)
    guests = select_guests(site, guest_ids)
    list(guests.select_for_update().values_list("id"))
    RsvpRecord.objects.filter(guest__in=guests).delete()
    site.deliveries.filter(guest__in=guests).update(guest=None)
    delete_rows(guests)
    notify_owners(site_id=site.id, topic=Topic.GUESTS)


def select_guests(site: Site, guest_ids: list[UUID]) -> QuerySet[Guest]:
    return Guest.objects.filter(site=site, id__any=guest_ids)


def require_guest_capacity(site: Site, added_count: int) -> None:
    """Call it with the site locked."""
    guest_count = site.guests.count() + added_count
    if guest_count > MAX_GUEST_COUNT:
        raise ConflictError("guest_limit_reached", f"{guest_count} guests exceed the limit of {MAX_GUEST_COUNT}.")


def generate_unused_codes(code_count: int) -> list[str]:
    codes: set[str] = set()
    while len(codes) < code_count:
        candidates = {generate_invite_code() for _ in range(code_count - len(codes))}
        used_codes = Guest.objects.filter(invite_code__any=candidates).values_list("invite_code", flat=True)
        codes |= candidates.difference(used_codes)
    return list(codes)


def normalize_contact_fields(site: Site, fields: dict[str, Any]) -> dict[str, Any]:
    """Return a copy of `fields` with the phone in E.164, and with empty text for null."""
    fields = {name: "" if value is None else value for name, value in fields.items()}
    if fields.get("phone"):
        region = COUNTRIES[site.country_code].phone_region
        fields["phone"] = normalize_phone(fields["phone"], region)
        if fields["phone"] is None:
            raise InvalidInputError("phone_invalid", f"phone is not a valid number from {region}.", field="phone")
    return fields
