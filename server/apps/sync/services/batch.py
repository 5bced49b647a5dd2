import re
from typing import NamedTuple

from apps.sync.entities import ENTITIES
from apps.sync.merge import merge_changes
from apps.sync.schemas.base import UUID_PATTERN
from apps.sync.types import ChangeData, ChangeIndex
from apps.sync.validation import Refusal

ID_PATTERN = re.compile(UUID_PATTERN)


class Write(NamedTuple):
    change: ChangeData
    # False when the pushing device lacks this content, so its next pull must include it.
    is_as_pushed: bool


def read_stored_records(changes: list[ChangeData]) -> ChangeIndex:
    """Reads the record of each change, and the purchase of each void. `changes` may be invalid."""
    ids: dict[str, set[str]] = {name: set() for name in ENTITIES}
    for change in changes:
        if change["entity"] in ids and ID_PATTERN.fullmatch(change["id"]):
            ids[change["entity"]].add(change["id"])
    ids["purchase"] |= ids["void"]
    return {name: entity.read_records(ids[name]) for name, entity in ENTITIES.items()}


class Batch:
    """The pending writes of one push, on top of the stored records."""

    def __init__(self, stored: ChangeIndex) -> None:
        self.stored = stored
        self.writes: dict[str, dict[str, Write]] = {name: {} for name in ENTITIES}

    def find_record(self, entity_name: str, record_id: str) -> ChangeData | None:
        write = self.writes[entity_name].get(record_id)
        return write.change if write else self.stored[entity_name].get(record_id)

    def add_write(self, change: ChangeData, *, is_as_pushed: bool) -> None:
        self.writes[change["entity"]][change["id"]] = Write(change, is_as_pushed)

    def apply_change(self, change: ChangeData) -> Refusal | None:
        entity_name, record_id = change["entity"], change["id"]
        current = self.find_record(entity_name, record_id)
        if current is None:
            if entity_name == "void" and self.find_record("purchase", record_id) is None:
                return Refusal(change, "invalid_change", f"Purchase {record_id} does not exist")
            self.add_write(change, is_as_pushed=True)
        elif current != change:
            if ENTITIES[entity_name].is_editable:
                merged = merge_changes(current, change)
                self.add_write(merged, is_as_pushed=merged == change)
            elif entity_name != "void":
                return Refusal(change, "purchase_immutable", f"{entity_name} {record_id} has other content")
        return None
