"""Every layout by id. Each module of `layouts.designs` defines one `DESIGN`."""

import pkgutil
from importlib import import_module

from layouts import designs
from layouts.definitions import Design, Layout

__all__ = ["DEFAULT_LAYOUT_ID", "DESIGNS", "LAYOUTS", "Layout"]

DEFAULT_DESIGN_ID = "oliveira"
DEFAULT_LAYOUT_ID = "oliveira-sage"


def load_designs() -> dict[str, Design]:
    """Return the default design, then the other free ones, then the premium ones by id."""
    modules = [import_module(f"layouts.designs.{module.name}") for module in pkgutil.iter_modules(designs.__path__)]
    loaded: list[Design] = [module.DESIGN for module in modules]
    loaded.sort(key=lambda design: (design.id != DEFAULT_DESIGN_ID, design.premium, design.id))
    return {design.id: design for design in loaded}


DESIGNS = load_designs()
LAYOUTS = {
    layout.id: layout
    for layout in (Layout(design, palette) for design in DESIGNS.values() for palette in design.palettes)
}
