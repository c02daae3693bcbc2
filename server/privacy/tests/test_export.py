import json
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

from accounts.tests.factories import UserFactory
from core.tests.clients import create_user_client
from guests.tests.factories import GuestFactory
from notifications.tests.smtp_server import get_text_body
from payments.tests.helpers import give_amount
from privacy.selectors import list_site_tables, list_user_tables
from privacy.tests.helpers import list_stored_files, run_sweeps
from sites.models import Site
from sites.tests.factories import add_co_owner
from uploads.tests.samples import create_jpeg, download_file, upload_file


def request_download_url(client):
    client.post("/api/me/data-export")
    return client.get("/api/me/data-export").json()["export"]["download_url"]


def download_archive(client):
    return ZipFile(BytesIO(download_file(client, request_download_url(client))))


def test_the_archive_holds_only_this_sites_guests(site, owner_client):
    GuestFactory(site=site, name="Ângela Brito")
    GuestFactory(name="Outro Casamento")

    guests = json.loads(download_archive(owner_client).read("data/guests.json"))

    assert [guest["name"] for guest in guests] == ["Ângela Brito"]


def test_every_table_that_refers_to_a_site_is_exported_or_exempt(site, owner):
    tables = {**list_site_tables(site=site), **list_user_tables(user=owner)}
    related_models = {relation.related_model for relation in Site._meta.related_objects}

    omitted_models = related_models - {table.model for table in tables.values()}

    assert {model.__name__ for model in omitted_models} == {"SiteOwner", "SlugClaim", "CoOwnerInvitation", "DataExport"}


def test_the_archive_holds_each_photo(owner_client):
    media = upload_file(owner_client, create_jpeg()).json()

    assert download_archive(owner_client).read(f"image/{media['id']}.jpg") == download_file(owner_client, media["url"])


def test_the_archive_holds_no_credentials(site, owner, owner_client):
    guest = GuestFactory(site=site)

    archive = download_archive(owner_client)

    text = b"".join(archive.read(name) for name in archive.namelist()).decode()
    assert guest.link_token not in text
    assert owner.password not in text


def test_the_archive_holds_a_gift_without_its_givers_address(site, owner_client):
    give_amount(site, 5000, giver_name="Davi Rocha", giver_email="davi@example.com")

    payments = download_archive(owner_client).read("data/gift_payments.json").decode()

    assert "Davi Rocha" in payments
    assert "davi@example.com" not in payments


def test_a_user_without_a_site_gets_their_account(db):
    user = UserFactory()

    [account] = json.loads(download_archive(create_user_client(user)).read("data/account.json"))

    assert account["email"] == user.email


def test_the_link_is_sent_by_email(owner_client, smtp_server):
    download_url = request_download_url(owner_client)

    assert download_url in get_text_body(smtp_server.messages[0])


def test_the_archive_is_deleted_after_two_days(owner_client, settings):
    download_url = request_download_url(owner_client)

    run_sweeps(after=timedelta(hours=48))

    assert (owner_client.get(download_url).status_code, list_stored_files(settings)) == (404, [])


def test_a_revoked_co_owners_link_stops_working(site, owner_client, anonymous_client):
    download_url = request_download_url(create_user_client(add_co_owner(site)))

    owner_client.delete(f"/api/sites/{site.id}/co-owner")

    assert anonymous_client.get(download_url).status_code == 404


def test_the_fourth_export_of_a_day_is_refused(owner_client):
    assert [owner_client.post("/api/me/data-export").status_code for _ in range(4)] == [202, 202, 202, 429]
