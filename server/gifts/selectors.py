from django.db.models import QuerySet

from gifts.models import GiftItem
from sites.models import Site


def list_gift_items(*, site: Site) -> QuerySet[GiftItem]:
    return site.gift_items.select_related("photo")


def list_public_gift_items(*, site: Site) -> QuerySet[GiftItem]:
    return list_gift_items(site=site).filter(archived=False)
