from config.connections import build_channel_layers, build_databases
from config.environment import env
from config.settings.base import *  # noqa: F403
from config.settings.base import MIDDLEWARE as BASE_MIDDLEWARE

# Off by default: the server listens on the LAN, and debug pages replace the API's error shape.
DEBUG = env.bool("DEBUG", default=False)
SECRET_KEY = env.str("SECRET_KEY", default="development-only")
DATABASES = build_databases(env.str("DATABASE_URL", default="postgres://postgres@127.0.0.1:5432/mekiki"))
ALLOWED_HOSTS = ["*"]
MIDDLEWARE = ["config.cors.create_cors_middleware", *BASE_MIDDLEWARE]

REDIS_URL = env.str("REDIS_URL", default="")
IN_MEMORY_CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CHANNEL_LAYERS = build_channel_layers(REDIS_URL) if REDIS_URL else IN_MEMORY_CHANNEL_LAYERS
CELERY_TASK_ALWAYS_EAGER = not REDIS_URL
