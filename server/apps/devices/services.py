import secrets
from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from django.contrib.auth.models import User
from django.db import transaction
from django.db.models import F, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.authtoken.models import Token

from apps.core.errors import ApiError
from apps.devices.models import PAIRING_CODE_LENGTH, SHOP_IDENTITY_PK, Device, PairingCode, Role, ShopIdentity
from apps.devices.notifications import disconnect_device

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5


def require_parent(device: Device) -> None:
    if device.role != Role.PARENT:
        raise ApiError("parent_only", f"The device role is {device.role}; expected parent.", 409)


def lock_shop_identity() -> ShopIdentity:
    identity, _ = ShopIdentity.objects.select_for_update().get_or_create(pk=SHOP_IDENTITY_PK)
    return identity


@transaction.atomic
def create_pairing_code(*, role: Role) -> PairingCode:
    """Replaces the current code of `role`."""
    lock_shop_identity()
    while True:
        code = str(secrets.randbelow(10**PAIRING_CODE_LENGTH)).zfill(PAIRING_CODE_LENGTH)
        if not PairingCode.objects.filter(code=code).exists():
            break
    pairing_code = PairingCode(role=role, code=code, expires_at=timezone.now() + CODE_LIFETIME)
    pairing_code.save()
    return pairing_code


def delete_expired_codes() -> int:
    deleted_count, _ = PairingCode.objects.filter(expires_at__lte=timezone.now()).delete()
    return deleted_count


@transaction.atomic
def register_device(*, name: str, role: str, installation_id: str = "") -> Device:
    """Creates a device with its user, which has no password, and its token."""
    device_id = uuid4()
    user = User.objects.create_user(username=f"device-{device_id}")
    Token.objects.create(user=user)
    return Device.objects.create(
        id=device_id, user=user, name=name, role=role, installation_id=installation_id
    )


@transaction.atomic
def deactivate_devices(*, devices: QuerySet[Device]) -> None:
    for device in devices.filter(active=True):
        device.active = False
        device.save(update_fields=["active"])
        Token.objects.filter(user_id=device.user_id).delete()
        transaction.on_commit(partial(disconnect_device, device.id))
        if device.role == Role.PARENT:
            # A code that a lost or replaced parent issued must not outlive it.
            PairingCode.objects.filter(role=Role.CHILD).delete()


def remove_child(*, device_id: UUID) -> None:
    device = get_object_or_404(Device, id=device_id)
    if device.role != Role.CHILD:
        raise ApiError("invalid_request", f"The role of device {device_id} is parent; expected child.", 400)
    deactivate_devices(devices=Device.objects.filter(id=device_id))


def match_code(code: str) -> PairingCode | None:
    """Returns the valid code equal to `code`, or counts a failed attempt against every valid code."""
    valid_codes = PairingCode.objects.filter(
        expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_FAILED_ATTEMPTS
    )
    for candidate in valid_codes:
        if secrets.compare_digest(candidate.code.encode(), code.encode()):
            return candidate
    valid_codes.update(failed_attempt_count=F("failed_attempt_count") + 1)
    return None


def bind_shop(identity: ShopIdentity, shop_id: UUID | None) -> None:
    """Stores the first `shop_id` as the server's, and refuses any other afterwards."""
    if identity.shop_id is None:
        if shop_id is None:
            raise ApiError("no_shop", "The server holds no shop, and the request has no shopId.", 409)
        identity.shop_id = shop_id
        identity.save()
    elif shop_id not in (None, identity.shop_id):
        raise ApiError("shop_mismatch", f"shopId {shop_id} is not this server's shop.", 409)


def pair_device(
    *, code: str, name: str, shop_id: UUID | None = None, installation_id: str = "", role: str | None = None
) -> Device:
    with transaction.atomic():
        identity = lock_shop_identity()
        pairing_code = match_code(code)
        if pairing_code is not None:
            code_role = pairing_code.role
            if role not in (None, code_role):
                raise ApiError("wrong_code_role", f"role is {role}, but the code pairs a {code_role}.", 400)
            bind_shop(identity, shop_id)
            pairing_code.delete()
            if installation_id:
                deactivate_devices(devices=Device.objects.filter(installation_id=installation_id))
            if code_role == Role.PARENT:
                deactivate_devices(devices=Device.objects.filter(role=Role.PARENT))
            return register_device(name=name, role=code_role, installation_id=installation_id)
    # Raised outside the transaction, so that the failed attempt is committed.
    raise ApiError("invalid_code", "code is wrong, used or expired.", 400)
