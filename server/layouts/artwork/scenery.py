"""Parts of landscapes. A plant stands on the origin and is 100 units tall."""

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import (
    Curve,
    build_spline,
    create_bent_curve,
    format_points,
    list_spiral_points,
    parse_points,
)
from layouts.artwork.foliage import LeafShape, draw_flat_leaf, draw_frond, draw_leaves
from layouts.artwork.ornaments import TEARDROP, draw_dots
from layouts.artwork.svg import Drawing, draw_circle, draw_line, draw_path, draw_rectangle, draw_stroke, move_shape


def draw_ridge(points: str, fill: str, bottom: float) -> str:
    """Fill from the smooth skyline through `points` down to y = `bottom`."""
    knots = parse_points(points)
    return draw_path(f"{build_spline(knots)}V{bottom:g}H{knots[0].real:g}Z", fill)


def draw_sky(drawing: Drawing, width: float, height: float, *colors: str) -> str:
    return draw_rectangle(0, 0, width, height, drawing.define_linear_fill(*colors, is_vertical=True))


def draw_sun(drawing: Drawing, center: complex, radius: float, color: str) -> str:
    return draw_circle(center, radius * 3, drawing.define_glow(color, 0.7)) + draw_circle(center, radius, color)


def draw_cloud(drawing: Drawing, center: complex, width: float, opacity: float = 0.75) -> str:
    outline = "M-50 0Q-46-7-34-6C-32-15-19-17-13-11-9-24 12-24 16-11 24-15 33-11 34-5Q46-6 50 0Z"
    return move_shape(draw_path(outline, drawing.define_fade(WHITE, opacity, 0.1)), center, scale=width / 100)


def draw_gulls(drawing: Drawing, color: str, points: str) -> str:
    gull = draw_path("M-9-2Q-4-6 0 0 4-7 10-4 4-4 0 2-4-3-9-2Z", color)
    random = drawing.random
    return "".join(
        move_shape(gull, point, random.uniform(-16, 16), random.uniform(0.7, 1.2)) for point in parse_points(points)
    )


def draw_ripples(drawing: Drawing, top: complex, half_width: float, height: float, color: str, count: int = 26) -> str:
    """Draw glints on water in a column that widens downwards from `top`."""
    random = drawing.random
    dashes = []
    for index in range(count):
        depth = index / count
        length = random.uniform(8, 34) * (0.6 + depth)
        start = top + complex(random.uniform(-1, 1) * half_width * (0.4 + depth) - length / 2, height * depth**1.4)
        dashes.append(f"M{format_points(start)}h{length:.0f}")
    return draw_line("".join(dashes), color, 1.4, 0.7)


def draw_sailboat(sail_color: str, hull_color: str) -> str:
    return draw_path("M2-12V-100Q42-56 46-12ZM-4-12V-84Q-18-44-40-12Z", sail_color) + draw_path(
        "M-42-7H50L36 5H-30Z", hull_color
    )


def draw_coconut_palm(drawing: Drawing, color: str, lean: float = 16) -> str:
    crown = complex(lean, -82)
    leaflet = [drawing.define_shape(draw_flat_leaf(color, 8))]
    curve = create_bent_curve(0, 36, -22, 62)
    frond = drawing.define_shape(draw_frond(drawing, curve, leaflet, 10, 16, 48), draw_line(curve.data, color, 0.6))
    fronds = drawing.mirror_shape(
        *(move_shape(frond, 0, angle, scale) for angle, scale in ((-58, 0.8), (-26, 1), (8, 1), (44, 0.8)))
    )
    trunk = draw_stroke(Curve([0, complex(lean * 0.25, -42), crown]), color, (4.6, 3.2, 2.6, 2.2, 2))
    return drawing.define_shape(trunk, move_shape(fronds, crown, lean / 2))


def draw_columnar_cactus(color: str, rib_color: str, dashes: str | None = None) -> str:
    limbs = (("M-3-34H-10Q-21-34-21-46V-66", 11), ("M3-46H9Q20-46 20-58V-80", 10), ("M0 0V-93", 15))
    ribs = "M-21-67V-46Q-21-34-9-34M20-81V-58Q20-46 9-46M0 0V-96M-4 0V-93M4 0V-93"
    return "".join(draw_line(data, color, width) for data, width in limbs) + draw_line(
        ribs, rib_color, 0.9, dashes=dashes
    )


def draw_prickly_pear(drawing: Drawing, color: str, spine_color: str, fruit_color: str) -> str:
    spines = draw_dots(
        [complex(-point.imag * 0.7, point.real - 25) for point in list_spiral_points(13, 19)], spine_color, 1.3
    )
    fill = drawing.define_linear_fill(shade_color(color, 0.8), shade_color(color, 1.25))
    pad = drawing.define_shape(draw_path("M-3 0C-26-20-20-48 0-48S26-20 3 0Z", fill), spines)
    pads = (
        (-20 - 62j, -12, 0.62),
        (27 - 56j, 38, 0.56),
        (-7 - 34j, -30, 0.8),
        (9 - 34j, 24, 0.68),
        (5, 62, 0.74),
        (0, -3, 0.9),
    )
    fruit = move_shape(draw_path(TEARDROP, fruit_color), scale=0.1, aspect=1.5)
    fruits = ((-32 - 87j, -120), (-23 - 90j, -85), (41 - 77j, -60), (47 - 71j, -25), (36 - 20j, -45))
    return drawing.define_shape(
        *(move_shape(fruit, point, angle) for point, angle in fruits),
        *(move_shape(pad, *placement) for placement in pads),
    )


def draw_agave(drawing: Drawing) -> str:
    leaves = draw_leaves(drawing, LeafShape(10, skew=0.65))
    offsets = (0, -16, 17, -33, 34, -8, 9, -52, 50, -25, 26, -70, 69, -84, 83)
    return drawing.define_shape(
        *(
            move_shape(leaves[index // 3], 0, offset - 90, 1 - index * 0.025, aspect=-1 if offset < 0 else 1)
            for index, offset in enumerate(offsets)
        )
    )
