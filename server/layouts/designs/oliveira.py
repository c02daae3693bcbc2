from layouts.definitions import Artwork, Border, Design, Palette, Typography

SAGE = Palette(
    "sage", "green", background="#f8f6ee", surface="#fffefa", ink="#2b3526", muted="#59634f", heading="#2b3a27",
    accent="#7d6126", button="#414f36", on_button="#ffffff", line="#cdb682", primary="#3f3550", secondary="#8d9a52",
    tertiary="#6b6046", highlight="#fffdf4", foliage="#586b49", foliage_light="#a9b896",
)  # fmt: skip
RULE = Artwork(200, 32, lambda palette: f'<path d="M20 16H180" stroke="{palette.line}"/>')

DESIGN = Design(
    id="oliveira",
    name="Oliveira",
    styles=("botanical", "classic"),
    composition="frame",
    intro="branches",
    typography=Typography(display="cormorant", accent="pinyon"),
    palettes=(SAGE,),
    layers=(),
    divider=RULE,
    footer=RULE,
    borders=(Border(),),
    premium=False,
)
