from typing import Any, get_args

from core.errors import NotFoundError
from core.translations import translate
from layouts.assets import get_thumbnail_path
from layouts.definitions import ColorRole, Design, Layout
from layouts.registry import LAYOUTS
from layouts.scene import has_photo_slot


def get_layout(layout_id: str) -> Layout:
    if layout_id not in LAYOUTS:
        raise NotFoundError("layout_unknown", "layout_id matches no layout.", field="layout_id")
    return LAYOUTS[layout_id]


def get_palette_name(layout: Layout, locale: str) -> str:
    return translate(locale, f"palettes.{layout.palette.id}")


def describe_layout(layout: Layout, locale: str) -> dict[str, Any]:
    return {
        "id": layout.id,
        "design_id": layout.design.id,
        "name": f"{layout.design.name} · {get_palette_name(layout, locale)}",
        "premium": layout.premium,
        "intro_animation": layout.design.intro,
        "palette": {role: layout.palette.get_color(role) for role in get_args(ColorRole)},
        "thumbnail_url": get_thumbnail_path(layout, locale),
    }


def describe_design(design: Design, locale: str) -> dict[str, Any]:
    layouts = [Layout(design, palette) for palette in design.palettes]
    return {
        "id": design.id,
        "name": design.name,
        "premium": design.premium,
        "styles": design.styles,
        "intro_animation": design.intro,
        "shows_cover": has_photo_slot(design),
        "layouts": [
            {
                "id": layout.id,
                "palette_name": get_palette_name(layout, locale),
                "color_family": layout.palette.family,
                "background": layout.palette.background,
                "swatch": layout.palette.button,
                "thumbnail_url": get_thumbnail_path(layout, locale),
            }
            for layout in layouts
        ],
    }
