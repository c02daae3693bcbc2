"""Arching stems of moth orchids against the leaves of a greenhouse."""

from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve, format_points
from layouts.artwork.foliage import LINEAR, LeafShape, draw_berry, draw_frond, draw_leaves
from layouts.artwork.layers import create_footer, create_ruled_divider
from layouts.artwork.ornaments import draw_dots
from layouts.artwork.scenery import draw_sky
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, draw_path, draw_stroke, move_shape
from layouts.artwork.tropical import draw_banana_leaf, draw_monstera
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes

STRAP_LEAF = LeafShape(17, 1.15, 0.7)


def draw_orchid(drawing: Drawing, density: float = 1) -> str:
    """A `density` near 0 gives white petals."""
    palette = drawing.palette
    color = shade_color(mix_colors(palette.primary, palette.secondary, 0.35), density)
    fill = drawing.define_radial_fill(shade_color(color, 1.9), shade_color(color, 0.85), shade_color(color, 0.35))
    edge = mix_colors(shade_color(color, 0.9), palette.tertiary, 0.18)

    def draw_veins(spread: float) -> str:
        veins = "".join(f"M6 0Q44 {step * spread:g} {90 - step**2 * 1.5:g} {step * spread:g}" for step in range(-4, 5))
        return draw_line(veins, shade_color(color, 2.2), 0.8, 0.4)

    petal_outline = "M0 0C14-30 44-62 76-50 106-38 110 12 92 34 70 58 22 36 0 0"
    sepal = draw_path("M0 0C24-34 76-36 100 0 76 34 24 34 0 0", fill, edge) + draw_veins(4.4)
    petal_shadow = draw_line(petal_outline, shade_color(palette.tertiary, 1.6), 6, 0.12)
    petal = petal_shadow + draw_path(petal_outline, fill, edge) + draw_veins(9)
    lip = shade_color(palette.tertiary, 1.1)
    return drawing.define_shape(
        move_shape(sepal, 0, -90, 0.95),
        drawing.mirror_shape(move_shape(sepal, 0, 52, 0.95), move_shape(petal, 0, -8)),
        drawing.mirror_shape(
            draw_path("M0 10C8-8 28-4 24 12 22 22 8 22 0 18", lip), draw_line("M0 42Q12 56 14 44", lip, 2)
        ),
        draw_path("M0 14C22 22 14 34 0 46-14 34-22 22 0 14", shade_color(lip, 1.3)),
        draw_dots([-4 + 14j, 4 + 14j], palette.highlight, 9),
        draw_circle(-2j, 7, WHITE),
    )


def draw_stem(drawing: Drawing, points: str, radius: float, count: int, density: float = 1) -> str:
    """Draw `count` flowers that shrink from `radius` along the stem, which ends in buds."""
    palette, random = drawing.palette, drawing.random
    curve, orchid = Curve(points), draw_orchid(drawing, density)
    stem_color = mix_colors(palette.foliage, palette.foliage_light, 0.5)
    bud = draw_berry(drawing, palette.foliage_light)
    parts = [draw_stroke(curve, stem_color, (3.4, 3, 2.6, 2.2, 1.8, 1.4, 1))]
    for index, position in enumerate((0.86, 0.93, 1)):
        point = curve.get_offset_point(position, radius * (0.22, -0.2, 0)[index])
        parts.append(draw_line(f"M{format_points(curve.get_point(position - 0.03), point)}", stem_color))
        parts.append(move_shape(bud, point, curve.get_angle(position), radius * (0.18 - 0.04 * index), aspect=0.78))
    for index in reversed(range(count)):
        position = 0.2 + 0.54 * index / (count - 1)
        point = curve.get_offset_point(position, radius * (0.42 if index % 2 else -0.42))
        scale = radius / 100 * (1.15 - position * 0.55)
        parts.append(move_shape(orchid, point, random.uniform(-26, 26), scale, aspect=random.uniform(0.84, 1)))
    return "".join(parts)


def draw_greenhouse(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    shade = shade_color(palette.foliage, 2.3)
    distant, near = mix_colors(shade, palette.foliage, 0.4), mix_colors(shade, palette.foliage, 0.85)
    yield draw_sky(drawing, 500, 500, shade, shade_color(palette.foliage, 1.8))
    for point, angle in ((-20 + 120j, -24), (520 + 60j, 160), (260 - 30j, 100), (-30 + 330j, -8), (530 + 330j, 200)):
        yield move_shape(draw_banana_leaf(drawing, distant), point, angle, 2.8)
    gold_leaves = draw_leaves(drawing, LINEAR, shade_color(palette.line, 1.5), palette.line)
    for points in ("250,520 380,400 500,350", "220,400 110,220 60,70"):
        yield draw_frond(drawing, Curve(points), gold_leaves, 74, 22) + draw_line(Curve(points).data, palette.line)
    for point, angle, scale in ((150 + 470j, -135, 2), (340 + 300j, -40, 2.1), (300 + 500j, -70, 1.8)):
        yield move_shape(draw_monstera(drawing, near), point, angle, scale)
    yield draw_stem(drawing, "250,520 268,330 350,210 460,230 478,320", 54, 5)
    yield draw_stem(drawing, "230,480 176,340 100,300 34,350", 48, 4)
    yield draw_stem(drawing, "240,470 196,280 214,150 320,92 420,110", 62, 6, density=0.1)


def draw_spray(drawing: Drawing) -> Iterator[str]:
    """Draw two short stems along the x axis, from a tuft of leaves at the origin."""
    leaves = draw_leaves(drawing, STRAP_LEAF)
    for index, (angle, scale) in enumerate(((-16, 0.9), (196, 0.9), (14, 0.7), (166, 0.7))):
        yield move_shape(leaves[index % 2 + 1], 0, angle, scale)
    yield draw_stem(drawing, "0,0 76,-8 150,6", 26, 3) + draw_stem(drawing, "0,0 -76,-8 -150,6", 26, 3)
    yield move_shape(draw_orchid(drawing, 0.1), 0, -8, 0.34)


SPRAY = create_artwork(320, 90, draw_spray, is_centered=True)

DESIGN = Design(
    id="orquidea",
    name="Orquídea",
    styles=("floral", "tropical"),
    composition="split_photo",
    intro="handwriting",
    typography=Typography(display="cormorant-italic", accent="allura", body="jost"),
    palettes=select_palettes("fuchsia mauve lavender champagne peach aubergine emerald onyx"),
    layers=(
        Layer(SPRAY, "top", "panel", "center", dy=2, scale=0.92, is_in_front=True, only="portrait"),
        Layer(SPRAY, "left", "panel", "center", dx=4, scale=1.15, rotation=90, is_in_front=True, only="landscape"),
    ),
    photo_fallback=create_artwork(500, 500, draw_greenhouse),
    borders=(Border(10, 0.9), Border(10, 0.9, target="photo")),
    divider=create_ruled_divider(lambda drawing: move_shape(draw_orchid(drawing), scale=0.16)),
    footer=create_footer(draw_spray),
    button_shape="square",
)
