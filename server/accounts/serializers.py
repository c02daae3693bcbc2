from rest_framework import serializers

from accounts.models import User
from core.models import Locale
from core.serializers import EmailAddressField, ModelOutputSerializer, SingleLineField


class SignInCodeSerializer(serializers.Serializer):
    email = EmailAddressField()
    locale = serializers.ChoiceField(Locale.choices, default=Locale.PORTUGUESE.value)
    nonce = serializers.CharField(max_length=128, default="", help_text="Random; the same in request and verify.")


class CodeSignInSerializer(SignInCodeSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$", min_length=6, max_length=6)


class PasswordSignInSerializer(serializers.Serializer):
    email = EmailAddressField()
    password = serializers.CharField(max_length=128, trim_whitespace=False)


class RefreshTokenSerializer(serializers.Serializer):
    refresh = serializers.CharField(max_length=1000)


class TokenPairSerializer(serializers.Serializer):
    access = serializers.CharField()
    refresh = serializers.CharField()


class UserSerializer(ModelOutputSerializer):
    has_password = serializers.BooleanField(source="has_usable_password")

    class Meta:
        model = User
        fields = [
            "id", "auth_id", "email", "name", "locale", "role", "has_finance_permission", "has_password", "purge_at",
        ]  # fmt: skip


class ProfileSerializer(serializers.Serializer):
    name = SingleLineField(max_length=120, allow_blank=True)
    locale = serializers.ChoiceField(Locale.choices)


class PasswordChangeSerializer(serializers.Serializer):
    new_password = serializers.CharField(min_length=8, max_length=128, trim_whitespace=False)
    current_password = serializers.CharField(max_length=128, trim_whitespace=False, allow_blank=True, default="")
