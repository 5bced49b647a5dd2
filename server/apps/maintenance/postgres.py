"""Runs PostgreSQL's client programs against the configured database."""

import os
import subprocess
from pathlib import Path

from django.db import connection
from psycopg.conninfo import make_conninfo

from apps.maintenance.errors import BackupError

CREDENTIAL_TABLES = ("authtoken_token", "devices_pairingcode", "django_session")


def _run_client(program: str, *arguments: str) -> None:
    """Passes the password in the environment, because other users can read a command line."""
    password = connection.settings_dict["PASSWORD"]
    environment = {**os.environ, "PGPASSWORD": password} if password else None
    try:
        result = subprocess.run(
            [program, "--no-password", *arguments], env=environment, capture_output=True, text=True
        )
    except FileNotFoundError as error:
        raise BackupError(f"{program} is not on PATH. Install the PostgreSQL client programs.") from error
    if result.returncode != 0:
        raise BackupError(f"{program} exited with status {result.returncode}: {result.stderr.strip()}")


def _build_database_option() -> str:
    parameters = connection.get_connection_params()
    keys = ("dbname", "user", "host", "port", "sslmode", "sslrootcert", "sslcert", "sslkey")
    return "--dbname=" + make_conninfo(**{key: parameters[key] for key in keys if parameters.get(key)})


def dump_database(dump_path: Path) -> None:
    """Writes a consistent snapshot, without the rows of `CREDENTIAL_TABLES`, while the server runs."""
    exclusions = [f"--exclude-table-data={table}" for table in CREDENTIAL_TABLES]
    _run_client("pg_dump", _build_database_option(), "--format=custom", f"--file={dump_path}", *exclusions)


def replace_database(dump_path: Path) -> None:
    """Replaces the `public` schema with the dump in one transaction, so a failure changes nothing.

    `pg_restore --clean` would keep the tables that later migrations added, which breaks `migrate`.
    """
    script_path = dump_path.with_suffix(".sql")
    _run_client("pg_restore", "--no-owner", "--no-privileges", f"--file={script_path}", str(dump_path))
    _run_client(
        "psql",
        _build_database_option(),
        "--no-psqlrc",
        "--quiet",
        "--single-transaction",
        "--set=ON_ERROR_STOP=1",
        "--command=SET client_min_messages = warning; SET lock_timeout = '30s'",
        "--command=DROP SCHEMA public CASCADE; CREATE SCHEMA public AUTHORIZATION pg_database_owner",
        f"--file={script_path}",
    )
