import os
from importlib import import_module
from typing import Any, cast

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

from config.garbage_collection import configure_garbage_collection

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

http_application = get_asgi_application()

# The consumer imports models, which need the app registry that `get_asgi_application` loads.
from apps.devices.consumers import NotFoundConsumer, UpdatesConsumer  # noqa: E402

# The type stubs of Django do not accept ASGI applications as views.
websocket_routes: list[Any] = [
    path("updates", cast(Any, UpdatesConsumer.as_asgi())),
    re_path("", cast(Any, NotFoundConsumer.as_asgi())),
]

application = ProtocolTypeRouter({"http": http_application, "websocket": URLRouter(websocket_routes)})

# Each worker would otherwise import the views and build their schemas during its first request.
import_module(settings.ROOT_URLCONF)
configure_garbage_collection()
