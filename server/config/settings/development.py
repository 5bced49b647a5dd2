from config.environment import env
from config.settings.base import *  # noqa: F403

DEBUG = True
SECRET_KEY = env.str("SECRET_KEY", default="development-only")
DATABASES = {"default": env.db("DATABASE_URL", default="postgres://postgres@127.0.0.1:5432/mekiki")}
ALLOWED_HOSTS = ["*"]
