"""Converts between the changes of the protocol and the rows of each entity's model."""

from collections.abc import Callable, Collection, Container, Mapping
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import Any, NamedTuple
from uuid import UUID

import pgbulk
from django.db.models import DateField, DateTimeField, Q, QuerySet, UUIDField
from pydantic.alias_generators import to_camel
from pydantic_core import to_json

from apps.core.fields import format_instant
from apps.sync import models
from apps.sync.types import ChangeData

METADATA_COLUMNS = ("id", "sequence", "source_device_id", "byte_count", "field_timestamps")
VERIFICATION_PREFIX = "verification_"


FORMATTERS: dict[type, Callable[[Any], str]] = {
    UUIDField: str,
    DateField: date.isoformat,
    DateTimeField: format_instant,
}


class Column(NamedTuple):
    name: str
    key: str
    # Whether `key` belongs to `fields.verification` instead of `fields`.
    is_verification: bool
    formatter: Callable[[Any], str] | None


@dataclass(frozen=True)
class Entity:
    name: str
    model: type[models.Record]
    is_parent_only: bool = False

    @cached_property
    def is_editable(self) -> bool:
        return issubclass(self.model, models.EditableRecord)

    @cached_property
    def columns(self) -> list[Column]:
        return [
            Column(
                name=field.name,
                key=to_camel(field.name.removeprefix(VERIFICATION_PREFIX)),
                is_verification=field.name.startswith(VERIFICATION_PREFIX),
                formatter=FORMATTERS.get(type(field)),
            )
            for field in self.model._meta.fields
            if field.name not in METADATA_COLUMNS
        ]

    def filter_rows(self, condition: Q) -> QuerySet[models.Record]:
        return self.model._default_manager.filter(condition)

    def read_changes(self, condition: Q) -> dict[int, ChangeData]:
        """Returns the records that match `condition`, by sequence number."""
        return {row["sequence"]: self.build_change(row) for row in self.filter_rows(condition).values()}

    def read_records(self, ids: Collection[str]) -> dict[str, ChangeData]:
        """Returns the records that exist among `ids`, by id."""
        changes = self.read_changes(Q(id__in=ids)) if ids else {}
        return {change["id"]: change for change in changes.values()}

    def build_change(self, row: Mapping[str, Any]) -> ChangeData:
        fields: dict[str, Any] = {}
        for name, key, is_verification, formatter in self.columns:
            value = row[name]
            target = fields.setdefault("verification", {}) if is_verification else fields
            target[key] = formatter(value) if formatter and value is not None else value
        change: ChangeData = {"entity": self.name, "id": str(row["id"]), "fields": fields}
        if self.is_editable:
            change["updatedAt"] = row["field_timestamps"]
        return change

    def build_row(self, change: ChangeData, sequence: int, source_device_id: UUID | None) -> models.Record:
        fields = change["fields"]
        values = {
            name: (fields["verification"] if is_verification else fields)[key]
            for name, key, is_verification, _ in self.columns
        }
        if self.is_editable:
            values["field_timestamps"] = change["updatedAt"]
        return self.model(
            id=change["id"],
            sequence=sequence,
            source_device_id=source_device_id,
            byte_count=len(to_json(change)),
            **values,
        )

    def save_rows(self, rows: list[models.Record], stored_ids: Container[str]) -> None:
        """Updates the rows whose id is in `stored_ids`, and inserts the others."""
        queryset = self.model._default_manager.all()
        if new_rows := [row for row in rows if str(row.id) not in stored_ids]:
            # COPY avoids the escaping of JSON into array literals, which is half the cost of `bulk_create`.
            pgbulk.copy(queryset, new_rows)
        if stored_rows := [row for row in rows if str(row.id) in stored_ids]:
            pgbulk.update(queryset, stored_rows)


# In dependency order. A push is applied in this order, so a void never precedes its purchase.
ENTITIES = {
    entity.name: entity
    for entity in (
        Entity("shop", models.Shop, is_parent_only=True),
        Entity("customer", models.Customer),
        Entity("appraisal", models.Appraisal),
        Entity("itemLine", models.ItemLine),
        Entity("purchase", models.Purchase),
        Entity("void", models.Void, is_parent_only=True),
        Entity("disposal", models.Disposal),
        Entity("ledgerCorrection", models.LedgerCorrection, is_parent_only=True),
    )
}
