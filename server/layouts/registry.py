"""Every layout by id. Each module of `layouts.designs` defines one `DESIGN`."""

import pkgutil
from importlib import import_module

from layouts import designs
from layouts.definitions import Design, Layout

__all__ = ["DEFAULT_LAYOUT_ID", "DESIGNS", "LAYOUTS", "Layout"]

DEFAULT_LAYOUT_ID = "oliveira-sage"
# The picker opens with these, which differ from each other in subject and colour.
FEATURED_DESIGN_IDS = [
    "oliveira", "azulejo", "jardim", "trancoso", "essencial", "papel-picado", "buganvilia", "art-deco", "luzes",
    "eucalipto", "limoeiro", "noturno",
]  # fmt: skip


def load_designs() -> dict[str, Design]:
    """Return the featured designs, then the others in the order of their module names."""
    modules = [import_module(f"layouts.designs.{module.name}") for module in pkgutil.iter_modules(designs.__path__)]
    loaded: dict[str, Design] = {module.DESIGN.id: module.DESIGN for module in modules}
    return {design_id: loaded[design_id] for design_id in [*FEATURED_DESIGN_IDS, *loaded]}


DESIGNS = load_designs()
LAYOUTS = {
    layout.id: layout
    for layout in (Layout(design, palette) for design in DESIGNS.values() for palette in design.palettes)
}
