import logging
import time
from functools import partial

from celery import signature
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

# A circuit breaker: after a failure, requests skip the broker instead of each waiting for its timeout.
SUSPENSION_SECONDS = 10
suspended_until = 0.0


def enqueue_after_commit(task_name: str, *args: str) -> None:
    """Queue a task once the transaction commits. If Redis is down, the periodic sweep does the work later."""
    transaction.on_commit(partial(enqueue_task, task_name, args))


def enqueue_task(task_name: str, args: tuple[str, ...]) -> None:
    global suspended_until
    if time.monotonic() < suspended_until:
        return
    try:
        signature(task_name, args=args).apply_async()
    except OperationalError:
        suspended_until = time.monotonic() + SUSPENSION_SECONDS
        logger.warning("The broker is unavailable; task %s waits for its sweep.", task_name)
