import pytest


@pytest.mark.parametrize(
    ("document", "locale", "expected_title"),
    [("privacy", "pt-BR", "Política de privacidade"), ("terms", "es", "Términos de uso")],
)
def test_a_legal_text_is_served_in_the_requested_language(anonymous_client, document, locale, expected_title):
    legal_text = anonymous_client.get("/api/legal-text", {"document": document, "locale": locale}).json()

    assert (legal_text["title"], len(legal_text["sections"])) == (expected_title, 6)


def test_the_privacy_policy_has_a_web_page(browser):
    assert "<h2>Your rights</h2>" in browser.get("/legal/en/privacy").text


def test_an_unknown_legal_page_is_not_found(browser):
    assert browser.get("/legal/fr/privacy").status_code == 404
