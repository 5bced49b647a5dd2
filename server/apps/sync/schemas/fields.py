"""The `fields` of each entity."""

from typing import Annotated, Self

from pydantic import Field, model_validator

from apps.sync.constants import DOCUMENT_TYPES_WITHOUT_NUMBER, MAX_SAFE_INTEGER
from apps.sync.schemas.base import (
    AppraisalStatus,
    Base64,
    Category,
    Condition,
    Date,
    DisposalKind,
    DocumentType,
    Id,
    Instant,
    Language,
    LongText,
    NonNegativeInt32,
    PaymentMethod,
    PhotoHash,
    Quantity,
    Schema,
    ShortText,
    SignatureSkipReason,
    UnitPrice,
    VerificationMethod,
)


class ShopSnapshot(Schema):
    name: ShortText
    license_no: ShortText
    license_authority: ShortText
    address: LongText
    phone: ShortText


class ShopFields(ShopSnapshot):
    doc_lang: Language
    additional_terms: dict[Language, LongText]
    pro: bool


class CustomerProfile(Schema):
    name: ShortText
    kana: ShortText | None
    occupation: ShortText
    address: LongText
    phone: ShortText
    input_lang: Language
    bank_account: LongText | None
    invoice_number: ShortText | None


class CustomerFields(CustomerProfile):
    birth_date: Date | None
    staff_note: LongText
    has_staff_warning: bool
    created_at: Instant
    deleted_at: Instant | None


class AppraisalFields(Schema):
    number: ShortText
    status: AppraisalStatus
    customer_id: Id | None
    note: LongText
    doc_lang: Language
    quote_valid_until: Date | None
    replaces_transaction_id: Id | None
    device_id: Id
    counts_toward_limit: bool
    created_at: Instant
    deleted_at: Instant | None


class LineContent(Schema):
    category: Category
    name: ShortText
    features: LongText
    serial_number: ShortText
    condition: Condition
    quantity: Quantity
    unit_price: UnitPrice
    tax_exempt: bool
    photo_uris: list[PhotoHash]


class ItemLineFields(LineContent):
    appraisal_id: Id
    line_index: NonNegativeInt32
    withdrawn: bool
    deleted_at: Instant | None


class CounterpartySnapshot(Schema):
    name: ShortText
    address: LongText
    occupation: ShortText
    age: NonNegativeInt32


class DisposalFields(Schema):
    ledger_entry_id: Id
    date: Date
    kind: DisposalKind
    quantity: Quantity
    counterparty_snapshot: CounterpartySnapshot
    voided: bool


class CustomerSnapshot(CustomerProfile):
    birth_date: Date
    age: NonNegativeInt32


class LineSnapshot(LineContent):
    item_line_id: Id
    ledger_entry_id: Id


class ConsentText(Schema):
    clauses: list[LongText]
    additional_terms: LongText


class PurchaseSnapshot(Schema):
    appraisal_number: ShortText
    shop: ShopSnapshot
    customer: CustomerSnapshot
    lines: Annotated[list[LineSnapshot], Field(min_length=1)]
    consent: ConsentText


class Verification(Schema):
    id: Id
    method: VerificationMethod
    doc_type: DocumentType
    doc_number_last4: Annotated[str, Field(pattern=r"^[0-9A-Z]{4}$")] | None
    verified_by: ShortText
    verified_at: Instant

    @model_validator(mode="after")
    def validate_document_number(self) -> Self:
        if self.doc_type in DOCUMENT_TYPES_WITHOUT_NUMBER and self.doc_number_last4 is not None:
            raise ValueError(f"docNumberLast4 must be null for docType {self.doc_type}")
        return self


class PurchaseFields(Schema):
    number: ShortText
    appraisal_id: Id
    customer_id: Id
    doc_lang: Language
    payment_method: PaymentMethod
    total: Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
    signature_png: Base64 | None
    signature_skipped: bool
    signature_skip_reason: SignatureSkipReason | None
    consented_at: Instant
    completed_at: Instant
    transaction_purpose: LongText | None
    replaces_transaction_id: Id | None
    verification: Verification
    snapshot: PurchaseSnapshot

    @model_validator(mode="after")
    def validate_total(self) -> Self:
        expected_total = sum(line.quantity * line.unit_price for line in self.snapshot.lines)
        if self.total != expected_total:
            raise ValueError(f"total is {self.total}, expected the sum of the lines, {expected_total}")
        return self


class VoidFields(Schema):
    void_reason: Annotated[LongText, Field(min_length=1)]
    voided_at: Instant


class LedgerCorrectionFields(Schema):
    ledger_entry_id: Id
    text: LongText
    created_at: Instant
