"""Starts real processes with the production settings. None of them connects to PostgreSQL or Redis."""

import shutil
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "a-test-key-with-fifty-or-more-characters-0123456789-ABCDEFGHIJ",
    "PUBLIC_URL": "https://convidalia.localhost",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "unix:///nonexistent/redis.sock",
    "EMAIL_URL": "consolemail://",
}


def run_python(*arguments, variables=REQUIRED_VARIABLES, directory=settings.BASE_DIR):
    return subprocess.run([sys.executable, *arguments], cwd=directory, env=variables, capture_output=True, text=True)


def test_the_deployment_check_is_clean_without_the_dev_directory(tmp_path):
    excluded = shutil.ignore_patterns("dev", "tests", "conftest.py", "var", ".*")
    release_directory = shutil.copytree(settings.BASE_DIR, tmp_path / "server", ignore=excluded)

    result = run_python("manage.py", "check", "--deploy", directory=release_directory)

    assert (result.stdout, result.stderr) == ("System check identified no issues (0 silenced).\n", "")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_an_empty_variable_stops_start_up_with_its_name(name):
    result = run_python("-c", "import config.wsgi", variables={**REQUIRED_VARIABLES, name: ""})

    assert result.stderr.endswith(f"Set the {name} environment variable.\n")


@pytest.mark.parametrize(
    "arguments", [["-c", "import config.asgi"], ["-m", "celery", "--app", "config", "report"]], ids=["asgi", "celery"]
)
def test_a_missing_secret_stops_the_other_entry_points(arguments):
    variables = {name: value for name, value in REQUIRED_VARIABLES.items() if name != "SECRET_KEY"}

    result = run_python(*arguments, variables=variables)

    assert result.returncode != 0
    assert "Set the SECRET_KEY environment variable." in result.stderr


def test_the_views_are_imported_before_the_first_request():
    script = "import sys, config.wsgi; print({'guests.views.public', 'guest_site.views.rsvp'} <= sys.modules.keys())"

    assert run_python("-c", script).stdout == "True\n"
