"""Types markup, template syntax and a formula into every free-text field of a wedding, through the API."""

from dataclasses import dataclass

from django.utils.html import escape

from accounts.tests.factories import UserFactory
from config.tests.sample_requests import BANK_DETAILS, CODE
from core.tests.clients import ApiClient, create_user_client
from guests.models import Guest
from payments.models import GiftPayment
from payments.tests.helpers import give_gift
from sites.models import Site
from sites.tests.factories import get_owner
from uploads.tests.samples import create_jpeg, upload_file

# With a label, it fits the shortest field: a card's headline of 40 characters.
MARKUP = """=1;"'><xss>{{a}}{%b%}&lt;\\n,"""


def mark_text(label):
    return f"{MARKUP}{label}"


def mark_fields(**labels):
    return {name: mark_text(label) for name, label in labels.items()}


@dataclass(frozen=True)
class MarkedWedding:
    site: Site
    guest: Guest
    payment: GiftPayment
    album_id: str


def send_request(client, method, path, body):
    response = getattr(client, method)(f"/api{path}", body)
    assert response.status_code < 300, response.json()
    return response.json() if response.content else None


def create_marked_wedding(site):
    client = create_user_client(get_owner(site))
    send_request(client, "patch", "/me", mark_fields(name="owner"))
    album_id = edit_content(client, site)
    site.refresh_from_db()
    edit_account(client, site)
    guest = invite_guest(client, site)
    leave_message(client, site)
    payment = give_gift(
        site.gift_items.get(), giver_email="davi@example.com", **mark_fields(giver_name="giver", note="giftnote")
    )
    return MarkedWedding(site, guest, payment, album_id)


def edit_content(client, site):
    """Return the id of the new album."""
    rich_text = f"<p>{escape(mark_text('richtext'))}</p><xss onclick=alert(1)><script>alert(1)</script>"
    edits = [
        ("patch", "", mark_fields(partner_a="bride", partner_b="groom", city="city")),
        ("patch", f"/events/{site.events.get().id}", mark_fields(name="event", venue="venue", address="address")),
        ("put", "/story", {"story_html": rich_text}),
        ("post", "/tips", {"title": mark_text("tip"), "body_html": rich_text}),
        ("post", "/tracks", {"stream_url": 'https://example.com/"><xss>', **mark_fields(title="song", artist="band")}),
        ("post", "/gift-items", {"title": mark_text("item"), "unit_price_cents": 5000, "shares": 5}),
        ("patch", "/cards/invitation", mark_fields(headline="headline", message="wording")),
    ]
    for method, path, body in edits:
        send_request(client, method, f"/sites/{site.id}{path}", body)
    album_id = send_request(client, "post", f"/sites/{site.id}/albums", mark_fields(title="album"))["id"]
    photo = {"media_id": upload_file(client, create_jpeg()).json()["id"], "caption": mark_text("caption")}
    send_request(client, "post", f"/sites/{site.id}/albums/{album_id}/photos", photo)
    return album_id


def edit_account(client, site):
    bank_details = {**BANK_DETAILS, **mark_fields(holder="holder", bank="bank")}
    send_request(client, "post", f"/sites/{site.id}/bank-account/code", bank_details)
    send_request(client, "put", f"/sites/{site.id}/bank-account", {**bank_details, "code": CODE})
    send_request(client, "post", f"/sites/{site.id}/co-owner-invitation", {"email": "leo@example.com"})
    ticket = send_request(client, "post", "/tickets", mark_fields(subject="ticket", body="question"))
    staff_client = create_user_client(UserFactory(staff=True))
    send_request(staff_client, "post", f"/staff/tickets/{ticket['id']}/messages", mark_fields(body="reply"))


def invite_guest(client, site):
    fields = {"email": "rita@example.com", **mark_fields(name="guest", group="group")}
    invite_code = send_request(client, "post", f"/sites/{site.id}/guests", fields)["invite_code"]
    send_request(client, "post", f"/sites/{site.id}/mailings", {"kind": "invitation", "note": mark_text("mailnote")})
    seat_answers = [{"attending": True, **mark_fields(name="seat", dietary="diet")}]
    answer = {"slug": site.slug, "invite_code": invite_code, "seat_answers": seat_answers}
    send_request(ApiClient(), "post", "/guest/rsvp", answer)
    return site.guests.get()


def leave_message(client, site):
    fields = {"slug": site.slug, **mark_fields(author="author", body="message")}
    message = send_request(ApiClient(), "post", "/guest/messages", fields)
    send_request(client, "patch", f"/sites/{site.id}/messages/{message['id']}", {"approved": True})
