"""Each list takes as many queries for four rows as for one."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from config.tests.route_parameters import PARAMETER_FACTORIES
from gifts.tests.factories import GiftItemFactory
from payments.tests.helpers import start_payment
from sites.tests.factories import SiteFactory

# The path of each list, and the key of the factory that adds one row to it.
OWNER_LISTS = {
    "/sites/{site_id}/albums": "album_id",
    "/sites/{site_id}/events": "event_id",
    "/sites/{site_id}/gift-items": "item_id",
    "/sites/{site_id}/guests": "guest_id",
    "/sites/{site_id}/mailings": "mailing_id",
    "/sites/{site_id}/messages": "message_id",
    "/sites/{site_id}/received-gifts": "refund_id",
    "/sites/{site_id}/tips": "tip_id",
    "/sites/{site_id}/tracks": "track_id",
    "/tickets": "ticket_id",
}
STAFF_LISTS = {
    "/finance/payouts": PARAMETER_FACTORIES["payout_id"],
    "/finance/receipts": PARAMETER_FACTORIES["receipt_id"],
    "/finance/refunds": PARAMETER_FACTORIES["refund_id"],
    "/finance/transfers": lambda site: start_payment(GiftItemFactory(site=site), payment_method="bank_transfer"),
    "/staff/setup-jobs": PARAMETER_FACTORIES["job_id"],
    "/staff/tickets": PARAMETER_FACTORIES["ticket_id"],
}
EXPORTS = {"/sites/{site_id}/guests/export": "guest_id", "/sites/{site_id}/received-gifts/export": "refund_id"}


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        response = client.get(f"/api{path}")
    assert response.status_code == 200
    return len(queries), response


def measure_growth(client, path, add_row):
    """Return the queries that three more rows add, and the response that holds them."""
    add_row()
    # The first request can create a row, such as the default album.
    count_queries(client, path)
    initial_query_count, _ = count_queries(client, path)
    for _ in range(3):
        add_row()
    query_count, response = count_queries(client, path)
    return query_count - initial_query_count, response


@pytest.mark.parametrize(("path", "factory_key"), OWNER_LISTS.items())
def test_the_query_count_of_a_couples_list_is_constant(path, factory_key, site, owner_client):
    added_query_count, response = measure_growth(
        owner_client, path.format(site_id=site.id), lambda: PARAMETER_FACTORIES[factory_key](site)
    )

    assert response.json()["count"] >= 4
    assert added_query_count == 0


@pytest.mark.parametrize("path", STAFF_LISTS)
def test_the_query_count_of_a_staff_list_is_constant(path, finance_client):
    added_query_count, response = measure_growth(
        finance_client, path, lambda: STAFF_LISTS[path](SiteFactory(published=True))
    )

    assert response.json()["count"] >= 4
    assert added_query_count == 0


@pytest.mark.parametrize(("path", "factory_key"), EXPORTS.items())
def test_the_query_count_of_an_export_is_constant(path, factory_key, site, owner_client):
    added_query_count, _ = measure_growth(
        owner_client, path.format(site_id=site.id), lambda: PARAMETER_FACTORIES[factory_key](site)
    )

    assert added_query_count == 0
