from typing import Any
from uuid import UUID

from accounts.models import User
from core.errors import ConflictError, InvalidInputError
from core.models import update_instance
from core.ordering import get_next_order, reorder_rows
from music.models import Track
from notifications.live_updates import Topic
from sites.models import Site
from sites.services.editing import edit_site
from uploads.models import MediaKind
from uploads.selectors import get_site_media
from uploads.services.deletion import release_media

MAX_TRACK_COUNT = 50


def create_track(
    *, site: Site, actor: User, title: str, artist: str = "", stream_url: str = "", media_id: UUID | None = None
) -> Track:
    require_one_source(media_id, stream_url)
    with edit_site(site=site, actor=actor, topic=Topic.MUSIC, action="track_created", subject=title):
        if site.tracks.count() >= MAX_TRACK_COUNT:
            raise ConflictError("track_limit_reached", f"A site holds at most {MAX_TRACK_COUNT} tracks.")
        media = get_site_media(site=site, media_id=media_id, kind=MediaKind.AUDIO) if media_id else None
        order = get_next_order(site.tracks.all())
        return site.tracks.create(title=title, artist=artist, media=media, stream_url=stream_url, order=order)


def update_track(*, track: Track, actor: User, changes: dict[str, Any]) -> Track:
    require_one_source(track.media_id, changes.get("stream_url", track.stream_url))
    with edit_site(site=track.site, actor=actor, topic=Topic.MUSIC, action="track_updated", subject=track.title):
        update_instance(track, changes)
    return track


def delete_track(*, track: Track, actor: User) -> None:
    with edit_site(site=track.site, actor=actor, topic=Topic.MUSIC, action="track_deleted", subject=track.title):
        track.delete()
        release_media(media_ids=[track.media_id])


def reorder_tracks(*, site: Site, actor: User, ids: list[UUID]) -> None:
    with edit_site(site=site, actor=actor, topic=Topic.MUSIC, action="tracks_reordered"):
        reorder_rows(site.tracks.all(), ids)


def set_autoplay(*, site: Site, actor: User, music_autoplay: bool) -> None:
    with edit_site(site=site, actor=actor, topic=Topic.SITE, action="autoplay_updated"):
        update_instance(site, {"music_autoplay": music_autoplay})


def require_one_source(media_id: UUID | None, stream_url: str) -> None:
    if bool(media_id) == bool(stream_url):
        raise InvalidInputError("required", "A track needs exactly one of media_id and stream_url.", field="stream_url")
