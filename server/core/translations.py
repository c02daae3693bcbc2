"""User-facing text, from `<app>/locales/<namespace>/<locale>.json`.

The files use i18next's format (`{{name}}` placeholders, `_one` and `_other` plurals), so the phone app reads the
guest-facing namespaces unchanged. The results are plain text: templates escape them.
"""

import json
import re
from collections.abc import Iterator
from functools import cache
from pathlib import Path
from typing import Any

from django.conf import settings

PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")


def translate(locale: str, key: str, /, **values: object) -> str:
    """Return the text of `key`, such as `rsvp.title`. A `count` value selects the plural form."""
    catalog = load_catalog(locale)
    if key not in catalog and "count" in values:
        key += "_one" if values["count"] == 1 else "_other"
    return PLACEHOLDER_PATTERN.sub(lambda match: str(values[match[1]]), catalog[key])


@cache
def load_catalog(locale: str) -> dict[str, str]:
    catalog: dict[str, str] = {}
    for path in Path(settings.BASE_DIR).glob(f"[!.]*/locales/*/{locale}.json"):
        catalog.update(flatten_texts(json.loads(path.read_bytes()), path.parent.name))
    return catalog


def flatten_texts(node: dict[str, Any], prefix: str) -> Iterator[tuple[str, str]]:
    for key, value in node.items():
        if isinstance(value, dict):
            yield from flatten_texts(value, f"{prefix}.{key}")
        else:
            yield f"{prefix}.{key}", value
