"""Events for the WebSocket consumers. Devices also poll, so a lost event only delays a sync."""

import asyncio
import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

DEVICE_GROUP = "devices"
SEND_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


async def broadcast_event(event_type: str, device_id: UUID) -> None:
    try:
        channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            event = {"type": event_type, "device_id": str(device_id)}
            await channel_layer.group_send(DEVICE_GROUP, event)
    except Exception as error:
        logger.warning("Broadcast of event %s failed: %r", event_type, error)


def notify_devices(source_device_id: UUID) -> None:
    """Tells every device but `source_device_id` to pull. Call it after the commit. Never raises."""
    async_to_sync(broadcast_event)("send.change", source_device_id)


def disconnect_device(device_id: UUID) -> None:
    """Closes the sockets of `device_id`. Call it after the commit. Never raises."""
    async_to_sync(broadcast_event)("close.device", device_id)
