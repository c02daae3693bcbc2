"""Birds, deer and flowers embroidered in the style of Tenango de Doria."""

from collections.abc import Iterator

from layouts.artwork.embroidery import draw_bird, draw_deer, draw_folk_branch, draw_folk_flower, draw_folk_tulip
from layouts.artwork.layers import add_landscape_layer, create_divider
from layouts.artwork.svg import DrawFunction, Drawing, create_artwork, move_shape
from layouts.definitions import Artwork, Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_bird_band(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield drawing.mirror_shape(
        draw_folk_branch(drawing, "0,128 -22,112 -58,116 -96,118", palette.foliage, 15),
        move_shape(draw_folk_tulip(drawing, palette.secondary, palette.highlight), -96 + 118j, 186, 0.24),
        draw_folk_branch(drawing, "-195,128 -172,110 -152,82", palette.tertiary, 16),
        move_shape(draw_folk_flower(drawing, palette.highlight, palette.primary), -150 + 68j, scale=0.32),
        draw_folk_branch(drawing, "-195,24 -160,26 -132,18", palette.foliage_light, 17),
        move_shape(draw_folk_tulip(drawing, palette.primary, palette.tertiary), -132 + 18j, -8, 0.24),
        move_shape(draw_bird(drawing, palette.foliage, palette.primary, palette.highlight), -74 + 60j, scale=0.98),
        move_shape(draw_folk_flower(drawing, palette.tertiary, palette.highlight), -82 + 15j, scale=0.2),
        move_shape(draw_folk_flower(drawing, palette.secondary, palette.foliage), -195 + 66j, scale=0.48),
        move_shape(draw_folk_flower(drawing, palette.primary, palette.highlight), -140 + 118j, scale=0.2),
        draw_folk_branch(drawing, "0,128 0,96 0,62", palette.foliage, 25),
    )
    yield move_shape(draw_folk_flower(drawing, palette.primary, palette.highlight), 36j, 22, 0.52)


def draw_deer_band(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield drawing.mirror_shape(
        draw_folk_branch(drawing, "-195,130 -195,90 -195,56", palette.foliage, 25),
        draw_folk_branch(drawing, "-190,44 -160,36 -132,40", palette.foliage_light, 15),
        move_shape(draw_folk_flower(drawing, palette.highlight, palette.secondary), -117 + 38j, scale=0.32),
        move_shape(draw_folk_flower(drawing, palette.primary, palette.highlight), -195 + 34j, scale=0.5),
        move_shape(draw_deer(drawing, palette.tertiary, palette.secondary), -104 + 78j, scale=0.98),
        draw_folk_branch(drawing, "0,128 -24,114 -40,94", palette.foliage_light, 16),
        move_shape(draw_folk_flower(drawing, palette.primary, palette.highlight), -44 + 82j, scale=0.26),
        move_shape(draw_folk_tulip(drawing, palette.primary, palette.highlight), -108 + 128j, -90, 0.24),
        move_shape(draw_folk_flower(drawing, palette.secondary, palette.highlight), -168 + 116j, scale=0.2),
        move_shape(draw_folk_flower(drawing, palette.highlight, palette.foliage), -64 + 120j, scale=0.2),
        draw_folk_branch(drawing, "0,130 0,96 0,62", palette.foliage, 22),
    )
    yield move_shape(draw_folk_tulip(drawing, palette.secondary, palette.highlight), 62j, -90, 0.56)


def create_band(draw: DrawFunction) -> Artwork:
    return create_artwork(390, 136, lambda drawing: [move_shape("".join(draw(drawing)), 195)])


def draw_divider(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    yield drawing.mirror_shape(
        draw_folk_branch(drawing, "14,0 40,0 66,0", palette.foliage, 12),
        move_shape(draw_folk_tulip(drawing, palette.secondary, palette.highlight), 66, scale=0.2),
    )
    yield move_shape(draw_folk_flower(drawing, palette.primary, palette.highlight), scale=0.29)


DEER_BAND = create_band(draw_deer_band)

DESIGN = Design(
    id="otomi",
    name="Otomí",
    styles=("regional", "floral"),
    composition="frame",
    intro="bloom",
    typography=Typography(display="young-serif", accent="sacramento", body="lora"),
    palettes=select_palettes("caribbean fiesta marigold earth jacaranda sorbet cobalt carnival"),
    layers=(
        *add_landscape_layer(Layer(create_band(draw_bird_band), "top", repeat="x"), 0.78),
        *add_landscape_layer(Layer(DEER_BAND, "bottom", repeat="x"), 0.78),
    ),
    divider=create_divider(draw_divider),
    footer=DEER_BAND,
    is_footer_repeated=True,
    button_shape="rounded",
)
