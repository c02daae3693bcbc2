"""What a layout gives to the pages below its hero, on the web and in the app."""

from dataclasses import dataclass

from layouts.artwork.colors import is_dark_color
from layouts.definitions import ButtonShape, Layout, PageColors
from layouts.typefaces import TYPEFACES
from layouts.typesetting import BUTTON_RADII

CARD_RADII: dict[ButtonShape, int] = {"pill": 20, "rounded": 12, "square": 2}


@dataclass(frozen=True)
class Theme:
    """`heading_scale` multiplies a heading's font size, and `heading_spacing` is in em."""

    colors: PageColors
    is_dark: bool
    is_heading_uppercase: bool
    heading_spacing: float
    heading_scale: float
    button_radius: int
    card_radius: int


def build_theme(layout: Layout) -> Theme:
    design, palette, typography = layout.design, layout.palette, layout.design.typography
    return Theme(
        colors=palette,
        is_dark=is_dark_color(palette.background),
        is_heading_uppercase=typography.is_uppercase,
        heading_spacing=typography.letter_spacing,
        heading_scale=round(TYPEFACES[typography.display].size_factor * (0.85 if typography.is_uppercase else 1), 2),
        button_radius=BUTTON_RADII[design.button_shape],
        card_radius=CARD_RADII[design.button_shape],
    )
