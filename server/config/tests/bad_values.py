"""Values at which parsers, PostgreSQL and encoders tend to fail."""

BAD_STRINGS = [
    "",
    " \u200b",
    "a\x00b",
    "\ud83d",
    "\x01\x1b\x7f\uffff",
    "a\r\nBcc: b@example.com",
    "²٣",
    "-1",
    "9" * 5000,
    "NaN",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31",
    "https://[",
    "%_\\'\"",
]
BAD_VALUES = [*BAD_STRINGS, None, True, 0, 2**63, -(10**400), 1e308, [], [None], [[]], {}, {"\ud83d": {}}]


def encode_text(value):
    """The bytes of `value` in a form or a URL. A lone surrogate becomes invalid UTF-8."""
    return str(value).encode(errors="surrogatepass")
