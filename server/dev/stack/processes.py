import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

LOOPBACK_ADDRESS = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.1
STOP_TIMEOUT_SECONDS = 10


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def wait_until(condition: Callable[[], object], description: str, timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s until {description}.")
        time.sleep(POLL_INTERVAL_SECONDS)


def limit_run_time(timeout_seconds: int) -> None:
    """Exit through the callers' cleanup after `timeout_seconds`, or on SIGTERM."""
    signal.signal(signal.SIGALRM, lambda *_: sys.exit(f"The run exceeded its timeout of {timeout_seconds} s."))
    signal.signal(signal.SIGTERM, lambda *_: sys.exit("The run received SIGTERM."))
    signal.alarm(timeout_seconds)


@dataclass
class ServerProcess:
    """A server in its own process group, which can be killed and started again."""

    command: Sequence[str]
    log_path: Path
    environment: Mapping[str, str] = field(default_factory=dict)
    working_directory: Path | None = None
    port: int | None = None
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGTERM
    popen: subprocess.Popen = field(init=False)

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                cwd=self.working_directory or self.log_path.parent,
                env={"PATH": os.environ["PATH"], **self.environment},
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                user=self.user,
                start_new_session=True,
            )

    def wait_until_listening(self) -> None:
        wait_until(self.is_listening, f"{self.log_path.stem} listens on port {self.port}")

    def is_listening(self) -> bool:
        if self.popen.poll() is not None:
            raise ChildProcessError(f"{self.command[0]} exited:\n{self.log_path.read_text()[-2000:]}")
        return self.port is None or is_port_open(self.port)

    def send_signal(self, signal_number: signal.Signals) -> None:
        os.killpg(self.popen.pid, signal_number)

    def kill(self) -> None:
        self.send_signal(signal.SIGKILL)
        self.popen.wait()

    def stop(self) -> None:
        self.popen.send_signal(self.stop_signal)
        try:
            self.popen.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            with suppress(ProcessLookupError):
                self.kill()
