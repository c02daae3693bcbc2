import pytest
from hypothesis import settings as hypothesis_settings

from accounts.tests.factories import UserFactory
from config import celery_app
from core.tests.clients import ApiClient, BrowserClient, create_user_client
from notifications.tests.smtp_server import SmtpServer
from sites.tests.factories import SiteFactory, get_owner

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50, database=None)
hypothesis_settings.register_profile("thorough", hypothesis_settings.get_profile("seeded"), max_examples=1500)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def register_tasks():
    celery_app.loader.import_default_modules()


@pytest.fixture(autouse=True)
def isolate_media(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def smtp_server(settings):
    """A real SMTP server on loopback that receives all mail of the test."""
    server = SmtpServer()
    server.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", server.port
    yield server
    server.stop()


@pytest.fixture
def site(db):
    """A published Brazilian site with one event and one owner."""
    return SiteFactory(published=True)


@pytest.fixture
def owner(site):
    return get_owner(site)


@pytest.fixture
def owner_client(owner):
    return create_user_client(owner)


@pytest.fixture
def staff(db):
    return UserFactory(staff=True)


@pytest.fixture
def staff_client(staff):
    return create_user_client(staff)


@pytest.fixture
def finance_client(db):
    return create_user_client(UserFactory(finance=True))


@pytest.fixture
def anonymous_client(db):
    return ApiClient()


@pytest.fixture
def browser(db):
    return BrowserClient()
