from django.db import models


class UnreferencedPhoto(models.Model):
    """A stored photo that no record has referenced since `detected_at`."""

    photo_hash = models.CharField(primary_key=True, max_length=64)
    detected_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.photo_hash
