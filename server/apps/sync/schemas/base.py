"""Scalar types of the sync protocol. Validation converts no value, so a record round-trips unchanged."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from apps.sync import constants

UUID_PATTERN = r"[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"
DATE_PATTERN = r"[0-9]{4}-[0-9]{2}-[0-9]{2}"
TIME_PATTERN = r"([01][0-9]|2[0-3]):[0-9]{2}:[0-9]{2}\.[0-9]{3}"
# PostgreSQL stores NUL in neither text nor jsonb.
TEXT_PATTERN = r"^[^\x00]*$"


class Schema(BaseModel):
    model_config = ConfigDict(strict=True, extra="forbid", alias_generator=to_camel)


def validate_calendar_date(value: str) -> str:
    datetime.fromisoformat(value)
    return value


Id = Annotated[str, Field(pattern=f"^{UUID_PATTERN}$")]
Date = Annotated[str, Field(pattern=f"^{DATE_PATTERN}$"), AfterValidator(validate_calendar_date)]
Instant = Annotated[
    str, Field(pattern=f"^{DATE_PATTERN}T{TIME_PATTERN}Z$"), AfterValidator(validate_calendar_date)
]
Timestamp = Annotated[str, Field(pattern=r"^[0-9]{13}-[0-9a-z]{8}$")]
PhotoHash = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]
Base64 = Annotated[str, Field(pattern=r"^[A-Za-z0-9+/=]*$")]
ShortText = Annotated[str, Field(max_length=constants.MAX_SHORT_TEXT_LENGTH, pattern=TEXT_PATTERN)]
LongText = Annotated[str, Field(max_length=constants.MAX_LONG_TEXT_LENGTH, pattern=TEXT_PATTERN)]
NonNegativeInt32 = Annotated[int, Field(ge=0, le=constants.MAX_INT32)]
Quantity = Annotated[int, Field(ge=1, le=constants.MAX_QUANTITY)]
UnitPrice = Annotated[int, Field(ge=0, le=constants.MAX_UNIT_PRICE_YEN)]

Language = Literal["ja", "en", "zh-Hans", "vi"]
Category = Literal[
    "art",
    "clothing",
    "watches_jewelry",
    "automobiles",
    "motorcycles",
    "bicycles",
    "cameras",
    "office_equipment",
    "machinery_tools",
    "household_goods",
    "leather_rubber",
    "books",
    "vouchers",
]
Condition = Literal["new", "good", "fair", "poor"]
AppraisalStatus = Literal["draft", "quoted", "declined", "converted"]
DisposalKind = Literal["sale", "return"]
PaymentMethod = Literal["cash", "transfer"]
SignatureSkipReason = Literal["verbal", "none"]
VerificationMethod = Literal["in_person_document", "postal", "other"]
DocumentType = Literal["driver_license", "my_number", "passport", "residence_card", "other"]
