import re

import pytest

from conftest import SHOP_ID

pytestmark = pytest.mark.django_db


def test_health_identifies_the_service_without_a_token(client):
    health = client.get("/health").json()

    assert re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z", health.pop("serverTime"))
    assert health == {"service": "mekiki", "protocolVersion": 1, "shopId": None}


def test_health_returns_the_id_of_the_paired_shop(parent_client, client):
    assert client.get("/health").json()["shopId"] == SHOP_ID


def test_health_answers_any_protocol_version(client):
    assert client.get("/health", headers={"X-Mekiki-Protocol": "2"}).status_code == 200
