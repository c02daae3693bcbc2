from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(*actions):
    """Start all `actions` at once, each on its own connection. Needs `django_db(transaction=True)`."""
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        try:
            return action()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
