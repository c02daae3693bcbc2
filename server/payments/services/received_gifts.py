from core.models import update_instance
from notifications.live_updates import Topic
from payments.models import GiftPayment
from sites.services.editing import notify_owners


def mark_gift_thanked(*, payment: GiftPayment, is_thanked: bool) -> GiftPayment:
    update_instance(payment, {"is_thanked": is_thanked})
    notify_owners(site_id=payment.site_id, topic=Topic.PAYOUTS)
    return payment
