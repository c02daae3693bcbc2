"""Tones that artwork derives from the colours of a palette."""

from layouts.colors import get_luminance, parse_color

WHITE = "#ffffff"
BLACK = "#000000"


def shade_color(color: str, density: float) -> str:
    """Raise each channel of `color` to the power `density`: lighter below 1, darker and more saturated above."""
    return "#" + bytes(round(255 * min(channel / 255, 0.97) ** density) for channel in parse_color(color)).hex()


def is_dark_color(color: str) -> bool:
    return get_luminance(color) < 0.18
