"""Throwaway PostgreSQL, Redis and SMTP servers on free loopback ports. Each keeps its files in `directory`."""

import os
import shutil
import signal
import subprocess
import sys
from pathlib import Path

from dev.stack.processes import LOOPBACK_ADDRESS, ServerProcess, find_free_port

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
DATABASE_SUPERUSER = "postgres"


def build_postgresql(directory: Path, password: str) -> ServerProcess:
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    home_directory = directory / "postgresql"
    home_directory.mkdir(mode=0o700)
    (home_directory / "password").write_text(password)
    if user:
        shutil.chown(home_directory, user)
    options = ["--auth=scram-sha-256", "--pwfile=password", "--encoding=UTF8", "--no-locale", "--no-sync"]
    subprocess.run(
        [binary_directory / "initdb", "--pgdata=data", f"--username={DATABASE_SUPERUSER}", *options],
        cwd=home_directory,
        user=user,
        stdout=subprocess.DEVNULL,
        check=True,
    )
    with (home_directory / "data/postgresql.conf").open("a") as configuration_file:
        configuration_file.write((REPOSITORY_DIRECTORY / "deploy/postgresql.conf").read_text())
    port = find_free_port()
    return ServerProcess(
        [str(binary_directory / "postgres"), "-D", "data", "-h", LOOPBACK_ADDRESS, "-p", str(port), "-k", ""],
        log_path=directory / "postgresql.log",
        working_directory=home_directory,
        port=port,
        user=user,
        # An immediate shutdown: no checkpoint, so the next start runs crash recovery.
        stop_signal=signal.SIGQUIT,
    )


def build_redis(directory: Path) -> ServerProcess:
    """It has no persistence, so a restart loses every queued task."""
    port = find_free_port()
    command = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
    return ServerProcess(command, log_path=directory / "redis.log", port=port)


def build_smtp(directory: Path, maildir_path: Path) -> ServerProcess:
    port = find_free_port()
    options = ["--nosetuid", "--listen", f"{LOOPBACK_ADDRESS}:{port}", "--class", "aiosmtpd.handlers.Mailbox"]
    command = [sys.executable, "-m", "aiosmtpd", *options, str(maildir_path)]
    return ServerProcess(command, log_path=directory / "smtp.log", port=port)
