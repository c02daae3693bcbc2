from accounts.models import User
from cards.models import CardWording
from notifications.live_updates import Topic
from sites.models import Site
from sites.services.editing import edit_site


def update_wording(*, site: Site, actor: User, kind: str, changes: dict[str, str | None]) -> None:
    with edit_site(site=site, actor=actor, topic=Topic.SITE, action="site_updated"):
        CardWording.objects.update_or_create(site=site, kind=kind, defaults=changes)
    site.refresh_from_db(fields=["content_version"])
