import io
from decimal import Decimal

import pytest
from babel import Locale
from hypothesis import given, strategies
from openpyxl import load_workbook

from core.spreadsheets import escape_formula, unescape_formula, write_csv, write_xlsx


@pytest.mark.parametrize(
    ("locale_name", "expected_text"), [("pt_BR", "\ufeffÂngela;89,90\r\n"), ("es_MX", "\ufeffÂngela,89.90\r\n")]
)
def test_csv_follows_the_locales_separators(locale_name, expected_text):
    assert write_csv([["Ângela", Decimal("89.90")]], Locale.parse(locale_name)).decode() == expected_text


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1"])
def test_csv_escapes_a_formula(text):
    assert write_csv([[text]], Locale("en")).decode("utf-8-sig") == f"'{text}\r\n"


@given(strategies.text("'=+-@ a"))
def test_escaping_is_reversible(text):
    assert unescape_formula(escape_formula(text)) == text


def test_xlsx_stores_a_formula_as_text():
    cell = load_workbook(io.BytesIO(write_xlsx([["=1+1\x07"]]))).active["A1"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


@pytest.mark.parametrize("text", ["<r>&</r>", "{=1+1}", "#N/A", "https://example.com", "007"])
def test_xlsx_keeps_text_that_resembles_another_type(text):
    cell = load_workbook(io.BytesIO(write_xlsx([[text]]))).active["A1"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)
