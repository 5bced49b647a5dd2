from dataclasses import dataclass
from datetime import datetime
from typing import IO

from django.db.models import Q
from django.urls import reverse

from apps.core.errors import ApiError
from apps.feed.content import BUNDLED_IMAGE_DIRECTORY
from apps.feed.models import IMAGE_STORAGE_DIRECTORY, FeedItem, FeedLanguage


@dataclass(frozen=True)
class LocalizedItem:
    id: str
    kind: str
    title: str
    body: str
    image_url: str | None
    published_at: datetime


def list_items(kind: str, language: str) -> list[LocalizedItem]:
    """Return the items of `kind`, newest first, in `language`, else English, else their first translation."""
    localized_items = []
    for item in FeedItem.objects.filter(kind=kind).prefetch_related("translations"):
        translations = {translation.language: translation for translation in item.translations.all()}
        if not translations:
            continue
        text = (
            translations.get(language)
            or translations.get(FeedLanguage.ENGLISH)
            or next(iter(translations.values()))
        )
        image_url = reverse("feed-image", args=[item.image_name]) if item.image_name else None
        localized_items.append(
            LocalizedItem(item.id, item.kind, text.title, text.body, image_url, item.published_at)
        )
    return localized_items


def open_image(name: str) -> IO[bytes]:
    """Open the image that an item references as `name`. Raise not_found for any other name."""
    item = FeedItem.objects.filter(
        Q(image=f"{IMAGE_STORAGE_DIRECTORY}/{name}") | Q(bundled_image_name=name)
    ).first()
    not_found = ApiError("not_found", f"No feed image has the name {name!r}.", 404)
    if item is None:
        raise not_found
    try:
        if name == item.bundled_image_name:
            return (BUNDLED_IMAGE_DIRECTORY / name).open("rb")
        image_file: IO[bytes] = item.image.open("rb")
    except FileNotFoundError:
        raise not_found from None
    return image_file
