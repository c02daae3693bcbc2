import pytest
from django.db import close_old_connections, connection, connections

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def persistent_connection(monkeypatch):
    monkeypatch.setitem(connection.settings_dict, "CONN_MAX_AGE", None)
    connection.close()
    yield
    connection.close()


def query_backend_pid():
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_backend_pid()")
        return cursor.fetchone()[0]


def terminate_backend(pid):
    other_connection = connections.create_connection("default")
    with other_connection.cursor() as cursor:
        cursor.execute("SELECT pg_terminate_backend(%s, 5000)", [pid])
    other_connection.close()


def test_a_connection_that_the_server_closed_is_replaced_before_the_next_request_uses_it():
    first_pid = query_backend_pid()
    terminate_backend(first_pid)

    close_old_connections()

    assert query_backend_pid() != first_pid


def test_an_open_connection_is_reused_without_a_health_query(monkeypatch):
    first_pid = query_backend_pid()
    monkeypatch.setattr(connections["default"], "is_usable", lambda: pytest.fail("The health query ran."))

    close_old_connections()

    assert query_backend_pid() == first_pid
