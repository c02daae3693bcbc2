"""Animals and plants in the satin stitch of Otomí embroidery. Each is about 100 units across."""

from layouts.artwork.colors import BLACK
from layouts.artwork.curves import Curve, parse_points
from layouts.artwork.foliage import draw_flat_leaf
from layouts.artwork.ornaments import OGEE_PETAL, TEARDROP, draw_dots
from layouts.artwork.svg import Drawing, draw_circle, draw_line, draw_path, draw_stroke, move_shape


def add_stitches(drawing: Drawing, shape: str, angle: float = 55) -> str:
    threads = "".join(f"M{offset * 2.6:.1f}-90v180" for offset in range(-34, 35))
    return drawing.cut_shape(shape, move_shape(drawing.define_shape(draw_line(threads, BLACK, 0.8, 0.3)), angle=angle))


def draw_bird(drawing: Drawing, color: str, second_color: str, third_color: str) -> str:
    """The bird faces right."""
    feathers = [draw_path(TEARDROP, tone) for tone in (second_color, third_color)]
    tail = [
        move_shape(feathers[index % 2], -16 + 10j, 158 + 21 * index, 0.44 + 0.02 * index, aspect=0.66)
        for index in range(5)
    ]
    crest = [move_shape(feathers[0], 25 - 35j, angle, 0.15, aspect=0.8) for angle in (-160, -125, -90)]
    wing = [move_shape(feathers[1], 17 + 2j, angle, 0.26, aspect=0.6) for angle in (142, 162, 182)]
    body = "M48-26 36-31C33-41 17-40 17-27 17-19 21-12 10-7 0-3-12 0-24 9-14 30 16 32 29 14 37 2 31-12 36-22Z"
    return add_stitches(
        drawing,
        "".join(tail + crest)
        + draw_line("M2 24 0 40-6 44M0 40 7 44M12 22 15 38 10 44M15 38 22 41", second_color, 2.6)
        + draw_path(body, color)
        + "".join(wing),
    ) + draw_circle(28 - 29j, 2.2, drawing.palette.background)


def draw_deer(drawing: Drawing, color: str, second_color: str) -> str:
    """The deer leaps to the right."""
    body = (
        "M52-27C46-33 40-40 31-38 23-36 23-24 17-14 6-7-14-13-28-10-44-6-42"
        " 12-30 16-14 20 2 14 16 16 34 14 34-6 37-21 44-20 54-21 52-27Z"
    )
    legs = ("-30,4 -36,24 -46,30 -50,46", "-24,8 -20,24 -26,32 -22,47", "16,8 17,28 14,47", "22,4 38,14 42,22 34,34")
    antlers = "M32-38Q30-52 16-62M28-49 17-49M24-55 26-66M35-38Q40-50 38-64M39-49 48-55"
    leaf = draw_flat_leaf(color)
    return add_stitches(
        drawing,
        draw_line(antlers, second_color, 3)
        + "".join(draw_stroke(Curve(points), color, (15, 10, 6, 4.4, 4.4)) for points in legs)
        + move_shape(leaf, 29 - 33j, -165, 0.2)
        + move_shape(leaf, -35 - 5j, -130, 0.19)
        + draw_path(body, color),
    ) + draw_dots(parse_points("37,-31 -26,-2 -17,4 -10,-3 -2,4 6,-2 14,4"), drawing.palette.background, 3.4)


def draw_folk_flower(drawing: Drawing, color: str, center_color: str) -> str:
    petal = add_stitches(drawing, move_shape(draw_path(TEARDROP, color), 8, scale=0.42, aspect=1.5), 90)
    return (
        drawing.repeat_radially(petal, 8)
        + draw_circle(0, 16, drawing.palette.background)
        + add_stitches(drawing, draw_circle(0, 13, center_color))
    )


def draw_folk_tulip(drawing: Drawing, color: str, second_color: str) -> str:
    """The flower opens along the x axis from the origin."""
    petals = [
        move_shape(draw_path(OGEE_PETAL, tone), 0, angle, scale, aspect=0.8)
        for tone, angle, scale in (
            (second_color, 25, 0.8),
            (second_color, -25, 0.8),
            (color, 0, 0.9),
            (color, 54, 0.66),
            (color, -54, 0.66),
        )
    ]
    return add_stitches(drawing, "".join(petals))


def draw_folk_branch(drawing: Drawing, points: str, color: str, size: float = 18) -> str:
    curve = Curve(points)
    leaf = drawing.define_shape(
        move_shape(add_stitches(drawing, move_shape(draw_flat_leaf(color), scale=0.3)), scale=size / 30)
    )
    count = round(curve.length / size * 1.25)
    positions = [(index + 0.6) / (count + 0.2) for index in range(count)]
    leaves = [
        move_shape(leaf, curve.get_point(position), curve.get_angle(position) + side)
        for position in positions
        for side in (-52, 52)
    ]
    return draw_line(curve.data, color, 2) + "".join(leaves)
