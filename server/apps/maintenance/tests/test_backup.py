import re
import shutil
import stat
import subprocess
import sys
import uuid
from io import StringIO
from pathlib import Path
from zipfile import ZipFile

import psycopg
import pytest
from django.core.management import CommandError, call_command
from django.db import connection
from rest_framework.authtoken.models import Token

from apps.devices.models import Device
from apps.feed.models import generate_image_path
from apps.maintenance.backup import DUMP_MEMBER_NAME, create_backup, get_backup_directory
from apps.maintenance.errors import BackupError
from apps.photos.images import render_thumbnail
from apps.photos.services import read_thumbnail, store_photo
from apps.photos.storage import get_file_name
from apps.photos.tests.builders import build_image, compute_hash
from config.environment import SERVER_DIRECTORY

pytestmark = pytest.mark.django_db(transaction=True)

PHOTO = build_image()
PHOTO_HASH = compute_hash(PHOTO)


def run_command(*arguments):
    output = StringIO()
    call_command(*arguments, stdout=output)
    return output.getvalue()


@pytest.fixture
def backup_path(parent_client, child_client):
    store_photo(photo_hash=PHOTO_HASH, content=PHOTO)
    return Path(run_command("create_backup").splitlines()[-1])


@pytest.fixture
def empty_database():
    database_name = f"test_restore_{uuid.uuid4().hex}"
    with connection.cursor() as cursor:
        cursor.execute(f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0")
        with psycopg.connect(**{**connection.get_connection_params(), "dbname": database_name}) as database:
            yield database
        cursor.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


def test_backup_is_readable_by_its_owner_only(backup_path):
    assert stat.S_IMODE(backup_path.stat().st_mode) == 0o600


def test_retention_keeps_the_newest_backups(settings):
    settings.BACKUP_RETENTION_COUNT = 2
    paths = [create_backup() for _ in range(3)]
    assert sorted(get_backup_directory().iterdir()) == paths[1:]


def test_failed_backup_leaves_only_the_earlier_backups(backup_path, settings, monkeypatch):
    settings.BACKUP_RETENTION_COUNT = 1
    monkeypatch.setattr("apps.maintenance.backup._list_uploaded_files", lambda: [backup_path / "missing"])
    with pytest.raises(NotADirectoryError):
        create_backup()
    assert list(get_backup_directory().iterdir()) == [backup_path]


def test_password_is_not_on_the_command_line(monkeypatch):
    def fail_client(command, *, env, **options):
        assert env["PGPASSWORD"] == "test-password"
        assert "test-password" not in " ".join(command)
        return subprocess.CompletedProcess(command, 1, "", "")

    with monkeypatch.context() as patch:
        patch.setitem(connection.settings_dict, "PASSWORD", "test-password")
        patch.setattr(subprocess, "run", fail_client)
        with pytest.raises(BackupError):
            create_backup()


def test_backup_restores_into_an_empty_database(backup_path, empty_database, build_environment, tmp_path):
    data_directory = tmp_path / "restored"
    output = subprocess.check_output(
        [sys.executable, "manage.py", "restore_backup", backup_path],
        cwd=SERVER_DIRECTORY,
        env=build_environment(database_name=empty_database.info.dbname, DATA_DIRECTORY=str(data_directory)),
        text=True,
    )
    assert re.match(r"Setup code: \d{6}\n", output)
    restored_devices = empty_database.execute("SELECT id, active FROM devices_device").fetchall()
    assert set(restored_devices) == {(device.id, False) for device in Device.objects.all()}
    assert (data_directory / "photos" / get_file_name(PHOTO_HASH)).read_bytes() == PHOTO


def test_database_with_tables_requires_replace(backup_path):
    with pytest.raises(CommandError, match="--replace"):
        run_command("restore_backup", backup_path)


def test_replace_discards_later_changes(backup_path):
    Device.objects.update(name="Renamed")
    run_command("restore_backup", backup_path, "--replace")
    assert Device.objects.exclude(name="Renamed").count() == 2


def test_restore_unpairs_every_device(backup_path, child_client):
    run_command("restore_backup", backup_path, "--replace")
    assert not Token.objects.exists()
    assert child_client.get("/devices").status_code == 401


def test_thumbnail_is_rendered_after_a_restore(backup_path, settings):
    for directory_name in ("photos", "thumbnails"):
        shutil.rmtree(settings.DATA_DIRECTORY / directory_name)
    run_command("restore_backup", backup_path, "--replace")
    assert read_thumbnail(photo_hash=PHOTO_HASH) == render_thumbnail(PHOTO)


def test_article_images_are_restored(settings):
    image_path = settings.MEDIA_ROOT / generate_image_path(None, "cover.jpg")
    image_path.parent.mkdir(parents=True, exist_ok=True)
    image_path.write_bytes(PHOTO)
    path = create_backup()
    image_path.unlink()
    run_command("restore_backup", path, "--replace")
    assert image_path.read_bytes() == PHOTO


def truncate_archive(path):
    path.write_bytes(path.read_bytes()[:-100])


def corrupt_photo(path):
    path.write_bytes(path.read_bytes().replace(b"JFIF", b"XXXX"))


def truncate_dump(path):
    with ZipFile(path) as archive:
        dump = archive.read(DUMP_MEMBER_NAME)
    with ZipFile(path, "w") as archive:
        archive.writestr(DUMP_MEMBER_NAME, dump[:-100])


@pytest.mark.parametrize("damage_backup", [truncate_archive, corrupt_photo, truncate_dump, Path.unlink])
def test_damaged_backup_changes_nothing(backup_path, child_client, damage_backup):
    damage_backup(backup_path)
    with pytest.raises(CommandError):
        run_command("restore_backup", backup_path, "--replace")
    assert child_client.get("/devices").status_code == 200
