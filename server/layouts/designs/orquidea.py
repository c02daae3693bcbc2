"""Arching stems of moth orchids."""

from collections.abc import Iterator

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import Curve, format_points
from layouts.artwork.foliage import LeafShape, draw_berry, draw_leaves
from layouts.artwork.layers import add_landscape_layer, create_footer, create_ruled_divider
from layouts.artwork.ornaments import draw_dots
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, draw_path, draw_stroke, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_orchid(drawing: Drawing) -> str:
    palette = drawing.palette
    color = mix_colors(palette.primary, palette.secondary, 0.5)
    fill = drawing.define_radial_fill(
        shade_color(palette.primary, 1.1), shade_color(color, 0.4), shade_color(color, 0.12)
    )
    edge = shade_color(color, 0.7)

    def draw_veins(spread: float) -> str:
        return draw_line(
            "".join(f"M6 0Q44 {step * spread:g} {90 - step**2 * 1.5:g} {step * spread:g}" for step in range(-4, 5)),
            palette.primary,
            0.7,
            0.4,
        )

    sepal = draw_path("M0 0C24-34 76-36 100 0 76 34 24 34 0 0", fill, edge) + draw_veins(4.4)
    petal = draw_path("M0 0C14-30 44-62 76-50 106-38 110 12 92 34 70 58 22 36 0 0", fill, edge) + draw_veins(9)
    lip = shade_color(palette.tertiary, 1.1)
    return drawing.define_shape(
        move_shape(sepal, 0, -90, 0.95),
        drawing.mirror_shape(move_shape(sepal, 0, 52, 0.95), move_shape(petal, 0, -8)),
        drawing.mirror_shape(
            draw_path("M0 10C8-8 28-4 24 12 22 22 8 22 0 18", lip), draw_line("M0 42Q12 56 14 44", lip, 2)
        ),
        draw_path("M0 14C22 22 14 34 0 46-14 34-22 22 0 14", shade_color(lip, 1.3)),
        draw_dots([-4 + 14j, 4 + 14j], palette.highlight, 9),
        draw_circle(-2j, 7, shade_color(color, 0.15)),
    )


def draw_stem(drawing: Drawing, points: str, radius: float, count: int) -> Iterator[str]:
    palette, random = drawing.palette, drawing.random
    curve, orchid = Curve(points), draw_orchid(drawing)
    bud = draw_berry(drawing, palette.foliage_light)
    yield draw_stroke(curve, palette.foliage, (3.4, 3, 2.6, 2.2, 1.8, 1.4, 1))
    for index, position in enumerate((0.84, 0.92, 1)):
        point = curve.get_offset_point(position, (9, -8, 0)[index])
        yield draw_line(f"M{format_points(curve.get_point(position - 0.03), point)}", palette.foliage)
        yield move_shape(bud, point, curve.get_angle(position), radius * (0.2 - 0.04 * index), aspect=0.78)
    for index in reversed(range(count)):
        position = 0.14 + 0.58 * index / (count - 1)
        point = curve.get_offset_point(position, radius * (0.36 if index % 2 else -0.36))
        yield move_shape(
            orchid,
            point,
            random.uniform(-26, 26),
            radius / 100 * (1.1 - position * 0.5),
            aspect=random.uniform(0.86, 1),
        )


def draw_upper_stems(drawing: Drawing) -> Iterator[str]:
    yield from draw_stem(drawing, "334,40 312,110 308,180 316,250", 30, 3)
    yield from draw_stem(drawing, "350,64 260,44 150,42 40,84", 48, 5)


def draw_lower_stem(drawing: Drawing) -> Iterator[str]:
    leaves = draw_leaves(drawing, LeafShape(17, 1.15, 0.7))
    yield "".join(
        move_shape(leaves[index], 226 + 214j, angle, scale)
        for index, (angle, scale) in enumerate(((-168, 1.6), (-104, 1.5), (-140, 1.3)))
    )
    yield from draw_stem(drawing, "196,220 172,140 178,76 198,20", 42, 3)


DESIGN = Design(
    id="orquidea",
    name="Orquídea",
    styles=("floral", "modern"),
    composition="editorial",
    intro="handwriting",
    typography=Typography(display="italiana", accent="allura", body="jost"),
    palettes=select_palettes("fuchsia mauve lavender champagne peach aubergine emerald onyx"),
    layers=(
        *add_landscape_layer(Layer(create_artwork(330, 270, draw_upper_stems), "top-right"), 1.4),
        *add_landscape_layer(Layer(create_artwork(220, 210, draw_lower_stem), "bottom-right", scale=0.74), 1.2),
    ),
    divider=create_ruled_divider(lambda drawing: move_shape(draw_orchid(drawing), scale=0.16)),
    footer=create_footer(lambda drawing: draw_stem(drawing, "-130,24 -50,-6 50,-6 140,18", 36, 4)),
    button_shape="square",
)
