import unicodedata


def fold_text(text: str) -> str:
    """Return `text` without case, accents or repeated whitespace, for searching and matching."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return " ".join("".join(character for character in decomposed if not unicodedata.combining(character)).split())
