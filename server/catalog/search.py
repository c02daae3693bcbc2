"""Searches ideas and variants apart and joins the results, so that no title is built until it is shown."""

import re
from bisect import bisect_left, bisect_right
from dataclasses import dataclass
from functools import cache

from catalog.definitions import Combination, Idea, VariantKind
from catalog.loading import list_combinations, load_ideas, load_json, load_variant_sets
from catalog.prices import convert_price
from core.text import fold_text
from core.translations import translate

WORD_PATTERN = re.compile(r"\w+")
PLURAL_SUFFIX_PATTERN = re.compile(r"(?<=\w{3})(es|s)$")


@dataclass(frozen=True)
class CatalogQuery:
    locale: str
    currency_code: str
    search: str = ""
    category: str = ""
    min_price_cents: int | None = None
    max_price_cents: int | None = None


@dataclass(frozen=True)
class IdeaMatch:
    idea: Idea
    combinations: list[Combination]


def search_ideas(query: CatalogQuery) -> list[IdeaMatch]:
    """Return the ideas that have matching items. Each search term must start a word of the title or category."""
    terms = parse_terms(query.search, query.locale)
    keys_by_term = {term: find_variant_keys(term, query.locale) for term in terms}

    @cache
    def filter_by_terms(set_names: tuple[str, ...], variant_terms: frozenset[str]) -> list[Combination]:
        combinations = list_combinations(set_names)
        for keys in sorted((keys_by_term[term] for term in variant_terms), key=len):
            if not keys:
                return []
            combinations = [entry for entry in combinations if not keys.isdisjoint(entry.search_keys)]
        return combinations

    matches = []
    name_index = build_name_index(query.locale)
    for idea in load_ideas().values():
        if query.category and idea.category != query.category:
            continue
        idea_text = name_index[idea.id] + get_category_text(idea.category, query.locale)
        variant_terms = frozenset(term for term in terms if term not in idea_text)
        if combinations := filter_by_price(idea, filter_by_terms(idea.variant_sets, variant_terms), query):
            matches.append(IdeaMatch(idea, combinations))
    return sorted(matches, key=lambda match: rank_name(name_index[match.idea.id], terms))


def parse_terms(search: str, locale: str) -> list[str]:
    """Return word prefixes in the format of `build_index_text`, without plural endings and regional synonyms."""
    synonyms = load_json("synonyms.json")[locale]
    terms = []
    for word in WORD_PATTERN.findall(fold_text(search)):
        synonym = synonyms.get(word) or synonyms.get(word.removesuffix("s"))
        terms.append(f" {PLURAL_SUFFIX_PATTERN.sub('', synonym or word)}")
    return terms


def rank_name(name_text: str, terms: list[str]) -> tuple[int, bool]:
    """Sort key: names that hold more of `terms` come first, then names that start with one."""
    return sum(term not in name_text for term in terms), not name_text.startswith(tuple(terms))


def filter_by_price(idea: Idea, combinations: list[Combination], query: CatalogQuery) -> list[Combination]:
    """`combinations` must be in ascending price."""

    def get_price(combination: Combination) -> int:
        return convert_price(idea.price_usd * combination.price_factor, query.currency_code)

    if query.min_price_cents is not None:
        combinations = combinations[bisect_left(combinations, query.min_price_cents, key=get_price) :]
    if query.max_price_cents is not None:
        combinations = combinations[: bisect_right(combinations, query.max_price_cents, key=get_price)]
    return combinations


def find_variant_keys(term: str, locale: str) -> set[str]:
    return {key for key, text in build_variant_index(locale).items() if term in text}


def build_index_text(text: str) -> str:
    """Return the folded words of `text`, each after a space, so that a substring test finds a word prefix."""
    return "".join(f" {word}" for word in WORD_PATTERN.findall(fold_text(text)))


@cache
def build_name_index(locale: str) -> dict[str, str]:
    return {idea.id: build_index_text(idea.names[locale]) for idea in load_ideas().values()}


@cache
def build_variant_index(locale: str) -> dict[str, str]:
    variants = [variant for kind in VariantKind.values for variant in load_variant_sets()[kind]]
    return {variant.search_key: build_index_text(" ".join(variant.forms[locale])) for variant in variants}


@cache
def get_category_text(category: str, locale: str) -> str:
    return build_index_text(translate(locale, f"catalog.categories.{category}"))
