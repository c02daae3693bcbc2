"""Django's PostgreSQL backend, with fewer round trips and less planning for the guest site's hot requests."""

import select
from typing import Any

from django.db.backends.postgresql import base
from django.db.backends.utils import CursorWrapper


class DatabaseWrapper(base.DatabaseWrapper):
    def close_if_health_check_failed(self) -> None:
        """An idle connection has nothing to read, unless the server has closed it. Only then is `SELECT 1` sent."""
        if self.connection is not None and not self.health_check_done and not self.connection.closed:
            poller = select.poll()
            poller.register(self.connection, select.POLLIN)
            self.health_check_done = not poller.poll(0)
        super().close_if_health_check_failed()

    def create_prepared_cursor(self) -> CursorWrapper:
        """Return a cursor whose statements PostgreSQL parses and plans once a connection. Django's own never are."""
        self.close_if_health_check_failed()
        self.ensure_connection()
        with self.wrap_database_errors:
            cursor: Any = base.ServerBindingCursor(self.connection)  # type: ignore[call-arg]
        return self.make_debug_cursor(cursor) if self.queries_logged else self.make_cursor(cursor)
