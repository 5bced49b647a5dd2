"""Creates the database that the Django settings name, unless it exists. Exits with 1 without PostgreSQL."""

import sys

import psycopg
from django.db import connection
from psycopg import sql


def create_database() -> None:
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    with psycopg.connect(
        **{**parameters, "dbname": "postgres"}, autocommit=True, connect_timeout=5
    ) as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            server.execute(statement.format(sql.Identifier(database_name)))


if __name__ == "__main__":
    try:
        create_database()
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])
