from uuid import uuid4

from conftest import SHOP_ID

INSTANT = "2026-01-10T01:02:03.456Z"
SHOP_SNAPSHOT = {
    "name": "上野質店",
    "licenseNo": "301021234567",
    "licenseAuthority": "東京都公安委員会",
    "address": "東京都台東区",
    "phone": "",
}
CUSTOMER_PROFILE = {
    "name": "山田 太郎",
    "kana": None,
    "birthDate": "1980-04-01",
    "occupation": "student",
    "address": "東京都台東区上野1-2-3",
    "phone": "+819012345678",
    "inputLang": "ja",
    "bankAccount": None,
    "invoiceNumber": None,
}
LINE_CONTENT = {
    "category": "cameras",
    "name": "Nikon F3",
    "features": "",
    "serialNumber": "",
    "condition": "good",
    "quantity": 2,
    "unitPrice": 15_000,
    "taxExempt": False,
    "photoUris": [],
}


def generate_id():
    return str(uuid4())


def build_timestamp(offset_ms):
    return f"{1_700_000_000_000 + offset_ms}-aaaaaaaa"


def build_editable(entity, fields, record_id=None):
    return {
        "entity": entity,
        "id": record_id or generate_id(),
        "fields": fields,
        "updatedAt": {"default": build_timestamp(0)},
    }


def edit_change(change, offset_ms, **fields):
    timestamps = dict.fromkeys(fields, build_timestamp(offset_ms))
    return {**change, "fields": change["fields"] | fields, "updatedAt": change["updatedAt"] | timestamps}


def build_shop():
    fields = {**SHOP_SNAPSHOT, "docLang": "ja", "additionalTerms": {"zh-Hans": "条款"}, "pro": False}
    return build_editable("shop", fields, SHOP_ID)


def build_customer(**overrides):
    fields = {
        **CUSTOMER_PROFILE,
        "staffNote": "",
        "hasStaffWarning": False,
        "createdAt": INSTANT,
        "deletedAt": None,
    }
    return build_editable("customer", fields | overrides)


def build_appraisal(**overrides):
    fields = {
        "number": "A-20260110-001-K7Q",
        "status": "quoted",
        "customerId": None,
        "note": "",
        "docLang": "ja",
        "quoteValidUntil": "2026-01-17",
        "replacesTransactionId": None,
        "deviceId": generate_id(),
        "countsTowardLimit": True,
        "createdAt": INSTANT,
        "deletedAt": None,
    }
    return build_editable("appraisal", fields | overrides)


def build_item_line(**overrides):
    fields = {
        **LINE_CONTENT,
        "appraisalId": generate_id(),
        "lineIndex": 0,
        "withdrawn": False,
        "deletedAt": None,
    }
    return build_editable("itemLine", fields | overrides)


def build_disposal(**overrides):
    counterparty = {"name": "佐藤 花子", "address": "大阪府", "occupation": "", "age": 40}
    fields = {
        "ledgerEntryId": generate_id(),
        "date": "2026-01-11",
        "kind": "sale",
        "quantity": 1,
        "counterpartySnapshot": counterparty,
        "voided": False,
    }
    return build_editable("disposal", fields | overrides)


def build_verification(**overrides):
    return {
        "id": generate_id(),
        "method": "in_person_document",
        "docType": "driver_license",
        "docNumberLast4": "0412",
        "verifiedBy": "田中",
        "verifiedAt": INSTANT,
        **overrides,
    }


def build_purchase(**overrides):
    fields = {
        "number": "T-20260110-001-K7Q",
        "appraisalId": generate_id(),
        "customerId": generate_id(),
        "docLang": "ja",
        "paymentMethod": "cash",
        "total": 30_000,
        "signaturePng": "iVBORw0KGgo=",
        "signatureSkipped": False,
        "signatureSkipReason": None,
        "consentedAt": INSTANT,
        "completedAt": INSTANT,
        "transactionPurpose": None,
        "replacesTransactionId": None,
        "verification": build_verification(),
        "snapshot": {
            "appraisalNumber": "A-20260110-001-K7Q",
            "shop": SHOP_SNAPSHOT,
            "customer": {**CUSTOMER_PROFILE, "age": 45},
            "lines": [{**LINE_CONTENT, "itemLineId": generate_id(), "ledgerEntryId": generate_id()}],
            "consent": {"clauses": ["私の所有物です。"], "additionalTerms": ""},
        },
    }
    return {"entity": "purchase", "id": generate_id(), "fields": fields | overrides}


def build_void(purchase, reason="Wrong price"):
    return {"entity": "void", "id": purchase["id"], "fields": {"voidReason": reason, "voidedAt": INSTANT}}


def build_correction():
    fields = {"ledgerEntryId": generate_id(), "text": "Serial is 123", "createdAt": INSTANT}
    return {"entity": "ledgerCorrection", "id": generate_id(), "fields": fields}


def build_change_per_entity():
    customer = build_customer()
    purchase = build_purchase(customerId=customer["id"])
    return [
        build_shop(),
        customer,
        build_appraisal(),
        build_item_line(),
        purchase,
        build_void(purchase),
        build_disposal(),
        build_correction(),
    ]
