from functools import partial

import pytest

from accounts.tests.factories import UserFactory
from audit.models import AuditEntry
from catalog.loading import load_starter_lists
from core.models import update_instance
from core.tests.clients import create_user_client
from core.tests.concurrency import run_concurrently
from gifts.models import GiftItem
from gifts.services import MAX_ITEM_COUNT
from gifts.tests.factories import GiftItemFactory
from payments.tests.helpers import give_gift, start_payment
from uploads.tests.factories import MediaFileFactory


def get_list_url(site):
    return f"/api/sites/{site.id}/gift-items"


def get_item_url(item):
    return f"{get_list_url(item.site)}/{item.id}"


def create_item(client, site, headers=None, **fields):
    return client.post(get_list_url(site), {"title": "Jantar", "unit_price_cents": 8990, **fields}, headers=headers)


def add_starter_list(client, site, starter_list_id="honeymoon"):
    return client.post(f"{get_list_url(site)}/starter-list", {"starter_list_id": starter_list_id})


def list_items(client, site):
    return client.get(get_list_url(site)).json()["results"]


@pytest.fixture
def assisting_client(site):
    update_instance(site, {"assist_granted": True})
    return create_user_client(UserFactory(staff=True))


def test_a_title_and_a_price_make_an_item_of_one_share(site, owner_client):
    item = create_item(owner_client, site).json()

    assert (item["unit_price_cents"], item["shares"], item["shares_taken"], item["photo_url"]) == (8990, 1, 0, None)


def test_an_item_without_a_picture_has_that_of_its_category(site, owner_client):
    picture = create_item(owner_client, site, category="pets").json()["picture"]

    assert picture["url"] == "/static/catalog/pictures/paw-prints.webp"


def test_an_item_whose_picture_was_removed_has_that_of_its_category(site, owner_client):
    GiftItemFactory(site=site, category="pets", picture_id="removed-picture")

    (item,) = owner_client.get(get_list_url(site)).json()["results"]

    assert item["picture"]["url"] == "/static/catalog/pictures/paw-prints.webp"


def test_a_catalogue_item_brings_its_category_and_picture(site, owner_client):
    item = create_item(owner_client, site, catalog_id="sofa.linen.navy.3-seats").json()

    assert (item["title"], item["category"], item["picture"]["id"]) == ("Jantar", "furniture", "couch-and-lamp")


@pytest.mark.parametrize(
    "fields",
    [
        {"shares": 0},
        {"shares": 101},
        {"unit_price_cents": 0},
        {"unit_price_cents": 89.9},
        {"unit_price_cents": 10**11 + 1},
        {"title": " "},
        {"catalog_id": "sofa.concrete"},
        {"picture_id": "missing"},
    ],
)
def test_an_invalid_field_is_refused_by_name(site, owner_client, fields):
    assert create_item(owner_client, site, **fields).json()["field_errors"].keys() == fields.keys()


def test_a_client_cannot_set_the_amounts_that_payments_maintain(site, owner_client):
    item = create_item(owner_client, site, shares_taken=1, received_cents=500).json()

    assert (item["shares_taken"], item["received_cents"]) == (0, 0)


def test_a_repeated_idempotency_key_adds_one_item(site, owner_client):
    for _ in range(2):
        create_item(owner_client, site, headers={"Idempotency-Key": "first-gift"})

    assert site.gift_items.count() == 1


def test_a_photo_of_another_site_is_refused(site, owner_client):
    assert create_item(owner_client, site, photo_id=MediaFileFactory().id).json()["code"] == "media_not_found"


def test_replacing_the_photo_deletes_the_previous_file(site, owner_client):
    item = GiftItemFactory(site=site, photo=MediaFileFactory(site=site))
    new_photo = MediaFileFactory(site=site)

    response = owner_client.patch(get_item_url(item), {"photo_id": new_photo.id})

    assert (response.json()["photo_url"], list(site.media_files.all())) == (new_photo.url, [new_photo])


@pytest.mark.parametrize(("shares", "expected_status"), [(2, 409), (3, 200)])
def test_shares_never_drop_below_those_taken(site, owner_client, shares, expected_status):
    item = GiftItemFactory(site=site, shares=10, shares_taken=3)

    assert owner_client.patch(get_item_url(item), {"shares": shares}).status_code == expected_status


def test_an_item_without_payments_is_deleted(site, owner_client):
    response = owner_client.delete(get_item_url(GiftItemFactory(site=site)))

    assert (response.status_code, list_items(owner_client, site)) == (204, [])


def test_an_item_of_another_site_is_not_found(site, owner_client):
    assert owner_client.patch(f"{get_list_url(site)}/{GiftItemFactory().id}", {"shares": 2}).status_code == 404


def test_the_list_follows_the_saved_order(site, owner_client):
    ids = [str(item.id) for item in GiftItemFactory.create_batch(3, site=site)][::-1]

    owner_client.put(f"{get_list_url(site)}/order", {"ids": ids})

    assert [item["id"] for item in list_items(owner_client, site)] == ids


def test_the_query_count_of_the_list_is_constant(site, owner_client, django_assert_max_num_queries):
    for _ in range(10):
        GiftItemFactory(site=site, photo=MediaFileFactory(site=site))

    with django_assert_max_num_queries(4):
        list_items(owner_client, site)


@pytest.mark.django_db(transaction=True)
def test_the_item_limit_holds_under_concurrent_requests(site, owner):
    GiftItem.objects.bulk_create(GiftItemFactory.build_batch(MAX_ITEM_COUNT - 2, site=site))

    run_concurrently(*[partial(create_item, create_user_client(owner), site) for _ in range(4)])

    assert site.gift_items.count() == MAX_ITEM_COUNT


def test_a_starter_list_uses_the_language_and_currency_of_the_site(site, owner_client):
    update_instance(site, {"locale": "es", "currency_code": "CLP"})

    add_starter_list(owner_client, site)

    item = list_items(owner_client, site)[0]
    assert (item["title"], item["unit_price_cents"], item["shares"]) == ("Vuelos para la luna de miel", 49_000, 10)


@pytest.mark.parametrize("starter_list", load_starter_lists().values(), ids=lambda starter_list: starter_list.id)
def test_adding_a_starter_list_twice_adds_its_items_once(site, owner_client, starter_list):
    for _ in range(2):
        add_starter_list(owner_client, site, starter_list.id)

    assert site.gift_items.count() == len(starter_list.ideas)


def test_an_edit_by_staff_is_logged(site, assisting_client):
    create_item(assisting_client, site)

    assert AuditEntry.objects.get().action == "gift_item_created"


def test_staff_see_no_received_amount(site, assisting_client):
    GiftItemFactory(site=site, received_cents=5000)

    assert list_items(assisting_client, site)[0]["received_cents"] is None


@pytest.mark.parametrize("add_payment", [start_payment, give_gift])
def test_an_item_with_a_payment_is_archived_instead_of_deleted(site, owner_client, add_payment):
    item = GiftItemFactory(site=site)
    add_payment(item)

    response = owner_client.delete(get_item_url(item))

    assert (response.status_code, [row["archived"] for row in list_items(owner_client, site)]) == (200, [True])


def test_an_archived_item_leaves_the_guest_site(site, owner_client, anonymous_client):
    item = GiftItemFactory(site=site, title="Rede")
    GiftItemFactory(site=site, title="Bule")

    owner_client.patch(get_item_url(item), {"archived": True})

    document = anonymous_client.get(f"/api/guest/sites/{site.slug}").json()
    assert [row["title"] for row in document["sections"]["gifts"]["items"]] == ["Bule"]
