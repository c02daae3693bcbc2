"""Calls every route of openapi.yaml as every kind of caller, and compares the result with ALLOWED_CALLERS."""

import re

import pytest
import yaml
from django.conf import settings
from django.db import transaction

from accounts.tests.factories import UserFactory
from config.tests.route_access import ALLOWED_CALLERS
from config.tests.route_parameters import INVITEE_EMAIL, build_url
from core.tests.clients import ApiClient, create_user_client
from sites.models import Site
from sites.tests.factories import SiteFactory, add_co_owner, get_owner
from uploads.tests.samples import create_jpeg, upload_file

REFUSAL_STATUS_CODES = {401, 403, 404}
SITE_ROW_ROUTES = [route for route in ALLOWED_CALLERS if re.search(r" /sites/\{site_id\}.*(?<!\{layout)_id\}", route)]


@pytest.fixture
def clients(site, owner_client, staff_client):
    return {
        "anonymous": ApiClient(),
        "owner": owner_client,
        "co_owner": create_user_client(add_co_owner(site)),
        "invitee": create_user_client(UserFactory(email=INVITEE_EMAIL)),
        "other_couple": create_user_client(get_owner(SiteFactory())),
        "staff_without_grant": staff_client,
        "staff_with_grant": staff_client,
        "finance_staff": create_user_client(UserFactory(finance=True)),
    }


def send_request(client, route, url, site):
    """Bodies are empty, so an allowed write may end in a validation error. An upload names its site in the body."""
    if route == "POST /media":
        return upload_file(client, create_jpeg(), site_id=site.id)
    return client.generic(route.split()[0], url, "{}", content_type="application/json")


def test_every_route_states_who_may_call_it():
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())["paths"]

    assert {f"{method.upper()} {path}" for path in paths for method in paths[path]} == ALLOWED_CALLERS.keys()


@pytest.mark.parametrize("route", ALLOWED_CALLERS)
def test_a_route_admits_exactly_its_stated_callers(route, site, clients):
    url = build_url(route, site)
    admitted_callers = set()

    for caller, client in clients.items():
        with transaction.atomic():
            Site.objects.filter(id=site.id).update(assist_granted=caller == "staff_with_grant")
            if send_request(client, route, url, site).status_code not in REFUSAL_STATUS_CODES:
                admitted_callers.add(caller)
            transaction.set_rollback(True)

    assert admitted_callers == ALLOWED_CALLERS[route]


@pytest.mark.parametrize("route", SITE_ROW_ROUTES)
def test_a_row_cannot_be_reached_through_another_couples_site(route, site):
    other_site = SiteFactory()
    url = build_url(route, site).replace(str(site.id), str(other_site.id))

    response = send_request(create_user_client(get_owner(other_site)), route, url, other_site)

    assert response.status_code == 404
