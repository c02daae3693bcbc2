"""gunicorn serves HTTP behind Caddy. Start it from server/. WEB_CONCURRENCY sets the number of processes."""

import os

wsgi_app = "config.wsgi:application"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads keep a process responsive while it receives a slow upload or renders a card.
worker_class = "gthread"
threads = 4
# Each process listens on its own socket, so that kept-alive connections spread evenly between them.
reuse_port = True
# The processes share the imported code, and a replacement for a dead one starts at once.
preload_app = True
# Longer than the proxy's idle timeout, so that the proxy never reuses a connection that gunicorn is closing.
keepalive = 75
control_socket_disable = True
# Paths hold personal-link tokens. The proxy writes the access log, and redacts them.
accesslog = None
