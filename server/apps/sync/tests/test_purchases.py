import pytest
from django.db import IntegrityError

from apps.sync.models import LedgerCorrection, Purchase, Void
from apps.sync.selectors import list_referenced_photo_hashes
from apps.sync.tests.builders import (
    INSTANT,
    build_appraisal,
    build_change_per_entity,
    build_customer,
    build_disposal,
    build_item_line,
    build_purchase,
    build_void,
    edit_change,
)
from apps.sync.tests.client import list_refusal_codes, post_sync, pull_records, sync_changes


def test_a_purchase_with_other_content_is_refused(parent_client):
    purchase = build_purchase()
    sync_changes(parent_client, [purchase])
    response = post_sync(parent_client, [purchase | {"fields": purchase["fields"] | {"number": "T-2"}}])
    assert (response.status_code, list_refusal_codes(response)) == (409, ["purchase_immutable"])
    assert response.json()["refusals"][0]["record"] == purchase


@pytest.mark.parametrize("model", [Purchase, Void, LedgerCorrection])
@pytest.mark.parametrize("modify_rows", [lambda rows: rows.update(byte_count=0), lambda rows: rows.delete()])
def test_the_database_refuses_to_modify_insert_only_rows(parent_client, model, modify_rows):
    sync_changes(parent_client, build_change_per_entity())
    with pytest.raises(IntegrityError, match="insert-only"):
        modify_rows(model.objects.all())


def test_a_second_void_is_a_no_op(parent_client, child_client):
    purchase = build_purchase()
    sync_changes(parent_client, [purchase, build_void(purchase)])
    sync_changes(parent_client, [build_void(purchase, "Other reason")])
    assert pull_records(child_client, "void") == [build_void(purchase)]


def test_an_empty_void_reason_is_refused(parent_client):
    purchase = build_purchase()
    sync_changes(parent_client, [purchase])
    response = post_sync(parent_client, [build_void(purchase, "")])
    assert (response.status_code, list_refusal_codes(response)) == (400, ["invalid_change"])
    assert not Void.objects.exists()


def test_two_purchases_of_a_deleted_appraisal_are_kept(parent_client, child_client):
    appraisal = build_appraisal(deletedAt=INSTANT)
    sync_changes(parent_client, [appraisal, build_purchase(appraisalId=appraisal["id"])])
    sync_changes(child_client, [build_purchase(appraisalId=appraisal["id"])])
    assert Purchase.objects.count() == 2


def test_excess_disposals_are_kept(parent_client, child_client):
    purchase = build_purchase()
    entry_id = purchase["fields"]["snapshot"]["lines"][0]["ledgerEntryId"]
    disposals = [build_disposal(ledgerEntryId=entry_id, quantity=2) for _ in range(2)]
    sync_changes(parent_client, [purchase, *disposals])
    assert pull_records(child_client, "disposal") == disposals


@pytest.mark.parametrize("push_order", ["tombstone_first", "purchase_first", "together"])
def test_a_purchase_recreates_its_deleted_customer(parent_client, child_client, push_order):
    customer = build_customer()
    tombstone = edit_change(customer, 5, name="", deletedAt=INSTANT)
    purchase = build_purchase(customerId=customer["id"])
    pushes = {
        "tombstone_first": [[tombstone], [purchase]],
        "purchase_first": [[purchase], [tombstone]],
        "together": [[tombstone, purchase]],
    }
    for changes in [[customer], *pushes[push_order]]:
        sync_changes(parent_client, changes)
    expected = customer | {"updatedAt": {"default": "1700000000006-00000000"}}
    assert pull_records(parent_client, "customer") == pull_records(child_client, "customer") == [expected]


def test_a_missing_customer_is_recreated_from_the_newest_snapshot(parent_client):
    older = build_purchase()
    newer = build_purchase(customerId=older["fields"]["customerId"], completedAt="2026-02-01T00:00:00.000Z")
    newer["fields"]["snapshot"]["customer"]["name"] = "Sato"
    [customer] = sync_changes(parent_client, [newer, older])["changes"]
    assert customer["fields"]["name"] == "Sato"


def test_a_customer_that_arrives_after_its_purchase_replaces_the_recreated_one(parent_client, child_client):
    customer = build_customer(staffNote="Regular")
    sync_changes(child_client, [build_purchase(customerId=customer["id"])])
    sync_changes(child_client, [customer])
    assert pull_records(parent_client, "customer") == [customer]


def test_undeleted_lines_and_snapshots_reference_photos(parent_client):
    purchase = build_purchase()
    purchase["fields"]["snapshot"]["lines"][0]["photoUris"] = ["a" * 64]
    lines = [build_item_line(photoUris=["b" * 64]), build_item_line(photoUris=["c" * 64], deletedAt=INSTANT)]
    sync_changes(parent_client, [purchase, *lines])
    assert list_referenced_photo_hashes() == {"a" * 64, "b" * 64}
