import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

http_application = get_asgi_application()

# The consumer imports models, which need the app registry that `get_asgi_application` loads.
from apps.devices.consumers import UpdatesConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter([path("updates", UpdatesConsumer.as_asgi())])}
)
