import pytest


@pytest.mark.parametrize(
    ("hostname", "expected_header"),
    [
        ("localhost", "max-age=60; includeSubDomains; preload"),
        ("ana-e-leo.localhost", "max-age=60; includeSubDomains; preload"),
        ("anaeleo.example.com", "max-age=60"),
    ],
)
def test_hsts_covers_subdomains_only_on_the_operators_domain(browser, settings, hostname, expected_header):
    settings.SECURE_HSTS_SECONDS = 60

    assert browser.get("/", HTTP_HOST=hostname, secure=True)["Strict-Transport-Security"] == expected_header
