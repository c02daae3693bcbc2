import pytest

from layouts.content import join_names


@pytest.mark.parametrize(
    ("locale", "second_name", "expected"),
    [
        ("es", "Santiago", "Ana y Santiago"),
        ("es", "Ignacio", "Ana e Ignacio"),
        ("es", "Íñigo", "Ana e Íñigo"),
        ("es", "Hilda", "Ana e Hilda"),
        ("es", "Iago", "Ana y Iago"),
        ("pt-BR", "Igor", "Ana e Igor"),
        ("en", "Isaac", "Ana & Isaac"),
    ],
)
def test_names_are_joined_with_the_connector_of_the_locale(locale, second_name, expected):
    assert join_names(locale, "Ana", second_name) == expected
