import re

from django.conf import settings


def test_the_docs_list_every_variable_that_the_settings_read():
    source = (settings.BASE_DIR / "config/settings.py").read_text()
    names = re.findall(r'(?:env\.\w+|read_required_variable)\(\s*"(\w+)"', source)
    documentation = (settings.BASE_DIR.parent / "docs/configuration.md").read_text()

    assert "SECRET_KEY" in names
    assert [name for name in names if f"`{name}`" not in documentation] == []
