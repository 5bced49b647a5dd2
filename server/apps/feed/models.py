import uuid
from pathlib import PurePath

from django.core.validators import FileExtensionValidator
from django.db import models


class FeedKind(models.TextChoices):
    UPDATE = "update", "Update notice"
    RELATED = "related", "Related info"


class FeedLanguage(models.TextChoices):
    JAPANESE = "ja", "日本語"
    ENGLISH = "en", "English"
    SIMPLIFIED_CHINESE = "zh-Hans", "简体中文"
    VIETNAMESE = "vi", "Tiếng Việt"


IMAGE_STORAGE_DIRECTORY = "feed"


def generate_image_path(_item: "FeedItem", file_name: str) -> str:
    """Return a unique storage path, because devices cache an image by its name."""
    return f"{IMAGE_STORAGE_DIRECTORY}/{uuid.uuid4().hex}{PurePath(file_name).suffix.lower()}"


class FeedItem(models.Model):
    id = models.SlugField(primary_key=True, max_length=80)
    kind = models.CharField(max_length=10, choices=FeedKind)
    published_at = models.DateTimeField()
    image = models.ImageField(
        upload_to=generate_image_path,
        blank=True,
        validators=[FileExtensionValidator(["jpg", "jpeg", "png"])],
        help_text="A JPEG or PNG header image of about 900 × 360 pixels.",
    )
    bundled_image_name = models.CharField(max_length=100, blank=True, editable=False)
    is_bundled = models.BooleanField("included with Mekiki", default=False, editable=False)
    is_edited = models.BooleanField("edited by the shop", default=False, editable=False)

    class Meta:
        ordering = ["-published_at", "id"]
        constraints = [
            models.CheckConstraint(condition=models.Q(kind__in=FeedKind.values), name="feed_item_kind_valid")
        ]

    def __str__(self) -> str:
        return self.id

    @property
    def image_name(self) -> str:
        """The uploaded image's file name, else the bundled image's, else an empty string."""
        return PurePath(self.image.name or self.bundled_image_name).name


class FeedTranslation(models.Model):
    item = models.ForeignKey(FeedItem, on_delete=models.CASCADE, related_name="translations")
    language = models.CharField(max_length=10, choices=FeedLanguage)
    title = models.CharField(max_length=200)
    body = models.TextField(
        help_text="Plain text. A blank line starts a paragraph, “## ” a heading and “- ” a bullet."
    )

    class Meta:
        ordering = ["id"]
        constraints = [models.UniqueConstraint(fields=["item", "language"], name="feed_translation_unique")]

    def __str__(self) -> str:
        return self.title
