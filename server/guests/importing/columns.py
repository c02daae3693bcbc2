"""Finds a table's header row and decides what each column holds."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial

from core.errors import InvalidInputError
from guests.importing.headers import ColumnField, list_companion_words, match_header, normalize_header
from guests.importing.tables import SAMPLE_ROW_COUNT, Row
from guests.importing.values import has_letter, is_placeholder, parse_count

NAME_FIELDS = {ColumnField.NAME, ColumnField.INVITATION_NAME, ColumnField.PARTY}
CONTACT_FIELDS = {ColumnField.EMAIL, ColumnField.PHONE}
PHONE_SHAPE = re.compile(r"[+(]*\d(?:[ ().-]*\d){7,14}")
DATE_SHAPE = re.compile(r"\d{1,4}[-.]\d{1,2}[-.]\d{1,4}")
# A row with one known column name can be a guest, so it counts as the header only near the top.
MAX_WEAK_HEADER_INDEX = 2


@dataclass(frozen=True)
class Column:
    header: str
    sample: str
    field: ColumnField


@dataclass(frozen=True)
class ColumnMapping:
    columns: list[Column]
    header_row: Row | None
    data_rows: list[Row]
    is_guessed: bool


def map_columns(
    rows: list[Row], column_fields: Sequence[ColumnField] | None = None, has_header: bool | None = None
) -> ColumnMapping:
    """Map by column name, then by content. `column_fields` and `has_header` are the couple's corrections."""
    if not rows:
        raise InvalidInputError("file_empty", "The list holds no rows.", field="file")
    header_index = None if has_header is False else find_header_index(rows)
    if header_index is None and has_header:
        header_index = 0
    header_row = None if header_index is None else rows[header_index]
    data_rows = rows if header_index is None else rows[header_index + 1 :]

    column_indexes = range(max(len(row.cells) for row in rows))
    headers = [get_cell(header_row, index) if header_row else "" for index in column_indexes]
    samples = [list_samples(data_rows, index) for index in column_indexes]
    if column_fields is None:
        fields, is_guessed = detect_fields(headers, [classify_values(values) for values in samples])
    else:
        fields, is_guessed = [*column_fields, *[ColumnField.IGNORED] * len(headers)], False
    columns = [Column(headers[index], next(iter(samples[index]), ""), fields[index]) for index in column_indexes]
    if not any(column.field in NAME_FIELDS for column in columns):
        raise InvalidInputError("name_column_missing", "No column holds the guests' names.", field="file")
    return ColumnMapping(columns, header_row, data_rows, is_guessed)


def pair_companion_columns(columns: list[Column]) -> dict[int, int]:
    """Map the index of a companion's column to that of the last name: by header, or else the nearest to its left."""

    def rank_candidate(last_name_index: int, index: int) -> tuple[bool, bool, int]:
        words, last_name_words = (list_companion_words(columns[i].header) for i in (index, last_name_index))
        return words == last_name_words, index < last_name_index, -abs(last_name_index - index)

    companion_indexes = [index for index, column in enumerate(columns) if column.field == ColumnField.COMPANIONS]
    return {
        max(companion_indexes, key=partial(rank_candidate, index)): index
        for index, column in enumerate(columns)
        if column.field == ColumnField.COMPANION_LAST_NAME and companion_indexes
    }


def get_cell(row: Row, index: int) -> str:
    return row.cells[index] if index < len(row.cells) else ""


def list_samples(rows: list[Row], index: int) -> list[str]:
    cells = (get_cell(row, index) for row in rows[: SAMPLE_ROW_COUNT * 10])
    return [cell for cell in cells if cell and not is_placeholder(cell)][:SAMPLE_ROW_COUNT]


def find_header_index(rows: list[Row]) -> int | None:
    best_index, best_count = None, 1
    for index, row in enumerate(rows[:SAMPLE_ROW_COUNT]):
        fields = {match_header(cell) for cell in row.cells} - {None}
        is_weak_header = (
            index <= MAX_WEAK_HEADER_INDEX and best_count == 1 and match_header(row.cells[0]) in NAME_FIELDS
        )
        if (len(fields) > best_count or is_weak_header) and is_all_text(row):
            best_index, best_count = index, len(fields)
    if best_index is None and is_all_text(rows[0]) and has_typed_column(rows):
        return 0
    return best_index


def is_all_text(row: Row) -> bool:
    return all(classify_value(cell) not in {*CONTACT_FIELDS, ColumnField.SEATS} for cell in row.cells)


def has_typed_column(rows: list[Row]) -> bool:
    """Whether a text cell of the first row stands above numbers or contacts, as an unknown column name does."""
    return any(
        classify_values(list_samples(rows[1:], index)) in {*CONTACT_FIELDS, ColumnField.SEATS}
        for index, cell in enumerate(rows[0].cells)
        if has_letter(cell) and not is_placeholder(cell)
    )


def classify_value(value: str) -> ColumnField:
    if "@" in value:
        return ColumnField.EMAIL
    if PHONE_SHAPE.fullmatch(value) and not DATE_SHAPE.fullmatch(value):
        return ColumnField.PHONE
    if parse_count(value) is not None:
        return ColumnField.SEATS
    return ColumnField.NAME if has_letter(value) else ColumnField.IGNORED


def classify_values(values: list[str]) -> ColumnField:
    return Counter(map(classify_value, values)).most_common(1)[0][0] if values else ColumnField.IGNORED


def detect_fields(headers: list[str], content_fields: list[ColumnField]) -> tuple[list[ColumnField], bool]:
    """Return each column's field, and whether the name column of a wider table is a guess."""
    fields = [match_header(header) or ColumnField.IGNORED for header in headers]
    for index, content_field in enumerate(content_fields):
        # "Convidados" heads either names or counts; "Contato" heads either addresses or phones.
        if fields[index] == ColumnField.NAME and content_field == ColumnField.SEATS:
            fields[index] = ColumnField.SEATS
        elif fields[index] == ColumnField.IGNORED and content_field in CONTACT_FIELDS - set(fields):
            is_document_number = re.search(r"(?i)cpf|rg\b|dni|rut|cep|zip|postal|doc|fax|\bid\b", headers[index])
            fields[index] = ColumnField.IGNORED if is_document_number else content_field
    if NAME_FIELDS.intersection(fields):
        return fields, False

    # Without a known name, the names are in the first column that holds more than row numbers.
    skipped_fields = {ColumnField.SEATS} if any(headers) else {ColumnField.SEATS, ColumnField.IGNORED}
    name_index = next((index for index, field in enumerate(content_fields) if field not in skipped_fields), 0)
    is_unclaimed = fields[name_index] == ColumnField.IGNORED or normalize_header(headers[name_index]) == "familia"
    if content_fields[name_index] == ColumnField.NAME and is_unclaimed:
        fields[name_index] = ColumnField.NAME
        if not any(headers) and ColumnField.SEATS in content_fields[name_index:]:
            fields[content_fields.index(ColumnField.SEATS, name_index)] = ColumnField.SEATS
    return fields, len(fields) > 1
