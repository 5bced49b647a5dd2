import gzip
import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.sync.models import Commit, Customer
from apps.sync.tests.builders import (
    build_appraisal,
    build_change_per_entity,
    build_customer,
    build_shop,
    generate_id,
)
from apps.sync.tests.client import post_sync, sync_changes
from conftest import create_device_client


@pytest.mark.django_db(transaction=True)
def test_concurrent_writers_make_a_reader_skip_no_record(parent_client):
    def push_records(client):
        changes = [build() for _ in range(15) for build in (build_customer, build_appraisal)]
        try:
            for index in range(0, len(changes), 2):
                sync_changes(client, changes[index : index + 2])
        finally:
            connection.close()
        return [change["id"] for change in changes]

    writers = [create_device_client("child", f"Writer {index}") for index in range(4)]
    pulled_ids, cursor, is_finished = [], None, False
    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(push_records, writer) for writer in writers]
        while not is_finished:
            is_finished = all(future.done() for future in futures)
            page = sync_changes(parent_client, since=cursor)
            pulled_ids += [change["id"] for change in page["changes"]]
            cursor = page["cursor"]
    assert sorted(pulled_ids) == sorted(record_id for future in futures for record_id in future.result())


@pytest.mark.parametrize(
    ("limit_name", "limit", "expected_remaining_counts"),
    [("MAX_PAGE_CHANGE_COUNT", 3, [5, 2, 0]), ("MAX_PAGE_BYTE_COUNT", 1, [7, 6, 5, 4, 3, 2, 1, 0])],
)
def test_pages_are_bounded_and_never_empty(
    parent_client, child_client, monkeypatch, limit_name, limit, expected_remaining_counts
):
    monkeypatch.setattr(f"apps.sync.selectors.{limit_name}", limit)
    changes = build_change_per_entity()
    sync_changes(parent_client, changes)
    pages = [sync_changes(child_client)]
    while pages[-1]["hasMore"]:
        pages.append(sync_changes(child_client, since=pages[-1]["cursor"]))
    assert [page["remainingCount"] for page in pages] == expected_remaining_counts
    assert [change for page in pages for change in page["changes"]] == changes


def test_a_full_page_is_compressed_once(parent_client, child_client, monkeypatch):
    monkeypatch.setattr("apps.sync.selectors.MAX_PAGE_CHANGE_COUNT", 3)
    sync_changes(parent_client, changes := build_change_per_entity())
    response = child_client.post("/sync", {"since": None, "changes": []}, HTTP_ACCEPT_ENCODING="gzip")
    assert response["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.content))["changes"] == changes[:3]


def test_the_cursor_of_an_empty_server_stays_valid(parent_client, child_client):
    cursor = sync_changes(child_client)["cursor"]
    sync_changes(parent_client, [shop := build_shop()])
    assert sync_changes(child_client, since=cursor)["changes"] == [shop]


def test_a_cursor_of_a_lost_commit_is_unknown_though_its_sequence_number_exists(parent_client):
    cursor = sync_changes(parent_client, [build_shop()])["cursor"]
    Commit.objects.update(id=generate_id())
    response = post_sync(parent_client, [build_customer()], cursor)
    assert (response.status_code, response.json()["code"]) == (409, "unknown_cursor")
    assert not Customer.objects.exists()


@pytest.mark.parametrize("cursor", ["", "garbage", "\x00", "\ud800", "1.2", "9" * 5000])
def test_a_malformed_cursor_is_rejected(parent_client, cursor):
    assert post_sync(parent_client, since=cursor).json()["code"] in {"unknown_cursor", "invalid_request"}


def test_an_empty_poll_takes_no_lock_and_writes_no_commit(parent_client):
    cursor = sync_changes(parent_client, [build_shop()])["cursor"]
    with CaptureQueriesContext(connection) as queries:
        assert sync_changes(parent_client, since=cursor)["cursor"] == cursor
    assert [query for query in queries if "FOR UPDATE" in query["sql"] or "INSERT" in query["sql"]] == []


def test_a_sync_sets_last_sync_at(child_client):
    sync_changes(child_client)
    child_client.device.refresh_from_db()
    assert child_client.device.last_sync_at is not None


def test_the_sync_routes_require_a_token(client):
    assert post_sync(client).status_code == client.get("/entitlement-count").status_code == 401
