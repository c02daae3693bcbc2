from albums.services.albums import ensure_default_album
from albums.tests.factories import AlbumFactory, PhotoFactory
from uploads.models import MediaFile


def list_albums(client, site):
    return client.get(f"/api/sites/{site.id}/albums").json()["results"]


def test_every_site_has_one_default_album_in_its_language(site, owner_client):
    list_albums(owner_client, site)

    albums = list_albums(owner_client, site)

    assert [(album["title"], album["is_default"], album["cover"]) for album in albums] == [("Nossas fotos", True, None)]


def test_a_new_album_goes_last(site, owner_client):
    owner_client.post(f"/api/sites/{site.id}/albums", {"title": "Ensaio", "style": "story"})

    albums = list_albums(owner_client, site)

    assert [(album["title"], album["style"]) for album in albums] == [("Nossas fotos", "mosaic"), ("Ensaio", "story")]


def test_albums_can_be_reordered(site, album, owner_client):
    ids = [str(ensure_default_album(site=site).id), str(album.id)]

    owner_client.put(f"/api/sites/{site.id}/albums/order", {"ids": ids})

    assert [album["id"] for album in list_albums(owner_client, site)] == ids


def test_a_site_holds_30_albums_at_most(site, owner_client):
    AlbumFactory.create_batch(29, site=site)

    response = owner_client.post(f"/api/sites/{site.id}/albums", {"title": "Mais um"})

    assert response.json()["code"] == "album_limit_reached"


def test_the_default_album_cannot_be_deleted(site, owner_client):
    response = owner_client.delete(f"/api/sites/{site.id}/albums/{ensure_default_album(site=site).id}")

    assert response.json()["code"] == "default_album"


def test_deleting_an_album_deletes_its_media(album, album_path, owner_client):
    PhotoFactory.create_batch(2, album=album)

    response = owner_client.delete(album_path)

    assert (response.status_code, MediaFile.objects.count()) == (204, 0)


def test_the_chosen_photo_is_the_cover(album, album_path, owner_client):
    _first, second = PhotoFactory.create_batch(2, album=album)

    response = owner_client.patch(album_path, {"cover_photo_id": second.id})

    assert response.json()["cover"]["url"] == second.image.url


def test_the_first_photo_replaces_a_deleted_cover(site, album, album_path, owner_client):
    first, second, _third = PhotoFactory.create_batch(3, album=album)
    owner_client.patch(album_path, {"cover_photo_id": second.id})

    owner_client.post(f"{album_path}/photos/delete", {"ids": [second.id]})

    assert list_albums(owner_client, site)[0]["cover_photo_id"] == str(first.id)


def test_a_photo_of_another_album_cannot_be_the_cover(album_path, owner_client):
    assert owner_client.patch(album_path, {"cover_photo_id": PhotoFactory().id}).json()["code"] == "photo_not_found"


def test_an_album_of_another_site_is_not_found(site, owner_client):
    assert owner_client.delete(f"/api/sites/{site.id}/albums/{AlbumFactory().id}").status_code == 404


def test_listing_albums_takes_a_fixed_number_of_queries(site, owner_client, django_assert_max_num_queries):
    ensure_default_album(site=site)
    PhotoFactory.create_batch(10, album__site=site)

    with django_assert_max_num_queries(5):
        assert len(list_albums(owner_client, site)) == 11
