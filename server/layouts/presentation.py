"""A layout as the app draws it: the theme of its pages and one scene."""

from dataclasses import dataclass

from layouts.assets import get_artwork_path, get_font_path
from layouts.content import HeroContent
from layouts.definitions import Artwork, Layout, Orientation
from layouts.geometry import MINIMUM_CANVAS_SIZES
from layouts.intros.catalog import add_intro, get_intro_duration
from layouts.nodes import Node
from layouts.scene import build_scene, has_photo_slot
from layouts.theme import Theme, build_theme
from layouts.typefaces import list_layout_typefaces


@dataclass(frozen=True)
class FontFile:
    id: str
    family: str
    url: str


@dataclass(frozen=True)
class Ornament:
    url: str
    width: float
    height: float
    is_repeated: bool


@dataclass(frozen=True)
class Scene:
    min_width: int
    min_height: int
    intro_duration: int
    nodes: list[Node]
    artwork_urls: dict[str, str]


@dataclass(frozen=True)
class Presentation:
    layout_id: str
    shows_cover: bool
    theme: Theme
    fonts: dict[str, FontFile]
    divider: Ornament
    footer: Ornament
    scene: Scene


def build_presentation(layout: Layout, content: HeroContent, *, has_cover: bool = False) -> Presentation:
    """Return the phone hero with its intro."""
    nodes = add_intro(layout, "portrait", build_scene(layout, "portrait", content, has_cover=has_cover))
    return present_nodes(layout, "portrait", nodes)


def present_nodes(layout: Layout, orientation: Orientation, nodes: list[Node]) -> Presentation:
    def describe_ornament(name: str, artwork: Artwork, is_repeated: bool) -> Ornament:
        return Ornament(get_artwork_path(layout, name, "webp"), artwork.width, artwork.height, is_repeated)

    artwork_urls = {
        node.artwork_name: get_artwork_path(layout, node.artwork_name, "webp") for node in nodes if node.artwork_name
    }
    return Presentation(
        layout_id=layout.id,
        shows_cover=has_photo_slot(layout.design),
        theme=build_theme(layout),
        fonts={
            role: FontFile(typeface.id, typeface.family, get_font_path(typeface, "ttf"))
            for role, typeface in list_layout_typefaces(layout).items()
        },
        divider=describe_ornament("divider", layout.design.divider, False),
        footer=describe_ornament("footer", layout.design.footer, layout.design.is_footer_repeated),
        scene=Scene(*MINIMUM_CANVAS_SIZES[orientation], get_intro_duration(nodes), nodes, artwork_urls),
    )
