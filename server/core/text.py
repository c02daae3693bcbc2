import re
import unicodedata

COMBINING_MARKS = re.compile("[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return `text` without case, accents or repeated whitespace, for searching and matching."""
    return " ".join(COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text.casefold())).split())
