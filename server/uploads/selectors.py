from dataclasses import dataclass
from uuid import UUID

from django.conf import settings
from django.db.models import Exists, ForeignObjectRel, OuterRef, QuerySet, Sum

from core.errors import InvalidInputError
from sites.models import Site
from uploads.models import MediaFile


@dataclass(frozen=True)
class Rendition:
    width: int
    url: str


def get_site_media(*, site: Site, media_id: UUID, kind: str, field: str = "media_id") -> MediaFile:
    """Return the file that a request's `field` refers to. A file of another site or kind is invalid input."""
    try:
        return site.media_files.get(id=media_id, kind=kind)
    except MediaFile.DoesNotExist as error:
        raise InvalidInputError("media_not_found", f"{field} matches no {kind} of the site.", field=field) from error


def list_renditions(image: MediaFile) -> list[Rendition]:
    """The sized copies of `image` in ascending width. The list is empty until the worker has made them."""
    if not image.has_renditions:
        return []
    return [Rendition(width, f"{settings.MEDIA_URL}{name}") for width, name in image.get_rendition_names().items()]


def get_used_storage_bytes(*, site: Site) -> int:
    return int(site.media_files.aggregate(total=Sum("size_bytes", default=0))["total"])


def list_unreferenced_media() -> QuerySet[MediaFile]:
    """The files that no foreign key of any model points to."""
    media_files = MediaFile.objects.all()
    for relation in MediaFile._meta.get_fields(include_hidden=True):
        if isinstance(relation, ForeignObjectRel):
            referrers = relation.field.model._base_manager.filter(**{relation.field.name: OuterRef("pk")})
            media_files = media_files.filter(~Exists(referrers))
    return media_files
