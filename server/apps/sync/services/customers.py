"""Keeps every purchase's customer present, whichever of the purchase and a deletion arrives first."""

from django.db.models import Q

from apps.sync.entities import ENTITIES
from apps.sync.merge import format_server_timestamp, get_newest_timestamp_ms
from apps.sync.models import Customer
from apps.sync.services.batch import Batch
from apps.sync.types import ChangeData


def recreate_customers(*, batch: Batch) -> None:
    """Adds a write for each deleted or missing customer who has a stored or a pending purchase."""
    new_purchases = [write.change for write in batch.writes["purchase"].values()]
    pending_customers = {customer_id: write.change for customer_id, write in batch.writes["customer"].items()}
    stored_ids = {purchase["fields"]["customerId"] for purchase in new_purchases} - pending_customers.keys()
    live_ids = Customer.objects.filter(id__in=stored_ids, deleted_at=None).values_list("id", flat=True)
    absent_ids = stored_ids - {str(customer_id) for customer_id in live_ids}

    stored_tombstones = ENTITIES["customer"].read_records(absent_ids)
    # `save_batch` updates the rows that `batch.stored` names, and inserts the others.
    batch.stored["customer"] |= stored_tombstones
    tombstones = {
        customer["id"]: customer
        for customer in (*stored_tombstones.values(), *pending_customers.values())
        if customer["fields"]["deletedAt"] is not None
    }
    absent_ids |= tombstones.keys()
    if not absent_ids:
        return

    stored_purchases = ENTITIES["purchase"].read_changes(Q(customer_id__in=absent_ids)).values()
    purchases = sorted(
        (*stored_purchases, *new_purchases), key=lambda change: change["fields"]["completedAt"]
    )
    newest_purchases = {purchase["fields"]["customerId"]: purchase for purchase in purchases}
    for customer_id in absent_ids & newest_purchases.keys():
        customer = build_customer(
            purchase=newest_purchases[customer_id], tombstone=tombstones.get(customer_id)
        )
        batch.add_write(customer, is_as_pushed=False)


def build_customer(*, purchase: ChangeData, tombstone: ChangeData | None) -> ChangeData:
    fields = purchase["fields"]
    # A missing customer takes the oldest timestamp, so that a device's own copy replaces it on arrival.
    epoch_ms = get_newest_timestamp_ms(tombstone) + 1 if tombstone else 0
    return {
        "entity": "customer",
        "id": fields["customerId"],
        "fields": {
            **{key: value for key, value in fields["snapshot"]["customer"].items() if key != "age"},
            "staffNote": "",
            "hasStaffWarning": False,
            "createdAt": tombstone["fields"]["createdAt"] if tombstone else fields["completedAt"],
            "deletedAt": None,
        },
        "updatedAt": {"default": format_server_timestamp(epoch_ms)},
    }
