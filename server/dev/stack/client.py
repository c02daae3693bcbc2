"""What the app does, over real HTTP."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

from urllib3 import BaseHTTPResponse, HTTPConnectionPool

from dev.stack.installation import HOSTNAME, Installation
from dev.stack.processes import LOOPBACK_ADDRESS, wait_until

OWNER_EMAIL = "ana@example.com"
SITE_SLUG = "ana-y-leo"
CLIENT_COUNT = 16
REQUEST_TIMEOUT_SECONDS = 10


@dataclass
class HttpClient:
    pool: HTTPConnectionPool
    headers: dict[str, str]

    def send_request(
        self, method: str, path: str, headers: dict[str, str] | None = None, **options: Any
    ) -> BaseHTTPResponse:
        all_headers = {**self.headers, **(headers or {})}
        return self.pool.request(method, path, headers=all_headers, retries=False, redirect=False, **options)

    def call_api(self, method: str, path: str, **options: Any) -> Any:
        """Return the JSON body of a successful response."""
        response = self.send_request(method, f"/api{path}", **options)
        if response.status >= 300:
            raise RuntimeError(f"{method} {path} answered {response.status}: {response.data[:500]!r}")
        return response.json() if response.data else None


def connect_directly(port: int | None) -> HttpClient:
    """Connect to gunicorn as the reverse proxy does."""
    pool = HTTPConnectionPool(LOOPBACK_ADDRESS, port, maxsize=CLIENT_COUNT, timeout=REQUEST_TIMEOUT_SECONDS)
    return HttpClient(pool, {"Host": HOSTNAME, "X-Forwarded-Proto": "https"})


def sign_in(client: HttpClient, installation: Installation) -> str:
    """Authorize `client` with the code that arrives through SMTP, and return the code."""
    client.call_api("POST", "/auth/code/request", json={"email": OWNER_EMAIL})
    wait_until(installation.read_received_emails, "the sign-in code arrives")
    text_part = installation.read_received_emails()[0].get_body(["plain"])
    assert text_part is not None
    (code,) = re.findall(r"\b\d{6}\b", text_part.get_content())
    tokens = client.call_api("POST", "/auth/code/verify", json={"email": OWNER_EMAIL, "code": code})
    client.headers["Authorization"] = f"Bearer {tokens['access']}"
    return str(code)


def publish_site(client: HttpClient) -> str:
    """Return the API path of the new site."""
    starts_at = datetime.now(UTC) + timedelta(days=200)
    site = {
        "partner_a": "Ana",
        "partner_b": "Leo",
        "wedding_date": starts_at.date().isoformat(),
        "city": "Oaxaca",
        "slug": SITE_SLUG,
        "country_code": "MX",
    }
    site_path = f"/sites/{client.call_api('POST', '/sites', json=site)['id']}"
    event = {"name": "Ceremonia", "starts_at": starts_at.isoformat(), "venue": "Santo Domingo", "address": "Centro"}
    client.call_api("POST", f"{site_path}/events", json=event)
    client.call_api("POST", f"{site_path}/publish")
    return site_path
