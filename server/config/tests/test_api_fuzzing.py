"""No request to a route of openapi.yaml gives a server error, or a response outside the schema.

`--hypothesis-profile thorough` generates 30 times as many requests.
"""

import pytest
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode

from config.tests.api_schema import assert_response_matches_schema, get_input_schema, get_operation
from config.tests.bad_values import BAD_VALUES
from config.tests.route_access import ALLOWED_CALLERS
from config.tests.sample_requests import build_sample_request, roll_back_writes

PAGE_FIELDS = {"page", "page_size"}
# Pagination is shared, so one route stands for those that take nothing else.
INPUT_ROUTES = [
    "GET /tickets",
    *(route for route in ALLOWED_CALLERS if get_input_schema(route)["properties"].keys() - PAGE_FIELDS),
]
EXAMPLES_PER_ROUTE = hypothesis_settings.default.max_examples // 5


@pytest.fixture(autouse=True)
def use_fixed_codes(settings):
    settings.EMAIL_CODE_GENERATOR = "dev.sign_in.get_fixed_code"


def list_variations(value):
    """Each bad value in place of `value`, and in place of each of its members."""
    variations = list(BAD_VALUES)
    if isinstance(value, list):
        variations += [[variation] for variation in list_variations(value[0] if value else None)]
    if isinstance(value, dict):
        variations += [{**value, name: variation} for name in value for variation in BAD_VALUES]
    return variations


@strategies.composite
def generate_bad_change(draw, request):
    name = draw(strategies.sampled_from(list(get_input_schema(request.route)["properties"])))
    return {name: draw(strategies.sampled_from(list_variations(request.fields.get(name))))}


@strategies.composite
def generate_schema_changes(draw, route):
    """Some fields of a request that Schemathesis generates. The others keep their valid values."""
    case = draw(get_operation(route).as_strategy(draw(strategies.sampled_from(GenerationMode))))
    fields = case.body if isinstance(case.body, dict) else case.query or {}
    return {name: value for name, value in fields.items() if draw(strategies.integers(0, 3))}


@pytest.mark.parametrize("route", ALLOWED_CALLERS)
def test_a_valid_request_succeeds_with_the_documented_response(route, site):
    response = build_sample_request(route, site).send({})

    assert response.status_code < 300, response.json()
    assert_response_matches_schema(route, response)


@pytest.mark.parametrize("route", INPUT_ROUTES)
def test_a_bad_value_in_every_field_gets_a_documented_response(route, site):
    request = build_sample_request(route, site)

    for value in BAD_VALUES:
        with roll_back_writes():
            response = request.send(dict.fromkeys(get_input_schema(route)["properties"], value))
            assert_response_matches_schema(route, response)


@pytest.mark.parametrize("route", INPUT_ROUTES)
def test_a_generated_request_gets_a_documented_response(route, site):
    request = build_sample_request(route, site)

    @hypothesis_settings(max_examples=EXAMPLES_PER_ROUTE, suppress_health_check=list(HealthCheck))
    @given(generate_schema_changes(route) | generate_bad_change(request))
    def check_request(changes):
        with roll_back_writes():
            assert_response_matches_schema(route, request.send(changes))

    check_request()
