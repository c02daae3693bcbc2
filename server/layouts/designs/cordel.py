"""A woodcut of the sertão, as on the cover of a cordel booklet."""

from collections.abc import Iterator

from layouts.artwork.curves import build_blob, build_polygon, build_star
from layouts.artwork.foliage import draw_flat_leaf
from layouts.artwork.layers import add_landscape_layer, add_opposite_layers, create_divider
from layouts.artwork.ornaments import DOVE, HEART, draw_dots
from layouts.artwork.scenery import draw_columnar_cactus, draw_prickly_pear, draw_ridge
from layouts.artwork.svg import (
    Drawing,
    create_artwork,
    draw_circle,
    draw_line,
    draw_path,
    move_shape,
    transpose_shape,
)
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_smiling_sun(drawing: Drawing) -> str:
    palette = drawing.palette
    ray = draw_path("M27-6Q38-8 41-3T54 0Q44 6 39 4T27 6Z", palette.heading) + draw_line("M31 0H39", palette.background)
    face = "M-16-4Q-11 2-5-4M16-4Q11 2 5-4M-17-10Q-9-16-2-9L-3 5H2M17-10Q10-15 4-10M-8 11Q0 18 8 11"
    return (
        drawing.repeat_radially(ray, 12)
        + drawing.repeat_radially(draw_path("M29-3.5 45 0 29 3.5Z", palette.tertiary), 12, 15)
        + draw_path(build_blob(drawing.random, 26, 0.03), palette.highlight, palette.heading, 3)
        + draw_dots([-15 + 7j, 15 + 7j], palette.tertiary, 7)
        + draw_line(face, palette.heading, 1.9)
    )


def draw_carved_dove(drawing: Drawing) -> str:
    palette = drawing.palette
    cuts = (
        "M2-10Q-4-28-20-39M-3-8Q-10-20-22-28M-40 14-22 13M-34 25-20"
        " 17M-4 12q3 4 6 0 3 4 6 0 3 4 6 0M6 4q3 4 6 0 3 4 6 0 3 4 6 0"
    )
    return (
        draw_path(DOVE, palette.heading)
        + draw_line(cuts, palette.background, 1.8)
        + draw_circle(33 - 16j, 2.2, palette.background)
        + move_shape(draw_path(HEART, palette.tertiary), 56 - 2j, scale=0.8)
    )


def draw_heavens(drawing: Drawing) -> Iterator[str]:
    star = draw_path(build_star(5, 100, 45), drawing.palette.heading)
    yield drawing.mirror_shape(
        move_shape(draw_carved_dove(drawing), -108 + 10j, -6, 0.76),
        drawing.scatter_shape(star, "68,-34,7 150,-30,8 100,-42,4 62,40,5 152,42,5"),
    )
    yield draw_smiling_sun(drawing)


def draw_chapel(drawing: Drawing) -> str:
    palette = drawing.palette
    outline = "M-24 0V-38Q-12-40-11-52Q0-66 11-52 12-40 24-38V0ZM24 0V-54L33-70 42-54V0Z"
    return (
        draw_path(outline, palette.background, palette.heading, 3)
        + draw_line(
            "M0-60V-76M-5-70H5M-24-34H42M24-54H42M-19-28V-4M19-28V-4M29-26H37M29-20H37M29-14H37", palette.heading, 2
        )
        + draw_path("M-9 0V-18a9 9 0 0 1 18 0V0ZM29-38V-46a4 4 0 0 1 8 0V-38Z", palette.heading)
        + move_shape(draw_path(HEART, palette.tertiary), -45j, scale=0.58)
    )


def draw_house(drawing: Drawing) -> str:
    palette = drawing.palette
    return (
        draw_path("M-19 0V-22H19V0Z", palette.highlight, palette.heading, 2.4)
        + draw_path("M-25-21-16-36H16L25-21ZM-13 0V-16H-4V0ZM3-8V-16H13V-8Z", palette.heading)
        + draw_line("M-13-32-17-24M-5-32-6-24M4-32 5-24M12-32 16-24", palette.background, 1.3)
    )


