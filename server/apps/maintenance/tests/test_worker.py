import subprocess
import sys
import time
import uuid

import pytest
from celery import Celery
from redis import Redis

from apps.maintenance.backup import get_backup_directory
from config.environment import SERVER_DIRECTORY

TIMEOUT_SECONDS = 60


@pytest.fixture
def task_producer(transactional_db, build_environment):
    key_prefix = f"mekiki-test-{uuid.uuid4()}:"
    environment = build_environment(
        DJANGO_SETTINGS_MODULE="apps.maintenance.tests.worker_settings", TEST_KEY_PREFIX=key_prefix
    )
    command = [sys.executable, "-m", "celery", "-A", "config", "worker", "-c", "1", "--without-mingle"]
    worker = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment)
    producer = Celery(broker=environment["REDIS_URL"], set_as_current=False, fixups=[])
    producer.conf.broker_transport_options = {"global_keyprefix": key_prefix}
    yield producer
    producer.close()
    worker.terminate()
    worker.wait(TIMEOUT_SECONDS)
    with Redis.from_url(environment["REDIS_URL"]) as redis:
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


def test_worker_process_runs_the_scheduled_backup(task_producer, settings):
    task_producer.send_task(settings.CELERY_BEAT_SCHEDULE["back-up-server"]["task"], queue="test")
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not list(get_backup_directory().glob("*.zip")):
        assert time.monotonic() < deadline, f"The worker wrote no backup in {TIMEOUT_SECONDS} s."
        time.sleep(0.1)
