"""The palettes that designs choose from.

In artwork, `primary` is the main subject, `secondary` its companion, `tertiary` a contrast in small amounts and
`highlight` the warm colour of suns and stamens.
"""

from layouts.artwork.colors import BLACK, WHITE, is_dark_color
from layouts.colors import get_contrast, mix_colors
from layouts.definitions import ColorFamily, Palette

MINIMUM_TEXT_CONTRAST = 4.8


def ensure_contrast(color: str, *backgrounds: str) -> str:
    """Return `color`, moved towards black or white until it is legible as text on all `backgrounds`."""
    extreme = WHITE if is_dark_color(backgrounds[0]) else BLACK
    while min(get_contrast(color, background) for background in backgrounds) < MINIMUM_TEXT_CONTRAST:
        color = mix_colors(color, extreme, 0.04)
    return color


def create_palette(palette_id: str, family: ColorFamily, page_colors: str, artwork_colors: str) -> Palette:
    """Derive the text roles from `page_colors`: background, heading, accent and line.

    `artwork_colors` are primary, secondary, tertiary, highlight, foliage and foliage_light.
    """
    background, heading, accent, line = page_colors.split()
    primary, secondary, tertiary, highlight, foliage, foliage_light = artwork_colors.split()
    is_dark = is_dark_color(background)
    surface = mix_colors(background, WHITE, 0.055 if is_dark else 0.7)
    heading, accent = ensure_contrast(heading, background, surface), ensure_contrast(accent, background, surface)
    text = heading if is_dark else mix_colors(heading, "#24211f", 0.7)
    return Palette(
        id=palette_id, family=family, background=background, surface=surface, text=text,
        muted=ensure_contrast(mix_colors(text, background, 0.25), background, surface), heading=heading, accent=accent,
        button=accent if is_dark else heading, on_button=background if is_dark else WHITE, line=line,
        border=mix_colors(background, text, 0.14), primary=primary, secondary=secondary, tertiary=tertiary,
        highlight=highlight, foliage=foliage, foliage_light=foliage_light,
    )  # fmt: skip


