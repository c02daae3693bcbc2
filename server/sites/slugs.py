import re

SLUG_PATTERN = r"^[a-z0-9][a-z0-9-]{1,38}[a-z0-9]$"
RESERVED_SLUGS = frozenset(
    {
        "admin", "ajuda", "api", "app", "assets", "autoconfig", "autodiscover", "ayuda", "blog", "cdn", "convidalia",
        "dev", "docs", "ftp", "help", "imap", "localhost", "login", "mail", "media", "mta-sts", "ns1", "ns2", "pay",
        "payments", "pop", "sites", "smtp", "soporte", "staff", "static", "status", "suporte", "support", "www",
    }
)  # fmt: skip


def find_slug_format_error(slug: str) -> str | None:
    """Return the error code of a `slug` that no site may use."""
    if not re.fullmatch(SLUG_PATTERN, slug) or slug.startswith("xn--"):
        return "slug_invalid"
    if slug in RESERVED_SLUGS:
        return "slug_reserved"
    return None
