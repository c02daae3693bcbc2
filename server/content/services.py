from typing import Any
from uuid import UUID

from accounts.models import User
from content.models import TipPage
from content.rich_text import require_rich_text, sanitize_rich_text
from core.errors import ConflictError
from core.models import update_instance
from core.ordering import get_next_order, reorder_rows
from notifications.live_updates import Topic
from sites.models import Site
from sites.services.editing import edit_site
from uploads.models import MediaKind
from uploads.selectors import get_site_media
from uploads.services.deletion import release_media

MAX_TIP_COUNT = 30


def update_story(*, site: Site, actor: User, story_html: str) -> Site:
    with edit_site(site=site, actor=actor, topic=Topic.SITE, action="story_updated"):
        update_instance(site, {"story_html": sanitize_rich_text(story_html)})
    return site


def set_cover_photo(*, site: Site, actor: User, media_id: UUID | None) -> Site:
    with edit_site(site=site, actor=actor, topic=Topic.SITE, action="cover_updated"):
        previous_media_id = site.cover_photo_id
        cover_photo = get_site_media(site=site, media_id=media_id, kind=MediaKind.IMAGE) if media_id else None
        update_instance(site, {"cover_photo": cover_photo})
        release_media(media_ids=[previous_media_id])
    return site


def create_tip(*, site: Site, actor: User, title: str, body_html: str) -> TipPage:
    body_html = require_rich_text(body_html, "body_html")
    with edit_site(site=site, actor=actor, topic=Topic.TIPS, action="tip_created", subject=title):
        if site.tip_pages.count() >= MAX_TIP_COUNT:
            raise ConflictError("tip_limit_reached", f"A site holds at most {MAX_TIP_COUNT} tips.")
        return site.tip_pages.create(title=title, body_html=body_html, order=get_next_order(site.tip_pages.all()))


def update_tip(*, tip: TipPage, actor: User, changes: dict[str, Any]) -> TipPage:
    if "body_html" in changes:
        changes = {**changes, "body_html": require_rich_text(changes["body_html"], "body_html")}
    with edit_site(site=tip.site, actor=actor, topic=Topic.TIPS, action="tip_updated", subject=tip.title):
        update_instance(tip, changes)
    return tip


def delete_tip(*, tip: TipPage, actor: User) -> None:
    with edit_site(site=tip.site, actor=actor, topic=Topic.TIPS, action="tip_deleted", subject=tip.title):
        tip.delete()


def reorder_tips(*, site: Site, actor: User, ids: list[UUID]) -> None:
    with edit_site(site=site, actor=actor, topic=Topic.TIPS, action="tips_reordered"):
        reorder_rows(site.tip_pages.all(), ids)
