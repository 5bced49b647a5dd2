from django.contrib import admin
from django.urls import include, path

from apps.core.views import HealthView, handle_bad_request, handle_not_found, handle_server_error

urlpatterns = [
    path("admin/", admin.site.urls),
    path("health", HealthView.as_view()),
    path("", include("apps.devices.urls")),
    path("", include("apps.sync.urls")),
    path("", include("apps.photos.urls")),
    path("", include("apps.feed.urls")),
]

handler400 = handle_bad_request
handler404 = handle_not_found
handler500 = handle_server_error
