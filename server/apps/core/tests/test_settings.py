import importlib
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/mekiki",
    "REDIS_URL": "redis://127.0.0.1:6379",
    "SECRET_KEY": "test",
}


@pytest.fixture
def load_production_settings(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)
    yield lambda: importlib.import_module("config.settings.production")
    sys.modules.pop("config.settings.production", None)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_requires_the_variable(load_production_settings, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings()


def test_production_disables_debug_and_cors(load_production_settings):
    production = load_production_settings()

    assert production.DEBUG is False
    assert not any("cors" in name for name in production.MIDDLEWARE)


def test_development_answers_a_cors_preflight(client):
    headers = {"Access-Control-Request-Method": "GET", "Access-Control-Request-Headers": "authorization"}
    response = client.options("/devices", headers=headers)

    assert response["Access-Control-Allow-Origin"] == "*"
    assert response["Access-Control-Allow-Headers"] == "authorization"


def test_admin_stylesheet_is_served(client, db):
    response = client.head("/static/admin/css/base.css")

    assert response.status_code == 200
