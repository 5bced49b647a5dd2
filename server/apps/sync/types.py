from typing import Any, NotRequired, TypedDict


class ChangeData(TypedDict):
    """A change as JSON, in the shape that `schemas.protocol.Change` validates."""

    entity: str
    id: str
    fields: dict[str, Any]
    updatedAt: NotRequired[dict[str, str]]


# Changes by entity name, then by record id.
ChangeIndex = dict[str, dict[str, ChangeData]]
