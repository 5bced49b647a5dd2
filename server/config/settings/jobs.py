"""Celery and backup settings."""

from celery.schedules import crontab

from config.environment import env

CELERY_BROKER_URL = env.str("REDIS_URL", default="") or "memory://"
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": "mekiki:"}
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_TIMEZONE = "Asia/Tokyo"
CELERY_BEAT_SCHEDULE = {
    "back-up-server": {
        "task": "apps.maintenance.tasks.back_up_server",
        "schedule": crontab(hour=3, minute=0),
    },
    "remove-unreferenced-photos": {
        "task": "apps.maintenance.tasks.remove_unreferenced_photos",
        "schedule": crontab(hour=5, minute=0),
    },
    "report-stale-devices": {
        "task": "apps.maintenance.tasks.report_stale_devices",
        "schedule": crontab(hour=12, minute=0),
    },
    "remove-expired-codes": {
        "task": "apps.maintenance.tasks.remove_expired_codes",
        "schedule": crontab(minute=30),
    },
}

# An empty value selects the `backups` subdirectory of DATA_DIRECTORY.
BACKUP_DIRECTORY = env.str("BACKUP_DIRECTORY", default="")
BACKUP_RETENTION_COUNT = max(1, env.int("BACKUP_RETENTION_COUNT", default=7))
STALE_DEVICE_DAYS = env.int("STALE_DEVICE_DAYS", default=3)
UNREFERENCED_PHOTO_RETENTION_DAYS = 90
