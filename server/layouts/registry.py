from dataclasses import dataclass


@dataclass(frozen=True)
class Layout:
    id: str
    premium: bool


DEFAULT_LAYOUT_ID = "oliveira-sage"
LAYOUTS = {DEFAULT_LAYOUT_ID: Layout(id=DEFAULT_LAYOUT_ID, premium=False)}
