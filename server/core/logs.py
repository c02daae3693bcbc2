import logging
import re

# A token in a URL is in the query string, or is a path segment of 20 or more characters. The Caddyfile agrees.
URL_SECRET_PATTERN = re.compile(r"(?<=\S)\?\S+|(?<=/)[^/?\s]{20,}")
# PostgreSQL quotes the failing row or key after DETAIL. The text can span lines, up to the next traceback.
ROW_DETAIL_PATTERN = re.compile(r"DETAIL: .*?(?=\n\nThe above exception|\n\nDuring handling|\nTraceback|\Z)", re.DOTALL)
REPLACEMENT = "[redacted]"


class RedactingFormatter(logging.Formatter):
    """Keeps tokens and the contents of rows out of log lines, whichever library writes them."""

    def format(self, record: logging.LogRecord) -> str:
        return ROW_DETAIL_PATTERN.sub(f"DETAIL: {REPLACEMENT}", super().format(record))

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        # The traceback is appended afterwards, so its file paths stay readable.
        return URL_SECRET_PATTERN.sub(REPLACEMENT, super().formatMessage(record))
