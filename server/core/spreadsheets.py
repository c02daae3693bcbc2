"""Writes CSV and XLSX downloads in which text stays text: no cell is ever a live formula."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal

from babel import Locale, numbers
from django.http import HttpResponse
from django.utils.http import content_disposition_header
from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.utils import get_column_letter

CellValue = str | int | Decimal
Rows = Sequence[Sequence[CellValue]]

CONTENT_TYPES = {
    "csv": "text/csv; charset=utf-8",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
FORMULA_PATTERN = re.compile(r"'*\s*[=+\-@]")
MAX_COLUMN_WIDTH = 50


def build_spreadsheet_response(*, rows: Rows, file_stem: str, file_format: str, locale: Locale) -> HttpResponse:
    """Return `rows`, of which the first is the header, as a download in `file_format`: "csv" or "xlsx"."""
    content = write_csv(rows, locale) if file_format == "csv" else write_xlsx(rows)
    headers = {
        "Content-Disposition": content_disposition_header(True, f"{file_stem}.{file_format}"),
        "Cache-Control": "private, no-store",
    }
    return HttpResponse(content, content_type=CONTENT_TYPES[file_format], headers=headers)


def write_csv(rows: Iterable[Sequence[CellValue]], locale: Locale) -> bytes:
    """Write what Excel opens in `locale`: a byte order mark, and semicolons where the decimal symbol is a comma."""
    decimal_symbol = numbers.get_decimal_symbol(locale)
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";" if decimal_symbol == "," else ",")
    for row in rows:
        writer.writerow(
            escape_formula(value) if isinstance(value, str) else str(value).replace(".", decimal_symbol)
            for value in row
        )
    return output.getvalue().encode("utf-8-sig")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text


def write_xlsx(rows: Rows) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet()
    sheet.freeze_panes = "A2"
    for column_number, column in enumerate(zip(*rows, strict=False), start=1):
        text_width = max(len(str(value)) for value in column)
        sheet.column_dimensions[get_column_letter(column_number)].width = min(text_width + 2, MAX_COLUMN_WIDTH)

    def build_cell(value: CellValue) -> object:
        if not isinstance(value, str):
            return value
        text = ILLEGAL_CHARACTERS_RE.sub("", value)
        if not text.startswith(("=", "#")):
            return text or None
        # openpyxl would store this text as a formula or as an error value.
        cell = WriteOnlyCell(sheet, text)
        cell.data_type = "s"
        return cell

    for row in rows:
        sheet.append([build_cell(value) for value in row])
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
