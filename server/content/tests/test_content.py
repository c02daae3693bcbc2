import pytest

from content.models import TipPage
from sites.tests.factories import SiteFactory
from uploads.tests.factories import MediaFileFactory


def create_tip(client, site, title="Hospedagem", body_html="<p>Pousada do Amparo</p>"):
    return client.post(f"/api/sites/{site.id}/tips", {"title": title, "body_html": body_html})


def set_cover(client, site, media):
    return client.put(f"/api/sites/{site.id}/cover", {"media_id": media and media.id})


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<html><p>Nós <b>dois</b></p></html>", "<p>Nós <b>dois</b></p>"),
        ('<p onclick="x()" style="color:red">Oi<script>x()</script></p>', "<p>Oi</p>"),
        ('<p>Oi<img src="https://example.com/a.png"></p>', "<p>Oi</p>"),
        ('<a href="javascript:x()">Oi</a>', '<a rel="noopener noreferrer nofollow">Oi</a>'),
        ("<html><p>&nbsp;</p><br></html>", ""),
    ],
)
def test_the_story_is_sanitized_on_write(site, owner_client, html, expected):
    response = owner_client.put(f"/api/sites/{site.id}/story", {"story_html": html})

    assert response.json()["story_html"] == expected


def test_an_edited_tip_is_sanitized(site, owner_client):
    tip_id = create_tip(owner_client, site).json()["id"]

    response = owner_client.patch(f"/api/sites/{site.id}/tips/{tip_id}", {"body_html": "<p>Oi<script>x()</script></p>"})

    assert response.json()["body_html"] == "<p>Oi</p>"


def test_a_tip_without_text_is_refused(site, owner_client):
    assert list(create_tip(owner_client, site, body_html="<p> </p>").json()["field_errors"]) == ["body_html"]


def test_a_site_holds_thirty_tips_at_most(site, owner_client):
    TipPage.objects.bulk_create(TipPage(site=site, title="Dica", body_html="x", order=order) for order in range(30))

    assert create_tip(owner_client, site).json()["code"] == "tip_limit_reached"


def test_a_tip_missing_from_a_new_order_goes_last(site, owner_client):
    ids = [create_tip(owner_client, site, title).json()["id"] for title in "ABC"]

    owner_client.put(f"/api/sites/{site.id}/tips/order", {"ids": [ids[2], ids[1]]})

    assert [tip["title"] for tip in owner_client.get(f"/api/sites/{site.id}/tips").json()["results"]] == ["C", "B", "A"]


def test_a_replaced_cover_is_deleted(site, owner_client):
    first_photo, second_photo = MediaFileFactory.create_batch(2, site=site)
    set_cover(owner_client, site, first_photo)

    set_cover(owner_client, site, second_photo)

    assert list(site.media_files.all()) == [second_photo]


def test_another_sites_photo_cannot_be_the_cover(site, owner_client):
    assert set_cover(owner_client, site, MediaFileFactory(site=SiteFactory())).json()["code"] == "media_not_found"
