import pytest

from music.models import Track
from uploads.tests.factories import MediaFileFactory


def create_track(client, site, **fields):
    return client.post(f"/api/sites/{site.id}/tracks", {"title": "Carinhoso", **fields})


@pytest.mark.parametrize(
    ("stream_url", "is_playable"),
    [("https://example.com/carinhoso.MP3?v=2", True), ("https://example.com/track/1?file=a.mp3", False)],
)
def test_only_a_direct_audio_link_plays_inside(site, owner_client, stream_url, is_playable):
    track = create_track(owner_client, site, stream_url=stream_url).json()

    assert track["audio_url"] == (stream_url if is_playable else None)


def test_an_uploaded_file_plays_inside(site, owner_client):
    media = MediaFileFactory(site=site, audio=True)

    assert create_track(owner_client, site, media_id=media.id).json()["audio_url"] == media.url


@pytest.mark.parametrize("stream_url", ["", "javascript:x()", "http://example.com/a.mp3", "carinhoso"])
def test_a_track_needs_a_file_or_an_https_link(site, owner_client, stream_url):
    assert list(create_track(owner_client, site, stream_url=stream_url).json()["field_errors"]) == ["stream_url"]


def test_a_photo_is_not_a_track(site, owner_client):
    assert create_track(owner_client, site, media_id=MediaFileFactory(site=site).id).json()["code"] == "media_not_found"


def test_a_site_holds_fifty_tracks_at_most(site, owner_client):
    link = "https://example.com/a"
    Track.objects.bulk_create(Track(site=site, title="Faixa", stream_url=link, order=order) for order in range(50))

    assert create_track(owner_client, site, stream_url=link).json()["code"] == "track_limit_reached"


def test_deleting_a_track_deletes_its_file(site, owner_client):
    track = create_track(owner_client, site, media_id=MediaFileFactory(site=site, audio=True).id).json()

    owner_client.delete(f"/api/sites/{site.id}/tracks/{track['id']}")

    assert not site.media_files.exists()


def test_the_track_list_takes_no_query_for_each_file(site, owner_client, django_assert_max_num_queries):
    for media in MediaFileFactory.create_batch(8, site=site, audio=True):
        create_track(owner_client, site, media_id=media.id)

    with django_assert_max_num_queries(4):
        owner_client.get(f"/api/sites/{site.id}/tracks")
