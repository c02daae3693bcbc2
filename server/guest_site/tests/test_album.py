import pytest

from albums.tests.factories import AlbumFactory, PhotoFactory, fill_album
from guest_site.tests.helpers import open_page
from sites.tests.factories import SiteFactory
from uploads.tests.factories import MediaFileFactory


def get_album_section(client, site):
    return client.get(f"/api/guest/sites/{site.slug}").json()["sections"]["album"]


def test_a_site_without_photos_has_no_album_section(site, anonymous_client):
    AlbumFactory(site=site)

    assert get_album_section(anonymous_client, site) is None


def test_the_section_previews_the_first_album_that_has_photos(site, anonymous_client):
    AlbumFactory(site=site, title="Vazio")
    fill_album(AlbumFactory(site=site, title="Viagem", style="story"), 5)

    section = get_album_section(anonymous_client, site)

    assert [(album["title"], album["photo_count"]) for album in section["albums"]] == [("Viagem", 5)]
    assert len(section["photos"]) == 3


def test_a_new_photo_appears_on_a_cached_home_page(site, browser, owner_client):
    album, image = AlbumFactory(site=site), MediaFileFactory(site=site)
    open_page(browser, site)

    owner_client.post(f"/api/sites/{site.id}/albums/{album.id}/photos", {"media_id": image.id})

    assert image.url.replace(".jpg", "-320.webp 320w") in open_page(browser, site).text


@pytest.mark.parametrize("style", ["grid", "mosaic", "story"])
def test_images_load_lazily_with_their_dimensions(site, browser, style):
    photo = PhotoFactory(album__site=site, album__style=style)

    html = open_page(browser, site, f"/albums/{photo.album_id}").text

    assert 'width="1600" height="1200" loading="lazy"' in html


def test_a_caption_stays_text(site, browser):
    photo = PhotoFactory(album__site=site, album__style="story", caption='"><b>{{ oi }}</b>')

    html = open_page(browser, site, f"/albums/{photo.album_id}").text

    assert "<b>" not in html
    assert "&quot;&gt;&lt;b&gt;{{ oi }}&lt;/b&gt;" in html


def test_the_second_page_continues_the_numbering(site, browser):
    album = AlbumFactory(site=site)
    fill_album(album, 73)

    html = open_page(browser, site, f"/albums/{album.id}?page=2").text

    assert (html.count("data-photo-number"), "Foto 73 de 73" in html) == (1, True)


def test_the_slides_list_the_whole_album(site, browser):
    album = AlbumFactory(site=site)
    fill_album(album, 73)

    assert len(open_page(browser, site, f"/albums/{album.id}/slides").json()["slides"]) == 73


@pytest.mark.parametrize("path_suffix", ["", "/slides"])
def test_an_album_of_another_site_is_not_found(site, browser, path_suffix):
    assert open_page(browser, site, f"/albums/{PhotoFactory().album_id}{path_suffix}").status_code == 404


def test_the_public_api_hides_the_original_of_an_edited_photo(site, anonymous_client):
    photo = PhotoFactory(album__site=site, image=MediaFileFactory(site=site), edit={"rotation": 90})

    body = anonymous_client.get(f"/api/guest/sites/{site.slug}/albums/{photo.album_id}/photos").text

    assert (photo.image.url in body, photo.original.url in body) == (True, False)


def test_the_public_api_hides_the_photos_of_a_draft(anonymous_client):
    draft = SiteFactory()
    photo = PhotoFactory(album__site=draft)

    assert anonymous_client.get(f"/api/guest/sites/{draft.slug}/albums/{photo.album_id}/photos").status_code == 404
