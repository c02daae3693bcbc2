"""Strings of lights over a garden at dusk."""

from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve
from layouts.artwork.layers import create_divider
from layouts.artwork.ornaments import draw_dots
from layouts.artwork.scenery import draw_coconut_palm, draw_ridge, draw_sky
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_lights(drawing: Drawing, *strings: str, scale: float = 1) -> Iterator[str]:
    palette = drawing.palette
    glass = drawing.define_gradient("radialGradient", [(0.2, WHITE, 1), (1, shade_color(palette.highlight, 0.7), 1)])
    bulb = drawing.define_shape(
        draw_circle(11j, 22, drawing.define_glow(palette.highlight, 0.7)),
        draw_line("M0 1V5", palette.line, 3),
        draw_circle(11j, 4.8, glass),
    )
    for curve in map(Curve, strings):
        count = round(curve.length / 36 / scale)
        yield draw_line(curve.data, palette.line, 0.8 * scale)
        yield "".join(move_shape(bulb, curve.get_point((index + 0.5) / count), scale=scale) for index in range(count))


def draw_canopy(drawing: Drawing) -> Iterator[str]:
    yield drawing.wrap_shape(
        "".join(draw_lights(drawing, "0,-8 100,28 290,28 390,-8", "0,26 100,84 290,84 390,26")), 390
    )


def draw_dusk(drawing: Drawing) -> Iterator[str]:
    palette, random = drawing.palette, drawing.random
    night = shade_color(palette.background, 1.15)
    yield draw_sky(
        drawing,
        960,
        540,
        shade_color(palette.background, 1.15),
        palette.background,
        mix_colors(palette.background, palette.tertiary, 0.4),
        mix_colors(palette.tertiary, palette.primary, 0.6),
        palette.highlight,
        palette.highlight,
    )
    yield draw_dots([complex(random.uniform(0, 960), random.uniform(0, 340)) for _ in range(160)], WHITE, 1.4, 0.6)
    yield draw_ridge("-10,440 160,410 380,456 600,424 800,446 970,416", mix_colors(palette.tertiary, night, 0.55), 600)
    yield draw_ridge(
        "-10,490 240,476 520,472 760,480 970,490",
        drawing.define_linear_fill(night, palette.background, is_vertical=True),
        900,
    )
    for x, scale, lean in (
        (70, 3.2, 14),
        (262, 2.7, 16),
        (318, 1.8, -8),
        (646, 1.9, 10),
        (706, 2.9, -16),
        (900, 3.3, -12),
    ):
        yield move_shape(draw_coconut_palm(drawing, night, lean), complex(x, 500), scale=scale)
    yield from draw_lights(
        drawing, "280,364 400,402 570,402 690,352", "690,352 790,390 884,346", "88,346 180,392 280,364", scale=0.7
    )
    for _ in range(46):
        yield draw_circle(
            complex(random.uniform(0, 960), random.uniform(490, 890)),
            random.uniform(4, 20),
            drawing.define_glow(palette.highlight, 0.6),
        )


CANOPY = create_artwork(390, 140, draw_canopy)

DESIGN = Design(
    id="luzes",
    name="Luzes",
    styles=("rustic", "modern"),
    composition="full_photo",
    intro="constellation",
    typography=Typography(display="great-vibes", accent="cormorant-italic", body="jost", uses_ampersand=True),
    palettes=select_palettes("aubergine midnight petrol emerald cocoa wine onyx carnival"),
    layers=(
        Layer(CANOPY, "top", repeat="x", is_in_front=True, only="portrait"),
        Layer(CANOPY, "top", repeat="x", scale=0.8, dy=-14, is_in_front=True, only="landscape"),
    ),
    photo_fallback=create_artwork(960, 900, draw_dusk),
    panel_fill="background",
    borders=(Border(7, 0.8),),
    divider=create_divider(lambda drawing: draw_lights(drawing, "-80,-14 -30,-6 30,-6 80,-14", scale=0.62)),
    footer=CANOPY,
    is_footer_repeated=True,
)
