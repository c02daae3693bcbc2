import pytest
from hypothesis import given
from hypothesis import strategies as st

from catalog.loading import list_combinations, load_ideas, load_variant_sets
from catalog.search import CatalogQuery
from catalog.selectors import ItemResults
from core.models import Locale
from core.tests.clients import ApiClient

pytestmark = pytest.mark.django_db
ALL_ITEMS = ItemResults(CatalogQuery("pt-BR", "BRL"))[:]


def get_json(route, **query):
    return ApiClient().get(f"/api/{route}", query).json()


def get_item(catalog_id, **query):
    items = get_json(f"catalog-ideas/{catalog_id.split('.')[0]}", **query)["items"]
    return next(item for item in items if item["id"] == catalog_id)


def list_titles(route, **query):
    return [result["title"] for result in get_json(route, **query)["results"]]


def test_the_catalogue_has_over_50000_items():
    assert get_json("catalog-items")["count"] == get_json("catalog")["item_count"] > 50_000


def test_a_page_continues_where_the_previous_one_ended():
    titles = list_titles("catalog-items", page_size=1000)

    assert list_titles("catalog-items", page_size=500, page=2) == titles[500:]


def test_search_ignores_accents_and_case():
    assert list_titles("catalog-ideas", search="CACAROLA") == ["Caçarola"]


def test_search_finds_a_singular_name_from_its_plural():
    assert "Frigideira" in list_titles("catalog-ideas", search="frigideiras")


def test_search_understands_a_regional_synonym():
    assert list_titles("catalog-ideas", search="heladera", locale="es") == ["Refrigerador"]


def test_search_matches_the_name_and_a_variant_together():
    assert list_titles("catalog-items", search="gondola veneza") == ["Passeio de gôndola em Veneza"]


def test_a_name_that_starts_with_the_search_comes_first():
    assert list_titles("catalog-ideas", search="sofa")[0] == "Sofá"


def test_an_idea_offers_its_cheapest_item_that_matches_the_search():
    (idea,) = get_json("catalog-ideas", search="suite paris")["results"]

    assert (idea["item_count"], idea["cheapest_item"]["title"]) == (5, "Suíte de lua de mel em Paris, 1 noite")


def test_search_survives_a_second_load_of_the_data():
    """Simultaneous first requests each load the data, so the caches may hold objects of different loads."""
    get_json("catalog-items", search="gondola")
    load_ideas.cache_clear()
    load_variant_sets.cache_clear()
    list_combinations.cache_clear()

    assert list_titles("catalog-items", search="gondola veneza") == ["Passeio de gôndola em Veneza"]


def test_a_desert_has_no_boat_trip():
    assert get_json("catalog-items", search="barco atacama")["count"] == 0


def test_the_category_filter_keeps_one_category():
    results = get_json("catalog-items", category="pets", page_size=5000)["results"]

    assert {item["category"] for item in results} == {"pets"}


def test_the_price_filter_includes_both_bounds():
    expected_count = sum(10_000 <= item.price_cents <= 25_000 for item in ALL_ITEMS)

    assert get_json("catalog-items", min_price_cents=10_000, max_price_cents=25_000)["count"] == expected_count


@pytest.mark.parametrize(
    "query", [{"category": "boats"}, {"currency_code": "EUR"}, {"min_price_cents": -1}, {"search": "a" * 121}]
)
def test_an_invalid_filter_is_refused_by_name(query):
    assert get_json("catalog-items", **query)["field_errors"].keys() == query.keys()


@pytest.mark.parametrize(
    ("catalog_id", "locale", "expected_title"),
    [
        ("frying-pan.ceramic.red.24-cm", "pt-BR", "Frigideira de cerâmica vermelha, 24 cm"),
        ("dinner-plates.porcelain.white.set-of-6", "pt-BR", "Pratos rasos de porcelana brancos, 6 unidades"),
        ("bath-towels.cotton.gray.set-of-2", "es", "Toallas de baño de algodón grises, 2 unidades"),
        ("fridge.black.400-liters", "es", "Refrigerador negro, 400 litros"),
        ("sofa.linen.navy.3-seats", "en", "Navy linen sofa, 3 seats"),
    ],
)
def test_a_title_follows_the_grammar_of_its_language(catalog_id, locale, expected_title):
    assert get_item(catalog_id, locale=locale)["title"] == expected_title


@pytest.mark.parametrize(("currency_code", "expected_cents"), [("USD", 4000), ("BRL", 22_000), ("CLP", 38_000)])
def test_a_price_is_rounded_in_the_minor_unit_of_its_currency(currency_code, expected_cents):
    assert get_item("knife-set.3-pieces", currency_code=currency_code)["price_cents"] == expected_cents


def test_a_variant_label_has_no_preposition():
    destinations = get_json("catalog-ideas/hotel-stay")["variant_groups"][0]["variants"]

    assert {"id": "in-rio-de-janeiro", "label": "Rio de Janeiro"} in destinations


def test_an_unknown_idea_is_not_found():
    assert get_json("catalog-ideas/time-machine")["code"] == "idea_not_found"


def test_the_pictures_of_a_category_start_with_its_default():
    assert get_json("catalog-pictures", category="pets")["results"][0]["id"] == "paw-prints"


@given(st.integers(0, len(ALL_ITEMS) - 1), st.sampled_from(Locale.values))
def test_an_item_is_found_by_its_own_title(index, locale):
    (item,) = ItemResults(CatalogQuery(locale, "BRL"))[index : index + 1]

    results = ItemResults(CatalogQuery(locale, "BRL", search=item.title))[:]

    assert item.id in [result.id for result in results]
