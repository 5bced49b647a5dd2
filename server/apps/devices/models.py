import uuid

from django.contrib.auth.models import User
from django.db import models
from django.utils import timezone

MAX_DEVICE_NAME_LENGTH = 200
MAX_INSTALLATION_ID_LENGTH = 200
PAIRING_CODE_LENGTH = 6
SHOP_IDENTITY_PK = 1


class Role(models.TextChoices):
    PARENT = "parent"
    CHILD = "child"


class Device(models.Model):
    """One pairing of a phone. A removed device keeps its row, because records refer to its id."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.OneToOneField(User, on_delete=models.PROTECT, related_name="device")
    installation_id = models.CharField(max_length=MAX_INSTALLATION_ID_LENGTH, blank=True)
    name = models.CharField(max_length=MAX_DEVICE_NAME_LENGTH)
    role = models.CharField(max_length=6, choices=Role)
    paired_at = models.DateTimeField(default=timezone.now)
    last_sync_at = models.DateTimeField(null=True, blank=True)
    active = models.BooleanField(default=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["role"], condition=models.Q(role=Role.PARENT, active=True), name="one_active_parent"
            ),
        )

    def __str__(self) -> str:
        return self.name


class ShopIdentity(models.Model):
    """The single row that names this server's shop. Its row lock serializes pairing."""

    id = models.PositiveSmallIntegerField(primary_key=True, default=SHOP_IDENTITY_PK)
    shop_id = models.UUIDField(null=True)

    class Meta:
        constraints = (
            models.CheckConstraint(condition=models.Q(id=SHOP_IDENTITY_PK), name="one_shop_identity"),
        )

    def __str__(self) -> str:
        return str(self.shop_id)


class PairingCode(models.Model):
    """The current code of a role. The parent's is the setup code."""

    role = models.CharField(primary_key=True, max_length=6, choices=Role)
    code = models.CharField(max_length=PAIRING_CODE_LENGTH, unique=True)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"Pairing code for role {self.role}"


def get_shop_id() -> uuid.UUID | None:
    """Returns None until the first parent pairs."""
    return ShopIdentity.objects.values_list("shop_id", flat=True).first()
