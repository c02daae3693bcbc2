"""Where each composition puts its panel, its photo and its text, in both orientations."""

from dataclasses import dataclass
from typing import Literal

from layouts.definitions import CompositionId, Orientation
from layouts.geometry import CANVAS, Box, Length, create_box, create_canvas_part

TextPart = Literal["monogram", "eyebrow", "names", "message", "details", "action"]
Alignment = Literal["center", "left"]
ALL_PARTS: tuple[TextPart, ...] = ("eyebrow", "names", "message", "details", "action")
LOWER_PARTS: tuple[TextPart, ...] = ("message", "details", "action")


@dataclass(frozen=True)
class TextArea:
    """`box` has a fixed size in units, so the text that fits it is the same on every canvas."""

    box: Box
    parts: tuple[TextPart, ...] = ALL_PARTS
    alignment: Alignment = "center"
    max_name_size: float = 68


@dataclass(frozen=True)
class Arrangement:
    """The first of `text_areas` holds the names, and is the layer target "text".

    A real cover photo takes the box `cover` instead of `photo`, where the panel would otherwise hide the couple.
    """

    panel: Box
    text_areas: tuple[TextArea, ...]
    photo: Box | None = None
    cover: Box | None = None


def create_arrangement(
    panel: Box, *text_areas: TextArea, photo: Box | None = None, cover: Box | None = None
) -> Arrangement:
    return Arrangement(panel, text_areas, photo, cover)


RIGHT_TEXT = TextArea(create_box(400, 400, dx=215), max_name_size=76)
LOWER_TEXT = TextArea(create_box(310, 264, dy=158), max_name_size=52)

COMPOSITIONS: dict[CompositionId, dict[Orientation, Arrangement]] = {
    "frame": {
        "portrait": create_arrangement(CANVAS.inset(22), TextArea(create_box(290, 370))),
        "landscape": create_arrangement(CANVAS.inset(22), TextArea(create_box(580, 330), max_name_size=104)),
    },
    "arch": {
        "portrait": create_arrangement(create_box(304, 520, radii=(152, 0)), TextArea(create_box(252, 366, dy=48))),
        "landscape": create_arrangement(
            create_box(540, 470, radii=(270, 0)), TextArea(create_box(440, 300, dy=58), max_name_size=84)
        ),
    },
    "card": {
        "portrait": create_arrangement(create_box(304, 456), TextArea(create_box(252, 390))),
        "landscape": create_arrangement(create_box(640, 390), TextArea(create_box(560, 320), max_name_size=96)),
    },
    "wreath": {
        "portrait": create_arrangement(
            create_box(320, 320, dy=-76, radii=(160, 160)),
            TextArea(create_box(196, 180, dy=-76), ("names",), max_name_size=60),
            TextArea(create_box(310, 176, dy=206), ("eyebrow", *LOWER_PARTS)),
        ),
        "landscape": create_arrangement(
            create_box(400, 400, dx=-170, radii=(200, 200)),
            TextArea(create_box(240, 224, dx=-170), ("names",), max_name_size=84),
            TextArea(create_box(330, 300, dx=270), ("eyebrow", *LOWER_PARTS)),
        ),
    },
    "editorial": {
        "portrait": create_arrangement(
            CANVAS.inset(18), TextArea(create_box(306, 420, dy=20), alignment="left", max_name_size=84)
        ),
        "landscape": create_arrangement(
            CANVAS.inset(18), TextArea(create_box(540, 420, dx=-130), alignment="left", max_name_size=112)
        ),
    },
    "monogram": {
        "portrait": create_arrangement(
            create_box(190, 190, dy=-140, radii=(95, 95)),
            TextArea(create_box(300, 270, dy=130), max_name_size=46),
            TextArea(create_box(112, 90, dy=-140), ("monogram",)),
        ),
        "landscape": create_arrangement(
            create_box(250, 250, dx=-235, radii=(125, 125)),
            TextArea(create_box(440, 380, dx=175), max_name_size=72),
            TextArea(create_box(150, 120, dx=-235), ("monogram",)),
        ),
    },
    "full_photo": {
        "portrait": create_arrangement(
            create_box(342, 290, center=(0.5, 1), dy=-169),
            TextArea(create_box(298, 254, center=(0.5, 1), dy=-169), max_name_size=50),
            photo=CANVAS,
            cover=Box(Length(), Length(), Length(1), Length(1, -250)),
        ),
        "landscape": create_arrangement(
            create_box(410, 420, center=(0, 0.5), dx=255),
            TextArea(create_box(350, 360, center=(0, 0.5), dx=255), max_name_size=72),
            photo=CANVAS,
        ),
    },
    "split_photo": {
        "portrait": create_arrangement(
            Box(Length(), Length(1, -320), Length(1), Length(units=320)),
            TextArea(create_box(320, 264, center=(0.5, 1), dy=-152), max_name_size=54),
            photo=Box(Length(), Length(), Length(1), Length(1, -320)),
        ),
        "landscape": create_arrangement(
            create_canvas_part(0.5, 0, 0.5, 1),
            TextArea(create_box(380, 400, center=(0.75, 0.5)), max_name_size=76),
            photo=create_canvas_part(0, 0, 0.5, 1),
        ),
    },
    "arch_photo": {
        "portrait": create_arrangement(
            CANVAS.inset(16), LOWER_TEXT, photo=create_box(240, 290, dy=-134, radii=(120, 0))
        ),
        "landscape": create_arrangement(
            CANVAS.inset(16), RIGHT_TEXT, photo=create_box(340, 430, dx=-220, radii=(170, 0))
        ),
    },
    "cameo": {
        "portrait": create_arrangement(
            CANVAS.inset(16), LOWER_TEXT, photo=create_box(240, 240, dy=-136, radii=(120, 120))
        ),
        "landscape": create_arrangement(
            CANVAS.inset(16), RIGHT_TEXT, photo=create_box(350, 350, dx=-220, radii=(175, 175))
        ),
    },
    "postcard": {
        "portrait": create_arrangement(
            create_box(300, 250, dy=-136, rotation=-3), LOWER_TEXT, photo=create_box(276, 226, dy=-136, rotation=-3)
        ),
        "landscape": create_arrangement(
            create_box(410, 342, dx=-220, rotation=-3), RIGHT_TEXT, photo=create_box(380, 312, dx=-220, rotation=-3)
        ),
    },
    "gallery": {
        "portrait": create_arrangement(
            CANVAS.inset(14),
            TextArea(create_box(310, 132, dy=-214), ("eyebrow", "names"), max_name_size=54),
            TextArea(create_box(310, 150, dy=212), LOWER_PARTS),
            photo=create_box(310, 256, dy=-6),
        ),
        "landscape": create_arrangement(
            CANVAS.inset(14),
            TextArea(create_box(400, 400, dx=-225), max_name_size=76),
            photo=create_box(400, 430, dx=215),
        ),
    },
}
