import pytest

from guests.tests.factories import GuestFactory
from invitations.tests.helpers import send_mailing


@pytest.fixture
def guest(site):
    return GuestFactory(site=site, email="conceicao@example.com", phone="+5581998761234", seats=3)


@pytest.fixture
def message(site, guest, owner_client, smtp_server):
    send_mailing(owner_client, site)
    return smtp_server.messages[0]
