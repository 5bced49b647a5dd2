"""Loads the items that the app also bundles."""

import json
from pathlib import Path

from django.db import DEFAULT_DB_ALIAS, transaction

from apps.feed.models import FeedItem, FeedTranslation

CONTENT_DIRECTORY = Path(__file__).resolve().parents[3] / "content" / "feed"
BUNDLED_IMAGE_DIRECTORY = CONTENT_DIRECTORY / "images"


def load_bundled_items(using: str = DEFAULT_DB_ALIAS) -> None:
    """Create or update each item of items.json in database `using`, except those with `is_edited`."""
    sources = json.loads((CONTENT_DIRECTORY / "items.json").read_text(encoding="utf-8"))
    items = FeedItem.objects.using(using)
    with transaction.atomic(using=using):
        edited_ids = set(items.filter(is_edited=True).values_list("id", flat=True))
        for source in sources:
            if source["id"] in edited_ids:
                continue
            item, _ = items.update_or_create(
                id=source["id"],
                defaults={
                    "kind": source["kind"],
                    "published_at": source["publishedAt"],
                    "bundled_image_name": source["imageName"] or "",
                    "is_bundled": True,
                },
            )
            for language, text in source["translations"].items():
                FeedTranslation.objects.using(using).update_or_create(
                    item=item,
                    language=language,
                    defaults={"title": text["title"], "body": "\n\n".join(text["blocks"])},
                )
