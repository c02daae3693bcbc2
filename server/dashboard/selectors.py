from typing import Any

from django.db.models import F, Func, IntegerField, QuerySet, Subquery

from albums.models import Photo
from guests.selectors import count_rsvps
from payments.selectors import get_gift_total_cents
from sites.models import Site


def get_site_summary(*, site: Site) -> dict[str, Any]:
    """The figures of My Site, in three queries at any size."""
    row_sets: dict[str, QuerySet] = {
        "event_count": site.events.all(),
        "tip_count": site.tip_pages.all(),
        "track_count": site.tracks.all(),
        "photo_count": Photo.objects.filter(album__site=site),
        "gift_item_count": site.gift_items.filter(archived=False),
        "invited_count": site.guests.filter(invited_at__isnull=False),
        "unread_message_count": site.messages.filter(is_read=False),
    }
    counts = {name: build_count_subquery(rows) for name, rows in row_sets.items()}
    return {
        **Site.objects.filter(id=site.id).values(**counts).get(),
        "rsvp_counts": count_rsvps(site=site),
        "gift_total_cents": get_gift_total_cents(site=site),
        "has_story": bool(site.story_html),
        "has_cover_photo": site.cover_photo_id is not None,
    }


def build_count_subquery(rows: QuerySet) -> Subquery:
    return Subquery(rows.order_by().values(row_count=Func(F("id"), function="COUNT")), output_field=IntegerField())
