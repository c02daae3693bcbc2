"""No form, query string, path or header of a wedding site gives a server error."""

from urllib.parse import quote, urlencode

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from albums.tests.factories import PhotoFactory
from config.tests.bad_values import BAD_STRINGS, encode_text
from config.tests.sample_requests import roll_back_writes
from gifts.tests.factories import GiftItemFactory
from guest_site.tests.helpers import get_host, open_page, submit_form
from guests.tests.factories import GuestFactory
from payments.tests.helpers import start_payment

FORM_CONTENT_TYPE = "application/x-www-form-urlencoded"
VALID_FORMS = [
    ("/rsvp", {"name": "Conceição Araújo"}),
    ("/rsvp", {"invite_code": "A011CD"}),
    ("/rsvp/{link_token}", {"everyone": "", "attending-0": "yes", "name-0": "Ana", "dietary-0": "Sem glúten"}),
    ("/messages", {"author": "Davi", "body": "Felicidades!"}),
    (
        "/gifts/{item_id}",
        {
            "shares_bought": "1",
            "giver_name": "Davi",
            "giver_email": "davi@example.com",
            "note": "Boa viagem!",
            "payment_method": "card",
            "expected_unit_price_cents": "5000",
        },
    ),
]
# Each `{value}` is a part of the URL that a visitor controls.
URL_TEMPLATES = [
    "/{value}",
    "/?preview={value}",
    "/i/{value}",
    "/rsvp/{value}",
    "/rsvp/{link_token}/confirmed/{value}",
    "/gifts?category={value}&sort={value}",
    "/gifts/payments/{payment_id}?token={value}",
    "/albums/{album_id}?page={value}",
    "/messages?page={value}",
    "/media/{value}",
    "/card-images/sites/{value}/invitation.jpg",
    "/card-images/guests/{value}/invitation.jpg",
    "/layout-assets/{value}/fonts/{value}.ttf",
]
HEADER_NAMES = ["Accept-Encoding", "Accept-Language", "Content-Type", "Cookie", "Range", "X-Forwarded-For"]

generate_bytes = (strategies.sampled_from(BAD_STRINGS) | strategies.text()).map(encode_text) | strategies.binary()
reuse_fixtures = settings(suppress_health_check=[HealthCheck.function_scoped_fixture])


@pytest.fixture
def ids(site):
    item = GiftItemFactory(site=site)
    return {
        "link_token": GuestFactory(site=site, invite_code="A011CD").link_token,
        "item_id": item.id,
        "payment_id": start_payment(item).id,
        "album_id": PhotoFactory(album__site=site).album_id,
    }


@pytest.mark.parametrize(("path", "fields"), VALID_FORMS)
def test_a_valid_form_redirects(browser, site, ids, path, fields):
    assert submit_form(browser, site, path.format(**ids), fields).status_code in (302, 303)


@pytest.mark.parametrize(("path", "fields"), VALID_FORMS)
@reuse_fixtures
@given(data=strategies.data())
def test_a_form_with_any_values_is_accepted_or_shown_again(browser, site, ids, path, fields, data):
    changes = data.draw(strategies.dictionaries(strategies.sampled_from(list(fields)), generate_bytes, min_size=1))
    body = urlencode({**fields, **changes})

    with roll_back_writes():
        response = submit_form(browser, site, path.format(**ids), body, content_type=FORM_CONTENT_TYPE)

    assert response.status_code in (302, 303) or (response.status_code < 500 and b"<form" in response.content)


@pytest.mark.parametrize(("path", "fields"), VALID_FORMS)
@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data", "multipart/form-data; boundary=a"])
def test_a_body_that_is_no_form_is_a_client_error(browser, site, ids, path, fields, content_type):
    response = browser.generic("POST", path.format(**ids), "[" * 100_000, content_type, HTTP_HOST=get_host(site))

    assert response.status_code == 400


@pytest.mark.parametrize("url_template", URL_TEMPLATES)
def test_a_bad_value_in_a_url_shows_a_page_or_is_not_found(browser, site, ids, url_template):
    urls = [url_template.format(value=quote(encode_text(value)), **ids) for value in BAD_STRINGS]

    assert {open_page(browser, site, url).status_code for url in urls} <= {200, 403, 404}


@reuse_fixtures
@given(name=strategies.sampled_from(HEADER_NAMES), value=generate_bytes)
def test_a_page_is_served_with_any_header_value(browser, site, name, value):
    # WSGI servers decode a header as Latin-1, and refuse NUL.
    header = value.replace(b"\x00", b"").decode("latin-1")

    assert open_page(browser, site, "/messages?page=1", headers={name: header}).status_code == 200
