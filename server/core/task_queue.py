import logging
from functools import partial

from celery import signature
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_after_commit(task_name: str, *args: str) -> None:
    """Queue a task once the transaction commits. If Redis is down, the periodic sweep does the work later."""
    transaction.on_commit(partial(enqueue_task, task_name, args))


def enqueue_task(task_name: str, args: tuple[str, ...]) -> None:
    try:
        signature(task_name, args=args).apply_async()
    except OperationalError:
        logger.warning("The broker is unavailable; task %s waits for its sweep.", task_name)
