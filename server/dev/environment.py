"""Importing this module fills in the variables that development leaves unset, from server/.env and then defaults."""

import os
from pathlib import Path

import environ

DEFAULTS = {
    "SECRET_KEY": "development-only-secret-key-that-signs-nothing-of-value",
    "PUBLIC_URL": "http://localhost:8000",
    "DATABASE_URL": "postgres:///convidalia",
    "REDIS_URL": "redis://localhost:6379",
    "EMAIL_URL": "consolemail://",
    "SUPPORT_PHONE": "+55 11 5550-0100",
    "SUPPORT_WHATSAPP": "+55 11 95550-0100",
    "SUPPORT_EMAIL": "ajuda@example.com",
    "SUPPORT_INSTAGRAM_URL": "https://example.com/convidalia",
}

environ.Env.read_env(Path(__file__).resolve().parent.parent / ".env")
for name, value in DEFAULTS.items():
    os.environ.setdefault(name, value)

# A test server keeps its data apart, in a database named after the developer's own.
if suffix := os.environ.pop("DATABASE_NAME_SUFFIX", ""):
    database_url, separator, query = os.environ["DATABASE_URL"].partition("?")
    os.environ["DATABASE_URL"] = f"{database_url}{suffix}{separator}{query}"
