import ast
import json

from django.conf import settings

RECORDING_FUNCTIONS = {"edit_site", "record_staff_action"}
APP_TEXTS_PATH = settings.BASE_DIR.parent / "apps/mobile/src/i18n/locales/en/support.json"


def list_recorded_actions():
    """The string literals in the `action` argument of every call that writes an audit entry."""
    source_paths = [path for app_name in settings.API_APPS for path in (settings.BASE_DIR / app_name).rglob("*.py")]
    return {
        literal.value
        for path in source_paths
        for call in ast.walk(ast.parse(path.read_text()))
        if isinstance(call, ast.Call) and getattr(call.func, "id", None) in RECORDING_FUNCTIONS
        for keyword in call.keywords
        if keyword.arg == "action"
        for literal in ast.walk(keyword.value)
        if isinstance(literal, ast.Constant)
    }


def test_the_app_has_a_text_for_each_recorded_action():
    translated_actions = json.loads(APP_TEXTS_PATH.read_text())["actions"].keys() - {"unknown"}

    assert list_recorded_actions() == translated_actions
