"""A meadow of wild flowers and butterflies."""

import math
from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve, create_bent_curve
from layouts.artwork.flowers import draw_anemone, draw_blossom
from layouts.artwork.foliage import (
    LANCEOLATE,
    LeafShape,
    draw_branch,
    draw_branches,
    draw_flat_leaf,
    draw_leaves,
    draw_sprig,
)
from layouts.artwork.layers import add_landscape_layer, create_ruled_divider
from layouts.artwork.ornaments import draw_dots, draw_dotted_ring
from layouts.artwork.svg import Drawing, create_artwork, draw_line, draw_path, move_shape
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_spike(drawing: Drawing, curve: Curve, color: str) -> str:
    """Draw the upper half of `curve` as a spike of lavender or of grass seeds."""
    buds = [drawing.define_shape(draw_flat_leaf(shade_color(color, density), 30)) for density in (0.7, 1, 1.3)]
    return "".join(
        move_shape(
            drawing.random.choice(buds),
            curve.get_point(position),
            curve.get_angle(position) + side * 38,
            0.15 - position * 0.085,
        )
        for position in (0.6 + index * 0.05 for index in range(9))
        for side in (-1, 1, 0)
    )


def draw_meadow(drawing: Drawing) -> Iterator[str]:
    palette, random = drawing.palette, drawing.random
    leaves, blades = draw_leaves(drawing, LANCEOLATE), draw_leaves(drawing, LeafShape(2.4, bend=16))
    heads = [
        (draw_anemone(drawing, palette.primary, shade_color(palette.foliage, 2)), 20),
        (draw_blossom(drawing, palette.secondary, 8), 15),
        (draw_blossom(drawing, palette.highlight, 15, shade_color(palette.highlight, 3.5)), 14),
        (draw_blossom(drawing, shade_color(palette.primary, 0.55), 8), 17),
        (draw_blossom(drawing, palette.tertiary, 5), 10),
    ]
    floret = draw_dotted_ring(5, 2, palette.highlight, 2.2)

    def create_stem(x: float, height: float) -> Curve:
        """Stems are shorter at the centre, under the text."""
        return create_bent_curve(
            complex(x, 182),
            height * (0.8 + 0.2 * math.cos(math.tau * x / 390)),
            random.uniform(-100, -80),
            random.uniform(-26, 26),
        )

    parts = [
        move_shape(
            random.choice(blades),
            complex(x, 184),
            random.uniform(-112, -68),
            random.uniform(0.5, 1),
            aspect=random.choice((-1, 1)),
            opacity=0.6,
        )
        for x in range(0, 390, 7)
    ]
    for index in range(15):
        stem = create_stem(index * 26, random.uniform(120, 164))
        if index % 3 == 2:
            parts.append(draw_sprig(drawing, stem, floret, 20, count=7, stem=palette.foliage_light))
        else:
            parts.append(
                draw_line(stem.data, palette.foliage_light)
                + draw_spike(drawing, stem, palette.line if index % 3 else palette.tertiary)
            )
    parts += [draw_branch(drawing, create_stem(x, random.uniform(50, 95)), leaves, 22) for x in range(10, 390, 32)]
    stems = [create_stem(index * 15.6, (132, 62, 104, 36, 84, 116, 48)[index % 7]) for index in range(25)]
    parts.append(draw_line("".join(stem.data for stem in stems), palette.foliage, 1))
    for index, stem in enumerate(stems):
        head, radius = heads[index % 5]
        parts.append(
            move_shape(head, stem.get_point(1), stem.get_angle(1) + 90, radius / 100, aspect=random.uniform(0.7, 1))
        )
    yield drawing.wrap_shape("".join(parts), 390)


def draw_butterfly(drawing: Drawing, color: str) -> str:
    fill = drawing.define_linear_fill(shade_color(color, 1.4), shade_color(color, 0.6))
    wings = draw_path("M0 0C6 0 14 3 13 9 11 17 2 13 0 0", fill) + draw_path(
        "M0 0C3-11 15-17 18-13 20-8 15 3 0 0", fill
    )
    markings = draw_dots([15 - 11j, 14.5 - 7j, 9 + 9j], WHITE, 1.8) + draw_line(
        "M0-4Q1-10 4-13", drawing.palette.muted, 0.5
    )
    return drawing.mirror_shape(wings, markings) + draw_line("M0-4V7", drawing.palette.muted, 1.8)


def draw_butterflies(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield draw_line("M-130 24C-90-10-60 40-40 14-28-4-58-8-52 10-46 30-20 22-8 12", palette.line, 0.9, dashes="1 4")
    yield move_shape(draw_butterfly(drawing, palette.primary), 10, 24, 1.2)
    yield move_shape(draw_butterfly(drawing, palette.secondary), 62 - 20j, -18, 0.8)
    yield move_shape(draw_butterfly(drawing, palette.highlight), 112 + 14j, 30, 0.6)


def draw_hanging_posy(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    lavender = Curve("-10,6 50,24 112,22")
    yield draw_line(lavender.data, palette.foliage_light) + draw_spike(drawing, lavender, palette.tertiary)
    yield draw_branches(
        drawing, draw_leaves(drawing, LANCEOLATE), 22, "-6,-6 60,2 136,4", "-4,0 12,60 10,124", "-6,-6 36,40 62,62"
    )
    yield draw_sprig(drawing, Curve("0,0 26,50 34,100"), draw_dotted_ring(5, 2, palette.highlight, 2.2), 18)
    yield drawing.scatter_shape(draw_blossom(drawing, palette.secondary, 8), "58,16,14 12,84,10")
    yield drawing.scatter_shape(
        draw_blossom(drawing, palette.highlight, 15, shade_color(palette.highlight, 3.5)), "14,54,15"
    )
    yield drawing.scatter_shape(draw_anemone(drawing, palette.primary, shade_color(palette.foliage, 2)), "24,20,22")


POSY = create_artwork(160, 150, draw_hanging_posy)
MEADOW = create_artwork(390, 180, draw_meadow)

DESIGN = Design(
    id="campestre",
    name="Campestre",
    styles=("floral", "rustic"),
    composition="frame",
    intro="bloom",
    typography=Typography(display="sacramento", accent="cormorant-italic", body="lora", uses_ampersand=True),
    palettes=select_palettes("meadow lavender honey sorbet sky terracotta blush emerald"),
    layers=(
        *add_landscape_layer(Layer(MEADOW, "bottom", repeat="x", scale=0.94), 0.8),
        Layer(create_artwork(280, 80, draw_butterflies, is_centered=True), "top", "text", "bottom", dx=-24, scale=0.85),
        *add_landscape_layer(Layer(POSY, "top-left"), 1.4),
        *add_landscape_layer(Layer(POSY, "top-right", flip_x=True), 1.4),
    ),
    divider=create_ruled_divider(
        lambda drawing: move_shape(draw_butterfly(drawing, drawing.palette.primary), scale=0.9)
    ),
    footer=MEADOW,
    is_footer_repeated=True,
)
