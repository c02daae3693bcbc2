import pytest

from gifts.tests.factories import GiftItemFactory
from guests.tests.factories import GuestFactory
from payments.tests.helpers import give_gift
from sites.tests.factories import EventFactory


def test_the_summary_counts_only_its_own_site(site, owner_client):
    EventFactory()
    GuestFactory(site=site, seats=3)
    give_gift(GiftItemFactory(site=site, unit_price_cents=20_000, shares=10), shares_bought=2)

    summary = owner_client.get(f"/api/sites/{site.id}/summary").json()

    assert (summary["event_count"], summary["gift_item_count"], summary["gift_total_cents"]) == (1, 1, 40_000)
    assert summary["rsvp_counts"]["people"] == {"total": 3, "yes": 0, "no": 0, "pending": 3}


@pytest.mark.parametrize("guest_count", [1, 500])
def test_the_summary_takes_five_queries_at_any_size(site, owner_client, guest_count, django_assert_num_queries):
    GuestFactory.create_batch(guest_count, site=site)

    with django_assert_num_queries(5):
        owner_client.get(f"/api/sites/{site.id}/summary")
