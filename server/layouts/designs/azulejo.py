"""An arch on a wall of painted Portuguese tiles."""

from collections.abc import Iterator

from layouts.artwork.colors import shade_color
from layouts.artwork.layers import create_ruled_divider
from layouts.artwork.ornaments import OGEE_PETAL, TEARDROP, build_scallops, draw_dotted_ring, draw_scroll
from layouts.artwork.svg import (
    Drawing,
    create_artwork,
    draw_circle,
    draw_line,
    draw_path,
    draw_rectangle,
    draw_ring,
    move_shape,
)
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_rosette(drawing: Drawing) -> str:
    palette = drawing.palette
    fill = drawing.define_linear_fill(shade_color(palette.primary, 1.2), shade_color(palette.primary, 0.7))
    petal = draw_path(OGEE_PETAL, fill) + move_shape(draw_path(TEARDROP, palette.surface), 22, scale=0.46, aspect=0.7)
    return (
        drawing.repeat_radially(move_shape(draw_path(OGEE_PETAL, palette.secondary), scale=0.25), 4, 45)
        + drawing.repeat_radially(move_shape(petal, scale=0.3), 4)
        + draw_circle(0, 6.5, palette.surface)
        + draw_circle(0, 4.5, palette.highlight)
    )


def draw_flourish(drawing: Drawing) -> str:
    """Draw a fleur-de-lis that points up from the origin."""
    palette = drawing.palette
    return drawing.mirror_shape(
        move_shape(draw_scroll(palette.primary, 12), 0, -72, 0.21, aspect=-1),
        move_shape(draw_path(TEARDROP, palette.secondary), -6j, -66, 0.2, aspect=0.7),
    ) + move_shape(draw_path(OGEE_PETAL, palette.primary), -6j, -90, 0.24, aspect=0.8)


def draw_tile(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    wash = mix_colors(palette.background, palette.secondary, 0.35)
    quatrefoil = build_scallops(4, 27)
    medallion = (
        draw_path(build_scallops(16, 24), palette.primary)
        + draw_dotted_ring(16, 23.5, palette.surface, 2.4)
        + draw_ring(0, 19, palette.surface)
        + drawing.repeat_radially(move_shape(draw_path(TEARDROP, palette.surface), 5, scale=0.115), 8)
        + draw_circle(0, 3.4, palette.highlight)
    )
    yield draw_rectangle(-61, -61, 122, 122, palette.background)
    yield draw_path(quatrefoil, wash, palette.primary, 2.2)
    yield move_shape(draw_path(quatrefoil, palette.surface, palette.primary, 0.7), scale=0.88)
    yield move_shape(draw_rosette(drawing), scale=0.9)
    yield drawing.repeat_radially(move_shape(medallion, 60 + 60j), 4)
    yield drawing.repeat_radially(move_shape(draw_flourish(drawing), -29j), 4, 45)
    petals = drawing.repeat_radially(move_shape(draw_path(OGEE_PETAL, palette.primary), 2, scale=0.15, aspect=1.1), 4)
    buds = drawing.repeat_radially(move_shape(draw_path(TEARDROP, palette.secondary), 3, scale=0.12), 4, 45)
    yield drawing.repeat_radially(move_shape(buds + petals + draw_circle(0, 2.6, palette.highlight), 60), 4)
    yield draw_line("M-60-60H60V60H-60Z", palette.secondary, 0.5, 0.5)


def draw_crest(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield drawing.mirror_shape(
        move_shape(draw_scroll(palette.primary), 20 + 8j, 12, 0.32),
        move_shape(draw_path(TEARDROP, palette.secondary), 40 + 14j, 6, 0.24, aspect=0.6),
    )
    yield move_shape(draw_rosette(drawing), scale=0.8)


TILE = create_artwork(120, 120, draw_tile, is_centered=True)

DESIGN = Design(
    id="azulejo",
    name="Azulejo",
    styles=("regional", "classic"),
    composition="arch",
    intro="tiles",
    typography=Typography(display="pinyon", accent="cormorant-italic", uses_ampersand=True),
    palettes=select_palettes("cobalt jade clay teal ruby ochre plum rose"),
    layers=(
        Layer(TILE, repeat="both"),
        Layer(create_artwork(140, 52, draw_crest, is_centered=True), "top", "panel", dy=40, is_in_front=True),
    ),
    panel_fill="surface",
    borders=(Border(0, 3, "primary"), Border(6, 0.8, "primary"), Border(10, 0.8)),
    divider=create_ruled_divider(lambda drawing: move_shape(draw_rosette(drawing), scale=0.5)),
    footer=TILE,
    is_footer_repeated=True,
)
