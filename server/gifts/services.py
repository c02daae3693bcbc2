from typing import Any
from uuid import UUID

from accounts.models import User
from catalog.loading import load_starter_lists
from catalog.prices import convert_currency
from catalog.selectors import find_idea, list_picture_ids, list_starter_items
from core.errors import ConflictError, InvalidInputError, NotFoundError
from core.models import update_instance
from core.ordering import get_next_order, reorder_rows
from gifts.models import MAX_UNIT_PRICE_CENTS, GiftItem
from notifications.live_updates import Topic
from sites.models import Site
from sites.services.editing import edit_site, notify_owners
from uploads.models import MediaKind
from uploads.selectors import get_site_media
from uploads.services.deletion import release_media

MAX_ITEM_COUNT = 500


def create_gift_item(*, site: Site, actor: User, fields: dict[str, Any]) -> GiftItem:
    with edit_site(site=site, actor=actor, topic=Topic.GIFTS, action="gift_item_created", subject=fields["title"]):
        require_capacity(site, added_count=1)
        fields = resolve_references(site, fields)
        if idea := find_idea(catalog_id=fields.get("catalog_id", "")):
            fields = {"category": idea.category, "picture_id": idea.picture_id, **fields}
        return site.gift_items.create(order=get_next_order(site.gift_items.all()), **fields)


def add_starter_list(*, site: Site, actor: User, starter_list_id: str) -> None:
    """Add the list's items that the site lacks, in the site's language and currency."""
    if starter_list_id not in load_starter_lists():
        raise InvalidInputError("starter_list_not_found", "starter_list_id is unknown.", field="starter_list_id")

    with edit_site(site=site, actor=actor, topic=Topic.GIFTS, action="gift_starter_list_added"):
        existing_ids = set(site.gift_items.values_list("catalog_id", flat=True))
        items = list_starter_items(
            starter_list_id=starter_list_id, locale=site.locale, currency_code=site.currency_code
        )
        new_items = [item for item in items if item.id not in existing_ids]
        require_capacity(site, added_count=len(new_items))
        GiftItem.objects.bulk_create(
            GiftItem(
                site=site,
                catalog_id=item.id,
                title=item.title,
                category=item.idea.category,
                picture_id=item.idea.picture_id,
                unit_price_cents=item.unit_price_cents,
                shares=item.shares,
                order=order,
            )
            for order, item in enumerate(new_items, start=get_next_order(site.gift_items.all()))
        )


def update_gift_item(*, item: GiftItem, actor: User, changes: dict[str, Any]) -> GiftItem:
    site = item.site
    with edit_site(site=site, actor=actor, topic=Topic.GIFTS, action="gift_item_updated", subject=item.title):
        item = lock_gift_item(item.id)
        if changes.get("shares", item.shares) < item.shares_taken:
            raise ConflictError(
                "shares_below_taken", f"shares must be at least shares_taken={item.shares_taken}.", field="shares"
            )
        previous_photo_id = item.photo_id
        update_instance(item, resolve_references(site, changes))
        if item.photo_id != previous_photo_id:
            release_media(media_ids=[previous_photo_id])
    return item


def remove_gift_item(*, item: GiftItem, actor: User) -> GiftItem | None:
    """Delete `item` and return None or, when it has a payment in any status, archive and return it."""
    with edit_site(site=item.site, actor=actor, topic=Topic.GIFTS, action="gift_item_removed", subject=item.title):
        item = lock_gift_item(item.id)
        if item.payments.exists():
            update_instance(item, {"archived": True})
            return item
        item.delete()
        release_media(media_ids=[item.photo_id])
        return None


def reorder_gift_items(*, site: Site, actor: User, ids: list[UUID]) -> None:
    with edit_site(site=site, actor=actor, topic=Topic.GIFTS, action="gift_items_reordered"):
        reorder_rows(site.gift_items.all(), ids)


def convert_gift_prices(*, site: Site, previous_currency_code: str, **signal_arguments: Any) -> None:
    """Receive `currency_changed`. No item has a payment, since the first one locks the currency."""
    items = list(site.gift_items.all())
    for item in items:
        price_cents = convert_currency(item.unit_price_cents, previous_currency_code, site.currency_code)
        item.unit_price_cents = min(price_cents, MAX_UNIT_PRICE_CENTS)
    GiftItem.objects.bulk_update(items, ["unit_price_cents"])
    notify_owners(site_id=site.id, topic=Topic.GIFTS)
    notify_owners(site_id=site.id, topic=Topic.PAYOUTS)


def lock_gift_item(item_id: UUID) -> GiftItem:
    try:
        return GiftItem.objects.select_for_update().get(id=item_id)
    except GiftItem.DoesNotExist as error:
        raise NotFoundError("not_found", f"Gift item {item_id} was deleted.") from error


def require_capacity(site: Site, *, added_count: int) -> None:
    if site.gift_items.count() + added_count > MAX_ITEM_COUNT:
        raise ConflictError(
            "gift_item_limit_reached", f"A site holds at most {MAX_ITEM_COUNT} gift items, archived ones included."
        )


def resolve_references(site: Site, fields: dict[str, Any]) -> dict[str, Any]:
    """Check the ids in `fields`, and return the values to store."""
    if (catalog_id := fields.get("catalog_id")) and find_idea(catalog_id=catalog_id) is None:
        raise InvalidInputError("catalog_item_not_found", "catalog_id matches no catalogue item.", field="catalog_id")
    if (picture_id := fields.get("picture_id")) and picture_id not in list_picture_ids():
        raise InvalidInputError("picture_not_found", "picture_id matches no catalogue picture.", field="picture_id")
    if photo_id := fields.get("photo_id"):
        get_site_media(site=site, media_id=photo_id, kind=MediaKind.IMAGE, field="photo_id")
    return {**fields, "catalog_id": catalog_id or ""} if "catalog_id" in fields else fields
