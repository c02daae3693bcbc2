"""Generated tables, whose cells reach the column, phone and seat readers and then the database."""

import csv
import io

from hypothesis import HealthCheck, given, settings, strategies

from config.tests.sample_requests import roll_back_writes
from guests.tests.uploads import build_xlsx, list_result_guests, upload_list

HEADERS = ["Sobrenome", "E-mail", "Celular", "DDD", "Lugares", "Adultos", "Acompanhantes", "Grupo", "Notas"]
CELLS = ["", "-", "0", "2", "9999", "3 pessoas", "sim", "Bia e Caio", "bia@example.com", "(81) 99999-0000", "5,58E+12"]
CELLS += ["=1+1", '="01"', "\\N", "a\\", "_xD800_", "²", "|||", "ç" * 300]
NAMES = ["Ana Lima", "Ângela Brito", "Davi Luís Rocha", "José Núñez"]

generate_cell = strategies.sampled_from(CELLS) | strategies.text(strategies.characters(exclude_categories=["C"]))


@strategies.composite
def generate_table(draw):
    """A column of names, and any cells under some other headers."""
    headers = draw(strategies.lists(strategies.sampled_from(HEADERS), min_size=1, unique=True))
    return [["Nome", *headers], *([name, *(draw(generate_cell) for _ in headers)] for name in NAMES)]


def build_csv(rows):
    output = io.StringIO()
    csv.writer(output, delimiter=";").writerows(rows)
    return output.getvalue().encode("utf-8-sig")


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(rows=generate_table(), build_file=strategies.sampled_from([build_csv, build_xlsx]))
def test_no_cell_loses_a_guest(site, owner_client, rows, build_file):
    with roll_back_writes():
        guests = list_result_guests(upload_list(owner_client, site, build_file(rows)))
        stored_names = set(site.guests.values_list("name", flat=True))

    assert [guest["name"][: len(name)] for guest, name in zip(guests, NAMES, strict=True)] == NAMES
    assert stored_names == {guest["name"] for guest in guests}
