"""Each check uses the running installation, and fails with an AssertionError."""

import io
import json
import re
import socket
from contextlib import ExitStack
from dataclasses import dataclass, field
from pathlib import Path

from PIL import Image
from urllib3 import HTTPConnectionPool
from urllib3.exceptions import SSLError
from websockets.sync.client import connect

from dev.rehearsal.proxy import Proxy
from dev.stack.client import SITE_SLUG, HttpClient, connect_directly
from dev.stack.installation import HOSTNAME, Installation
from dev.stack.processes import LOOPBACK_ADDRESS, ServerProcess, wait_until

SITE_HOSTNAME = f"{SITE_SLUG}.{HOSTNAME}"
CUSTOM_HOSTNAME = "boda.localhost"
# Two windows of the limit on wrong invite codes, in case the first ends during the check.
MAX_LOOKUP_COUNT = 61
# More than the threads of both web instances.
SLOW_CLIENT_COUNT = 40


@dataclass
class Deployment:
    installation: Installation
    proxy: Proxy
    web_processes: list[ServerProcess]
    live_process: ServerProcess
    owner: HttpClient
    guest: HttpClient
    site_path: str
    secrets: list[str] = field(default_factory=list)


def check_site_and_static_files(deployment: Deployment) -> None:
    page = deployment.guest.send_request("GET", "/").data.decode()
    assert "Santo Domingo" in page
    for path in set(re.findall(r'"(/(?:static|layout-assets)/[^"]+)"', page)):
        response = deployment.guest.send_request("GET", path)
        assert (response.status, "immutable" in response.headers["Cache-Control"]) == (200, True), path
    stylesheet_path = re.findall(r"/static/[^\"]+\.css", page)[0]
    stylesheet = deployment.guest.send_request("GET", stylesheet_path, {"Accept-Encoding": "br"})
    assert stylesheet.headers["Content-Encoding"] == "br"


def check_live_update(deployment: Deployment) -> None:
    token = deployment.owner.call_api("POST", "/live-token")["token"]
    deployment.secrets.append(token.rpartition(":")[2])
    connection = socket.create_connection((LOOPBACK_ADDRESS, deployment.proxy.port))
    url = f"wss://{HOSTNAME}/ws/live?token={token}"
    with connect(url, sock=connection, ssl=deployment.proxy.create_ssl_context()) as live_socket:
        deployment.owner.call_api("PATCH", deployment.site_path, json={"city": "Puebla"})
        assert json.loads(live_socket.recv(timeout=10)) == {"topic": "site"}


def check_upload(deployment: Deployment) -> None:
    photo = io.BytesIO()
    Image.linear_gradient("L").resize((1200, 800)).save(photo, "JPEG")
    media = deployment.owner.call_api("POST", "/media", fields={"file": ("photo.jpg", photo.getvalue())})
    wait_until(
        lambda: deployment.installation.query_rows("SELECT 1 FROM uploads_mediafile WHERE has_renditions"),
        "the worker has written the renditions",
    )
    rendition_path = re.sub(r"^https://[^/]+(.+)\.\w+$", r"\1-320.webp", media["url"])
    response = deployment.guest.send_request("GET", rendition_path)
    assert Image.open(io.BytesIO(response.data)).width == 320
    assert "Via" not in response.headers, "The file passed through Django."
    assert deployment.guest.send_request("GET", rendition_path, {"Range": "bytes=0-9"}).data == response.data[:10]


def check_data_export_is_private(deployment: Deployment) -> None:
    deployment.owner.call_api("POST", "/me/data-export")
    data_directory = Path(deployment.installation.environment["DATA_DIRECTORY"])
    wait_until(lambda: list(data_directory.glob("media/exports/*.zip")), "the worker has written the export")
    export_path = next(data_directory.glob("media/exports/*.zip")).relative_to(data_directory)
    assert deployment.guest.send_request("GET", f"/{export_path}").status == 404


def has_certificate(deployment: Deployment, hostname: str) -> bool:
    try:
        return deployment.proxy.connect_client(hostname).send_request("GET", "/").status == 200
    except SSLError:
        return False


def check_certificates(deployment: Deployment) -> None:
    assert not has_certificate(deployment, f"unknown.{HOSTNAME}")
    for status in ("pending", "active"):
        deployment.installation.query_rows(
            f"UPDATE sites_site SET custom_domain = '{CUSTOM_HOSTNAME}', domain_status = '{status}' RETURNING id"
        )
        assert has_certificate(deployment, CUSTOM_HOSTNAME) == (status == "active")


def check_body_limit(deployment: Deployment) -> None:
    client = deployment.proxy.connect_client(HOSTNAME)
    response = client.send_request(
        "POST", "/api/guest/rsvp", {"Content-Type": "application/json"}, body=b" " * 4_000_000
    )
    assert (response.status, response.json()["code"]) == (413, "request_too_large")


