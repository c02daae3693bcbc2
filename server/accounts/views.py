from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework_simplejwt.tokens import Token

from accounts import serializers
from accounts.access import UserView
from accounts.services.profile import set_password, update_profile
from accounts.services.sessions import SESSION_CLAIM, end_session, refresh_session
from accounts.services.sign_in import request_sign_in_code, sign_in_with_code, sign_in_with_password
from core.rate_limits import get_client_address
from core.serializers import validate_input
from core.views import PublicView


class SignInCodeView(PublicView):
    @extend_schema(request=serializers.SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.SignInCodeSerializer, request.data)
        request_sign_in_code(**fields, client_address=get_client_address(request))
        return Response(status=204)


class CodeSignInView(PublicView):
    @extend_schema(request=serializers.CodeSignInSerializer, responses=serializers.TokenPairSerializer)
    def post(self, request: Request) -> Response:
        tokens = sign_in_with_code(**validate_input(serializers.CodeSignInSerializer, request.data))
        return Response(serializers.TokenPairSerializer(tokens).data)


class PasswordSignInView(PublicView):
    @extend_schema(request=serializers.PasswordSignInSerializer, responses=serializers.TokenPairSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.PasswordSignInSerializer, request.data)
        tokens = sign_in_with_password(**fields, client_address=get_client_address(request))
        return Response(serializers.TokenPairSerializer(tokens).data)


class TokenRefreshView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses=serializers.TokenPairSerializer)
    def post(self, request: Request) -> Response:
        tokens = refresh_session(**validate_input(serializers.RefreshTokenSerializer, request.data))
        return Response(serializers.TokenPairSerializer(tokens).data)


class SignOutView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        end_session(**validate_input(serializers.RefreshTokenSerializer, request.data))
        return Response(status=204)


class ProfileView(UserView):
    @extend_schema(responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.UserSerializer(self.user).data)

    @extend_schema(request=serializers.ProfileSerializer, responses=serializers.UserSerializer)
    def patch(self, request: Request) -> Response:
        changes = validate_input(serializers.ProfileSerializer, request.data, partial=True)
        return Response(serializers.UserSerializer(update_profile(user=self.user, changes=changes)).data)


class PasswordView(UserView):
    @extend_schema(request=serializers.PasswordChangeSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        session = self.user.device_sessions.get(id=cast(Token, request.auth)[SESSION_CLAIM])
        set_password(session=session, **validate_input(serializers.PasswordChangeSerializer, request.data))
        return Response(status=204)
