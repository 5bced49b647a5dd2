import os
from urllib.parse import quote

import pytest
from django.db import connection


@pytest.fixture
def build_environment(settings):
    """Returns a function that builds the environment of a subprocess with production settings."""

    def build(**overrides):
        database = connection.settings_dict
        credentials = f"{quote(database['USER'], safe='')}:{quote(database['PASSWORD'], safe='')}"
        database_name = overrides.pop("database_name", database["NAME"])
        address = f"{quote(database['HOST'], safe='')}:{database['PORT'] or 5432}"
        return {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "DATABASE_URL": f"postgres://{credentials}@{address}/{database_name}",
            "SECRET_KEY": "test-only",
            "REDIS_URL": os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379",
            "DATA_DIRECTORY": str(settings.DATA_DIRECTORY),
            "BACKUP_DIRECTORY": "",
            "OWNER_EMAIL": "",
            **overrides,
        }

    return build
