from uuid import UUID

from django.db.models import F, Sum, Value
from django.db.models.functions import Least

from gifts.models import GiftItem
from notifications.live_updates import STAFF_GROUP, Topic, broadcast_change
from payments.models import GiftPayment, LedgerEntry, LedgerEntryKind, PaymentStatus
from sites.services.editing import notify_owners, publish_content_change


def append_ledger_entries(
    *, site_id: UUID, source_id: UUID, currency_code: str, amounts_cents: dict[LedgerEntryKind, int]
) -> None:
    """Call it with the site locked. A second entry of one kind for `source_id` violates a constraint."""
    LedgerEntry.objects.bulk_create(
        LedgerEntry(site_id=site_id, source_id=source_id, currency_code=currency_code, kind=kind, amount_cents=amount)
        for kind, amount in amounts_cents.items()
    )
    notify_owners(site_id=site_id, topic=Topic.PAYOUTS)
    broadcast_change(STAFF_GROUP, Topic.FINANCE)


def update_item_totals(payment: GiftPayment) -> None:
    """Recount the item from its paid gifts. Gifts beyond the last share are credited, but take no share."""
    if payment.gift_item_id is None:
        return
    totals = GiftPayment.objects.filter(gift_item_id=payment.gift_item_id, status=PaymentStatus.PAID).aggregate(
        share_count=Sum("shares_bought", default=0), received_cents=Sum("amount_cents", default=0)
    )
    GiftItem.objects.filter(id=payment.gift_item_id).update(
        shares_taken=Least(F("shares"), Value(totals["share_count"])), received_cents=totals["received_cents"]
    )
    publish_content_change(site_id=payment.site_id, topic=Topic.GIFTS)
