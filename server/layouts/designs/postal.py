"""An airmail postcard from a colonial town, with its stamp and postmark."""

from collections.abc import Iterator

from layouts.artwork.colors import WHITE, shade_color
from layouts.artwork.layers import add_landscape_layer, add_opposite_layers, create_divider
from layouts.artwork.ornaments import DOVE, HEART, draw_dotted_ring
from layouts.artwork.scenery import draw_cloud, draw_coconut_palm, draw_ridge, draw_sky, draw_sun
from layouts.artwork.svg import (
    Drawing,
    create_artwork,
    draw_circle,
    draw_line,
    draw_path,
    draw_rectangle,
    draw_ring,
    move_shape,
    transpose_shape,
)
from layouts.colors import mix_colors
from layouts.definitions import Border, Design, Layer, Typography
from layouts.palettes import select_palettes


def draw_house(drawing: Drawing, wall: str, trim: str, floor_count: int) -> str:
    """The house is 72 units wide, and its bottom left corner is the origin."""
    palette = drawing.palette
    top = -44 * floor_count - 12
    roof = mix_colors("#c2603c", palette.tertiary, 0.2)
    window = draw_path("M-7 0V-19Q0-27 7-19V0Z", trim, WHITE, 2.4) + draw_line("M0 0V-22M-7-12H7", WHITE, 0.8)
    balcony = draw_line("M6 0H66M6-9H66" + "".join(f"M{x} 0v-9" for x in range(6, 67, 4)), shade_color(trim, 2), 0.8)
    floors = [drawing.repeat_linearly(window, 3, 21, complex(15, -14 - 44 * floor)) for floor in range(floor_count)]
    floors += [move_shape(balcony, (-13 - 44 * floor) * 1j) for floor in range(1, floor_count)]
    return (
        draw_rectangle(0, top, 72, -top, wall)
        + draw_rectangle(0, -7, 72, 7, shade_color(wall, 1.8))
        + draw_line(f"M1.5 0V{top + 2}H70.5V0", WHITE, 2.6)
        + draw_path(f"M-4 {top}l9-16h62l9 16Z", roof)
        + draw_line(
            "".join(f"M{x} {top - 1}l{(36 - x) / 6:.1f}-14" for x in range(3, 72, 6)), shade_color(roof, 1.5), 0.8
        )
        + "".join(floors)
        + draw_path("M28 0V-33Q36-42 44-33V0Z", shade_color(trim, 1.2), WHITE, 2.4)
    )


