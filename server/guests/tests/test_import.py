import contextlib
import io
import zipfile
from functools import partial

import pytest
from hypothesis import given, settings, strategies

from core.errors import DomainError
from core.tests.clients import create_user_client
from core.tests.concurrency import run_concurrently
from guests.importing.columns import map_columns
from guests.importing.entries import EntryReader
from guests.importing.tables import MAX_FILE_SIZE, MAX_ROW_COUNT, MAX_UNZIPPED_SIZE, read_file
from guests.models import MAX_GUEST_COUNT, MAX_NAME_LENGTH, MAX_SEAT_COUNT
from guests.services.rsvp import record_rsvp
from guests.tests.factories import GuestFactory
from guests.tests.uploads import GUEST_LIST_DIRECTORY, build_xlsx, upload_list

EXCEL_LIST = (GUEST_LIST_DIRECTORY / "excel-pt-br.csv").read_bytes()
NAMESAKE_LIST = (GUEST_LIST_DIRECTORY / "namesakes-and-shared-email.csv").read_bytes()
SAMPLE_FILES = [path.read_bytes() for path in sorted(GUEST_LIST_DIRECTORY.glob("*.csv"))]
XLSX_LIST = build_xlsx([["Nome", "Lugares"], ["Ana Lima", 2]])


def build_zip(members):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_long_list(row_count):
    return "Nome;Lugares\n" + "".join(f"Pessoa {index};2\n" for index in range(row_count))


def list_warnings(response):
    return [(warning["row_number"], warning["code"]) for warning in response.json()["warnings"]]


def test_a_preview_stores_nothing(site, owner_client):
    response = upload_list(owner_client, site, EXCEL_LIST, dry_run=True)

    assert (len(response.json()["guests"]), site.guests.count()) == (3, 0)


def test_a_phone_in_scientific_notation_warns_with_its_row_number(site, owner_client):
    assert list_warnings(upload_list(owner_client, site, EXCEL_LIST)) == [(5, "phone_invalid")]


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("Ana Lima;ana@;1", "email_invalid"),
        ("Ana Lima;;muitos", "seats_invalid"),
        ("Ana Lima;;25", "seats_over_limit"),
        (f"{'A' * 200};;1", "text_truncated"),
    ],
)
def test_a_bad_cell_warns_and_keeps_the_guest(site, owner_client, row, expected_code):
    response = upload_list(owner_client, site, f"Nome;E-mail;Lugares\n{row}")

    assert (list_warnings(response), site.guests.count()) == ([(2, expected_code)], 1)


def test_backslashes_and_quotation_marks_are_stored_as_typed(site, owner_client):
    upload_list(owner_client, site, 'Nome;Grupo;Acompanhante\nAna \\N Lima;\\.a;Rui \\t "Ruivo"')

    guest = site.guests.get()
    assert (guest.name, guest.group, guest.seat_answers[1]["name"]) == ("Ana \\N Lima", "\\.a", 'Rui \\t "Ruivo"')


def test_a_row_without_a_name_warns(site, owner_client):
    response = upload_list(owner_client, site, "Nome;E-mail\nAna Lima;\n;rui@example.com")

    assert list_warnings(response) == [(3, "name_missing")]


def test_a_shared_email_does_not_merge_two_guests(site, owner_client):
    upload_list(owner_client, site, NAMESAKE_LIST)

    assert site.guests.filter(email="casa@example.com").count() == 2


def test_a_reimport_adds_nobody_and_keeps_answers(site, owner, owner_client):
    upload_list(owner_client, site, NAMESAKE_LIST)
    record_rsvp(guest=site.guests.get(name="Caio Dias"), seat_answers=[{"attending": True}], actor=owner)

    response = upload_list(owner_client, site, NAMESAKE_LIST)

    assert (len(response.json()["duplicates"]), site.guests.count()) == (4, 4)
    assert site.guests.get(name="Caio Dias").rsvp == "yes"


def test_a_reimport_recognizes_a_guest_who_was_edited(site, owner_client):
    upload_list(owner_client, site, NAMESAKE_LIST)
    site.guests.filter(name="Caio Dias").update(name="Caio Dias Neto", email="caio@example.com")

    assert upload_list(owner_client, site, NAMESAKE_LIST).json()["guests"] == []


def test_a_typed_guest_is_recognized_by_name(site, owner_client):
    GuestFactory(site=site, name="CONCEICAO ARAUJO")

    duplicates = upload_list(owner_client, site, EXCEL_LIST).json()["duplicates"]

    assert [guest["name"] for guest in duplicates] == ["Conceição Araújo"]


