"""An idea is a kind of gift. An item is an idea with one variant from each of its variant sets."""

from dataclasses import dataclass

from django.db import models


class VariantKind(models.TextChoices):
    """Each value names a file in data/variants. Titles list their variants in this order."""

    MATERIAL = "material"
    COLOR = "color"
    STYLE = "style"
    DESTINATION = "destination"
    SIZE = "size"
    DURATION = "duration"
    OPTION = "option"


@dataclass(frozen=True, slots=True)
class Variant:
    id: str
    # Unlike `id`, it differs between kinds: copper is both a material and a colour.
    search_key: str
    kind: str
    price_factor: float
    # By locale: one invariable phrase, or the four forms in the order of titles.AGREEMENTS.
    forms: dict[str, list[str]]


@dataclass(frozen=True, slots=True)
class Combination:
    variants: tuple[Variant, ...]
    search_keys: tuple[str, ...]
    price_factor: float


NO_VARIANTS = Combination(variants=(), search_keys=(), price_factor=1)


@dataclass(frozen=True, slots=True)
class Idea:
    id: str
    category: str
    picture_id: str
    price_usd: float
    # By locale: the name, and the gender and number that a colour takes after it.
    names: dict[str, str]
    agreements: dict[str, str]
    variant_sets: tuple[str, ...]


@dataclass(frozen=True)
class StarterList:
    id: str
    category: str
    picture_id: str
    ideas: list[Idea]
