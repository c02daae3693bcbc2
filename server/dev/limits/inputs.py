"""Requests past the size limits of docs/limits.md, shaped to cost the server as much as possible."""

import json
from collections.abc import Iterator
from dataclasses import dataclass
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image
from urllib3 import encode_multipart_formdata

from dev.stack.client import SITE_SLUG

MEGABYTE = 1024 * 1024
FORM_CONTENT_TYPE = "application/x-www-form-urlencoded"


@dataclass(frozen=True)
class ExcessiveInput:
    name: str
    expected_status: int
    path: str
    body: bytes
    content_type: str = "application/json"


def generate_inputs(site_path: str) -> Iterator[ExcessiveInput]:
    yield from generate_json_inputs()
    yield from generate_form_inputs()
    yield from generate_guest_lists(f"/api{site_path}/guests/import")
    yield ExcessiveInput("Media file of 21 MB", 413, "/api/media", *encode_file(bytes(21 * MEGABYTE)))
    yield ExcessiveInput("PNG of 71 megapixels", 413, "/api/media", *encode_file(create_png(71_000, 1000)))
    yield ExcessiveInput("PNG of 400 megapixels", 413, "/api/media", *encode_file(create_png(20_000, 20_000)))


def generate_json_inputs() -> Iterator[ExcessiveInput]:
    path = "/api/guest/rsvp"
    yield ExcessiveInput("JSON body of 3 MB", 413, path, encode_json({"slug": "a" * 3 * MEGABYTE}))
    yield ExcessiveInput("JSON nested a million levels deep", 400, path, b"[" * 10**6 + b"]" * 10**6)
    yield ExcessiveInput("600,000 seat answers", 400, path, encode_json({"seat_answers": [{}] * 600_000}))
    yield ExcessiveInput("Number of 2 million digits", 400, path, b"9" * 2_000_000)
    message = {"slug": SITE_SLUG, "author": "a " * 500_000, "body": "a." * 500_000}
    yield ExcessiveInput("Message of 2 million characters", 400, "/api/guest/messages", encode_json(message))


def generate_form_inputs() -> Iterator[ExcessiveInput]:
    path = f"/s/{SITE_SLUG}/messages"
    yield ExcessiveInput("Form of 3 MB", 400, path, b"body=" + b"a" * 3 * MEGABYTE, FORM_CONTENT_TYPE)
    yield ExcessiveInput("Form field of 2 MB", 400, path, b"body=" + b"<" * 2 * MEGABYTE, FORM_CONTENT_TYPE)
    yield ExcessiveInput("Form of 500,000 fields", 400, path, b"a=1&" * 500_000, FORM_CONTENT_TYPE)


def generate_guest_lists(path: str) -> Iterator[ExcessiveInput]:
    yield ExcessiveInput("Guest list of 6 MB", 413, path, *encode_file(b"Ana\n" * (3 * MEGABYTE // 2)))
    yield ExcessiveInput("Guest list of a million rows", 400, path, *encode_file(b"Ana\n" * 10**6))
    yield ExcessiveInput("Guest list of 5 million empty rows", 400, path, *encode_file(b"\n" * 5 * 10**6))
    yield ExcessiveInput("Guest list with a row of 2 million cells", 400, path, *encode_file(b"a;" * 2 * 10**6))
    yield ExcessiveInput("Guest list of 15,000 guests", 409, path, *encode_file(b"Ana Lima\n" * 15_000))
    yield ExcessiveInput("XLSX that unzips to 200 MB", 413, path, *encode_file(create_zip(bytes(200 * MEGABYTE))))
    yield ExcessiveInput("XLSX of 4 million XML tags", 400, path, *encode_file(create_zip(b"<c/>" * 4 * 10**6)))


def encode_json(value: object) -> bytes:
    return json.dumps(value).encode()


def encode_file(content: bytes) -> tuple[bytes, str]:
    return encode_multipart_formdata({"file": ("file", content)})


def create_png(width: int, height: int) -> bytes:
    output = BytesIO()
    Image.new("1", (width, height)).save(output, "PNG")
    return output.getvalue()


def create_zip(content: bytes) -> bytes:
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", content)
    return output.getvalue()
