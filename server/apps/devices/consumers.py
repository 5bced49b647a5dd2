import asyncio
import json

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from apps.devices.authentication import find_active_token
from apps.devices.notifications import DEVICE_GROUP

AUTHENTICATION_TIMEOUT_SECONDS = 5.0
# The channel layer drops a group member after a day; the app reconnects after a normal close.
MAX_CONNECTION_SECONDS = 12 * 60 * 60

CLOSE_NORMAL = 1000
CLOSE_MALFORMED_MESSAGE = 4400
CLOSE_NOT_REGISTERED = 4401
CLOSE_NOT_FOUND = 4404
CLOSE_AUTHENTICATION_TIMEOUT = 4408


def parse_token(message: str | None) -> str | None:
    try:
        payload = json.loads(message or "")
    except (ValueError, RecursionError):
        return None
    token = payload.get("token") if isinstance(payload, dict) else None
    return token if isinstance(token, str) else None


class NotFoundConsumer(AsyncWebsocketConsumer):
    async def connect(self) -> None:
        # A refused handshake is HTTP 403, which the app reads as a removed device.
        await self.accept()
        await self.close(CLOSE_NOT_FOUND)


class UpdatesConsumer(AsyncWebsocketConsumer):
    """Authenticates by the first message, then announces other devices' commits. Carries no records."""

    groups = [DEVICE_GROUP]
    device_id: str | None = None
    is_closed = False
    close_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS, CLOSE_AUTHENTICATION_TIMEOUT)

    async def disconnect(self, code: int) -> None:
        self.cancel_scheduled_close()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.device_id is not None or self.is_closed:
            return
        self.cancel_scheduled_close()
        key = parse_token(text_data)
        if key is None:
            await self.close_connection(CLOSE_MALFORMED_MESSAGE)
            return
        token = await database_sync_to_async(find_active_token)(key)
        if token is None:
            await self.close_connection(CLOSE_NOT_REGISTERED)
            return
        self.device_id = str(token.user.device.id)
        self.schedule_close(MAX_CONNECTION_SECONDS, CLOSE_NORMAL)
        await self.send(json.dumps({"type": "ready"}))

    async def send_change(self, event: dict[str, str]) -> None:
        if self.device_id not in (None, event["device_id"]):
            await self.send(json.dumps({"type": "changed"}))

    async def close_device(self, event: dict[str, str]) -> None:
        if self.device_id == event["device_id"]:
            self.cancel_scheduled_close()
            await self.close_connection(CLOSE_NOT_REGISTERED)

    async def close_connection(self, code: int) -> None:
        self.device_id = None
        self.is_closed = True
        await self.close(code)

    def schedule_close(self, delay_seconds: float, code: int) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close_connection(code)

        self.close_task = asyncio.create_task(close_after_delay())

    def cancel_scheduled_close(self) -> None:
        if self.close_task is not None:
            self.close_task.cancel()
