"""The stone waves of the promenade, under Sugarloaf Mountain."""

import math
from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import build_spline, format_points
from layouts.artwork.layers import create_divider
from layouts.artwork.scenery import (
    draw_cloud,
    draw_coconut_palm,
    draw_gulls,
    draw_ridge,
    draw_ripples,
    draw_sailboat,
    draw_sky,
    draw_sun,
)
from layouts.artwork.svg import Drawing, create_artwork, draw_line, draw_path, draw_rectangle, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def build_wave(y: float, width: float) -> str:
    """Return a band of `width` that swells on its slopes and narrows at its crests."""
    xs = range(-12, int(width) + 13, 6)
    upper = [complex(x, y + 10 * math.sin(math.tau * x / 72)) for x in xs]
    lower = [complex(x, y + 14 + 10 * math.sin(math.tau * (x - 10) / 72)) for x in reversed(xs)]
    return build_spline(upper) + build_spline(lower, command="L") + "Z"


def draw_pavement(drawing: Drawing) -> Iterator[str]:
    palette, random = drawing.palette, drawing.random
    corners = [
        [complex(column * 4.5 + random.uniform(-1, 1), row * 4.5 + random.uniform(-1, 1)) for column in range(17)]
        for row in range(16)
    ]
    joints = "".join(f"M{format_points(*line)}" for line in [*corners, *zip(*corners, strict=True)])
    yield draw_rectangle(-1, 0, 74, 66, palette.surface)
    yield "".join(draw_path(build_wave(y, 72), palette.heading) for y in (-16, 12, 40, 68))
    yield draw_line(joints, mix_colors(palette.surface, palette.heading, 0.3), 0.45, 0.7)
    yield draw_line("M0 1H72M0 65H72", palette.heading, 2)


def draw_bay(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    glow = shade_color(palette.highlight, 0.35)
    far, near = mix_colors(palette.heading, glow, 0.68), mix_colors(palette.heading, palette.primary, 0.35)
    rock = drawing.define_linear_fill(mix_colors(near, glow, 0.3), near)
    yield draw_sky(
        drawing, 500, 330, shade_color(palette.secondary, 0.8), mix_colors(palette.secondary, "#fbc9a8", 0.85), glow
    )
    yield draw_sun(drawing, 226 + 222j, 52, shade_color(palette.highlight, 0.85))
    yield draw_cloud(drawing, 110 + 130j, 130) + draw_cloud(drawing, 400 + 112j, 150)
    yield draw_ridge("-10,262 40,244 84,226 108,182 124,196 140,244 190,276 260,270 330,286 430,252 510,270", far, 330)
    yield draw_path("M108.5 184 109 169 102 168V166L109 165.5V162H112V165.5L119 166V168L112 169 112.5 184Z", far)
    yield draw_rectangle(
        0,
        312,
        500,
        190,
        drawing.define_linear_fill(shade_color(palette.secondary, 0.7), palette.primary, is_vertical=True),
    )
    yield draw_ridge("268,318 296,286 314,216 338,162 366,158 392,206 414,280 460,318", rock, 320)
    yield draw_line("M356 176Q380 214 388 270M344 196Q352 232 350 262M372 236Q376 262 374 284", glow, 1, 0.25)
    yield draw_ridge("120,322 160,300 196,266 230,262 268,292 320,306 372,322", palette.heading, 323)
    yield draw_line("M212 260Q290 226 348 156", palette.heading, 0.8)
    yield draw_path("M279 220V226H273V235H286V226H280V220Z", palette.tertiary)
    yield draw_ripples(drawing, 226 + 328j, 60, 120, glow, 36)
    yield move_shape(draw_sailboat(WHITE, palette.heading), 350 + 352j, scale=0.3) + move_shape(
        draw_sailboat(WHITE, palette.heading), 392 + 338j, scale=0.18
    )
    yield draw_gulls(drawing, palette.heading, "190,132 214,118 232,138")
    yield move_shape(draw_coconut_palm(drawing, shade_color(palette.heading, 1.3)), 16 + 510j, scale=2.7)


def draw_divider(drawing: Drawing) -> Iterator[str]:
    for y in (-20, 6):
        yield move_shape(draw_path(build_wave(y, 288), drawing.palette.heading), -64, scale=0.44)


PAVEMENT = create_artwork(72, 66, draw_pavement)

DESIGN = Design(
    id="copacabana",
    name="Copacabana",
    styles=("regional", "modern"),
    composition="split_photo",
    intro="tide",
    typography=Typography(display="limelight", accent="sacramento", body="jost"),
    palettes=select_palettes("teal charcoal cobalt jade clay rose plum ruby"),
    layers=(
        Layer(PAVEMENT, "top", "panel", "bottom", dy=22, repeat="x", is_in_front=True, only="portrait"),
        Layer(PAVEMENT, "bottom", scale=0.8, repeat="x", is_in_front=True, only="landscape"),
    ),
    photo_fallback=create_artwork(500, 500, draw_bay),
    divider=create_divider(draw_divider),
    footer=PAVEMENT,
    is_footer_repeated=True,
)
