"""Settings for pytest: real sign-in codes, tasks run in the test's process, and a fast password hash."""

# ruff: noqa: F403, F405
from dev.settings import *

PUBLIC_URL = "http://localhost:8000"
EMAIL_CODE_GENERATOR = "accounts.codes.generate_random_code"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
DATABASES["default"]["CONN_MAX_AGE"] = 0
