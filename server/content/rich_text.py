import nh3

from core.errors import InvalidInputError

MAX_HTML_LENGTH = 20_000

CLEANER = nh3.Cleaner(
    tags={"p", "br", "b", "strong", "i", "em", "u", "h3", "ul", "ol", "li", "blockquote", "a"},
    attributes={"*": set(), "a": {"href"}},
    url_schemes={"http", "https", "mailto", "tel"},
    link_rel="noopener noreferrer nofollow",
)


def sanitize_rich_text(html: str) -> str:
    """Keep only the allowed tags. Markup that holds no text becomes the empty string."""
    clean_html = CLEANER.clean(html).strip()
    has_text = nh3.clean(clean_html, tags=set()).replace("&nbsp;", "").strip()
    return clean_html if has_text else ""


def require_rich_text(html: str, field: str) -> str:
    if clean_html := sanitize_rich_text(html):
        return clean_html
    raise InvalidInputError("blank", f"{field} holds no text.", field=field)
