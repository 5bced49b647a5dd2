import pytest
from rest_framework.test import APIClient

from apps.devices.models import Role, ShopIdentity
from apps.devices.services import register_device

SHOP_ID = "5b1f0c1e-7a44-4d0b-9c55-0e6f3a2d8b10"


def create_device_client(role, name):
    """Returns an authenticated client of a new device, which is its `device` attribute."""
    ShopIdentity.objects.get_or_create(defaults={"shop_id": SHOP_ID})
    client = APIClient()
    client.device = register_device(name=name, role=role)
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {client.device.user.auth_token.key}")
    return client


@pytest.fixture
def parent_client(db):
    return create_device_client(Role.PARENT, "Counter")


@pytest.fixture
def child_client(db):
    return create_device_client(Role.CHILD, "Van")


@pytest.fixture(autouse=True)
def _isolate_data_directory(settings, tmp_path):
    settings.DATA_DIRECTORY = settings.MEDIA_ROOT = tmp_path / "data"
