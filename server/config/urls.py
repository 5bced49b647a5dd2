from django.urls import include, path

from apps.core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("apps.devices.urls")),
    path("", include("apps.sync.urls")),
    path("", include("apps.photos.urls")),
    path("", include("apps.feed.urls")),
]
