"""Convidalia's own callback format: a JSON body whose HMAC-SHA256 is in the X-Signature header."""

import hmac
import json
from collections.abc import Mapping

from django.utils.crypto import constant_time_compare
from rest_framework import serializers

from core.errors import InvalidInputError, UnauthorizedError
from core.serializers import validate_input
from payments.gateways.base import GatewayEvent, GatewayStatus
from sites.countries import CURRENCY_EXPONENTS

SIGNATURE_HEADER = "X-Signature"
MAX_AMOUNT_CENTS = 10**15


class GatewayEventSerializer(serializers.Serializer):
    status = serializers.ChoiceField([status.value for status in GatewayStatus])
    reference = serializers.CharField(max_length=140, allow_blank=True)
    transaction_id = serializers.CharField(max_length=140)
    amount_cents = serializers.IntegerField(min_value=1, max_value=MAX_AMOUNT_CENTS)
    currency_code = serializers.ChoiceField(list(CURRENCY_EXPONENTS))


def sign_body(body: bytes, secret: str) -> str:
    return hmac.new(secret.encode(), body, "sha256").hexdigest()


def read_signed_event(*, body: bytes, headers: Mapping[str, str], secret: str) -> GatewayEvent:
    """An empty `secret` refuses every callback."""
    if not secret or not constant_time_compare(headers.get(SIGNATURE_HEADER, ""), sign_body(body, secret)):
        raise UnauthorizedError("signature_invalid", f"{SIGNATURE_HEADER} is not the HMAC-SHA256 of the body.")
    try:
        data = json.loads(body)
    except ValueError as error:
        raise InvalidInputError("parse_error", "The body is not valid JSON.") from error

    fields = validate_input(GatewayEventSerializer, data)
    return GatewayEvent(status=GatewayStatus(fields.pop("status")), **fields)
