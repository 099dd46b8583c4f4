from django.urls import path

from luxward.devices import views

urlpatterns = [
    path("sites/<uuid:site_id>/gateways", views.GatewayListView.as_view()),
    path("sites/<uuid:site_id>/devices", views.DeviceListView.as_view()),
    path("sites/<uuid:site_id>/devices/batch", views.DeviceBatchView.as_view()),
    path("sites/<uuid:site_id>/discovered-devices", views.DiscoveredDeviceListView.as_view()),
    path("devices/<uuid:device_id>/identify", views.IdentifyDeviceView.as_view()),
    path("devices/<uuid:device_id>/pair", views.PairDeviceView.as_view()),
]
