import json
import time

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.sync.models import Customer
from apps.sync.tests.builders import (
    INSTANT,
    build_appraisal,
    build_change_per_entity,
    build_correction,
    build_customer,
    build_item_line,
    build_purchase,
    build_shop,
    build_verification,
    build_void,
    edit_change,
    generate_id,
)
from apps.sync.tests.client import list_refusal_codes, post_sync, pull_records, sync_changes


def test_every_entity_round_trips_in_dependency_order(parent_client, child_client):
    changes = build_change_per_entity()
    assert sync_changes(parent_client, reversed(changes))["changes"] == []
    assert sync_changes(child_client)["changes"] == changes


def test_a_retry_changes_nothing_even_after_a_void(parent_client):
    changes = build_change_per_entity()
    cursor = sync_changes(parent_client, changes)["cursor"]
    assert sync_changes(parent_client, changes, cursor)["cursor"] == cursor


def test_a_future_timestamp_is_refused(parent_client):
    customer = build_customer()
    customer["updatedAt"]["name"] = f"{int(time.time() + 360) * 1000}-aaaaaaaa"
    response = post_sync(parent_client, [customer])
    assert (response.status_code, list_refusal_codes(response)) == (400, ["future_timestamp"])


def test_a_refusal_applies_nothing_and_names_every_refused_change(parent_client, child_client):
    shop, customer = build_shop(), build_customer()
    sync_changes(parent_client, [shop, customer])
    changes = [build_appraisal(), edit_change(shop, 1, pro=True), edit_change(customer, 1, name=None)]
    response = post_sync(child_client, changes)
    assert (response.status_code, response.json()["code"]) == (409, "conflicting_changes")
    assert list_refusal_codes(response) == ["parent_only", "invalid_change"]
    assert [refusal["record"] for refusal in response.json()["refusals"]] == [shop, customer]
    assert pull_records(parent_client, "appraisal") == []


def test_a_childs_parent_only_change_is_refused_even_as_a_no_op(parent_client, child_client):
    changes = build_change_per_entity()
    sync_changes(parent_client, changes)
    response = post_sync(child_client, changes)
    assert list_refusal_codes(response) == ["parent_only"] * 3


def test_another_shop_is_refused(parent_client):
    response = post_sync(parent_client, [{**build_shop(), "id": generate_id()}])
    assert (response.status_code, list_refusal_codes(response)) == (409, ["shop_mismatch"])


@pytest.mark.parametrize(
    "change",
    [
        build_customer(name="a\x00b"),
        build_customer(name="\ud800"),
        build_customer(name="a" * 201),
        build_customer(birthDate="2026-02-30"),
        build_customer(birthDate="0000-01-01"),
        build_customer(createdAt="2026-01-10T01:02:60.000Z"),
        build_customer(createdAt="2026-01-10T01:02:03Z"),
        build_customer(**{"\ud800": 1}),
        build_customer(hasStaffWarning=1),
        build_item_line(quantity=10**30),
        build_item_line(quantity=0),
        build_item_line(quantity=True),
        build_item_line(unitPrice=1.0),
        build_item_line(lineIndex=2**31),
        build_item_line(photoUris=["../a"]),
        build_customer() | {"id": "1"},
        build_customer() | {"entity": "unknown"},
        build_customer() | {"fields": None},
        build_customer() | {"updatedAt": {}},
        build_customer() | {"updatedAt": {"default": "now"}},
        build_customer() | {"updatedAt": dict.fromkeys(["default", "\x00"], "1700000000000-aaaaaaaa")},
        build_purchase(total=1),
        build_void(build_purchase()),
        build_purchase(verification=build_verification(docType="my_number")),
        build_purchase(verification=build_verification(docType="other")),
        build_purchase(verification=build_verification(docNumberLast4="123456789012")),
    ],
)
def test_an_invalid_change_is_refused(parent_client, change):
    response = post_sync(parent_client, [build_customer(), change])
    assert (response.status_code, list_refusal_codes(response)) == (400, ["invalid_change"])
    assert not Customer.objects.exists()


@pytest.mark.parametrize(
    "body",
    [
        [],
        {},
        {"since": 1, "changes": []},
        {"since": None, "changes": [None]},
        {"since": None, "changes": [{"entity": "shop", "id": "\ud800"}]},
    ],
)
def test_an_invalid_envelope_is_rejected(parent_client, body):
    response = parent_client.post("/sync", json.dumps(body), content_type="application/json")
    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")


def test_boundary_values_round_trip(parent_client, child_client):
    customer = build_customer(
        name="", staffNote="𠮷" * 2000, birthDate="0001-01-01", createdAt="9999-12-31T23:59:59.999Z"
    )
    sync_changes(parent_client, [customer])
    assert pull_records(child_client, "customer") == [customer]


def test_a_push_is_limited_by_count(parent_client):
    assert post_sync(parent_client, [build_correction()] * 2001).status_code == 413


def test_query_count_is_independent_of_push_size(parent_client):
    def count_queries(set_count):
        with CaptureQueriesContext(connection) as queries:
            sync_changes(
                parent_client, [change for _ in range(set_count) for change in build_change_per_entity()[1:]]
            )
        return len(queries)

    count_queries(1)
    assert count_queries(1) == count_queries(50)


def test_a_commit_notifies_the_other_devices(parent_client, monkeypatch, django_capture_on_commit_callbacks):
    source_ids = []
    monkeypatch.setattr("apps.sync.services.push.notify_devices", source_ids.append)
    with django_capture_on_commit_callbacks(execute=True):
        sync_changes(parent_client, [build_customer()])
    assert source_ids == [parent_client.device.id]


def test_the_free_count_includes_deleted_appraisals_and_has_no_cap(parent_client, child_client):
    sync_changes(parent_client, [build_appraisal() for _ in range(10)])
    sync_changes(child_client, [build_appraisal(deletedAt=INSTANT), build_appraisal(countsTowardLimit=False)])
    assert child_client.get("/entitlement-count").json() == {"count": 11}
