import re

# A bare domain counts only with a path, or with a common suffix in one letter case. This preserves a sentence typed
# without its space, such as "Parabéns.Com carinho".
COMMON_SUFFIXES = "com|net|org|info|biz|io|app|xyz|top|site|online|shop|store|link|club|ly|br|mx|ar|cl|ru|cn"
LINK_PATTERN = re.compile(
    rf"""
    (?i:\b(?:https?|ftp)://\S*)
    | (?i:\bwww\.\S+)
    | (?<![\w.@-])[\w.@-]+\.(?:[A-Za-z]{{2,}}/\S*|(?:{COMMON_SUFFIXES}|{COMMON_SUFFIXES.upper()})\b\S*)
    """,
    re.VERBOSE,
)


def strip_links(text: str) -> str:
    lines = (" ".join(line.split()) for line in LINK_PATTERN.sub(" ", text).splitlines())
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()
