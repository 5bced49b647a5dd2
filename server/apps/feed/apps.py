from django.apps import AppConfig
from django.db import connections
from django.db.models.signals import post_migrate


def load_content_after_migration(using: str, **_arguments: object) -> None:
    from apps.feed.content import load_bundled_items
    from apps.feed.models import FeedItem

    # The signal also fires after a partial or reversed migration, when the table may be absent.
    if FeedItem._meta.db_table in connections[using].introspection.table_names():
        load_bundled_items(using)


class FeedConfig(AppConfig):
    name = "apps.feed"

    def ready(self) -> None:
        post_migrate.connect(load_content_after_migration, sender=self)
