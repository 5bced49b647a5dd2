"""Decides which changes of a push are refused."""

from typing import NamedTuple

from django.utils import timezone
from pydantic import ValidationError
from rest_framework import status

from apps.core.errors import ApiError
from apps.devices.models import get_shop_id
from apps.sync.constants import MAX_CLOCK_SKEW_MS
from apps.sync.entities import ENTITIES
from apps.sync.merge import get_newest_timestamp_ms
from apps.sync.schemas.protocol import Change
from apps.sync.types import ChangeData, ChangeIndex

CONFLICT_CODES = {"parent_only", "purchase_immutable", "shop_mismatch"}


class Refusal(NamedTuple):
    change: ChangeData
    code: str
    message: str


def describe_validation_error(error: ValidationError) -> str:
    """Describes the first issue without its input value, which may be personal data."""
    issue = error.errors(include_input=False)[0]
    path = ".".join(str(segment) for segment in issue["loc"]) or "body"
    return f"{path}: {issue['msg']}"


def find_change_refusal(change: ChangeData, *, is_parent: bool) -> Refusal | None:
    """Applies the checks that need no stored record."""
    entity = ENTITIES.get(change["entity"])
    if entity and entity.is_parent_only and not is_parent:
        return Refusal(change, "parent_only", f"Entity {entity.name} requires the parent role")
    try:
        Change.model_validate(change)
    except ValidationError as error:
        return Refusal(change, "invalid_change", describe_validation_error(error))
    if change["entity"] == "shop" and change["id"] != str(shop_id := get_shop_id()):
        return Refusal(change, "shop_mismatch", f"id is {change['id']}, expected {shop_id}")
    if "updatedAt" in change:
        skew_ms = get_newest_timestamp_ms(change) - int(timezone.now().timestamp() * 1000)
        if skew_ms > MAX_CLOCK_SKEW_MS:
            return Refusal(change, "future_timestamp", f"updatedAt is {skew_ms} ms ahead of serverTime")
    return None


def build_refusal_error(refusals: list[Refusal], stored: ChangeIndex) -> ApiError:
    is_conflict = any(refusal.code in CONFLICT_CODES for refusal in refusals)
    return ApiError(
        "conflicting_changes" if is_conflict else "invalid_changes",
        f"The push was not applied; refused changes: {len(refusals)}",
        status.HTTP_409_CONFLICT if is_conflict else status.HTTP_400_BAD_REQUEST,
        refusals=[
            {
                "entity": change["entity"],
                "id": change["id"],
                "code": code,
                "message": message,
                "record": stored.get(change["entity"], {}).get(change["id"]),
            }
            for change, code, message in refusals
        ],
    )
