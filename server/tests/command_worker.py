"""Runs management commands for the app's tests, without starting Django for each one.

Creates the database, reads one JSON array of arguments per line, and answers each with one JSON line.
Drops the database when its input closes.
"""

import contextlib
import io
import json
import sys

import django
import psycopg
from django.core.management import call_command
from django.db import connection
from psycopg import sql

from scripts.create_database import create_database


def run_command(arguments):
    output = io.StringIO()
    try:
        with contextlib.redirect_stdout(output):
            call_command(*arguments, stdout=output)
    except Exception as error:
        return {"error": f"{arguments[0]} failed: {error!r}"}
    finally:
        connection.close()
    return {"output": output.getvalue()}


def drop_database():
    parameters = connection.get_connection_params()
    with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as server:
        server.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(parameters["dbname"])))


if __name__ == "__main__":
    django.setup()
    create_database()
    try:
        for line in sys.stdin:
            print(json.dumps(run_command(json.loads(line))), flush=True)
    finally:
        drop_database()
