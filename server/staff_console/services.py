from django.contrib.auth.hashers import make_password
from django.db import transaction

from accounts.models import Role, User
from assistance.models import SetupJob
from core.errors import ConflictError, NotFoundError
from core.models import update_instance
from notifications.live_updates import Topic, broadcast_change, get_user_group


@transaction.atomic
def save_staff_member(*, email: str, name: str, has_finance_permission: bool) -> User:
    """Create a staff account, or update the account of `email`. It signs in by e-mail code, like any other."""
    user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
    if hasattr(user, "ownership"):
        raise ConflictError("site_already_owned", f"email {email} owns a site, which a staff account cannot.")
    changes = {"name": name, "role": Role.STAFF, "has_finance_permission": has_finance_permission, "purge_at": None}
    update_instance(user, changes)
    broadcast_change(get_user_group(user.id), Topic.ACCOUNT)
    return user


@transaction.atomic
def remove_staff_member(*, email: str) -> None:
    """Withdraw the role, end the sessions and release the open work. The account stays: the audit log names it."""
    user = User.objects.filter(email=email, role=Role.STAFF).first()
    if user is None:
        raise NotFoundError("not_found", f"email {email} matches no staff account.")
    update_instance(user, {"role": Role.COUPLE, "has_finance_permission": False})
    user.device_sessions.all().delete()
    user.assigned_tickets.update(assignee=None)
    SetupJob.objects.filter(assignee=user, ended_at=None).update(assignee=None)
    broadcast_change(get_user_group(user.id), Topic.ACCOUNT)
