from config.connections import build_channel_layers, build_databases
from config.environment import env
from config.settings.base import *  # noqa: F403

DEBUG = False
SECRET_KEY = env.str("SECRET_KEY")
DATABASES = build_databases(env.str("DATABASE_URL"))
REDIS_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=["*"])
