"""What users type stays text in every output."""

import csv
import io
import re
from html.parser import HTMLParser
from unittest import mock
from xml.etree import ElementTree

import pytest
import resvg_py
from icalendar import Calendar
from openpyxl import load_workbook

from cards.links import get_personal_card_path
from config.tests.marked_wedding import MARKUP, create_marked_wedding, mark_text
from guest_site.tests.helpers import open_page, submit_form
from notifications.models import OutboxEmail
from notifications.tests.smtp_server import get_html_body, get_text_body
from payments.links import get_payment_path

EXPORT_LABELS = {
    "guests/export?kind=guests": {"guest", "group", "seat", "diet"},
    "guests/export?kind=caterer": {"guest", "group", "seat", "diet"},
    "received-gifts/export?": {"giver", "item", "giftnote"},
}


@pytest.fixture
def wedding(site, settings, smtp_server):
    settings.EMAIL_CODE_GENERATOR = "dev.sign_in.get_fixed_code"
    return create_marked_wedding(site)


class TextCollector(HTMLParser):
    def __init__(self):
        super().__init__()
        self.texts = []

    def handle_starttag(self, tag, attrs):
        assert tag != "xss"
        self.texts += [value for _, value in attrs if value]

    def handle_data(self, data):
        self.texts.append(data)


def find_labels(text):
    """The labels of the marked texts that `text` holds unchanged."""
    return set(re.findall(rf"{re.escape(MARKUP)}([a-z]+)", text))


def find_html_labels(html):
    collector = TextCollector()
    collector.feed(html)
    return find_labels("\n".join(collector.texts))


def test_pages_show_it_as_text(wedding, browser):
    guest, payment = wedding.guest, wedding.payment
    home_labels = {"bride", "groom", "city", "event", "venue", "address", "richtext", "tip", "song", "band", "item"}
    labels_by_path = {
        "/": home_labels | {"caption", "author", "message"},
        f"/i/{guest.link_token}": {"guest"},
        f"/rsvp/{guest.link_token}": {"guest", "seat", "diet"},
        f"/rsvp/{guest.link_token}/confirmed/1": {"guest"},
        "/gifts": {"item"},
        get_payment_path(payment): {"giver", "item"},
        f"/gifts/payments/{payment.id}/retry?token={payment.token}": {"giver", "giftnote", "item"},
        f"/albums/{wedding.album_id}": {"album", "caption"},
        "/messages": {"author", "message"},
    }

    for path, expected_labels in labels_by_path.items():
        assert find_html_labels(open_page(browser, wedding.site, path).text) >= expected_labels, path


@pytest.mark.parametrize("text", ["\u200b", "\x01\x1b\x7f\uffff", "👰🏽 مريم 李", "W" * 40, "=?utf-8?q?a=0Ab?="])
def test_unusual_text_in_every_field_breaks_no_output(site, settings, smtp_server, browser, monkeypatch, text):
    settings.EMAIL_CODE_GENERATOR = "dev.sign_in.get_fixed_code"
    monkeypatch.setattr("config.tests.marked_wedding.mark_text", lambda label: text)

    guest = create_marked_wedding(site).guest

    paths = [f"/i/{guest.link_token}", "/events.ics", get_personal_card_path(guest)]
    assert [open_page(browser, site, path).status_code for path in paths] == [200, 200, 200]
    assert set(OutboxEmail.objects.values_list("status", flat=True)) == {"sent"}


def test_the_unsubscribe_page_shows_it_as_text(wedding, browser):
    response = browser.get(f"/api/guest/unsubscribe/{wedding.guest.deliveries.get().id}")

    assert find_html_labels(response.text) == {"bride", "groom"}


@pytest.mark.parametrize(("path", "field_name"), [("/rsvp", "name"), ("/rsvp", "invite_code"), ("/messages", "body")])
def test_a_refused_form_shows_it_as_text(site, browser, path, field_name):
    response = submit_form(browser, site, path, {field_name: mark_text("typed")})

    assert find_html_labels(response.text) == {"typed"}


def test_a_card_draws_it_as_text(wedding, browser):
    with mock.patch.object(resvg_py, "svg_to_bytes", wraps=resvg_py.svg_to_bytes) as rasterize:
        browser.get(get_personal_card_path(wedding.guest))

    documents = [ElementTree.fromstring(call.args[0]) for call in rasterize.call_args_list]
    # A card wraps lines, and sets some of them in capitals.
    drawn_text = "".join(text for document in documents for text in document.itertext()).lower()
    labels = ["bride", "groom", "city", "venue", "headline", "wording", "guest"]
    assert [label for label in labels if mark_text(label) not in drawn_text] == []


def test_emails_show_it_as_text(wedding, smtp_server):
    expected_labels = {"bride", "groom", "city", "event", "venue", "guest", "mailnote"}
    expected_labels |= {"giver", "item", "giftnote", "owner", "bank", "reply"}

    assert find_labels("\n".join(map(get_text_body, smtp_server.messages))) >= expected_labels
    assert find_html_labels("\n".join(map(get_html_body, smtp_server.messages))) >= expected_labels


def test_email_headers_hold_it_as_text(wedding, smtp_server):
    (message,) = [message for message in smtp_server.messages if message["To"] == wedding.guest.email]

    (sender,) = message["From"].addresses
    assert sender.display_name == f"{mark_text('bride')} & {mark_text('groom')}"
    assert find_labels(message["Subject"]) == {"bride", "groom"}


def test_the_calendar_file_holds_it_as_text(wedding, browser):
    (event,) = Calendar.from_ical(open_page(browser, wedding.site, "/events.ics").content).events

    assert find_labels(f"{event['summary']} {event['location']}") == {"event", "bride", "groom", "venue", "address"}


@pytest.mark.parametrize(("path", "expected_labels"), EXPORT_LABELS.items())
def test_a_csv_export_holds_it_behind_an_apostrophe(wedding, owner_client, path, expected_labels):
    content = owner_client.get(f"/api/sites/{wedding.site.id}/{path}&file_format=csv").content

    _, row = csv.reader(io.StringIO(content.decode("utf-8-sig")), delimiter=";")
    assert {cell for cell in row if MARKUP in cell} == {f"'{mark_text(label)}" for label in expected_labels}


@pytest.mark.parametrize(("path", "expected_labels"), EXPORT_LABELS.items())
def test_an_xlsx_export_holds_it_in_text_cells(wedding, owner_client, path, expected_labels):
    content = owner_client.get(f"/api/sites/{wedding.site.id}/{path}&file_format=xlsx").content

    row = load_workbook(io.BytesIO(content)).active[2]
    assert {cell.value for cell in row if cell.data_type == "s"} >= set(map(mark_text, expected_labels))
