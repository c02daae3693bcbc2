"""Reads catalog/data once for each process. docs/rules/gifts.md describes the file formats."""

import csv
import json
import math
from collections import defaultdict
from functools import cache
from itertools import product, zip_longest
from pathlib import Path
from typing import Any

from django.utils.text import slugify

from catalog.categories import Category
from catalog.definitions import Combination, Idea, StarterList, Variant, VariantKind
from core.models import Locale

DATA_DIRECTORY = Path(__file__).parent / "data"
CATALOG_CATEGORIES = [category for category in Category.values if category != Category.OTHER]


@cache
def load_json(file_name: str) -> dict[str, Any]:
    return dict(json.loads((DATA_DIRECTORY / file_name).read_bytes()))


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file, delimiter="|", quoting=csv.QUOTE_NONE))


@cache
def load_variant_sets() -> dict[str, list[Variant]]:
    """Return the variants by set name. A variant is in the sets of its row, and in the set named after its kind."""
    variant_sets = defaultdict(list)
    for kind in VariantKind.values:
        for row in read_rows(f"variants/{kind}.csv"):
            forms = {locale: row[locale].split("/") for locale in Locale.values}
            variant_id = slugify(row["en"])
            variant = Variant(variant_id, f"{kind}:{variant_id}", kind, float(row["price_factor"]), forms)
            for set_name in [kind, *row["sets"].split()]:
                variant_sets[set_name].append(variant)
    return dict(variant_sets)


@cache
def load_ideas() -> dict[str, Idea]:
    """Return the ideas by id. Categories alternate, so that the first page shows the best of each."""
    ideas_by_category = [
        [parse_idea(row, category) for row in read_rows(f"ideas/{category}.csv")] for category in CATALOG_CATEGORIES
    ]
    return {idea.id: idea for ideas in zip_longest(*ideas_by_category) for idea in ideas if idea}


def parse_idea(row: dict[str, str], category: str) -> Idea:
    names, agreements = {}, {}
    for locale in Locale.values:
        names[locale], _, agreement = row[locale].partition(":")
        agreements[locale] = agreement or "m"
    variant_sets = tuple(row["variant_sets"].split())
    return Idea(slugify(row["en"]), category, row["picture"], float(row["price_usd"]), names, agreements, variant_sets)


@cache
def list_combinations(set_names: tuple[str, ...]) -> list[Combination]:
    """Return each choice of one variant from each set, cheapest first. Ideas with the same sets share the list."""
    variant_sets = load_variant_sets()
    combinations = [
        Combination(
            variants,
            search_keys=tuple(variant.search_key for variant in variants),
            price_factor=math.prod(variant.price_factor for variant in variants),
        )
        for variants in product(*(variant_sets[set_name] for set_name in set_names))
    ]
    return sorted(combinations, key=lambda combination: combination.price_factor)


@cache
def load_starter_lists() -> dict[str, StarterList]:
    ideas = load_ideas()
    return {
        list_id: StarterList(list_id, row["category"], row["picture"], [ideas[idea_id] for idea_id in row["ideas"]])
        for list_id, row in load_json("starter_lists.json").items()
    }
