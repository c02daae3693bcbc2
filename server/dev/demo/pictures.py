"""Landscapes for the demo albums, drawn as SVG by seeded functions."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from io import BytesIO
from random import Random

import resvg_py
from PIL import Image

from layouts.colors import mix_colors

Colors = tuple[str, ...]
BAND_HEIGHT = 3
FACADE_COLORS = ("#f2b441", "#e2664f", "#4f9fb8", "#f4e3c1", "#7fb685", "#e58fa5")


@dataclass(frozen=True)
class Canvas:
    width: int
    height: int
    random: Random


Scene = Callable[[Canvas], str]


def render_picture(scene: Scene, width: int, height: int, seed: int) -> Image.Image:
    content = scene(Canvas(width, height, Random(seed)))
    svg = f'<svg xmlns="http://www.w3.org/2000/svg" width="{width}" height="{height}">{content}</svg>'
    return Image.open(BytesIO(resvg_py.svg_to_bytes(svg_string=svg, skip_system_fonts=True))).convert("RGB")


def draw_gradient(canvas: Canvas, top: float, bottom: float, colors: Colors) -> str:
    """Draw flat bands, which render several times faster than an SVG gradient."""
    bands = ""
    for y in range(int(top), int(bottom), BAND_HEIGHT):
        index, fraction = divmod((y - int(top)) / (bottom - top) * (len(colors) - 1), 1)
        color = mix_colors(colors[int(index)], colors[int(index) + 1], fraction)
        bands += f'<rect y="{y}" width="{canvas.width}" height="{BAND_HEIGHT}" fill="{color}"/>'
    return bands


def draw_glow(x: float, y: float, radius: float, color: str) -> str:
    rings = ((2.8, 0.08), (1.8, 0.16), (1, 1))
    return "".join(f'<circle cx="{x}" cy="{y}" r="{radius * s}" fill="{color}" opacity="{o}"/>' for s, o in rings)


def draw_ridge(canvas: Canvas, y: float, amplitude: float, color: str) -> str:
    phases = [canvas.random.uniform(0, 6) for _ in range(3)]
    points = " ".join(
        f"{x},{y + sum(amplitude / 2.4**i * math.sin(x / 130 * 2.1**i + p) for i, p in enumerate(phases)):.1f}"
        for x in range(0, canvas.width + 8, 8)
    )
    return f'<polygon points="0,{canvas.height} {points} {canvas.width + 8},{canvas.height}" fill="{color}"/>'


def draw_couple(x: float, y: float, scale: float, color: str) -> str:
    return (
        f'<g transform="translate({x} {y}) scale({scale})" fill="{color}" stroke-linecap="round">'
        '<circle cx="-15" cy="-84" r="6.5"/><circle cx="-21" cy="-86" r="3.6"/><circle cx="15" cy="-92" r="7"/>'
        '<path d="M-21-76h12l-2 20q8 26 11 56h-46q20-22 26-56zM6-82h19l-1 38-1 44h-6l-1-38-3 38H7l1-44z"/>'
        f'<path d="M-10-73-2-50 7-78M24-79l3 30M-20-73l-6 22" fill="none" stroke="{color}" stroke-width="4"/></g>'
    )


def draw_palm(x: float, y: float, height: float, lean: float, color: str) -> str:
    top_x, top_y = x + lean, y - height
    leaflets = "".join(
        f"M{step * 9} {(step - 4) ** 2 * 0.7 - 11}"
        f"l{8 + step * 0.4} {24 - abs(step - 5) * 2.4}l-1-{26 - abs(step - 5) * 2.4}z"
        for step in range(12)
    )
    frond = f'<path d="{leaflets}"/><path d="M0 0Q45-36 106 28" fill="none" stroke="{color}" stroke-width="2.5"/>'
    fronds = "".join(
        f'<g transform="translate({top_x} {top_y}) '
        f'scale({side * height / 330} {height / 330}) rotate({angle})">{frond}</g>'
        for side in (-1, 1)
        for angle in (-58 + side * 6, -26, 6, 38)
    )
    bend_y = top_y + height / 3
    trunk = f'<path d="M{x - 9} {y}Q{x} {bend_y} {top_x - 3} {top_y}h6Q{x + 10} {bend_y} {x + 9} {y}z"/>'
    return f'<g fill="{color}">{trunk}{fronds}</g>'


def draw_beach(sky: Colors, sea: Colors, shore: str, silhouette: str, canvas: Canvas) -> str:
    width, height, horizon = canvas.width, canvas.height, canvas.height * 0.58
    glints = "".join(
        f'<rect x="{width * 0.6 + canvas.random.gauss(-30, 14 + row * 3)}" y="{horizon + 5 + row * height / 90}" '
        f'width="{canvas.random.uniform(30, 90)}" height="2.5" rx="1" fill="#fff4d6" opacity="{0.7 - row * 0.03}"/>'
        for row in range(20)
    )
    return (
        draw_gradient(canvas, 0, horizon + 1, sky)
        + draw_glow(width * 0.6, horizon - 46, 52, "#fff4d6")
        + draw_gradient(canvas, horizon, height, sea)
        + glints
        + draw_ridge(canvas, height * 0.86, 6, shore)
        + draw_palm(width * 0.14, height * 0.92, height * 0.66, 50, silhouette)
        + draw_palm(width * 0.06, height * 0.92, height * 0.46, -14, silhouette)
        + draw_couple(width * 0.58, height * 0.89, height / 380, silhouette)
    )


def draw_mountains(sky: Colors, ridges: Colors, star_count: int, canvas: Canvas) -> str:
    width, height, uniform = canvas.width, canvas.height, canvas.random.uniform
    stars = "".join(
        f'<circle cx="{uniform(0, width)}" cy="{uniform(0, height / 2)}" r="{uniform(0.5, 1.8)}" fill="#fff"/>'
        for _ in range(star_count)
    )
    distant_ridges = "".join(
        draw_ridge(canvas, height * (0.48 + index * 0.1), 34 - index * 4, color)
        for index, color in enumerate(ridges[:-1])
    )
    return (
        draw_gradient(canvas, 0, height * 0.7, sky)
        + stars
        + draw_glow(width * uniform(0.25, 0.75), height * 0.3, 38, "#fff8e7")
        + distant_ridges
        + draw_ridge(canvas, height * 0.88, 5, ridges[-1])
        + draw_couple(width * 0.48, height * 0.9, height / 440, ridges[-1])
    )


def draw_street(sky: Colors, canvas: Canvas) -> str:
    ground = canvas.height * 0.88
    houses = ""
    for index, x in enumerate(range(-40, canvas.width, 160)):
        top = ground - canvas.random.uniform(240, 340)
        openings = "".join(
            f'<path d="M{x + left} {y}v-{tall}a19 19 0 0 1 38 0v{tall}z" fill="#2d4a63" '
            'stroke="#fffaf0" stroke-width="6"/>'
            for left, y, tall in ((28, top + 110, 48), (94, top + 110, 48), (28, ground, 78), (94, ground - 34, 44))
        )
        houses += (
            f'<rect x="{x}" y="{top}" width="160" height="{ground - top}" fill="{FACADE_COLORS[index % 6]}"/>'
            f'<path d="M{x - 4} {top}l22-34h124l22 34z" fill="#a8502f"/>'
            f'<rect x="{x - 4}" y="{top}" width="168" height="10" fill="#fffaf0"/>{openings}'
        )
    flags = "".join(
        f'<path d="M{x} {50 + 70 * math.sin(x / canvas.width * math.pi)}h30v40l-15-12-15 12z" '
        f'fill="{FACADE_COLORS[index % 6]}"/>'
        for index, x in enumerate(range(0, canvas.width, 40))
    )
    palm = draw_palm(canvas.width * 0.76, ground, canvas.height * 0.62, -24, "#2f6b4f")
    pavement = draw_gradient(canvas, ground, canvas.height, ("#cdb79a", "#a88f72"))
    return draw_gradient(canvas, 0, ground, sky) + palm + houses + pavement + flags
