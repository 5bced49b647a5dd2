from itertools import count
from uuid import UUID

from django.db import transaction

from apps.devices.models import Device, Role
from apps.devices.notifications import notify_devices
from apps.sync.entities import ENTITIES
from apps.sync.models import Commit, SequenceCounter
from apps.sync.services.batch import Batch, read_stored_records
from apps.sync.services.customers import recreate_customers
from apps.sync.types import ChangeData
from apps.sync.validation import Refusal, build_refusal_error, find_change_refusal


def push_changes(*, device: Device, changes: list[ChangeData]) -> None:
    """Applies all of `changes`, or applies none and raises an `ApiError` that names every refused one."""
    refusals: list[Refusal] = []
    valid_changes: dict[str, list[ChangeData]] = {name: [] for name in ENTITIES}
    for change in changes:
        if refusal := find_change_refusal(change, is_parent=device.role == Role.PARENT):
            refusals.append(refusal)
        else:
            valid_changes[change["entity"]].append(change)

    with transaction.atomic():
        counter, _ = SequenceCounter.objects.select_for_update().get_or_create(id=1)
        batch = Batch(read_stored_records(changes))
        for entity_changes in valid_changes.values():
            refusals += [refusal for change in entity_changes if (refusal := batch.apply_change(change))]
        if refusals:
            raise build_refusal_error(refusals, batch.stored)
        recreate_customers(batch=batch)
        if any(batch.writes.values()):
            save_batch(batch=batch, counter=counter, device_id=device.id)
            transaction.on_commit(lambda: notify_devices(device.id))


def save_batch(*, batch: Batch, counter: SequenceCounter, device_id: UUID) -> None:
    """Stores each write under its own sequence number. The caller holds the lock on `counter`."""
    sequences = count(counter.last_sequence + 1)
    for name, entity in ENTITIES.items():
        rows = [
            entity.build_row(change, next(sequences), device_id if is_as_pushed else None)
            for change, is_as_pushed in batch.writes[name].values()
        ]
        entity.save_rows(rows, stored_ids=batch.stored[name])
        counter.last_sequence += len(rows)
    counter.save()
    Commit.objects.create(last_sequence=counter.last_sequence)
