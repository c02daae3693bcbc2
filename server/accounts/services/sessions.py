from dataclasses import dataclass

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import DeviceSession, User
from core.errors import UnauthorizedError

SESSION_CLAIM = "sid"


@dataclass(frozen=True)
class TokenPair:
    access: str
    refresh: str


def start_session(*, user: User, is_code_verified: bool) -> TokenPair:
    return issue_tokens(DeviceSession(user=user, is_code_verified=is_code_verified))


@transaction.atomic
def refresh_session(*, refresh: str) -> TokenPair:
    """Rotate the refresh token. The previous one works until its successor is used, since a response can be lost."""
    token = decode_refresh_token(refresh)
    session = DeviceSession.objects.select_for_update().filter(id=token[SESSION_CLAIM]).first()
    if session is None or token["jti"] not in (session.refresh_token_id, session.previous_refresh_token_id):
        raise UnauthorizedError("session_expired", "refresh was revoked or replaced.")
    session.previous_refresh_token_id = token["jti"]
    return issue_tokens(session)


def end_session(*, refresh: str) -> None:
    DeviceSession.objects.filter(id=decode_refresh_token(refresh)[SESSION_CLAIM]).delete()


def delete_expired_sessions() -> None:
    DeviceSession.objects.filter(expires_at__lt=timezone.now()).delete()


def decode_refresh_token(refresh: str) -> RefreshToken:
    try:
        return RefreshToken(refresh)  # type: ignore[arg-type]
    except TokenError as error:
        raise UnauthorizedError("session_expired", "refresh is malformed or expired.") from error


def issue_tokens(session: DeviceSession) -> TokenPair:
    token = RefreshToken()
    token["sub"] = str(session.user.auth_id)
    token[SESSION_CLAIM] = str(session.id)
    session.refresh_token_id = token["jti"]
    session.expires_at = timezone.now() + RefreshToken.lifetime
    session.save()
    return TokenPair(access=str(token.access_token), refresh=str(token))
