from pathlib import Path

from django.conf import settings
from django.core.files import File
from django.core.files.storage import FileSystemStorage

from apps.core.files import write_atomically

PHOTO_DIRECTORY_NAME = "photos"
THUMBNAIL_DIRECTORY_NAME = "thumbnails"


class ContentAddressedStorage(FileSystemStorage):
    """A name identifies its content, so saving an existing name replaces the file, atomically."""

    def __init__(self, directory_name: str) -> None:
        super().__init__(location=Path(settings.DATA_DIRECTORY) / directory_name, allow_overwrite=True)

    def _save(self, name: str, content: "File[bytes]") -> str:
        with write_atomically(Path(self.path(name))) as file:
            file.writelines(content.chunks())
        return name

    def read_bytes(self, name: str) -> bytes:
        return Path(self.path(name)).read_bytes()

    def list_hashes(self) -> set[str]:
        return {path.stem for path in Path(self.location).glob("*/*.jpg")}


def get_photo_storage() -> ContentAddressedStorage:
    return ContentAddressedStorage(PHOTO_DIRECTORY_NAME)


def get_thumbnail_storage() -> ContentAddressedStorage:
    return ContentAddressedStorage(THUMBNAIL_DIRECTORY_NAME)


def get_file_name(photo_hash: str) -> str:
    """Shards by the first byte of `photo_hash`, which keeps each directory small."""
    return f"{photo_hash[:2]}/{photo_hash}.jpg"
