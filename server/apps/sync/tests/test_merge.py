import json

import pytest

from apps.sync.merge import merge_changes
from apps.sync.tests.builders import (
    build_customer,
    edit_change,
)
from apps.sync.tests.client import pull_records, sync_changes
from config.environment import SERVER_DIRECTORY
from conftest import create_device_client

MERGE_CASES = json.loads((SERVER_DIRECTORY.parent / "test/fixtures/mergeCases.json").read_text("utf-8"))
parametrize_merge_cases = pytest.mark.parametrize("case", MERGE_CASES, ids=lambda case: case["name"])


@parametrize_merge_cases
def test_merge_is_commutative(case):
    assert merge_changes(case["stored"], case["incoming"]) == case["expected"]
    assert merge_changes(case["incoming"], case["stored"]) == case["expected"]


@parametrize_merge_cases
def test_push_returns_the_merged_record_only_if_it_differs(case, parent_client, child_client):
    cursor = sync_changes(parent_client, [case["stored"]])["cursor"]
    page = sync_changes(child_client, [case["incoming"]], cursor)
    assert page["changes"] == ([] if case["incoming"] == case["expected"] else [case["expected"]])
    assert pull_records(create_device_client("child", "Observer"), "customer") == [case["expected"]]


def test_two_copies_in_one_push_are_merged(parent_client):
    customer = build_customer()
    renamed = edit_change(customer, 1, name="Sato")
    page = sync_changes(parent_client, [renamed, edit_change(customer, 2, staffNote="Regular")])
    assert page["changes"] == [edit_change(renamed, 2, staffNote="Regular")]
