"""Vines and grapes around the vineyards at the foot of the Andes."""

from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve
from layouts.artwork.foliage import draw_berry, draw_flat_leaf
from layouts.artwork.layers import add_landscape_layer, create_footer, create_ruled_divider
from layouts.artwork.ornaments import draw_dots
from layouts.artwork.scenery import draw_ridge, draw_sky, draw_sun
from layouts.artwork.svg import Drawing, create_artwork, draw_line, draw_path, draw_stroke, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes

VINE_LEAF_HALF = (
    "M16 0C8-4-4-8-4-20L3-21 2-31 10-29 15-39 20-32Q28-30 30-24L31-38 38-39 42-50 49-45 62-52 62-42 70-39"
    " 65-31Q62-22 56-18L70-22 73-17 82-16 82-10 91-7 100 0Z"
)


def draw_vine_leaf(drawing: Drawing, color: str) -> str:
    veins = draw_line(
        "M16 0 58-46M16 0 9-26M16 0H92M48 0 72-14M34-20 37-35M40-26 60-33", shade_color(color, 0.4), 1.1, 0.7
    )
    halves = [
        draw_path(VINE_LEAF_HALF, drawing.define_linear_fill(shade_color(tone, 1.2), shade_color(tone, 0.75)), tone, 2)
        + veins
        for tone in (color, shade_color(color, 1.15))
    ]
    return drawing.define_shape(draw_line("M-8 0H18", color, 2), halves[0], move_shape(halves[1], aspect=-0.94))


def draw_grapes(drawing: Drawing) -> str:
    """The bunch hangs 66 units down from the origin."""
    palette, random = drawing.palette, drawing.random
    grapes = [
        draw_berry(drawing, color)
        for color in (palette.tertiary, palette.primary, mix_colors(palette.primary, palette.tertiary, 0.5))
    ]
    points = [
        complex((column - (count - 1) / 2) * 8.6 + random.uniform(-1.5, 1.5), 12 + row * 7.4 + random.uniform(-2, 2))
        for row, count in enumerate((3, 5, 4, 4, 3, 2, 2, 1))
        for column in range(count)
    ]
    random.shuffle(points)
    return drawing.define_shape(
        draw_line("M0-8V12", palette.foliage, 1.5),
        *(move_shape(random.choice(grapes), point, scale=random.uniform(5.2, 6.2)) for point in points),
    )


