"""An arched niche with a vase of branches, in flat tones and fine lines."""

from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.curves import Curve
from layouts.artwork.foliage import draw_branch, draw_flat_leaf, draw_sprig
from layouts.artwork.layers import add_landscape_layer, create_divider, create_footer
from layouts.artwork.scenery import draw_sky
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, draw_path, draw_rectangle, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes

# Paths that stand on the origin.
TALL_VASE = "M-22 0C-50-30-52-72-24-96-12-106-11-118-16-132H16C11-118 12-106 24-96 52-72 50-30 22 0Z"
ROUND_VASE = "M-16 0C-40-12-38-46-10-54V-64H10V-54C38-46 40-12 16 0Z"
BOUQUET_STEMS = ("0,0 -6,-80 -26,-176", "0,0 22,-70 72,-132", "0,0 -34,-54 -92,-92", "0,0 12,-70 20,-130")


def draw_outlined_branch(drawing: Drawing, points: str, size: float) -> str:
    color = drawing.palette.heading
    leaf = draw_path("M0 0C22-26 64-24 100-4 70 22 26 22 0 0", drawing.palette.surface, color, 90 / size)
    leaf += draw_line("M0 0Q44-6 80-4", color, 70 / size)
    return draw_branch(
        drawing, Curve(points), [drawing.define_shape(leaf)], size, spacing=0.52, spread=40, stem=color, start=0.22
    )


def draw_bouquet(drawing: Drawing, *colors: str) -> str:
    leaves = [drawing.define_shape(draw_flat_leaf(color, 17)) for color in colors]
    return "".join(
        draw_branch(drawing, Curve(points), leaves, 34, spacing=0.36, spread=38, stem=colors[0], start=0.24)
        for points in BOUQUET_STEMS
    )


def draw_vase(drawing: Drawing, outline: str, color: str) -> str:
    fill = drawing.define_linear_fill(shade_color(color, 0.75), color, shade_color(color, 1.45))
    flutes = "".join(f"M{x * 0.5:g} 0Q{x * 1.7:g}-56 {x * 0.3:g}-112" for x in range(-40, 41, 8))
    return draw_path(outline, fill) + drawing.clip_shape(draw_line(flutes, shade_color(color, 1.8), 0.8, 0.3), outline)


def draw_niche(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    wall = palette.secondary
    shadow = shade_color(wall, 1.9)
    yield draw_sky(drawing, 340, 420, shade_color(wall, 1.15), shade_color(wall, 0.7))
    yield draw_circle(206 + 142j, 84, mix_colors(palette.primary, palette.tertiary, 0.25), 0.8)
    yield draw_path("M0 150 150 0H250L0 300Z", WHITE, opacity=0.16)
    yield move_shape(
        draw_bouquet(drawing, shadow) + move_shape(draw_path(TALL_VASE, shadow), 126j), 196 + 258j, 7, opacity=0.3
    )
    yield draw_rectangle(0, 372, 340, 48, shade_color(palette.primary, 1.1))
    yield draw_path("M140 388 250 372H310L186 390Z", shade_color(palette.primary, 1.7), opacity=0.5)
    foliage = (
        shade_color(palette.foliage, 1.35),
        palette.foliage,
        mix_colors(palette.foliage, palette.foliage_light, 0.6),
    )
    yield move_shape(draw_bouquet(drawing, *foliage), 158 + 264j)
    yield move_shape(draw_vase(drawing, TALL_VASE, "#f7f2e8"), 158 + 390j)
    seed = draw_circle(0, 3.4, "#fffaf0")
    for points in ("240,340 246,296 268,252", "240,340 262,312 298,296"):
        yield draw_sprig(drawing, Curve(points), seed, 18, count=6, stem=shade_color(palette.tertiary, 1.5))
    yield move_shape(draw_vase(drawing, ROUND_VASE, palette.tertiary), 240 + 398j)


def draw_side_branches(drawing: Drawing) -> Iterator[str]:
    yield draw_outlined_branch(drawing, "84,226 52,140 54,40", 40) + draw_outlined_branch(
        drawing, "84,226 54,196 28,182", 26
    )


def draw_disc(drawing: Drawing) -> Iterator[str]:
    yield draw_circle(0, 60, drawing.palette.secondary, 0.55)


def draw_footer(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield draw_path("M-46 60V0a46 46 0 0 1 92 0V60Z", palette.secondary, opacity=0.7)
    yield draw_line("M-52 60V0a52 52 0 0 1 104 0V60", palette.line, 0.8)
    yield drawing.mirror_shape(draw_outlined_branch(drawing, "44,60 84,40 130,34", 26))
    yield move_shape(draw_bouquet(drawing, palette.foliage), 24j, scale=0.32)
    yield move_shape(draw_vase(drawing, ROUND_VASE, palette.tertiary), 60j, scale=0.6)


DESIGN = Design(
    id="essencial",
    name="Essencial",
    styles=("modern",),
    composition="arch_photo",
    intro="handwriting",
    typography=Typography(display="bodoni", accent="playfair-italic", body="jost", uses_ampersand=True),
    palettes=select_palettes("sand porcelain blush sage sky terracotta mauve onyx"),
    layers=(
        *add_landscape_layer(
            Layer(create_artwork(120, 120, draw_disc, is_centered=True), "top-right", "photo", dx=32, dy=-2), 1.4
        ),
        *add_landscape_layer(
            Layer(
                create_artwork(110, 230, draw_side_branches), "bottom-left", "photo", dx=-62, dy=10, is_in_front=True
            ),
            1.35,
        ),
    ),
    photo_fallback=create_artwork(340, 420, draw_niche),
    borders=(Border(-8, 0.8, "heading", target="photo"),),
    divider=create_divider(lambda drawing: [draw_outlined_branch(drawing, "-50,2 -6,1 36,-1", 16)]),
    footer=create_footer(draw_footer),
    button_shape="square",
    premium=False,
)
