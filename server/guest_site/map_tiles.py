"""Chooses the Web Mercator tiles that show a pin, so that a map needs no script."""

import math
from dataclasses import dataclass

ZOOM = 16
TILE_SIZE = 256
# The largest map on the page, in CSS pixels. home.css has the same limits.
MAP_WIDTH = 512
MAP_HEIGHT = 192
MAX_LATITUDE = 85


@dataclass(frozen=True)
class TileGrid:
    """`rows` holds tile URLs. The pin is `pin_x`, `pin_y` pixels from the grid's top left corner."""

    rows: list[list[str]]
    pin_x: int
    pin_y: int


def build_tile_grid(lat: float, lng: float, path_template: str) -> TileGrid:
    """`path_template` has the placeholders {z}, {x} and {y}."""
    tile_count = 2**ZOOM
    latitude = math.radians(max(-MAX_LATITUDE, min(MAX_LATITUDE, lat)))
    pixel_x = round((lng + 180) / 360 * tile_count * TILE_SIZE)
    pixel_y = round((1 - math.asinh(math.tan(latitude)) / math.pi) / 2 * tile_count * TILE_SIZE)

    columns = list_tile_indexes(pixel_x, MAP_WIDTH)
    rows = list_tile_indexes(pixel_y, MAP_HEIGHT)
    return TileGrid(
        rows=[[path_template.format(z=ZOOM, x=x % tile_count, y=y) for x in columns] for y in rows],
        pin_x=pixel_x - columns[0] * TILE_SIZE,
        pin_y=pixel_y - rows[0] * TILE_SIZE,
    )


def list_tile_indexes(center: int, length: int) -> range:
    return range((center - length // 2) // TILE_SIZE, (center + length // 2 - 1) // TILE_SIZE + 1)
