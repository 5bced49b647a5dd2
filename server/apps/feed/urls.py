from django.urls import path, re_path

from apps.feed.views import FeedImageView, FeedView

urlpatterns = [
    path("feed", FeedView.as_view()),
    re_path(r"^feed/images/(?P<name>[\w.-]+)$", FeedImageView.as_view(), name="feed-image"),
]
