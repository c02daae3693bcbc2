"""Gilded fans and stepped corners of the 1920s."""

from collections.abc import Iterator

from layouts.artwork.colors import shade_color
from layouts.artwork.layers import add_opposite_layers, create_corner_layers, create_divider, create_footer
from layouts.artwork.ornaments import DIAMOND, build_rays
from layouts.artwork.svg import (
    Drawing,
    create_artwork,
    draw_circle,
    draw_line,
    draw_path,
    draw_ring,
    move_shape,
    transpose_shape,
)
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_scale_pattern(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    color = mix_colors(palette.background, palette.line, 0.6)
    ribs = "".join(
        f"M0 22Q{x * 0.15:g} 0 {x} {y}" for x, y in ((-15, -16), (-8, -20.5), (0, -22), (8, -20.5), (15, -16))
    )
    fan = draw_circle(0, 22, palette.background) + draw_ring(0, 22, color) + draw_line(ribs, color, 0.6)
    for row in range(4):
        yield drawing.repeat_linearly(fan, 3, 44, complex(-22 * (row % 2), 22 * row))


def draw_fan(drawing: Drawing) -> str:
    """Draw a fan of radius 80 that opens upwards from the origin."""
    palette = drawing.palette
    foil = drawing.define_linear_fill(shade_color(palette.line, 1.6), shade_color(palette.line, 0.5), palette.line)
    blade = draw_path("M20 0 60-8.5Q73-7 80 0 73 7 60 8.5Z", palette.background, palette.line)
    blade += draw_path("M30 0 59-4.5Q68-4 73 0 68 4 59 4.5Z", foil)
    blades = [
        move_shape(blade, 0, -90 + 19.5 * step, 1 - abs(step) * 0.035) for step in (-4, 4, -3, 3, -2, 2, -1, 1, 0)
    ]
    return (
        draw_line(build_rays(8, 50, 92, -168, 156), palette.line, 0.6)
        + "".join(blades)
        + draw_path("M-22 0A22 22 0 0 1 22 0Z", palette.background, palette.line)
        + draw_path("M-17 0A17 17 0 0 1 17 0Z", foil)
        + draw_line(build_rays(7, 6, 17, 180, 180), palette.background, 0.9)
    )


def draw_crest(drawing: Drawing) -> Iterator[str]:
    color = drawing.palette.line
    rules = drawing.mirror_shape(
        draw_line("M0 0H128M0 5H96M72-6H108M76-12H92", color, 0.9),
        move_shape(draw_path(DIAMOND, color), 134, scale=0.35),
    )
    yield move_shape(draw_fan(drawing) + rules + draw_path("M-9 5H9L0 14Z", color), 39j)


def draw_corner(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    half = draw_line("M18 18H34V7M26 26H42V13H96M50 13V19H72", palette.line, 0.9) + move_shape(
        draw_path(DIAMOND, palette.line), 101 + 13j, scale=0.26
    )
    yield half + transpose_shape(half)
    yield draw_path("M0 0H18V18H0Z", palette.background, palette.line)
    yield move_shape(draw_path(DIAMOND, palette.line), 9 + 9j, scale=0.55)


def draw_divider(drawing: Drawing) -> Iterator[str]:
    yield move_shape(draw_fan(drawing), 12j, scale=0.29)
    yield drawing.mirror_shape(draw_line("M0 12H92M28 7H66M30 2H46", drawing.palette.line, 0.8))


CREST = create_artwork(290, 110, draw_crest, is_centered=True)

DESIGN = Design(
    id="art-deco",
    name="Art Déco",
    styles=("classic",),
    composition="frame",
    intro="gates",
    typography=Typography(
        "italiana", "cormorant-italic", "jost", is_uppercase=True, letter_spacing=0.06, uses_ampersand=True
    ),
    palettes=select_palettes("midnight onyx emerald wine petrol aubergine champagne blush"),
    layers=(
        Layer(create_artwork(44, 44, draw_scale_pattern), repeat="both"),
        *create_corner_layers(Layer(create_artwork(106, 106, draw_corner), "top-left", "panel", is_in_front=True)),
        *add_opposite_layers(
            Layer(CREST, "top", "text", "bottom", dy=-8, scale=0.88, is_in_front=True, only="portrait"),
            Layer(CREST, "top", "text", "bottom", scale=0.64, is_in_front=True, only="landscape"),
        ),
    ),
    panel_fill="background",
    borders=(Border(0, 1.8), Border(7, 0.7)),
    divider=create_divider(draw_divider),
    footer=create_footer(draw_crest),
    button_shape="square",
)
