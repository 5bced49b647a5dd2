"""Production settings with a Redis key prefix that isolates one test's worker."""

from config.environment import env
from config.settings.production import *  # noqa: F403

CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": env.str("TEST_KEY_PREFIX")}
CELERY_TASK_DEFAULT_QUEUE = "test"
