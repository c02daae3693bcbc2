from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import Role, User
from co_owners.models import CoOwnerInvitation
from core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from core.rate_limits import RateLimit, consume_rate_limit
from core.translations import translate
from notifications.live_updates import Topic, broadcast_change, get_user_group
from notifications.services import Notice, queue_notice
from sites.models import Site, SiteOwner
from sites.services.editing import lock_site, notify_owners

INVITATION_LIFETIME = timedelta(days=7)
INVITATIONS_PER_SITE = RateLimit("co_owner_invitations_per_site", 10, timedelta(days=1))


@transaction.atomic
def invite_co_owner(*, site: Site, actor: User, email: str) -> None:
    """Replace the site's invitation. The result is the same whether or not `email` has an account."""
    lock_site(site)
    if email == actor.email:
        raise InvalidInputError("co_owner_is_self", "email is the caller's own address.", field="email")
    require_no_co_owner(site)
    if site.purge_at:
        raise ConflictError("deletion_pending", f"Site {site.id} is scheduled for deletion.")
    consume_rate_limit(INVITATIONS_PER_SITE, site.id)

    cancel_invitation(site=site)
    expires_at = timezone.now() + INVITATION_LIFETIME
    CoOwnerInvitation.objects.create(site=site, inviter=actor, email=email, expires_at=expires_at)
    queue_owner_notice("invited", recipient=email, locale=actor.locale, site=site, actor=actor)
    notify_invitee(email)


@transaction.atomic
def cancel_invitation(*, site: Site) -> None:
    lock_site(site)
    for invitation in CoOwnerInvitation.objects.filter(site=site):
        invitation.delete()
        notify_invitee(invitation.email)
    notify_owners(site_id=site.id, topic=Topic.SITE)


@transaction.atomic
def accept_invitation(*, invitation: CoOwnerInvitation, user: User) -> Site:
    if user.role != Role.COUPLE:
        raise ForbiddenError("permission_denied", "A staff account cannot own a site.")
    site = invitation.site
    consume_invitation(invitation)
    require_no_co_owner(site)
    if user.purge_at or site.purge_at:
        raise ConflictError("deletion_pending", f"User {user.id} or site {site.id} is scheduled for deletion.")
    _, is_first_site = SiteOwner.objects.get_or_create(user=user, defaults={"site": site, "is_primary": False})
    if not is_first_site:
        raise ConflictError("site_already_owned", f"User {user.id} already owns a site.")

    inviter = invitation.inviter
    queue_owner_notice("joined", recipient=inviter.email, locale=inviter.locale, site=site, actor=user)
    broadcast_change(get_user_group(user.id), Topic.ACCOUNT)
    return site


@transaction.atomic
def consume_invitation(invitation: CoOwnerInvitation) -> None:
    """Delete the invitation, when its invitee accepts or declines it."""
    lock_site(invitation.site)
    deleted_count, _ = CoOwnerInvitation.objects.filter(id=invitation.id).delete()
    if not deleted_count:
        raise NotFoundError("not_found", f"CoOwnerInvitation {invitation.id} was already used or cancelled.")
    notify_owners(site_id=invitation.site_id, topic=Topic.SITE)


@transaction.atomic
def remove_co_owner(*, site: Site, actor: User) -> None:
    """The primary owner revokes the co-owner, or the co-owner leaves. The primary owner is never removed."""
    lock_site(site)
    co_ownership = site.owners.filter(is_primary=False).first()
    if co_ownership is None:
        return
    co_ownership.delete()

    has_left = co_ownership.user == actor
    recipient = site.owners.get().user if has_left else co_ownership.user
    notice_name = "left" if has_left else "removed"
    queue_owner_notice(notice_name, recipient=recipient.email, locale=recipient.locale, site=site, actor=actor)
    broadcast_change(get_user_group(co_ownership.user_id), Topic.ACCOUNT)
    notify_owners(site_id=site.id, topic=Topic.SITE)


def delete_expired_invitations() -> None:
    CoOwnerInvitation.objects.filter(expires_at__lte=timezone.now()).delete()


def require_no_co_owner(site: Site) -> None:
    if site.owners.filter(is_primary=False).exists():
        raise ConflictError("co_owner_limit_reached", f"Site {site.id} already has a co-owner.")


def notify_invitee(email: str) -> None:
    for user_id in User.objects.filter(email=email).values_list("id", flat=True):
        broadcast_change(get_user_group(user_id), Topic.ACCOUNT)


def queue_owner_notice(notice_name: str, *, recipient: str, locale: str, site: Site, actor: User) -> None:
    values = {
        "name": actor.name or actor.email,
        "couple": site.couple_names,
        "email": recipient,
        "day_count": INVITATION_LIFETIME.days,
    }
    notice = Notice(
        subject=translate(locale, f"co_owner.{notice_name}.subject", **values),
        paragraphs=translate(locale, f"co_owner.{notice_name}.body", **values).split("\n\n"),
    )
    queue_notice(recipient=recipient, locale=locale, notice=notice)
