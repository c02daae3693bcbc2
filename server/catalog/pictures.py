"""Gift pictures: transparent WebP files that clients draw on the tint of a category."""

from dataclasses import dataclass
from functools import cache

from django.templatetags.static import static

from catalog.categories import CATEGORY_STYLES


@dataclass(frozen=True)
class Picture:
    id: str
    url: str
    tint: str


@cache
def get_picture(picture_id: str, category: str) -> Picture:
    """Return the picture `picture_id`, or the default of `category` when `picture_id` is empty."""
    style = CATEGORY_STYLES[category]
    picture_id = picture_id or style.default_picture_id
    return Picture(id=picture_id, url=static(f"catalog/pictures/{picture_id}.webp"), tint=style.tint)
