import pytest

from core.parsers import MAX_JSON_DEPTH


def test_a_validation_error_names_each_field_with_a_code(anonymous_client):
    response = anonymous_client.post("/api/auth/password", {"email": "ana"})

    codes = {field: errors[0]["code"] for field, errors in response.json()["field_errors"].items()}
    assert codes == {"email": "invalid", "password": "required"}


def test_a_missing_token_has_the_common_error_shape(anonymous_client):
    response = anonymous_client.get("/api/me")

    assert (response.status_code, set(response.json())) == (401, {"code", "detail", "field_errors"})


def test_an_unknown_route_has_the_common_error_shape(anonymous_client):
    response = anonymous_client.get("/api/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_malformed_json_is_a_client_error(anonymous_client):
    response = anonymous_client.post("/api/auth/password", "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.parametrize("depth", [MAX_JSON_DEPTH + 1, 100_000])
def test_deeply_nested_json_is_a_client_error(anonymous_client, depth):
    response = anonymous_client.post("/api/auth/password", "[" * depth + "]" * depth, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_a_list_past_its_limit_is_refused_before_its_members_are_validated(anonymous_client):
    response = anonymous_client.post("/api/guest/rsvp", {"slug": "ana-e-leo", "seat_answers": [{}] * 11})

    codes = {field: errors[0]["code"] for field, errors in response.json()["field_errors"].items()}
    assert codes == {"seat_answers": "max_length"}


def test_an_error_that_quotes_a_lone_surrogate_is_encoded(anonymous_client):
    response = anonymous_client.post("/api/auth/code/request", r'{"locale": "\ud83d"}', content_type="application/json")

    assert response.json()["field_errors"]["locale"][0]["message"] == '"?" is not a valid choice.'


def test_a_query_with_too_many_fields_has_the_common_error_shape(anonymous_client):
    response = anonymous_client.get(f"/api/layouts?{'a=1&' * 1001}")

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


@pytest.mark.parametrize("charset", ["hex", "utf-16", "unicode_escape"])
def test_a_query_is_read_as_utf8_whatever_charset_is_declared(anonymous_client, charset):
    response = anonymous_client.get("/api/layouts?locale=en", CONTENT_TYPE=f"text/plain; charset={charset}")

    assert response.status_code == 200
