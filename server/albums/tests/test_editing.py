from base64 import b64decode
from io import BytesIO

import pytest
from PIL import Image

from albums.editing import FILTER_MATRICES, NEUTRAL_EDIT, apply_edit, apply_filter
from uploads.models import MediaFile
from uploads.tests.samples import (
    BLUE,
    GREEN,
    RED,
    WHITE,
    create_jpeg,
    download_image,
    get_color_distance,
    get_quadrant_colors,
    upload_file,
)

TOP_HALF = {"x": 0, "y": 0, "width": 1, "height": 0.5}


@pytest.fixture
def photo(album_path, owner_client):
    media = upload_file(owner_client, create_jpeg((400, 200))).json()
    return owner_client.post(f"{album_path}/photos", {"media_id": media["id"]}).json()


@pytest.fixture
def edit_path(site, photo):
    return f"/api/sites/{site.id}/photos/{photo['id']}/edit"


def test_rotation_is_clockwise(owner_client, edit_path):
    edited = owner_client.put(edit_path, {**NEUTRAL_EDIT, "rotation": 90}).json()

    assert get_quadrant_colors(download_image(owner_client, edited["url"])) == [BLUE, RED, WHITE, GREEN]


def test_the_crop_applies_to_the_rotated_image(owner_client, edit_path):
    edited = owner_client.put(edit_path, {**NEUTRAL_EDIT, "rotation": 90, "crop": TOP_HALF}).json()

    served = download_image(owner_client, edited["url"])
    assert (served.size, get_quadrant_colors(served)) == ((200, 200), [BLUE, RED, BLUE, RED])


def test_a_second_edit_starts_from_the_original_and_replaces_the_first(owner_client, edit_path):
    owner_client.put(edit_path, {**NEUTRAL_EDIT, "crop": TOP_HALF})

    edited = owner_client.put(edit_path, {**NEUTRAL_EDIT, "filter_id": "mono"}).json()

    assert (edited["width"], edited["height"], MediaFile.objects.count()) == (400, 200, 2)


def test_an_edited_photo_describes_its_original(owner_client, photo, edit_path):
    original = owner_client.put(edit_path, {**NEUTRAL_EDIT, "rotation": 90}).json()["original"]

    expected = {key: photo[key] for key in ["url", "width", "height", "placeholder", "renditions"]}
    assert original == {"id": str(MediaFile.objects.earliest("created_at").id), **expected}


def test_the_original_can_be_restored(owner_client, photo, edit_path):
    owner_client.put(edit_path, {"rotation": 180, "crop": TOP_HALF, "filter_id": "sepia"})

    restored = owner_client.delete(edit_path).json()

    assert (restored, MediaFile.objects.count()) == (photo, 1)


@pytest.mark.parametrize(
    "changes",
    [{"rotation": 45}, {"filter_id": "x"}, {"crop": {**TOP_HALF, "y": 0.6}}, {"crop": {**TOP_HALF, "x": "nan"}}],
)
def test_an_invalid_edit_is_refused(owner_client, edit_path, changes):
    assert owner_client.put(edit_path, {**NEUTRAL_EDIT, **changes}).status_code == 400


@pytest.mark.parametrize(("filter_id", "matrix"), FILTER_MATRICES.items())
def test_a_filter_gives_the_color_that_its_matrix_defines(filter_id, matrix):
    expected = [red * 180 + green * 120 + blue * 90 + offset * 255 for red, green, blue, offset in matrix]

    filtered_image = apply_filter(Image.new("RGB", (1, 1), (180, 120, 90)), filter_id)

    assert get_color_distance(filtered_image.getpixel((0, 0)), expected) <= 0.5


def test_a_filter_keeps_transparency():
    assert apply_filter(Image.new("RGBA", (1, 1), (*RED, 77)), "sepia").getpixel((0, 0))[3] == 77


def test_the_smallest_crop_of_a_tiny_image_keeps_one_pixel():
    crop = {"x": 0.99, "y": 0.99, "width": 0.01, "height": 0.01}

    assert apply_edit(Image.new("RGB", (2, 2), RED), {**NEUTRAL_EDIT, "crop": crop}).getcolors() == [(1, RED)]


def test_the_preview_has_the_colors_of_the_saved_edit(owner_client, edit_path):
    preview = owner_client.get(edit_path.replace("/edit", "/filter-preview"), {"filter_id": "golden"}).json()

    edited = owner_client.put(edit_path, {**NEUTRAL_EDIT, "filter_id": "golden"}).json()

    previewed_color = Image.open(BytesIO(b64decode(preview["data_uri"].split(",")[1]))).getpixel((50, 50))
    assert get_color_distance(previewed_color, download_image(owner_client, edited["url"]).getpixel((50, 50))) <= 3


def test_each_filter_has_its_own_thumbnail(owner_client, edit_path):
    thumbnails = owner_client.get(edit_path.replace("/edit", "/filter-thumbnails")).json()

    assert len({thumbnail["data_uri"] for thumbnail in thumbnails}) == len(FILTER_MATRICES)
