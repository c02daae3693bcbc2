"""The couple's phone sends WhatsApp messages. The server only writes them and keeps a record."""

from django.db import transaction
from django.utils import timezone

from core.errors import ConflictError
from guests.models import Guest
from invitations.messages import build_whatsapp_message
from invitations.models import Channel, Delivery, DeliveryStatus
from invitations.services.sending import refresh_sent_times, require_sendable
from notifications.live_updates import Topic
from sites.services.editing import notify_owners


def prepare_whatsapp_message(*, guest: Guest, kind: str) -> dict[str, str]:
    require_sendable(guest.site)
    if not guest.phone:
        raise ConflictError("phone_missing", f"Guest {guest.id} has no phone.")
    return build_whatsapp_message(guest, kind)


@transaction.atomic
def record_whatsapp_delivery(*, guest: Guest, kind: str) -> Delivery:
    delivery = guest.deliveries.create(
        site=guest.site, kind=kind, channel=Channel.WHATSAPP, status=DeliveryStatus.SENT, sent_at=timezone.now()
    )
    refresh_sent_times([delivery])
    notify_owners(site_id=guest.site_id, topic=Topic.GUESTS)
    return delivery


@transaction.atomic
def delete_whatsapp_delivery(*, delivery: Delivery) -> None:
    delivery.delete()
    refresh_sent_times([delivery])
    notify_owners(site_id=delivery.site_id, topic=Topic.GUESTS)
