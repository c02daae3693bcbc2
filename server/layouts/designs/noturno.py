"""Dahlias, peonies and ferns on a dark ground, after Dutch still lifes."""

from collections.abc import Iterator

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import create_bent_curve, get_polar_point, parse_points
from layouts.artwork.flowers import draw_anemone, draw_bud, draw_dahlia, draw_peony, draw_rose
from layouts.artwork.foliage import (
    OVATE,
    draw_berry,
    draw_branch,
    draw_flat_leaf,
    draw_frond,
    draw_leaf_fan,
    draw_leaves,
    draw_sprig,
)
from layouts.artwork.layers import add_landscape_layer, create_ruled_divider
from layouts.artwork.svg import Drawing, create_artwork, draw_rectangle, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_bouquet(drawing: Drawing) -> str:
    """Draw a bouquet that reaches about 190 units from the origin."""
    palette = drawing.palette
    leaves = draw_leaves(drawing, OVATE)
    ferns = [draw_flat_leaf(mix_colors(palette.foliage, palette.foliage_light, ratio), 11) for ratio in (0, 0.2, 0.4)]
    berry = move_shape(draw_berry(drawing, palette.highlight), scale=3.6)
    bud = move_shape(draw_bud(drawing, palette.primary), scale=0.24)
    parts = []
    for index in range(12):
        stem = create_bent_curve(get_polar_point(50, index * 30), 120, index * 30 - 10, 34)
        if index % 3 == 0:
            parts.append(draw_frond(drawing, stem, ferns, 32, 11, 72))
        elif index % 3 == 1:
            parts.append(draw_branch(drawing, stem, leaves, 36))
        else:
            parts.append(
                draw_sprig(
                    drawing,
                    stem,
                    berry if index % 2 else bud,
                    26,
                    count=7 if index % 2 else 3,
                    stem=palette.foliage_light,
                )
            )
    return drawing.define_shape(
        *parts,
        draw_leaf_fan(drawing, leaves, 0, range(10, 370, 45), 86),
        drawing.scatter_shape(draw_rose(drawing, palette.tertiary), "-74,-46,39 18,82,33"),
        drawing.scatter_shape(draw_dahlia(drawing, palette.tertiary), "66,-44,50"),
        drawing.scatter_shape(draw_anemone(drawing, palette.secondary, "#221c24"), "-6,-80,33 -66,52,36"),
        drawing.scatter_shape(draw_rose(drawing, palette.secondary), "70,40,39"),
        drawing.scatter_shape(draw_peony(drawing, palette.primary), "-6,0,60"),
    )


def draw_still_life(drawing: Drawing) -> Iterator[str]:
    bouquet = draw_bouquet(drawing)
    yield draw_rectangle(0, 0, 960, 900, shade_color(drawing.palette.background, 1.15))
    centers = "50,210 890,170 90,660 860,720 290,10 690,0 260,440 340,830 560,650 780,430"
    for index, center in enumerate(parse_points(centers)):
        yield move_shape(bouquet, center, index * 83, 1.05)
    yield move_shape(bouquet, 500 + 250j, 10, 1.4)


def draw_emblem(drawing: Drawing) -> str:
    leaves = draw_leaves(drawing, OVATE)
    return draw_leaf_fan(drawing, leaves, 0, (-20, 20, 160, 200), 22) + move_shape(
        draw_dahlia(drawing, drawing.palette.primary), scale=0.15
    )


def draw_footer(drawing: Drawing) -> Iterator[str]:
    bouquet = draw_bouquet(drawing)
    yield drawing.repeat_linearly(move_shape(bouquet, angle=120, scale=0.6), 2, 260, 140j)
    yield move_shape(bouquet, 130 + 128j, scale=0.68)


BOUQUET = create_artwork(410, 410, lambda drawing: [draw_bouquet(drawing)], is_centered=True)

DESIGN = Design(
    id="noturno",
    name="Noturno",
    styles=("floral", "classic"),
    composition="full_photo",
    intro="curtain",
    typography=Typography(display="bodoni", accent="pinyon", body="lora"),
    palettes=select_palettes("onyx wine midnight emerald aubergine cocoa petrol marsala"),
    layers=add_landscape_layer(Layer(BOUQUET, "top-right", "panel", "center", -6, -14, 0.42, is_in_front=True), 1.15),
    photo_fallback=create_artwork(960, 900, draw_still_life),
    panel_fill="background",
    borders=(Border(0, 1), Border(6, 0.5)),
    divider=create_ruled_divider(draw_emblem, 38),
    footer=create_artwork(260, 130, draw_footer),
    is_footer_repeated=True,
    button_shape="square",
)
