import tempfile
import zlib
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from django.conf import settings
from django.core.management import call_command
from django.db import connection

from apps.devices.models import Device
from apps.maintenance.backup import DUMP_MEMBER_NAME, FILES_MEMBER_NAME
from apps.maintenance.errors import BackupError
from apps.maintenance.postgres import replace_database


def restore_backup(*, backup_path: Path, replace: bool) -> None:
    """Loads a backup and unpairs every device. A backup holds no tokens, so none survives a restore."""
    if not replace and connection.introspection.table_names():
        raise BackupError("The database is not empty. Pass --replace to discard its contents.")
    data_directory = Path(settings.DATA_DIRECTORY)
    data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=data_directory, prefix=".restore-") as temporary_directory:
        staging_directory = Path(temporary_directory)
        _extract_backup(backup_path, staging_directory)
        replace_database(staging_directory / DUMP_MEMBER_NAME)
        _move_files(staging_directory / FILES_MEMBER_NAME, data_directory)
    call_command("migrate", interactive=False, verbosity=0)
    Device.objects.update(active=False)


def _extract_backup(backup_path: Path, output_directory: Path) -> None:
    """Extraction verifies the CRC of every member before anything is replaced."""
    try:
        with ZipFile(backup_path) as archive:
            if DUMP_MEMBER_NAME not in archive.namelist():
                raise BackupError(f"{backup_path} is not a server backup: it has no {DUMP_MEMBER_NAME}.")
            archive.extractall(output_directory)
    except (BadZipFile, EOFError, OSError, RuntimeError, ValueError, zlib.error) as error:
        raise BackupError(f"Cannot extract {backup_path}: {error}") from error


def _move_files(source_directory: Path, target_directory: Path) -> None:
    """Keeps files that are absent from the backup, because devices send their records again."""
    for source_path in [path for path in source_directory.rglob("*") if path.is_file()]:
        target_path = target_directory / source_path.relative_to(source_directory)
        target_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        source_path.chmod(0o600)
        source_path.replace(target_path)
