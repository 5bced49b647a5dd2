"""Records sync separately and in any order, so no foreign key joins them."""

# Null and the empty string are distinct values in the protocol.
# ruff: noqa: DJ001

from typing import get_args
from uuid import uuid4

from django.db import models
from django.db.models import Q

from apps.sync.constants import DOCUMENT_TYPES_WITHOUT_NUMBER
from apps.sync.schemas import base as types


def build_enum_constraint(column: str, literal_type: object) -> models.CheckConstraint:
    return models.CheckConstraint(
        name=f"%(class)s_{column}_valid", condition=Q(**{f"{column}__in": get_args(literal_type)})
    )


class SequenceCounter(models.Model):
    """One row. Every push locks it first, so sequence order is commit order."""

    id = models.PositiveSmallIntegerField(primary_key=True)
    last_sequence = models.PositiveBigIntegerField(default=0)

    class Meta:
        constraints = [models.CheckConstraint(name="sequence_counter_singleton", condition=Q(id=1))]

    def __str__(self) -> str:
        return str(self.last_sequence)


class Commit(models.Model):
    """A push that stored rows. A cursor that names a missing commit reveals a restored database."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    last_sequence = models.PositiveBigIntegerField(unique=True)

    def __str__(self) -> str:
        return str(self.id)


class Record(models.Model):
    id = models.UUIDField(primary_key=True)
    sequence = models.PositiveBigIntegerField(unique=True)
    # The device that pushed exactly this content. Null when the server merged or recreated it.
    source_device_id = models.UUIDField(null=True)
    # The size of the record as JSON, so that a page is bounded before its rows are read.
    byte_count = models.PositiveIntegerField()

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return str(self.id)


class EditableRecord(Record):
    field_timestamps = models.JSONField()

    class Meta:
        abstract = True


class Shop(EditableRecord):
    name = models.TextField()
    license_no = models.TextField()
    license_authority = models.TextField()
    address = models.TextField()
    phone = models.TextField()
    doc_lang = models.TextField()
    additional_terms = models.JSONField()
    pro = models.BooleanField()

    class Meta:
        constraints = [build_enum_constraint("doc_lang", types.Language)]


class Customer(EditableRecord):
    name = models.TextField()
    kana = models.TextField(null=True)
    birth_date = models.DateField(null=True)
    occupation = models.TextField()
    address = models.TextField()
    phone = models.TextField()
    input_lang = models.TextField()
    staff_note = models.TextField()
    has_staff_warning = models.BooleanField()
    bank_account = models.TextField(null=True)
    invoice_number = models.TextField(null=True)
    created_at = models.DateTimeField()
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [build_enum_constraint("input_lang", types.Language)]


class Appraisal(EditableRecord):
    number = models.TextField()
    status = models.TextField()
    customer_id = models.UUIDField(null=True)
    note = models.TextField()
    doc_lang = models.TextField()
    quote_valid_until = models.DateField(null=True)
    replaces_transaction_id = models.UUIDField(null=True)
    device_id = models.UUIDField()
    counts_toward_limit = models.BooleanField()
    created_at = models.DateTimeField()
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            build_enum_constraint("status", types.AppraisalStatus),
            build_enum_constraint("doc_lang", types.Language),
        ]


class ItemLine(EditableRecord):
    appraisal_id = models.UUIDField()
    line_index = models.PositiveIntegerField()
    category = models.TextField()
    name = models.TextField()
    features = models.TextField()
    serial_number = models.TextField()
    quantity = models.PositiveIntegerField()
    unit_price = models.PositiveIntegerField()
    condition = models.TextField()
    photo_uris = models.JSONField()
    withdrawn = models.BooleanField()
    tax_exempt = models.BooleanField()
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            build_enum_constraint("category", types.Category),
            build_enum_constraint("condition", types.Condition),
            models.CheckConstraint(name="itemline_quantity_positive", condition=Q(quantity__gte=1)),
        ]


class Disposal(EditableRecord):
    ledger_entry_id = models.UUIDField()
    date = models.DateField()
    kind = models.TextField()
    quantity = models.PositiveIntegerField()
    counterparty_snapshot = models.JSONField()
    voided = models.BooleanField()

    class Meta:
        constraints = [
            build_enum_constraint("kind", types.DisposalKind),
            models.CheckConstraint(name="disposal_quantity_positive", condition=Q(quantity__gte=1)),
        ]


class Purchase(Record):
    """Insert-only, enforced by a trigger. Each line of `snapshot` is a ledger entry."""

    number = models.TextField()
    appraisal_id = models.UUIDField()
    customer_id = models.UUIDField(db_index=True)
    doc_lang = models.TextField()
    payment_method = models.TextField()
    total = models.PositiveBigIntegerField()
    signature_png = models.TextField(null=True)
    signature_skipped = models.BooleanField()
    signature_skip_reason = models.TextField(null=True)
    consented_at = models.DateTimeField()
    completed_at = models.DateTimeField()
    transaction_purpose = models.TextField(null=True)
    replaces_transaction_id = models.UUIDField(null=True)
    verification_id = models.UUIDField()
    verification_method = models.TextField()
    verification_doc_type = models.TextField()
    verification_doc_number_last4 = models.CharField(max_length=4, null=True)
    verification_verified_by = models.TextField()
    verification_verified_at = models.DateTimeField()
    snapshot = models.JSONField()

    class Meta:
        constraints = [
            build_enum_constraint("doc_lang", types.Language),
            build_enum_constraint("payment_method", types.PaymentMethod),
            build_enum_constraint("signature_skip_reason", types.SignatureSkipReason),
            build_enum_constraint("verification_method", types.VerificationMethod),
            build_enum_constraint("verification_doc_type", types.DocumentType),
            models.CheckConstraint(
                name="purchase_document_number_allowed",
                condition=Q(verification_doc_number_last4__isnull=True)
                | ~Q(verification_doc_type__in=DOCUMENT_TYPES_WITHOUT_NUMBER),
            ),
        ]


class Void(Record):
    """Insert-only, enforced by a trigger. `id` is the purchase's."""

    void_reason = models.TextField()
    voided_at = models.DateTimeField()


class LedgerCorrection(Record):
    """Insert-only, enforced by a trigger."""

    ledger_entry_id = models.UUIDField()
    text = models.TextField()
    created_at = models.DateTimeField()
