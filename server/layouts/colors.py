def parse_color(color: str) -> tuple[int, ...]:
    return tuple(bytes.fromhex(color.removeprefix("#")))


def mix_colors(first: str, second: str, second_share: float) -> str:
    channels = zip(parse_color(first), parse_color(second), strict=True)
    return "#" + bytes(round(start + (end - start) * second_share) for start, end in channels).hex()


def get_luminance(color: str) -> float:
    """Return the relative luminance of WCAG 2."""
    fractions = (channel / 255 for channel in parse_color(color))
    red, green, blue = (value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4 for value in fractions)
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue


def get_contrast(first: str, second: str) -> float:
    darker, lighter = sorted([get_luminance(first), get_luminance(second)])
    return (lighter + 0.05) / (darker + 0.05)
