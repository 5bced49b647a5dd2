"""Mail to the shop's owner. It never includes records or exception text, which may quote records."""

from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db.models.functions import Coalesce
from django.template.loader import render_to_string
from django.utils import timezone

from apps.devices.models import Device


def _send_owner_mail(template_name: str, context: dict[str, object]) -> None:
    """The first line of the template is the subject."""
    if settings.OWNER_EMAIL:
        subject, body = render_to_string(f"maintenance/{template_name}.txt", context).split("\n", 1)
        send_mail(subject, body.strip(), None, [settings.OWNER_EMAIL])


def send_backup_failure_mail() -> None:
    _send_owner_mail("backup_failure", {"failed_at": timezone.now()})


def send_stale_device_mail() -> None:
    """Lists the active devices that have not synced for `STALE_DEVICE_DAYS`, if there are any."""
    cutoff = timezone.now() - timedelta(days=settings.STALE_DEVICE_DAYS)
    devices = (
        Device.objects.annotate(last_seen_at=Coalesce("last_sync_at", "paired_at"))
        .filter(active=True, last_seen_at__lt=cutoff)
        .order_by("last_seen_at")
    )
    if devices:
        _send_owner_mail("stale_devices", {"devices": devices})
