import csv
import io
import json

import pytest

from guests.tests.uploads import GUEST_FIELDS, GUEST_LIST_DIRECTORY, build_xlsx, list_result_guests, upload_list
from sites.models import Site

EXPECTED_LISTS = json.loads((GUEST_LIST_DIRECTORY / "expected.json").read_bytes())


def read_rows(file_name):
    content = (GUEST_LIST_DIRECTORY / file_name).read_bytes()
    text = content.decode("cp1252" if file_name == "excel-pt-br.csv" else "utf-8-sig").removeprefix("sep=;\n")
    return list(csv.reader(io.StringIO(text), delimiter=";" if ";" in text else ","))


def save_csv(rows, delimiter=",", line_end="\r\n", encoding="utf-8", quoting=csv.QUOTE_MINIMAL):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter, lineterminator=line_end, quoting=quoting).writerows(rows)
    return output.getvalue().encode(encoding)


RESAVINGS = {
    "commas": save_csv,
    "semicolons_in_windows_1252": lambda rows: save_csv(rows, ";", encoding="cp1252"),
    "tabs_in_utf_16": lambda rows: save_csv(rows, "\t", encoding="utf-16"),
    "carriage_returns": lambda rows: save_csv(rows, line_end="\r"),
    "all_quoted": lambda rows: save_csv(rows, ";", quoting=csv.QUOTE_ALL),
    "title_rows": lambda rows: save_csv([["Convidados"], ["Atualizada em 3 de maio, 2027"], [], *rows]),
    "empty_first_column": lambda rows: save_csv([["", *row] for row in rows]),
    "totals_row": lambda rows: save_csv([*rows, [], ["TOTAL", "", "7"]]),
    "xlsx": build_xlsx,
}


def use_country(site, file_name):
    Site.objects.filter(id=site.id).update(country_code=EXPECTED_LISTS[file_name]["country_code"])


def preview_list(client, site, content, **fields):
    return list_result_guests(upload_list(client, site, content, dry_run=True, **fields))


@pytest.mark.parametrize("file_name", EXPECTED_LISTS)
def test_a_sample_list_stores_its_expected_guests(site, owner_client, file_name):
    use_country(site, file_name)

    upload_list(owner_client, site, (GUEST_LIST_DIRECTORY / file_name).read_bytes())

    stored_guests = site.guests.order_by("created_at").values(*GUEST_FIELDS)
    guests = [{key: value for key, value in guest.items() if value} for guest in stored_guests]
    assert guests == EXPECTED_LISTS[file_name]["guests"]


@pytest.mark.parametrize("resaving", RESAVINGS)
@pytest.mark.parametrize("file_name", EXPECTED_LISTS)
def test_a_resaved_list_gives_the_same_guests(site, owner_client, file_name, resaving):
    use_country(site, file_name)

    guests = preview_list(owner_client, site, RESAVINGS[resaving](read_rows(file_name)))

    assert guests == EXPECTED_LISTS[file_name]["guests"]


