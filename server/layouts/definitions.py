"""The types that describe a layout: a design in one of its palettes.

Sizes are in units. The canvas is at least 390 x 640 units in portrait and 960 x 540 in landscape, and is larger
along one axis, so artwork is anchored to an edge, a corner or a part of the composition.
"""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal

Orientation = Literal["portrait", "landscape"]
Anchor = Literal["top-left", "top", "top-right", "left", "center", "right", "bottom-left", "bottom", "bottom-right"]
LayerTarget = Literal["canvas", "panel", "photo", "text"]
Repeat = Literal["none", "x", "y", "both"]
ColorRole = Literal[
    "background", "surface", "text", "muted", "heading", "accent", "button", "on_button", "line",
    "primary", "secondary", "tertiary", "highlight", "foliage", "foliage_light",
]  # fmt: skip
ColorFamily = Literal["green", "blue", "pink", "red", "orange", "yellow", "purple", "neutral", "dark"]
DesignStyle = Literal["botanical", "floral", "regional", "tropical", "classic", "modern", "rustic"]
ButtonShape = Literal["pill", "rounded", "square"]
CompositionId = Literal[
    "frame", "arch", "card", "wreath", "editorial", "monogram",
    "full_photo", "split_photo", "arch_photo", "cameo", "postcard", "gallery",
]  # fmt: skip
IntroId = Literal[
    "branches", "envelope", "petals", "gates", "curtain", "tiles", "banners", "handwriting", "sunrise",
    "constellation", "bloom", "tide",
]  # fmt: skip


@dataclass(frozen=True)
class PageColors:
    """The #rrggbb colours of text, controls and surfaces.

    `text`, `muted`, `heading`, `accent` and `button` reach a contrast of 4.5 on both `background` and `surface`,
    and `on_button` on `button`. `line` and `border` are decoration only.
    """

    background: str
    surface: str
    text: str
    muted: str
    heading: str
    accent: str
    button: str
    on_button: str
    line: str
    border: str


@dataclass(frozen=True)
class Palette(PageColors):
    """The page colours and the colours of artwork. The name is the text `palettes.<id>`."""

    id: str
    family: ColorFamily
    primary: str
    secondary: str
    tertiary: str
    highlight: str
    foliage: str
    foliage_light: str

    def get_color(self, role: ColorRole) -> str:
        return str(getattr(self, role))


@dataclass(frozen=True)
class Artwork:
    """A drawing. `draw` returns the SVG elements of the box 0 0 `width` `height`, the same for each call."""

    width: float
    height: float
    draw: Callable[[Palette], str]


@dataclass(frozen=True)
class Layer:
    """An artwork whose `pivot` point (by default `anchor`) lies on the `anchor` point of `target`, plus dx and dy.

    `repeat` tiles the artwork across the target along those axes. Flips, then `rotation` in degrees, apply about
    the layer's centre. The paint order is: layers, panel, photo, borders, `is_in_front` layers, text.
    """

    artwork: Artwork
    anchor: Anchor = "center"
    target: LayerTarget = "canvas"
    pivot: Anchor | None = None
    dx: float = 0
    dy: float = 0
    scale: float = 1
    rotation: float = 0
    flip_x: bool = False
    flip_y: bool = False
    repeat: Repeat = "none"
    is_in_front: bool = False
    only: Orientation | None = None


@dataclass(frozen=True)
class Border:
    """A line that follows the shape of the panel or the photo, `inset` units inside it (outside if negative)."""

    inset: float = 0
    width: float = 1
    color: ColorRole = "line"
    target: Literal["panel", "photo"] = "panel"


@dataclass(frozen=True)
class Typography:
    """Font ids of `layouts.typefaces`. `display` sets names and headings, and `accent` the word between the names."""

    display: str
    accent: str
    body: Literal["jakarta", "lora", "jost"] = "jakarta"
    is_uppercase: bool = False
    letter_spacing: float = 0
    uses_ampersand: bool = False


@dataclass(frozen=True)
class Design:
    """`divider` (about 200 x 32) follows each heading of the site, and `footer` (about 390 x 120) ends each page.

    `photo_fallback` covers the photo slot, cropped about its centre, while the site has no cover photo.
    """

    id: str
    name: str
    styles: tuple[DesignStyle, ...]
    composition: CompositionId
    intro: IntroId
    typography: Typography
    palettes: tuple[Palette, ...]
    layers: tuple[Layer, ...]
    divider: Artwork
    footer: Artwork
    is_footer_repeated: bool = False
    photo_fallback: Artwork | None = None
    panel_fill: Literal["background", "surface"] | None = None
    borders: tuple[Border, ...] = ()
    button_shape: ButtonShape = "pill"
    premium: bool = True


@dataclass(frozen=True)
class Layout:
    design: Design
    palette: Palette

    @property
    def id(self) -> str:
        return f"{self.design.id}-{self.palette.id}"

    @property
    def premium(self) -> bool:
        return self.design.premium
