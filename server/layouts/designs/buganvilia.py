"""Bougainvillea over the arched door of a colonial house."""

from collections.abc import Iterator

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import Curve
from layouts.artwork.foliage import OVATE, LeafShape, draw_branch, draw_leaf, draw_leaves
from layouts.artwork.layers import add_landscape_layer, create_footer, create_ruled_divider
from layouts.artwork.ornaments import TEARDROP, build_rays, draw_dotted_ring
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


def draw_bracts(drawing: Drawing, color: str) -> str:
    bract = draw_leaf(drawing, LeafShape(40, skew=0.9, sharpness=0.85, vein_count=3, bend=4), color)
    return drawing.define_shape(drawing.repeat_radially(bract, 3), draw_dotted_ring(3, 15, "#fff6d8", 13))


def draw_vines(drawing: Drawing, *vines: tuple[str, float]) -> Iterator[str]:
    """Each of `vines` is the points of a stem and the radius over which its flowers spread at the base."""
    palette, random = drawing.palette, drawing.random
    leaves = draw_leaves(drawing, OVATE)
    tones = (
        shade_color(palette.primary, 1.3),
        palette.primary,
        mix_colors(palette.primary, palette.secondary, 0.5),
        palette.secondary,
    )
    flowers = [draw_bracts(drawing, tone) for tone in tones]
    for points, spread in vines:
        yield draw_branch(drawing, Curve(points), leaves, 15 + spread * 0.7, spacing=0.3, spread=58)
    for points, spread in vines:
        curve = Curve(points)
        for _ in range(round(curve.length * spread / 62)):
            position = random.triangular(0, 0.92, 0.1)
            point = curve.get_offset_point(position, random.uniform(-1, 1) * spread * (1.1 - position))
            yield move_shape(
                random.choice(flowers),
                point,
                random.uniform(0, 120),
                random.uniform(0.09, 0.135),
                aspect=random.uniform(0.75, 1),
            )


def draw_climber(drawing: Drawing) -> Iterator[str]:
    yield from draw_vines(
        drawing,
        ("94,86 154,58 224,56 298,86", 24),
        ("104,78 70,128 64,194 72,274", 26),
        ("94,94 66,70 38,66", 14),
        ("124,70 130,46 156,32", 10),
        ("80,120 46,154 36,200", 11),
    )


def draw_shrub(drawing: Drawing) -> Iterator[str]:
    yield from draw_vines(drawing, ("112,150 122,96 116,26", 20), ("122,148 78,152 24,148", 14))


def draw_door(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    paint = mix_colors(palette.foliage, "#2f7f9b", 0.7)
    dark, light, stone = shade_color(paint, 1.6), shade_color(paint, 0.7), shade_color(palette.line, 0.6)
    panels = "".join(f"M12 {y}h66v{height}h-66Z" for y, height in ((196, 74), (282, 34), (328, 52)))
    yield draw_rectangle(0, 0, 340, 420, shade_color(palette.line, 0.22))
    yield draw_path("M56 400V176a114 114 0 0 1 228 0V400Z", stone)
    yield move_shape(draw_line(build_rays(11, 92, 114, 180, 180), shade_color(stone, 1.7)), 170 + 176j)
    yield draw_path("M78 394V176a92 92 0 0 1 184 0V394Z", paint)
    yield draw_path("M88 172a82 79 0 0 1 164 0Z", dark)
    petal = draw_path(TEARDROP, shade_color(palette.highlight, 0.6), light, 2)
    yield "".join(move_shape(petal, 170 + 171j, -168 + 26 * index, 0.74, aspect=0.8) for index in range(7))
    yield draw_path("M152 173a18 18 0 0 1 36 0Z", light)
    yield move_shape(
        drawing.mirror_shape(
            draw_path(panels, shade_color(paint, 1.15), dark, 1.5),
            draw_line("M21 205h48v56h-48ZM21 291h48v16h-48ZM21 337h48v34h-48ZM0 182H92", light, 1.2),
            draw_ring(22 + 300j, 7, palette.highlight, 2.2) + draw_circle(22 + 293j, 3.4, palette.highlight),
        )
        + draw_line("M0 182V394", dark, 2),
        170,
    )
    yield draw_rectangle(40, 392, 260, 14, shade_color(stone, 1.4)) + draw_rectangle(
        0, 405, 340, 15, shade_color(stone, 2)
    )


DESIGN = Design(
    id="buganvilia",
    name="Buganvília",
    styles=("floral", "regional"),
    composition="arch_photo",
    intro="gates",
    typography=Typography(display="playfair-italic", accent="allura"),
    palettes=select_palettes("fuchsia coral rose lavender tangerine marsala peach sorbet"),
    layers=(
        *add_landscape_layer(
            Layer(
                create_artwork(330, 310, draw_climber),
                "top-left",
                "photo",
                dx=-70,
                dy=-60,
                scale=0.98,
                is_in_front=True,
            ),
            1.36,
        ),
        *add_landscape_layer(
            Layer(create_artwork(170, 185, draw_shrub), "bottom-right", "photo", dx=52, dy=26, is_in_front=True), 1.2
        ),
    ),
    photo_fallback=create_artwork(340, 420, draw_door),
    borders=(Border(-6, 0.9, target="photo"),),
    divider=create_ruled_divider(
        lambda drawing: move_shape(drawing.mirror_shape(*draw_vines(drawing, ("0,0 36,0 72,0", 12))), scale=0.58), 56
    ),
    footer=create_footer(lambda drawing: draw_vines(drawing, ("-20,4 80,10 156,-8", 22), ("20,4 -80,10 -156,-8", 22))),
)
