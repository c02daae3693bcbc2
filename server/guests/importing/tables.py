"""Turns an uploaded file or pasted text into rows of clean text cells."""

import csv
import io
import re
import unicodedata
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import islice

import charset_normalizer
from openpyxl import load_workbook

from core.errors import DomainError, InvalidInputError, PayloadTooLargeError, UnsupportedMediaError
from core.spreadsheets import unescape_formula
from guests.importing.headers import match_header

MAX_FILE_SIZE = 5 * 1024 * 1024
MAX_UNZIPPED_SIZE = 16 * 1024 * 1024
MAX_ROW_COUNT = 15_000
MAX_COLUMN_COUNT = 150
MAX_CELL_COUNT = 150_000
MAX_XML_TAG_COUNT = 600_000
MAX_CELL_LENGTH = 1300
MAX_ROW_NUMBER = 2**20
SAMPLE_ROW_COUNT = 20
SAMPLE_LENGTH = 50_000
MAX_SHEET_COUNT = 20
DELIMITERS = "\t;,|"
ZIP_SIGNATURE = b"PK\x03\x04"
SEPARATOR_LINE = re.compile(r'"?sep=(.)"?[^\r\n]*', re.IGNORECASE)
# PDF, HTML, XML, JSON, RTF and vCard files decode as text.
OTHER_TEXT_FORMAT = re.compile(r"\s*(%PDF|<|\{|\[\s*\{|BEGIN:VCARD)", re.IGNORECASE)
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
TEXT_FORMULA = re.compile(r'="(.*)"')


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    """The rows that are not empty, numbered as a spreadsheet shows them."""

    rows: list[Row]
    sheet_names: list[str] = field(default_factory=list)
    sheet_index: int = 0


def read_file(content: bytes, sheet_index: int | None = None) -> Table:
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx(content, sheet_index)
    decoding = charset_normalizer.from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    text = str(decoding)
    if decoding is None or "\x00" in text or OTHER_TEXT_FORMAT.match(text):
        raise build_format_error()
    return read_csv(text)


def read_pasted_text(text: str) -> Table:
    """One guest a line. Cells copied from a spreadsheet arrive separated by tabs."""
    return Table(collect_rows(line.split("\t") for line in text.splitlines()))


def require_size_within_limit(size: int, max_size: int = MAX_FILE_SIZE) -> None:
    if size > max_size:
        raise PayloadTooLargeError("list_too_large", f"file holds {size} bytes; the limit is {max_size}.", field="file")


def build_format_error() -> DomainError:
    return UnsupportedMediaError("file_format_unsupported", "file is not a readable CSV or XLSX file.", field="file")


def read_csv(text: str) -> Table:
    try:
        if separator_line := SEPARATOR_LINE.match(text):
            text, delimiter = text[separator_line.end() :], separator_line[1]
        else:
            delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
        # Without `strict`, an unclosed quotation mark turns the rest of the file into one cell.
        return Table(collect_rows(create_csv_reader(text, delimiter, strict=True)))
    except (csv.Error, ValueError) as error:
        raise InvalidInputError("csv_malformed", f"file is not valid CSV: {error}.", field="file") from error


def create_csv_reader(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    return csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict)


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Rank by the most column names in one row, then by the number of cells that most rows have."""
    reader = create_csv_reader(text[:SAMPLE_LENGTH], delimiter, strict=False)
    rows = [cells[:MAX_COLUMN_COUNT] for cells in islice(filter(None, reader), SAMPLE_ROW_COUNT)] or [[]]
    header_count, header_cells = max((sum(map(bool, map(match_header, cells))), cells) for cells in rows)
    cell_counts = sorted(len(cells) for cells in rows)
    is_header_split = header_count > 0 and len(header_cells) > 1
    return header_count * 2 + is_header_split, cell_counts[(len(cell_counts) - 1) // 2]


def read_xlsx(content: bytes, sheet_index: int | None) -> Table:
    """Read the sheet at `sheet_index`, or the first visible sheet that has rows."""
    try:
        require_small_workbook(zipfile.ZipFile(io.BytesIO(content)))
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"][:MAX_SHEET_COUNT]
        for index, sheet in enumerate(sheets):
            if sheet_index in (None, index):
                values = sheet.iter_rows(max_row=MAX_ROW_NUMBER + 1, max_col=MAX_COLUMN_COUNT, values_only=True)
                rows = collect_rows(map(format_values, values))
                if rows or sheet_index == index:
                    return Table(rows, [sheet.title for sheet in sheets], index)
    except DomainError:
        raise
    except Exception as error:
        # openpyxl has no error type of its own for a damaged workbook: it raises whatever its parsers raise.
        raise build_format_error() from error
    return Table([])


def require_small_workbook(archive: zipfile.ZipFile) -> None:
    """Bound the work before parsing. zipfile stops at a member's declared size, so the sum bounds the memory."""
    members = archive.infolist()
    require_size_within_limit(sum(member.file_size for member in members), MAX_UNZIPPED_SIZE)
    if sum(archive.read(member).count(b"<") for member in members) > MAX_XML_TAG_COUNT:
        raise build_table_size_error()


def format_values(values: Sequence[object]) -> list[str]:
    """Return the cells up to the last filled one. openpyxl pads each row to MAX_COLUMN_COUNT."""
    cells: list[str] = []
    remaining_count = len(values) - values.count(None)
    while remaining_count:
        value = values[len(cells)]
        cells.append("" if value is None else str(value))
        remaining_count -= value is not None
    return cells


def collect_rows(cell_rows: Iterable[list[str]]) -> list[Row]:
    raw_rows: list[Row] = []
    cell_count = 0
    for number, cells in enumerate(cell_rows, start=1):
        if any(cells):
            raw_rows.append(Row(number, cells[:MAX_COLUMN_COUNT]))
            cell_count += len(cells) - cells.count("")
        if len(raw_rows) > MAX_ROW_COUNT or cell_count > MAX_CELL_COUNT or number > MAX_ROW_NUMBER:
            raise build_table_size_error()
    rows = (Row(row.number, clean_cells(row.cells)) for row in raw_rows)
    return [row for row in rows if row.cells]


def build_table_size_error() -> DomainError:
    detail = f"file holds more than {MAX_ROW_COUNT} rows or {MAX_CELL_COUNT} cells."
    return InvalidInputError("table_too_large", detail, field="file")


def clean_cells(raw_cells: list[str]) -> list[str]:
    cells = [cell and clean_cell(cell) for cell in raw_cells]
    while cells and not cells[-1]:
        cells.pop()
    return cells


def clean_cell(cell: str) -> str:
    text = unicodedata.normalize("NFC", CONTROL_CHARACTERS.sub("", cell[:MAX_CELL_LENGTH]))
    text = " ".join(text.split())
    return unescape_formula(match[1] if (match := TEXT_FORMULA.fullmatch(text)) else text)
