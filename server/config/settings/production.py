from config.environment import env
from config.settings.base import *  # noqa: F403

SECRET_KEY = env.str("SECRET_KEY")
DATABASES = {"default": env.db("DATABASE_URL")}
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=["*"])
