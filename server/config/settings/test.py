from config.settings.development import *  # noqa: F403

DEBUG = False
