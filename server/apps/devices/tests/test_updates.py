import json
import os
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from asgiref.testing import ApplicationCommunicator

from apps.devices import consumers
from apps.devices.notifications import notify_devices
from config.asgi import application
from config.connections import build_channel_layers

pytestmark = pytest.mark.django_db(transaction=True)

REDIS_URL = os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379"
RECEIVE_TIMEOUT_SECONDS = 10


@pytest.fixture(autouse=True, params=["memory", "redis"])
def _select_channel_layer(request, settings):
    is_redis = request.param == "redis"
    settings.CHANNEL_LAYERS = (
        build_channel_layers(REDIS_URL, f"mekiki-test-{uuid4()}")
        if is_redis
        else settings.IN_MEMORY_CHANNEL_LAYERS
    )


async def receive_event(socket):
    """Returns the `type` of the next message, or the close code."""
    output = await socket.receive_output(RECEIVE_TIMEOUT_SECONDS)
    return output["code"] if output["type"] == "websocket.close" else json.loads(output["text"])["type"]


@asynccontextmanager
async def open_socket(first_message=None, path="/updates"):
    socket = ApplicationCommunicator(application, {"type": "websocket", "path": path})
    await socket.send_input({"type": "websocket.connect"})
    assert (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["type"] == "websocket.accept"
    if first_message is not None:
        await socket.send_input({"type": "websocket.receive", "text": first_message})
    yield socket
    await socket.send_input({"type": "websocket.disconnect", "code": 1000})
    await socket.wait(RECEIVE_TIMEOUT_SECONDS)


@asynccontextmanager
async def open_device_socket(client):
    async with open_socket(json.dumps({"token": client.device.user.auth_token.key})) as socket:
        assert await receive_event(socket) == "ready"
        yield socket


def test_commit_notifies_only_other_authenticated_devices(parent_client, child_client):
    async def run_scenario():
        async with (
            open_device_socket(parent_client) as parent_socket,
            open_device_socket(child_client) as child_socket,
            open_socket() as anonymous_socket,
        ):
            await sync_to_async(notify_devices)(parent_client.device.id)

            assert await receive_event(child_socket) == "changed"
            assert await parent_socket.receive_nothing()
            assert await anonymous_socket.receive_nothing()

    async_to_sync(run_scenario)()


def test_removal_closes_only_the_socket_of_that_device(parent_client, child_client):
    async def run_scenario():
        async with (
            open_device_socket(parent_client) as parent_socket,
            open_device_socket(child_client) as child_socket,
        ):
            await sync_to_async(parent_client.delete)(f"/devices/{child_client.device.id}")

            assert await receive_event(child_socket) == 4401
            assert await parent_socket.receive_nothing()

    async_to_sync(run_scenario)()


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [('{"token": "unknown"}', 4401), (r'{"token": "\u0000"}', 4401), ("{", 4400), ('{"token": 1}', 4400)],
)
def test_invalid_first_message_closes_the_socket(message, expected_code):
    async def run_scenario():
        async with open_socket(message) as socket:
            assert await receive_event(socket) == expected_code

    async_to_sync(run_scenario)()


def test_socket_without_a_token_closes_after_the_timeout(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    async def run_scenario():
        async with open_socket() as socket:
            assert await receive_event(socket) == 4408

    async_to_sync(run_scenario)()


def test_socket_on_an_unknown_path_closes_as_not_found():
    async def run_scenario():
        async with open_socket(path="/missing") as socket:
            assert await receive_event(socket) == 4404

    async_to_sync(run_scenario)()
