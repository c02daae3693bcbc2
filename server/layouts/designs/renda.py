"""A doily and edgings of Renascença needle lace."""

from collections.abc import Iterator

from layouts.artwork.colors import is_dark_color
from layouts.artwork.curves import format_points, get_polar_point
from layouts.artwork.foliage import draw_flat_leaf
from layouts.artwork.layers import add_landscape_layer, add_opposite_layers, create_divider
from layouts.artwork.ornaments import OGEE_PETAL, TEARDROP, build_rays, draw_dots
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, draw_path, draw_ring, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Palette, Typography
from layouts.palettes import select_palettes


def get_thread_color(palette: Palette) -> str:
    return mix_colors(palette.heading, palette.background, 0.05 if is_dark_color(palette.background) else 0.3)


def draw_lace_flower(drawing: Drawing) -> str:
    """Draw a flower of radius 10 about the origin."""
    thread = get_thread_color(drawing.palette)
    return drawing.repeat_radially(
        move_shape(draw_path(TEARDROP, thread), 2.4, scale=0.076, aspect=1.3), 8
    ) + draw_ring(0, 1.6, thread, 0.6)


def draw_lace_shell(drawing: Drawing) -> str:
    """Draw a half disc of radius 30 below the origin."""
    thread = get_thread_color(drawing.palette)
    petal = draw_path(OGEE_PETAL, mix_colors(thread, drawing.palette.background, 0.55), thread, 5) + draw_line(
        "M20 0H80", thread, 3
    )
    return (
        draw_line(build_rays(26, 19, 25, 0, 180), thread, 0.45)
        + draw_line("M-25 0a25 25 0 0 0 50 0", thread, 1.7)
        + draw_line("M-19 0a19 19 0 0 0 38 0", thread, 0.6)
        + "".join(move_shape(petal, 0, angle, 0.185) for angle in (18, 54, 90, 126, 162))
        + "".join(draw_ring(get_polar_point(28, 12 + 13 * index), 2, thread, 0.65) for index in range(13))
        + draw_circle(0, 3, thread)
    )


def draw_doily(drawing: Drawing) -> Iterator[str]:
    thread = get_thread_color(drawing.palette)
    net = draw_line(f"M{format_points(get_polar_point(104, 12), 77, get_polar_point(104, -12))}", thread, 0.3, 0.7)
    leaves = drawing.mirror_shape(move_shape(draw_flat_leaf(thread, 18), 80j, 62, 0.1))
    yield drawing.repeat_radially(net, 90)
    yield drawing.repeat_radially(move_shape(draw_lace_shell(drawing), 106j, scale=0.81), 16)
    yield drawing.repeat_radially(
        draw_circle(91j, 11.5, drawing.palette.background)
        + draw_ring(91j, 11.5, thread, 0.8)
        + move_shape(draw_lace_flower(drawing), 91j),
        16,
    )
    yield drawing.repeat_radially(leaves + draw_circle(98j, 1.8, thread), 16, 11.25)
    yield draw_ring(0, 104.5, thread, 2.2) + draw_ring(0, 77, thread, 2.2) + draw_ring(0, 71, thread, 0.7)
    yield draw_line(build_rays(120, 71, 77), thread, 0.5)
    yield drawing.repeat_radially(draw_ring(68.5, 2.2, thread, 0.55), 72)


def draw_edging(drawing: Drawing) -> Iterator[str]:
    thread = get_thread_color(drawing.palette)
    yield drawing.repeat_linearly(draw_line("M0 0 20 20M20 0 0 20", thread, 0.35), 15, 5, -20)
    yield drawing.repeat_linearly(
        draw_circle(0, 8.5, drawing.palette.background) + move_shape(draw_lace_flower(drawing), scale=0.78), 3, 25, 10j
    )
    yield draw_line("M0 20H50", thread, 2)
    yield drawing.wrap_shape(move_shape(draw_lace_shell(drawing), 25 + 21j, scale=0.92), 50)


def draw_divider(drawing: Drawing) -> Iterator[str]:
    yield draw_line("M-84-8H84", get_thread_color(drawing.palette), 1.2)
    yield drawing.repeat_linearly(move_shape(draw_lace_shell(drawing), scale=0.56), 5, 30, -60 - 7j)


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield move_shape("".join(draw_edging(drawing)), 80j, scale=1.5, aspect=-1)


def draw_tulle(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    thread = get_thread_color(palette)
    yield drawing.repeat_linearly(draw_line("M0 0 40 40M40 0 0 40", thread, 0.3, 0.1), 15, 8, -40)
    yield draw_dots([12 + 12j, 32 + 32j], thread, 1.6, 0.16)


DOILY = create_artwork(270, 270, draw_doily, is_centered=True)

DESIGN = Design(
    id="renda",
    name="Renda",
    styles=("regional", "classic"),
    composition="monogram",
    intro="curtain",
    typography=Typography(display="playfair-italic", accent="cormorant-italic", body="lora"),
    palettes=select_palettes("wine midnight emerald cocoa sand blush sky sage"),
    layers=(
        Layer(create_artwork(40, 40, draw_tulle), repeat="both"),
        *add_landscape_layer(Layer(DOILY, target="panel", scale=1.02), 1.42),
        *add_opposite_layers(Layer(create_artwork(50, 52, draw_edging), "top", repeat="x", scale=0.95)),
    ),
    divider=create_divider(draw_divider),
    footer=create_artwork(75, 80, draw_footer),
    is_footer_repeated=True,
)
