# Field names are the camelCase JSON keys.
# ruff: noqa: N815
from typing import Any

from rest_framework import serializers

from apps.core.fields import InstantField
from apps.devices.models import MAX_DEVICE_NAME_LENGTH, MAX_INSTALLATION_ID_LENGTH, Role


class PairRequestSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    deviceName = serializers.CharField(source="name", max_length=MAX_DEVICE_NAME_LENGTH)
    shopId = serializers.UUIDField(source="shop_id", required=False, allow_null=True)
    installationId = serializers.CharField(
        source="installation_id", required=False, max_length=MAX_INSTALLATION_ID_LENGTH
    )
    role = serializers.ChoiceField(Role.choices, required=False)


class PairResponseSerializer(serializers.Serializer[Any]):
    deviceId = serializers.UUIDField()
    token = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    shopId = serializers.UUIDField()


class PairingCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    expiresAt = InstantField()
    serverTime = InstantField()


class DeviceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    pairedAt = InstantField(source="paired_at")
    lastSyncAt = InstantField(source="last_sync_at", allow_null=True)
    active = serializers.BooleanField()
