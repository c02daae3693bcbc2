from urllib.parse import urlsplit

import pytest

from uploads.tests.samples import create_wav, upload_file

pytestmark = pytest.mark.usefixtures("storage_backend")
AUDIO = create_wav()


@pytest.fixture
def audio_path(storage_backend, owner_client):
    return urlsplit(upload_file(owner_client, AUDIO).json()["url"]).path


def test_a_file_is_served_on_a_guest_host(site, browser, audio_path):
    response = browser.get(audio_path, HTTP_HOST=f"{site.slug}.localhost:8000")

    assert (response.status_code, response["Content-Type"], response.getvalue()) == (200, "audio/wav", AUDIO)


@pytest.mark.parametrize(
    ("byte_range", "start", "stop"),
    [("0-1", 0, 2), ("100-", 100, len(AUDIO)), ("-10", len(AUDIO) - 10, len(AUDIO)), ("5-999999", 5, len(AUDIO))],
)
def test_a_range_request_gets_only_those_bytes(browser, audio_path, byte_range, start, stop):
    response = browser.get(audio_path, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response["Content-Range"]) == (206, f"bytes {start}-{stop - 1}/{len(AUDIO)}")
    assert response.getvalue() == AUDIO[start:stop]


def test_a_range_past_the_end_is_not_satisfiable(browser, audio_path):
    assert browser.get(audio_path, headers={"Range": "bytes=999999-"}).status_code == 416


@pytest.mark.parametrize("file_name", ["{site_id}/0000.jpg", "{site_id}/../../manage.py", "{site_id}"])
def test_a_name_that_is_not_a_stored_file_is_not_found(site, browser, file_name):
    assert browser.get(f"/media/{file_name.format(site_id=site.id)}").status_code == 404
