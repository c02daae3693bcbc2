import pytest

from albums.tests.factories import AlbumFactory


@pytest.fixture
def album(site):
    return AlbumFactory(site=site)


@pytest.fixture
def album_path(album):
    return f"/api/sites/{album.site_id}/albums/{album.id}"