def check_slow_requests_block_no_page(deployment: Deployment) -> None:
    request_start = f"POST /api/guest/rsvp HTTP/1.1\r\nHost: {HOSTNAME}\r\nContent-Type: application/json\r\n"
    with ExitStack() as connections:
        for _ in range(SLOW_CLIENT_COUNT):
            connection = socket.create_connection((LOOPBACK_ADDRESS, deployment.proxy.port))
            tls_connection = deployment.proxy.create_ssl_context().wrap_socket(connection, server_hostname=HOSTNAME)
            connections.enter_context(tls_connection).sendall(f"{request_start}Content-Length: 999\r\n\r\n{{".encode())
        assert deployment.guest.send_request("GET", "/").status == 200


def check_http_redirects_to_https(deployment: Deployment) -> None:
    client = HttpClient(HTTPConnectionPool(LOOPBACK_ADDRESS, deployment.proxy.http_port), {"Host": SITE_HOSTNAME})
    assert client.send_request("GET", "/rsvp").headers["Location"] == f"https://{SITE_HOSTNAME}/rsvp"


def check_throttle_ignores_forwarded_header(deployment: Deployment) -> None:
    statuses = [
        deployment.owner.send_request(
            "POST", "/api/guest/lookup", {"X-Forwarded-For": f"192.0.2.{index}"}, json={"invite_code": "ZZZZZZ"}
        ).status
        for index in range(MAX_LOOKUP_COUNT)
    ]
    assert 429 in statuses


def check_instances_share_state(deployment: Deployment) -> None:
    first, second = (connect_directly(web.port) for web in deployment.web_processes)
    first.headers["Authorization"] = second.headers["Authorization"] = deployment.owner.headers["Authorization"]
    for writer, reader, name in ((first, second, "Leonardo"), (second, first, "Leopoldo")):
        reader.send_request("GET", f"/s/{SITE_SLUG}")
        writer.call_api("PATCH", deployment.site_path, json={"partner_b": name})
        assert name in reader.send_request("GET", f"/s/{SITE_SLUG}").data.decode()

    options = {"json": {"name": "Marta Ruiz"}, "headers": {"Idempotency-Key": "same-key"}}
    guests = [client.call_api("POST", f"{deployment.site_path}/guests", **options) for client in (first, second)]
    assert guests[0]["id"] == guests[1]["id"]


def check_one_instance_can_stop(deployment: Deployment) -> None:
    deployment.web_processes[1].stop()
    assert [deployment.guest.send_request("GET", "/").status for _ in range(4)] == [200] * 4


def check_post_deploy_script(deployment: Deployment) -> None:
    site_url = f"https://{SITE_HOSTNAME}:{deployment.proxy.port}"
    certificate_path = str(deployment.proxy.certificate_path)
    deployment.installation.run_command("../deploy/check.sh", site_url, CURL_CA_BUNDLE=certificate_path)


def check_logs_hold_no_secrets(deployment: Deployment) -> None:
    ((link_token, invite_code),) = deployment.installation.query_rows(
        "SELECT link_token, invite_code FROM guests_guest"
    )
    referer = {"Referer": f"https://{SITE_HOSTNAME}/i/{link_token}"}
    assert deployment.guest.send_request("GET", f"/i/{link_token}?code={invite_code}", referer).status == 200
    # A failed upstream writes to Caddy's error log.
    deployment.live_process.stop()
    assert deployment.owner.send_request("GET", f"/ws/live?token={link_token}").status == 502

    directory = deployment.installation.directory
    wait_until(lambda: '"status":502' in (directory / "caddy.log").read_text(), "Caddy has logged the last request")
    logs = "".join(path.read_text() for path in directory.glob("*.log"))
    assert '"uri":"/i/[redacted][redacted]"' in logs
    for secret in (link_token, invite_code, *deployment.secrets):
        assert not re.search(rf"(?<![\d.]){re.escape(secret)}(?!\d)", logs), secret


def check_backup_and_restore(deployment: Deployment) -> None:
    installation = deployment.installation
    tables = installation.query_rows("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")

    def read_state() -> tuple[object, ...]:
        media_directory = Path(installation.environment["DATA_DIRECTORY"], "media")
        files = {path.relative_to(media_directory): path.read_bytes() for path in media_directory.glob("*/*")}
        return files, *(installation.query_rows(f"SELECT t::text FROM {table} t ORDER BY 1") for (table,) in tables)

    expected_state = read_state()
    installation.run_command("../deploy/backup.sh", str(installation.directory / "backup"))
    installation.create_database("restored")
    installation.environment["DATA_DIRECTORY"] = str(installation.directory / "restored")
    (installation.directory / "restored").mkdir()
    installation.run_command("../deploy/restore.sh", str(installation.directory / "backup"))
    assert read_state() == expected_state

    installation.run_management_command("collectstatic", "--no-input")
    restored = connect_directly(installation.start_web_unit().port)
    assert "Leopoldo" in restored.send_request("GET", f"/s/{SITE_SLUG}").data.decode()


# In this order: later checks use what earlier ones created.
CHECKS = [
    check_site_and_static_files,
    check_live_update,
    check_upload,
    check_data_export_is_private,
    check_body_limit,
    check_slow_requests_block_no_page,
    check_http_redirects_to_https,
    check_throttle_ignores_forwarded_header,
    check_instances_share_state,
    check_post_deploy_script,
    check_certificates,
    check_one_instance_can_stop,
    check_logs_hold_no_secrets,
    check_backup_and_restore,
]
