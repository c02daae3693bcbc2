"""Strings of lights over a garden at dusk."""

from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve
from layouts.artwork.layers import create_divider
from layouts.artwork.ornaments import draw_dots
from layouts.artwork.scenery import draw_coconut_palm, draw_ridge, draw_ripples, draw_sky
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, draw_path, draw_rectangle, move_shape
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


def draw_pavilion(drawing: Drawing, color: str) -> str:
    """Draw a lit pavilion on a pier, whose deck is centred on the origin."""
    curtain = draw_path("M12-50H40V0H34C36-20 28-38 12-50Z", drawing.palette.heading, opacity=0.85)
    return (
        draw_circle(-26j, 70, drawing.define_glow(drawing.palette.highlight, 0.9))
        + drawing.mirror_shape(
            curtain, draw_line("M41 0V-50M20 2V14M58 2V14M96 2V14M41-13H62V0M48-13V0M55-13V0", color, 2)
        )
        + draw_path("M-54-48Q-16-60 0-86 16-60 54-48ZM-110-1H110V4H-110Z", color)
        + draw_dots([complex(x, -45) for x in range(-48, 49, 8)], WHITE, 2.6)
    )


def draw_dusk(drawing: Drawing) -> Iterator[str]:
    palette, random = drawing.palette, drawing.random
    night = shade_color(palette.background, 1.15)
    twilight = mix_colors(palette.background, palette.tertiary, 0.45)
    afterglow = mix_colors(palette.tertiary, palette.highlight, 0.4)
    yield draw_sky(drawing, 960, 430, night, palette.background, twilight, afterglow, palette.highlight)
    yield draw_dots([complex(random.uniform(0, 960), random.uniform(0, 280)) for _ in range(160)], WHITE, 1.4, 0.6)
    yield draw_ridge("-10,390 160,372 380,416 580,420 800,386 970,366", twilight, 430)
    water = drawing.define_linear_fill(afterglow, twilight, mix_colors(twilight, night, 0.6), night, is_vertical=True)
    yield draw_rectangle(0, 426, 960, 474, water) + draw_ripples(drawing, 540 + 446j, 70, 220, palette.highlight, 60)
    yield move_shape(draw_pavilion(drawing, night), 540 + 432j, scale=1.1)
    yield draw_ridge("-10,424 200,428 340,436 400,450", night, 452) + draw_ridge(
        "610,452 690,432 840,426 970,420", night, 454
    )
    for x, scale, lean in ((120, 1.7, 14), (290, 2.1, 16), (694, 2.2, -12), (800, 1.4, 10), (900, 1.9, -12)):
        yield move_shape(draw_coconut_palm(drawing, night, lean), complex(x, 440), scale=scale)
    yield from draw_lights(
        drawing, "306,316 400,372 480,378", "600,378 646,362 684,320", "684,320 790,372 888,336", scale=0.55
    )
    lantern = drawing.define_shape(
        draw_circle(0, 26, drawing.define_glow(palette.highlight, 0.6)),
        draw_path("M-6-7H6L5 6H-5Z", drawing.define_linear_fill(palette.highlight, WHITE, is_vertical=True)),
        draw_line("M-8 9H8M-5 13H6M-3 17H2", palette.highlight, 1.2, 0.6),
    )
    for index in range(36):
        yield move_shape(lantern, complex(index * 367 % 960, 474 + index * 11), scale=0.45 + index / 36)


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
