"""The nodes that cover or cross a scene while its intro plays."""

import math
from dataclasses import replace
from itertools import pairwise, product
from random import Random

from layouts.definitions import Orientation, Palette
from layouts.geometry import CANVAS, Box, Length, create_box, create_canvas_part
from layouts.intros.overlay_artwork import get_cover_color
from layouts.nodes import Animation, Keyframe, Node

LEFT_HALF = Box(Length(), Length(), Length(0.5, 0.5), Length(1))
RIGHT_HALF = create_canvas_part(0.5, 0, 0.5, 1)
FADE_OUT = (Keyframe(0), Keyframe(1, opacity=0))
CONSTELLATION_POINTS = [(0, 110), (-95, 15), (-115, -60), (-55, -110), (0, -55), (55, -110), (115, -60), (95, 15)]


def create_overlay(artwork_name: str, box: Box, animation: Animation) -> Node:
    return Node("artwork", "overlay", box, artwork_name=artwork_name, animation=animation)


def create_fill(color: str, box: Box, animation: Animation) -> Node:
    return Node("shape", "overlay", box, fill=color, animation=animation)


def build_envelope(palette: Palette, orientation: Orientation) -> list[Node]:
    slide_down = Animation(1150, 850, (Keyframe(0), Keyframe(1, y=1)))
    lift = Animation(600, 700, (Keyframe(0), Keyframe(1, scale_y=0)), origin=(0.5, 0))
    pop = (Keyframe(0), Keyframe(0.5, scale_x=1.14, scale_y=1.14), Keyframe(1, opacity=0, scale_x=0.8, scale_y=0.8))
    return [
        create_overlay("envelope-pocket", CANVAS, slide_down),
        create_overlay("envelope-flap", create_canvas_part(0, 0, 1, 0.54), lift),
        create_overlay("wax-seal", create_box(96, 96), Animation(200, 550, pop)),
    ]


def build_petals(palette: Palette, orientation: Orientation) -> list[Node]:
    random, petal_count = Random(4), 16
    petals = []
    for index in range(petal_count):
        size, sway, spin = random.randint(20, 34), random.choice([-1.5, 1.5]), random.choice([-160, 200])
        keyframes = (
            Keyframe(0, opacity=0),
            Keyframe(0.2, x=sway / 2, y=2.4, rotation=spin * 0.2),
            Keyframe(0.65, x=-sway / 2, y=8, rotation=spin * 0.65),
            Keyframe(1, opacity=0, x=sway, y=12.5, rotation=spin),
        )
        box = create_box(size, size, center=((index + 0.5) / petal_count, round(random.uniform(-0.05, 0.5), 2)))
        animation = Animation(random.randint(0, 700), 2000, keyframes, is_linear=True)
        petals.append(create_overlay("petal-primary" if index % 2 else "petal-secondary", box, animation))
    return petals


def build_mirrored_halves(artwork_name: str, keyframes: tuple[Keyframe, ...]) -> list[Node]:
    """Two mirrored halves that open from the centre."""
    left = create_overlay(artwork_name, LEFT_HALF, Animation(350, 1400, keyframes, origin=(0, 0.5)))
    right = create_overlay(artwork_name, RIGHT_HALF, Animation(350, 1400, keyframes, origin=(1, 0.5)))
    return [replace(left, is_cropped=True), replace(right, flip_x=True, is_cropped=True)]


def build_gates(palette: Palette, orientation: Orientation) -> list[Node]:
    return build_mirrored_halves("gate", (Keyframe(0), Keyframe(1, scale_x=0, scale_y=1.12)))


def build_curtain(palette: Palette, orientation: Orientation) -> list[Node]:
    return build_mirrored_halves(
        "curtain", (Keyframe(0), Keyframe(0.75, scale_x=0.14), Keyframe(1, opacity=0, scale_x=0))
    )


def build_tiles(palette: Palette, orientation: Orientation) -> list[Node]:
    column_count, row_count = (3, 6) if orientation == "portrait" else (6, 3)
    tiles = []
    for column, row in product(range(column_count), range(row_count)):
        box = create_canvas_part(column / column_count, row / row_count, 1 / column_count, 1 / row_count).inset(-0.5)
        flip = Animation(250 + 130 * (column + row), 480, (Keyframe(0), Keyframe(1, scale_x=0)))
        tiles.append(replace(create_overlay("tile", box, flip), is_cropped=True))
    return tiles


def build_sunrise(palette: Palette, orientation: Orientation) -> list[Node]:
    rise = (Keyframe(0, y=0.7), Keyframe(0.6), Keyframe(1, opacity=0, y=-0.05, scale_x=1.8, scale_y=1.8))
    return [
        create_fill(get_cover_color(palette), CANVAS, Animation(450, 1200, FADE_OUT)),
        create_overlay("sun", create_box(520, 520), Animation(0, 1900, rise)),
    ]


def build_constellation(palette: Palette, orientation: Orientation) -> list[Node]:
    """Stars appear in the shape of a heart, and lines join them."""
    twinkle = (
        Keyframe(0, opacity=0, scale_x=0, scale_y=0),
        Keyframe(0.25, scale_x=1.3, scale_y=1.3),
        Keyframe(0.8),
        Keyframe(1, opacity=0),
    )
    trace = (
        Keyframe(0, reveal=0),
        Keyframe(0.25, reveal=1),
        Keyframe(0.75, reveal=1),
        Keyframe(1, opacity=0, reveal=1),
    )
    nodes = [create_fill(palette.background, CANVAS, Animation(1200, 700, FADE_OUT))]
    for index, ((x, y), (next_x, next_y)) in enumerate(pairwise([*CONSTELLATION_POINTS, CONSTELLATION_POINTS[0]])):
        length, angle = math.hypot(next_x - x, next_y - y), math.degrees(math.atan2(next_y - y, next_x - x))
        line_box = create_box(length, 1, dx=(x + next_x) / 2, dy=(y + next_y) / 2, rotation=angle)
        delay = 100 * index
        nodes.append(create_fill(palette.line, line_box, Animation(delay + 100, 1450 - delay, trace)))
        nodes.append(create_overlay("star", create_box(26, 26, dx=x, dy=y), Animation(delay, 1600 - delay, twinkle)))
    return nodes


def build_tide(palette: Palette, orientation: Orientation) -> list[Node]:
    box = create_canvas_part(-0.2, -0.1, 1.4, 1.1)
    return [
        create_overlay("wave-far", box, Animation(400, 1600, (Keyframe(0), Keyframe(1, x=-0.12, y=1)))),
        create_overlay("wave-near", box, Animation(100, 1500, (Keyframe(0, y=0.3), Keyframe(1, x=0.12, y=1)))),
    ]
