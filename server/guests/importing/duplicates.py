"""Separates new entries from those that the site, or an earlier row, already holds."""

import hashlib
from collections import defaultdict
from collections.abc import Callable, Iterable
from typing import NamedTuple

from core.text import fold_text
from guests.importing.entries import GuestEntry, RowWarning, WarningCode


class StoredGuest(NamedTuple):
    name: str
    email: str
    phone: str
    invite_code: str
    import_key: str


def build_import_key(guest: GuestEntry | StoredGuest) -> str:
    identity = f"{fold_text(guest.name)}\n{guest.email}\n{guest.phone}"
    return hashlib.blake2b(identity.encode(), digest_size=16).hexdigest()


def find_duplicate_rows(entries: list[GuestEntry], stored_guests: Iterable[StoredGuest]) -> set[int]:
    """Return the row numbers of the entries that must not be added.

    A shared name or a shared address alone never makes two guests one, and a stored guest stands for one entry.
    """
    import_keys = {entry.row_number: build_import_key(entry) for entry in entries}
    duplicate_rows = find_repeated_rows(entries, import_keys)
    unmatched_guests = set(stored_guests)

    def match_by_key(get_guest_key: Callable[[StoredGuest], str], get_entry_key: Callable[[GuestEntry], str]) -> None:
        guests_by_key = defaultdict(list)
        for guest in unmatched_guests:
            guests_by_key[get_guest_key(guest)].append(guest)
        for entry in entries:
            if guests_by_key and entry.row_number not in duplicate_rows and guests_by_key.get(get_entry_key(entry)):
                unmatched_guests.remove(guests_by_key[get_entry_key(entry)].pop())
                duplicate_rows.add(entry.row_number)

    match_by_key(lambda guest: guest.invite_code, lambda entry: entry.invite_code)
    match_by_key(lambda guest: guest.import_key, lambda entry: import_keys[entry.row_number])
    match_by_key(build_import_key, lambda entry: import_keys[entry.row_number])

    guests_by_name = defaultdict(list)
    for guest in sorted(unmatched_guests):
        guests_by_name[fold_text(guest.name)].append(guest)
    for entry in entries:
        if guests_by_name and entry.row_number not in duplicate_rows:
            namesakes = guests_by_name[fold_text(entry.name)]
            if match := next((guest for guest in namesakes if has_compatible_contacts(entry, guest)), None):
                namesakes.remove(match)
                duplicate_rows.add(entry.row_number)
    return duplicate_rows


def find_repeated_rows(entries: list[GuestEntry], import_keys: dict[int, str]) -> set[int]:
    """Rows that repeat an earlier row's name and contacts. Without a contact they may be namesakes, and stay."""
    first_rows: dict[tuple[str, str], int] = {}
    return {
        entry.row_number
        for entry in entries
        if (entry.email or entry.phone)
        and first_rows.setdefault((import_keys[entry.row_number], entry.invite_code), entry.row_number)
        != entry.row_number
    }


def has_compatible_contacts(entry: GuestEntry, guest: StoredGuest) -> bool:
    """True if a contact is the same, or if no contact can be compared."""
    pairs = [pair for pair in [(entry.email, guest.email), (entry.phone, guest.phone)] if all(pair)]
    return not pairs or any(entry_value == guest_value for entry_value, guest_value in pairs)


def list_namesake_warnings(new_entries: list[GuestEntry], stored_guests: Iterable[StoredGuest]) -> list[RowWarning]:
    seen_names = {fold_text(guest.name) for guest in stored_guests}
    warnings = []
    for entry in new_entries:
        name = fold_text(entry.name)
        if name in seen_names:
            warnings.append(RowWarning(entry.row_number, WarningCode.NAME_REPEATED, entry.name))
        seen_names.add(name)
    return warnings
