import struct
from io import BytesIO

import pytest
from PIL import Image
from rest_framework.test import APIClient

from apps.photos.storage import get_photo_storage
from apps.photos.tests.builders import build_image, compute_hash
from apps.photos.views import MAX_PHOTO_BYTES

pytestmark = pytest.mark.django_db

PHOTO = build_image()
PHOTO_URL = f"/photos/{compute_hash(PHOTO)}"


def upload_photo(client, content):
    return client.put(f"/photos/{compute_hash(content)}", content, content_type="image/jpeg")


def build_decompression_bomb(side_length):
    size_offset = PHOTO.index(b"\xff\xc0") + 5
    return PHOTO[:size_offset] + struct.pack(">HH", side_length, side_length) + PHOTO[size_offset + 4 :]


def test_another_device_downloads_the_uploaded_bytes(child_client, parent_client):
    assert upload_photo(child_client, PHOTO).status_code == 204
    response = parent_client.get(PHOTO_URL, HTTP_ACCEPT="image/jpeg")
    assert response["Content-Type"] == "image/jpeg"
    assert response.getvalue() == PHOTO


def test_repeated_upload_stores_one_file(child_client):
    assert [upload_photo(child_client, PHOTO).status_code for _ in range(2)] == [204, 204]
    assert get_photo_storage().list_hashes() == {compute_hash(PHOTO)}


def test_thumbnail_keeps_the_aspect_ratio(child_client):
    upload_photo(child_client, PHOTO)
    response = child_client.get(PHOTO_URL, {"size": "thumbnail"})
    assert Image.open(BytesIO(response.getvalue())).size == (320, 240)


def test_hash_mismatch_is_refused(child_client):
    response = child_client.put(PHOTO_URL, build_image(color="red"), content_type="image/jpeg")
    assert (response.status_code, response.json()["code"]) == (400, "hash_mismatch")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"plain text", id="text"),
        pytest.param(PHOTO[: len(PHOTO) // 2], id="truncated"),
        pytest.param(build_image(image_format="PNG"), id="png"),
        pytest.param(build_decompression_bomb(8_000), id="above-pixel-limit"),
        pytest.param(build_decompression_bomb(65_000), id="above-pillow-limit"),
    ],
)
def test_invalid_image_is_refused(child_client, content):
    response = upload_photo(child_client, content)
    assert (response.status_code, response.json()["code"]) == (400, "invalid_image")
    assert get_photo_storage().list_hashes() == set()


def test_photo_at_the_size_limit_is_accepted(child_client):
    assert upload_photo(child_client, PHOTO.ljust(MAX_PHOTO_BYTES, b"\0")).status_code == 204


def test_photo_above_the_size_limit_is_refused(child_client):
    response = upload_photo(child_client, PHOTO.ljust(MAX_PHOTO_BYTES + 1, b"\0"))
    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("url", [PHOTO_URL, f"{PHOTO_URL}?size=thumbnail", "/photos/not-a-hash"])
def test_unknown_photo_is_not_found(child_client, url):
    response = child_client.get(url)
    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unknown_size_is_refused(child_client):
    assert child_client.get(PHOTO_URL, {"size": "large"}).status_code == 400


def test_both_routes_require_a_token():
    assert upload_photo(APIClient(), PHOTO).status_code == 401
    assert APIClient().get(PHOTO_URL).status_code == 401