def draw_town(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    tower = (
        draw_path("M24 60V-96H48V60Z", WHITE, palette.highlight, 2.4)
        + draw_path("M23-97Q24-112 36-120 48-112 49-97Z", palette.highlight)
        + draw_path("M31-72V-84a5 5 0 0 1 10 0V-72Z", palette.heading)
    )
    nave = (
        draw_path("M-24 60V-66Q-10-68-8-80 0-88 8-80 10-68 24-66V60Z", WHITE, palette.highlight, 2.4)
        + draw_line("M0-84V-100M-5-94H5", palette.heading, 1.6)
        + draw_circle(-62j, 5, palette.heading)
        + draw_line("M-12-38v-7M0-38v-7M12-38v-7M36-38v-7M-36-38v-7M0 10V-12", palette.heading, 6.5)
    )
    yield draw_sky(drawing, 380, 260, shade_color(palette.secondary, 0.8), shade_color(palette.highlight, 0.2))
    yield (
        draw_sun(drawing, 70 + 66j, 22, shade_color(palette.highlight, 0.7))
        + draw_cloud(drawing, 118 + 84j, 100)
        + draw_cloud(drawing, 300 + 62j, 80)
    )
    yield draw_ridge("-10,150 70,122 170,150 290,112 390,140", shade_color(palette.foliage_light, 0.8), 300)
    yield move_shape(drawing.mirror_shape(tower) + nave, 190 + 190j)
    yield move_shape(draw_coconut_palm(drawing, palette.foliage, -10), 104 + 226j, scale=1.25) + move_shape(
        draw_coconut_palm(drawing, palette.foliage), 272 + 230j, scale=1.35
    )
    colors = [palette.tertiary, palette.highlight, palette.secondary, palette.primary, palette.foliage_light]
    for index, floor_count in enumerate((2, 1, 1, 1, 2)):
        yield move_shape(
            draw_house(
                drawing, shade_color(colors[index], 0.55), shade_color(colors[(index + 3) % 5], 1.3), floor_count
            ),
            complex(index * 76.5, 282),
            scale=1.06,
        )
    yield draw_rectangle(0, 282, 380, 30, shade_color(palette.line, 0.6))
    yield draw_line("M0 289H380M8 297H380M0 305H380", shade_color(palette.line, 0.95), 4, dashes="9 8")


def draw_stamp(drawing: Drawing) -> Iterator[str]:
    palette = drawing.palette
    outline = (
        "M-28-35"
        + "h2a2.5 2.5 0 0 0 5 0" * 8
        + "v2a2.5 2.5 0 0 0 0 5" * 10
        + "h-2a2.5 2.5 0 0 0-5 0" * 8
        + "v-2a2.5 2.5 0 0 0 0-5" * 10
        + "Z"
    )
    picture = (
        draw_rectangle(-22, -29, 44, 58, palette.primary)
        + move_shape(draw_path(DOVE, WHITE), 6j, -10, 0.36)
        + move_shape(draw_path(HEART, palette.highlight), 9 - 17j, scale=0.6)
    )
    postmark = (
        draw_ring(0, 22, palette.heading, 1.2)
        + draw_dotted_ring(24, 17.5, palette.heading, 1.3)
        + move_shape(draw_line(HEART, palette.heading, 1.2), 1j)
    )
    waves = "".join(f"M-24 {y}q-7-5-14 0t-14 0-14 0" for y in (-10, -3, 4, 11))
    yield move_shape(draw_path(outline, WHITE, palette.line, 0.6) + picture, 40 - 6j, 7)
    yield move_shape(postmark + draw_line(waves, palette.heading, 1.1), 4 + 18j, -8, opacity=0.75)


def draw_airmail_edge(drawing: Drawing) -> Iterator[str]:
    yield draw_path("M10 0H32L22 11H0Z", drawing.palette.primary) + draw_path(
        "M46 0H68L58 11H36Z", drawing.palette.tertiary
    )


def draw_airmail_side(drawing: Drawing) -> Iterator[str]:
    yield transpose_shape("".join(draw_airmail_edge(drawing)))


def draw_divider(drawing: Drawing) -> Iterator[str]:
    yield draw_line(
        "M-88 6Q-50 16-10 10C14 0 12-14 2-12Q-2-11-4-7-6-11-10-12C-20-14-22 0 2 10 30 16 50 8 66 2",
        drawing.palette.line,
        1.2,
        dashes="2 3.5",
    )
    yield draw_path("M68-3 94-10 82 9 78 2 74 7 74 0Z", drawing.palette.primary)


STAMP = create_artwork(160, 100, draw_stamp, is_centered=True)

DESIGN = Design(
    id="postal",
    name="Postal",
    styles=("regional", "modern"),
    composition="postcard",
    intro="envelope",
    typography=Typography(display="young-serif", accent="sacramento", body="jost"),
    palettes=select_palettes("cobalt teal ruby jade clay rose ochre plum"),
    layers=(
        *add_opposite_layers(
            Layer(create_artwork(72, 11, draw_airmail_edge), "top", repeat="x"),
            Layer(create_artwork(11, 72, draw_airmail_side), "left", repeat="y"),
        ),
        *add_landscape_layer(Layer(STAMP, "top-right", "panel", dx=26, dy=-34, is_in_front=True), 1.3),
    ),
    photo_fallback=create_artwork(380, 312, draw_town),
    panel_fill="surface",
    borders=(Border(0, 0.8),),
    divider=create_divider(draw_divider),
    footer=STAMP,
    button_shape="rounded",
)
