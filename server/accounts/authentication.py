from django.utils import timezone
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import DeviceSession, User
from accounts.services.sessions import SESSION_CLAIM


class DeviceSessionAuthentication(JWTAuthentication):
    """Accepts a bearer token only while its DeviceSession exists."""

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        sessions = DeviceSession.objects.select_related("user").filter(expires_at__gt=timezone.now())
        try:
            return sessions.get(id=validated_token[SESSION_CLAIM]).user
        except DeviceSession.DoesNotExist as error:
            raise AuthenticationFailed("The token's session has ended.") from error


class DeviceSessionScheme(SimpleJWTScheme):
    target_class = "accounts.authentication.DeviceSessionAuthentication"
