from django.urls import path

from apps.sync.views import EntitlementCountView, SyncView

urlpatterns = [
    path("sync", SyncView.as_view()),
    path("entitlement-count", EntitlementCountView.as_view()),
]
