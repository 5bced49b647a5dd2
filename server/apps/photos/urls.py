from django.urls import re_path

from apps.photos.views import PhotoView

urlpatterns = [re_path(r"^photos/(?P<sha256>[0-9a-f]{64})$", PhotoView.as_view())]
