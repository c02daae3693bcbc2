"""Hydrangeas of the Serra Gaúcha around a cameo."""

from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import create_arc
from layouts.artwork.flowers import draw_blossom, draw_hydrangea
from layouts.artwork.foliage import (
    LANCEOLATE,
    LeafShape,
    draw_berry,
    draw_branch,
    draw_leaf_fan,
    draw_leaves,
    draw_sprig,
)
from layouts.artwork.layers import add_landscape_layer, create_ruled_divider
from layouts.artwork.scenery import draw_cloud, draw_ridge, draw_ripples, draw_sky
from layouts.artwork.svg import Drawing, create_artwork, draw_path, draw_rectangle, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_heads(drawing: Drawing, first_placements: str, second_placements: str) -> str:
    palette = drawing.palette
    return drawing.scatter_shape(
        draw_hydrangea(drawing, mix_colors(palette.tertiary, palette.secondary, 0.45), palette.secondary),
        second_placements,
    ) + drawing.scatter_shape(draw_hydrangea(drawing, palette.primary, palette.secondary), first_placements)


def draw_garland(drawing: Drawing) -> Iterator[str]:
    """Draw two bouquets on a circle of radius 120."""
    palette = drawing.palette
    leaves, small_leaves = draw_leaves(drawing, LeafShape(31, 0.8, vein_count=5)), draw_leaves(drawing, LANCEOLATE)
    berry = move_shape(draw_berry(drawing, palette.tertiary), scale=2.4)
    for radius, start, end in ((134, 160, 226), (132, 120, 56), (132, -30, 30), (134, -50, -104)):
        yield draw_branch(drawing, create_arc(radius, start, end), small_leaves, 23, spacing=0.32)
        yield draw_sprig(drawing, create_arc(radius + 16, start, (start + end * 2) / 3), berry, 14)
    yield draw_leaf_fan(drawing, leaves, -116 + 76j, (118, 165, 205), 54)
    yield draw_leaf_fan(drawing, leaves, -66 + 108j, (20, 150), 38)
    yield draw_leaf_fan(drawing, leaves, 108 - 84j, (-110, -50, 5), 46)
    yield draw_heads(drawing, "-112,76,47 108,-84,39", "-134,22,29 -58,110,31 130,-38,25")
    yield drawing.scatter_shape(draw_blossom(drawing, "#f6f1e6"), "-100,34,11 -72,84,10 76,-102,10 110,-48,8")


def draw_swans(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    body = (
        "M30-2C26-16 42-28 44-48 45-62 34-72 24-68 18-66 18-60 15-54L9-58C8-74 22-82 36-79 56-72"
        " 57-50 50-32 46-22 52-20 60-24 84-34 104-22 122-36 120-10 104 8 76 8H44Q32 8 30-2Z"
    )
    wing = "M58-10C56-34 84-54 112-52Q108-44 100-40L114-40Q110-30 100-26L110-24C100-4 70 2 58-10Z"
    swan = (
        draw_path(
            body,
            drawing.define_linear_fill(WHITE, shade_color(palette.secondary, 0.4), is_vertical=True),
            shade_color(palette.primary, 0.8),
            0.6,
        )
        + draw_path(wing, WHITE, shade_color(palette.primary, 0.8), 0.6)
        + draw_path("M9-59 16-54 2-43Z", palette.highlight)
        + draw_path("M9-62 18-63 16-53 9-58Z", shade_color(palette.foliage, 2.5))
    )
    pair = drawing.mirror_shape(swan)
    yield draw_sky(drawing, 350, 220, shade_color(palette.primary, 0.55), shade_color(palette.secondary, 0.3))
    yield draw_cloud(drawing, 120 + 82j, 110) + draw_cloud(drawing, 240 + 112j, 90)
    yield draw_ridge("-10,160 60,146 150,184 230,178 310,150 360,160", shade_color(palette.foliage_light, 0.6), 220)
    yield draw_ridge("-10,186 70,184 170,204 280,186 360,190", palette.foliage_light, 220)
    yield draw_rectangle(
        0,
        208,
        350,
        142,
        drawing.define_linear_fill(shade_color(palette.primary, 0.5), palette.primary, is_vertical=True),
    )
    yield move_shape(pair, 175 + 254j, aspect=-0.6, opacity=0.25) + draw_ripples(
        drawing, 175 + 252j, 110, 80, WHITE, 20
    )
    yield move_shape(pair, 175 + 242j)


def draw_hedge(drawing: Drawing) -> Iterator[str]:
    leaves = draw_leaves(drawing, LeafShape(31, 0.8, vein_count=5))
    fans = "".join(draw_leaf_fan(drawing, leaves, complex(x, 70), (-150, -95, -35), 44) for x in (0, 98, 195, 292))
    yield drawing.wrap_shape(
        fans + draw_heads(drawing, "0,66,42 130,74,37 260,74,37", "66,80,34 195,74,38 324,80,34"), 390
    )


HEDGE = create_artwork(390, 90, draw_hedge)

DESIGN = Design(
    id="hortensia",
    name="Hortênsia",
    styles=("floral", "classic"),
    composition="cameo",
    intro="petals",
    typography=Typography(display="pinyon", accent="cormorant-italic", body="lora"),
    palettes=select_palettes("sky lavender blush sage mauve mist lagoon midnight"),
    layers=add_landscape_layer(
        Layer(create_artwork(400, 340, draw_garland, is_centered=True), target="photo", is_in_front=True), 1.36
    ),
    photo_fallback=create_artwork(350, 350, draw_swans),
    borders=(Border(-5, 1.2, target="photo"), Border(0, 0.8)),
    divider=create_ruled_divider(lambda drawing: draw_heads(drawing, "0,0,15", "-20,2,10 20,2,10"), 38),
    footer=HEDGE,
    is_footer_repeated=True,
)
