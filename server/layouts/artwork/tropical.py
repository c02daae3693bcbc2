"""Large tropical leaves and flowers."""

from layouts.artwork.colors import shade_color
from layouts.artwork.curves import format_points
from layouts.artwork.flowers import draw_petal
from layouts.artwork.ornaments import draw_dots
from layouts.artwork.svg import Drawing, draw_circle, draw_line, draw_path, move_shape

MONSTERA_HALF = (
    "M12 0C4-4-8-12-6-22-4-29 1-33 6-35 9-26 12-19 16-16 19-15 19-18 18-20 14-27 13-33 13-38 19-42 26-43 32-43"
    "C29-32 29-20 32-14 35-11 37-14 36-18 35-27 37-36 40-43 47-42 54-40 59-37 51-29 46-19 46-12 48-9 51-11 52-14"
    "C55-22 60-29 66-33 72-30 77-26 81-21 72-18 65-13 62-8 63-5 66-6 68-8 73-12 79-15 85-16 91-11 95-5 102 0Z"
    "M21-6C19-11 23-13 25-8 26-4 22-3 21-6ZM37-5C37-9 41-10 41-6 41-3 37-2 37-5Z"
)


def draw_monstera(drawing: Drawing, color: str) -> str:
    """The stem joins the leaf near the origin, and the tip is at x = 100."""
    veins = draw_line(
        "M14 0Q4-10 0-24M24 0Q24-4 25-4M28 0Q22-20 23-38M42 0Q40-20 48-37M54 0Q60-18 72-25M70 0Q78-7 88-8",
        shade_color(color, 0.5),
        0.5,
        0.6,
    )
    halves = [
        draw_path(MONSTERA_HALF, drawing.define_linear_fill(shade_color(tone, 1.25), shade_color(tone, 0.78))) + veins
        for tone in (color, shade_color(color, 1.2))
    ]
    midrib = draw_line("M12 0H94", shade_color(color, 0.5), 0.9)
    return drawing.define_shape(halves[0], move_shape(halves[1], aspect=-0.92), midrib)


def draw_banana_leaf(drawing: Drawing, color: str) -> str:
    """The leaf runs from the origin to x = 100, and is torn along a few veins."""
    half = (
        "M0 0C6-14 18-18 30-19L29-7 32-19C42-20 50-20 58-18L53-5 60.5-18C68-17 74-15 79-13L75-5 81-12C90-9 96-5 100 0Z"
    )
    veins = "".join(f"M{x} 0q3-8 9-20" for x in range(2, 98, 3))
    halves = [
        draw_path(half, drawing.define_linear_fill(shade_color(tone, 0.75), shade_color(tone, 1.25), is_vertical=True))
        + drawing.clip_shape(draw_line(veins, shade_color(tone, 0.5), 0.25, 0.55), half)
        for tone in (color, shade_color(color, 1.2))
    ]
    midrib = draw_path("M-20-1 98 0-20 1Z", shade_color(color, 0.5))
    return drawing.define_shape(halves[0], move_shape(halves[1], 3, scale=0.97, aspect=-0.9), midrib)


def draw_hibiscus(drawing: Drawing, color: str) -> str:
    random = drawing.random
    petal = draw_petal(drawing, color, 74, 5, point_count=9)
    pollen = [complex(random.uniform(26, 48), random.uniform(-62, -40)) for _ in range(12)]
    return drawing.define_shape(
        drawing.repeat_radially(petal, 5),
        draw_circle(0, 44, drawing.define_glow(shade_color(color, 4), 1)),
        draw_line(f"M0 0Q{format_points(10 - 30j, 40 - 54j)}", shade_color(color, 0.3), 5),
        draw_dots(pollen, drawing.palette.highlight, 6),
    )
