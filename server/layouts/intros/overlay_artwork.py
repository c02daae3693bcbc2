"""The drawings that intros add over a design. Each takes its colours from the design's palette."""

import math

from layouts.artwork.colors import is_dark_color
from layouts.colors import mix_colors
from layouts.definitions import Artwork, Palette


def get_paper_color(palette: Palette, shade: float = 0) -> str:
    return mix_colors(palette.background, palette.button, 0.2 + shade)


def get_cover_color(palette: Palette) -> str:
    """A deep colour for large overlays. The button of a dark palette is too bright to fill the screen."""
    return mix_colors(palette.background, palette.foliage, 0.6) if is_dark_color(palette.background) else palette.button


def draw_envelope_pocket(palette: Palette) -> str:
    return (
        f'<path d="M0 0L200 300L0 600ZM400 0L200 300L400 600Z" fill="{get_paper_color(palette, 0.06)}"/>'
        f'<path d="M0 600V540L200 270L400 540V600Z" fill="{get_paper_color(palette)}"/>'
        f'<path d="M0 540L200 270L400 540" fill="none" stroke="{get_paper_color(palette, 0.2)}"/>'
    )


def draw_envelope_flap(palette: Palette) -> str:
    edge = "0 80L180 300Q200 322 220 300L400 80"
    return (
        f'<path d="M0 0L{edge}V0Z" transform="translate(0 5)" opacity=".12"/>'
        f'<path d="M0 0L{edge}V0Z" fill="{get_paper_color(palette, -0.06)}"/>'
        f'<path d="M{edge}" transform="translate(0 -16)" fill="none" stroke="{palette.line}" stroke-width="1.5"/>'
    )


def draw_wax_seal(palette: Palette) -> str:
    angles = [index * math.tau / 72 for index in range(72)]
    radii = [44 + 1.8 * math.sin(7 * angle) + 1.4 * math.sin(4 * angle + 1) for angle in angles]
    points = " ".join(
        f"{50 + radius * math.cos(angle):.1f},{50 + radius * math.sin(angle):.1f}"
        for angle, radius in zip(angles, radii, strict=True)
    )
    shadow, relief = mix_colors(palette.button, "#000000", 0.25), mix_colors(palette.button, palette.on_button, 0.6)
    return (
        f'<polygon points="{points}" transform="translate(0 2)" opacity=".2"/>'
        f'<polygon points="{points}" fill="{palette.button}"/>'
        f'<circle cx="50" cy="50" r="33" fill="none" stroke="{shadow}" stroke-width="3"/>'
        f'<g fill="none" stroke="{relief}" stroke-width="2.4">'
        '<circle cx="42" cy="50" r="13"/><circle cx="58" cy="50" r="13"/></g>'
    )


def draw_petal(color: str, palette: Palette) -> str:
    return (
        f'<path d="M20 38C2 28 2 8 14 3Q18 2 20 6Q22 2 26 3C38 8 38 28 20 38Z" fill="{color}"/>'
        f'<path d="M20 36C12 26 13 15 20 9C27 15 28 26 20 36Z" fill="{palette.highlight}" opacity=".3"/>'
    )


def draw_gate(palette: Palette) -> str:
    bars = "".join(f"M{x} 470V{200 - math.sqrt(170**2 - (200 - x) ** 2):.0f}" for x in range(50, 200, 24))
    rings = "".join(f'<circle cx="{x}" cy="{y}" r="12"/>' for x in range(62, 190, 24) for y in (230, 400))
    return (
        f'<rect width="200" height="600" fill="{get_cover_color(palette)}"/>'
        f'<g fill="none" stroke="{palette.line}" stroke-width="1.5">'
        f'<path d="M199 0V600M200 30A170 170 0 0 0 30 200V570H200M30 470H200M46 486H184V554H46Z{bars}"/>{rings}</g>'
        f'<circle cx="184" cy="315" r="7" fill="{palette.line}"/>'
    )


def draw_curtain(palette: Palette) -> str:
    color = get_cover_color(palette)
    shadow, sheen = mix_colors(color, "#000000", 0.3), mix_colors(color, "#ffffff", 0.14)
    return (
        '<linearGradient id="fold" x2=".2" spreadMethod="repeat">'
        f'<stop stop-color="{shadow}"/><stop offset=".55" stop-color="{sheen}"/>'
        f'<stop offset="1" stop-color="{shadow}"/>'
        '</linearGradient><rect width="200" height="600" fill="url(#fold)"/>'
        f'<path d="M0 572H200M0 580H200" stroke="{palette.line}" stroke-width="3"/>'
    )


def draw_tile(palette: Palette) -> str:
    petals = "".join(
        f'<path d="M50 50Q39 34 50 18Q61 34 50 50Z" transform="rotate({angle} 50 50)"/>' for angle in range(0, 360, 45)
    )
    return (
        f'<rect width="100" height="100" fill="{palette.button}"/><g fill="{palette.on_button}" opacity=".85">{petals}'
        f'</g><circle cx="50" cy="50" r="5" fill="{palette.line}"/>'
    )


def draw_star(palette: Palette) -> str:
    return f'<path d="M20 0Q22 18 40 20Q22 22 20 40Q18 22 0 20Q18 18 20 0Z" fill="{palette.line}"/>'


def draw_sun(palette: Palette) -> str:
    return (
        f'<radialGradient id="glow"><stop offset=".3" stop-color="{palette.line}"/>'
        f'<stop offset=".32" stop-color="{palette.line}" stop-opacity=".5"/>'
        f'<stop offset="1" stop-color="{palette.line}" stop-opacity="0"/></radialGradient>'
        '<circle cx="200" cy="200" r="200" fill="url(#glow)"/>'
    )


def draw_wave(color: str, palette: Palette) -> str:
    crest = "M0 30Q50 0 100 30T200 30T300 30T400 30"
    return (
        f'<path d="{crest}V600H0Z" fill="{color}"/>'
        f'<path d="{crest}" fill="none" stroke="{palette.highlight}" stroke-width="5" opacity=".8"/>'
    )


OVERLAY_ARTWORKS = {
    "envelope-pocket": Artwork(400, 600, draw_envelope_pocket),
    "envelope-flap": Artwork(400, 320, draw_envelope_flap),
    "wax-seal": Artwork(100, 100, draw_wax_seal),
    "petal-primary": Artwork(40, 40, lambda palette: draw_petal(palette.primary, palette)),
    "petal-secondary": Artwork(40, 40, lambda palette: draw_petal(palette.secondary, palette)),
    "gate": Artwork(200, 600, draw_gate),
    "curtain": Artwork(200, 600, draw_curtain),
    "tile": Artwork(100, 100, draw_tile),
    "star": Artwork(40, 40, draw_star),
    "sun": Artwork(400, 400, draw_sun),
    "wave-far": Artwork(400, 600, lambda palette: draw_wave(palette.foliage_light, palette)),
    "wave-near": Artwork(400, 600, lambda palette: draw_wave(get_cover_color(palette), palette)),
}
