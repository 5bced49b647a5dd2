from datetime import timedelta

import pytest
from django.utils import timezone

from apps.devices.models import Device
from apps.maintenance import tasks
from apps.maintenance.errors import BackupError
from apps.photos.models import UnreferencedPhoto
from apps.photos.services import store_photo
from apps.photos.tests.builders import build_image, compute_hash

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def configure_owner_email(settings):
    settings.OWNER_EMAIL = "owner@example.test"


def update_device(client, **fields):
    Device.objects.filter(id=client.device.id).update(**fields)


def subtract_days(day_count):
    return timezone.now() - timedelta(days=day_count)


def test_every_scheduled_task_exists(settings):
    for entry in settings.CELERY_BEAT_SCHEDULE.values():
        assert getattr(tasks, entry["task"].rpartition(".")[2]).name == entry["task"]


def test_failed_backup_mails_the_owner_without_the_exception_text(monkeypatch, mailoutbox):
    monkeypatch.setenv("PATH", "")
    with pytest.raises(BackupError, match="pg_dump"):
        tasks.back_up_server()
    [message] = mailoutbox
    assert message.to == ["owner@example.test"]
    assert "Backup failed" in message.subject
    assert "pg_dump" not in message.body


def test_mail_lists_only_stale_devices(parent_client, child_client, mailoutbox):
    update_device(parent_client, name="Office", last_sync_at=subtract_days(2))
    update_device(child_client, name="Ken's counter", last_sync_at=subtract_days(4))
    tasks.report_stale_devices()
    [message] = mailoutbox
    assert "Ken's counter" in message.body
    assert "Office" not in message.body


def test_device_that_never_synced_is_stale_from_its_pairing(child_client, mailoutbox):
    update_device(child_client, paired_at=subtract_days(4), last_sync_at=None)
    tasks.report_stale_devices()
    assert len(mailoutbox) == 1


def test_removed_device_is_not_reported(child_client, mailoutbox):
    update_device(child_client, active=False, last_sync_at=subtract_days(4))
    tasks.report_stale_devices()
    assert mailoutbox == []


def test_no_mail_is_sent_without_an_owner_address(child_client, mailoutbox, settings):
    settings.OWNER_EMAIL = ""
    update_device(child_client, last_sync_at=subtract_days(4))
    tasks.report_stale_devices()
    assert mailoutbox == []


def test_photo_cleanup_detects_a_photo_without_a_record():
    content = build_image()
    store_photo(photo_hash=compute_hash(content), content=content)
    assert tasks.remove_unreferenced_photos() == 0
    assert UnreferencedPhoto.objects.get().photo_hash == compute_hash(content)
