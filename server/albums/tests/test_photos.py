from functools import partial

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import UserFactory
from albums.models import Photo
from albums.services.photos import delete_photos
from albums.tests.factories import AlbumFactory, PhotoFactory, fill_album
from audit.models import AuditEntry
from core.models import update_instance
from core.tests.clients import create_user_client
from core.tests.concurrency import run_concurrently
from uploads.models import MediaFile
from uploads.tests.factories import MediaFileFactory


def add_photo(client, album_path, media, **fields):
    return client.post(f"{album_path}/photos", {"media_id": media.id, **fields})


def list_photo_ids(client, album_path):
    return [photo["id"] for photo in client.get(f"{album_path}/photos").json()["results"]]


def test_an_added_photo_keeps_its_caption_and_source(site, album_path, owner_client):
    image = MediaFileFactory(site=site)

    photo = add_photo(owner_client, album_path, image, caption="O pedido", source="instagram").json()

    assert (photo["url"], photo["caption"], photo["source"]) == (image.url, "O pedido", "instagram")


def test_adding_the_same_media_twice_adds_one_photo(site, album_path, owner_client):
    image = MediaFileFactory(site=site)

    first, second = (add_photo(owner_client, album_path, image).json() for _ in range(2))

    assert list_photo_ids(owner_client, album_path) == [first["id"]] == [second["id"]]


def test_media_of_another_site_is_refused(album_path, owner_client):
    assert add_photo(owner_client, album_path, MediaFileFactory()).json()["code"] == "media_not_found"


def test_audio_is_refused_as_a_photo(site, album_path, owner_client):
    audio = MediaFileFactory(site=site, audio=True)

    assert add_photo(owner_client, album_path, audio).json()["code"] == "media_not_found"


@pytest.mark.django_db(transaction=True)
def test_the_limit_of_2000_photos_spans_albums_and_holds_under_concurrent_requests(site, owner, album_path):
    fill_album(AlbumFactory(site=site), 1998)
    images = MediaFileFactory.create_batch(4, site=site)

    responses = run_concurrently(
        *[partial(add_photo, create_user_client(owner), album_path, image) for image in images]
    )

    codes = sorted(response.json().get("code", "added") for response in responses)
    assert (codes, Photo.objects.count()) == (["added", "added", "photo_limit_reached", "photo_limit_reached"], 2000)


def test_a_caption_can_be_changed(site, album, owner_client):
    photo = PhotoFactory(album=album)

    response = owner_client.patch(f"/api/sites/{site.id}/photos/{photo.id}", {"caption": "Noronha"})

    assert response.json()["caption"] == "Noronha"


def test_a_photo_of_another_site_is_not_found(site, owner_client):
    assert owner_client.patch(f"/api/sites/{site.id}/photos/{PhotoFactory().id}", {"caption": "x"}).status_code == 404


def test_photos_can_be_reordered(album, album_path, owner_client):
    ids = [str(photo.id) for photo in reversed(PhotoFactory.create_batch(3, album=album))]

    owner_client.put(f"{album_path}/photos/order", {"ids": ids})

    assert list_photo_ids(owner_client, album_path) == ids


def test_deleting_several_photos_keeps_those_of_other_albums(album, album_path, owner_client):
    first, second, kept = PhotoFactory.create_batch(3, album=album)
    foreign = PhotoFactory()

    owner_client.post(f"{album_path}/photos/delete", {"ids": [first.id, second.id, foreign.id]})

    assert set(MediaFile.objects.all()) == {kept.image, foreign.image}


def test_deleting_no_photos_succeeds(album_path, owner_client):
    assert owner_client.post(f"{album_path}/photos/delete", {"ids": []}).status_code == 204


def test_the_query_count_of_a_deletion_does_not_grow_with_its_photos(album, owner):
    first_id, *other_ids = (photo.id for photo in fill_album(album, 250))

    with CaptureQueriesContext(connection) as queries_for_one:
        delete_photos(album=album, actor=owner, ids=[first_id])
    with CaptureQueriesContext(connection) as queries_for_many:
        delete_photos(album=album, actor=owner, ids=other_ids)

    assert len(queries_for_many) == len(queries_for_one)


def test_a_deleted_photo_stays_as_the_sites_cover(site, album, album_path, owner_client):
    photo = PhotoFactory(album=album)
    update_instance(site, {"cover_photo": photo.image})

    owner_client.post(f"{album_path}/photos/delete", {"ids": [photo.id]})

    site.refresh_from_db()
    assert site.cover_photo == photo.image


def test_a_photo_added_by_staff_is_logged(site, album_path):
    update_instance(site, {"assist_granted": True})

    add_photo(create_user_client(UserFactory(staff=True)), album_path, MediaFileFactory(site=site))

    assert AuditEntry.objects.get().action == "photo_added"


def test_listing_photos_takes_a_fixed_number_of_queries(album, album_path, owner_client, django_assert_max_num_queries):
    fill_album(album, 50)

    with django_assert_max_num_queries(5):
        assert len(list_photo_ids(owner_client, album_path)) == 50
