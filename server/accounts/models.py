import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from core.models import BaseModel, Locale


class Role(models.TextChoices):
    COUPLE = "couple"
    STAFF = "staff"


class User(BaseModel, AbstractBaseUser):
    auth_id = models.UUIDField(default=uuid.uuid4, unique=True, help_text="The subject of this user's tokens.")
    email = models.EmailField(unique=True)
    name = models.CharField(max_length=120, blank=True)
    locale = models.CharField(max_length=5, choices=Locale, default=Locale.PORTUGUESE)
    role = models.CharField(max_length=10, choices=Role, default=Role.COUPLE)
    has_finance_permission = models.BooleanField(default=False)
    purge_at = models.DateTimeField(null=True, help_text="Set while the account's deletion is pending.")

    objects = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(role="staff") | models.Q(has_finance_permission=False),
                name="user_finance_permission_needs_staff_role",
            )
        ]


class CodePurpose(models.TextChoices):
    SIGN_IN = "sign_in"
    BANK_ACCOUNT = "bank_account"


class EmailCode(BaseModel):
    """The latest code for an address and purpose, with the count of wrong attempts, which outlives each code."""

    email = models.EmailField()
    purpose = models.CharField(max_length=20, choices=CodePurpose)
    code_hash = models.CharField(max_length=64, blank=True)
    expires_at = models.DateTimeField()
    wrong_attempt_count = models.PositiveSmallIntegerField(default=0)
    locked_until = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["email", "purpose"], name="email_code_unique_per_purpose")]


class DeviceSession(BaseModel):
    """One sign-in. Deleting it revokes its access and refresh tokens at once."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    refresh_token_id = models.CharField(max_length=64)
    previous_refresh_token_id = models.CharField(max_length=64, blank=True)
    is_code_verified = models.BooleanField()
    expires_at = models.DateTimeField(db_index=True)
