"""Reads settings from the process environment, then from the repository's `.env` file."""

from pathlib import Path

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

env = environ.Env()
env.read_env(SERVER_DIRECTORY.parent / ".env")
