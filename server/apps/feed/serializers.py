from rest_framework import serializers

from apps.core.fields import InstantField
from apps.feed.models import FeedKind, FeedLanguage
from apps.feed.services import LocalizedItem


class FeedQuerySerializer(serializers.Serializer[None]):
    kind = serializers.ChoiceField(choices=FeedKind.values)
    language = serializers.CharField(
        default=FeedLanguage.ENGLISH.value,
        help_text="ja, en, zh-Hans or vi. Any other value falls back to en.",
    )


class FeedItemSerializer(serializers.Serializer[list[LocalizedItem]]):
    id = serializers.CharField()
    kind = serializers.ChoiceField(choices=FeedKind.values)
    title = serializers.CharField()
    body = serializers.CharField()
    imageUrl = serializers.CharField(source="image_url", allow_null=True)  # noqa: N815
    publishedAt = InstantField(source="published_at")  # noqa: N815