@pytest.mark.parametrize(
    ("content", "expected_guests"),
    [
        pytest.param(
            "First Name,Middle Name,Last Name,Title,E-mail Address,E-mail Display Name,Home Phone,Mobile Phone,"
            "Business Fax,Manager's Name,Categories\n"
            "Iara,,Melo,Dra.,iara@example.com,Iara (iara@example.com),(31) 3222-1100,(31) 98123-4567,,Rui,Trabalho",
            [
                {
                    "name": "Iara Melo",
                    "seats": 1,
                    "email": "iara@example.com",
                    "phone": "+5531981234567",
                    "group": "Trabalho",
                }
            ],
            id="outlook",
        ),
        pytest.param(
            "Name,Given Name,Additional Name,Family Name,Group Membership\nDavi Luís Rocha,Davi,Luís,Rocha,* starred",
            [{"name": "Davi Luís Rocha", "seats": 1}],
            id="full_and_split_name",
        ),
        pytest.param(
            "First Name,Last Name,Party,Email\nRui,Teles,The Teles Family,\nOlga,Prado,,\n"
            "Bia,Teles,The Teles Family,bia@example.com\nIvo,Reis,,",
            [
                {"name": "The Teles Family", "seats": 2, "email": "bia@example.com"},
                {"name": "Olga Prado", "seats": 1},
                {"name": "Ivo Reis", "seats": 1},
            ],
            id="party_label",
        ),
        pytest.param(
            "first name,last name,party\nRui,Teles,7\nBia,Teles,7",
            [{"name": "Rui Teles", "seats": 2}],
            id="party_identifier",
        ),
        pytest.param(
            "Ana Lima\nDias, Bia\nRui Teles",
            [{"name": "Ana Lima", "seats": 1}, {"name": "Dias, Bia", "seats": 1}, {"name": "Rui Teles", "seats": 1}],
            id="single_column",
        ),
        pytest.param("Nome\nDias, Bia", [{"name": "Dias, Bia", "seats": 1}], id="single_column_with_header"),
        pytest.param(
            "1;Ana Lima;(81) 99876-1234;2\n2;Rui Teles;;1",
            [{"name": "Ana Lima", "seats": 2, "phone": "+5581998761234"}, {"name": "Rui Teles", "seats": 1}],
            id="no_header",
        ),
        pytest.param(
            "Nombre(s),Apellido paterno,Apellido materno,Acompañantes\nLuz,García,García,2",
            [{"name": "Luz García García", "seats": 3}],
            id="two_surnames_and_companions",
        ),
        pytest.param(
            "Família;Adultos;Crianças;DDD;Celular\nFamília Reis;2;1;81;99876-1234",
            [{"name": "Família Reis", "seats": 3, "phone": "+5581998761234"}],
            id="adults_children_and_area_code",
        ),
        pytest.param(
            "Nome;Convidados;Contato;CPF\nAna Lima;2 pessoas;81 9876-1234;81998761235",
            [{"name": "Ana Lima", "seats": 2, "phone": "+5581998761234"}],
            id="columns_told_by_content",
        ),
    ],
)
def test_another_kind_of_list_is_read(site, owner_client, content, expected_guests):
    assert preview_list(owner_client, site, content) == expected_guests


def test_numeric_xlsx_cells_are_read(site, owner_client):
    content = build_xlsx([["Nome", "WhatsApp", "Qtd."], ["Ana Lima", 5581998761234.0, 2.0]])

    assert preview_list(owner_client, site, content) == [{"name": "Ana Lima", "seats": 2, "phone": "+5581998761234"}]


def test_another_sheet_can_be_chosen(site, owner_client):
    content = build_xlsx([["Nome"], ["Ana Lima"]], [["Nome"], ["Rui Teles"]])

    assert preview_list(owner_client, site, content, sheet_index=1) == [{"name": "Rui Teles", "seats": 1}]


def test_pasted_lines_lose_their_markers_and_give_seats(site, owner_client):
    text = "1. Ana Lima +1\n\n- Família Teles (4)\nDias, Bia"

    response = owner_client.post(f"/api/sites/{site.id}/guests/import", {"text": text})

    assert [tuple(guest.values()) for guest in list_result_guests(response)] == [
        ("Ana Lima", 2),
        ("Família Teles", 4),
        ("Dias, Bia", 1),
    ]


def test_a_households_people_become_seat_names(site, owner_client):
    upload_list(owner_client, site, (GUEST_LIST_DIRECTORY / "household-export.csv").read_bytes())

    seats = site.guests.get(name="Otto Braga").seat_answers
    assert [seat["name"] for seat in seats] == ["Otto Braga", "Lia Braga", "Téo"]


def test_a_companions_last_name_is_found_in_any_column_order(site, owner_client):
    content = "Partner Last Name,Name,Child 1 First Name,Partner First Name\nLima,Otto Braga,Téo,Lia"

    upload_list(owner_client, site, content)

    assert [seat["name"] for seat in site.guests.get().seat_answers] == ["Otto Braga", "Téo", "Lia Lima"]


def test_the_mapping_can_be_corrected(site, owner_client):
    content = "Nome;Quem;Quantos\nMesa 1;Ana Lima;3"

    guests = preview_list(owner_client, site, content, column_fields=["group", "name", "seats"])

    assert guests == [{"name": "Ana Lima", "seats": 3, "group": "Mesa 1"}]


def test_an_unknown_header_can_be_declared(site, owner_client):
    assert preview_list(owner_client, site, "Quem\nAna Lima", has_header=True) == [{"name": "Ana Lima", "seats": 1}]
