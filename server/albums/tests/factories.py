import factory

from albums.models import Album, Photo
from sites.tests.factories import SiteFactory
from uploads.models import MediaFile
from uploads.tests.factories import MediaFileFactory


class AlbumFactory(factory.django.DjangoModelFactory):
    site = factory.SubFactory(SiteFactory)
    title = "Ensaio"

    class Meta:
        model = Album


class PhotoFactory(factory.django.DjangoModelFactory):
    album = factory.SubFactory(AlbumFactory)
    original = factory.SubFactory(MediaFileFactory, site=factory.SelfAttribute("..album.site"))
    image = factory.SelfAttribute("original")
    order = factory.Sequence(int)

    class Meta:
        model = Photo


def fill_album(album, photo_count):
    images = MediaFile.objects.bulk_create(MediaFileFactory.build_batch(photo_count, site=album.site))
    return Photo.objects.bulk_create(PhotoFactory.build(album=album, original=image) for image in images)
