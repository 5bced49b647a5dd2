"""Builds the `DATABASES` and `CHANNEL_LAYERS` settings from URLs."""

from typing import Any

from config.environment import env


def build_databases(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url)
    # Under ASGI each request has its own thread, so only a pool reuses connections.
    # `max_size` lets 20 devices sync at once, since a push holds its connection while it waits for the lock.
    database.setdefault("OPTIONS", {})["pool"] = {"min_size": 1, "max_size": 24, "timeout": 5}
    database["CONN_HEALTH_CHECKS"] = True
    return {"default": database}


def build_channel_layers(redis_url: str, key_prefix: str = "mekiki") -> dict[str, Any]:
    # `socket_timeout` must exceed the layer's 5-second blocking read, or idle sockets are dropped.
    host = {"address": redis_url, "socket_connect_timeout": 1, "socket_timeout": 15}
    return {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [host], "prefix": key_prefix},
        }
    }
