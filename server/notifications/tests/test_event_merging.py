from queue import Queue
from uuid import uuid4

import pytest

from notifications import live_updates
from notifications.live_updates import Topic, submit_event

TIMEOUT_SECONDS = 5


@pytest.fixture
def group():
    return f"site.{uuid4()}"


@pytest.fixture
def sent_topics(monkeypatch, group):
    topics = Queue()

    async def record_event(event_group, topic):
        if event_group == group:
            topics.put(topic)

    monkeypatch.setattr(live_updates, "send_event", record_event)
    return topics


def test_a_burst_of_changes_sends_one_event_for_each_topic(group, sent_topics):
    for topic in [Topic.GUESTS, Topic.GUESTS, Topic.GUESTS, Topic.GIFTS]:
        submit_event(group, topic)

    assert {sent_topics.get(timeout=TIMEOUT_SECONDS) for _ in range(2)} == {Topic.GUESTS, Topic.GIFTS}
    assert sent_topics.empty()


def test_a_change_after_an_event_sends_another(group, sent_topics):
    submit_event(group, Topic.GUESTS)
    sent_topics.get(timeout=TIMEOUT_SECONDS)

    submit_event(group, Topic.GUESTS)

    assert sent_topics.get(timeout=TIMEOUT_SECONDS) == Topic.GUESTS
