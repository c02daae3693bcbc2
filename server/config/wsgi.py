"""Entry point for HTTP."""

import gc
from importlib import import_module

from django.conf import settings
from django.core.wsgi import get_wsgi_application

application = get_wsgi_application()

# Django would import the views during each worker's first request. Here gunicorn imports them once, before it forks.
import_module(settings.ROOT_URLCONF)
import_module("guest_site.site_urls")

# A full collection would otherwise traverse every imported object, and copy their shared pages into each worker.
gc.freeze()
# The default of 700 allocations makes a request that builds thousands of rows traverse them again and again.
gc.set_threshold(10_000)
