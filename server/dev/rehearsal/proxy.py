"""Runs deploy/Caddyfile on loopback, with certificates from Caddy's internal CA."""

import json
import ssl
import subprocess
from collections.abc import Sequence
from pathlib import Path

from urllib3 import HTTPSConnectionPool

from dev.stack.client import REQUEST_TIMEOUT_SECONDS, HttpClient
from dev.stack.installation import Installation
from dev.stack.processes import LOOPBACK_ADDRESS, ServerProcess, find_free_port


class Proxy:
    def __init__(
        self, installation: Installation, port: int, web_processes: Sequence[ServerProcess], live: ServerProcess
    ) -> None:
        self.port = port
        self.http_port = find_free_port()
        self.certificate_path = installation.directory / "caddy/pki/authorities/local/root.crt"
        environment = {
            "XDG_DATA_HOME": str(installation.directory),
            "XDG_CONFIG_HOME": str(installation.directory),
            "DATA_DIRECTORY": installation.environment["DATA_DIRECTORY"],
            "CONTROL_UPSTREAM": f"{LOOPBACK_ADDRESS}:{web_processes[0].port}",
            "WEB_UPSTREAMS": " ".join(f"{LOOPBACK_ADDRESS}:{web.port}" for web in web_processes),
            "LIVE_UPSTREAM": f"{LOOPBACK_ADDRESS}:{live.port}",
        }
        caddyfile_path = write_loopback_caddyfile(installation, self.http_port, port)
        command = ["caddy", "run", "--config", str(caddyfile_path)]
        installation.start_process(ServerProcess(command, installation.directory / "caddy.log", environment, port=port))

    def create_ssl_context(self) -> ssl.SSLContext:
        return ssl.create_default_context(cafile=self.certificate_path)

    def connect_client(self, hostname: str) -> HttpClient:
        """Verify the certificate of `hostname` without a DNS look-up."""
        pool = HTTPSConnectionPool(
            LOOPBACK_ADDRESS,
            self.port,
            timeout=REQUEST_TIMEOUT_SECONDS,
            server_hostname=hostname,
            ssl_context=self.create_ssl_context(),
        )
        return HttpClient(pool, {"Host": f"{hostname}:{self.port}"})


def write_loopback_caddyfile(installation: Installation, http_port: int, https_port: int) -> Path:
    """Add global options to the production file, and refuse a result that could contact a public CA."""
    options = [
        "admin off",
        "local_certs",
        "skip_install_trust",
        f"default_bind {LOOPBACK_ADDRESS}",
        f"http_port {http_port}",
        f"https_port {https_port}",
    ]
    production_text = (installation.release_directory / "deploy/Caddyfile").read_text()
    path = installation.directory / "Caddyfile"
    path.write_text(production_text.replace("admin off", "\n\t".join(options)))

    config = json.loads(subprocess.run(["caddy", "adapt", "--config", path], capture_output=True, check=True).stdout)
    for policy in config["apps"]["tls"]["automation"]["policies"]:
        if policy.get("issuers") != [{"module": "internal"}]:
            raise RuntimeError(f"The certificate policy {policy} does not use the internal CA alone.")
    return path
