import pytest
from django.db import OperationalError, connection

from sites.models import DomainStatus
from sites.tests.factories import SiteFactory


def ask_for_certificate(browser, hostname):
    return browser.get("/internal/certificate-permission", {"domain": hostname}, HTTP_HOST="127.0.0.1:8000").status_code


def fail_query(*arguments):
    raise OperationalError


def test_health_needs_no_https_known_host_or_database(browser, settings, django_assert_num_queries):
    settings.SECURE_SSL_REDIRECT = True

    with django_assert_num_queries(0):
        assert browser.get("/health", HTTP_HOST="127.0.0.1:8000").status_code == 200


def test_an_instance_with_both_dependencies_is_ready(browser):
    assert browser.get("/ready").json() == {"status": "ok", "database": True, "redis": True}


def test_an_instance_without_redis_is_degraded_but_ready(browser, settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"

    response = browser.get("/ready")

    assert (response.status_code, response.json()["status"]) == (200, "degraded")


def test_an_instance_without_the_database_is_not_ready(browser):
    with connection.execute_wrapper(fail_query):
        assert browser.get("/ready").status_code == 503


def test_the_api_host_and_a_published_site_get_certificates(browser, site):
    assert [ask_for_certificate(browser, name) for name in ("localhost", f"{site.slug}.localhost")] == [200, 200]


def test_a_former_slug_keeps_its_certificate(browser, site, owner_client):
    assert owner_client.patch(f"/api/sites/{site.id}", {"slug": "novo-endereco"}).json()["slug"] == "novo-endereco"

    assert ask_for_certificate(browser, f"{site.slug}.localhost") == 200


def test_a_draft_gets_no_certificate(browser):
    assert ask_for_certificate(browser, f"{SiteFactory().slug}.localhost") == 403


@pytest.mark.parametrize("hostname", ["", "unknown.localhost", "unknown.example.com", "a\0.localhost"])
def test_an_unknown_host_gets_no_certificate(browser, site, hostname):
    assert ask_for_certificate(browser, hostname) == 403


@pytest.mark.parametrize(("status", "status_code"), [(DomainStatus.ACTIVE, 200), (DomainStatus.PENDING, 403)])
def test_a_custom_domain_gets_a_certificate_only_while_active(browser, status, status_code):
    SiteFactory(published=True, custom_domain="anaeleo.example.com", domain_status=status)

    assert ask_for_certificate(browser, "anaeleo.example.com") == status_code
