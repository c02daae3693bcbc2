"""Builds one entry for each invitation from the mapped rows. A bad cell gives a warning, never a lost guest."""

import re
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from enum import StrEnum

from core.errors import ConflictError
from core.text import fold_text
from guests.importing.columns import ColumnMapping, get_cell, pair_companion_columns
from guests.importing.headers import ColumnField, is_mobile_header
from guests.importing.tables import Row
from guests.importing.values import (
    has_letter,
    is_placeholder,
    parse_companions,
    parse_count,
    parse_email,
    parse_group,
    parse_phone,
)
from guests.models import MAX_GROUP_LENGTH, MAX_GUEST_COUNT, MAX_NAME_LENGTH, MAX_SEAT_COUNT

SEAT_NAME_SEPARATOR = "|"
TOTALS_PATTERN = re.compile(
    r"(sub ?|grand )?(total|totais|totales|totals|soma|suma|sum)"
    r"( (geral|general|de|of|convidados|convites|pessoas|lugares|invitados|personas|pases|guests|people|seats))*"
    r"[\W\d]*",
    re.IGNORECASE,
)
LIST_MARKER = re.compile(r"^(\d+ ?[-.)º°]|[-–•*·]) ?")
SEAT_SUFFIX = re.compile(r" ?(?:\+ ?(?P<extra>\d)|\((?P<total>\d{1,2})\))$", re.ASCII)


class WarningCode(StrEnum):
    COLUMNS_GUESSED = "columns_guessed"
    NAME_MISSING = "name_missing"
    NAME_REPEATED = "name_repeated"
    EMAIL_INVALID = "email_invalid"
    PHONE_INVALID = "phone_invalid"
    SEATS_INVALID = "seats_invalid"
    SEATS_OVER_LIMIT = "seats_over_limit"
    TEXT_TRUNCATED = "text_truncated"


@dataclass(frozen=True)
class RowWarning:
    row_number: int
    code: WarningCode
    value: str


@dataclass
class GuestEntry:
    row_number: int
    name: str
    group: str = ""
    email: str = ""
    phone: str = ""
    seats: int = 1
    seat_names: list[str] = field(default_factory=list)
    invite_code: str = ""


