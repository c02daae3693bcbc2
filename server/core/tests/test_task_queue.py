import socket
import time

import pytest
from celery import Celery

from config import celery_app
from core import task_queue


@pytest.fixture
def unresponsive_broker(settings, monkeypatch):
    """A port that accepts connections and never answers, as a suspended Redis does."""
    monkeypatch.setattr(task_queue, "suspended_until", 0.0)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        app = Celery(broker=f"redis://127.0.0.1:{listener.getsockname()[1]}", fixups=[])
        app.conf.update(broker_transport_options=settings.CELERY_BROKER_TRANSPORT_OPTIONS, task_publish_retry=False)
        listener.setblocking(False)
        yield listener
    celery_app.set_current()


def count_new_connections(listener):
    connection_count = 0
    while True:
        try:
            listener.accept()[0].close()
        except BlockingIOError:
            return connection_count
        connection_count += 1


def test_a_task_is_left_to_its_sweep_when_the_broker_does_not_answer(unresponsive_broker, caplog):
    task_queue.enqueue_task("example", ())

    assert "task example waits for its sweep" in caplog.text


def test_the_next_task_does_not_wait_for_a_broker_that_just_failed(unresponsive_broker):
    task_queue.enqueue_task("example", ())
    count_new_connections(unresponsive_broker)

    task_queue.enqueue_task("example", ())

    assert count_new_connections(unresponsive_broker) == 0


def test_the_broker_is_tried_again_after_the_suspension(unresponsive_broker):
    task_queue.suspended_until = time.monotonic() - 1

    task_queue.enqueue_task("example", ())

    assert count_new_connections(unresponsive_broker) > 0