def draw_vine(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    leaves = [
        draw_vine_leaf(drawing, mix_colors(palette.foliage, palette.foliage_light, ratio)) for ratio in (0.1, 0.5, 0.9)
    ]
    bark = mix_colors("#7a5b3c", palette.foliage, 0.3)
    yield draw_stroke(Curve("40,44 90,38 140,46 190,40"), bark, (3.6, 3, 2.4, 1.8, 0.8)) + draw_stroke(
        Curve("42,40 34,90 42,140 36,176"), bark, (3.6, 3, 2.4, 1.8, 0.8)
    )
    tendril = draw_line("M0 0C10-2 20 2 20 10S8 16 11 8 28 2 30 10 24 18 24 12", bark, 0.8)
    yield move_shape(tendril, 186 + 40j) + move_shape(tendril, 36 + 172j, 80) + move_shape(tendril, 104 + 40j, 50)
    placements = (
        (156 + 44j, 20, 0.28),
        (126 + 44j, -24, 0.32),
        (96 + 38j, 52, 0.38),
        (38 + 146j, 70, 0.28),
        (36 + 112j, 116, 0.34),
        (44 + 44j, 128, 0.44),
        (60 + 44j, -20, 0.4),
    )
    yield "".join(move_shape(leaves[index % 3], *placement) for index, placement in enumerate(placements))
    yield move_shape(draw_grapes(drawing), 88 + 48j, scale=0.72) + move_shape(draw_grapes(drawing), 54 + 58j)
    yield move_shape(leaves[1], 56 + 56j, -150, 0.42)


def draw_bush(drawing: Drawing) -> str:
    """Draw a staked vine of radius 11 about the origin."""
    palette, random = drawing.palette, drawing.random
    parts = [draw_path("M-10 17H16L12 12H-6Z", palette.foliage, opacity=0.2), draw_line("M0 15V0", "#6b5038", 1.4)]
    for ratio, center, count in ((1, 2j, 9), (0.55, -1 - 2j, 12), (0.05, -2 - 5j, 7)):
        leaves = [center + complex(random.uniform(-8, 8), random.uniform(-6, 6)) for _ in range(count)]
        parts.append(draw_dots(leaves, mix_colors(palette.foliage_light, palette.foliage, ratio), 3 + 6 * ratio))
    return drawing.define_shape(*parts, draw_dots([5 + 6j, 7 + 6j, 6 + 8j, -6 + 5j, -5 + 7j], palette.tertiary, 2.3))


def draw_vineyard(drawing: Drawing) -> Iterator[str]:
    palette, random = drawing.palette, drawing.random
    glow = shade_color(palette.highlight, 0.35)
    rock = mix_colors(palette.tertiary, "#c3c9dc", 0.68)
    yield draw_sky(drawing, 420, 230, shade_color(palette.secondary, 0.8), glow) + draw_sun(
        drawing, 308 + 132j, 24, shade_color(palette.highlight, 0.2)
    )
    peaks = "M0 176 40 150 66 162 120 118 146 138 190 100 238 146 262 136 306 170 356 142 420 176V240H0Z"
    yield draw_path(peaks, drawing.define_linear_fill(rock, mix_colors(rock, glow, 0.7), is_vertical=True))
    yield draw_path(
        "M190 100 216 125 202 122 198 136 186 120 172 132 168 119ZM120 118 138 132 126 131 120 142 112 132 98 136Z",
        WHITE,
        opacity=0.85,
    )
    yield draw_ridge("-10,206 90,194 220,212 340,196 430,204", mix_colors(palette.foliage_light, glow, 0.35), 260)
    yield draw_ridge(
        "-10,230 120,220 260,220 430,232",
        drawing.define_linear_fill(shade_color(palette.highlight, 0.6), palette.line, is_vertical=True),
        420,
    )
    for x, height in ((150, 34), (162, 44), (174, 30), (266, 40), (278, 30)):
        yield move_shape(draw_flat_leaf(palette.foliage, 13), complex(x, 223), -90, height / 100)
    yield draw_path("M192 222V204H212V192H228V204H250V222Z", "#fffaf0") + draw_path(
        "M188 205 194 197H212V205ZM209 193 220 184 231 193ZM228 197H248L254 205H228Z", palette.primary
    )
    yield draw_line("M220 222V213M200 213v-2M240 213v-2M220 200v-2", palette.tertiary, 3.6)
    bushes = [draw_bush(drawing) for _ in range(3)]
    for step in range(15):
        depth = 0.16 * 1.15**step
        for row in range(-8, 8):
            center = 220 + (row + 0.5) * 104 * depth + 40 * depth * (1 - depth)
            if -30 < center < 450:
                yield move_shape(
                    random.choice(bushes), complex(center, 200 + 186 * depth), scale=depth * random.uniform(2.1, 2.6)
                )


def draw_emblem(drawing: Drawing) -> str:
    return drawing.mirror_shape(
        move_shape(draw_vine_leaf(drawing, drawing.palette.foliage_light), 4 - 3j, 8, 0.21)
    ) + move_shape(draw_grapes(drawing), -11j, scale=0.37)


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield move_shape(draw_emblem(drawing), scale=3)


VINE = create_artwork(230, 220, draw_vine)

DESIGN = Design(
    id="vinhedo",
    name="Vinhedo",
    styles=("rustic", "botanical"),
    composition="gallery",
    intro="branches",
    typography=Typography(display="gilda", accent="great-vibes", body="lora"),
    palettes=select_palettes("marsala plum mauve terracotta sage champagne lavender wine"),
    layers=(
        *add_landscape_layer(Layer(VINE, "top-left", "photo", dx=-36, dy=-32, is_in_front=True), 1.3),
        *add_landscape_layer(
            Layer(VINE, "top-right", "photo", dx=28, dy=-24, scale=0.72, flip_x=True, is_in_front=True), 1.3
        ),
    ),
    photo_fallback=create_artwork(420, 420, draw_vineyard),
    borders=(Border(0, 0.8), Border(-5, 0.8, target="photo")),
    divider=create_ruled_divider(draw_emblem, 34),
    footer=create_footer(draw_footer),
    button_shape="rounded",
)
