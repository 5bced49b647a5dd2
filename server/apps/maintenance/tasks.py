from celery import shared_task

from apps.devices.services import delete_expired_codes
from apps.maintenance.backup import create_backup
from apps.maintenance.mail import send_backup_failure_mail, send_stale_device_mail
from apps.photos.services import delete_unreferenced_photos
from apps.sync.selectors import list_referenced_photo_hashes


@shared_task
def back_up_server() -> str:
    try:
        return str(create_backup())
    except Exception:
        send_backup_failure_mail()
        raise


@shared_task
def remove_expired_codes() -> None:
    delete_expired_codes()


@shared_task
def remove_unreferenced_photos() -> int:
    return delete_unreferenced_photos(referenced_hashes=list_referenced_photo_hashes())


@shared_task
def report_stale_devices() -> None:
    send_stale_device_mail()
