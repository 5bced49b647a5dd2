from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

import pytest
from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from apps.devices.models import Device, PairingCode, Role, get_shop_id
from apps.devices.services import CODE_LIFETIME, create_pairing_code, delete_expired_codes
from conftest import SHOP_ID

pytestmark = pytest.mark.django_db

WRONG_CODE = "wrong"


def create_code(role):
    return create_pairing_code(role=role).code


def post_pair(code, **fields):
    return APIClient().post("/pair", {"code": code, "deviceName": "店頭", **fields})


def get_error(response):
    return response.status_code, response.json().get("code")


def pair_concurrently(codes):
    barrier = Barrier(len(codes))

    def send_request(code):
        barrier.wait()
        try:
            return post_pair(code).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(codes)) as executor:
        return sorted(executor.map(send_request, codes))


def test_first_parent_sets_the_shop_and_gets_a_working_token(client):
    pairing = post_pair(create_code(Role.PARENT), shopId=SHOP_ID).json()

    assert (pairing["role"], pairing["shopId"], str(get_shop_id())) == ("parent", SHOP_ID, SHOP_ID)
    devices = client.get("/devices", headers={"Authorization": f"Bearer {pairing['token']}"}).json()
    assert [(device["id"], device["name"]) for device in devices] == [(pairing["deviceId"], "店頭")]
    assert not Device.objects.get().user.has_usable_password()


def test_parent_without_a_shop_is_refused_by_an_empty_server():
    assert get_error(post_pair(create_code(Role.PARENT))) == (409, "no_shop")


def test_code_from_the_parent_pairs_one_child(parent_client):
    response = parent_client.post("/pairing-codes")

    assert response.status_code == 201
    assert post_pair(response.json()["code"]).json()["role"] == "child"
    assert get_error(post_pair(response.json()["code"])) == (400, "invalid_code")


def test_child_cannot_issue_a_code(child_client):
    assert get_error(child_client.post("/pairing-codes")) == (409, "parent_only")


def test_new_code_replaces_the_previous_code(parent_client):
    previous_code = create_code(Role.CHILD)
    create_code(Role.CHILD)

    assert get_error(post_pair(previous_code)) == (400, "invalid_code")


def test_code_expires_after_its_lifetime(parent_client, monkeypatch):
    code = create_code(Role.CHILD)
    expiry = timezone.now() + CODE_LIFETIME
    monkeypatch.setattr(timezone, "now", lambda: expiry)

    assert get_error(post_pair(code)) == (400, "invalid_code")


def test_cleanup_deletes_only_expired_codes():
    create_code(Role.CHILD)
    PairingCode.objects.update(expires_at=timezone.now())
    valid_code = create_code(Role.PARENT)

    assert delete_expired_codes() == 1
    assert PairingCode.objects.get().code == valid_code


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_fifth_wrong_attempt_invalidates_the_code(parent_client, attempt_count, expected_status):
    code = create_code(Role.CHILD)
    for _ in range(attempt_count):
        post_pair(WRONG_CODE)

    assert post_pair(code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_attempts_are_compared_at_most_five_times(parent_client):
    code = create_code(Role.CHILD)

    assert pair_concurrently([WRONG_CODE] * 8) == [400] * 8
    assert PairingCode.objects.get().failed_attempt_count == 5
    assert post_pair(code).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_one_code_pair_one_device(parent_client):
    assert pair_concurrently([create_code(Role.CHILD)] * 4) == [200, 400, 400, 400]


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [({"role": "parent"}, (400, "wrong_code_role")), ({"shopId": str(uuid4())}, (409, "shop_mismatch"))],
)
def test_refused_pairing_keeps_the_code_valid(parent_client, fields, expected_error):
    code = create_code(Role.CHILD)

    assert get_error(post_pair(code, **fields)) == expected_error
    assert post_pair(code, role="child", shopId=SHOP_ID).status_code == 200


def test_replacement_parent_revokes_the_previous_parent_and_its_code(parent_client, child_client):
    child_code = create_code(Role.CHILD)

    assert post_pair(create_code(Role.PARENT)).json()["shopId"] == SHOP_ID
    assert get_error(parent_client.get("/devices")) == (401, "device_not_registered")
    assert child_client.get("/devices").status_code == 200
    assert post_pair(child_code).status_code == 400


def test_same_installation_deactivates_its_earlier_device(parent_client):
    first, second = (post_pair(create_code(Role.CHILD), installationId="van").json() for _ in range(2))

    assert not Device.objects.get(id=first["deviceId"]).active
    assert Device.objects.get(id=second["deviceId"]).active
