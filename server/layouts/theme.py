"""What a layout gives to the pages below its hero, on the web and in the app."""

from dataclasses import dataclass

from layouts.artwork.colors import is_dark_color
from layouts.colors import mix_colors
from layouts.definitions import ButtonShape, Layout
from layouts.typefaces import TYPEFACES
from layouts.typesetting import BUTTON_RADII

CARD_RADII: dict[ButtonShape, int] = {"pill": 20, "rounded": 12, "square": 2}


@dataclass(frozen=True)
class ThemeColors:
    background: str
    surface: str
    ink: str
    muted: str
    heading: str
    accent: str
    button: str
    on_button: str
    line: str
    border: str


@dataclass(frozen=True)
class Theme:
    """`heading_scale` multiplies a heading's font size, and `heading_spacing` is in em."""

    colors: ThemeColors
    is_dark: bool
    is_heading_uppercase: bool
    heading_spacing: float
    heading_scale: float
    button_radius: int
    card_radius: int


def build_theme(layout: Layout) -> Theme:
    design, palette, typography = layout.design, layout.palette, layout.design.typography
    colors = ThemeColors(
        background=palette.background,
        surface=palette.surface,
        ink=palette.ink,
        muted=palette.muted,
        heading=palette.heading,
        accent=palette.accent,
        button=palette.button,
        on_button=palette.on_button,
        line=palette.line,
        border=mix_colors(palette.background, palette.ink, 0.14),
    )
    return Theme(
        colors=colors,
        is_dark=is_dark_color(palette.background),
        is_heading_uppercase=typography.is_uppercase,
        heading_spacing=typography.letter_spacing,
        heading_scale=round(TYPEFACES[typography.display].size_factor * (0.85 if typography.is_uppercase else 1), 2),
        button_radius=BUTTON_RADII[design.button_shape],
        card_radius=CARD_RADII[design.button_shape],
    )
