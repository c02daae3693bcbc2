from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from co_owners.models import CoOwnerInvitation
from sites.models import Site, SiteOwner


def list_valid_invitations() -> QuerySet[CoOwnerInvitation]:
    return CoOwnerInvitation.objects.filter(expires_at__gt=timezone.now())


def list_received_invitations(*, user: User) -> QuerySet[CoOwnerInvitation]:
    invitations = list_valid_invitations().filter(email=user.email, site__purge_at=None)
    return invitations.select_related("site", "inviter").order_by("-created_at")


def get_ownership(*, site: Site) -> dict[str, object]:
    return {
        "owners": SiteOwner.objects.filter(site=site).select_related("user").order_by("-is_primary"),
        "invitation": list_valid_invitations().filter(site=site).first(),
    }
