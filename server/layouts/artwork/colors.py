"""Arithmetic on #rrggbb colours."""

from collections.abc import Iterable

WHITE = "#ffffff"
BLACK = "#000000"


def parse_color(color: str) -> list[float]:
    return [channel / 255 for channel in bytes.fromhex(color[1:])]


def format_color(channels: Iterable[float]) -> str:
    return "#" + bytes(round(channel * 255) for channel in channels).hex()


def mix_colors(first: str, second: str, ratio: float) -> str:
    """Return `first` at `ratio` 0 and `second` at `ratio` 1."""
    pairs = zip(parse_color(first), parse_color(second), strict=True)
    return format_color(start + (end - start) * ratio for start, end in pairs)


def shade_color(color: str, density: float) -> str:
    """Return `color` as `density` coats of a transparent pigment: lighter below 1, darker and richer above."""
    return format_color(min(channel, 0.97) ** density for channel in parse_color(color))


def get_luminance(color: str) -> float:
    """Return the relative luminance that WCAG defines."""
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else ((channel + 0.055) / 1.055) ** 2.4 for channel in parse_color(color)
    )
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue


def get_contrast(first: str, second: str) -> float:
    darker, lighter = sorted([get_luminance(first), get_luminance(second)])
    return (lighter + 0.05) / (darker + 0.05)


def is_dark_color(color: str) -> bool:
    return get_luminance(color) < 0.18
