"""Chooses the line breaks and the size at which two names fit an area."""

from dataclasses import dataclass

from layouts.definitions import Typography
from layouts.typefaces import TYPEFACES, measure_text

LINE_HEIGHT = 1.14
CONNECTOR_SCALE = 0.62
CONNECTOR_ROW_HEIGHT = 0.66
CONNECTOR_MARGIN = 0.26
SIZE_STEP = 0.96
# Below this size in units, a word that is wider than the area is split rather than shrunk.
WORD_SPLIT_SIZE = 17
# Names stay on one line each while that costs less than this share of the size that wrapping allows.
UNWRAPPED_SIZE_RATIO = 0.72


@dataclass(frozen=True)
class FittedNames:
    """`size` is nominal: a line is LINE_HEIGHT times as high, and the font size also has the typeface's factor."""

    first_lines: list[str]
    second_lines: list[str]
    size: float
    is_inline: bool = False

    @property
    def height(self) -> float:
        if self.is_inline:
            return self.size * LINE_HEIGHT
        return self.size * (LINE_HEIGHT * len(self.first_lines + self.second_lines) + CONNECTOR_ROW_HEIGHT)


def fit_names(
    names: tuple[str, str], connector: str, typography: Typography, *, width: float, height: float, max_size: float
) -> FittedNames:
    first, second = names
    name_widths = [measure_name(name, typography) for name in names]
    inline_width = sum(name_widths) + measure_connector(connector, typography)
    inline = FittedNames([first], [second], min(max_size, width / inline_width, height / LINE_HEIGHT), is_inline=True)

    stacked_size = min(max_size, width / max(name_widths), height / (2 * LINE_HEIGHT + CONNECTOR_ROW_HEIGHT))
    stacked = FittedNames([first], [second], stacked_size)
    unwrapped = inline if inline.size > stacked.size else stacked

    wrapped = fit_wrapped_names(names, typography, width=width, height=height, max_size=max_size)
    return unwrapped if unwrapped.size >= wrapped.size * UNWRAPPED_SIZE_RATIO else wrapped


def fit_wrapped_names(
    names: tuple[str, str], typography: Typography, *, width: float, height: float, max_size: float
) -> FittedNames:
    widest_word = max(measure_name(word, typography) for name in names for word in name.split())
    size = min(max_size, max(width / widest_word, WORD_SPLIT_SIZE))
    while True:
        max_width = width / (size * TYPEFACES[typography.display].size_factor)
        first, second = (wrap_text(name, typography.display, max_width, typography.letter_spacing) for name in names)
        fitted = FittedNames(first, second, size)
        if fitted.height <= height:
            return fitted
        size *= SIZE_STEP


def measure_name(name: str, typography: Typography) -> float:
    """Return the width of `name` at a nominal size of 1."""
    width = measure_text(name, typography.display, typography.letter_spacing)
    return width * TYPEFACES[typography.display].size_factor


def measure_connector(connector: str, typography: Typography) -> float:
    """Return the width of an inline connector and its margins at a nominal size of 1."""
    width = measure_text(connector, typography.accent) * TYPEFACES[typography.accent].size_factor
    return width * CONNECTOR_SCALE + 2 * CONNECTOR_MARGIN


def wrap_text(text: str, typeface_id: str, max_width: float, letter_spacing: float = 0) -> list[str]:
    """Break `text` into the fewest lines of at most `max_width` em, of similar widths."""
    lines = break_lines(text, typeface_id, max_width, letter_spacing)
    words = text.split()
    while len(lines) > 1:
        max_width *= SIZE_STEP
        narrower_lines = break_lines(text, typeface_id, max_width, letter_spacing)
        if len(narrower_lines) > len(lines) or " ".join(narrower_lines).split() != words:
            break
        lines = narrower_lines
    return lines


def break_lines(text: str, typeface_id: str, max_width: float, letter_spacing: float) -> list[str]:
    def is_fitting(line: str) -> bool:
        return round(measure_text(line, typeface_id, letter_spacing), 6) <= round(max_width, 6)

    lines: list[str] = []
    for word in text.split():
        if lines and is_fitting(f"{lines[-1]} {word}"):
            lines[-1] += f" {word}"
        elif is_fitting(word):
            lines.append(word)
        else:
            lines.append(word[0])
            for character in word[1:]:
                if is_fitting(lines[-1] + character):
                    lines[-1] += character
                else:
                    lines.append(character)
    return lines
