from datetime import timedelta

import time_machine
from django.test import TestCase
from django.utils import timezone

from privacy.tasks import sweep_accounts, sweep_exports, sweep_outbox


def run_sweeps(*, after=timedelta(days=30)):
    with time_machine.travel(timezone.now() + after), TestCase.captureOnCommitCallbacks(execute=True):
        sweep_accounts()
        sweep_exports()
        sweep_outbox()


def list_stored_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]
