from datetime import timedelta

from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password

from accounts.models import CodePurpose, User
from accounts.services.email_codes import consume_email_code, send_email_code
from accounts.services.sessions import TokenPair, start_session
from core.errors import InvalidInputError
from core.rate_limits import RateLimit, consume_rate_limit, limit_failures

CODES_PER_CLIENT = RateLimit("codes_per_client", 300, timedelta(hours=1))
WRONG_PASSWORDS_PER_ADDRESS = RateLimit("wrong_passwords_per_address", 10, timedelta(minutes=15), "password_locked")
WRONG_PASSWORDS_PER_CLIENT = RateLimit("wrong_passwords_per_client", 100, timedelta(minutes=15), "password_locked")


def request_sign_in_code(*, email: str, locale: str, nonce: str, client_address: str) -> None:
    consume_rate_limit(CODES_PER_CLIENT, client_address)
    send_email_code(email=email, purpose=CodePurpose.SIGN_IN, locale=locale, nonce=nonce)


def sign_in_with_code(*, email: str, code: str, locale: str, nonce: str) -> TokenPair:
    """The first verified code creates the account."""
    consume_email_code(email=email, purpose=CodePurpose.SIGN_IN, code=code, nonce=nonce)
    user, _ = User.objects.get_or_create(email=email, defaults={"locale": locale, "password": make_password(None)})
    return start_session(user=user, is_code_verified=True)


def sign_in_with_password(*, email: str, password: str, client_address: str) -> TokenPair:
    with limit_failures(WRONG_PASSWORDS_PER_CLIENT, client_address), limit_failures(WRONG_PASSWORDS_PER_ADDRESS, email):
        user = authenticate(email=email, password=password)
        if user is None:
            raise InvalidInputError("credentials_invalid", "email and password match no account.", field="password")
    return start_session(user=user, is_code_verified=False)