PALETTE_COLORS: list[tuple[str, ColorFamily, str, str]] = [
    # Soft colours on a light background
    ("blush", "pink", "#fdf6f3 #7d3b48 #94652f #cfab78", "#e89fa6 #f5c6a5 #b9566b #e6b657 #587358 #a9bc9c"),
    ("peach", "orange", "#fff8f0 #96492c #6b7045 #d6b079", "#f4ac85 #f7d7b0 #dc7766 #e9b44c #68794d #b7c298"),
    ("lavender", "purple", "#faf7fc #54407a #7b6396 #bfae8f", "#ae96d2 #e4bfdc #7663ab #e8c774 #56705f #a9bdb0"),
    ("sky", "blue", "#f6f9fc #2d4a73 #56708f #bdb190", "#8badde #cfdaee #9b8fcf #e8ca7c #4e7068 #a5bfb4"),
    ("sage", "green", "#f7f7f0 #34483a #7d6a35 #c6b27e", "#a9bfa0 #ecdfc4 #6e8f7b #dcb967 #527062 #abc3b3"),
    ("marsala", "red", "#fbf4ef #6c2233 #90612f #c7a16b", "#a8384f #e8aba4 #6c2c48 #dfae57 #4d6146 #a0ae85"),
    ("terracotta", "orange", "#faf2e8 #8c4124 #7c6238 #cba372", "#cf7650 #e9b791 #9c4a36 #e2a94c #6b7550 #b5b88e"),
    ("champagne", "neutral", "#fbf8f1 #54452f #8a6a32 #c8ab72", "#e6cfa8 #f0e2d0 #b9966a #d8ae5a #76805f #bfc4a4"),
    ("honey", "yellow", "#fffbee #4f4a22 #8f6a0e #d2b25f", "#f5c531 #f9e08e #e58f2c #e9a52a #55743f #a9bf7a"),
    ("coral", "red", "#fff7f3 #ad3d35 #2f6f68 #dfae78", "#f2806f #fbc0a0 #e0527a #f3bc4a #3f7a62 #9cc5a4"),
    ("fuchsia", "pink", "#fffaf5 #93205a #4a6b3f #d3ac74", "#dc3f8c #f28ab5 #a52c86 #f4cf6a #3f6b42 #92b672"),
    ("mauve", "purple", "#f9f4f4 #5f3a50 #84625f #c2a391", "#c295ac #e8cdcc #875577 #dcb982 #66736a #b5bdb0"),
    ("lagoon", "blue", "#fbf9f2 #17565f #8c6630 #cdb382", "#4db0b5 #b5e0d8 #ee9a80 #efc477 #2f7563 #8cc3a5"),
    ("meadow", "green", "#fffcf4 #35513a #a1503d #cdb57f", "#ec8676 #93aede #b58ccb #f2c14e #587a4c #a7bf88"),
    ("sand", "neutral", "#f6efe4 #5b4230 #95562f #bf9d6e", "#cda67c #e8d3b5 #b5704a #dcab60 #82805a #c5bf9a"),
    ("lemon", "yellow", "#fffdf5 #1f4590 #8a6a0c #d9b84e", "#f7d038 #fbe58f #3a66b8 #f0b429 #38693c #8fb56a"),
    ("tangerine", "orange", "#fffaf1 #2f5a3c #ad5116 #dcae62", "#f59a2e #fbcb87 #5f9372 #f2b53a #35633f #90b56f"),
    ("mist", "neutral", "#f5f6f5 #2f3d45 #626f75 #aeb0a6", "#93a8b3 #d5dcdc #5e7686 #dfc795 #48625f #a4b8b3"),
    # One saturated colour on a light background
    ("cobalt", "blue", "#fcfbf6 #1c418f #8c6418 #d9ae55", "#21489c #7fa1dc #d9772f #ecb445 #2f6d62 #8fbba6"),
    ("jade", "green", "#fafaf3 #17573f #8a6420 #d0ac5c", "#1f6a4d #86b99c #cf6a45 #e6b64f #2d6648 #97bd94"),
    ("ruby", "red", "#fdf7f1 #9c2230 #7d5a24 #d4a760", "#b02a38 #e8a09a #2d5f6b #e9b24c #3d6a4e #a0bb93"),
    ("clay", "orange", "#fcf5ea #94431f #3c625e #d3a464", "#b3552c #e6ad83 #35706c #e5ac48 #5c7048 #aeb98a"),
    ("charcoal", "neutral", "#f8f3e8 #221f1d #a03a24 #b9a47c", "#262321 #b5aa98 #c2452b #e3a935 #414a3d #a2a890"),
    ("teal", "blue", "#f8fbf8 #125a66 #9b512f #d3b06b", "#17707e #87c3c4 #e07a55 #eebd59 #2f6f5b #97c4aa"),
    ("plum", "purple", "#fcf8f8 #582a5e #8a6327 #cfab6c", "#683470 #c0a0cc #cf6386 #e7b85c #456b58 #a3bda8"),
    ("rose", "pink", "#fef7f6 #a03a5a #6c6a3c #d8b182", "#c95a7a #f2bac4 #5f8f7d #ecc06c #56795e #aac4a5"),
    ("ochre", "yellow", "#fdf9ed #6d4c10 #345877 #cfa94f", "#c48c1c #ecd08a #35608a #e9b93f #62703c #b4bd80"),
    ("porcelain", "neutral", "#ffffff #1b1b1b #6a6257 #b9ad98", "#2a2a2a #d8d3ca #8d8372 #cdb27c #4c574d #b0b8ad"),
    # Several saturated colours
    ("fiesta", "pink", "#fff6e7 #b81d5b #0d6a65 #e0a845", "#dd2f72 #f0662b #7a4bb0 #f7ab1e #0f857e #6cbf8e"),
    ("marigold", "orange", "#fff7e8 #ad3f10 #7a2853 #dfa63f", "#ee7420 #d23a34 #92306a #f8b823 #3e7a45 #9abd5a"),
    ("caribbean", "blue", "#fcfaf1 #10578f #b93a42 #e3b44e", "#1b7fc4 #f2635f #20b0ad #f9c233 #1c8560 #86c97f"),
    ("sorbet", "pink", "#fffaf6 #a8425e #3b7370 #e2bb86", "#f291a8 #f9b382 #ab9adc #f7d372 #5aa89b #a9d8bd"),
    ("earth", "red", "#f9f0e1 #82291f #2b5860 #c79a55", "#a83428 #d9803a #264f63 #e5b04a #56683d #a7ae78"),
    ("jacaranda", "purple", "#fbf7fb #53308f #a82a6c #d6b06a", "#7a52c0 #dd569d #3f7fd0 #f5bd45 #2c8374 #8fcbb0"),
    # Dark backgrounds
    ("midnight", "dark", "#101b33 #f7eed8 #dcb974 #c9a663", "#7f9fd4 #e9d9bd #b58fb8 #e2bd72 #2f5273 #7197ad"),
    ("emerald", "dark", "#0d2b25 #f8f2e0 #e0bf78 #c9a660", "#ee9c84 #f3dfbf #d46a5c #dfb560 #1d5f4a #5aa57d"),
    ("onyx", "dark", "#171617 #f6efe2 #d9b877 #c2a164", "#d98a92 #f1d9c4 #a83a52 #dcb467 #39503f #7f9878"),
    ("wine", "dark", "#3b1220 #fbeee4 #e8c08a #cfa56b", "#dd7f8b #f4cdb8 #b83c58 #e4b66c #5a5c3e #a0a176"),
    ("petrol", "dark", "#0e333d #f5f1e3 #e8bf88 #cda771", "#ef9f7d #bfe0d8 #55a8a8 #ebc077 #21655f #6fb0a0"),
    ("aubergine", "dark", "#281a38 #f7eef2 #e2bf8c #c8a673", "#b592d6 #f0c8d8 #d46f9f #e6bf78 #3f5a5c #86a39b"),
    ("cocoa", "dark", "#33211a #faf0e0 #e6bb80 #c99d62", "#dd8a56 #f1d2a9 #b85538 #e7b258 #5f623c #a7a672"),
    ("carnival", "dark", "#191630 #fff4e0 #f9bf45 #e3ac48", "#f04a8a #fb7d38 #9a76e6 #fbc02d #14a094 #7bd39c"),
]  # fmt: skip
PALETTES = {row[0]: create_palette(*row) for row in PALETTE_COLORS}


def select_palettes(palette_ids: str) -> tuple[Palette, ...]:
    """`palette_ids` are separated by spaces. The first one is the design's default."""
    return tuple(PALETTES[palette_id] for palette_id in palette_ids.split())
