from collections.abc import Sequence
from dataclasses import dataclass

from django.db import transaction

from core.bulk_inserts import copy_rows
from core.errors import InvalidInputError
from guests.importing.columns import Column, map_columns
from guests.importing.duplicates import StoredGuest, build_import_key, find_duplicate_rows, list_namesake_warnings
from guests.importing.entries import EntryReader, GuestEntry, RowWarning, WarningCode
from guests.importing.headers import ColumnField
from guests.importing.tables import Table
from guests.models import Guest
from guests.services.guests import build_guest_fields, generate_unused_codes, require_guest_capacity
from notifications.live_updates import Topic
from sites.countries import COUNTRIES
from sites.models import Site
from sites.services.editing import lock_site, notify_owners


@dataclass(frozen=True)
class ImportResult:
    guests: list[GuestEntry]
    duplicates: list[GuestEntry]
    warnings: list[RowWarning]
    columns: list[Column]
    has_header: bool
    sheet_names: list[str]
    sheet_index: int


def import_guests(
    *,
    site: Site,
    table: Table,
    dry_run: bool,
    column_fields: Sequence[ColumnField] | None = None,
    has_header: bool | None = None,
) -> ImportResult:
    """Add the guests of `table` that the site lacks, in one transaction. Stored guests are never changed."""
    mapping = map_columns(table.rows, column_fields, has_header)
    reader = EntryReader(mapping, COUNTRIES[site.country_code].phone_region)
    entries = reader.read_entries()
    if not entries:
        raise InvalidInputError("no_guests_found", "No row holds a name.", field="file")

    with transaction.atomic():
        lock_site(site)
        stored_guests = [StoredGuest(*values) for values in site.guests.values_list(*StoredGuest._fields)]
        duplicate_rows = find_duplicate_rows(entries, stored_guests)
        new_entries = [entry for entry in entries if entry.row_number not in duplicate_rows]
        require_guest_capacity(site, len(new_entries))
        if not dry_run:
            create_guests(site, new_entries)

    warnings = [warning for warning in reader.warnings if warning.row_number not in duplicate_rows]
    warnings += list_namesake_warnings(new_entries, stored_guests)
    if mapping.is_guessed:
        warnings.insert(0, RowWarning(table.rows[0].number, WarningCode.COLUMNS_GUESSED, ""))
    return ImportResult(
        guests=new_entries,
        duplicates=[entry for entry in entries if entry.row_number in duplicate_rows],
        warnings=sorted(warnings, key=lambda warning: warning.row_number),
        columns=mapping.columns,
        has_header=mapping.header_row is not None,
        sheet_names=table.sheet_names,
        sheet_index=table.sheet_index,
    )


def create_guests(site: Site, entries: list[GuestEntry]) -> None:
    # A generator lets PostgreSQL insert rows while the next ones are built.
    rows = (
        build_guest_fields(
            site_id=site.id,
            name=entry.name,
            group=entry.group,
            email=entry.email,
            phone=entry.phone,
            seats=entry.seats,
            seat_names=entry.seat_names,
            invite_code=invite_code,
            import_key=build_import_key(entry),
        )
        for entry, invite_code in zip(entries, generate_unused_codes(len(entries)), strict=True)
    )
    copy_rows(Guest, rows)
    notify_owners(site_id=site.id, topic=Topic.GUESTS)
