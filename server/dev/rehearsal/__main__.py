"""`npm run rehearsal` runs deploy/ on loopback and checks it. docs/deployment.md describes the run."""

import os
import shutil
import subprocess
import sys
import venv

from dev.rehearsal.checks import CHECKS, SITE_HOSTNAME, Deployment
from dev.rehearsal.proxy import Proxy
from dev.stack.client import publish_site, sign_in
from dev.stack.dependencies import REPOSITORY_DIRECTORY
from dev.stack.installation import HOSTNAME, Installation, create_installation
from dev.stack.processes import find_free_port, limit_run_time, wait_until

RUN_TIMEOUT_SECONDS = 900


def install_release(installation: Installation) -> None:
    """Copy the server without dev/ and tests, and install the main dependency group in a new virtual environment."""
    release_directory = installation.directory / "release"
    excluded = shutil.ignore_patterns("dev", "tests", "conftest.py", "var", ".*", "__pycache__")
    for name in ("server", "deploy"):
        shutil.copytree(REPOSITORY_DIRECTORY / name, release_directory / name, ignore=excluded)
    venv_directory = release_directory / "server/.venv"
    venv.create(venv_directory)
    subprocess.run(
        ["poetry", "install", "--only", "main", "--compile", "--no-interaction", "--quiet"],
        cwd=venv_directory.parent,
        env={**os.environ, "VIRTUAL_ENV": str(venv_directory)},
        check=True,
    )
    installation.release_directory = release_directory


def start_deployment(installation: Installation, https_port: int) -> Deployment:
    install_release(installation)
    installation.run_management_command("check", "--deploy", "--fail-level", "WARNING")
    installation.run_management_command("migrate")
    installation.run_management_command("collectstatic", "--no-input")
    for unit_name in ("worker", "mail", "beat"):
        installation.start_unit(unit_name)
    web_processes = [installation.start_web_unit(), installation.start_web_unit()]
    live_process = installation.start_live_unit()
    proxy = Proxy(installation, https_port, web_processes, live_process)
    wait_until(proxy.certificate_path.exists, "Caddy has created its CA")

    owner, guest = proxy.connect_client(HOSTNAME), proxy.connect_client(SITE_HOSTNAME)
    code = sign_in(owner, installation)
    secrets = [code, owner.headers["Authorization"].removeprefix("Bearer ")]
    return Deployment(installation, proxy, web_processes, live_process, owner, guest, publish_site(owner), secrets)


def main() -> None:
    if shutil.which("caddy") is None:
        sys.exit("caddy is not on PATH.")
    limit_run_time(RUN_TIMEOUT_SECONDS)
    https_port = find_free_port()
    with create_installation(f"https://{HOSTNAME}:{https_port}") as installation:
        deployment = start_deployment(installation, https_port)
        for run_check in CHECKS:
            run_check(deployment)
            print(f"ok    {run_check.__name__}", flush=True)


if __name__ == "__main__":
    main()