def test_a_namesake_with_other_contacts_is_added_with_a_warning(site, owner_client):
    GuestFactory(site=site, name="Rita Prado", email="rita1@example.com")

    response = upload_list(owner_client, site, "Nome;E-mail\nRita Prado;rita2@example.com")

    assert (list_warnings(response), site.guests.count()) == ([(2, "name_repeated")], 2)


def test_a_row_repeated_with_its_contacts_is_added_once(site, owner_client):
    upload_list(owner_client, site, "Nome;E-mail\nRita Prado;rita@example.com\nrita prado;RITA@example.com")

    assert site.guests.count() == 1


@pytest.mark.django_db(transaction=True)
def test_simultaneous_imports_add_each_guest_once(site, owner):
    run_concurrently(*[partial(upload_list, create_user_client(owner), site, EXCEL_LIST) for _ in range(3)])

    assert site.guests.count() == 3


def test_the_largest_list_takes_under_twenty_queries(site, owner_client, django_assert_max_num_queries):
    with django_assert_max_num_queries(19):
        upload_list(owner_client, site, build_long_list(MAX_GUEST_COUNT))

    assert site.guests.count() == MAX_GUEST_COUNT


def test_stored_guests_count_towards_the_limit(site, owner_client):
    GuestFactory(site=site)

    assert upload_list(owner_client, site, build_long_list(MAX_GUEST_COUNT)).json()["code"] == "guest_limit_reached"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "file_empty", id="empty"),
        pytest.param(b";;\r\n;;\r\n", "file_empty", id="separators"),
        pytest.param(b"Nome;Celular\r\n", "no_guests_found", id="header_only"),
        pytest.param(b"E-mail;Lugares\nana@example.com;2", "name_column_missing", id="no_names"),
        pytest.param(b"Grupo;Lugares\nPrimos;2", "name_column_missing", id="groups_only"),
        pytest.param(b"Data;Item;Valor\n01/02/2027;Bolo;900", "name_column_missing", id="budget"),
        pytest.param(b'Nome;Lugares\n"Ana;2\nRui;1\n', "csv_malformed", id="open_quote"),
        pytest.param(b"%PDF-1.7\n1 0 obj", "file_format_unsupported", id="pdf"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(500), "file_format_unsupported", id="xls"),
        pytest.param(build_zip({"content.xml": "<a/>"}), "file_format_unsupported", id="other_zip"),
        pytest.param(XLSX_LIST[:-100], "file_format_unsupported", id="truncated_xlsx"),
        pytest.param(b"a" * (MAX_FILE_SIZE + 1), "list_too_large", id="large_file"),
        pytest.param(build_zip({"a.xml": bytes(MAX_UNZIPPED_SIZE + 1)}), "list_too_large", id="zip_bomb"),
        pytest.param(build_long_list(MAX_GUEST_COUNT + 1), "guest_limit_reached", id="many_guests"),
        pytest.param(build_long_list(MAX_ROW_COUNT + 1), "table_too_large", id="many_rows"),
        pytest.param(("a;" * 100 + "\n") * 2000, "table_too_large", id="many_cells"),
        pytest.param(build_zip({"a.xml": "<c/>" * 1_000_000}), "table_too_large", id="many_xml_elements"),
    ],
)
def test_an_unusable_file_names_its_cause_and_changes_nothing(site, owner_client, content, expected_code):
    response = upload_list(owner_client, site, content)

    assert (response.json()["code"], site.guests.count()) == (expected_code, 0)


@strategies.composite
def generate_damaged_files(draw):
    content = bytearray(draw(strategies.sampled_from([*SAMPLE_FILES, XLSX_LIST])))
    fragments = strategies.binary(max_size=4) | strategies.sampled_from([b";", b",", b'"', b"\n", b"\t", b"99", b"@"])
    for _ in range(draw(strategies.integers(1, 6))):
        start = draw(strategies.integers(0, len(content)))
        content[start : start + draw(strategies.integers(0, 12))] = draw(fragments)
    return bytes(content)


@settings(max_examples=300)
@given(generate_damaged_files() | strategies.text().map(str.encode))
def test_any_file_gives_storable_guests_or_a_named_error(content):
    entries = []
    with contextlib.suppress(DomainError):
        entries = EntryReader(map_columns(read_file(content).rows), "BR").read_entries()

    for entry in entries:
        assert 0 < len(entry.name) <= MAX_NAME_LENGTH
        assert len(entry.seat_names) <= entry.seats <= MAX_SEAT_COUNT
        assert "\x00" not in entry.name + entry.group + entry.email
