import pytest

from core.translations import PLACEHOLDER_PATTERN, load_catalog


def list_placeholders(locale):
    return {key: set(PLACEHOLDER_PATTERN.findall(text)) for key, text in load_catalog(locale).items()}


@pytest.mark.parametrize("locale", ["pt-BR", "es"])
def test_a_locale_has_the_same_keys_and_placeholders_as_english(locale):
    assert list_placeholders(locale) == list_placeholders("en")
