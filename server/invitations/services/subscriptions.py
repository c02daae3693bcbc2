from guests.models import Guest
from notifications.live_updates import Topic
from sites.services.editing import notify_owners


def set_unsubscribed(*, guest: Guest, is_unsubscribed: bool) -> None:
    """Apply the choice to the address, which several guests of the site may share."""
    Guest.objects.filter(site_id=guest.site_id, email=guest.email).update(is_unsubscribed=is_unsubscribed)
    guest.is_unsubscribed = is_unsubscribed
    notify_owners(site_id=guest.site_id, topic=Topic.GUESTS)
