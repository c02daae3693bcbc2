"""The three credentials of a guest: the invite code, the personal link's token and the short-lived RSVP token."""

import re
import secrets
from datetime import timedelta
from uuid import UUID

from django.core.signing import BadSignature, TimestampSigner

from core.errors import ForbiddenError

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
# Each of the 32 characters stands for 8 of the 256 byte values.
BYTE_TO_CROCKFORD = CROCKFORD_ALPHABET.encode() * 8
INVITE_CODE_LENGTH = 6
INVITE_CODE_PATTERN = re.compile(f"^[{CROCKFORD_ALPHABET}]{{{INVITE_CODE_LENGTH}}}$")
LINK_TOKEN_PATTERN = re.compile(r"[0-9a-f]{32}")
LINK_TOKEN_BYTE_COUNT = 16
AMBIGUOUS_CHARACTERS = str.maketrans("OIL", "011", " -")
RSVP_TOKEN_SALT = "rsvp"
RSVP_TOKEN_LIFETIME = timedelta(hours=1)


def generate_invite_code() -> str:
    return secrets.token_bytes(INVITE_CODE_LENGTH).translate(BYTE_TO_CROCKFORD).decode()


def normalize_invite_code(text: str) -> str:
    """Read a typed code without regard to case, spacing, O/0 or I/L/1."""
    return text.upper().translate(AMBIGUOUS_CHARACTERS)


def generate_link_token() -> str:
    return secrets.token_hex(LINK_TOKEN_BYTE_COUNT)


def is_link_token(token: str) -> bool:
    return LINK_TOKEN_PATTERN.fullmatch(token) is not None


def issue_rsvp_token(guest_id: UUID) -> str:
    return TimestampSigner(salt=RSVP_TOKEN_SALT).sign(guest_id.hex)


def read_rsvp_token(token: str) -> UUID:
    try:
        return UUID(TimestampSigner(salt=RSVP_TOKEN_SALT).unsign(token, max_age=RSVP_TOKEN_LIFETIME))
    except BadSignature as error:
        raise ForbiddenError("rsvp_token_expired", "token is expired or invalid.", field="token") from error
