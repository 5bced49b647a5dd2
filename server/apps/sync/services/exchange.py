from django.utils import timezone

from apps.devices.models import Device
from apps.sync.cursors import resolve_cursor
from apps.sync.selectors import Page, get_page
from apps.sync.services.push import push_changes
from apps.sync.types import ChangeData


def exchange_changes(*, device: Device, since: str | None, changes: list[ChangeData]) -> Page:
    """Applies `changes`, then returns the page after `since`. An unknown cursor applies nothing."""
    after_sequence = resolve_cursor(since)
    if changes:
        push_changes(device=device, changes=changes)
    Device.objects.filter(id=device.id).update(last_sync_at=timezone.now())
    return get_page(device_id=device.id, after_sequence=after_sequence)
