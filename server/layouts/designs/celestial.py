"""A gilded moon, its phases and the Southern Cross."""

from collections.abc import Iterator

from layouts.artwork.colors import is_dark_color, shade_color
from layouts.artwork.curves import format_points, parse_points
from layouts.artwork.layers import add_landscape_layer, add_opposite_layers, create_divider, create_footer
from layouts.artwork.ornaments import build_rays, draw_dots, draw_sparkle
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, draw_path, draw_ring, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes

CRESCENT = "M8-39A40 40 0 1 0 37 15 31 31 0 0 1 8-39Z"


def draw_star_field(drawing: Drawing) -> Iterator[str]:
    random = drawing.random
    for count, diameter, opacity in ((130, 0.9, 0.45), (34, 1.5, 0.5)):
        points = [complex(random.uniform(2, 298), random.uniform(2, 298)) for _ in range(count)]
        yield draw_dots(points, drawing.palette.line, diameter, opacity)


def draw_nebula(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    haze = shade_color(palette.background, 0.42) if is_dark_color(palette.background) else palette.primary
    yield draw_circle(60 + 50j, 250, drawing.define_glow(haze, 0.62))
    yield draw_circle(190, 150, drawing.define_glow(mix_colors(haze, palette.tertiary, 0.4), 0.3))
    constellations = (
        ("40,58 52,142", "16,104 78,88", "64,116 64,116.1"),
        ("120,22 152,40 186,26 214,44", "16,196 34,226 20,262"),
    )
    for lines in constellations:
        for points in map(parse_points, lines):
            yield draw_line(f"M{format_points(*points)}", palette.line, 0.5, 0.7, "1 3")
            for point in points:
                yield draw_circle(point, 8, drawing.define_glow(palette.highlight, 0.5))
                yield move_shape(draw_sparkle(palette.highlight), point, scale=drawing.random.uniform(0.35, 0.75))


def draw_moon(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    foil = drawing.define_linear_fill(
        shade_color(palette.highlight, 0.45), palette.highlight, shade_color(palette.line, 1.4)
    )
    yield draw_circle(0, 66, drawing.define_glow(palette.highlight, 0.3))
    yield draw_line(build_rays(60, 46, 52) + build_rays(12, 46, 64), palette.line, 0.6)
    yield draw_ring(0, 42, palette.line, 0.7)
    yield move_shape(draw_path(CRESCENT, foil), scale=0.92)
    yield move_shape(draw_sparkle(palette.highlight), 14 - 10j, scale=1.3) + move_shape(
        draw_sparkle(palette.highlight), 27 - 21j, scale=0.4
    )


def draw_phases(drawing: Drawing) -> Iterator[str]:
    color = drawing.palette.line
    phases = [
        draw_path(f"M0-8A8 8 0 0 0 0 8A{width} 8 0 0 {sweep} 0-8", color) + draw_ring(0, 8, color, 0.5)
        for width, sweep in ((4, 0), (0.1, 0), (4.5, 1))
    ]
    yield draw_circle(0, 10, color) + draw_ring(0, 13, color, 0.5)
    yield drawing.mirror_shape(
        *(move_shape(phase, 27 + 22 * index, scale=1 - index * 0.1) for index, phase in enumerate(phases)),
        move_shape(draw_sparkle(color), 90, scale=0.55),
    )


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield move_shape("".join(draw_moon(drawing)), scale=0.85)
    yield drawing.mirror_shape(
        drawing.scatter_shape(
            move_shape(draw_sparkle(drawing.palette.line), scale=10), "80,-14,7 108,14,4 134,-4,6 160,12,3"
        )
    )


PHASES = create_divider(draw_phases)

DESIGN = Design(
    id="celestial",
    name="Celestial",
    styles=("modern", "classic"),
    composition="arch",
    intro="constellation",
    typography=Typography("cinzel", "pinyon", "jost", is_uppercase=True, letter_spacing=0.04),
    palettes=select_palettes("midnight aubergine petrol onyx emerald wine sky lavender"),
    layers=(
        Layer(create_artwork(300, 300, draw_star_field), repeat="both"),
        *add_opposite_layers(
            *add_landscape_layer(Layer(create_artwork(350, 310, draw_nebula), "top-left", dx=-4, dy=-8), 1.35)
        ),
        *add_landscape_layer(
            Layer(
                create_artwork(136, 136, draw_moon, is_centered=True),
                "top",
                "panel",
                "center",
                dy=68,
                scale=0.88,
                is_in_front=True,
            ),
            1.1,
        ),
        Layer(PHASES, "bottom", "panel", "top", dy=12, only="portrait"),
    ),
    panel_fill="background",
    borders=(Border(0, 1.2), Border(6, 0.5)),
    divider=PHASES,
    footer=create_footer(draw_footer),
)
