from django.urls import path

from apps.devices.views import DeviceDetailView, DeviceListView, PairingCodeView, PairView

urlpatterns = [
    path("pair", PairView.as_view()),
    path("pairing-codes", PairingCodeView.as_view()),
    path("devices", DeviceListView.as_view()),
    path("devices/<uuid:device_id>", DeviceDetailView.as_view()),
]
