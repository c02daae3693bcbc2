from datetime import timedelta
from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone

from accounts.models import DeviceSession, User
from accounts.services.sign_in import WRONG_PASSWORDS_PER_ADDRESS
from core.errors import InvalidInputError
from core.models import update_instance
from core.rate_limits import limit_failures

PASSWORD_RESET_WINDOW = timedelta(minutes=15)


def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    update_instance(user, changes)
    return user


def set_password(*, session: DeviceSession, new_password: str, current_password: str) -> None:
    """Set the password and sign out every other device.

    Replacing a password needs `current_password`, unless the session has just signed in by code: that is the reset.
    """
    user = session.user
    is_reset = session.is_code_verified and timezone.now() - session.created_at < PASSWORD_RESET_WINDOW
    if user.has_usable_password() and not is_reset:
        with limit_failures(WRONG_PASSWORDS_PER_ADDRESS, user.email):
            if not user.check_password(current_password):
                raise InvalidInputError("password_wrong", "current_password is wrong.", field="current_password")
    try:
        validate_password(new_password, user)
    except ValidationError as error:
        raise InvalidInputError("password_too_weak", " ".join(error.messages), field="new_password") from error

    user.set_password(new_password)
    with transaction.atomic():
        user.save(update_fields=["password"])
        user.device_sessions.exclude(id=session.id).delete()
