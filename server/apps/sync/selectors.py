from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q, Value

from apps.sync.constants import MAX_PAGE_BYTE_COUNT, MAX_PAGE_CHANGE_COUNT
from apps.sync.cursors import INITIAL_CURSOR, format_cursor
from apps.sync.entities import ENTITIES
from apps.sync.models import Appraisal, Commit, ItemLine, Purchase
from apps.sync.types import ChangeData


@dataclass(frozen=True)
class Page:
    changes: list[ChangeData]
    cursor: str
    has_more: bool
    # An upper bound, for the progress display: it includes superseded rows and the device's own.
    remaining_count: int


class RowSummary(NamedTuple):
    sequence: int
    byte_count: int
    entity_name: str


def get_page(*, device_id: UUID, after_sequence: int) -> Page:
    """Returns the changes after `after_sequence`, except those that are exactly as `device_id` pushed them.

    Takes no lock: every query is bounded by the newest commit, and a row that a concurrent push rewrites
    moves beyond that bound, to a later page.
    """
    commit = Commit.objects.order_by("last_sequence").last()
    if commit is None:
        return Page(changes=[], cursor=INITIAL_CURSOR, has_more=False, remaining_count=0)

    unsent = Q(sequence__gt=after_sequence, sequence__lte=commit.last_sequence) & ~Q(
        source_device_id=device_id
    )
    summaries = list_row_summaries(unsent) if after_sequence < commit.last_sequence else []
    page_rows = select_page_rows(summaries)
    has_more = len(page_rows) < len(summaries)
    page_end = page_rows[-1].sequence if has_more else commit.last_sequence
    return Page(
        changes=list_changes({row.entity_name for row in page_rows}, unsent & Q(sequence__lte=page_end)),
        cursor=format_cursor(sequence=page_end, commit=commit),
        has_more=has_more,
        remaining_count=commit.last_sequence - page_end,
    )


def list_row_summaries(condition: Q) -> list[RowSummary]:
    """Summarizes the first rows that match `condition`: at most one more than a page holds."""
    limit = MAX_PAGE_CHANGE_COUNT + 1
    first_query, *other_queries = (
        entity.filter_rows(condition)
        .order_by("sequence")
        .values_list("sequence", "byte_count", Value(name))[:limit]
        for name, entity in ENTITIES.items()
    )
    rows = first_query.union(*other_queries, all=True).order_by("sequence")[:limit]
    return [RowSummary(*row) for row in rows]


def select_page_rows(summaries: list[RowSummary]) -> list[RowSummary]:
    """Returns the longest prefix within the page limits, and always the first row."""
    page_byte_count = 0
    for index, summary in enumerate(summaries):
        page_byte_count += summary.byte_count
        if index == MAX_PAGE_CHANGE_COUNT or (index > 0 and page_byte_count > MAX_PAGE_BYTE_COUNT):
            return summaries[:index]
    return summaries


def list_changes(entity_names: set[str], condition: Q) -> list[ChangeData]:
    changes: dict[int, ChangeData] = {}
    for name in entity_names:
        changes |= ENTITIES[name].read_changes(condition)
    return [changes[sequence] for sequence in sorted(changes)]


def count_free_plan_appraisals() -> int:
    """Includes deleted appraisals: a deletion does not lower the count."""
    return Appraisal.objects.filter(counts_toward_limit=True).count()


def list_referenced_photo_hashes() -> set[str]:
    """Returns the photo hashes of undeleted item lines and of purchase snapshots."""
    hashes: set[str] = set()
    for photo_uris in (
        ItemLine.objects.filter(deleted_at=None).values_list("photo_uris", flat=True).iterator()
    ):
        hashes.update(photo_uris)
    for lines in Purchase.objects.values_list("snapshot__lines", flat=True).iterator():
        for line in lines:
            hashes.update(line["photoUris"])
    return hashes
