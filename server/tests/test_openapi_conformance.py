"""Schemathesis generates requests from the committed OpenAPI file and sends them to the server in process."""

import pytest
import schemathesis
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, settings
from rest_framework.authtoken.models import Token
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.environment import SERVER_DIRECTORY

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture
def authorization(parent_client):
    # The end of a request would close the connection that holds the test's transaction.
    for signal in (signals.request_started, signals.request_finished):
        signal.disconnect(close_old_connections)
    yield {"Authorization": f"Bearer {Token.objects.get(user=parent_client.device.user).key}"}
    for signal in (signals.request_started, signals.request_finished):
        signal.connect(close_old_connections)


@pytest.mark.django_db
@schema.parametrize()
@settings(max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_every_response_matches_the_openapi_file(case, authorization):
    # The in-process client does not decompress responses.
    case.call_and_validate(headers={**authorization, "Accept-Encoding": "identity"}, checks=CHECKS)
