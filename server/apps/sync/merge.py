"""The merge rule for editable records. A timestamp is `<13-digit epoch ms>-<device id prefix>`."""

from apps.sync.types import ChangeData

EPOCH_MS_LENGTH = 13
SERVER_DEVICE_PREFIX = "00000000"


def format_server_timestamp(epoch_ms: int) -> str:
    return f"{epoch_ms:0{EPOCH_MS_LENGTH}d}-{SERVER_DEVICE_PREFIX}"


def get_newest_timestamp_ms(change: ChangeData) -> int:
    return int(max(change["updatedAt"].values())[:EPOCH_MS_LENGTH])


def get_field_timestamp(change: ChangeData, field_name: str) -> str:
    timestamps = change["updatedAt"]
    return timestamps.get(field_name, timestamps["default"])


def merge_changes(stored: ChangeData, incoming: ChangeData) -> ChangeData:
    """Takes the newer value of each field, or the whole copy whose `deletedAt` has the newer timestamp."""

    def select_newer_copy(field_name: str) -> ChangeData:
        is_newer = get_field_timestamp(incoming, field_name) > get_field_timestamp(stored, field_name)
        return incoming if is_newer else stored

    if stored == incoming:
        return stored
    if "deletedAt" in stored["fields"] and (
        get_field_timestamp(stored, "deletedAt") != get_field_timestamp(incoming, "deletedAt")
    ):
        return select_newer_copy("deletedAt")

    default_timestamp = get_field_timestamp(select_newer_copy("default"), "default")
    fields = {}
    timestamps = {"default": default_timestamp}
    for field_name in stored["fields"]:
        newer_copy = select_newer_copy(field_name)
        fields[field_name] = newer_copy["fields"][field_name]
        if (timestamp := get_field_timestamp(newer_copy, field_name)) != default_timestamp:
            timestamps[field_name] = timestamp
    return {**stored, "fields": fields, "updatedAt": timestamps}
