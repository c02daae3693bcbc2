import uuid

import factory

from sites.tests.factories import SiteFactory
from uploads.models import MediaFile, MediaKind


class MediaFileFactory(factory.django.DjangoModelFactory):
    """A row with no file in storage."""

    site = factory.SubFactory(SiteFactory)
    kind = MediaKind.IMAGE
    file = factory.LazyAttribute(lambda media: f"{media.site.id}/{uuid.uuid4().hex}.jpg")
    width = 1600
    height = 1200
    has_renditions = True

    class Meta:
        model = MediaFile

    class Params:
        audio = factory.Trait(
            kind=MediaKind.AUDIO,
            file=factory.LazyAttribute(lambda media: f"{media.site.id}/{uuid.uuid4().hex}.mp3"),
            width=0,
            height=0,
            has_renditions=False,
            duration_seconds=180,
        )
