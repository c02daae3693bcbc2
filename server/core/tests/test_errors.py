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
