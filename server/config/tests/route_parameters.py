"""A real row of the site for each path parameter, so that a 404 means a refusal and not a missing row."""

import re
from datetime import timedelta

from django.core.files.base import ContentFile
from django.utils import timezone

from albums.tests.factories import AlbumFactory, PhotoFactory
from assistance.models import SetupJob
from co_owners.models import CoOwnerInvitation
from gifts.tests.factories import GiftItemFactory
from guests.tests.factories import GuestFactory
from layouts.registry import DEFAULT_LAYOUT_ID
from payments.models import Refund
from payments.tests.helpers import give_amount, send_callback, start_payment
from payouts.models import Payout
from payouts.tests.factories import BankAccountFactory
from privacy.services.exports import build_export, request_export
from sites.tests.factories import EventFactory, get_owner
from support.services import open_ticket
from uploads.services.storing import store_upload
from uploads.tests.samples import create_jpeg

INVITEE_EMAIL = "invitee@example.com"


def create_invitation(site):
    expires_at = timezone.now() + timedelta(days=1)
    return CoOwnerInvitation.objects.create(
        site=site, inviter=get_owner(site), email=INVITEE_EMAIL, expires_at=expires_at
    )


def create_export(site):
    export = request_export(user=get_owner(site))
    build_export(export_id=export.id)
    return export


def create_returnable_receipt(site):
    payment = start_payment(GiftItemFactory(site=site))
    send_callback(payment, amount_cents=1)
    return payment.receipts.get()


def create_photo(site):
    return PhotoFactory(album__site=site, original=store_upload(site=site, file=ContentFile(create_jpeg())))


def create_payout(site):
    return Payout.objects.create(site_id=site.id, amount_cents=1000, currency_code="BRL", country_code="BR")


def create_whatsapp_delivery(site):
    return site.deliveries.create(guest=GuestFactory(site=site), kind="invitation", channel="whatsapp", status="sent")


def create_payment_query(site):
    payment = start_payment(GiftItemFactory(site=site))
    return f"{payment.id}?token={payment.token}"


# A key that starts with a slash applies to that path alone.
PARAMETER_FACTORIES = {
    "album_id": lambda site: AlbumFactory(site=site).id,
    "delivery_id": lambda site: create_whatsapp_delivery(site).id,
    "event_id": lambda site: EventFactory(site=site).id,
    "guest_id": lambda site: GuestFactory(site=site).id,
    "idea_id": lambda site: "sofa",
    "invitation_id": lambda site: create_invitation(site).id,
    "item_id": lambda site: GiftItemFactory(site=site).id,
    "job_id": lambda site: SetupJob.objects.create(site=site, brief="Algo clássico.").id,
    "kind": lambda site: "invitation",
    "layout_id": lambda site: DEFAULT_LAYOUT_ID,
    "mailing_id": lambda site: site.mailings.create(kind="invitation").id,
    "message_id": lambda site: site.messages.create(author="Davi", body="Felicidades!").id,
    "payment_id": lambda site: give_amount(site, 5000, payment_method="bank_transfer").id,
    "payout_id": lambda site: create_payout(site).id,
    "photo_id": lambda site: create_photo(site).id,
    "receipt_id": lambda site: create_returnable_receipt(site).id,
    "refund_id": lambda site: Refund.objects.create(payment=give_amount(site, 5000)).id,
    "site_id": lambda site: site.id,
    "slug": lambda site: site.slug,
    "ticket_id": lambda site: open_ticket(requester=get_owner(site), subject="Domínio", body="Como uso?").id,
    "/sites/{site_id}/bank-account": lambda site: BankAccountFactory(site=site).site_id,
    "tip_id": lambda site: site.tip_pages.create(title="Traje", body_html="", order=0).id,
    "track_id": lambda site: site.tracks.create(title="Valsa", stream_url="https://example.com/valsa", order=0).id,
    "/data-exports/{token}": lambda site: create_export(site).token,
    "/guest/invitations/{token}": lambda site: GuestFactory(site=site).link_token,
    "/payments/{payment_id}": create_payment_query,
}


def build_url(route, site):
    path = route.split()[1]

    def create_value(match):
        return str((PARAMETER_FACTORIES.get(path) or PARAMETER_FACTORIES[match[1]])(site))

    return "/api" + re.sub(r"\{(\w+)\}", create_value, path)
