"""A backup is one ZIP file: `database.dump`, and the uploaded files under `files/`."""

import tempfile
import time
from collections.abc import Iterator
from pathlib import Path
from zipfile import ZipFile

from django.conf import settings
from django.utils import timezone

from apps.core.files import PARTIAL_SUFFIX, write_atomically
from apps.feed.models import IMAGE_STORAGE_DIRECTORY
from apps.maintenance.postgres import dump_database
from apps.photos.storage import PHOTO_DIRECTORY_NAME

DUMP_MEMBER_NAME = "database.dump"
FILES_MEMBER_NAME = "files"
BACKUP_NAME_PREFIX = "mekiki-server-"
PARTIAL_FILE_RETENTION_SECONDS = 24 * 60 * 60


def get_backup_directory() -> Path:
    return Path(settings.BACKUP_DIRECTORY or Path(settings.DATA_DIRECTORY) / "backups").absolute()


def create_backup() -> Path:
    """Writes a backup and returns its path. Older backups are deleted only after it is complete."""
    timestamp = timezone.localtime().strftime("%Y%m%d-%H%M%S-%f")
    backup_path = get_backup_directory() / f"{BACKUP_NAME_PREFIX}{timestamp}.zip"
    _delete_abandoned_partial_files()
    with tempfile.TemporaryDirectory() as temporary_directory:
        dump_path = Path(temporary_directory) / DUMP_MEMBER_NAME
        dump_database(dump_path)
        with write_atomically(backup_path) as file, ZipFile(file, "w", strict_timestamps=False) as archive:
            archive.write(dump_path, DUMP_MEMBER_NAME)
            for path in _list_uploaded_files():
                archive.write(path, FILES_MEMBER_NAME / path.relative_to(settings.DATA_DIRECTORY))
    _delete_old_backups(current_path=backup_path)
    return backup_path


def _list_uploaded_files() -> Iterator[Path]:
    for directory_name in (PHOTO_DIRECTORY_NAME, IMAGE_STORAGE_DIRECTORY):
        paths = (Path(settings.DATA_DIRECTORY) / directory_name).rglob("*")
        yield from (path for path in paths if path.is_file() and path.suffix != PARTIAL_SUFFIX)


def _delete_old_backups(*, current_path: Path) -> None:
    """Keeps `current_path` even if a wrong clock gave it the oldest name."""
    other_paths = set(current_path.parent.glob(f"{BACKUP_NAME_PREFIX}*.zip")) - {current_path}
    for path in sorted(other_paths, reverse=True)[settings.BACKUP_RETENTION_COUNT - 1 :]:
        path.unlink(missing_ok=True)


def _delete_abandoned_partial_files() -> None:
    """Reclaims the space of backups that a power failure interrupted."""
    for path in get_backup_directory().glob(f".*{PARTIAL_SUFFIX}"):
        if time.time() - path.stat().st_mtime > PARTIAL_FILE_RETENTION_SECONDS:
            path.unlink(missing_ok=True)
