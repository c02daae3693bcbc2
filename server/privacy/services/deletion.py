"""The 30 days between a request to delete an account and its purge."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from accounts.models import Role, User
from core.errors import ConflictError, ForbiddenError
from core.formatting import format_long_date, get_regional_locale
from core.models import update_instance
from core.translations import translate
from notifications.live_updates import Topic, broadcast_change, get_user_group
from notifications.services import Notice, queue_notice
from sites.models import Site, SiteOwner
from sites.selectors import list_owned_sites, list_owners
from sites.services.editing import lock_site, publish_content_change

GRACE_PERIOD = timedelta(days=30)


@transaction.atomic
def request_deletion(*, user: User) -> User:
    """Schedule the purge. A primary owner's site goes with the account; a co-owner's stays."""
    if user.role != Role.COUPLE:
        raise ForbiddenError("permission_denied", "A staff account is removed with the remove_staff command.")
    site = lock_account(user)
    if user.purge_at:
        return user
    purge_at = timezone.now() + GRACE_PERIOD
    set_user_purge_time(user, purge_at)

    date = format_purge_date(purge_at, user, site)
    queue_account_notice("deletion_requested", user, date=date)
    if site:
        is_primary = is_primary_owner(site, user)
        if is_primary:
            set_site_purge_time(site, purge_at)
        for other_owner in list_owners(site=site).exclude(id=user.id):
            notice_name = "site_deletion_requested" if is_primary else "co_owner_deletion_requested"
            date = format_purge_date(purge_at, other_owner, site)
            queue_account_notice(notice_name, other_owner, date=date, name=user.name or user.email)
    return user


@transaction.atomic
def cancel_deletion(*, user: User) -> User:
    site = lock_account(user)
    if user.purge_at is None:
        return user
    require_grace_period(user.purge_at)
    set_user_purge_time(user, None)
    if site and is_primary_owner(site, user):
        set_site_purge_time(site, None)
    return user


@transaction.atomic
def take_over_site(*, site: Site, user: User) -> Site:
    """Swap the two owners and keep the site. The former primary owner stays a co-owner until their own purge."""
    lock_site(site)
    lock_user(user)
    if site.purge_at is None or not site.owners.filter(user=user, is_primary=False).exists():
        raise ConflictError("takeover_unavailable", "Only the co-owner of a site with purge_at can take it over.")
    if user.purge_at:
        raise ConflictError("deletion_pending", f"User {user.id} is scheduled for deletion.")
    require_grace_period(site.purge_at)

    former_owner = site.owners.get(is_primary=True).user
    site.owners.all().delete()
    SiteOwner.objects.create(site=site, user=user, is_primary=True)
    SiteOwner.objects.create(site=site, user=former_owner, is_primary=False)
    set_site_purge_time(site, None)
    queue_account_notice("site_taken_over", former_owner, name=user.name or user.email)
    return site


def lock_account(user: User) -> Site | None:
    """Lock and reload the user's site, then the user, and return the site."""
    site = list_owned_sites(user=user).first()
    if site:
        lock_site(site)
    lock_user(user)
    return site


def lock_user(user: User) -> None:
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))


def is_primary_owner(site: Site, user: User) -> bool:
    return site.owners.filter(user=user, is_primary=True).exists()


def require_grace_period(purge_at: datetime) -> None:
    if purge_at <= timezone.now():
        raise ConflictError("grace_period_ended", f"purge_at {purge_at.isoformat()} has passed.")


def set_user_purge_time(user: User, purge_at: datetime | None) -> None:
    update_instance(user, {"purge_at": purge_at})
    broadcast_change(get_user_group(user.id), Topic.ACCOUNT)


def set_site_purge_time(site: Site, purge_at: datetime | None) -> None:
    update_instance(site, {"purge_at": purge_at})
    publish_content_change(site_id=site.id, topic=Topic.SITE)


def format_purge_date(purge_at: datetime, reader: User, site: Site | None) -> str:
    local_time = purge_at.astimezone(ZoneInfo(site.time_zone)) if site else purge_at
    return format_long_date(local_time.date(), get_regional_locale(reader.locale, site.country_code if site else ""))


def queue_account_notice(notice_name: str, recipient: User, **values: str) -> None:
    notice = Notice(
        subject=translate(recipient.locale, f"account_notices.{notice_name}.subject", **values),
        paragraphs=translate(recipient.locale, f"account_notices.{notice_name}.body", **values).split("\n\n"),
    )
    queue_notice(recipient=recipient.email, locale=recipient.locale, notice=notice)
