from datetime import timedelta

import pytest
from django.db.models import F

from apps.photos.models import UnreferencedPhoto
from apps.photos.services import delete_unreferenced_photos, store_photo
from apps.photos.storage import get_photo_storage, get_thumbnail_storage
from apps.photos.tests.builders import build_image, compute_hash

pytestmark = pytest.mark.django_db

PHOTO = build_image()
PHOTO_HASH = compute_hash(PHOTO)


def store_unreferenced_photo(*, age_days):
    store_photo(photo_hash=PHOTO_HASH, content=PHOTO)
    delete_unreferenced_photos(referenced_hashes=[])
    UnreferencedPhoto.objects.update(detected_at=F("detected_at") - timedelta(days=age_days))


def test_photo_is_kept_during_the_retention_period():
    store_unreferenced_photo(age_days=89)
    assert delete_unreferenced_photos(referenced_hashes=[]) == 0
    assert get_photo_storage().list_hashes() == {PHOTO_HASH}


def test_photo_and_thumbnail_are_deleted_after_the_retention_period():
    store_unreferenced_photo(age_days=91)
    assert delete_unreferenced_photos(referenced_hashes=[]) == 1
    assert get_photo_storage().list_hashes() | get_thumbnail_storage().list_hashes() == set()


def test_new_reference_restarts_the_retention_period():
    store_unreferenced_photo(age_days=91)
    assert delete_unreferenced_photos(referenced_hashes=[PHOTO_HASH]) == 0
    assert delete_unreferenced_photos(referenced_hashes=[]) == 0


def test_new_upload_restarts_the_retention_period():
    store_unreferenced_photo(age_days=91)
    store_photo(photo_hash=PHOTO_HASH, content=PHOTO)
    assert delete_unreferenced_photos(referenced_hashes=[]) == 0
