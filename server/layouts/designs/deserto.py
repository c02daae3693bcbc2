"""A desert sunset behind a garden of cacti."""

from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.flowers import draw_blossom
from layouts.artwork.layers import add_landscape_layer, create_ruled_divider
from layouts.artwork.ornaments import build_rays
from layouts.artwork.scenery import (
    draw_agave,
    draw_cloud,
    draw_columnar_cactus,
    draw_gulls,
    draw_prickly_pear,
    draw_ridge,
    draw_sky,
)
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, draw_path, flip_shape, move_shape
from layouts.colors import mix_colors
from layouts.definitions import Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_desert(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    glow = shade_color(palette.highlight, 0.4)
    yield draw_sky(drawing, 500, 340, shade_color(palette.secondary, 0.6), palette.secondary, glow)
    for radius in (190, 150, 112):
        yield draw_circle(250 + 256j, radius, WHITE, 0.12)
    yield draw_circle(
        250 + 256j,
        74,
        drawing.define_linear_fill(palette.highlight, shade_color(palette.primary, 0.8), is_vertical=True),
    )
    yield draw_cloud(drawing, 110 + 160j, 120, 0.6) + draw_cloud(drawing, 392 + 136j, 140, 0.6)
    mesas = (
        "M0 290 36 272 50 232H104L112 254 122 256 134 284 200 306H300L344"
        " 286 354 248H368L372 270 384 268 392 218H446L460 266 500 288V400H0Z"
    )
    yield draw_path(
        mesas,
        drawing.define_linear_fill(
            mix_colors(palette.tertiary, glow, 0.3), mix_colors(palette.primary, glow, 0.5), is_vertical=True
        ),
    )
    yield draw_path(
        "M88 232H104L112 254 122 256 134 284 200 306 108 296ZM428 218H446L460 266 500 288V304L440 280Z",
        palette.tertiary,
        opacity=0.3,
    )
    dunes = (
        "-10,312 90,300 220,322 380,340 510,330",
        "-10,362 140,348 290,322 410,310 510,322",
        "-10,352 110,362 260,392 400,380 510,360",
        "-10,430 160,410 330,424 510,446",
    )
    for index, points in enumerate(dunes):
        tone = mix_colors(palette.primary, palette.tertiary, index / 4)
        yield draw_ridge(
            points,
            drawing.define_linear_fill(
                shade_color(tone, 0.65 + index * 0.12), shade_color(tone, 1.3), is_vertical=True
            ),
            500,
        )
    distant = mix_colors(palette.tertiary, palette.foliage, 0.4)
    for point, scale in ((196 + 346j, 0.36), (318 + 328j, 0.26), (338 + 330j, 0.17)):
        yield move_shape(draw_columnar_cactus(distant, distant), point, scale=scale)
    yield draw_gulls(drawing, palette.tertiary, "300,140 322,128")


def draw_garden(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    cactus = draw_columnar_cactus(palette.foliage, palette.foliage_light)
    pear = draw_prickly_pear(
        drawing, mix_colors(palette.foliage, palette.foliage_light, 0.6), palette.surface, palette.tertiary
    )
    agave = draw_agave(drawing)
    yield move_shape(cactus, 44 + 172j, scale=1.55) + move_shape(flip_shape(cactus), 356 + 172j, scale=1.1)
    yield move_shape(pear, 84 + 172j, scale=0.8) + move_shape(flip_shape(pear), 316 + 172j, scale=0.68)
    for x, scale in ((14, 0.52), (132, 0.4), (270, 0.34), (380, 0.46)):
        yield move_shape(agave, complex(x, 171), scale=scale)
    yield drawing.scatter_shape(draw_blossom(drawing, palette.secondary, 10), "46,18,10 11,64,8 354,62,8")


def draw_footer(drawing: Drawing) -> Iterator[str]:
    yield draw_circle(195 + 120j, 44, drawing.palette.secondary)
    yield move_shape(draw_line(build_rays(15, 51, 66, 180, 180), drawing.palette.line), 195 + 120j)
    yield move_shape("".join(draw_garden(drawing)), 58 + 1j, scale=0.7)


GARDEN = create_artwork(470, 170, lambda drawing: [move_shape("".join(draw_garden(drawing)), 40)])

DESIGN = Design(
    id="deserto",
    name="Deserto",
    styles=("regional", "rustic"),
    composition="split_photo",
    intro="sunrise",
    typography=Typography(display="dm-serif", accent="sacramento", body="jost"),
    palettes=select_palettes("terracotta peach sand blush coral mauve marsala cocoa"),
    layers=add_landscape_layer(Layer(GARDEN, "bottom", "photo", is_in_front=True), 1.08),
    photo_fallback=create_artwork(500, 500, draw_desert),
    divider=create_ruled_divider(lambda drawing: move_shape(draw_agave(drawing), 13j, scale=0.28), 28),
    footer=create_artwork(390, 120, draw_footer),
    button_shape="rounded",
)
