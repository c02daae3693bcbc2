from django.db.models import QuerySet

from music.models import Track
from sites.models import Site


def list_tracks(*, site: Site) -> QuerySet[Track]:
    return site.tracks.select_related("media")
