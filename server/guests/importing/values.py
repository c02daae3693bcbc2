"""Reads one cell as a count, an e-mail address, a phone number, a group or a list of names."""

import re

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from core.text import fold_text
from guests.phones import normalize_phone

MAX_EMAIL_LENGTH = 254
MAX_PHONE_CANDIDATE_COUNT = 4
PLACEHOLDER_PATTERN = re.compile(
    r"[-–—_.?*/\s]*|#(n/[ad]|n/disp|value|valor|¡valor|ref|¡ref|name|nome|div/0|null)[!?]?|n/?[ad]|s/[nd]|null|none|nan"
    r"|unknown|n[aã]o tem|no tiene|(sem|sin|no) (e-?mail|correo|telefone|tel[eé]fono|celular|phone|grupo)",
    re.IGNORECASE,
)
COUNT_PATTERN = re.compile(r"\+?(\d{1,4})(?:[.,]0+)?(?: ?[^\W\d]+\.?)?", re.ASCII)
EMAIL_PATTERN = re.compile(r"[^\s<>,;:/|()\"]+")
PHONE_SEPARATOR = re.compile(r":::|[/;|,]| (?:ou|o|or|e|y) ")
ZERO_DECIMALS = re.compile(r"(?<=\d{8})[.,]0{1,2}$")
NAME_SEPARATOR = re.compile(r"[,;|/]| (?:e|y|and|&) ")
YES_WORDS = {"sim", "si", "yes", "s", "y", "x", "true"}
NO_WORDS = {"nao", "no", "n", "false"}
UNNAMED_COMPANIONS = {"guest", "plus one", "acompanhante", "acompanante", "convidado", "invitado"}


def is_placeholder(text: str) -> bool:
    return PLACEHOLDER_PATTERN.fullmatch(text) is not None


def has_letter(text: str) -> bool:
    return any(map(str.isalpha, text))


def parse_count(text: str) -> int | None:
    """Read "3", "3,0" or "3 pessoas"."""
    match = COUNT_PATTERN.fullmatch(text if text.isascii() else fold_text(text))
    return int(match[1]) if match else None


def parse_email(text: str) -> str | None:
    """Return the first valid address of a cell such as "a@example.com ::: b@example.com" or "Ana <a@example.com>"."""
    for word in EMAIL_PATTERN.findall(text.lower()):
        address: str = word.strip(".'")
        if "@" in address and is_valid_email(address):
            return address
    return None


def is_valid_email(address: str) -> bool:
    try:
        validate_email(address)
    except ValidationError:
        return False
    return len(address) <= MAX_EMAIL_LENGTH


def parse_phone(text: str, region: str, prefix: str = "") -> str | None:
    """Return the first valid number of a cell. `prefix` holds the calling and area codes from other columns."""
    for part in PHONE_SEPARATOR.split(ZERO_DECIMALS.sub("", text))[:MAX_PHONE_CANDIDATE_COUNT]:
        candidates = [f"{prefix} {part}", part] if prefix and "+" not in part else [part]
        for candidate in candidates:
            if phone := normalize_phone(candidate, region):
                return phone
    return None


def parse_group(text: str) -> str:
    """Return the first label that is not one of Google Contacts' own, which start with an asterisk."""
    labels = (label.strip() for label in text.split(":::"))
    return next((label for label in labels if not label.startswith("* ")), "")


def parse_companions(text: str, max_count: int) -> list[str]:
    """Return one name, possibly empty, for each companion in a cell that holds a count, yes or no, or names."""
    folded_text = fold_text(text)
    if (count := parse_count(text)) is not None:
        return [""] * min(count, max_count)
    if folded_text in NO_WORDS:
        return []
    if folded_text in YES_WORDS | UNNAMED_COMPANIONS:
        return [""]
    return [name.strip() for name in NAME_SEPARATOR.split(text) if name.strip()]
