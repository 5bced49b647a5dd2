from typing import Any

from django.contrib import admin
from django.forms import ModelForm
from django.http import HttpRequest

from apps.feed.models import FeedItem, FeedLanguage, FeedTranslation


class FeedTranslationInline(admin.StackedInline):  # type: ignore[type-arg]
    model = FeedTranslation
    extra = 0
    min_num = 1
    max_num = len(FeedLanguage)


@admin.register(FeedItem)
class FeedItemAdmin(admin.ModelAdmin):  # type: ignore[type-arg]
    inlines = [FeedTranslationInline]
    list_display = ["id", "kind", "published_at", "is_bundled", "is_edited"]
    list_filter = ["kind"]
    search_fields = ["id", "translations__title"]

    def get_readonly_fields(self, request: HttpRequest, obj: FeedItem | None = None) -> list[str]:
        """Devices store their cache and read state by id and kind."""
        return ["id", "kind"] if obj else []

    def has_delete_permission(self, request: HttpRequest, obj: FeedItem | None = None) -> bool:
        """The app contains the bundled items, so deleting one here would have no effect."""
        return not (obj and obj.is_bundled) and super().has_delete_permission(request, obj)

    def save_model(self, request: HttpRequest, obj: FeedItem, form: "ModelForm[Any]", change: bool) -> None:
        obj.is_edited = True
        super().save_model(request, obj, form, change)
