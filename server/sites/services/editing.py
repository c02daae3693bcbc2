"""What every write to a site has in common: its lock, the staff grant, the audit log and the change notice."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction
from django.db.models import F

from accounts.models import Role, User
from audit.services import record_staff_action
from core.errors import ForbiddenError
from notifications.live_updates import Topic, broadcast_change, get_site_group
from sites.models import Site


@contextmanager
def edit_site(*, site: Site, actor: User, topic: Topic, action: str, subject: str = "") -> Iterator[None]:
    """Run an edit of content that guests see in one transaction, with `site` locked and reloaded.

    The lock makes count limits hold under concurrent requests, and makes a revoked grant take effect at once.
    """
    with transaction.atomic():
        lock_site(site)
        if actor.role == Role.STAFF:
            if not site.assist_granted:
                raise ForbiddenError("assist_not_granted", f"Site {site.id} does not grant assisted setup.")
            record_staff_action(site_id=site.id, actor=actor, action=action, subject=subject)
            notify_owners(site_id=site.id, topic=Topic.ASSISTANCE)
        yield
        publish_content_change(site_id=site.id, topic=topic)


def lock_site(site: Site) -> None:
    """Lock and reload `site`. Locks are taken in one order: site, then gift item, then payment."""
    site.refresh_from_db(from_queryset=Site.objects.select_for_update(no_key=True))


def publish_content_change(*, site_id: UUID, topic: Topic) -> None:
    """Invalidate the site's cached guest pages and notify its owners. Call it with the site locked."""
    Site.objects.filter(id=site_id).update(content_version=F("content_version") + 1)
    notify_owners(site_id=site_id, topic=topic)


def notify_owners(*, site_id: UUID, topic: Topic) -> None:
    broadcast_change(get_site_group(site_id), topic)