class EntryReader:
    def __init__(self, mapping: ColumnMapping, region: str) -> None:
        self.mapping = mapping
        self.region = region
        self.warnings: list[RowWarning] = []
        self.indexes: dict[ColumnField, list[int]] = defaultdict(list)
        for index, column in enumerate(mapping.columns):
            self.indexes[column.field].append(index)
        self.indexes[ColumnField.PHONE].sort(key=lambda index: not is_mobile_header(mapping.columns[index].header))
        self.companion_last_name_indexes = pair_companion_columns(mapping.columns)

    def read_entries(self) -> list[GuestEntry]:
        row_groups = self.group_rows()
        if len(row_groups) > MAX_GUEST_COUNT:
            detail = f"{len(row_groups)} guests exceed the limit of {MAX_GUEST_COUNT}."
            raise ConflictError("guest_limit_reached", detail)
        return [self.build_entry(rows) for rows in row_groups]

    def group_rows(self) -> list[list[Row]]:
        """Return the rows of each invitation: those that share a party, or that follow an invitation's name."""
        groups: dict[str | int, list[Row]] = {}
        invitation_row: Row | None = None
        for row in self.mapping.data_rows:
            if self.is_summary_row(row):
                continue
            invitation_name = self.get_value(row, ColumnField.INVITATION_NAME)
            party = fold_text(self.get_value(row, ColumnField.PARTY))
            person_name = self.get_person_name(row)
            if not has_letter(person_name + invitation_name + party):
                self.add_warning(row, WarningCode.NAME_MISSING, " · ".join(filter(None, row.cells)))
            elif invitation_row and person_name and self.is_same_invitation(invitation_name, invitation_row):
                groups[invitation_row.number].append(row)
            elif invitation_name:
                invitation_row, groups[row.number] = row, [row]
            else:
                groups.setdefault(party or row.number, []).append(row)
        return list(groups.values())

    def is_same_invitation(self, invitation_name: str, first_row: Row) -> bool:
        return invitation_name in ("", self.get_value(first_row, ColumnField.INVITATION_NAME))

    def is_summary_row(self, row: Row) -> bool:
        """A totals row, a row of placeholders, or the header repeated on a later page."""
        first_text = next(filter(has_letter, row.cells), "")
        is_repeated_header = self.mapping.header_row is not None and row.cells == self.mapping.header_row.cells
        return is_repeated_header or bool(TOTALS_PATTERN.fullmatch(first_text)) or all(map(is_placeholder, row.cells))

    def build_entry(self, rows: list[Row]) -> GuestEntry:
        first_row = rows[0]
        person_names = [self.get_person_name(row) for row in rows]
        party = self.get_value(first_row, ColumnField.PARTY)
        # A party is either a label to show, such as "Família Teles", or an identifier, such as "teles-2".
        is_party_label = len(rows) > 1 and " " in party and not re.search(r"\d", party)
        name = self.get_value(first_row, ColumnField.INVITATION_NAME) or (party if is_party_label else person_names[0])
        name, seat_count = name or party, self.read_seat_count(rows)
        if len(self.mapping.columns) == 1:
            name, seat_count = split_list_item(name)

        seat_names = self.read_seat_names(rows, person_names)
        seat_count = max(seat_count or len(seat_names), len(rows), 1)
        if seat_count > MAX_SEAT_COUNT:
            self.add_warning(first_row, WarningCode.SEATS_OVER_LIMIT, str(seat_count))
        seat_count = min(seat_count, MAX_SEAT_COUNT)
        group = next(filter(None, (parse_group(self.get_value(row, ColumnField.GROUP)) for row in rows)), "")
        has_named_seat = any(seat_name not in ("", name) for seat_name in seat_names)
        if not has_named_seat and not self.indexes[ColumnField.SEAT_NAMES]:
            seat_names = []
        return GuestEntry(
            row_number=first_row.number,
            name=self.truncate_text(first_row, name, MAX_NAME_LENGTH),
            group=self.truncate_text(first_row, group, MAX_GROUP_LENGTH),
            email=self.read_contact(rows, ColumnField.EMAIL, WarningCode.EMAIL_INVALID, self.parse_row_email),
            phone=self.read_contact(rows, ColumnField.PHONE, WarningCode.PHONE_INVALID, self.parse_row_phone),
            seats=seat_count,
            seat_names=[self.truncate_text(first_row, name, MAX_NAME_LENGTH) for name in seat_names[:seat_count]],
            invite_code=self.get_value(first_row, ColumnField.INVITE_CODE),
        )

    def get_person_name(self, row: Row) -> str:
        name = self.get_value(row, ColumnField.NAME)
        other_names = self.list_values(row, ColumnField.MIDDLE_NAME) + self.list_values(row, ColumnField.LAST_NAME)
        is_full_name = bool(other_names) and name.casefold().endswith(f" {other_names[-1].casefold()}")
        return name if is_full_name else " ".join([name, *other_names]).strip()

    def read_seat_count(self, rows: list[Row]) -> int | None:
        for row in rows:
            if text := self.get_value(row, ColumnField.SEATS):
                if seat_count := parse_count(text):
                    return seat_count
                self.add_warning(row, WarningCode.SEATS_INVALID, text)
        return None

    def read_seat_names(self, rows: list[Row], person_names: list[str]) -> list[str]:
        if text := self.get_value(rows[0], ColumnField.SEAT_NAMES):
            return [name.strip() for name in text.split(SEAT_NAME_SEPARATOR)]
        if self.indexes[ColumnField.SEAT_NAMES]:
            return []
        seat_names: list[str] = []
        for row, person_name in zip(rows, person_names, strict=True):
            adult_count = parse_count(self.get_value(row, ColumnField.ADULTS)) or 1
            seat_names += [person_name, *[""] * min(adult_count - 1, MAX_SEAT_COUNT), *self.read_companions(row)]
        return seat_names

    def read_companions(self, row: Row) -> list[str]:
        companions: list[str] = []
        for index in self.indexes[ColumnField.COMPANIONS]:
            if not is_placeholder(text := get_cell(row, index)):
                names = parse_companions(text, MAX_SEAT_COUNT)
                if names and names[-1] and index in self.companion_last_name_indexes:
                    names[-1] = f"{names[-1]} {get_cell(row, self.companion_last_name_indexes[index])}".strip()
                companions += names
        return companions

    def read_contact(
        self, rows: list[Row], column_field: ColumnField, code: WarningCode, parse: Callable[[Row, str], str | None]
    ) -> str:
        """Return the first value that `parse` accepts. If there is none, warn about the first that it refused."""
        cells = [(row, text) for row in rows for text in self.list_values(row, column_field)]
        value = next(filter(None, (parse(row, text) for row, text in cells)), "")
        if cells and not value:
            self.add_warning(cells[0][0], code, cells[0][1])
        return value

    def parse_row_email(self, row: Row, text: str) -> str | None:
        return parse_email(text)

    def parse_row_phone(self, row: Row, text: str) -> str | None:
        calling_code = parse_count(self.get_value(row, ColumnField.CALLING_CODE))
        prefix = f"+{calling_code} " if calling_code else ""
        return parse_phone(text, self.region, prefix + self.get_value(row, ColumnField.AREA_CODE))

    def list_values(self, row: Row, column_field: ColumnField) -> list[str]:
        indexes = self.indexes[column_field]
        return [cell for index in indexes if (cell := get_cell(row, index)) and not is_placeholder(cell)]

    def get_value(self, row: Row, column_field: ColumnField) -> str:
        for index in self.indexes[column_field]:
            if not is_placeholder(cell := get_cell(row, index)):
                return cell
        return ""

    def truncate_text(self, row: Row, text: str, max_length: int) -> str:
        if len(text) > max_length:
            self.add_warning(row, WarningCode.TEXT_TRUNCATED, text)
        return text[:max_length].rstrip()

    def add_warning(self, row: Row, code: WarningCode, value: str) -> None:
        self.warnings.append(RowWarning(row.number, code, value[:MAX_NAME_LENGTH]))


def split_list_item(text: str) -> tuple[str, int | None]:
    """Return the name and the seat count of a typed line, such as "1. Ana Lima +1" or "- Família Teles (4)"."""
    text = LIST_MARKER.sub("", text) or text
    suffix = SEAT_SUFFIX.search(text)
    if suffix is None or suffix.start() == 0:
        return text, None
    return text[: suffix.start()], int(suffix["total"] or int(suffix["extra"]) + 1)
