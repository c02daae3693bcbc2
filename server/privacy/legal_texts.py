"""The privacy policy and the terms. Each is a locale namespace with a title, a summary and named sections."""

from datetime import date
from typing import Any

from core.translations import load_catalog, translate

NAMESPACES = {"privacy": "privacy_policy", "terms": "terms_of_use"}
REVISION_DATE = date(2027, 1, 10)


def build_legal_text(*, document: str, locale: str) -> dict[str, Any]:
    namespace = NAMESPACES[document]
    section_keys = [
        key.removesuffix(".heading")
        for key in load_catalog(locale)
        if key.startswith(f"{namespace}.") and key.endswith(".heading")
    ]
    return {
        "title": translate(locale, f"{namespace}.title"),
        "summary": translate(locale, f"{namespace}.summary"),
        "revised_on": REVISION_DATE,
        "sections": [
            {
                "heading": translate(locale, f"{key}.heading"),
                "paragraphs": translate(locale, f"{key}.body").split("\n\n"),
            }
            for key in section_keys
        ],
    }
