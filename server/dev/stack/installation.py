"""The processes of deploy/systemd, with production settings, on dependencies that belong to this run alone."""

import json
import os
import re
import secrets
import shlex
import shutil
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from typing import Any

import psycopg

from dev.stack.dependencies import DATABASE_SUPERUSER, REPOSITORY_DIRECTORY, build_postgresql, build_redis, build_smtp
from dev.stack.processes import LOOPBACK_ADDRESS, ServerProcess, find_free_port, wait_until

HOSTNAME = "convidalia.localhost"
DATABASE_USER = "convidalia"
OPERATOR_ACCOUNT = {
    "country_code": "MX",
    "currency_code": "MXN",
    "holder": "Convidalia",
    "bank": "Banco Ejemplo",
    "account": "000000000123456789",
}


class Installation:
    def __init__(self, directory: Path, cleanup: ExitStack, public_url: str) -> None:
        self.directory = directory
        self.cleanup = cleanup
        self.release_directory = REPOSITORY_DIRECTORY
        password = secrets.token_hex()
        self.postgresql = self.start_process(build_postgresql(directory, password))
        self.redis = self.start_process(build_redis(directory))
        self.smtp = self.start_process(build_smtp(directory, directory / "maildir"))
        self.postgresql_url = f"postgres://{DATABASE_USER}:{password}@{LOOPBACK_ADDRESS}:{self.postgresql.port}"
        self.environment = {
            "SECRET_KEY": secrets.token_urlsafe(48),
            "PUBLIC_URL": public_url,
            "REDIS_URL": f"redis://{LOOPBACK_ADDRESS}:{self.redis.port}",
            "EMAIL_URL": f"smtp://{LOOPBACK_ADDRESS}:{self.smtp.port}",
            "DATA_DIRECTORY": str(directory / "data"),
            "TRUSTED_PROXY_COUNT": "1",
            "BANK_TRANSFER_ACCOUNTS": json.dumps([OPERATOR_ACCOUNT]),
            "BANK_TRANSFER_CALLBACK_SECRET": secrets.token_hex(),
        }
        (directory / "data").mkdir()
        self.wait_for_postgresql()
        # As in production, the server's role is no superuser.
        superuser_url = f"postgres://{DATABASE_SUPERUSER}:{password}@{LOOPBACK_ADDRESS}:{self.postgresql.port}/postgres"
        with psycopg.connect(superuser_url) as connection:
            connection.execute(f"CREATE ROLE {DATABASE_USER} LOGIN CREATEDB PASSWORD '{password}'")
        self.create_database("convidalia")

    def start_process(self, process: ServerProcess) -> ServerProcess:
        process.start()
        self.cleanup.callback(process.stop)
        process.wait_until_listening()
        return process

    def wait_for_postgresql(self) -> None:
        command = ["pg_isready", "--quiet", "--dbname", f"{self.postgresql_url}/postgres"]
        wait_until(lambda: subprocess.run(command).returncode == 0, "PostgreSQL accepts connections")

    def create_database(self, name: str) -> None:
        """Create an empty database and point DATABASE_URL at it."""
        subprocess.run(["createdb", "--maintenance-db", f"{self.postgresql_url}/postgres", name], check=True)
        self.environment["DATABASE_URL"] = f"{self.postgresql_url}/{name}"

    def run_command(self, *command: str, **variables: str) -> None:
        environment = {"PATH": os.environ["PATH"], **self.environment, **variables}
        subprocess.run(command, cwd=self.release_directory / "server", env=environment, check=True)

    def run_management_command(self, *arguments: str) -> None:
        self.run_command(".venv/bin/python", "manage.py", *arguments, "--verbosity", "0")

    def start_unit(self, name: str, *extra_arguments: str, port: int | None = None) -> ServerProcess:
        """Run the ExecStart line of convidalia-`name`.service, with its Environment lines."""
        unit = (self.release_directory / f"deploy/systemd/convidalia-{name}.service").read_text()
        (command_line,) = re.findall(r"^ExecStart=/opt/convidalia/server/(.+)$", unit, re.MULTILINE)
        process = ServerProcess(
            [*shlex.split(command_line), *extra_arguments],
            log_path=self.directory / f"{name}.log",
            environment=self.environment | dict(re.findall(r"^Environment=(\w+)=(.+)$", unit, re.MULTILINE)),
            working_directory=self.release_directory / "server",
            port=port,
        )
        return self.start_process(process)

    def start_web_unit(self) -> ServerProcess:
        port = find_free_port()
        return self.start_unit("web", "--bind", f"{LOOPBACK_ADDRESS}:{port}", port=port)

    def start_live_unit(self) -> ServerProcess:
        port = find_free_port()
        return self.start_unit("live", "--port", str(port), port=port)

    def query_rows(self, sql: str) -> list[tuple[Any, ...]]:
        with psycopg.connect(self.environment["DATABASE_URL"]) as connection:
            return connection.execute(sql).fetchall()

    def read_received_emails(self) -> list[EmailMessage]:
        paths = (self.directory / "maildir/new").iterdir()
        return [message_from_bytes(path.read_bytes(), policy=policy.default) for path in paths]


@contextmanager
def create_installation(public_url: str) -> Iterator[Installation]:
    """Stop every process on exit. The directory is removed unless the run fails."""
    directory = Path(tempfile.mkdtemp(prefix="convidalia-"))
    directory.chmod(0o711)
    print(f"Logs are in {directory}, which is removed after a successful run.", flush=True)
    with ExitStack() as cleanup:
        yield Installation(directory, cleanup, public_url)
    shutil.rmtree(directory)
