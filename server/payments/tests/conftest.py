import pytest

from gifts.tests.factories import GiftItemFactory


@pytest.fixture
def item(site):
    """10 shares of 5,000 cents."""
    return GiftItemFactory(site=site, unit_price_cents=5000, shares=10)
