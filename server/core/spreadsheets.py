"""Writes CSV and XLSX downloads in which text stays text: no cell is ever a live formula."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal

from babel import Locale, numbers
from django.http import HttpResponse
from django.utils.http import content_disposition_header
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from xlsxwriter import Workbook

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
    output = io.BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        sheet = workbook.add_worksheet()
        sheet.freeze_panes(1, 0)
        for column_index, column in enumerate(zip(*rows, strict=False)):
            text_width = max(len(str(value)) for value in column)
            sheet.set_column(column_index, column_index, min(text_width + 2, MAX_COLUMN_WIDTH))
        for row_index, row in enumerate(rows):
            for column_index, value in enumerate(row):
                if not isinstance(value, str):
                    sheet.write_number(row_index, column_index, value)
                elif value:
                    sheet.write_string(row_index, column_index, ILLEGAL_CHARACTERS_RE.sub("", value))
    return output.getvalue()
