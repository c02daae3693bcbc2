"""Garden roses that climb a gilded arch."""

from collections.abc import Iterator

from layouts.artwork.curves import Curve
from layouts.artwork.flowers import draw_blossom, draw_bud, draw_peony, draw_rose
from layouts.artwork.foliage import LANCEOLATE, OVATE, draw_berry, draw_branches, draw_leaf_fan, draw_leaves, draw_sprig
from layouts.artwork.layers import add_landscape_layer, create_divider, create_footer
from layouts.artwork.svg import Drawing, create_artwork, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_spray(drawing: Drawing) -> Iterator[str]:
    """Draw a bouquet about the origin whose ends, 170 units to each side, curve downwards."""
    palette = drawing.palette
    pale = draw_leaves(
        drawing, LANCEOLATE, palette.foliage_light, mix_colors(palette.foliage_light, palette.background, 0.5)
    )
    leaves = draw_leaves(drawing, OVATE)
    bud = move_shape(draw_bud(drawing, palette.primary), scale=0.17)
    berry = move_shape(draw_berry(drawing, palette.tertiary), scale=2.8)
    yield draw_branches(
        drawing, pale, 30, "0,0 70,-28 132,-22", "0,0 -66,-32 -126,-30", "0,0 14,-36 40,-62", spacing=0.3
    )
    yield draw_branches(drawing, leaves, 25, "40,0 110,20 158,66", "-40,0 -110,22 -156,68")
    for points, tip in (
        ("40,0 96,-6 146,12", bud),
        ("-40,0 -96,-4 -144,16", berry),
        ("0,0 -24,-36 -54,-60", bud),
        ("20,0 56,-30 88,-52", berry),
    ):
        yield draw_sprig(drawing, Curve(points), tip, 20, count=3 if tip == bud else 8)
    yield draw_leaf_fan(drawing, leaves, -6 - 8j, (-140, -95, -50), 46)
    yield draw_leaf_fan(drawing, leaves, 62 + 4j, (-60, -10, 48), 35)
    yield draw_leaf_fan(drawing, leaves, -62 + 6j, (-125, -170, 135), 35)
    yield drawing.scatter_shape(draw_rose(drawing, palette.tertiary), "34,-30,21 -94,24,18")
    yield drawing.scatter_shape(draw_peony(drawing, palette.secondary), "56,4,35")
    yield drawing.scatter_shape(draw_rose(drawing, palette.secondary), "-58,2,30")
    yield drawing.scatter_shape(draw_rose(drawing, palette.primary), "-4,-2,43 98,24,18")
    yield drawing.scatter_shape(
        draw_blossom(drawing, mix_colors(palette.secondary, "#ffffff", 0.6)), "-42,-30,11 -38,28,10 30,30,10 88,-14,9"
    )


def draw_divider(drawing: Drawing) -> Iterator[str]:
    yield drawing.mirror_shape(draw_branches(drawing, draw_leaves(drawing, OVATE), 14, "8,0 40,2 76,-1", spacing=0.55))
    yield drawing.scatter_shape(draw_rose(drawing, drawing.palette.primary), "0,0,14")


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield move_shape("".join(draw_spray(drawing)), scale=0.66, aspect=-1)


SPRAY = create_artwork(360, 190, draw_spray, is_centered=True)

DESIGN = Design(
    id="jardim",
    name="Jardim",
    styles=("floral", "classic"),
    composition="arch",
    intro="petals",
    typography=Typography(display="great-vibes", accent="cormorant-italic", body="lora"),
    palettes=select_palettes("blush peach marsala lavender sky coral champagne wine"),
    layers=(
        *add_landscape_layer(Layer(SPRAY, "top-left", "panel", "center", 66, 26, rotation=-30, is_in_front=True), 1.2),
        Layer(SPRAY, "bottom-right", "panel", "center", 0, 2, 0.85, rotation=135, is_in_front=True, only="portrait"),
        Layer(
            SPRAY, "bottom-right", "panel", "center", 22, -50, 1.15, rotation=116, is_in_front=True, only="landscape"
        ),
        Layer(SPRAY, "top-right", pivot="center", dx=-24, dy=22, scale=1.25, rotation=-138, only="landscape"),
        Layer(SPRAY, "bottom-left", pivot="center", dx=24, dy=-22, scale=1.25, rotation=42, only="landscape"),
    ),
    panel_fill="surface",
    borders=(Border(0, 1.2), Border(6, 0.6)),
    divider=create_divider(draw_divider),
    footer=create_footer(draw_footer),
)