def draw_village(drawing: Drawing) -> Iterator[str]:
    """The chapel is at the centre of 780 units, so that one is in view on a wide screen."""
    palette, random = drawing.palette, drawing.random
    cactus = draw_columnar_cactus(palette.heading, palette.background, "9 3 2 3")
    cactus += drawing.scatter_shape(draw_path(build_star(7, 100, 50), palette.tertiary), "0,-102,8 -21,-74,6")
    house, pear = draw_house(drawing), draw_prickly_pear(drawing, palette.heading, palette.background, palette.tertiary)
    fence = draw_line("M0-6H56M0-13H56" + "".join(f"M{x} 0V-19" for x in range(4, 56, 8)), palette.heading, 2)
    placements = (
        (house, 70 + 91j, 0.95), (pear, 108 + 95j, 0.3), (cactus, 142 + 96j, 0.84), (fence, 196 + 96j, 1),
        (house, 272 + 96j, 1.1), (pear, 326 + 97j, 0.5), (cactus, 366 + 97j, 0.56),
    )  # fmt: skip
    wings = drawing.mirror_shape(*(move_shape(shape, point, scale=scale) for shape, point, scale in placements))
    yield move_shape(wings + move_shape(draw_chapel(drawing), -5 + 86j), 390)
    yield draw_ridge("-10,94 0,94 250,94 325,89 390,85 455,89 530,94 780,94 790,94", palette.heading, 121)
    cut = drawing.define_shape(draw_flat_leaf(palette.background, 4.5))
    for y in (99, 106, 113):
        for x in range(0, 750, 34):
            start = complex(x + random.uniform(0, 12), y + random.uniform(-1, 1))
            yield move_shape(cut, start, random.uniform(-5, 5), random.uniform(0.16, 0.29))


def draw_edge(drawing: Drawing) -> Iterator[str]:
    color = drawing.palette.heading
    points = [
        complex(17 * (index % 2) + 4 + drawing.random.uniform(-1, 1) * (index % 2), index * 10) for index in range(9)
    ]
    yield draw_path(build_polygon([0, *points, 80j]), color)
    yield draw_line("".join(f"M7 {10 + 20 * index}h6" for index in range(4)), drawing.palette.background, 1.6)


def draw_top_edge(drawing: Drawing) -> Iterator[str]:
    yield transpose_shape("".join(draw_edge(drawing)))


def draw_divider(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield drawing.mirror_shape(drawing.repeat_linearly(draw_path("M0 5 6-6 12 5Z", palette.heading), 5, 12.5, 20))
    yield move_shape(draw_path(HEART, palette.tertiary, palette.heading, 1.8), 1j, scale=1.2)


HEAVENS = create_artwork(330, 112, draw_heavens, is_centered=True)
VILLAGE = create_artwork(780, 120, draw_village)

DESIGN = Design(
    id="cordel",
    name="Cordel",
    styles=("regional", "rustic"),
    composition="frame",
    intro="sunrise",
    typography=Typography("londrina", "young-serif", "lora", is_uppercase=True, letter_spacing=0.03),
    palettes=select_palettes("charcoal earth cobalt jade clay ruby plum teal"),
    layers=(
        *add_opposite_layers(Layer(create_artwork(24, 80, draw_edge), "left", repeat="y")),
        Layer(create_artwork(80, 24, draw_top_edge), "top", repeat="x"),
        *add_landscape_layer(Layer(HEAVENS, "top", "text", "bottom", scale=0.95), 0.74),
        *add_landscape_layer(Layer(VILLAGE, "bottom", repeat="x"), 0.88),
    ),
    divider=create_divider(draw_divider),
    footer=VILLAGE,
    is_footer_repeated=True,
    button_shape="square",
)
