import pytest

from apps.core.parsers import MAX_JSON_BYTES

pytestmark = pytest.mark.django_db


def assert_error(response, expected_status, expected_code):
    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert set(response.json()) == {"code", "message", "serverTime"}


@pytest.mark.parametrize("path", ["/missing", "/health/", "/devices/not-a-uuid", "/%00"])
def test_unknown_path_returns_not_found(client, path):
    assert_error(client.post(path), 404, "not_found")


def test_unsupported_method_is_refused(client):
    assert_error(client.get("/pair"), 405, "method_not_allowed")


def test_unsupported_media_type_is_refused(client):
    assert_error(client.post("/pair", "code=1", content_type="text/plain"), 415, "unsupported_media_type")


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"null",
        b"[]",
        b"\xff\xfe",
        pytest.param(b"[" * 100_000, id="deep_nesting"),
        pytest.param(b"9" * 10_000, id="huge_integer"),
        rb'{"code": "123456", "deviceName": "a\u0000"}',
        rb'{"code": "\ud800", "deviceName": "a"}',
        rb'{"code": "123456", "deviceName": "a", "role": "\ud800"}',
        rb'{"code": "123456", "deviceName": "a", "shopId": []}',
    ],
)
def test_malformed_body_returns_invalid_request(client, body):
    assert_error(client.post("/pair", body, content_type="application/json"), 400, "invalid_request")


def test_oversized_body_is_refused(client):
    response = client.post("/pair", b" " * (MAX_JSON_BYTES + 1), content_type="application/json")

    assert_error(response, 413, "payload_too_large")


@pytest.mark.parametrize(
    ("version", "expected_code"), [("0", "app_outdated"), ("2", "server_outdated"), ("x", "invalid_request")]
)
def test_protocol_mismatch_names_the_side_to_update(parent_client, version, expected_code):
    assert_error(parent_client.get("/devices", headers={"X-Mekiki-Protocol": version}), 400, expected_code)
