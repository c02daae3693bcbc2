"""Applies an edit to pixels: rotation first, then the crop, then the filter."""

import json
from pathlib import Path
from typing import TypedDict

from PIL import Image

# Each filter is three rows, for red, green and blue: [from red, from green, from blue, offset], on sRGB values from
# 0 to 1.
FILTER_MATRICES: dict[str, list[list[float]]] = json.loads(Path(__file__).with_name("filters.json").read_text())


class Crop(TypedDict):
    """Fractions of the rotated image."""

    x: float
    y: float
    width: float
    height: float


class PhotoEdit(TypedDict):
    rotation: int
    crop: Crop
    filter_id: str


NEUTRAL_EDIT: PhotoEdit = {"rotation": 0, "crop": {"x": 0, "y": 0, "width": 1, "height": 1}, "filter_id": "none"}


def apply_edit(image: Image.Image, edit: PhotoEdit) -> Image.Image:
    rotated_image = image.rotate(-edit["rotation"], expand=True)
    return apply_filter(crop_image(rotated_image, edit["crop"]), edit["filter_id"])


def crop_image(image: Image.Image, crop: Crop) -> Image.Image:
    left, right = get_pixel_range(crop["x"], crop["width"], image.width)
    top, bottom = get_pixel_range(crop["y"], crop["height"], image.height)
    return image.crop((left, top, right, bottom))


def get_pixel_range(start_fraction: float, length_fraction: float, pixel_count: int) -> tuple[int, int]:
    length = max(1, round(length_fraction * pixel_count))
    start = min(round(start_fraction * pixel_count), pixel_count - length)
    return start, start + length


def apply_filter(image: Image.Image, filter_id: str) -> Image.Image:
    rows = FILTER_MATRICES[filter_id]
    matrix = tuple(value for red, green, blue, offset in rows for value in (red, green, blue, offset * 255))
    if image.mode == "RGB":
        return image.convert("RGB", matrix)
    filtered_image = image.convert("RGB").convert("RGB", matrix)
    filtered_image.putalpha(image.getchannel("A"))
    return filtered_image
