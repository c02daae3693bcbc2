"""Reads the operations of openapi.yaml, and checks responses against them."""

from functools import cache

import requests
import schemathesis
from django.conf import settings

UPLOAD_ROUTES = {"POST /media", "POST /sites/{site_id}/guests/import"}


@cache
def load_schema():
    return schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")


def get_operation(route):
    method, path = route.split()
    return load_schema()[path][method]


def resolve_reference(schema):
    if "$ref" not in schema:
        return schema
    return load_schema().raw_schema["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def get_input_schema(route):
    """The object schema of the route's body or, if it has none, of its query string."""
    method, path = route.split()
    definition = load_schema().raw_schema["paths"][path][method.lower()]
    if "requestBody" in definition:
        return resolve_reference(next(iter(definition["requestBody"]["content"].values()))["schema"])
    parameters = [parameter for parameter in definition.get("parameters", []) if parameter["in"] == "query"]
    return {
        "properties": {parameter["name"]: parameter["schema"] for parameter in parameters},
        "required": [parameter["name"] for parameter in parameters if parameter.get("required")],
    }


def assert_response_matches_schema(route, response):
    assert response.status_code < 500
    if response.status_code >= 400:
        assert response["Content-Type"] == "application/json"
    get_operation(route).validate_response(
        schemathesis.Response(
            status_code=response.status_code,
            headers={name: [value] for name, value in response.items()},
            content=response.getvalue(),
            request=requests.Request(route.split()[0], settings.PUBLIC_URL).prepare(),
            elapsed=0,
            verify=False,
        )
    )
