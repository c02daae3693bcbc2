"""Gift pictures: transparent WebP files that clients draw on the tint of a category."""

from dataclasses import dataclass
from functools import cache

from django.contrib.staticfiles import finders
from django.templatetags.static import static

from catalog.categories import CATEGORY_STYLES


@dataclass(frozen=True)
class Picture:
    id: str
    url: str
    tint: str


@cache
def get_picture(picture_id: str, category: str) -> Picture:
    """Return the picture `picture_id`, or the default of `category` when `picture_id` is empty or has no file.

    A gift item keeps its `picture_id` when a release removes that picture from the catalogue.
    """
    style = CATEGORY_STYLES[category]
    if not finders.find(get_static_name(picture_id)):
        picture_id = style.default_picture_id
    return Picture(id=picture_id, url=static(get_static_name(picture_id)), tint=style.tint)


def get_static_name(picture_id: str) -> str:
    return f"catalog/pictures/{picture_id}.webp"
