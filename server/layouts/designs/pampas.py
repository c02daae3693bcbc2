"""Plumes of pampas grass and dried palms beside an earthen arch."""

import math
from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve, create_bent_curve, format_points, get_polar_point
from layouts.artwork.flowers import draw_peony, draw_rose
from layouts.artwork.foliage import (
    LANCEOLATE,
    OBOVATE,
    OVATE,
    draw_branches,
    draw_leaf,
    draw_leaf_fan,
    draw_leaves,
    draw_sprig,
)
from layouts.artwork.layers import create_divider, create_footer
from layouts.artwork.ornaments import build_rays
from layouts.artwork.svg import Drawing, create_artwork, draw_line, draw_path, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_plume(drawing: Drawing, color: str) -> str:
    """The stem starts at the origin and the tip is near x = 200."""
    random = drawing.random
    stem = create_bent_curve(0, 190, -6, 20)
    parts = [draw_line(stem.data, shade_color(color, 1.7), 1)]
    for density, count, opacity in ((1.45, 70, 0.6), (1, 110, 0.7), (0.5, 80, 0.85)):
        hairs = ""
        for _ in range(count):
            position = random.uniform(0.3, 1)
            length = (16 + 30 * math.sin(math.pi * (position - 0.22) / 0.84)) * random.uniform(0.6, 1.1)
            side, angle = random.uniform(-1, 1), stem.get_angle(position)
            control, end = (
                get_polar_point(length * 0.6, angle + side * 20),
                get_polar_point(length, angle + side * 36 + 5),
            )
            hairs += f"M{format_points(stem.get_point(position))}q{format_points(control, end)}"
        if density == 1.45:
            parts.append(draw_line(hairs, color, 5, 0.3))
        parts.append(draw_line(hairs, shade_color(color, density), 0.75, opacity))
    return drawing.define_shape(*parts)


def draw_dried_palm(drawing: Drawing, color: str) -> str:
    """Draw a pleated fan whose tip is at x = 100."""
    pleat = drawing.define_shape(
        draw_path("M0 0 90-7 100 0Z", shade_color(color, 0.75)), draw_path("M0 0 90 7 100 0Z", shade_color(color, 1.15))
    )
    return drawing.define_shape(
        *(move_shape(pleat, 0, step * 8.6, 1 - 0.06 * abs(step) ** 0.95) for step in range(-8, 9))
    )


def draw_arrangement(drawing: Drawing) -> Iterator[str]:
    """The stems meet at the origin, and most of them point upwards."""
    palette = drawing.palette
    straw = mix_colors(palette.secondary, palette.line, 0.45)
    plumes = [draw_plume(drawing, straw), draw_plume(drawing, mix_colors(straw, palette.primary, 0.5))]
    tail = move_shape(draw_leaf(drawing, OBOVATE, palette.primary), scale=0.15)
    yield move_shape(draw_dried_palm(drawing, palette.primary), 0, -122, 0.98)
    for index, (angle, scale) in enumerate(((-93, 1.3), (-104, 1.02), (-84, 0.86), (6, 0.86), (22, 0.66))):
        yield move_shape(plumes[index % 2], 0, angle, scale, aspect=-1 if angle < -90 or angle > 0 else 1)
    yield move_shape(draw_dried_palm(drawing, straw), 0, 74, 0.62)
    yield draw_branches(
        drawing,
        draw_leaves(drawing, LANCEOLATE, palette.tertiary, palette.primary),
        20,
        "0,0 6,-60 0,-118",
        "0,0 50,22 104,20",
    )
    yield draw_sprig(drawing, Curve("0,0 -20,-50 -24,-104"), tail, 26, count=4, stem=palette.line)
    yield draw_leaf_fan(drawing, draw_leaves(drawing, OVATE), 0, (-170, 130, 80, 30, -110), 36)
    yield drawing.scatter_shape(draw_rose(drawing, palette.tertiary), "38,12,19")
    yield drawing.scatter_shape(draw_peony(drawing, mix_colors(palette.secondary, WHITE, 0.3)), "-4,-38,23")
    yield drawing.scatter_shape(draw_rose(drawing, palette.primary), "0,0,30")


def draw_sun_emblem(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield move_shape(
        draw_path("M-13 0a13 13 0 0 1 26 0Z", palette.primary)
        + draw_line(build_rays(11, 18, 27, 180, 180) + "M-34 0H34", palette.line),
        13j,
    )


def draw_divider(drawing: Drawing) -> Iterator[str]:
    yield from draw_sun_emblem(drawing)
    yield draw_line("M-88 13H88", drawing.palette.line)


def draw_footer(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    plume = draw_plume(drawing, mix_colors(palette.secondary, palette.line, 0.45))
    yield drawing.mirror_shape(move_shape(plume, 34j, -6, 0.8), move_shape(plume, 34j, -28, 0.62))
    yield move_shape(draw_dried_palm(drawing, palette.primary), 34j, -90, 0.8)
    yield drawing.scatter_shape(draw_rose(drawing, palette.secondary), "-28,36,15 28,36,15 0,32,22")


ARRANGEMENT = create_artwork(290, 390, lambda drawing: [move_shape("".join(draw_arrangement(drawing)), 90 + 290j)])

DESIGN = Design(
    id="pampas",
    name="Pampas",
    styles=("rustic", "botanical"),
    composition="arch",
    intro="sunrise",
    typography=Typography(display="gilda", accent="allura", body="jost"),
    palettes=select_palettes("sand terracotta blush champagne mauve peach sage cocoa"),
    layers=(
        Layer(
            create_artwork(80, 32, draw_sun_emblem, is_centered=True),
            "top",
            "text",
            "bottom",
            dy=-10,
            scale=1.2,
            is_in_front=True,
        ),
        Layer(ARRANGEMENT, "bottom-left", "panel", dx=-100, dy=108, is_in_front=True, only="portrait"),
        Layer(
            ARRANGEMENT,
            "top-right",
            "panel",
            "center",
            -44,
            78,
            0.72,
            flip_x=True,
            flip_y=True,
            is_in_front=True,
            only="portrait",
        ),
        Layer(ARRANGEMENT, "bottom-left", "panel", dx=-176, dy=124, scale=1.3, is_in_front=True, only="landscape"),
        Layer(
            ARRANGEMENT,
            "bottom-right",
            "panel",
            dx=176,
            dy=124,
            scale=1.3,
            flip_x=True,
            is_in_front=True,
            only="landscape",
        ),
    ),
    panel_fill="surface",
    borders=(Border(-9, 9, "secondary"), Border(-15, 1, "primary")),
    divider=create_divider(draw_divider),
    footer=create_footer(draw_footer),
)
