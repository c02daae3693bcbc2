from datetime import timedelta

import pytest
import time_machine
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone

from core.models import update_instance
from uploads import tasks
from uploads.models import MediaFile
from uploads.serializers import ImageSerializer
from uploads.services.deletion import delete_media
from uploads.services.storing import store_upload
from uploads.tests.factories import MediaFileFactory
from uploads.tests.samples import create_jpeg, download_image, upload_file


@pytest.mark.usefixtures("storage_backend")
def test_renditions_have_standard_widths_and_never_enlarge(owner_client):
    upload_file(owner_client, create_jpeg((1200, 600)))

    renditions = ImageSerializer(MediaFile.objects.get()).data["renditions"]
    sizes = [download_image(owner_client, rendition["url"]).size for rendition in renditions]
    assert sizes == [(320, 160), (640, 320), (1080, 540), (1200, 600)]


def test_an_image_lists_no_renditions_before_they_exist(site):
    image = store_upload(site=site, file=ContentFile(create_jpeg()))

    assert ImageSerializer(image).data["renditions"] == []


def test_the_placeholder_is_a_small_data_uri(site):
    placeholder = store_upload(site=site, file=ContentFile(create_jpeg())).placeholder

    assert placeholder.startswith("data:image/webp;base64,")
    assert len(placeholder) < 300


def test_new_renditions_raise_the_content_version_once(site):
    image = store_upload(site=site, file=ContentFile(create_jpeg()))

    tasks.create_image_renditions(str(image.id))
    tasks.create_image_renditions(str(image.id))

    site.refresh_from_db()
    assert site.content_version == 1


def test_the_sweep_makes_renditions_whose_task_was_lost(site, django_capture_on_commit_callbacks):
    store_upload(site=site, file=ContentFile(create_jpeg()))

    with time_machine.travel(timezone.now() + timedelta(minutes=3)), django_capture_on_commit_callbacks(execute=True):
        tasks.sweep_renditions()

    assert MediaFile.objects.get().has_renditions


@pytest.mark.usefixtures("storage_backend")
def test_deleting_media_removes_the_file_and_its_renditions(site, owner_client):
    upload_file(owner_client, create_jpeg())

    delete_media(media_files=site.media_files.all())
    tasks.delete_files()

    assert default_storage.listdir(str(site.id))[1] == []


def test_the_sweep_deletes_only_old_files_that_nothing_refers_to(site):
    two_days_ago = timezone.now() - timedelta(days=2)
    cover, _abandoned = MediaFileFactory.create_batch(2, site=site, created_at=two_days_ago)
    recent = MediaFileFactory(site=site)
    update_instance(site, {"cover_photo": cover})

    tasks.sweep_abandoned_media()

    assert set(MediaFile.objects.all()) == {cover, recent}
