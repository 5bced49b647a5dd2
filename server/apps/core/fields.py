from datetime import UTC, datetime

from rest_framework import serializers


def format_instant(instant: datetime) -> str:
    """Returns `YYYY-MM-DDTHH:mm:ss.sssZ`, the protocol's only format for an instant."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class InstantField(serializers.DateTimeField):
    def to_representation(self, value: datetime) -> str:
        return format_instant(value)
