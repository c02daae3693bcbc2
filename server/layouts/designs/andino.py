"""The warp-faced weave of an Andean aguayo."""

from collections import defaultdict
from collections.abc import Iterator

from layouts.artwork.colors import shade_color
from layouts.artwork.layers import add_opposite_layers, create_ruled_divider
from layouts.artwork.ornaments import DIAMOND
from layouts.artwork.svg import Drawing, create_artwork, draw_circle, draw_line, draw_path, format_element, move_shape
from layouts.definitions import Border, Design, Layer, Palette, Typography
from layouts.palettes import select_palettes

STITCH_SIZE = 4
COLUMN_COUNT = 24


def get_diamond_row(palette: Palette, row: int) -> list[str]:
    """Return one of the rows -10 to 10 of a band of hooked diamonds."""
    light, dark = shade_color(palette.highlight, 0.15), shade_color(palette.tertiary, 2)
    rings = [
        palette.highlight,
        palette.highlight,
        dark,
        light,
        palette.primary,
        palette.primary,
        dark,
        light,
        light,
        dark,
    ]
    rings += [
        palette.secondary,
        dark,
        palette.foliage_light,
        dark,
        dark,
        light,
        dark,
        palette.primary,
        palette.highlight,
        dark,
        light,
        light,
        dark,
    ]
    offsets = [abs(column - COLUMN_COUNT // 2) for column in range(COLUMN_COUNT)]
    return [dark if offset + abs(row) == 8 and offset % 2 else rings[offset + abs(row)] for offset in offsets]


def list_stripe_rows(palette: Palette) -> list[list[str]]:
    light = shade_color(palette.highlight, 0.15)
    plain = [palette.foliage, palette.foliage_light, palette.highlight, palette.secondary, *[palette.primary] * 4]
    teeth = [
        [light if abs(column % 6 - 3) < row else shade_color(palette.primary, 1.8) for column in range(COLUMN_COUNT)]
        for row in (1, 2, 3)
    ]
    return [[color] * COLUMN_COUNT for color in plain] + teeth


def draw_stitches(rows: list[list[str]]) -> str:
    """Draw one stitch for each colour of `rows`, over a darker tone of itself."""
    stitches: defaultdict[str, str] = defaultdict(str)
    for row_index, row in enumerate(rows):
        for column_index, color in enumerate(row):
            stitches[color] += f"M{column_index * STITCH_SIZE + 2} {row_index * STITCH_SIZE + 1.5}v1"
    ground = "".join(
        format_element("path", d=data, stroke=shade_color(color, 1.35), stroke_width=4.4, stroke_linecap="square")
        for color, data in stitches.items()
    )
    return ground + "".join(draw_line(data, color, 3.3) for color, data in stitches.items())


def draw_cloth(drawing: Drawing) -> Iterator[str]:
    stripes = list_stripe_rows(drawing.palette)
    yield draw_stitches(stripes[::-1] + [get_diamond_row(drawing.palette, row) for row in range(-10, 11)] + stripes)


def draw_chakana(drawing: Drawing) -> str:
    """Draw the stepped Andean cross, 28 units across."""
    palette = drawing.palette
    cross = "M-4-14H4V-9H9V-4H14V4H9V9H4V14H-4V9H-9V4H-14V-4H-9V-9H-4Z"
    diamonds = [
        move_shape(draw_path(DIAMOND, color), 24 + 12 * index, scale=0.5 - 0.08 * index)
        for index, color in enumerate((palette.secondary, palette.foliage, palette.highlight))
    ]
    return (
        draw_path(cross, palette.primary)
        + move_shape(draw_path(cross, palette.highlight), scale=0.55)
        + draw_circle(0, 2.6, palette.surface)
        + drawing.mirror_shape(*diamonds)
    )


CLOTH = create_artwork(96, 172, draw_cloth)
DIVIDER = create_ruled_divider(draw_chakana, 58)

DESIGN = Design(
    id="andino",
    name="Andino",
    styles=("regional", "rustic"),
    composition="card",
    intro="curtain",
    typography=Typography("marcellus", "cormorant-italic", is_uppercase=True, letter_spacing=0.05),
    palettes=select_palettes("earth fiesta marigold terracotta teal jacaranda charcoal marsala"),
    layers=(
        Layer(CLOTH, repeat="both"),
        *add_opposite_layers(Layer(DIVIDER, "top", "panel", dy=8, scale=0.8, is_in_front=True)),
    ),
    panel_fill="background",
    borders=(Border(0, 4, "heading"),),
    divider=DIVIDER,
    footer=create_artwork(58, 103, lambda drawing: [move_shape("".join(draw_cloth(drawing)), scale=58 / 96)]),
    is_footer_repeated=True,
    button_shape="square",
)
