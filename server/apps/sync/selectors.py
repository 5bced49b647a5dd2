from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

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
    remaining_count: int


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
    sizes = list_row_sizes(unsent) if after_sequence < commit.last_sequence else []
    sequences = select_page_sequences(sizes)
    has_more = len(sequences) < len(sizes)
    page_end = sequences[-1] if has_more else commit.last_sequence
    return Page(
        changes=list_changes(unsent & Q(sequence__lte=page_end)) if sequences else [],
        cursor=format_cursor(sequence=page_end, commit=commit),
        has_more=has_more,
        remaining_count=count_rows(unsent & Q(sequence__gt=page_end)) if has_more else 0,
    )


def list_row_sizes(condition: Q) -> list[tuple[int, int]]:
    """Returns `(sequence, byte_count)` of the first matching rows: at most one more than a page holds."""
    limit = MAX_PAGE_CHANGE_COUNT + 1
    first_query, *other_queries = (
        entity.filter_rows(condition).order_by("sequence").values_list("sequence", "byte_count")[:limit]
        for entity in ENTITIES.values()
    )
    return list(first_query.union(*other_queries, all=True).order_by("sequence")[:limit])


def select_page_sequences(sizes: list[tuple[int, int]]) -> list[int]:
    """Returns the longest prefix within the page limits, and always the first row."""
    sequences: list[int] = []
    page_byte_count = 0
    for sequence, byte_count in sizes[:MAX_PAGE_CHANGE_COUNT]:
        page_byte_count += byte_count
        if sequences and page_byte_count > MAX_PAGE_BYTE_COUNT:
            break
        sequences.append(sequence)
    return sequences


def list_changes(condition: Q) -> list[ChangeData]:
    changes: dict[int, ChangeData] = {}
    for entity in ENTITIES.values():
        changes |= entity.read_changes(condition)
    return [changes[sequence] for sequence in sorted(changes)]


def count_rows(condition: Q) -> int:
    return sum(entity.filter_rows(condition).count() for entity in ENTITIES.values())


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
