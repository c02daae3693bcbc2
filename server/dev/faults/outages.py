"""Each fault is a function that returns once the affected servers accept connections again."""

import os
import signal
import subprocess
import time
from collections.abc import Callable
from functools import partial

from dev.stack.installation import Installation
from dev.stack.processes import ServerProcess

OUTAGE_SECONDS = 5


def list_faults(
    installation: Installation, web: ServerProcess, celery_workers: list[ServerProcess]
) -> dict[str, Callable[[], None]]:
    return {
        "None": lambda: None,
        "A web worker is killed": partial(kill_web_worker, web),
        "The Celery workers are killed": partial(kill_and_restart, *celery_workers),
        "Redis is killed": partial(kill_and_restart, installation.redis),
        "Redis hangs": partial(suspend_and_resume, installation.redis),
        "PostgreSQL crashes": partial(crash_and_restart_postgresql, installation),
        "The SMTP server is killed": partial(kill_and_restart, installation.smtp),
    }


def kill_web_worker(web: ServerProcess) -> None:
    """gunicorn replaces the worker by itself."""
    worker_ids = subprocess.check_output(["pgrep", "-P", str(web.popen.pid)]).split()
    os.kill(int(worker_ids[0]), signal.SIGKILL)


def kill_and_restart(*processes: ServerProcess) -> None:
    for process in processes:
        process.kill()
    time.sleep(OUTAGE_SECONDS)
    for process in processes:
        process.start()
        process.wait_until_listening()


def suspend_and_resume(process: ServerProcess) -> None:
    """The port still accepts connections, but nothing answers."""
    process.send_signal(signal.SIGSTOP)
    time.sleep(OUTAGE_SECONDS)
    process.send_signal(signal.SIGCONT)


def crash_and_restart_postgresql(installation: Installation) -> None:
    installation.postgresql.stop()
    time.sleep(OUTAGE_SECONDS)
    installation.postgresql.start()
    installation.wait_for_postgresql()
