"""A request that each route accepts, with real ids and an allowed caller, so that variations reach the services."""

import json
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import parse_qsl, urlencode

from django.core.files.base import ContentFile
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import transaction
from django.utils import timezone

from accounts.models import CodePurpose
from accounts.services.email_codes import send_email_code
from accounts.services.sessions import start_session
from accounts.tests.factories import UserFactory
from config.tests.api_schema import UPLOAD_ROUTES, get_input_schema
from config.tests.bad_values import encode_text
from config.tests.route_access import ALLOWED_CALLERS
from config.tests.route_parameters import INVITEE_EMAIL, build_url
from core.models import update_instance
from core.tests.clients import ApiClient, create_user_client
from domains.services import request_domain
from gifts.tests.factories import GiftItemFactory
from guests.tests.factories import GuestFactory
from payments.tests.helpers import give_amount
from payouts.tests.factories import BankAccountFactory
from sites.tests.factories import add_co_owner, get_owner
from uploads.services.storing import store_upload
from uploads.tests.samples import create_jpeg

CODE = "000000"
PASSWORD = "casamento-em-recife"
BANK_DETAILS = {"holder": "Ana", "tax_id": "52998224725", "bank": "Itaú", "branch": "1234", "account": "98765432"}
SAMPLES_BY_TYPE = {"string": "Ana Lima", "integer": 1, "boolean": True, "array": []}

# Required fields that a sample of their type would not satisfy.
FIELD_FACTORIES = {
    "crop": lambda site: {"x": 0, "y": 0, "width": 0.5, "height": 0.5},
    "domain": lambda site: "anaeleo.example",
    "email": lambda site: "leo@example.com",
    "gift_item_id": lambda site: GiftItemFactory(site=site).id,
    "guest_ids": lambda site: [GuestFactory(site=site).id],
    "layout_id": lambda site: site.layout_id,
    "media_id": lambda site: store_upload(site=site, file=ContentFile(create_jpeg())).id,
    "new_password": lambda site: PASSWORD,
    "product_id": lambda site: "premium_12_months",
    "refresh": lambda site: start_session(user=get_owner(site), is_code_verified=False).refresh,
    "seat_answers": lambda site: [{"attending": True, "name": "Ana", "dietary": "Sem glúten"}],
    "slug": lambda site: site.slug,
    "starter_list_id": lambda site: "honeymoon",
    "starts_at": lambda site: f"{site.wedding_date}T17:00",
    "store_tx_id": lambda site: "sandbox-1",
    "wedding_date": lambda site: site.wedding_date,
}


def prepare_code_sign_in(site):
    send_email_code(email="leo@example.com", purpose=CodePurpose.SIGN_IN, locale="en")
    return {"code": CODE}


def prepare_password_sign_in(site):
    user = UserFactory(email="leo@example.com")
    user.set_password(PASSWORD)
    user.save()
    return {"password": PASSWORD}


def prepare_bank_account(site):
    create_user_client(get_owner(site)).post(f"/api/sites/{site.id}/bank-account/code", BANK_DETAILS)
    return {**BANK_DETAILS, "code": CODE}


def prepare_domain_check(site):
    request_domain(site=site, domain="anaeleo.example")
    return {}


def prepare_payout(site):
    BankAccountFactory(site=site)
    give_amount(site, 5000)
    return {}


def prepare_takeover(site):
    update_instance(site, {"purge_at": timezone.now() + timedelta(days=1)})
    return {}


def prepare_whatsapp_message(site):
    site.guests.update(phone="+5581999990000")
    return {}


# Each creates the state that its route needs, and returns more fields.
ROUTE_PREPARERS = {
    "POST /auth/code/verify": prepare_code_sign_in,
    "POST /auth/password": prepare_password_sign_in,
    "POST /guest/lookup": lambda site: {"slug": site.slug, "name": GuestFactory(site=site).name},
    "POST /guest/rsvp": lambda site: {"invite_code": GuestFactory(site=site).invite_code},
    "POST /media": lambda site: {"file": create_jpeg()},
    "POST /sites": lambda site: {"slug": "bia-e-caio"},
    "PUT /sites/{site_id}/bank-account": prepare_bank_account,
    "POST /sites/{site_id}/bank-account/code": lambda site: BANK_DETAILS,
    "POST /sites/{site_id}/domain/check": prepare_domain_check,
    "GET /sites/{site_id}/guests/{guest_id}/whatsapp-message": prepare_whatsapp_message,
    "POST /sites/{site_id}/guests/import": lambda site: {"file": b"Nome;Lugares\nAna Lima;2"},
    "POST /sites/{site_id}/mailings": lambda site: {"guest_ids": [GuestFactory(site=site, email="a@example.com").id]},
    "PATCH /sites/{site_id}/messages/{message_id}": lambda site: {"approved": True},
    "POST /sites/{site_id}/payouts": prepare_payout,
    "PATCH /sites/{site_id}/received-gifts/{payment_id}": lambda site: {"is_thanked": True},
    "POST /sites/{site_id}/takeover": prepare_takeover,
    "POST /sites/{site_id}/tracks": lambda site: {"stream_url": "https://example.com/valsa.mp3"},
}

# The first allowed caller sends the request, unless ROUTE_CALLERS names another.
CALLER_FACTORIES = {
    "owner": get_owner,
    "finance_staff": lambda site: UserFactory(finance=True),
    "invitee": lambda site: UserFactory(email=INVITEE_EMAIL),
    "co_owner": add_co_owner,
}
ROUTE_CALLERS = {"POST /sites": "invitee", "POST /sites/{site_id}/takeover": "co_owner"}


@dataclass(frozen=True)
class SampleRequest:
    route: str
    client: ApiClient
    path: str
    fields: dict

    def send(self, changes):
        """Send the fields, with `changes` applied, in the route's own encoding."""
        method, fields = self.route.split()[0], {**self.fields, **changes}
        if method == "GET":
            query = urlencode({name: encode_text(value) for name, value in fields.items()})
            return self.client.get(f"{self.path}?{query}")
        if self.route in UPLOAD_ROUTES:
            parts = {
                name: SimpleUploadedFile(name, value) if isinstance(value, bytes) else encode_text(value)
                for name, value in fields.items()
            }
            return self.client.post(self.path, parts, format="multipart")
        return self.client.generic(method, self.path, json.dumps(fields, default=str), "application/json")


def build_sample_request(route, site):
    path, _, query = build_url(route, site).partition("?")
    schema = get_input_schema(route)
    fields = {name: build_value(name, schema["properties"][name], site) for name in schema.get("required", [])}
    fields.update(parse_qsl(query))
    if route in ROUTE_PREPARERS:
        fields.update(ROUTE_PREPARERS[route](site))
    caller = ROUTE_CALLERS.get(route) or next(name for name in CALLER_FACTORIES if name in ALLOWED_CALLERS[route])
    return SampleRequest(route, create_user_client(CALLER_FACTORIES[caller](site)), path, fields)


def build_value(name, schema, site):
    if name in FIELD_FACTORIES:
        return FIELD_FACTORIES[name](site)
    return schema["enum"][0] if "enum" in schema else SAMPLES_BY_TYPE[schema["type"]]


@contextmanager
def roll_back_writes():
    """A bare savepoint, because a durable block refuses to run inside `atomic`."""
    savepoint_id = transaction.savepoint()
    try:
        yield
    finally:
        transaction.savepoint_rollback(savepoint_id)
