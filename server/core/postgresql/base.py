"""Django's PostgreSQL backend, with a health check that costs no round trip while the connection is open."""

import select

from django.db.backends.postgresql import base


class DatabaseWrapper(base.DatabaseWrapper):
    def close_if_health_check_failed(self) -> None:
        """An idle connection has nothing to read, unless the server has closed it. Only then is `SELECT 1` sent."""
        if self.connection is not None and not self.health_check_done and not self.connection.closed:
            poller = select.poll()
            poller.register(self.connection, select.POLLIN)
            self.health_check_done = not poller.poll(0)
        super().close_if_health_check_failed()
