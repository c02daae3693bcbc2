"""Matches the name that a guest types against the names on an invitation."""

import re
from collections.abc import Iterable

from core.text import fold_text

PARTICLES = {"de", "da", "do", "das", "dos", "del", "di", "la", "las", "los", "van", "von"}
CONJUNCTIONS = {"e", "y", "and", "&"}
TITLES = {"sr", "sra", "srta", "dr", "dra", "mr", "mrs", "ms", "dona", "don", "seu", "tia", "tio"}
IGNORED_WORDS = PARTICLES | CONJUNCTIONS | TITLES
WORD_PATTERN = re.compile(r"[^\W_]+|&")
APOSTROPHES = str.maketrans("", "", "'’`´")


def split_name(name: str) -> list[str]:
    """Return the folded words of `name`. "Dias, Bia" gives the words of "Bia Dias"."""
    before_comma, _, after_comma = fold_text(name.translate(APOSTROPHES)).partition(",")
    return WORD_PATTERN.findall(f"{after_comma} {before_comma}")


def list_significant_words(name: str) -> list[str]:
    return [word for word in split_name(name) if word not in IGNORED_WORDS]


def build_search_text(names: Iterable[str]) -> str:
    return " ".join(word for name in names for word in split_name(name))


def list_first_names(name: str) -> set[str]:
    """Return the first word and each word after a conjunction: "Ana e Bruno Souza" has two first names."""
    words = [word for word in split_name(name) if word not in PARTICLES | TITLES]
    return {word for index, word in enumerate(words) if index == 0 or words[index - 1] in CONJUNCTIONS}


def is_short_form(short_name: str, full_name: str) -> bool:
    """Whether `short_name` is the whole of `full_name`, or its first name with one or more of its other names."""
    short_words = list_significant_words(short_name)
    if len(short_words) < 2:
        return bool(short_words) and split_name(short_name) == split_name(full_name)
    return short_words[0] in list_first_names(full_name) and set(short_words) <= set(split_name(full_name))
