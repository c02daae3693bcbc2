"""The rows of the two downloads, in the site's language."""

from collections.abc import Iterable

import phonenumbers

from core.spreadsheets import CellValue
from core.translations import translate
from guests.importing.entries import SEAT_NAME_SEPARATOR
from guests.models import Guest, Rsvp
from guests.seats import join_dietary_notes
from guests.selectors import get_personal_url

GUEST_COLUMNS = [
    "name", "group", "phone", "email", "seats", "seat_names", "rsvp", "seats_confirmed", "dietary", "invite_code",
    "personal_url",
]  # fmt: skip
CATERER_COLUMNS = ["person", "invitation", "group", "dietary"]


def build_guest_rows(guests: Iterable[Guest], locale: str) -> list[list[CellValue]]:
    rows: list[list[CellValue]] = [translate_columns(GUEST_COLUMNS, locale)]
    for guest in guests:
        seat_names = f" {SEAT_NAME_SEPARATOR} ".join(seat["name"] for seat in guest.seat_answers)
        rows.append(
            [
                guest.name,
                guest.group,
                format_phone(guest.phone),
                guest.email,
                guest.seats,
                seat_names.rstrip(f" {SEAT_NAME_SEPARATOR}").lstrip(),
                translate(locale, f"guest_export.rsvp.{guest.rsvp}"),
                guest.seats_confirmed,
                join_dietary_notes(guest.seat_answers),
                guest.invite_code,
                get_personal_url(guest),
            ]
        )
    return rows


def build_caterer_rows(guests: Iterable[Guest], locale: str) -> list[list[CellValue]]:
    """One row for each confirmed seat, without contact details."""
    rows: list[list[CellValue]] = [translate_columns(CATERER_COLUMNS, locale)]
    for guest in guests:
        for index, seat in enumerate(guest.seat_answers):
            if guest.rsvp == Rsvp.YES and seat["attending"]:
                default_name = translate(locale, "guest_export.companion", name=guest.name) if index else guest.name
                rows.append([seat["name"] or default_name, guest.name, guest.group, seat["dietary"]])
    return rows


def translate_columns(column_keys: list[str], locale: str) -> list[CellValue]:
    return [translate(locale, f"guest_export.columns.{key}") for key in column_keys]


def format_phone(phone: str) -> str:
    """The spaces of the international format keep a spreadsheet from reading the number as a quantity."""
    if not phone:
        return ""
    return phonenumbers.format_number(phonenumbers.parse(phone), phonenumbers.PhoneNumberFormat.INTERNATIONAL)
