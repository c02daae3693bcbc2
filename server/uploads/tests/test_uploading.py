from functools import partial

import pytest
from django.core.files.storage import default_storage

from accounts.tests.factories import UserFactory
from core.tests.clients import create_user_client
from core.tests.concurrency import run_concurrently
from sites.tests.factories import SiteFactory
from uploads.services.storing import MAX_FILE_BYTES
from uploads.tests.samples import (
    create_flac,
    create_jpeg,
    create_mp3,
    create_mp4,
    create_wav,
    download_file,
    upload_file,
)


def list_stored_files(site):
    return default_storage.listdir(str(site.id))[1]


def test_an_upload_returns_an_absolute_url_and_the_dimensions(site, owner_client):
    response = upload_file(owner_client, create_jpeg((300, 500)))

    media = response.json()
    assert (response.status_code, media["width"], media["height"]) == (201, 300, 500)
    assert media["url"] == f"http://localhost:8000/media/{site.id}/{media['id'].replace('-', '')}.jpg"


def test_a_file_of_exactly_20_mb_is_accepted(owner_client):
    assert upload_file(owner_client, create_jpeg().ljust(MAX_FILE_BYTES, b"\0")).status_code == 201


def test_a_file_one_byte_over_20_mb_is_refused(owner_client):
    response = upload_file(owner_client, create_jpeg().ljust(MAX_FILE_BYTES + 1, b"\0"))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_an_oversized_request_is_refused_before_its_body_is_read(owner_client):
    response = owner_client.generic(
        "POST", "/api/media", b"unread", "multipart/form-data; boundary=x", CONTENT_LENGTH=str(10**9)
    )

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_a_repeated_upload_id_returns_the_first_file(owner_client):
    first, second = (upload_file(owner_client, create_jpeg(), upload_id="a1").json() for _ in range(2))

    assert second["id"] == first["id"]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_retries_store_one_file(site, owner):
    retries = [partial(upload_file, create_user_client(owner), create_mp3(), upload_id="a1") for _ in range(3)]

    responses = run_concurrently(*retries)

    assert (len({response.json()["id"] for response in responses}), len(list_stored_files(site))) == (1, 1)


@pytest.mark.usefixtures("storage_backend")
def test_an_upload_past_the_quota_is_refused_and_leaves_no_file(site, owner_client, settings):
    settings.MEDIA_QUOTA_BYTES = 100

    response = upload_file(owner_client, create_jpeg())

    assert (response.status_code, response.json()["code"], list_stored_files(site)) == (409, "storage_full", [])


def test_audio_returns_its_tags(owner_client):
    media = upload_file(owner_client, create_mp3(title="Anunciação", artist="Alceu Valença"), name="x.jpg").json()

    fields = (media["kind"], media["title"], media["artist"], media["duration_seconds"])
    assert fields == ("audio", "Anunciação", "Alceu Valença", 3)


def test_audio_is_served_without_its_tags(owner_client):
    media = upload_file(owner_client, create_mp3(title="Comprador")).json()

    assert b"Comprador" not in download_file(owner_client, media["url"])


@pytest.mark.parametrize(
    ("extension", "content"),
    [("wav", create_wav()), ("flac", create_flac()), ("m4a", create_mp4(b"soun"))],
    ids=["wav", "flac", "m4a"],
)
def test_audio_without_tags_is_recognized_by_its_content(owner_client, extension, content):
    media = upload_file(owner_client, content).json()

    assert (media["title"], media["url"].rpartition(".")[2]) == ("", extension)


def test_a_video_with_sound_is_not_taken_for_audio(owner_client):
    assert upload_file(owner_client, create_mp4(b"vide", b"soun")).json()["code"] == "file_type_unsupported"


def test_an_anonymous_upload_is_refused(anonymous_client):
    assert upload_file(anonymous_client, create_jpeg()).status_code == 401


def test_an_owner_cannot_upload_to_another_site(owner_client):
    assert upload_file(owner_client, create_jpeg(), site_id=SiteFactory().id).status_code == 404


@pytest.mark.parametrize(("assist_granted", "status_code"), [(True, 201), (False, 404)])
def test_staff_upload_only_with_the_grant(db, assist_granted, status_code):
    site = SiteFactory(assist_granted=assist_granted)

    response = upload_file(create_user_client(UserFactory(staff=True)), create_jpeg(), site_id=site.id)

    assert response.status_code == status_code
