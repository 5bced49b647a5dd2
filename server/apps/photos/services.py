import hashlib
from collections.abc import Iterable
from datetime import timedelta

from django.conf import settings
from django.core.files.base import ContentFile
from django.utils import timezone

from apps.core.errors import ApiError
from apps.photos.images import render_thumbnail
from apps.photos.models import UnreferencedPhoto
from apps.photos.storage import get_file_name, get_photo_storage, get_thumbnail_storage


def store_photo(*, photo_hash: str, content: bytes) -> None:
    if hashlib.sha256(content).hexdigest() != photo_hash:
        raise ApiError("hash_mismatch", f"The SHA-256 of the request body is not {photo_hash}.", 400)
    thumbnail = render_thumbnail(content)
    UnreferencedPhoto.objects.filter(photo_hash=photo_hash).delete()
    get_photo_storage().save(get_file_name(photo_hash), ContentFile(content))
    get_thumbnail_storage().save(get_file_name(photo_hash), ContentFile(thumbnail))


def read_photo(*, photo_hash: str) -> bytes:
    try:
        return get_photo_storage().read_bytes(get_file_name(photo_hash))
    except FileNotFoundError as error:
        raise ApiError("not_found", f"No photo has the hash {photo_hash}.", 404) from error


def read_thumbnail(*, photo_hash: str) -> bytes:
    """Renders the thumbnail if it is missing, as it is after a restore."""
    storage = get_thumbnail_storage()
    file_name = get_file_name(photo_hash)
    if not storage.exists(file_name):
        storage.save(file_name, ContentFile(render_thumbnail(read_photo(photo_hash=photo_hash))))
    return storage.read_bytes(file_name)


def delete_unreferenced_photos(*, referenced_hashes: Iterable[str]) -> int:
    """Deletes the photos that stayed unreferenced for the whole retention period. Returns their count.

    The period starts when a call first finds a photo unreferenced, not at its upload: an offline
    device may still hold a purchase that references the photo of a recently deleted line.
    """
    now = timezone.now()
    unreferenced_hashes = get_photo_storage().list_hashes().difference(referenced_hashes)
    UnreferencedPhoto.objects.exclude(photo_hash__in=unreferenced_hashes).delete()
    UnreferencedPhoto.objects.bulk_create(
        [UnreferencedPhoto(photo_hash=photo_hash, detected_at=now) for photo_hash in unreferenced_hashes],
        ignore_conflicts=True,
    )
    cutoff = now - timedelta(days=settings.UNREFERENCED_PHOTO_RETENTION_DAYS)
    expired_photos = UnreferencedPhoto.objects.filter(detected_at__lt=cutoff)
    for photo in expired_photos:
        get_thumbnail_storage().delete(get_file_name(photo.photo_hash))
        get_photo_storage().delete(get_file_name(photo.photo_hash))
    deleted_count, _ = expired_photos.delete()
    return deleted_count
