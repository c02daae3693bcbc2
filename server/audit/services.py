from uuid import UUID

from accounts.models import User
from audit.models import AuditEntry


def record_staff_action(*, site_id: UUID, actor: User, action: str, subject: str = "") -> None:
    """Call it in the transaction that makes the change. `action` is `<noun>_<past participle>`: `event_created`."""
    AuditEntry.objects.create(site_id=site_id, actor=actor, action=action, subject=subject)


def erase_audit_subjects(*, site_id: UUID) -> None:
    """Subjects hold names of guests, so a purge erases them. A trigger refuses any other change to an entry."""
    AuditEntry.objects.filter(site_id=site_id).update(subject="")
