from dataclasses import dataclass
from itertools import islice
from typing import Any

from catalog.categories import CATEGORY_STYLES, Category
from catalog.definitions import NO_VARIANTS, Combination, Idea
from catalog.loading import list_combinations, load_ideas, load_starter_lists, load_variant_sets
from catalog.pictures import Picture, get_picture
from catalog.prices import convert_price, list_price_steps, suggest_share_count
from catalog.search import CatalogQuery, IdeaMatch, search_ideas
from catalog.titles import build_title, build_variant_label
from core.errors import NotFoundError
from core.translations import translate


@dataclass(frozen=True)
class CatalogItem:
    """An idea with its variants chosen, in one language and currency."""

    idea: Idea
    combination: Combination
    locale: str
    currency_code: str

    @property
    def id(self) -> str:
        return ".".join([self.idea.id, *self.variant_ids])

    @property
    def variant_ids(self) -> list[str]:
        return [variant.id for variant in self.combination.variants]

    @property
    def title(self) -> str:
        return build_title(self.idea, self.combination, self.locale)

    @property
    def picture(self) -> Picture:
        return get_picture(self.idea.picture_id, self.idea.category)

    @property
    def price_usd(self) -> float:
        return self.idea.price_usd * self.combination.price_factor

    @property
    def price_cents(self) -> int:
        return convert_price(self.price_usd, self.currency_code)

    @property
    def shares(self) -> int:
        return suggest_share_count(self.price_usd)

    @property
    def unit_price_cents(self) -> int:
        return self.price_cents // self.shares


class ItemResults:
    """The items that match a query, for a paginator: only the requested slice is built."""

    def __init__(self, query: CatalogQuery) -> None:
        self.query = query
        self.matches = search_ideas(query)

    def __len__(self) -> int:
        return sum(len(match.combinations) for match in self.matches)

    def __getitem__(self, bounds: slice) -> list[CatalogItem]:
        pairs = ((match.idea, combination) for match in self.matches for combination in match.combinations)
        return [
            CatalogItem(idea, combination, self.query.locale, self.query.currency_code)
            for idea, combination in islice(pairs, bounds.start, bounds.stop)
        ]


@dataclass(frozen=True)
class IdeaResult:
    match: IdeaMatch
    query: CatalogQuery

    @property
    def title(self) -> str:
        return build_title(self.match.idea, NO_VARIANTS, self.query.locale)

    @property
    def item_count(self) -> int:
        return len(self.match.combinations)

    @property
    def cheapest_item(self) -> CatalogItem:
        return CatalogItem(self.match.idea, self.match.combinations[0], self.query.locale, self.query.currency_code)


def list_idea_results(*, query: CatalogQuery) -> list[IdeaResult]:
    return [IdeaResult(match, query) for match in search_ideas(query)]


def find_idea(*, catalog_id: str) -> Idea | None:
    """Return the idea of an item's id, or of an idea's own id. An unknown variant gives None."""
    idea_id, *variant_ids = catalog_id.split(".")
    idea = load_ideas().get(idea_id)
    if idea is None or not variant_ids:
        return idea
    known_ids = ([variant.id for variant in entry.variants] for entry in list_combinations(idea.variant_sets))
    return idea if variant_ids in known_ids else None


def describe_idea(*, idea_id: str, locale: str, currency_code: str) -> dict[str, Any]:
    idea = load_ideas().get(idea_id)
    if idea is None:
        raise NotFoundError("idea_not_found", "idea_id matches no idea of the catalogue.")
    variant_sets = [load_variant_sets()[set_name] for set_name in idea.variant_sets]
    return {
        "id": idea.id,
        "title": build_title(idea, NO_VARIANTS, locale),
        "category": idea.category,
        "picture": get_picture(idea.picture_id, idea.category),
        "variant_groups": [
            {
                "kind": variants[0].kind,
                "variants": [{"id": variant.id, "label": build_variant_label(variant, locale)} for variant in variants],
            }
            for variants in variant_sets
        ],
        "items": [CatalogItem(idea, entry, locale, currency_code) for entry in list_combinations(idea.variant_sets)],
    }


def list_starter_items(*, starter_list_id: str, locale: str, currency_code: str) -> list[CatalogItem]:
    """Starter items have no variants, so that they impose no destination or colour."""
    ideas = load_starter_lists()[starter_list_id].ideas
    return [CatalogItem(idea, NO_VARIANTS, locale, currency_code) for idea in ideas]


def list_category_picture_ids(*, category: str) -> list[str]:
    """Return the pictures of `category`, default first. `other` has no ideas, so it offers each category's default."""
    if category == Category.OTHER:
        picture_ids = [style.default_picture_id for style in CATEGORY_STYLES.values()]
    else:
        picture_ids = [idea.picture_id for idea in load_ideas().values() if idea.category == category]
    return list(dict.fromkeys([CATEGORY_STYLES[category].default_picture_id, *picture_ids]))


def list_picture_ids() -> set[str]:
    return {picture_id for category in Category.values for picture_id in list_category_picture_ids(category=category)}


def describe_catalog(*, locale: str, currency_code: str) -> dict[str, Any]:
    ideas = load_ideas().values()
    return {
        "idea_count": len(ideas),
        "item_count": sum(len(list_combinations(idea.variant_sets)) for idea in ideas),
        "price_steps_cents": list_price_steps(currency_code),
        "categories": [
            {
                "id": category,
                "name": translate(locale, f"catalog.categories.{category}"),
                "picture": get_picture("", category),
            }
            for category in Category.values
        ],
        "starter_lists": [
            {
                "id": starter_list.id,
                "name": translate(locale, f"catalog.starter_lists.{starter_list.id}"),
                "picture": get_picture(starter_list.picture_id, starter_list.category),
                "item_count": len(starter_list.ideas),
            }
            for starter_list in load_starter_lists().values()
        ],
    }
