from pathlib import Path

import pytest
from django.contrib.staticfiles import finders

from catalog.definitions import VariantKind
from catalog.loading import CATALOG_CATEGORIES, load_ideas, load_variant_sets, read_rows
from catalog.search import CatalogQuery
from catalog.selectors import ItemResults, list_picture_ids
from catalog.titles import AGREEMENTS
from core.models import Locale
from gifts.models import MAX_TITLE_LENGTH, GiftItem
from sites.countries import CURRENCY_EXPONENTS


def list_all_items(locale="pt-BR", currency_code="BRL"):
    return ItemResults(CatalogQuery(locale, currency_code))[:]


def test_there_are_at_least_500_ideas():
    assert len(load_ideas()) >= 500


def test_no_two_idea_rows_share_an_id():
    assert len(load_ideas()) == sum(len(read_rows(f"ideas/{category}.csv")) for category in CATALOG_CATEGORIES)


def test_item_ids_are_unique():
    ids = [item.id for item in list_all_items()]

    assert len(set(ids)) == len(ids)


def test_item_ids_fit_a_gift_item():
    assert max(len(item.id) for item in list_all_items()) <= GiftItem._meta.get_field("catalog_id").max_length


@pytest.mark.parametrize("locale", Locale.values)
def test_titles_are_unique(locale):
    titles = [item.title for item in list_all_items(locale)]

    assert len(set(titles)) == len(titles)


@pytest.mark.parametrize("locale", Locale.values)
def test_titles_fit_a_gift_item(locale):
    assert max(len(item.title) for item in list_all_items(locale)) <= MAX_TITLE_LENGTH


def test_each_idea_has_a_known_agreement():
    assert {code for idea in load_ideas().values() for code in idea.agreements.values()} <= set(AGREEMENTS)


def test_a_variant_set_holds_one_kind():
    assert [name for name, variants in load_variant_sets().items() if len({entry.kind for entry in variants}) > 1] == []


def test_each_idea_lists_its_variant_sets_in_title_order():
    for idea in load_ideas().values():
        kinds = [load_variant_sets()[set_name][0].kind for set_name in idea.variant_sets]

        assert kinds == sorted(set(kinds), key=VariantKind.values.index), idea.id


def test_the_picture_files_are_those_that_the_catalogue_names():
    file_stems = {path.stem for path in Path(finders.find("catalog/pictures")).glob("*.webp")}

    assert file_stems == list_picture_ids()


@pytest.mark.parametrize(("currency_code", "exponent"), CURRENCY_EXPONENTS.items())
def test_each_price_splits_into_shares_of_a_whole_amount(currency_code, exponent):
    items_by_price = {item.price_usd: item for item in list_all_items(currency_code=currency_code)}

    for item in items_by_price.values():
        assert item.unit_price_cents > 0
        assert item.unit_price_cents % 10**exponent == 0
        assert item.unit_price_cents * item.shares == item.price_cents
