from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import Exists, F, ForeignObjectRel, OuterRef, QuerySet, Sum, TextField, Value
from django.db.models.expressions import Combinable
from django.db.models.functions import Concat

from core.errors import InvalidInputError
from sites.models import Site
from uploads.models import MediaFile, get_rendition_paths


def get_site_media(*, site: Site, media_id: UUID, kind: str, field: str = "media_id") -> MediaFile:
    """Return the file that a request's `field` refers to. A file of another site or kind is invalid input."""
    try:
        return site.media_files.get(id=media_id, kind=kind)
    except MediaFile.DoesNotExist as error:
        raise InvalidInputError("media_not_found", f"{field} matches no {kind} of the site.", field=field) from error


def list_renditions(image_url: str, image_width: int, has_renditions: bool) -> list[dict[str, Any]]:
    """The sized copies of an image, in ascending width. There are none until the worker has made them."""
    urls_by_width = get_rendition_paths(image_url, image_width) if has_renditions else {}
    return [{"width": width, "url": url} for width, url in urls_by_width.items()]


def build_image_columns(relation: str) -> dict[str, Combinable]:
    """The arguments of `values` that select what ImageRowSerializer reads from the MediaFile at `relation`."""
    return {
        "url": Concat(Value(settings.MEDIA_URL), f"{relation}__file", output_field=TextField()),
        **{name: F(f"{relation}__{name}") for name in ["width", "height", "placeholder", "has_renditions"]},
    }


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
