import struct
import zlib

import pytest
from django.core.files.storage import default_storage
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from uploads.models import MediaFile
from uploads.tests.samples import (
    BLUE,
    GREEN,
    RED,
    WHITE,
    create_flac,
    create_jpeg,
    create_mp3,
    create_mp4,
    create_wav,
    download_file,
    download_image,
    draw_quadrants,
    encode_sample,
    get_quadrant_colors,
    upload_file,
)

UPRIGHT_COLORS = [RED, GREEN, BLUE, WHITE]
# How a camera stores the upright picture for each value of the EXIF orientation tag.
STORED_TRANSPOSITIONS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def create_png_claiming(width, height):
    png = encode_sample(Image.new("1", (1, 1)), "PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]


def create_located_photo(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "CameraMaker"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S", ExifTags.GPS.GPSLatitude: (8.0, 3.0, 14.0)}
    return encode_sample(draw_quadrants(), image_format, exif=exif.tobytes(), xmp=b"<x>GPSLatitude</x>", comment="Casa")


@pytest.mark.usefixtures("storage_backend")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF"])
def test_each_format_is_served_as_jpeg_whatever_its_name(owner_client, image_format):
    response = upload_file(owner_client, encode_sample(draw_quadrants(), image_format), name="foto.webp")

    served = download_image(owner_client, response.json()["url"])
    assert (served.format, served.size, get_quadrant_colors(served)) == ("JPEG", (400, 200), UPRIGHT_COLORS)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_each_exif_orientation_is_served_upright(owner_client, image_format, orientation, transposition):
    stored = draw_quadrants() if transposition is None else draw_quadrants().transpose(transposition)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    media = upload_file(owner_client, encode_sample(stored, image_format, exif=exif.tobytes())).json()

    served = download_image(owner_client, media["url"])
    assert (media["width"], media["height"], get_quadrant_colors(served)) == (400, 200, UPRIGHT_COLORS)


@pytest.mark.usefixtures("storage_backend")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_no_stored_copy_of_a_photo_keeps_its_gps_data(site, owner_client, image_format):
    photo = create_located_photo(image_format)
    assert b"CameraMaker" in photo

    upload_file(owner_client, photo)

    urls = [f"/media/{site.id}/{name}" for name in default_storage.listdir(str(site.id))[1]]
    assert [dict(download_image(owner_client, url).getexif()) for url in urls] == [{}, {}, {}]
    served_bytes = b"".join(download_file(owner_client, url) for url in urls)
    assert [text for text in (b"CameraMaker", b"GPSLatitude", b"Casa") if text in served_bytes] == []


def test_a_cmyk_jpeg_keeps_its_colors(owner_client):
    media = upload_file(owner_client, encode_sample(draw_quadrants().convert("CMYK"))).json()

    served = download_image(owner_client, media["url"])
    assert (served.mode, get_quadrant_colors(served)) == ("RGB", UPRIGHT_COLORS)


@pytest.mark.parametrize("profile", [ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(), b"damaged"])
def test_a_color_profile_is_applied_or_ignored_and_not_served(owner_client, profile):
    media = upload_file(owner_client, encode_sample(draw_quadrants(), icc_profile=profile)).json()

    served = download_image(owner_client, media["url"])
    assert (served.info.get("icc_profile"), get_quadrant_colors(served)) == (None, UPRIGHT_COLORS)


def test_a_png_keeps_its_transparency(owner_client):
    media = upload_file(owner_client, encode_sample(Image.new("RGBA", (40, 40), (*RED, 100)), "PNG")).json()

    assert download_image(owner_client, media["url"]).getpixel((5, 5)) == (*RED, 100)


def test_a_16_bit_gray_png_keeps_its_brightness(owner_client):
    media = upload_file(owner_client, encode_sample(Image.new("I;16", (40, 40), 128 * 257), "PNG")).json()

    assert download_image(owner_client, media["url"]).getpixel((5, 5)) == (128, 128, 128)


def test_a_48_megapixel_photo_is_stored_at_half_scale(owner_client):
    media = upload_file(owner_client, create_jpeg((8000, 6000))).json()

    assert (media["width"], media["height"]) == (4000, 3000)


@pytest.mark.usefixtures("storage_backend")
@pytest.mark.parametrize(
    ("content", "status_code", "code"),
    [
        pytest.param(create_jpeg()[:-400], 415, "file_damaged", id="truncated JPEG"),
        pytest.param(b"<!doctype html><script>alert(1)</script>", 415, "file_type_unsupported", id="HTML"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", 415, "file_type_unsupported", id="SVG"),
        pytest.param(b"", 415, "file_type_unsupported", id="empty"),
        pytest.param(create_png_claiming(40_000, 25_000), 413, "image_too_large", id="a billion pixels"),
        pytest.param(create_png_claiming(10_000, 7_001), 413, "image_too_large", id="just past the pixel limit"),
    ],
)
def test_a_bad_file_is_refused_with_its_cause(owner_client, content, status_code, code):
    response = upload_file(owner_client, content)

    assert (response.status_code, response.json()["code"], MediaFile.objects.count()) == (status_code, code, 0)


VALID_FILES = [
    *(create_located_photo(image_format) for image_format in ("JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF")),
    create_mp3(title="Valsa"),
    create_wav(),
    create_flac(),
    create_mp4(b"soun"),
]


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], max_examples=150)
@given(content=st.sampled_from(VALID_FILES), offset=st.integers(0, 400), damage=st.binary(min_size=1, max_size=4))
def test_a_mutated_file_is_stored_or_refused_but_never_crashes(owner_client, content, offset, damage):
    response = upload_file(owner_client, content[:offset] + damage + content[offset + len(damage) :])

    assert response.status_code in (201, 413, 415)
