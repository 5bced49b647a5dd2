"""The request and response bodies of the sync routes."""

from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, RootModel, model_validator

from apps.sync.schemas.base import Id, Instant, Schema, ShortText, Timestamp
from apps.sync.schemas.fields import (
    AppraisalFields,
    CustomerFields,
    DisposalFields,
    ItemLineFields,
    LedgerCorrectionFields,
    PurchaseFields,
    ShopFields,
    VoidFields,
)


class EditableChange(Schema):
    id: Id
    fields: Schema
    updated_at: dict[str, Timestamp]

    @model_validator(mode="after")
    def validate_timestamp_keys(self) -> Self:
        if "default" not in self.updated_at:
            raise ValueError("updatedAt lacks the key default")
        if len(self.updated_at) > 1:
            field_names = {field.alias for field in type(self.fields).model_fields.values()}
            if self.updated_at.keys() - field_names != {"default"}:
                raise ValueError("updatedAt has a key that is neither default nor a field name")
        return self


class ShopChange(EditableChange):
    entity: Literal["shop"]
    fields: ShopFields


class CustomerChange(EditableChange):
    entity: Literal["customer"]
    fields: CustomerFields


class AppraisalChange(EditableChange):
    entity: Literal["appraisal"]
    fields: AppraisalFields


class ItemLineChange(EditableChange):
    entity: Literal["itemLine"]
    fields: ItemLineFields


class DisposalChange(EditableChange):
    entity: Literal["disposal"]
    fields: DisposalFields


class PurchaseChange(Schema):
    entity: Literal["purchase"]
    id: Id
    fields: PurchaseFields


class VoidChange(Schema):
    entity: Literal["void"]
    id: Id
    fields: VoidFields


class LedgerCorrectionChange(Schema):
    entity: Literal["ledgerCorrection"]
    id: Id
    fields: LedgerCorrectionFields


AnyChange = Annotated[
    ShopChange
    | CustomerChange
    | AppraisalChange
    | ItemLineChange
    | DisposalChange
    | PurchaseChange
    | VoidChange
    | LedgerCorrectionChange,
    Field(discriminator="entity"),
]


class Change(RootModel[AnyChange]):
    pass


class SyncRequest(Schema):
    since: str | None
    changes: list[Change]


class ChangeKey(Schema):
    model_config = ConfigDict(extra="ignore")

    entity: ShortText
    id: ShortText


class SyncEnvelope(Schema):
    """The part of `SyncRequest` that must be valid for a refusal to identify its change."""

    since: str | None
    changes: list[ChangeKey]


class SyncResponse(Schema):
    changes: list[Change]
    server_time: Instant
    cursor: str
    has_more: bool
    remaining_count: int


class EntitlementCount(Schema):
    count: int
