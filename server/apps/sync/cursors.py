"""A cursor is `<last sequence number sent>.<id of the newest commit known>`."""

import re

from rest_framework import status

from apps.core.errors import ApiError
from apps.sync.models import Commit
from apps.sync.schemas.base import UUID_PATTERN

# The cursor of a server that has no commit.
INITIAL_CURSOR = "0"
CURSOR_PATTERN = re.compile(rf"([0-9]{{1,18}})\.({UUID_PATTERN})")


def format_cursor(*, sequence: int, commit: Commit) -> str:
    return f"{sequence}.{commit.id}"


def resolve_cursor(cursor: str | None) -> int:
    """Returns the sequence number of `cursor`. Raises unknown_cursor unless this database issued it."""
    if cursor is None or cursor == INITIAL_CURSOR:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match and Commit.objects.filter(id=match[2], last_sequence__gte=int(match[1])).exists():
        return int(match[1])
    raise ApiError("unknown_cursor", "since names no commit of this database", status.HTTP_409_CONFLICT)
