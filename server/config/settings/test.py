from config.settings.development import *  # noqa: F403
from config.settings.development import DATABASES, IN_MEMORY_CHANNEL_LAYERS

DEBUG = False
CHANNEL_LAYERS = IN_MEMORY_CHANNEL_LAYERS
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
WHITENOISE_AUTOREFRESH = True
# Concurrency tests open one connection per thread, more than the pool holds.
DATABASES["default"]["OPTIONS"].pop("pool", None)
