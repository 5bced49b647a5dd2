from uuid import uuid4

import pytest

from apps.devices.models import Device

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Bearer a b", "Bearer a\0", "Bearer é"])
def test_request_without_a_valid_token_is_not_registered(client, header):
    response = client.get("/devices", headers={"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "device_not_registered")


def test_token_of_an_inactive_device_is_refused(child_client):
    Device.objects.update(active=False)

    assert child_client.get("/devices").status_code == 401


def test_child_lists_devices_without_tokens(parent_client, child_client):
    devices = child_client.get("/devices").json()

    assert [device["role"] for device in devices] == ["parent", "child"]
    assert set(devices[0]) == {"id", "name", "role", "pairedAt", "lastSyncAt", "active"}


def test_removed_child_loses_access_and_stays_listed(parent_client, child_client):
    assert parent_client.delete(f"/devices/{child_client.device.id}").status_code == 204

    assert child_client.get("/devices").status_code == 401
    assert [device["active"] for device in parent_client.get("/devices").json()] == [True, False]


def test_removal_is_idempotent(parent_client, child_client):
    parent_client.delete(f"/devices/{child_client.device.id}")

    assert parent_client.delete(f"/devices/{child_client.device.id}").status_code == 204


def test_child_cannot_remove_a_device(child_client):
    response = child_client.delete(f"/devices/{child_client.device.id}")

    assert (response.status_code, response.json()["code"]) == (409, "parent_only")


def test_parent_cannot_be_removed(parent_client):
    assert parent_client.delete(f"/devices/{parent_client.device.id}").status_code == 400


def test_removal_of_an_unknown_device_returns_not_found(parent_client):
    assert parent_client.delete(f"/devices/{uuid4()}").json()["code"] == "not_found"


@pytest.mark.django_db(transaction=True)
def test_notification_failure_does_not_fail_the_request(parent_client, child_client, monkeypatch, caplog):
    async def raise_connection_error(*args):
        raise ConnectionError

    monkeypatch.setattr("channels.layers.InMemoryChannelLayer.group_send", raise_connection_error)

    assert parent_client.delete(f"/devices/{child_client.device.id}").status_code == 204
    assert "ConnectionError" in caplog.text
